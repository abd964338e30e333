import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/controls/IconButton';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { FavouriteButton } from '../../components/restaurant/FavouriteButton';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, HEADER_HEIGHT, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { ShareButton } from './ShareButton';
import { PAGE_OVERLAP, useHeroLayout } from './useHeroLayout';
import { useIsScrolledPast } from './useIsScrolledPast';

/** The background fades in over this scroll distance, and the title over the next. */
const FADE_DISTANCE = 48;

interface DetailHeaderProps {
  restaurant: CatalogRestaurant;
  isPreview: boolean;
  scrollY: SharedValue<number>;
  /** Drawn under the bar. */
  children: ReactNode;
}

/** A back button over the photo, which becomes a solid bar as the photo scrolls away. */
export function DetailHeader({ restaurant, isPreview, scrollY, children }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatName } = useFormatters();
  const { photoHeight, headerHeight } = useHeroLayout();
  const solidOffset = photoHeight - PAGE_OVERLAP - headerHeight;
  const isSolid = useIsScrolledPast(scrollY, solidOffset - FADE_DISTANCE / 2);

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [solidOffset - FADE_DISTANCE, solidOffset], [0, 1], 'clamp'),
  }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [solidOffset, solidOffset + FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.header}>
      {!isSolid && restaurant.photoUrls.length > 0 && <LightStatusBar />}
      <Animated.View style={[styles.background, backgroundStyle]} />
      <View
        style={[
          styles.bar,
          { paddingTop: headerHeight - HEADER_HEIGHT, height: headerHeight },
          !isSolid && styles.overPhoto,
        ]}
      >
        <IconButton
          icon="back"
          label={t('common.back')}
          variant={isSolid ? 'plain' : 'onPhoto'}
          onPress={() => navigation.goBack()}
        />
        {isSolid && (
          <Animated.View style={[styles.content, contentStyle]}>
            {!isPreview && <View style={styles.spacer} />}
            <AppText
              variant="rowTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {formatName(restaurant)}
            </AppText>
            {isPreview ? (
              <View style={styles.spacer} />
            ) : (
              <>
                <ShareButton restaurant={restaurant} />
                <FavouriteButton restaurant={restaurant} />
              </>
            )}
          </Animated.View>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none', backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  overPhoto: { paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // Balances the buttons to centre the title, and gives that space up to a long title.
  spacer: { width: MIN_TOUCH_SIZE, flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1, fontSize: 17, textAlign: 'center' },
}));
