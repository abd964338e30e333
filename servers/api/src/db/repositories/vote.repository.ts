import type { VoteCounts, VoteResult, VoteValue } from '@kerasma/shared';
import type { Database } from '../pool';
import { queryRow } from '../query';

export async function setVote(
  db: Database,
  restaurantId: string,
  deviceHash: string,
  value: VoteValue,
): Promise<void> {
  if (value === 'none') {
    await db.query('DELETE FROM votes WHERE restaurant_id = $1 AND device_hash = $2', [
      restaurantId,
      deviceHash,
    ]);
    return;
  }
  await db.query(
    `INSERT INTO votes (restaurant_id, device_hash, value) VALUES ($1, $2, $3)
     ON CONFLICT (restaurant_id, device_hash) DO UPDATE SET value = EXCLUDED.value`,
    [restaurantId, deviceHash, value],
  );
}

/** Reads the counts and the device's vote in one statement, so that they agree. */
export function getVoteResult(db: Database, restaurantId: string, deviceHash: string): Promise<VoteResult> {
  return queryRow(
    db,
    `SELECT coalesce(like_count, 0) AS "likeCount", coalesce(dislike_count, 0) AS "dislikeCount",
       coalesce((SELECT value FROM votes WHERE restaurant_id = $1 AND device_hash = $2), 'none') AS "ownVote"
     FROM restaurants LEFT JOIN vote_counts ON restaurant_id = id WHERE id = $1`,
    [restaurantId, deviceHash],
  );
}

/** Maps restaurant ids to counts. A restaurant that never had a vote is absent. */
export async function getAllVoteCounts(db: Database): Promise<Record<string, VoteCounts>> {
  // One JSON value parses several times faster than thousands of rows.
  const { voteCountsById = {} } = await queryRow<{ voteCountsById?: Record<string, VoteCounts> }>(
    db,
    `SELECT json_object_agg(restaurant_id, json_build_object('likeCount', like_count, 'dislikeCount', dislike_count))
       AS "voteCountsById"
     FROM vote_counts`,
  );
  return voteCountsById;
}

export async function deleteDeviceVotes(db: Database, deviceHash: string): Promise<void> {
  await db.query('DELETE FROM votes WHERE device_hash = $1', [deviceHash]);
}
