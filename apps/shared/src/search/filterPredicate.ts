import { getIslandTime, getMonthNumber } from '../hours';
import type { CatalogIndex, RestaurantPredicate } from './catalogIndex';
import { matchesFacets, toFacetMasks, type FacetMasks } from './facets';
import type { SearchFilter } from './searchFilter';

/** An area narrows its own region, and other selected regions stay whole. */
function createAreaPredicate(
  index: CatalogIndex,
  { regions, area, areaRegion }: SearchFilter,
): RestaurantPredicate {
  const areaRegions = areaRegion
    ? [areaRegion]
    : index
        .getAreas()
        .filter(summary => summary.area === area)
        .map(summary => summary.region);
  const keepsOtherRegions = regions.length > 0 && areaRegions.length > 0;
  return restaurant =>
    areaRegions.includes(restaurant.region) ? restaurant.area === area : keepsOtherRegions;
}

function createFacetPredicate(index: CatalogIndex, filterMasks: FacetMasks): RestaurantPredicate {
  const restaurantMasks = index.getFacetMasks();
  return (_restaurant, restaurantIndex) => {
    const masks = restaurantMasks[restaurantIndex];
    return masks !== undefined && matchesFacets(masks, filterMasks);
  };
}

export function createOpenPredicate(index: CatalogIndex, instant: Date): RestaurantPredicate {
  const { date, time } = getIslandTime(instant);
  return index.getOpenPredicate(date, time);
}

/** Returns the predicates for the criteria of `filter` except its text, the cheapest first. */
export function listFilterPredicates(
  index: CatalogIndex,
  filter: SearchFilter,
  now: Date,
): RestaurantPredicate[] {
  const filterMasks = toFacetMasks(filter);
  const predicates: RestaurantPredicate[] = [];

  if (Object.values(filterMasks).some(mask => mask !== 0))
    predicates.push(createFacetPredicate(index, filterMasks));
  if (filter.area) predicates.push(createAreaPredicate(index, filter));
  if (filter.openThisMonth) {
    const month = getMonthNumber(getIslandTime(now).date);
    predicates.push(({ seasonMonths }) => seasonMonths.includes(month));
  }
  if (filter.openNow) predicates.push(createOpenPredicate(index, now));
  if (filter.openAt) predicates.push(createOpenPredicate(index, new Date(filter.openAt)));
  return predicates;
}
