import type { CatalogManifest, CatalogRestaurant, RestaurantPage } from '@kerasma/shared';
import type { ApiFailure } from '../../api/ApiFailure';
import { storageFailed } from '../deviceStatus.slice';
import type { AppThunk } from '../store';
import {
  catalogSynced,
  catalogSyncFailed,
  catalogSyncQueued,
  catalogSyncStarted,
  restaurantsReplaced,
  type CatalogSummary,
} from './catalog.slice';
import { writeRestaurants, writeSummary } from './catalogStorage';

/** Small enough to arrive within the request timeout on a weak signal. */
const BATCH_SIZE = 100;

/** Brings the stored catalog up to date. A call during a sync schedules one more. Never rejects. */
export function syncCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().catalog.isSyncing) {
      dispatch(catalogSyncQueued());
      return;
    }
    do {
      dispatch(catalogSyncStarted());
      const failure = await dispatch(applyManifest());
      if (failure) dispatch(catalogSyncFailed(failure));
    } while (getState().catalog.isSyncQueued && !getState().catalog.isSyncing);
  };
}

function applyManifest(): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch, _getState, { apiClient, deviceServices }) => {
    const syncedAtMs = Date.now();
    const { data: manifest, error } = await apiClient.send<CatalogManifest>({ url: '/catalog' });
    if (error) return error;
    // Some captive portals answer every request with JSON of their own.
    if (!Array.isArray(manifest.items)) return { kind: 'offline' };

    const failure = await dispatch(updateRestaurants(manifest));
    if (failure) return failure;

    const summary = createSummary(manifest, syncedAtMs);
    await writeSummary(deviceServices.keyValueStorage, summary).catch(() => dispatch(storageFailed()));
    dispatch(catalogSynced(summary));
    return undefined;
  };
}

/** Keeps the batches that arrived before a failure, so the next sync continues from there. */
function updateRestaurants(manifest: CatalogManifest): AppThunk<Promise<ApiFailure | undefined>> {
  return async (dispatch, getState, { apiClient, deviceServices }) => {
    const previous = getState().catalog.restaurants;
    const restaurantsById = new Map(previous.map(restaurant => [restaurant.id, restaurant]));
    const staleIds = manifest.items
      .filter(item => restaurantsById.get(item.id)?.updatedAt !== item.updatedAt)
      .map(item => item.id);

    let failure: ApiFailure | undefined;
    for (let offset = 0; offset < staleIds.length && !failure; offset += BATCH_SIZE) {
      const params = { ids: staleIds.slice(offset, offset + BATCH_SIZE), limit: BATCH_SIZE };
      const { data: page, error } = await apiClient.send<RestaurantPage>({ url: '/restaurants', params });
      failure = error;
      if (!page?.items) continue;

      const batch = page.items.map(
        ({ likeCount, dislikeCount, ...restaurant }): CatalogRestaurant => restaurant,
      );
      for (const restaurant of batch) restaurantsById.set(restaurant.id, restaurant);
      await writeRestaurants(deviceServices.keyValueStorage, batch).catch(() => dispatch(storageFailed()));
    }

    const listed = manifest.items.flatMap(item => restaurantsById.get(item.id) ?? []);
    if (staleIds.length > 0 || listed.length !== previous.length) dispatch(restaurantsReplaced(listed));
    return failure;
  };
}

function createSummary({ items, guide }: CatalogManifest, syncedAtMs: number): CatalogSummary {
  const entries = items.map(({ id, likeCount, dislikeCount }) => [id, { likeCount, dislikeCount }]);
  return { voteCountsById: Object.fromEntries(entries), guide, syncedAtMs };
}
