import type { Language } from '../constants';
import { getDistanceMeters, type Coordinates } from '../geo';
import { getIslandTime, getMonthNumber, isOpenAt } from '../hours';
import type { CatalogRestaurant, MenuItem, VoteCounts } from '../schemas';
import type { CatalogIndex } from './catalogIndex';
import { filterByText } from './filterByText';
import { getLikeScore } from './likes';
import {
  listFilterCriteria,
  removeFilterCriterion,
  type FilterCriterion,
  type SearchFilter,
} from './searchFilter';

export const SORT_ORDERS = ['relevance', 'distance', 'name', 'likes'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface CatalogQuery {
  filter: SearchFilter;
  sort: SortOrder;
  now: Date;
  voteCountsById: Record<string, VoteCounts>;
  origin?: Coordinates;
  radiusMeters?: number;
  language?: Language;
}

export interface SearchResult {
  restaurant: CatalogRestaurant;
  distanceMeters?: number;
  matchedDish?: MenuItem;
}

function findMatches(
  index: CatalogIndex,
  { filter, now, origin, radiusMeters }: CatalogQuery,
): SearchResult[] {
  const islandTime = getIslandTime(now);
  const openAt = filter.openAt ? getIslandTime(new Date(filter.openAt)) : undefined;
  return filterByText(index.restaurants, filter.query, r => [
    r.name,
    r.nameGreek,
    r.area,
    r.areaGreek,
    ...r.menu.map(dish => dish.name),
  ])
    .filter(
      r =>
        (filter.regions.length === 0 || filter.regions.includes(r.region)) &&
        (!filter.area ||
          r.area === filter.area ||
          (filter.regions.length > 0 && filter.areaRegion !== undefined && filter.areaRegion !== r.region)) &&
        (filter.priceLevels.length === 0 || filter.priceLevels.includes(r.priceLevel)) &&
        (filter.cuisines.length === 0 || filter.cuisines.some(cuisine => r.cuisines.includes(cuisine))) &&
        filter.features.every(feature => r.features.includes(feature)) &&
        (!filter.openThisMonth || r.seasonMonths.includes(getMonthNumber(islandTime.date))) &&
        (!filter.openNow || isOpenAt(r, islandTime)) &&
        (!openAt || isOpenAt(r, openAt)),
    )
    .map(restaurant => ({ restaurant, distanceMeters: origin && getDistanceMeters(origin, restaurant) }))
    .filter(result => (result.distanceMeters ?? 0) <= (radiusMeters ?? Infinity));
}

export function queryCatalog(index: CatalogIndex, query: CatalogQuery): SearchResult[] {
  const getScore = ({ restaurant }: SearchResult): number =>
    getLikeScore(query.voteCountsById[restaurant.id] ?? { likeCount: 0, dislikeCount: 0 });
  return findMatches(index, query).sort((a, b) => {
    if (query.sort === 'distance') return (a.distanceMeters ?? 0) - (b.distanceMeters ?? 0);
    return query.sort === 'name'
      ? a.restaurant.name.localeCompare(b.restaurant.name)
      : getScore(b) - getScore(a);
  });
}

export function countCatalogMatches(index: CatalogIndex, query: CatalogQuery): number {
  return findMatches(index, query).length;
}

/** Returns the criterion whose removal gives most results, or undefined when no single removal adds any. */
export function findMostRestrictiveCriterion(
  index: CatalogIndex,
  query: CatalogQuery,
): { criterion: FilterCriterion; resultCount: number } | undefined {
  const currentCount = countCatalogMatches(index, query);
  return listFilterCriteria(query.filter)
    .map(criterion => ({
      criterion,
      resultCount: countCatalogMatches(index, {
        ...query,
        filter: removeFilterCriterion(query.filter, criterion),
      }),
    }))
    .filter(({ resultCount }) => resultCount > currentCount)
    .sort((a, b) => b.resultCount - a.resultCount)[0];
}
