import { readFile } from 'node:fs/promises';
import { withTransaction, type Database } from '@kerasma/api/db/pool';
import { queryRows } from '@kerasma/api/db/query';
import { deleteUnreferencedPhotos } from '@kerasma/api/db/repositories/photo.repository';
import {
  insertRestaurants,
  lockRestaurants,
  type NewRestaurant,
} from '@kerasma/api/db/repositories/restaurant.repository';
import { createEditor } from '@kerasma/api/services/editor.service';
import { storePhoto } from '@kerasma/api/services/photo.service';
import { LANGUAGES } from '@kerasma/shared';
import type { Pool } from 'pg';
import { TEST_LOGIN } from '../testLogin';
import { insertDinerActivity } from './insertDinerActivity';
import { renderMenuImage } from './renderMenuImage';
import { listSampleRestaurants, type SampleRestaurant } from './sampleRestaurants';

/** The minimum: the test password is public, so a slower hash protects nothing. */
const TEST_LOGIN_BCRYPT_COST = 4;

async function isDatabaseEmpty(db: Database): Promise<boolean> {
  const rows = await queryRows(db, 'SELECT id FROM restaurants UNION ALL SELECT id FROM editors LIMIT 1');
  return rows.length === 0;
}

/** Stores each picture once, however many restaurants show it, and returns the restaurants with their URLs. */
function storeSamplePhotos(pool: Pool, restaurants: SampleRestaurant[]): Promise<NewRestaurant[]> {
  const urlsByImageName = new Map<string, Promise<string>>();
  const storeImage = async (image: Buffer): Promise<string> => (await storePhoto(pool, image)).url;

  function storeImageFile(imageName: string): Promise<string> {
    const fileUrl = new URL(`images/${imageName}.jpg`, import.meta.url);
    const url = urlsByImageName.get(imageName) ?? readFile(fileUrl).then(storeImage);
    urlsByImageName.set(imageName, url);
    return url;
  }

  return Promise.all(
    restaurants.map(async restaurant => {
      const menuLanguages = restaurant.menuImageItems.length > 0 ? LANGUAGES : [];
      const [photoUrls, menuImageUrls] = await Promise.all([
        Promise.all(restaurant.imageNames.map(storeImageFile)),
        Promise.all(menuLanguages.map(language => renderMenuImage(restaurant, language).then(storeImage))),
      ]);
      return {
        id: restaurant.id,
        status: restaurant.status,
        ...restaurant.content,
        photoUrls,
        menuImageUrls,
      };
    }),
  );
}

/**
 * Puts the sample guide and the test login into a migrated database, dated relative to `now`.
 * Returns false, and changes nothing, when the database already has a restaurant or an editor.
 */
export async function seedSampleGuide(pool: Pool, now = new Date()): Promise<boolean> {
  if (!(await isDatabaseEmpty(pool))) return false;

  const restaurants = listSampleRestaurants(now);
  try {
    // A transaction has one connection, so the photos are stored in parallel before it starts.
    const newRestaurants = await storeSamplePhotos(pool, restaurants);
    return await withTransaction(pool, async db => {
      await lockRestaurants(db);
      if (!(await isDatabaseEmpty(db))) return false;

      await insertRestaurants(db, newRestaurants);
      await insertDinerActivity(db, restaurants, now);
      await createEditor(db, TEST_LOGIN, TEST_LOGIN_BCRYPT_COST);
      return true;
    });
  } catch (error) {
    await deleteUnreferencedPhotos(pool, new Date());
    throw error;
  }
}
