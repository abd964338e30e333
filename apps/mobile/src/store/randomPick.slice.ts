import {
  addRecentRestaurantId,
  pickRandomRestaurant,
  type LockedFilters,
  type RandomPick,
} from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from './store';

interface DrawnRestaurant {
  restaurantId: string;
  fallbackReason: RandomPick['fallbackReason'];
}

interface RandomPickState {
  lockedFilters: LockedFilters;
  recentRestaurantIds: string[];
  /** Absent when no restaurant matches `lockedFilters`. */
  current?: DrawnRestaurant;
}

const initialState: RandomPickState = { lockedFilters: {}, recentRestaurantIds: [] };

export const randomPickSlice = createSlice({
  name: 'randomPick',
  initialState,
  reducers: {
    lockedFiltersChanged(state, { payload: lockedFilters }: PayloadAction<LockedFilters>) {
      state.lockedFilters = lockedFilters;
    },
    restaurantDrawn(state, { payload: drawn }: PayloadAction<DrawnRestaurant | undefined>) {
      state.current = drawn;
      if (drawn)
        state.recentRestaurantIds = addRecentRestaurantId(state.recentRestaurantIds, drawn.restaurantId);
    },
  },
});

const { lockedFiltersChanged, restaurantDrawn } = randomPickSlice.actions;

export function drawRestaurant(): AppThunk {
  return (dispatch, getState) => {
    const { catalog, deviceStatus, location, randomPick } = getState();
    const pick = pickRandomRestaurant({
      restaurants: catalog.restaurants,
      islandTime: deviceStatus.islandTime,
      origin: location.position,
      recentRestaurantIds: randomPick.recentRestaurantIds,
      lockedFilters: randomPick.lockedFilters,
      getRandom: Math.random,
    });
    dispatch(
      restaurantDrawn(pick && { restaurantId: pick.restaurant.id, fallbackReason: pick.fallbackReason }),
    );
  };
}

export function drawWithLockedFilters(lockedFilters: LockedFilters): AppThunk {
  return dispatch => {
    dispatch(lockedFiltersChanged(lockedFilters));
    dispatch(drawRestaurant());
  };
}
