import type { CatalogRestaurant, GuideInfo, VoteCounts } from '@kerasma/shared';
import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../../api/ApiFailure';

/** What the last complete sync learned from the manifest. */
export interface CatalogSummary {
  /** Has an entry for every listed restaurant. */
  voteCountsById: Record<string, VoteCounts>;
  guide: GuideInfo;
  /** When the manifest was requested. */
  syncedAtMs: number;
}

export interface StoredCatalog {
  restaurants: CatalogRestaurant[];
  summary?: CatalogSummary;
}

interface CatalogState extends StoredCatalog {
  isSyncing: boolean;
  /** A sync was requested while another was running. */
  isSyncQueued: boolean;
  syncFailure?: ApiFailure;
}

const initialState: CatalogState = { restaurants: [], isSyncing: false, isSyncQueued: false };

// Immer traverses every new object unless it is frozen, which is slow for a whole catalog.
export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    catalogLoaded(state, { payload }: PayloadAction<StoredCatalog>) {
      state.restaurants = freeze(payload.restaurants);
      state.summary = freeze(payload.summary);
    },
    restaurantsReplaced(state, { payload: restaurants }: PayloadAction<CatalogRestaurant[]>) {
      state.restaurants = freeze(restaurants);
    },
    catalogSyncQueued(state) {
      state.isSyncQueued = true;
    },
    catalogSyncStarted(state) {
      state.isSyncing = true;
      state.isSyncQueued = false;
    },
    catalogSynced(state, { payload: summary }: PayloadAction<CatalogSummary>) {
      state.summary = freeze(summary);
      state.isSyncing = false;
      state.syncFailure = undefined;
    },
    catalogSyncFailed(state, { payload: failure }: PayloadAction<ApiFailure>) {
      state.isSyncing = false;
      state.syncFailure = failure;
    },
  },
});

export const {
  catalogLoaded,
  restaurantsReplaced,
  catalogSyncQueued,
  catalogSyncStarted,
  catalogSynced,
  catalogSyncFailed,
} = catalogSlice.actions;
