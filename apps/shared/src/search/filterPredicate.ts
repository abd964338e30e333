import { getIslandTime, getMonthNumber, isOpenAt } from '../hours';
import type { CatalogRestaurant } from '../schemas';
import { listAreas, type CatalogIndex } from './catalogIndex';
import type { SearchFilter } from './searchFilter';

type RestaurantPredicate = (restaurant: CatalogRestaurant) => boolean;

/** An area narrows its own region, and other selected regions stay whole. */
function createAreaPredicate(
  index: CatalogIndex,
  { regions, area, areaRegion }: SearchFilter,
): RestaurantPredicate {
  const areaRegions = areaRegion
    ? [areaRegion]
    : listAreas(index, [])
        .filter(summary => summary.area === area)
        .map(summary => summary.region);
  const keepsOtherRegions = regions.length > 0 && areaRegions.length > 0;
  return restaurant =>
    areaRegions.includes(restaurant.region) ? restaurant.area === area : keepsOtherRegions;
}

/** Returns a test for every criterion of `filter` except its text. */
export function createFilterPredicate(
  index: CatalogIndex,
  filter: SearchFilter,
  now: Date,
): RestaurantPredicate {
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
  if (filter.openNow) {
    const islandTime = getIslandTime(now);
    predicates.push(restaurant => isOpenAt(restaurant, islandTime));
  }
  if (filter.openAt) {
    const islandTime = getIslandTime(new Date(filter.openAt));
    predicates.push(restaurant => isOpenAt(restaurant, islandTime));
  }
  return restaurant => predicates.every(predicate => predicate(restaurant));
}
