import { randomUUID } from 'node:crypto';
import type { Database } from '@kerasma/api/db/pool';
import { hashIdentifier } from '@kerasma/api/hash';
import { subDays } from 'date-fns';
import editorQueues from './data/editorQueues.json' with { type: 'json' };
import type { SampleRestaurant } from './sampleRestaurants';

// The API's repositories write one row at a time, dated now. The samples are thousands of backdated rows.
async function insertRows(db: Database, table: string, rows: Record<string, unknown>[]): Promise<void> {
  const columns = [...new Set(rows.flatMap(Object.keys))].join(', ');
  await db.query(
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

/** Hashes a device id that is discarded, so no client can act as a sample diner. */
function createDeviceHash(): string {
  return hashIdentifier(randomUUID());
}

function insertVotes(db: Database, restaurants: SampleRestaurant[]): Promise<void> {
  const votes = restaurants.flatMap(({ id, likeCount, dislikeCount }) =>
    Array.from({ length: likeCount + dislikeCount }, (_, index) => ({
      restaurant_id: id,
      device_hash: createDeviceHash(),
      value: index < likeCount ? 'like' : 'dislike',
    })),
  );
  return insertRows(db, 'votes', votes);
}

function insertVisibleReviews(db: Database, restaurants: SampleRestaurant[]): Promise<void> {
  const reviews = restaurants.flatMap(restaurant =>
    restaurant.reviews.map(review => ({
      restaurant_id: restaurant.id,
      device_hash: createDeviceHash(),
      author_name: review.authorName,
      rating: review.rating,
      text: review.text,
      created_at: review.createdAt,
    })),
  );
  return insertRows(db, 'reviews', reviews);
}

async function insertFlaggedReviews(db: Database, now: Date): Promise<void> {
  const flaggedReviews = editorQueues.flaggedReviews.map(review => ({ ...review, id: randomUUID() }));
  const reviews = flaggedReviews.map(review => ({
    id: review.id,
    restaurant_id: review.restaurantId,
    device_hash: createDeviceHash(),
    author_name: review.authorName,
    rating: review.rating,
    text: review.text,
    status: 'flagged',
    flag_reason: review.flagReason,
    created_at: subDays(now, review.ageDays),
  }));
  const flags = flaggedReviews.flatMap(({ id, flagCount }) =>
    Array.from({ length: flagCount }, () => ({ review_id: id, device_hash: createDeviceHash() })),
  );
  await insertRows(db, 'reviews', reviews);
  await insertRows(db, 'review_flags', flags);
}

function insertSuggestions(db: Database, now: Date): Promise<void> {
  const suggestions = editorQueues.suggestions.map(({ ageDays, ...suggestion }) => ({
    ...suggestion,
    device_hash: createDeviceHash(),
    created_at: subDays(now, ageDays),
  }));
  return insertRows(db, 'suggestions', suggestions);
}

/** Inserts the votes, reviews, flags and suggestions of the sample diners. */
export async function insertDinerActivity(
  db: Database,
  restaurants: SampleRestaurant[],
  now: Date,
): Promise<void> {
  await insertVotes(db, restaurants);
  await insertVisibleReviews(db, restaurants);
  await insertFlaggedReviews(db, now);
  await insertSuggestions(db, now);
}
