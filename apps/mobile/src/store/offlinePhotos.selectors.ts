import { getOfflinePhotos, type OfflinePhoto, type Region } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import { selectRestaurant, selectRestaurants } from './catalog/catalog.selectors';
import { selectSavedRegions } from './offlineGuide.slice';
import { getPhotoFileName, selectFileShards } from './photoFiles.slice';
import { createPhotoPlan, isFilePlanned, listShardStatuses, type PhotoPlan } from './photoPlan';
import type { RootState } from './store';

interface RegionProgress {
  photoCount: number;
  storedCount: number;
  storedBytes: number;
}

export const selectRegionPlan = createSelector(
  [selectRestaurants, (_state: RootState, region: Region) => region],
  (restaurants, region) =>
    createPhotoPlan(restaurants.filter(restaurant => restaurant.region === region).flatMap(getOfflinePhotos)),
);

export const selectRegionProgress = createSelector(
  [selectRegionPlan, selectFileShards],
  (plan, shardsByKey) => {
    const progress: RegionProgress = { photoCount: 0, storedCount: 0, storedBytes: 0 };
    for (const { missingPhotos, storedCount, storedBytes } of listShardStatuses(plan, shardsByKey)) {
      progress.photoCount += missingPhotos.length + storedCount;
      progress.storedCount += storedCount;
      progress.storedBytes += storedBytes;
    }
    return progress;
  },
);

/** The plan of the listed favourites, then that of each saved region. */
function selectRequiredPlans(state: RootState): PhotoPlan[] {
  const favourites = Object.keys(state.favourites.byRestaurantId).flatMap(
    id => selectRestaurant(state, id) ?? [],
  );
  return [
    createPhotoPlan(favourites.flatMap(getOfflinePhotos)),
    ...selectSavedRegions(state).map(region => selectRegionPlan(state, region)),
  ];
}

/** Lists a photo once, also when several plans include it. */
export function selectMissingPhotos(state: RootState): OfflinePhoto[] {
  const photos = selectRequiredPlans(state)
    .flatMap(plan => listShardStatuses(plan, selectFileShards(state)))
    .flatMap(status => status.missingPhotos);
  return [...new Map(photos.map(photo => [getPhotoFileName(photo), photo])).values()];
}

/** The cover in a favourite's snapshot counts as used, because it is shown once the restaurant is unlisted. */
export function selectUnusedFileNames(state: RootState): string[] {
  const covers = Object.values(state.favourites.byRestaurantId).flatMap(({ snapshot }): OfflinePhoto[] =>
    snapshot.coverPhotoUrl ? [{ url: snapshot.coverPhotoUrl, size: 'card' }] : [],
  );
  const plans = [...selectRequiredPlans(state), createPhotoPlan(covers)];
  return Object.values(selectFileShards(state))
    .flatMap(shard => Object.keys(shard))
    .filter(fileName => !plans.some(plan => isFilePlanned(plan, fileName)));
}

/** False when favourites, saved regions or part of the catalog may be absent only because a read failed. */
export function selectIsStoredStateComplete(state: RootState): boolean {
  const { summary } = state.catalog;
  if (!summary || state.deviceStatus.hasStorageFailed) return false;
  return Object.keys(summary.voteCountsById).every(id => selectRestaurant(state, id));
}
