import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsOffline, selectRestaurant } from './catalog/catalog.selectors';
import { catalogSynced } from './catalog/catalog.slice';
import { clockTicked } from './deviceStatus.slice';
import { createFavourite, favouriteAdded, favouriteRemoved } from './favourites.slice';
import {
  photoDownloadsResumed,
  regionRemoved,
  regionsSaved,
  selectDownloadFailure,
} from './offlineGuide.slice';
import {
  selectIsStoredStateComplete,
  selectRegionPlan,
  selectUnusedFileNames,
} from './offlinePhotos.selectors';
import { downloadMissingPhotos, removePhotoFiles } from './offlinePhotos.thunks';
import { isFilePlanned } from './photoPlan';
import type { RootState, StartAppListening } from './store';

/** Longer than the Undo toast, so a favourite that is restored offline still has its photos. */
const CLEANUP_DELAY_MS = 10_000;

// A reconnection, a start and a return to the foreground each end in `catalogSynced`.
const startsDownloads = isAnyOf(
  catalogSynced,
  favouriteAdded,
  regionsSaved,
  regionRemoved,
  photoDownloadsResumed,
);

/** No event follows a dropped transfer on a weak signal, or a server fault. */
function selectShouldRetry(state: RootState): boolean {
  const failure = selectDownloadFailure(state);
  return (failure === 'network' || failure === 'server') && !selectIsOffline(state);
}

/** Keeps the photo files equal to what favourites and saved regions need. */
export function addOfflinePhotoListeners(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state) =>
      startsDownloads(action) || (clockTicked.match(action) && selectShouldRetry(state)),
    async effect(_action, { dispatch, cancelActiveListeners, signal }) {
      cancelActiveListeners();
      await dispatch(downloadMissingPhotos(signal));
    },
  });

  startListening({
    matcher: isAnyOf(catalogSynced, favouriteRemoved, regionRemoved),
    async effect(_action, { dispatch, getState, cancelActiveListeners, delay }) {
      cancelActiveListeners();
      await delay(CLEANUP_DELAY_MS);
      if (selectIsStoredStateComplete(getState()))
        await dispatch(removePhotoFiles(selectUnusedFileNames(getState())));
    },
  });

  // Frees the space at once, and also on a full disk, where failed writes disable the cleanup above.
  startListening({
    actionCreator: regionRemoved,
    async effect({ payload: region }, { dispatch, getState }) {
      const regionPlan = selectRegionPlan(getState(), region);
      await dispatch(
        removePhotoFiles(
          selectUnusedFileNames(getState()).filter(fileName => isFilePlanned(regionPlan, fileName)),
        ),
      );
    },
  });

  // An unlisted favourite shows its snapshot, which must therefore name the cover that was downloaded last.
  startListening({
    actionCreator: catalogSynced,
    effect(_action, { dispatch, getState }) {
      for (const favourite of Object.values(getState().favourites.byRestaurantId)) {
        const restaurant = selectRestaurant(getState(), favourite.restaurantId);
        const current = restaurant ? createFavourite(restaurant, favourite.addedAt) : favourite;
        if (JSON.stringify(current) !== JSON.stringify(favourite)) dispatch(favouriteAdded(current));
      }
    },
  });
}
