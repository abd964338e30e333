import { parseReviewInput, type Review, type ReviewInput, type ReviewPage } from '@kerasma/shared';
import type { Pool } from 'pg';
import { ApiError, createNotFoundError, getParsedValue } from '../apiError';
import { withTransaction, type Database } from '../db/pool';
import { lockKey } from '../db/query';
import { isAuthorBlocked } from '../db/repositories/moderation.repository';
import {
  deleteReviews,
  deleteReviewTombstone,
  insertReview,
  listVisibleReviews,
  lockReview,
  updateReview,
  type ReviewModeration,
  type StoredReview,
} from '../db/repositories/review.repository';
import { assertRestaurantPublished } from './restaurant.service';
import { decodeReviewCursor, encodeReviewCursor } from './reviewCursor';
import { screenText } from './screening.service';

interface ReviewWrite<Input> {
  deviceHash: string;
  input: Input;
  now: Date;
}

async function assertNotBlocked(db: Database, deviceHash: string): Promise<void> {
  if (await isAuthorBlocked(db, deviceHash))
    throw new ApiError('authorBlocked', 'This device may not post reviews');
}

/** A review that was hidden stays hidden, whatever its new content, until an editor acts. */
function getModeration(content: ReviewInput, previous?: ReviewModeration): ReviewModeration {
  if (previous && previous.status !== 'visible')
    return { status: previous.status, flagReason: previous.flagReason };
  const flagReason = screenText(`${content.authorName}\n${content.text}`);
  return { status: flagReason ? 'flagged' : 'visible', flagReason };
}

async function lockOwnReview(db: Database, id: string, deviceHash: string): Promise<StoredReview> {
  await lockKey(db, deviceHash);
  const review = await lockReview(db, id);
  if (!review) throw createNotFoundError('Review', id);
  if (review.authorId !== deviceHash)
    throw new ApiError('forbidden', `Review ${id} belongs to another device`);
  return review;
}

export async function listReviews(
  db: Database,
  restaurantId: string,
  { cursor, limit, deviceHash }: { cursor?: string; limit: number; deviceHash?: string },
): Promise<ReviewPage> {
  const after = cursor === undefined ? undefined : decodeReviewCursor(cursor);
  await assertRestaurantPublished(db, restaurantId);
  // One row more than the page tells whether another page follows.
  const reviews = await listVisibleReviews(db, restaurantId, limit + 1, after);
  const lastReview = reviews.length > limit ? reviews[limit - 1] : undefined;
  return {
    items: reviews.slice(0, limit).map(review => ({ ...review, isOwn: review.authorId === deviceHash })),
    nextCursor: lastReview ? encodeReviewCursor(lastReview) : null,
  };
}

export function createReview(
  pool: Pool,
  restaurantId: string,
  { deviceHash, input, now }: ReviewWrite<ReviewInput>,
): Promise<Review> {
  return withTransaction(pool, async db => {
    await assertRestaurantPublished(db, restaurantId);
    await assertNotBlocked(db, deviceHash);
    const content = getParsedValue(parseReviewInput(input));

    // Without the lock, a post could miss the tombstone of a concurrent delete.
    await lockKey(db, deviceHash);
    const moderation = getModeration(content, await deleteReviewTombstone(db, restaurantId, deviceHash));
    if (moderation.status === 'removed') {
      throw new ApiError(
        'reviewExists',
        `An editor removed this device's review of restaurant ${restaurantId}`,
      );
    }
    const review = await insertReview(db, {
      ...content,
      ...moderation,
      restaurantId,
      authorId: deviceHash,
      createdAt: now.toISOString(),
    });
    if (!review)
      throw new ApiError('reviewExists', `This device has already reviewed restaurant ${restaurantId}`);
    return { ...review, isOwn: true };
  });
}

export function editReview(
  pool: Pool,
  id: string,
  { deviceHash, input, now }: ReviewWrite<Partial<ReviewInput>>,
): Promise<Review> {
  return withTransaction(pool, async db => {
    const review = await lockOwnReview(db, id, deviceHash);
    await assertRestaurantPublished(db, review.restaurantId);
    await assertNotBlocked(db, deviceHash);
    const content = getParsedValue(parseReviewInput({ ...review, ...input }));

    // An editor may have restored this wording, so a new rating alone is not screened again.
    const isSameWording = content.text === review.text && content.authorName === review.authorName;
    const moderation = isSameWording ? review : getModeration(content, review);
    return { ...(await updateReview(db, id, { ...moderation, ...content }, now)), isOwn: true };
  });
}

export function deleteReview(pool: Pool, id: string, deviceHash: string): Promise<void> {
  return withTransaction(pool, async db => {
    await lockOwnReview(db, id, deviceHash);
    await deleteReviews(db, deviceHash, id);
  });
}
