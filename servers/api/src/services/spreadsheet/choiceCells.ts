import {
  createLabelLookup,
  FEATURE_LABELS,
  FEATURES,
  parseCuisineLabel,
  PRICE_LEVELS,
  REGION_LABELS,
  REGIONS,
  type Cuisine,
  type Feature,
  type PriceLevel,
  type Region,
} from '@kerasma/shared';

const REGION_ALIASES: Record<Region, string[]> = {
  chania: ['Hania', 'Xania', 'Χανίων'],
  rethymno: ['Rethymnon', 'Rethimno', 'Rethimnon', 'Ρέθυμνον', 'Ρεθύμνου', 'Ρεθύμνης'],
  heraklion: ['Heraklio', 'Herakleion', 'Iraklio', 'Iraklion', 'Irakleio', 'Ηρακλείου'],
  lasithi: ['Lassithi', 'Λασιθίου'],
};

const findRegion = createLabelLookup(REGIONS, region => [
  REGION_LABELS.en[region],
  REGION_LABELS.el[region],
  ...REGION_ALIASES[region],
]);

const FEATURE_ALIASES: Partial<Record<Feature, string[]>> = {
  nonSmoking: ['no smoking'],
  outdoorSeating: ['outdoor'],
  vegetarianOptions: ['vegetarian'],
  wheelchairAccess: ['wheelchair'],
  veganOptions: ['vegan'],
};

export const findFeature = createLabelLookup(FEATURES, feature => [
  feature,
  FEATURE_LABELS.en[feature],
  FEATURE_LABELS.el[feature],
  ...(FEATURE_ALIASES[feature] ?? []),
]);

export function findCuisine(label: string): Cuisine | undefined {
  const result = parseCuisineLabel(label);
  return result.ok ? result.value : undefined;
}

export function parseRegionCell(text: string): Region | undefined {
  return findRegion(text.replace(/^(?:νομ[οό]ς|ν\.|π\.ε\.)\s*/i, ''));
}

/** Reads `2`, `2.0` or `€€`. */
export function parsePriceLevelCell(text: string): PriceLevel | undefined {
  const level = /^[€$]+$/.test(text) ? text.length : Number(text.replace(',', '.'));
  return PRICE_LEVELS.find(priceLevel => priceLevel === level);
}
