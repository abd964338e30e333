import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDinerClient,
  createEditorClient,
  getFailure,
  sendConcurrently,
  type TestClient,
} from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { flagFromNewDevices, listVisibleReviews, postReview, REVIEW_INPUT } from '../../test/reviews';
import { setUpTestSuite } from '../../test/suite';

const SUGGESTION_INPUT = { name: 'Kokkini Karekla', town: 'Archanes' };

const { app, pool } = await setUpTestSuite();
const editor = await createEditorClient(app);

describe('DELETE /devices/me', () => {
  let diner: TestClient;
  let restaurantId: string;

  beforeEach(async () => {
    diner = createDinerClient(app);
    restaurantId = (await createRestaurant(pool)).id;
  });

  it("takes the device's vote out of the counts", async () => {
    await diner.put(`/restaurants/${restaurantId}/vote`, { value: 'like' });
    await createDinerClient(app).put(`/restaurants/${restaurantId}/vote`, { value: 'like' });

    await diner.delete('/devices/me');

    expect((await app.inject('/catalog')).json().items[0].likeCount).toBe(1);
  });

  it("deletes the device's reviews only", async () => {
    await postReview(diner, restaurantId);
    const { id } = await postReview(createDinerClient(app), restaurantId);

    await diner.delete('/devices/me');

    expect(await listVisibleReviews(app, restaurantId)).toMatchObject([{ id }]);
  });

  it("withdraws the device's flags", async () => {
    const { id } = await postReview(createDinerClient(app), restaurantId);
    await diner.post(`/reviews/${id}/flag`);

    await diner.delete('/devices/me');
    await flagFromNewDevices(app, id, 2);

    expect(await listVisibleReviews(app, restaurantId)).toHaveLength(1);
  });

  it("deletes the device's suggestions", async () => {
    await diner.post('/suggestions', SUGGESTION_INPUT);

    await diner.delete('/devices/me');

    expect((await diner.get('/suggestions/mine')).json().items).toEqual([]);
  });

  it("keeps today's suggestion count", async () => {
    await sendConcurrently(5, () => diner.post('/suggestions', SUGGESTION_INPUT));

    await diner.delete('/devices/me');

    expect(getFailure(await diner.post('/suggestions', SUGGESTION_INPUT))).toBe('429 suggestionLimitReached');
  });

  it('keeps the record of a removed review', async () => {
    const { id } = await postReview(diner, restaurantId);
    await editor.post(`/editor/reviews/${id}/remove`);

    await diner.delete('/devices/me');

    expect(getFailure(await diner.post(`/restaurants/${restaurantId}/reviews`, REVIEW_INPUT))).toBe(
      '409 reviewExists',
    );
  });

  it("keeps a block, without the author's name", async () => {
    const { authorId } = await postReview(diner, restaurantId);
    await editor.put(`/editor/blocked-authors/${authorId}`);

    await diner.delete('/devices/me');

    expect((await editor.get('/editor/blocked-authors')).json().items).toEqual([
      { authorId, blockedAt: expect.any(String) },
    ]);
  });
});
