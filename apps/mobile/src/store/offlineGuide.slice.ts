import type { Region } from '@kerasma/shared';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type DownloadFailure = 'network' | 'server' | 'storage';

interface OfflineGuideState {
  /** The regions whose photos the phone should have, in download order. */
  savedRegions: Region[];
  /** Not persisted. `failure` is the reason that the last run left files missing. */
  downloads: { failure?: DownloadFailure };
}

const initialState: OfflineGuideState = { savedRegions: [], downloads: {} };

export const photoDownloadsResumed = createAction('offlineGuide/photoDownloadsResumed');

export const offlineGuideSlice = createSlice({
  name: 'offlineGuide',
  initialState,
  reducers: {
    regionsSaved(state, { payload: regions }: PayloadAction<Region[]>) {
      state.savedRegions = [...new Set([...state.savedRegions, ...regions])];
    },
    regionRemoved(state, { payload: region }: PayloadAction<Region>) {
      state.savedRegions = state.savedRegions.filter(savedRegion => savedRegion !== region);
    },
    photoDownloadsStarted(state) {
      state.downloads.failure = undefined;
    },
    photoDownloadsFailed(state, { payload: failure }: PayloadAction<DownloadFailure>) {
      state.downloads.failure = failure;
    },
  },
  selectors: {
    selectSavedRegions: state => state.savedRegions,
    selectDownloadFailure: state => state.downloads.failure,
  },
});

export const { regionsSaved, regionRemoved, photoDownloadsStarted, photoDownloadsFailed } =
  offlineGuideSlice.actions;
export const { selectSavedRegions, selectDownloadFailure } = offlineGuideSlice.selectors;
