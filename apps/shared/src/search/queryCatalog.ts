import type { Language } from '../constants';
import type { Coordinates } from '../geo';
import type { CatalogRestaurant, MenuItem, VoteCounts } from '../schemas';
import type { CatalogIndex, IndexedRestaurant } from './catalogIndex';
import { createOpenPredicate, listFilterPredicates } from './filterPredicate';
import {
  listFilterCriteria,
  removeFilterCriterion,
  type FilterCriterion,
  type SearchFilter,
} from './searchFilter';
import { sortByKey } from './sortByKey';
import type { TextMatches } from './textMatches';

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

/** Returns the matching restaurants in the order of `candidates`. */
function findMatches(
  index: CatalogIndex,
  query: CatalogQuery,
  candidates: IndexedRestaurant[],
): IndexedRestaurant[] {
  const { filter, now, origin, radiusMeters } = query;
  let matches = candidates;

  const textMatches = getTextMatches(index, filter);
  if (textMatches) matches = matches.filter(match => textMatches.scores[match.restaurantIndex] !== 0);
  if (origin && radiusMeters !== undefined) {
    const distances = index.getDistances(origin.lat, origin.lng);
    matches = matches.filter(match => (distances[match.restaurantIndex] ?? Infinity) <= radiusMeters);
  }
  for (const predicate of listFilterPredicates(index, filter, now)) {
    matches = matches.filter(match => predicate(match.restaurant, match.restaurantIndex));
  }
  return matches;
}

function getTextMatches(index: CatalogIndex, filter: SearchFilter): TextMatches | undefined {
  const text = filter.query.trim();
  return text ? index.getTextMatches(text) : undefined;
}

function findSortedMatches(index: CatalogIndex, query: CatalogQuery): IndexedRestaurant[] {
  const { filter, sort, now, voteCountsById, origin, language = 'en' } = query;
  if (sort === 'distance' && origin)
    return findMatches(index, query, index.getDistanceOrder(origin.lat, origin.lng));
  if (sort === 'name') return findMatches(index, query, index.getNameOrder(language));

  const matches = findMatches(index, query, index.getLikeOrder(voteCountsById));
  if (sort === 'likes') return matches;

  // The text score is an integer, so being open only breaks its ties. The remaining ties keep the like order.
  const textScores = getTextMatches(index, filter)?.scores;
  const isOpen = createOpenPredicate(index, filter.openAt ? new Date(filter.openAt) : now);
  return sortByKey(matches, ({ restaurant, restaurantIndex }) => {
    const textScore = textScores?.[restaurantIndex] ?? 0;
    return -(2 * textScore + (isOpen(restaurant, restaurantIndex) ? 1 : 0));
  });
}

/** Ties go by id, so that the app and every API instance list the same order. */
export function queryCatalog(index: CatalogIndex, query: CatalogQuery): SearchResult[] {
  const distances = query.origin && index.getDistances(query.origin.lat, query.origin.lng);
  const dishes = getTextMatches(index, query.filter)?.dishes;
  return findSortedMatches(index, query).map(({ restaurant, restaurantIndex }) => ({
    restaurant,
    distanceMeters: distances?.[restaurantIndex],
    matchedDish: dishes?.[restaurantIndex],
  }));
}

export function countCatalogMatches(index: CatalogIndex, query: CatalogQuery): number {
  return findMatches(index, query, index.getIdOrder()).length;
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
