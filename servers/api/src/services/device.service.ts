import { getIslandTime } from '@kerasma/shared';
import type { Pool } from 'pg';
import { withTransaction } from '../db/pool';
import { lockKey } from '../db/query';
import { clearBlockedAuthorName, deleteDeviceFlags } from '../db/repositories/moderation.repository';
import { deleteReviews } from '../db/repositories/review.repository';
import {
  deleteDeviceSuggestions,
  deleteSuggestionCountsBefore,
} from '../db/repositories/suggestion.repository';
import { deleteDeviceVotes } from '../db/repositories/vote.repository';

/** Keeps only the hashed record of a block, of hidden reviews and of today's suggestion count. */
export function deleteDeviceData(pool: Pool, deviceHash: string, now: Date): Promise<void> {
  return withTransaction(pool, async db => {
    await lockKey(db, deviceHash);
    // Votes go first: their table lock keeps two devices that flagged each other from deadlocking.
    await deleteDeviceVotes(db, deviceHash);
    await deleteReviews(db, deviceHash);
    await deleteDeviceFlags(db, deviceHash);
    await deleteDeviceSuggestions(db, deviceHash);
    await deleteSuggestionCountsBefore(db, getIslandTime(now).date);
    await clearBlockedAuthorName(db, deviceHash);
  });
}
