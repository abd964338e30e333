import type { CatalogRestaurant } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { TabStrip } from '../../components/controls/TabStrip';
import { Screen } from '../../components/layout/Screen';
import { ReviewsPreview } from '../../components/reviews/ReviewsPreview';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { DetailHeader } from './DetailHeader';
import { HoursSection } from './hours/HoursSection';
import { MenuSection } from './menu/MenuSection';
import { OverviewSection } from './overview/OverviewSection';
import { PhotoCarousel } from './PhotoCarousel';
import { RestaurantSummary } from './RestaurantSummary';
import { useHeroLayout } from './useHeroLayout';
import { useIsScrolledPast } from './useIsScrolledPast';
import { useSectionScroll, type Section } from './useSectionScroll';

const PREVIEW_SECTIONS: Section[] = ['overview', 'hours', 'menu'];
const ALL_SECTIONS: Section[] = [...PREVIEW_SECTIONS, 'reviews'];

interface RestaurantDetailViewProps {
  restaurant: CatalogRestaurant;
  /** Omits everything that needs a published restaurant: votes, reviews, favourite, share and report. */
  isPreview?: boolean;
}

/** Fills the screen, under the status bar, and has its own back button. */
export function RestaurantDetailView({
  restaurant,
  isPreview = false,
}: RestaurantDetailViewProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const { headerHeight, photoHeight } = useHeroLayout();
  const sections = isPreview ? PREVIEW_SECTIONS : ALL_SECTIONS;
  const {
    scrollViewRef,
    scrollY,
    handleScroll,
    pinOffset,
    currentSection,
    scrollToSection,
    createLayoutHandler,
  } = useSectionScroll(sections, headerHeight);
  const isTabStripPinned = useIsScrolledPast(scrollY, pinOffset);

  // iOS lets the page be pulled past its top. The photo grows to cover that gap.
  const stretchStyle = useAnimatedStyle(() => {
    const overscroll = Math.max(-scrollY.get(), 0);
    return { transform: [{ translateY: -overscroll / 2 }, { scale: 1 + overscroll / photoHeight }] };
  });

  const tabStrip = (
    <TabStrip
      tabs={sections.map(section => ({ value: section, label: t(`detail.tabs.${section}`) }))}
      value={currentSection}
      onChange={scrollToSection}
    />
  );

  return (
    <Screen isEdgeToEdge>
      <DetailHeader restaurant={restaurant} isPreview={isPreview} scrollY={scrollY}>
        {/* ScrollView's own sticky headers stop at its top edge, which is under this header. */}
        {isTabStripPinned && tabStrip}
      </DetailHeader>
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      >
        <View onLayout={createLayoutHandler('intro')}>
          <Animated.View style={stretchStyle}>
            <PhotoCarousel photoUrls={restaurant.photoUrls} />
          </Animated.View>
          <RestaurantSummary restaurant={restaurant} isPreview={isPreview} />
        </View>
        {tabStrip}
        {sections.map(section => (
          <View key={section} onLayout={createLayoutHandler(section)} style={styles.section}>
            <SectionContent section={section} restaurant={restaurant} isPreview={isPreview} />
          </View>
        ))}
      </Animated.ScrollView>
    </Screen>
  );
}

const SectionContent = memo(function SectionContent({
  section,
  ...props
}: Required<RestaurantDetailViewProps> & { section: Section }): ReactElement {
  switch (section) {
    case 'overview':
      return <OverviewSection {...props} />;
    case 'hours':
      return <HoursSection {...props} />;
    case 'menu':
      return <MenuSection restaurant={props.restaurant} />;
    case 'reviews':
      return <ReviewsPreview restaurantId={props.restaurant.id} />;
  }
});

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
