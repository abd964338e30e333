import type { Language } from '../constants';
import { getDistanceMeters, type Coordinates } from '../geo';
import { getIslandTime, isOpenAt } from '../hours';
import type { CatalogRestaurant, MenuItem, VoteCounts } from '../schemas';
import { getNameRanks, getTextMatches, type CatalogIndex } from './catalogIndex';
import { createFilterPredicate } from './filterPredicate';
import { getLikeScore, NO_VOTES } from './likes';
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
  /** Without `origin`, `distance` sorts by relevance. */
  sort: SortOrder;
  now: Date;
  voteCountsById: Record<string, VoteCounts>;
  origin?: Coordinates;
  /** Applies only with `origin`. */
  radiusMeters?: number;
  /** Chooses the name to sort by, and its alphabet. The default is English. */
  language?: Language;
}

export interface SearchResult {
  restaurant: CatalogRestaurant;
  distanceMeters?: number;
  matchedDish?: MenuItem;
}

interface Match {
  result: SearchResult;
  restaurantIndex: number;
  textScore: number;
  /** Lower sorts first. */
  sortKey: number;
}

function findMatches(
  index: CatalogIndex,
  { filter, now, origin, radiusMeters = Infinity }: CatalogQuery,
): Match[] {
  const text = filter.query.trim();
  const textMatches = text ? getTextMatches(index, text) : undefined;
  const matchesFilter = createFilterPredicate(index, filter, now);

  const matches: Match[] = [];
  index.restaurants.forEach((restaurant, restaurantIndex) => {
    const textScore = textMatches ? textMatches.scores[restaurantIndex] : 1;
    if (!textScore || !matchesFilter(restaurant)) return;

    const distanceMeters = origin && getDistanceMeters(origin, restaurant);
    if (distanceMeters !== undefined && distanceMeters > radiusMeters) return;

    const result = { restaurant, distanceMeters, matchedDish: textMatches?.dishes[restaurantIndex] };
    matches.push({ result, restaurantIndex, textScore, sortKey: 0 });
  });
  return matches;
}

function createSortKeyGetter(index: CatalogIndex, query: CatalogQuery): (match: Match) => number {
  const { filter, sort, now, voteCountsById, origin, language = 'en' } = query;
  const getScore = ({ id }: CatalogRestaurant): number => getLikeScore(voteCountsById[id] ?? NO_VOTES);

  if (sort === 'distance' && origin) return ({ result }) => result.distanceMeters ?? 0;
  if (sort === 'likes') return ({ result }) => -getScore(result.restaurant);
  if (sort === 'name') {
    const nameRanks = getNameRanks(index, language);
    return ({ restaurantIndex }) => nameRanks[restaurantIndex] ?? 0;
  }

  // The text score is an integer and the like score is below 1, so each term only breaks ties of the one before.
  const islandTime = getIslandTime(filter.openAt ? new Date(filter.openAt) : now);
  return ({ result: { restaurant }, textScore }) =>
    -(2 * textScore + (isOpenAt(restaurant, islandTime) ? 1 : 0) + getScore(restaurant));
}

/** Ties go by id, so that the app and every API instance list the same order. */
export function queryCatalog(index: CatalogIndex, query: CatalogQuery): SearchResult[] {
  const matches = findMatches(index, query);
  const getSortKey = createSortKeyGetter(index, query);
  for (const match of matches) match.sortKey = getSortKey(match);

  return matches
    .sort((a, b) => a.sortKey - b.sortKey || (a.result.restaurant.id < b.result.restaurant.id ? -1 : 1))
    .map(match => match.result);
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
