import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, createDinerClient, getFailure, sendConcurrently } from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';
import { findRestaurant } from '../db/repositories/restaurant.repository';

const { app, pool } = await setUpTestSuite();
const diner = createDinerClient(app);

describe('PUT /restaurants/:id/vote', () => {
  let restaurant;
  let voteUrl: string;

  beforeEach(async () => {
    restaurant = await createRestaurant(pool);
    voteUrl = `/restaurants/${restaurant.id}/vote`;
  });

  it('moves the count when a like becomes a dislike', async () => {
    await diner.put(voteUrl, { value: 'like' });

    const response = await diner.put(voteUrl, { value: 'dislike' });

    expect(response.json()).toEqual({ likeCount: 0, dislikeCount: 1, ownVote: 'dislike' });
  });

  it('removes the vote on none', async () => {
    await diner.put(voteUrl, { value: 'like' });

    const response = await diner.put(voteUrl, { value: 'none' });

    expect(response.json()).toEqual({ likeCount: 0, dislikeCount: 0, ownVote: 'none' });
  });

  it('keeps one vote of nine concurrent ones from a device', async () => {
    await sendConcurrently(9, index => diner.put(voteUrl, { value: index % 2 ? 'like' : 'dislike' }));

    const { likeCount, dislikeCount } = (await app.inject(`/restaurants/${restaurant.id}`)).json();
    expect(likeCount + dislikeCount).toBe(1);
  });

  it('keeps the counts equal to the rows under concurrent changes', async () => {
    const diners = Array.from({ length: 10 }, () => createDinerClient(app));
    const values = ['like', 'dislike', 'none'];

    await sendConcurrently(70, index => diners[index % 10].put(voteUrl, { value: values[index % 3] }));

    const { rows } = await pool.query(`
      SELECT count(*) FILTER (WHERE value = 'like')::integer AS "likeCount",
        count(*) FILTER (WHERE value = 'dislike')::integer AS "dislikeCount" FROM votes`);
    expect((await app.inject('/catalog')).json().items[0]).toMatchObject(rows[0]);
  });

  it('changes neither updatedAt nor rowVersion', async () => {
    await diner.put(voteUrl, { value: 'like' });

    expect(await findRestaurant(pool, restaurant.id)).toEqual({ ...restaurant, likeCount: 1 });
  });

  it('treats a device id in upper case as the same device', async () => {
    await diner.put(voteUrl, { value: 'like' });
    const sameDiner = createClient(app, { 'x-device-id': diner.headers['x-device-id'].toUpperCase() });

    expect((await sameDiner.put(voteUrl, { value: 'like' })).json().likeCount).toBe(1);
  });

  it('answers 400 without a device id', async () => {
    expect(getFailure(await createClient(app).put(voteUrl, { value: 'like' }))).toBe('400 badRequest');
  });

  it.each(['draft', 'unpublished'] as const)('answers 404 when the status is %s', async status => {
    const { id } = await createRestaurant(pool, { status });

    expect(getFailure(await diner.put(`/restaurants/${id}/vote`, { value: 'like' }))).toBe('404 notFound');
  });
});
