import type { Language, Region } from '../constants';
import { getLocalizedText } from '../labels';
import type { CatalogRestaurant } from '../schemas';
import { createCatalogText, indexRestaurant, type CatalogText } from './catalogText';
import { findTextMatches, type TextMatches } from './textMatches';

const RESTAURANTS_PER_SLICE = 25;

export interface AreaSummary {
  region: Region;
  area: string;
  areaGreek?: string;
  restaurantCount: number;
}

/** The restaurants, and what is derived from them on first use. Only this module reads `cache`. */
export interface CatalogIndex {
  readonly restaurants: readonly CatalogRestaurant[];
  readonly cache: {
    catalogText: CatalogText;
    areas?: AreaSummary[];
    nameRanks: Partial<Record<Language, number[]>>;
    /** The result count, the completions and the results of one keystroke share a text search. */
    lastSearch?: { text: string; matches: TextMatches };
  };
}

export function createCatalogIndex(restaurants: readonly CatalogRestaurant[]): CatalogIndex {
  return { restaurants, cache: { catalogText: createCatalogText(), nameRanks: {} } };
}

/**
 * Adds a few more restaurants to the text index, and returns true when it is complete. Calling this between
 * frames spares the first search from building the whole index.
 */
export function buildTextIndexSlice({ restaurants, cache: { catalogText } }: CatalogIndex): boolean {
  const start = catalogText.indexedRestaurantCount;
  for (const restaurant of restaurants.slice(start, start + RESTAURANTS_PER_SLICE)) {
    indexRestaurant(catalogText, restaurant);
  }
  return catalogText.indexedRestaurantCount === restaurants.length;
}

export function getTextMatches(index: CatalogIndex, text: string): TextMatches {
  const { cache } = index;
  if (cache.lastSearch?.text !== text) {
    let isComplete = false;
    while (!isComplete) isComplete = buildTextIndexSlice(index);
    cache.lastSearch = { text, matches: findTextMatches(cache.catalogText, text) };
  }
  return cache.lastSearch.matches;
}

function summarizeAreas(restaurants: readonly CatalogRestaurant[]): AreaSummary[] {
  const areasByKey = new Map<string, AreaSummary>();
  for (const { region, area, areaGreek } of restaurants) {
    if (!area) continue;
    const key = `${region}/${area}`;
    const summary = areasByKey.get(key) ?? { region, area, restaurantCount: 0 };
    summary.areaGreek ??= areaGreek;
    summary.restaurantCount += 1;
    areasByKey.set(key, summary);
  }
  return [...areasByKey.values()].sort(
    (a, b) => b.restaurantCount - a.restaurantCount || (a.area < b.area ? -1 : 1),
  );
}

/** Lists the areas of `regions`, or of the whole island when it is empty, those with most restaurants first. */
export function listAreas({ restaurants, cache }: CatalogIndex, regions: readonly Region[]): AreaSummary[] {
  cache.areas ??= summarizeAreas(restaurants);
  return cache.areas.filter(({ region }) => regions.length === 0 || regions.includes(region));
}

function rankNames(restaurants: readonly CatalogRestaurant[], language: Language): number[] {
  const { compare } = new Intl.Collator(language);
  const ranks = restaurants.map(() => 0);
  restaurants
    .map(({ id, name, nameGreek }, restaurantIndex) => ({
      id,
      restaurantIndex,
      name: getLocalizedText(language, name, nameGreek),
    }))
    .sort((a, b) => compare(a.name, b.name) || (a.id < b.id ? -1 : 1))
    .forEach(({ restaurantIndex }, rank) => {
      ranks[restaurantIndex] = rank;
    });
  return ranks;
}

/** Returns the alphabetical position of each restaurant index. Collating is too slow to repeat on each keystroke. */
export function getNameRanks({ restaurants, cache }: CatalogIndex, language: Language): number[] {
  return (cache.nameRanks[language] ??= rankNames(restaurants, language));
}
