import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CatalogPlaceholder } from '../../components/feedback/CatalogPlaceholder';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { Screen } from '../../components/layout/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCatalogRefresh } from '../../hooks/usePullToRefresh';
import { selectRestaurants } from '../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { drawRestaurant } from '../../store/randomPick.slice';
import { createThemedStyles, SPACING } from '../../theme';
import { CuisineSection } from './CuisineSection';
import { DiscoverHero } from './DiscoverHero';
import { DiscoverSkeleton } from './DiscoverSkeleton';
import { GlossaryCard } from './GlossaryCard';
import { OpenNowSection } from './OpenNowSection';
import { RandomPickSheet } from './randomPick/RandomPickSheet';
import { RankingSection } from './RankingSection';
import { RegionSection } from './RegionSection';
import { ShakePrompt } from './ShakePrompt';
import { useShake } from './useShake';

export function DiscoverScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const hasRestaurants = useAppSelector(state => selectRestaurants(state).length > 0);
  const isFirstSync = useAppSelector(({ catalog }) => !catalog.summary && !catalog.syncFailure);
  const refreshProps = useCatalogRefresh();
  const randomPickSheet = useSheet();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);

  function showRandomPick(): void {
    if (!hasRestaurants) return;
    dispatch(drawRestaurant());
    randomPickSheet.open();
  }
  useShake(showRandomPick);

  return (
    <Screen isEdgeToEdge>
      <ScrollView
        ref={scrollView}
        refreshControl={<RefreshControl progressViewOffset={insets.top} {...refreshProps} />}
        scrollEventThrottle={32}
        onScroll={event => setIsPastHero(event.nativeEvent.contentOffset.y > heroHeight - insets.top)}
        contentContainerStyle={styles.content}
      >
        <DiscoverHero onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}>
          {(hasRestaurants || isFirstSync) && (
            <ShakePrompt isReady={hasRestaurants} onRandomPick={showRandomPick} />
          )}
        </DiscoverHero>
        {hasRestaurants ? <DiscoverSections /> : <CatalogPlaceholder skeleton={<DiscoverSkeleton />} />}
      </ScrollView>
      {isPastHero ? (
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      ) : (
        <LightStatusBar />
      )}
      <RandomPickSheet controller={randomPickSheet} />
    </Screen>
  );
}

/** Memoised, so that opening the sheet or scrolling past the hero does not render the sections again. */
const DiscoverSections = memo(function DiscoverSections(): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.sections, { paddingBottom: bottomInset + SPACING.xl }]}>
      <OpenNowSection />
      <RegionSection />
      <CuisineSection />
      <RankingSection />
      <GlossaryCard />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  sections: { gap: SPACING.md, paddingTop: SPACING.md },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
  },
}));
