import { getLikePercentage, type CatalogRestaurant } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { RowGroup } from '../../components/layout/RowGroup';
import { Photo } from '../../components/Photo';
import { useOpenRestaurant } from '../../hooks/useOpenRestaurant';
import { useFormatters } from '../../i18n/useFormatters';
import { selectCatalogIndex, selectSyncedVoteCounts } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { selectVoteCounts } from '../../store/votes.selectors';
import { RADII, SPACING } from '../../theme';
import { DiscoverSection } from './DiscoverSection';
import { useOpenResults } from './useOpenResults';

const RANK_COUNT = 5;
const MIN_WIDTH_FOR_PHOTO = 340;

const selectMostLikedRestaurants = createSelector(
  [selectCatalogIndex, selectSyncedVoteCounts],
  (catalogIndex, voteCountsById) =>
    catalogIndex
      .getLikeOrder(voteCountsById)
      .slice(0, RANK_COUNT)
      .map(({ restaurant }) => restaurant)
      .filter(restaurant => voteCountsById[restaurant.id]?.likeCount),
);

export function RankingSection(): ReactElement | null {
  const { t } = useTranslation();
  const openResults = useOpenResults();
  const restaurants = useAppSelector(selectMostLikedRestaurants);

  if (restaurants.length === 0) return null;
  return (
    <DiscoverSection
      title={t('discover.ranking')}
      onSeeAll={() => openResults(t('discover.ranking'), {}, 'likes')}
    >
      <RowGroup>
        {restaurants.map((restaurant, index) => (
          <RankedRow key={restaurant.id} rank={index + 1} restaurant={restaurant} />
        ))}
      </RowGroup>
    </DiscoverSection>
  );
}

function RankedRow({ rank, restaurant }: { rank: number; restaurant: CatalogRestaurant }): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatLocality } = useFormatters();
  const openRestaurant = useOpenRestaurant();
  const voteCounts = useAppSelector(state => selectVoteCounts(state, restaurant.id));
  const percentage = getLikePercentage(voteCounts);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForPhoto = width / fontScale >= MIN_WIDTH_FOR_PHOTO;

  return (
    <Touchable onPress={() => openRestaurant(restaurant.id)} style={styles.row}>
      <AppText variant="section" color="accent" style={styles.rank}>
        {rank}
      </AppText>
      {hasRoomForPhoto && <Photo url={restaurant.photoUrls[0]} size="thumbnail" style={styles.photo} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatName(restaurant)}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {formatLocality(restaurant)}
        </AppText>
      </View>
      <View style={styles.votes}>
        <AppText variant="bodyStrong">{percentage === undefined ? '—' : `${percentage}%`}</AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('discover.voteCount', { count: voteCounts.likeCount + voteCounts.dislikeCount })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  rank: { minWidth: 14 },
  photo: { width: 48, height: 48, borderRadius: RADII.input },
  texts: { flex: 1, gap: 1 },
  votes: { alignItems: 'flex-end', gap: 1 },
});
