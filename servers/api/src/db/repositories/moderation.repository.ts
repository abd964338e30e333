import type { BlockedAuthor, FlaggedReview, Review } from '@kerasma/shared';
import type { Database } from '../pool';
import { executeWrite, hasRows, queryRow, queryRows } from '../query';
import { REVIEW_FIELDS } from './review.repository';

export async function insertFlag(db: Database, reviewId: string, deviceHash: string): Promise<void> {
  await db.query('INSERT INTO review_flags (review_id, device_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    reviewId,
    deviceHash,
  ]);
}

export async function countActiveFlags(db: Database, reviewId: string): Promise<number> {
  const { flagCount } = await queryRow<{ flagCount: number }>(
    db,
    'SELECT count(*)::integer AS "flagCount" FROM review_flags WHERE review_id = $1 AND NOT is_dismissed',
    [reviewId],
  );
  return flagCount;
}

export async function dismissFlags(db: Database, reviewId: string): Promise<void> {
  await db.query('UPDATE review_flags SET is_dismissed = true WHERE review_id = $1', [reviewId]);
}

export async function deleteDeviceFlags(db: Database, deviceHash: string): Promise<void> {
  await db.query('DELETE FROM review_flags WHERE device_hash = $1', [deviceHash]);
}

/** Returns false when there is no such review. */
export function setReviewStatus(db: Database, id: string, status: Review['status']): Promise<boolean> {
  return executeWrite(db, 'UPDATE reviews SET status = $2, flag_reason = NULL WHERE id = $1', [id, status]);
}

/** Lists the reviews that wait for an editor, newest first. */
export function listFlaggedReviews(db: Database): Promise<FlaggedReview[]> {
  return queryRows(
    db,
    `SELECT ${REVIEW_FIELDS}, false AS "isOwn", restaurants.name AS "restaurantName",
       (SELECT count(*)::integer FROM review_flags WHERE review_id = reviews.id AND NOT is_dismissed) AS "flagCount"
     FROM reviews JOIN restaurants ON restaurants.id = restaurant_id
     WHERE reviews.status = 'flagged' ORDER BY created_at DESC, sequence_number DESC`,
  );
}

/** Records the name on the author's newest review, so that an editor can recognise the entry. */
export async function blockAuthor(db: Database, authorId: string, blockedAt: Date): Promise<void> {
  await db.query(
    `INSERT INTO blocked_authors (device_hash, blocked_at, author_name)
     VALUES ($1::text, $2, (SELECT author_name FROM reviews WHERE device_hash = $1::text ORDER BY created_at DESC LIMIT 1))
     ON CONFLICT DO NOTHING`,
    [authorId, blockedAt],
  );
}

export async function unblockAuthor(db: Database, authorId: string): Promise<void> {
  await db.query('DELETE FROM blocked_authors WHERE device_hash = $1', [authorId]);
}

export function isAuthorBlocked(db: Database, authorId: string): Promise<boolean> {
  return hasRows(db, 'SELECT FROM blocked_authors WHERE device_hash = $1', [authorId]);
}

export function listBlockedAuthors(db: Database): Promise<BlockedAuthor[]> {
  return queryRows(
    db,
    `SELECT device_hash AS "authorId", author_name AS "authorName", blocked_at AS "blockedAt"
     FROM blocked_authors ORDER BY blocked_at DESC, device_hash`,
  );
}

export async function clearBlockedAuthorName(db: Database, authorId: string): Promise<void> {
  await db.query('UPDATE blocked_authors SET author_name = NULL WHERE device_hash = $1', [authorId]);
}
