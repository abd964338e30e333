import memoizeOne from 'memoize-one';
import type { Language, Region } from '../constants';
import { getDistanceMeters } from '../geo';
import { isOpenAt } from '../hours';
import { getLocalizedText } from '../labels';
import type { CatalogRestaurant, VoteCounts } from '../schemas';
import { summarizeAreas, type AreaSummary } from './areas';
import { createCatalogText, indexRestaurant, type CatalogText } from './catalogText';
import { getRestaurantFacetMasks, type FacetMasks } from './facets';
import { getLikeScore, NO_VOTES } from './likes';
import { sortByKey } from './sortByKey';
import { findTextMatches, type TextMatches } from './textMatches';

const RESTAURANTS_PER_SLICE = 10;

export interface IndexedRestaurant {
  restaurant: CatalogRestaurant;
  /** The position in `CatalogIndex.restaurants`. */
  restaurantIndex: number;
}

export type RestaurantPredicate = (restaurant: CatalogRestaurant, restaurantIndex: number) => boolean;

/**
 * Each function computes its result on first use and keeps it until its arguments change. Between two keystrokes
 * the position, the minute, the vote counts and the language rarely do.
 */
export interface CatalogIndex {
  readonly restaurants: readonly CatalogRestaurant[];
  readonly catalogText: CatalogText;
  getTextMatches: (text: string) => TextMatches;
  getAreas: () => AreaSummary[];
  /** For each restaurant index. */
  getFacetMasks: () => FacetMasks[];
  getOpenPredicate: (date: string, time: string) => RestaurantPredicate;
  /** In meters, for each restaurant index. */
  getDistances: (lat: number, lng: number) => number[];
  getIdOrder: () => IndexedRestaurant[];
  getDistanceOrder: (lat: number, lng: number) => IndexedRestaurant[];
  getLikeOrder: (voteCountsById: Record<string, VoteCounts>) => IndexedRestaurant[];
  getNameOrder: (language: Language) => IndexedRestaurant[];
}

export function createCatalogIndex(restaurants: readonly CatalogRestaurant[]): CatalogIndex {
  const index: CatalogIndex = {
    restaurants,
    catalogText: createCatalogText(),
    getTextMatches: memoizeOne(text => {
      let isComplete = false;
      while (!isComplete) isComplete = buildTextIndexSlice(index);
      return findTextMatches(index.catalogText, text);
    }),
    getAreas: memoizeOne(() => summarizeAreas(restaurants)),
    getFacetMasks: memoizeOne(() => restaurants.map(getRestaurantFacetMasks)),
    getOpenPredicate: memoizeOne((date, time): RestaurantPredicate => {
      const islandTime = { date, time };
      const results = new Array<boolean | undefined>(restaurants.length);
      return (restaurant, restaurantIndex) => (results[restaurantIndex] ??= isOpenAt(restaurant, islandTime));
    }),
    getDistances: memoizeOne((lat, lng) =>
      restaurants.map(restaurant => getDistanceMeters({ lat, lng }, restaurant)),
    ),
    getIdOrder: memoizeOne(() =>
      restaurants
        .map((restaurant, restaurantIndex) => ({ restaurant, restaurantIndex }))
        .sort((a, b) => (a.restaurant.id < b.restaurant.id ? -1 : 1)),
    ),
    getDistanceOrder: memoizeOne((lat, lng) => {
      const distances = index.getDistances(lat, lng);
      return sortByKey(index.getIdOrder(), ({ restaurantIndex }) => distances[restaurantIndex] ?? Infinity);
    }),
    getLikeOrder: memoizeOne(voteCountsById =>
      sortByKey(
        index.getIdOrder(),
        ({ restaurant }) => -getLikeScore(voteCountsById[restaurant.id] ?? NO_VOTES),
      ),
    ),
    getNameOrder: memoizeOne(language => {
      const collator = new Intl.Collator(language);
      const getName = ({ restaurant }: IndexedRestaurant): string =>
        getLocalizedText(language, restaurant.name, restaurant.nameGreek);
      return [...index.getIdOrder()].sort((a, b) => collator.compare(getName(a), getName(b)));
    }),
  };
  return index;
}

/**
 * Adds a few more restaurants to the text index, and returns true when it is complete. Calling this between
 * frames spares the first search from building the whole index.
 */
export function buildTextIndexSlice({ restaurants, catalogText }: CatalogIndex): boolean {
  const start = catalogText.indexedRestaurantCount;
  for (const restaurant of restaurants.slice(start, start + RESTAURANTS_PER_SLICE)) {
    indexRestaurant(catalogText, restaurant);
  }
  return catalogText.indexedRestaurantCount === restaurants.length;
}

/** Lists the areas of `regions`, or of the whole island when it is empty, those with most restaurants first. */
export function listAreas(index: CatalogIndex, regions: readonly Region[]): AreaSummary[] {
  return index.getAreas().filter(({ region }) => regions.length === 0 || regions.includes(region));
}
