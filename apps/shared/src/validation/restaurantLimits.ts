// At four bytes a character, a restaurant at every limit is about 600 kB of JSON; a phone stores up to 1 MB a key.

export const RESTAURANT_MAX_LENGTHS = {
  name: 120,
  area: 120,
  address: 300,
  description: 5000,
  url: 2000,
  email: 254,
  photoUrl: 100,
  menuSection: 60,
  menuItemName: 160,
} as const;

export const RESTAURANT_MAX_COUNTS = {
  hours: 42,
  closedDateRanges: 50,
  menu: 300,
} as const;

export const MAX_PRICE_EUR = 9999.99;
