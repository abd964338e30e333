import { isOnIsland, type Coordinates } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PositionResult } from '../device/DeviceServices';
import type { AppThunk } from './store';

export type LocationStatus = 'undetermined' | 'asking' | 'locating' | PositionResult['kind'];

interface LocationState {
  status: LocationStatus;
  /** The last known position. It is kept while a newer one is being read. */
  position?: Coordinates;
  /** True from opening the system's settings until the next change of `status`. */
  hasOpenedSettings: boolean;
}

const initialState: LocationState = { status: 'undetermined', hasOpenedSettings: false };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationStatusChanged(state, { payload: status }: PayloadAction<Exclude<LocationStatus, 'located'>>) {
      state.status = status;
      state.hasOpenedSettings = false;
      if (status !== 'locating' && status !== 'timedOut') state.position = undefined;
    },
    positionReceived(state, { payload: position }: PayloadAction<Coordinates>) {
      state.status = 'located';
      state.position = position;
    },
    locationSettingsOpened(state) {
      state.hasOpenedSettings = true;
    },
  },
  selectors: {
    selectLocationStatus: state => state.status,
    selectPosition: state => state.position,
    /** Distances help only a diner who is on Crete. */
    selectIslandPosition: ({ position }) => (position && isOnIsland(position) ? position : undefined),
  },
});

const { locationStatusChanged, positionReceived } = locationSlice.actions;
export const { locationSettingsOpened } = locationSlice.actions;
export const { selectLocationStatus, selectPosition, selectIslandPosition } = locationSlice.selectors;

/** Reads the position if permission is already granted. Never prompts. */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceServices }) => {
    const permission = await deviceServices.location.checkPermission();
    const { status, hasOpenedSettings } = getState().location;
    if (status === 'asking') return;
    if (permission === 'granted') return dispatch(readPosition());
    // Android reports a refusal only to a request, so a check replaces `denied` only after Settings.
    if (status !== 'denied' || hasOpenedSettings) dispatch(locationStatusChanged(permission));
  };
}

/** Reads the position, prompting for permission if needed. */
export function requestLocation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices: { location } }) => {
    if ((await location.checkPermission()) === 'granted') return dispatch(readPosition());
    dispatch(locationStatusChanged('asking'));
    if ((await location.requestPermission()) === 'granted') return dispatch(readPosition());
    dispatch(locationStatusChanged('denied'));
  };
}

function readPosition(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices }) => {
    dispatch(locationStatusChanged('locating'));
    const result = await deviceServices.location.getPosition();
    dispatch(
      result.kind === 'located' ? positionReceived(result.coordinates) : locationStatusChanged(result.kind),
    );
  };
}
