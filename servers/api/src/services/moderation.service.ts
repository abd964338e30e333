import { FLAG_COUNT_TO_HIDE_REVIEW } from '@kerasma/shared';
import type { Pool } from 'pg';
import { ApiError, createNotFoundError } from '../apiError';
import { withTransaction, type Database } from '../db/pool';
import {
  countActiveFlags,
  dismissFlags,
  insertFlag,
  setReviewStatus,
} from '../db/repositories/moderation.repository';
import { lockReview } from '../db/repositories/review.repository';
import { assertRestaurantPublished } from './restaurant.service';

export function flagReview(pool: Pool, id: string, deviceHash: string): Promise<void> {
  return withTransaction(pool, async db => {
    const review = await lockReview(db, id);
    if (!review) throw createNotFoundError('Review', id);
    await assertRestaurantPublished(db, review.restaurantId);
    if (review.authorId === deviceHash)
      throw new ApiError('forbidden', 'A device cannot flag its own review');

    await insertFlag(db, id, deviceHash);
    if (review.status === 'visible' && (await countActiveFlags(db, id)) >= FLAG_COUNT_TO_HIDE_REVIEW) {
      await setReviewStatus(db, id, 'flagged');
    }
  });
}

export function restoreReview(pool: Pool, id: string): Promise<void> {
  return withTransaction(pool, async db => {
    if (!(await setReviewStatus(db, id, 'visible'))) throw createNotFoundError('Review', id);
    await dismissFlags(db, id);
  });
}

export async function removeReview(db: Database, id: string): Promise<void> {
  if (!(await setReviewStatus(db, id, 'removed'))) throw createNotFoundError('Review', id);
}
