import { MONTHS, WEEKDAYS_FROM_MONDAY } from '../src/constants';
import type { OpeningSpan, Restaurant, Review, Suggestion } from '../src/schemas';

let idCount = 0;

export function buildId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildDailyHours(opens: string, closes: string): OpeningSpan[] {
  return WEEKDAYS_FROM_MONDAY.map(weekday => ({ weekday, opens, closes }));
}

/** Builds a published restaurant in the centre of Heraklion that is open daily from 12:00 to 23:00. */
export function buildRestaurant(overrides: Partial<Restaurant> = {}): Restaurant {
  return {
    id: buildId(),
    status: 'published',
    name: 'Test Taverna',
    region: 'heraklion',
    area: 'Old Town',
    address: '1 Lions Square',
    lat: 35.3391,
    lng: 25.1333,
    cuisines: ['cretan'],
    priceLevel: 2,
    seasonMonths: [...MONTHS],
    hours: buildDailyHours('12:00', '23:00'),
    closedDateRanges: [],
    features: [],
    photoUrls: [`/photos/${buildId()}`],
    menu: [],
    menuImageUrls: [],
    likeCount: 0,
    dislikeCount: 0,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: buildId(),
    restaurantId: buildId(),
    authorId: buildId(),
    authorName: 'Ingrid',
    rating: 5,
    text: 'The best octopus of our trip.',
    status: 'visible',
    isOwn: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    id: buildId(),
    name: 'Kokkini Karekla',
    town: 'Archanes',
    status: 'new',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
