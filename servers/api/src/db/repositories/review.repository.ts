import { RATINGS, type RatingSummary, type Review, type ReviewInput } from '@kerasma/shared';
import type { Database } from '../pool';
import { queryOptionalRow, queryRow, queryRows } from '../query';

/** A review without `isOwn`, which depends on the requesting device. `authorId` is the hash of the device id. */
export type StoredReview = Omit<Review, 'isOwn'>;
export type ReviewModeration = Pick<Review, 'status' | 'flagReason'>;

/** The sort key of a review, newest first. */
export interface ReviewPosition {
  createdAt: string;
  sequenceNumber: number;
}

export const REVIEW_FIELDS = `
  reviews.id, restaurant_id AS "restaurantId", device_hash AS "authorId", author_name AS "authorName",
  rating, text, reviews.status, flag_reason AS "flagReason", created_at AS "createdAt", edited_at AS "editedAt"`;

/** Returns undefined when the author already has a review of the restaurant. */
export function insertReview(
  db: Database,
  review: Omit<StoredReview, 'id' | 'editedAt'>,
): Promise<StoredReview | undefined> {
  const { restaurantId, authorId, authorName, rating, text, status, flagReason, createdAt } = review;
  return queryOptionalRow(
    db,
    `INSERT INTO reviews (restaurant_id, device_hash, author_name, rating, text, status, flag_reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING RETURNING ${REVIEW_FIELDS}`,
    [restaurantId, authorId, authorName, rating, text, status, flagReason, createdAt],
  );
}

export function updateReview(
  db: Database,
  id: string,
  { authorName, rating, text, status, flagReason }: ReviewInput & ReviewModeration,
  editedAt: Date,
): Promise<StoredReview> {
  return queryRow(
    db,
    `UPDATE reviews SET author_name = $2, rating = $3, text = $4, status = $5, flag_reason = $6, edited_at = $7
     WHERE id = $1 RETURNING ${REVIEW_FIELDS}`,
    [id, authorName, rating, text, status, flagReason, editedAt],
  );
}

/** Reads a review, and makes its other writers wait until the transaction ends. */
export function lockReview(db: Database, id: string): Promise<StoredReview | undefined> {
  return queryOptionalRow(db, `SELECT ${REVIEW_FIELDS} FROM reviews WHERE id = $1 FOR UPDATE`, [id]);
}

export function findOwnReview(
  db: Database,
  restaurantId: string,
  deviceHash: string,
): Promise<StoredReview | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${REVIEW_FIELDS} FROM reviews WHERE restaurant_id = $1 AND device_hash = $2`,
    [restaurantId, deviceHash],
  );
}

export function listVisibleReviews(
  db: Database,
  restaurantId: string,
  limit: number,
  after?: ReviewPosition,
): Promise<(StoredReview & ReviewPosition)[]> {
  return queryRows(
    db,
    `SELECT ${REVIEW_FIELDS}, sequence_number AS "sequenceNumber" FROM reviews
     WHERE restaurant_id = $1 AND status = 'visible' AND (created_at, sequence_number) < ($3, $4)
     ORDER BY created_at DESC, sequence_number DESC LIMIT $2`,
    [restaurantId, limit, after?.createdAt ?? 'infinity', after?.sequenceNumber ?? 0],
  );
}

export async function getRatingSummary(db: Database, restaurantId: string): Promise<RatingSummary> {
  const ratingCounts = RATINGS.map(rating => `count(*) FILTER (WHERE rating = ${rating})`).join(', ');
  const summary = await queryRow<Omit<RatingSummary, 'averageRating'> & { averageRating?: number }>(
    db,
    `SELECT count(*)::integer AS "reviewCount", avg(rating)::float8 AS "averageRating",
       ARRAY[${ratingCounts}]::integer[] AS "ratingCounts"
     FROM reviews WHERE restaurant_id = $1 AND status = 'visible'`,
    [restaurantId],
  );
  return { averageRating: null, ...summary };
}

/** Deletes one review of the device, or all of them. A hidden review leaves a tombstone. */
export async function deleteReviews(db: Database, deviceHash: string, id?: string): Promise<void> {
  await db.query(
    `WITH deleted AS (DELETE FROM reviews WHERE device_hash = $1 AND ($2::uuid IS NULL OR id = $2) RETURNING *)
     INSERT INTO review_tombstones (restaurant_id, device_hash, status, flag_reason)
     SELECT restaurant_id, device_hash, status, flag_reason FROM deleted WHERE status <> 'visible'`,
    [deviceHash, id],
  );
}

/** Deletes the tombstone and returns its state. Roll the transaction back to keep it. */
export function deleteReviewTombstone(
  db: Database,
  restaurantId: string,
  deviceHash: string,
): Promise<ReviewModeration | undefined> {
  return queryOptionalRow(
    db,
    `DELETE FROM review_tombstones WHERE restaurant_id = $1 AND device_hash = $2
     RETURNING status, flag_reason AS "flagReason"`,
    [restaurantId, deviceHash],
  );
}
