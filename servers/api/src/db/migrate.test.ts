import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase, createTestDatabase } from '../../test/database';
import { createRestaurant } from '../../test/fixtures';
import { migrateDatabase } from './migrate';

describe('migrateDatabase', () => {
  it('applies the migrations once when three instances start together', async () => {
    const { databaseUrl, drop } = await createEmptyDatabase();
    onTestFinished(drop);

    const appliedNames = await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

    expect(appliedNames.filter(names => names.length > 0)).toHaveLength(1);
  });

  it('creates a schema that refuses an incomplete published restaurant', async () => {
    const { pool, drop } = await createTestDatabase();
    onTestFinished(drop);

    await expect(createRestaurant(pool, { priceLevel: undefined })).rejects.toThrow(
      'restaurants_published_complete',
    );
  });
});
