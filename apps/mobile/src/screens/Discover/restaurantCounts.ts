import { CUISINES, REGIONS } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import { selectRestaurants } from '../../store/catalog/catalog.selectors';

export const selectRegionCounts = createSelector([selectRestaurants], restaurants =>
  REGIONS.map(region => ({
    region,
    count: restaurants.filter(restaurant => restaurant.region === region).length,
  })),
);

/** Omits the cuisines that no restaurant serves. */
export const selectCuisineCounts = createSelector([selectRestaurants], restaurants =>
  CUISINES.map(cuisine => ({
    cuisine,
    count: restaurants.filter(restaurant => restaurant.cuisines.includes(cuisine)).length,
  })).filter(({ count }) => count > 0),
);
