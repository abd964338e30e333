import { beforeEach, describe, expect, it } from 'vitest';
import { createDinerClient, getFailure, listSortedStatusCodes, sendConcurrently } from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { listVisibleReviews, postReview, REVIEW_INPUT } from '../../test/reviews';
import { setUpTestSuite } from '../../test/suite';

const { app, pool, setNow } = await setUpTestSuite();
const diner = createDinerClient(app);
const otherDiner = createDinerClient(app);
let restaurantId: string;
let reviewsUrl: string;

beforeEach(async () => {
  restaurantId = (await createRestaurant(pool)).id;
  reviewsUrl = `/restaurants/${restaurantId}/reviews`;
});

describe('POST /restaurants/:id/reviews', () => {
  it('puts the new review first in the list', async () => {
    await postReview(otherDiner, restaurantId);

    const review = await postReview(diner, restaurantId);

    expect((await diner.get(reviewsUrl)).json().items).toMatchObject([review, { isOwn: false }]);
  });

  it('answers 422 with the field of a text that is too short', async () => {
    const response = await diner.post(reviewsUrl, { ...REVIEW_INPUT, text: 'Good.' });

    expect(getFailure(response)).toBe('422 validationFailed');
    expect(response.json().fieldErrors).toEqual({ text: 'tooShort' });
  });

  it('counts the length in code points', async () => {
    const text = '🐙'.repeat(1000);

    expect((await postReview(diner, restaurantId, { text })).text).toBe(text);
  });

  it('does not coerce a rating sent as text', async () => {
    expect(getFailure(await diner.post(reviewsUrl, { ...REVIEW_INPUT, rating: '5' }))).toBe('400 badRequest');
  });

  it('keeps one review of concurrent ones from a device', async () => {
    const responses = await sendConcurrently(4, () => diner.post(reviewsUrl, REVIEW_INPUT));

    expect(listSortedStatusCodes(responses)).toEqual([201, 409, 409, 409]);
  });

  it('flags a review with a link, and returns the reason to its author', async () => {
    const review = await postReview(diner, restaurantId, { text: 'Book at https://example.com' });

    expect(review).toMatchObject({ status: 'flagged', flagReason: 'link' });
    expect(await listVisibleReviews(app, restaurantId)).toEqual([]);
  });

  it("screens the author's name too", async () => {
    expect((await postReview(diner, restaurantId, { authorName: 'example.com' })).status).toBe('flagged');
  });

  it('answers 404 for a draft', async () => {
    const { id } = await createRestaurant(pool, { status: 'draft' });

    expect(getFailure(await diner.post(`/restaurants/${id}/reviews`, REVIEW_INPUT))).toBe('404 notFound');
  });

  it('neither stores nor returns the device id', async () => {
    const review = await postReview(diner, restaurantId);

    const { rows } = await pool.query('SELECT * FROM reviews');
    expect(JSON.stringify([review, rows])).not.toContain(diner.headers['x-device-id']);
  });
});

describe('GET /restaurants/:id/reviews', () => {
  it('neither skips nor repeats a review while others are posted', async () => {
    const expectedIds = [];
    for (let index = 0; index < 4; index += 1)
      expectedIds.unshift((await postReview(createDinerClient(app), restaurantId)).id);

    const firstPage = (await app.inject(`${reviewsUrl}?limit=2`)).json();
    await postReview(diner, restaurantId);
    const lastPage = (await app.inject(`${reviewsUrl}?limit=2&cursor=${firstPage.nextCursor}`)).json();

    expect([...firstPage.items, ...lastPage.items].map(review => review.id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('continues after the last review of a page was deleted', async () => {
    const olderReview = await postReview(otherDiner, restaurantId);
    const newerReview = await postReview(diner, restaurantId);
    const { nextCursor } = (await app.inject(`${reviewsUrl}?limit=1`)).json();

    await diner.delete(`/reviews/${newerReview.id}`);

    expect((await app.inject(`${reviewsUrl}?cursor=${nextCursor}`)).json().items).toMatchObject([
      { id: olderReview.id },
    ]);
  });

  it('answers 400 to a malformed cursor', async () => {
    expect(getFailure(await app.inject(`${reviewsUrl}?cursor=next`))).toBe('400 badRequest');
  });
});

describe('PATCH /reviews/:id', () => {
  it('changes the given fields and records the time', async () => {
    const review = await postReview(diner, restaurantId);
    setNow('2027-07-10T10:00:00.000Z');

    const response = await diner.patch(`/reviews/${review.id}`, { rating: 3 });

    expect(response.json()).toEqual({ ...review, rating: 3, editedAt: '2027-07-10T10:00:00.000Z' });
  });

  it('flags a review that is edited into an obscenity', async () => {
    const { id } = await postReview(diner, restaurantId);

    const response = await diner.patch(`/reviews/${id}`, { text: 'Fucking awful service.' });

    expect(response.json()).toMatchObject({ status: 'flagged', flagReason: 'obscenity' });
  });

  it("refuses another device's review", async () => {
    const { id } = await postReview(diner, restaurantId);

    expect(getFailure(await otherDiner.patch(`/reviews/${id}`, { rating: 1 }))).toBe('403 forbidden');
  });
});

describe('DELETE /reviews/:id', () => {
  it('lets the author post again', async () => {
    const { id } = await postReview(diner, restaurantId);

    await diner.delete(`/reviews/${id}`);

    expect((await postReview(diner, restaurantId)).status).toBe('visible');
  });

  it("leaves the author's other reviews", async () => {
    const { id } = await postReview(diner, (await createRestaurant(pool)).id);
    await postReview(diner, restaurantId);

    await diner.delete(`/reviews/${id}`);

    expect(await listVisibleReviews(app, restaurantId)).toHaveLength(1);
  });

  it("refuses another device's review", async () => {
    const { id } = await postReview(diner, restaurantId);

    expect(getFailure(await otherDiner.delete(`/reviews/${id}`))).toBe('403 forbidden');
  });
});
