import { CUISINES, FEATURES, PRICE_LEVELS, REGIONS } from '../constants';
import type { CatalogRestaurant } from '../schemas';
import type { SearchFilter } from './searchFilter';

/** The selected values of each facet as bits. Testing these is much faster than reading every restaurant. */
export interface FacetMasks {
  regions: number;
  priceLevels: number;
  cuisines: number;
  features: number;
}

/** Sets the bit of each value's index in `allValues`, which must have fewer than 32 entries. */
function toBitMask<T>(values: readonly T[], allValues: readonly T[]): number {
  let mask = 0;
  for (const value of values) mask |= 1 << allValues.indexOf(value);
  return mask;
}

export function toFacetMasks(selection: Pick<SearchFilter, keyof FacetMasks>): FacetMasks {
  return {
    regions: toBitMask(selection.regions, REGIONS),
    priceLevels: toBitMask(selection.priceLevels, PRICE_LEVELS),
    cuisines: toBitMask(selection.cuisines, CUISINES),
    features: toBitMask(selection.features, FEATURES),
  };
}

export function getRestaurantFacetMasks({
  region,
  priceLevel,
  cuisines,
  features,
}: CatalogRestaurant): FacetMasks {
  return toFacetMasks({ regions: [region], priceLevels: [priceLevel], cuisines, features });
}

/** A restaurant needs every feature of `filter`, and any one of its regions, price levels and cuisines. */
export function matchesFacets(restaurant: FacetMasks, filter: FacetMasks): boolean {
  return (
    (filter.regions === 0 || (restaurant.regions & filter.regions) !== 0) &&
    (filter.priceLevels === 0 || (restaurant.priceLevels & filter.priceLevels) !== 0) &&
    (filter.cuisines === 0 || (restaurant.cuisines & filter.cuisines) !== 0) &&
    (restaurant.features & filter.features) === filter.features
  );
}
