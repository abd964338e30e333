import { findEditor } from '@kerasma/api/db/repositories/editor.repository';
import { findRestaurant, listRestaurants } from '@kerasma/api/db/repositories/restaurant.repository';
import { createEditor } from '@kerasma/api/services/editor.service';
import { createTestDatabase, type TestDatabase } from '@kerasma/api/test/database';
import { createRestaurant } from '@kerasma/api/test/fixtures';
import type { Pool } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { TEST_LOGIN } from '../testLogin';
import { seedSampleGuide } from './seedSampleGuide';

const TRIA_KYMATA_ID = '5a3b1e00-0000-4000-8000-000000000101';

async function countRows(pool: Pool, source: string) {
  const { rows } = await pool.query(`SELECT count(*)::integer AS count FROM ${source}`);
  return rows[0].count;
}

async function createTestPool() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.pool;
}

describe('seedSampleGuide on an empty database', () => {
  let database: TestDatabase;

  beforeAll(async () => {
    database = await createTestDatabase();
    await seedSampleGuide(database.pool);
  });
  afterAll(() => database.drop());

  it.each([
    [`restaurants WHERE status = 'published'`, 48],
    [`restaurants WHERE status = 'draft'`, 4],
    [`restaurants WHERE status = 'unpublished'`, 2],
    [`reviews WHERE restaurant_id = '${TRIA_KYMATA_ID}'`, 38],
    [`reviews WHERE status = 'flagged'`, 2],
    [`suggestions WHERE status = 'new'`, 3],
  ])('stores the expected number of %s', async (source, expectedCount) => {
    expect(await countRows(database.pool, source)).toBe(expectedCount);
  });

  it('stores a restaurant under its fixed id', async () => {
    const restaurant = await findRestaurant(database.pool, TRIA_KYMATA_ID);

    expect(restaurant).toMatchObject({ name: 'Tria Kymata', likeCount: 174, dislikeCount: 7 });
  });

  it('stores a vote row for every counted vote', async () => {
    const restaurants = await listRestaurants(database.pool);
    const voteCount = restaurants.reduce(
      (sum, { likeCount, dislikeCount }) => sum + likeCount + dislikeCount,
      0,
    );

    expect(await countRows(database.pool, 'votes')).toBe(voteCount);
  });

  it('stores a menu image in each language', async () => {
    const restaurant = await findRestaurant(database.pool, TRIA_KYMATA_ID);

    expect(restaurant?.menuImageUrls).toHaveLength(2);
  });

  it('creates the test login', async () => {
    expect(await findEditor(database.pool, TEST_LOGIN.email)).toBeDefined();
  });
});

describe('seedSampleGuide', () => {
  it('adds no test login to a database that has a restaurant', async () => {
    const pool = await createTestPool();
    await createRestaurant(pool);

    await seedSampleGuide(pool);

    expect(await countRows(pool, 'editors')).toBe(0);
  });

  it('adds no samples to a database that has an editor', async () => {
    const pool = await createTestPool();
    await createEditor(pool, { email: 'maria@example.com', password: crypto.randomUUID() }, 4);

    await seedSampleGuide(pool);

    expect(await countRows(pool, 'restaurants')).toBe(0);
  });

  it('leaves nothing behind when its last write fails', async () => {
    const pool = await createTestPool();
    await pool.query('ALTER TABLE editors ADD CONSTRAINT reject_all CHECK (false)');

    await expect(seedSampleGuide(pool)).rejects.toThrow('reject_all');

    expect([await countRows(pool, 'restaurants'), await countRows(pool, 'photos')]).toEqual([0, 0]);
  });
});
