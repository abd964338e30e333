import type { Review } from '@kerasma/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDinerClient, createEditorClient, getFailure, sendConcurrently } from '../../test/client';
import { createRestaurant } from '../../test/fixtures';
import { flagFromNewDevices, listVisibleReviews, postReview, REVIEW_INPUT } from '../../test/reviews';
import { setUpTestSuite } from '../../test/suite';

const { app, pool } = await setUpTestSuite();
const editor = await createEditorClient(app);
const author = createDinerClient(app);
let review: Review;

beforeEach(async () => {
  review = await postReview(author, (await createRestaurant(pool, { name: 'Tria Kymata' })).id);
});

async function getReviewStatus(): Promise<string> {
  return (await author.get(`/restaurants/${review.restaurantId}`)).json().ownReview.status;
}

describe('flags', () => {
  it('leaves a review visible at two flags', async () => {
    await flagFromNewDevices(app, review.id, 2);

    expect(await getReviewStatus()).toBe('visible');
  });

  it('hides a review at three concurrent flags', async () => {
    await flagFromNewDevices(app, review.id, 3);

    expect(await listVisibleReviews(app, review.restaurantId)).toEqual([]);
  });

  it('counts a device once', async () => {
    const diner = createDinerClient(app);

    await sendConcurrently(3, () => diner.post(`/reviews/${review.id}/flag`));

    expect(await getReviewStatus()).toBe('visible');
  });

  it("refuses a flag on the device's own review", async () => {
    expect(getFailure(await author.post(`/reviews/${review.id}/flag`))).toBe('403 forbidden');
  });

  it('queues a hidden review with its restaurant and flag count', async () => {
    await flagFromNewDevices(app, review.id, 3);

    expect((await editor.get('/editor/reviews')).json()).toMatchObject({
      items: [{ id: review.id, restaurantName: 'Tria Kymata', flagCount: 3 }],
      total: 1,
    });
  });

  it('keeps a hidden review hidden after an edit', async () => {
    await flagFromNewDevices(app, review.id, 3);

    await author.patch(`/reviews/${review.id}`, { text: 'A much kinder text.' });

    expect(await getReviewStatus()).toBe('flagged');
  });

  it('hides the repost of a hidden review that its author deleted', async () => {
    await flagFromNewDevices(app, review.id, 3);

    await author.delete(`/reviews/${review.id}`);

    expect((await postReview(author, review.restaurantId)).status).toBe('flagged');
  });
});

describe('restoring a review', () => {
  it('needs three new flags to hide it again', async () => {
    await flagFromNewDevices(app, review.id, 3);
    await editor.post(`/editor/reviews/${review.id}/restore`);

    await flagFromNewDevices(app, review.id, 2);
    expect(await getReviewStatus()).toBe('visible');

    await flagFromNewDevices(app, review.id, 1);
    expect(await getReviewStatus()).toBe('flagged');
  });

  it('keeps approved wording visible when only the rating changes', async () => {
    await author.patch(`/reviews/${review.id}`, { text: 'The menu is at www.example.gr' });
    await editor.post(`/editor/reviews/${review.id}/restore`);

    await author.patch(`/reviews/${review.id}`, { rating: 4 });

    expect(await getReviewStatus()).toBe('visible');
  });
});

describe('removing a review', () => {
  beforeEach(async () => {
    await editor.post(`/editor/reviews/${review.id}/remove`);
  });

  it('hides it from diners and shows its author why', async () => {
    expect(await listVisibleReviews(app, review.restaurantId)).toEqual([]);
    expect(await getReviewStatus()).toBe('removed');
  });

  it('persists after an edit', async () => {
    await author.patch(`/reviews/${review.id}`, { text: 'A much kinder text.' });

    expect(await getReviewStatus()).toBe('removed');
  });

  it('persists after more flags', async () => {
    await flagFromNewDevices(app, review.id, 3);

    expect(await getReviewStatus()).toBe('removed');
  });

  it('refuses every repost after its author deletes it', async () => {
    await author.delete(`/reviews/${review.id}`);

    const responses = await sendConcurrently(2, () =>
      author.post(`/restaurants/${review.restaurantId}/reviews`, REVIEW_INPUT),
    );

    expect(responses.map(getFailure)).toEqual(['409 reviewExists', '409 reviewExists']);
  });
});

describe('blocking an author', () => {
  beforeEach(async () => {
    await editor.put(`/editor/blocked-authors/${review.authorId}`);
  });

  it('lists the author by name', async () => {
    const { items } = (await editor.get('/editor/blocked-authors')).json();

    expect(items).toMatchObject([{ authorId: review.authorId, authorName: 'Ingrid' }]);
  });

  it('refuses a new review', async () => {
    const { id } = await createRestaurant(pool);

    expect(getFailure(await author.post(`/restaurants/${id}/reviews`, REVIEW_INPUT))).toBe(
      '403 authorBlocked',
    );
  });

  it('refuses an edit', async () => {
    expect(getFailure(await author.patch(`/reviews/${review.id}`, { rating: 1 }))).toBe('403 authorBlocked');
  });

  it('can be undone', async () => {
    await editor.delete(`/editor/blocked-authors/${review.authorId}`);

    expect((await author.patch(`/reviews/${review.id}`, { rating: 1 })).statusCode).toBe(200);
  });
});
