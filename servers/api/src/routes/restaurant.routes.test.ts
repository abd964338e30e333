import { randomUUID } from 'node:crypto';
import { MAX_RESTAURANTS_PER_PAGE, type Restaurant } from '@kerasma/shared';
import { RestaurantPageSchema } from '@kerasma/shared/schemas';
import { buildDailyHours } from '@kerasma/shared/test';
import { Value } from 'typebox/value';
import { describe, expect, it } from 'vitest';
import { createClient, createDinerClient, getFailure } from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { postReview } from '../../test/reviews';
import { setUpTestSuite } from '../../test/suite';
import { insertRestaurants, updateRestaurants } from '../db/repositories/restaurant.repository';

const { app, pool, setNow } = await setUpTestSuite();

async function listNames(queryString: string): Promise<string[]> {
  const response = await app.inject(`/restaurants?${queryString}`);
  return response.json().items.map((restaurant: Restaurant) => restaurant.name);
}

describe('GET /restaurants', () => {
  it('returns a restaurant as stored, without rowVersion', async () => {
    const { rowVersion, ...restaurant } = await createRestaurant(pool, {
      nameGreek: 'Ο "Μύλος"',
      menu: [{ section: 'Starters', name: 'Dakos', priceEur: 6.5 }],
    });

    expect((await app.inject('/restaurants')).json()).toEqual({ items: [restaurant], total: 1 });
  });

  it('returns a page that matches its schema', async () => {
    await createRestaurant(pool, { phone: '+302821012345' });
    await createRestaurant(pool);

    expect(Value.Errors(RestaurantPageSchema, (await app.inject('/restaurants')).json())).toEqual([]);
  });

  it.each([
    ['regions=chania&regions=lasithi', { region: 'chania' }],
    ['area=Plaka', { area: 'Plaka' }],
    ['priceLevels=4', { priceLevel: 4 }],
    ['cuisines=seafood', { cuisines: ['seafood'] }],
    ['features=parking&features=seaView', { features: ['parking', 'seaView'] }],
    ['query=mylos', { nameGreek: 'Ο Μύλος' }],
    ['openAt=2027-07-10T06:00:00Z', { hours: buildDailyHours('08:00', '11:00') }],
    ['openAt=2027-07-10T09:00%2B03:00', { hours: buildDailyHours('08:00', '11:00') }],
  ])('filters by %s', async (queryString, content) => {
    await createRestaurant(pool, { name: 'Match', ...content });
    await createRestaurant(pool, { name: 'Other', features: ['parking'] });

    expect(await listNames(queryString)).toEqual(['Match']);
  });

  it('leaves a restaurant out of openThisMonth outside its season', async () => {
    await createRestaurant(pool, { seasonMonths: [11, 12] });

    expect(await listNames('openThisMonth=true')).toEqual([]);
  });

  it('evaluates openNow at the time of each request', async () => {
    await createRestaurant(pool, { name: 'Lunch', hours: buildDailyHours('12:00', '13:01') });
    expect(await listNames('openNow=true')).toEqual(['Lunch']);

    setNow('2027-07-09T10:01:00Z');

    expect(await listNames('openNow=true')).toEqual([]);
  });

  it('pages through the sorted matches and counts them all', async () => {
    for (const name of ['Gamma', 'Alpha', 'Beta']) await createRestaurant(pool, { name });

    const response = await app.inject('/restaurants?sort=name&limit=1&offset=1');

    expect(response.json()).toMatchObject({ items: [{ name: 'Beta' }], total: 3 });
  });

  it('reflects a vote in the order and the counts of the next request', async () => {
    const restaurants = [
      await createRestaurant(pool, { name: 'Alpha' }),
      await createRestaurant(pool, { name: 'Beta' }),
    ];
    const [, lastName] = await listNames('sort=likes');
    const last = restaurants.find(restaurant => restaurant.name === lastName);

    await createDinerClient(app).put(`/restaurants/${last?.id}/vote`, { value: 'like' });

    expect((await app.inject('/restaurants?sort=likes')).json().items[0]).toMatchObject({
      name: lastName,
      likeCount: 1,
    });
  });

  it('reflects an edit in the next request', async () => {
    const restaurant = await createRestaurant(pool);
    await listNames('');

    await updateRestaurants(pool, [{ ...restaurant, name: 'Renamed' }]);

    expect(await listNames('')).toEqual(['Renamed']);
  });

  it('skips the ids of unlisted restaurants', async () => {
    const listed = await createRestaurant(pool, { name: 'Listed' });
    const draft = await createRestaurant(pool, { status: 'draft' });
    await createRestaurant(pool);

    expect(await listNames(`ids=${listed.id}&ids=${draft.id}&ids=${randomUUID()}`)).toEqual(['Listed']);
  });

  it('returns a full batch of ids without a limit', async () => {
    const { id, ...content } = await createRestaurant(pool);
    const ids = await insertRestaurants(pool, Array(MAX_RESTAURANTS_PER_PAGE).fill(content));

    expect(await listNames(ids.map(id => `ids=${id}`).join('&'))).toHaveLength(MAX_RESTAURANTS_PER_PAGE);
  });

  it.each([
    'limit=201',
    'limit=Infinity',
    'offset=-1',
    'regions=athens',
    'priceLevels=2.5',
    'ids=7',
    'openNow=maybe',
    'openAt=tonight',
    'openAt=2027-02-30T10:00:00Z',
    'openAt=2027-07-10T09:00',
    'openAt=2027-06-30T23:59:60Z',
    'sort=distance',
  ])('answers 400 naming the parameter of %s', async queryString => {
    const response = await app.inject(`/restaurants?${queryString}`);

    expect(getFailure(response)).toBe('400 badRequest');
    expect(response.json().message).toContain(queryString.split('=')[0]);
  });
});

describe('GET /restaurants/:id', () => {
  it.each(['draft', 'unpublished'] as const)('answers 404 when the status is %s', async status => {
    const { id } = await createRestaurant(pool, { status });

    expect(getFailure(await app.inject(`/restaurants/${id}`))).toBe('404 notFound');
  });

  it('has no average rating without reviews', async () => {
    const { id } = await createRestaurant(pool);

    const { ratingSummary } = (await app.inject(`/restaurants/${id}`)).json();

    expect(ratingSummary).toEqual({ reviewCount: 0, averageRating: null, ratingCounts: [0, 0, 0, 0, 0] });
  });

  it('summarises only the visible reviews', async () => {
    const { id } = await createRestaurant(pool);
    await postReview(createDinerClient(app), id, { rating: 5 });
    await postReview(createDinerClient(app), id, { rating: 2 });
    await postReview(createDinerClient(app), id, { rating: 1, text: 'Go to www.example.com instead' });

    const { ratingSummary } = (await app.inject(`/restaurants/${id}`)).json();

    expect(ratingSummary).toEqual({ reviewCount: 2, averageRating: 3.5, ratingCounts: [0, 1, 0, 0, 1] });
  });

  it("includes the device's own vote and review", async () => {
    const { id } = await createRestaurant(pool);
    const diner = createDinerClient(app);
    await diner.put(`/restaurants/${id}/vote`, { value: 'dislike' });
    const ownReview = await postReview(diner, id);

    expect((await diner.get(`/restaurants/${id}`)).json()).toMatchObject({ ownVote: 'dislike', ownReview });
  });

  it('answers 400 to a malformed device id', async () => {
    const { id } = await createRestaurant(pool);

    const response = await createClient(app, { 'x-device-id': 'phone' }).get(`/restaurants/${id}`);

    expect(getFailure(response)).toBe('400 badRequest');
  });
});
