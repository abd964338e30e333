import { getIslandTime, getMonthNumber } from '../hours';
import type { CatalogIndex, RestaurantPredicate } from './catalogIndex';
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

export function createOpenPredicate(index: CatalogIndex, instant: Date): RestaurantPredicate {
  const { date, time } = getIslandTime(instant);
  return index.getOpenPredicate(date, time);
}

/** Returns a predicate for each criterion of `filter` except its text, the cheapest first. */
export function listFilterPredicates(
  index: CatalogIndex,
  filter: SearchFilter,
  now: Date,
): RestaurantPredicate[] {
  const { regions, priceLevels, cuisines } = filter;
  const predicates: RestaurantPredicate[] = [];

  if (regions.length > 0) predicates.push(({ region }) => regions.includes(region));
  if (filter.area) predicates.push(createAreaPredicate(index, filter));
  if (priceLevels.length > 0) predicates.push(({ priceLevel }) => priceLevels.includes(priceLevel));
  if (cuisines.length > 0)
    predicates.push(restaurant => restaurant.cuisines.some(cuisine => cuisines.includes(cuisine)));
  for (const feature of filter.features) predicates.push(({ features }) => features.includes(feature));
  if (filter.openThisMonth) {
    const month = getMonthNumber(getIslandTime(now).date);
    predicates.push(({ seasonMonths }) => seasonMonths.includes(month));
  }
  if (filter.openNow) predicates.push(createOpenPredicate(index, now));
  if (filter.openAt) predicates.push(createOpenPredicate(index, new Date(filter.openAt)));
  return predicates;
}
