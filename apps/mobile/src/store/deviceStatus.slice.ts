import { getIslandTime, type IslandTime } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceStatus {
  isOnline: boolean;
  isInForeground: boolean;
  /** Updated each minute and on return to the foreground. */
  nowMs: number;
  islandTime: IslandTime;
  hasStorageFailed: boolean;
}

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState: (): DeviceStatus => ({
    isOnline: true,
    isInForeground: true,
    nowMs: Date.now(),
    islandTime: getIslandTime(new Date()),
    hasStorageFailed: false,
  }),
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    appStateChanged(state, { payload: isInForeground }: PayloadAction<boolean>) {
      state.isInForeground = isInForeground;
    },
    clockTicked(state, { payload: nowMs }: PayloadAction<number>) {
      state.nowMs = nowMs;
      state.islandTime = getIslandTime(new Date(nowMs));
    },
    storageFailed(state) {
      state.hasStorageFailed = true;
    },
  },
  selectors: {
    selectNowMs: state => state.nowMs,
    selectIslandTime: state => state.islandTime,
  },
});

export const { networkChanged, appStateChanged, clockTicked, storageFailed } = deviceStatusSlice.actions;
export const { selectNowMs, selectIslandTime } = deviceStatusSlice.selectors;
