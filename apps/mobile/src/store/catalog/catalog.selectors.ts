import { createCatalogIndex, type CatalogRestaurant, type VoteCounts } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

const NO_VOTE_COUNTS: Record<string, VoteCounts> = {};

export function selectRestaurants(state: RootState): CatalogRestaurant[] {
  return state.catalog.restaurants;
}

export const selectCatalogIndex = createSelector([selectRestaurants], createCatalogIndex);

const selectRestaurantsById = createSelector(
  [selectRestaurants],
  restaurants => new Map(restaurants.map(restaurant => [restaurant.id, restaurant])),
);

export function selectRestaurant(state: RootState, restaurantId: string): CatalogRestaurant | undefined {
  return selectRestaurantsById(state).get(restaurantId);
}

/** The counts of the last sync, for ranking. A vote does not change them, so lists do not reorder under a thumb. */
export function selectSyncedVoteCounts(state: RootState): Record<string, VoteCounts> {
  return state.catalog.summary?.voteCountsById ?? NO_VOTE_COUNTS;
}

/** True only when a complete sync has shown that the guide does not list the restaurant. */
export function selectIsUnlisted(state: RootState, restaurantId: string): boolean {
  const { summary } = state.catalog;
  return (
    !!summary &&
    !Object.hasOwn(summary.voteCountsById, restaurantId) &&
    !selectRestaurant(state, restaurantId)
  );
}

/** Also true on a network that the phone reports as connected but that does not reach the API. */
export function selectIsOffline(state: RootState): boolean {
  const failureKind = state.catalog.syncFailure?.kind;
  return !state.deviceStatus.isOnline || failureKind === 'offline' || failureKind === 'timeout';
}
