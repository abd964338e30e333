import {
  addDaysToDate,
  findGlossaryEntry,
  getDistanceMeters,
  GLOSSARY,
  isOpenAt,
  NEARBY_RADIUS_METERS,
  parseRestaurantInput,
  parseReviewInput,
  REGIONS,
  validateForPublishing,
} from '@kerasma/shared';
import { describe, expect, it } from 'vitest';
import { listSampleRestaurants } from './sampleRestaurants';

const NOW = new Date('2027-01-10T10:00:00Z');
const restaurants = listSampleRestaurants(NOW);
const published = restaurants.filter(restaurant => restaurant.status === 'published');

/** Every half hour of the first week of every month. */
function listIslandTimes() {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const times = Array.from(
    { length: 48 },
    (_, index) => `${padNumber(Math.floor(index / 2))}:${index % 2 ? '30' : '00'}`,
  );
  const dates = Array.from({ length: 12 * 7 }, (_, index) =>
    addDaysToDate(`2027-${padNumber(Math.floor(index / 7) + 1)}-01`, index % 7),
  );
  return dates.flatMap(date => times.map(time => ({ date, time })));
}

describe('listSampleRestaurants', () => {
  it('publishes restaurants in all four regions', () => {
    const counts = REGIONS.map(region => published.filter(({ content }) => content.region === region).length);

    expect(counts).toEqual([16, 10, 13, 9]);
  });

  it('gives each published restaurant its own cover', () => {
    const covers = new Set(published.map(restaurant => restaurant.imageNames[0]));

    expect(covers.size).toBe(published.length);
  });

  it('publishes only restaurants that pass validateForPublishing', () => {
    const fieldErrors = published.map(({ content, imageNames }) =>
      validateForPublishing({ ...content, photoUrls: imageNames }),
    );

    expect(fieldErrors).toEqual(published.map(() => ({})));
  });

  it('holds only content that the editor form accepts', () => {
    const failures = restaurants
      .map(({ content }) => parseRestaurantInput(content))
      .filter(result => !result.ok);

    expect(failures).toEqual([]);
  });

  it('holds only reviews that the review form accepts', () => {
    const reviews = restaurants.flatMap(restaurant => restaurant.reviews);

    expect(reviews.map(parseReviewInput).filter(result => !result.ok)).toEqual([]);
  });

  it('dates reviews within the season of their restaurant', () => {
    const offSeasonReviews = restaurants.flatMap(({ content, reviews }) =>
      reviews.filter(review => !content.seasonMonths.includes(review.createdAt.getUTCMonth() + 1)),
    );

    expect(offSeasonReviews).toEqual([]);
  });

  it('dates a closure relative to the given day', () => {
    const closures = published.flatMap(({ content }) => content.closedDateRanges);

    expect(closures).toContainEqual({ from: '2027-01-07', to: '2027-01-21' });
  });

  it('serves every glossary entry except one, which shows the empty state', () => {
    const servedEntries = new Set(published.flatMap(({ content }) => content.menu.map(findGlossaryEntry)));

    expect(GLOSSARY.filter(entry => !servedEntries.has(entry)).map(entry => entry.id)).toEqual(['koukia']);
  });

  it.each([
    ['Heraklion', { lat: 35.3387, lng: 25.1332 }],
    ['Chania', { lat: 35.5138, lng: 24.018 }],
  ])('has two restaurants open near %s at any time', (_town, centre) => {
    const nearby = published.filter(
      ({ content: { lat = 0, lng = 0 } }) => getDistanceMeters(centre, { lat, lng }) <= NEARBY_RADIUS_METERS,
    );

    const uncoveredTimes = listIslandTimes().filter(
      islandTime => nearby.filter(({ content }) => isOpenAt(content, islandTime)).length < 2,
    );

    expect(uncoveredTimes).toEqual([]);
  });
});
