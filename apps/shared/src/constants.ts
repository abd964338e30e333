export const ISLAND_TIME_ZONE = 'Europe/Athens';

export const LANGUAGES = ['en', 'el'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REGIONS = ['chania', 'rethymno', 'heraklion', 'lasithi'] as const;
export type Region = (typeof REGIONS)[number];

export const CUISINES = [
  'cretan',
  'seafood',
  'grill',
  'meze',
  'greek',
  'modernGreek',
  'italian',
  'international',
  'cafe',
] as const;
export type Cuisine = (typeof CUISINES)[number];

export const FEATURES = [
  'parking',
  'nonSmoking',
  'outdoorSeating',
  'seaView',
  'vegetarianOptions',
  'wheelchairAccess',
  'veganOptions',
  'cashOnly',
  'bookingAdvised',
  'dirtRoadAccess',
] as const;
export type Feature = (typeof FEATURES)[number];

export const PRICE_LEVELS = [1, 2, 3, 4] as const;
export type PriceLevel = (typeof PRICE_LEVELS)[number];

export const RATINGS = [1, 2, 3, 4, 5] as const;

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;

/** Weekday 0 is Sunday. Tables and spreadsheets list Monday first. */
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export const RESTAURANT_STATUSES = ['published', 'draft', 'unpublished'] as const;
export type RestaurantStatus = (typeof RESTAURANT_STATUSES)[number];

export const MISTAKE_TYPES = ['wrongHours', 'closed', 'wrongPosition'] as const;
export type MistakeType = (typeof MISTAKE_TYPES)[number];
