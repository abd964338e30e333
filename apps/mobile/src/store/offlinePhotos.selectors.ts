import { getOfflinePhotos, type CatalogRestaurant, type OfflinePhoto, type Region } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import { selectRestaurant, selectRestaurants } from './catalog/catalog.selectors';
import { selectSavedRegions } from './offlineGuide.slice';
import { getPhotoFileName } from './photoFiles.slice';
import type { RootState } from './store';

type PhotosByFileName = Map<string, OfflinePhoto>;

interface RegionProgress {
  photoCount: number;
  storedCount: number;
  storedBytes: number;
}

function indexPhotos(restaurants: CatalogRestaurant[]): PhotosByFileName {
  return new Map(restaurants.flatMap(getOfflinePhotos).map(photo => [getPhotoFileName(photo), photo]));
}

export const selectRegionPhotos = createSelector(
  [selectRestaurants, (_state: RootState, region: Region) => region],
  (restaurants, region) => indexPhotos(restaurants.filter(restaurant => restaurant.region === region)),
);

export const selectRegionProgress = createSelector(
  [selectRegionPhotos, (state: RootState) => state.photoFiles.byFileName],
  (photos, filesByName): RegionProgress => {
    const files = Array.from(photos.keys(), fileName => filesByName[fileName]).filter(
      file => file !== undefined,
    );
    const storedBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
    return { photoCount: photos.size, storedCount: files.length, storedBytes };
  },
);

/** The photos of listed favourites, then those of each saved region. */
function selectRequiredPhotoGroups(state: RootState): PhotosByFileName[] {
  const favourites = Object.keys(state.favourites.byRestaurantId).flatMap(
    id => selectRestaurant(state, id) ?? [],
  );
  return [
    indexPhotos(favourites),
    ...selectSavedRegions(state).map(region => selectRegionPhotos(state, region)),
  ];
}

export function selectMissingPhotos(state: RootState): OfflinePhoto[] {
  const missingPhotos: PhotosByFileName = new Map();
  for (const photos of selectRequiredPhotoGroups(state)) {
    photos.forEach((photo, fileName) => {
      if (!state.photoFiles.byFileName[fileName]) missingPhotos.set(fileName, photo);
    });
  }
  return [...missingPhotos.values()];
}

/** The cover in a favourite's snapshot counts as used, because it is shown once the restaurant is unlisted. */
export function selectUnusedFileNames(state: RootState): string[] {
  const coverFileNames = Object.values(state.favourites.byRestaurantId).flatMap(({ snapshot }) =>
    snapshot.coverPhotoUrl ? [getPhotoFileName({ url: snapshot.coverPhotoUrl, size: 'card' })] : [],
  );
  const usedGroups = [...selectRequiredPhotoGroups(state), new Set(coverFileNames)];
  return Object.keys(state.photoFiles.byFileName).filter(
    fileName => !usedGroups.some(group => group.has(fileName)),
  );
}

/** False when favourites, saved regions or part of the catalog may be absent only because a read failed. */
export function selectIsStoredStateComplete(state: RootState): boolean {
  const { summary } = state.catalog;
  if (!summary || state.deviceStatus.hasStorageFailed) return false;
  return Object.keys(summary.voteCountsById).every(id => selectRestaurant(state, id));
}
