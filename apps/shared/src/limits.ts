/** Text lengths count Unicode code points after trimming. */
export const REVIEW_LIMITS = {
  authorName: { min: 2, max: 30 },
  text: { min: 10, max: 1000 },
} as const;

export const SUGGESTION_MAX_LENGTHS = {
  name: 120,
  town: 120,
  cuisine: 60,
  note: 1000,
  contact: 300,
} as const;

export const MAX_SUGGESTIONS_PER_DAY = 5;
export const FLAG_COUNT_TO_HIDE_REVIEW = 3;
export const MAX_RESTAURANTS_PER_PAGE = 200;
export const MAX_QUERY_LENGTH = 100;

export const MAX_PHOTOS_PER_RESTAURANT = 20;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
