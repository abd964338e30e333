import { describe, expect, it } from 'vitest';
import { createClient, createDinerClient } from '../../test/client';
import { createPhoto, createRestaurant } from '../../test/fixtures';
import { setUpTestSuite } from '../../test/suite';
import { updateRestaurants } from '../db/repositories/restaurant.repository';

const { app, pool } = await setUpTestSuite({
  PUBLIC_URL: 'https://guide.example/',
  PUBLISHER_NAME: 'Ekdoseis',
});

describe('GET /catalog', () => {
  it('lists only published restaurants', async () => {
    const { id, updatedAt } = await createRestaurant(pool);
    await createRestaurant(pool, { status: 'draft' });
    await createRestaurant(pool, { status: 'unpublished' });

    const response = await app.inject('/catalog');

    expect(response.json()).toMatchObject({
      items: [{ id, updatedAt, likeCount: 0, dislikeCount: 0 }],
      total: 1,
    });
  });

  it('carries the settings that the app needs offline', async () => {
    const response = await app.inject('/catalog');

    expect(response.json().guide).toEqual({ publicUrl: 'https://guide.example', publisherName: 'Ekdoseis' });
  });

  it('shows a vote at once, under the same updatedAt', async () => {
    const { id, updatedAt } = await createRestaurant(pool);
    await app.inject('/catalog');

    await createDinerClient(app).put(`/restaurants/${id}/vote`, { value: 'like' });

    expect((await app.inject('/catalog')).json().items).toEqual([
      { id, updatedAt, likeCount: 1, dislikeCount: 0 },
    ]);
  });

  it('advances updatedAt even when the stored one is ahead of the clock', async () => {
    const restaurant = await createRestaurant(pool);
    await pool.query(`UPDATE restaurants SET updated_at = '2100-01-01Z'`);

    await updateRestaurants(pool, [restaurant]);

    expect((await app.inject('/catalog')).json().items[0].updatedAt).toBe('2100-01-01T00:00:00.001Z');
  });

  it('answers 304 to the ETag of an unchanged catalog', async () => {
    await createRestaurant(pool);
    const { headers } = await app.inject('/catalog');

    const response = await createClient(app, { 'if-none-match': String(headers.etag) }).get('/catalog');

    expect(response.statusCode).toBe(304);
  });

  it('compresses a long manifest', async () => {
    await Promise.all(Array.from({ length: 15 }, () => createRestaurant(pool)));

    const response = await createClient(app, { 'accept-encoding': 'gzip' }).get('/catalog');

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});

describe('GET /catalog/offline-sizes', () => {
  it('sums each distinct file of the published restaurants of a region', async () => {
    const [sharedUrl, menuUrl] = [await createPhoto(pool), await createPhoto(pool)];
    await createRestaurant(pool, { region: 'chania', photoUrls: [sharedUrl], menuImageUrls: [menuUrl] });
    await createRestaurant(pool, { region: 'chania', photoUrls: [sharedUrl] });
    await createRestaurant(pool, { region: 'lasithi', status: 'draft' });
    const fileSize = (await app.inject(sharedUrl)).rawPayload.length;

    const response = await app.inject('/catalog/offline-sizes');

    expect(response.json().items).toEqual([
      { region: 'chania', photoCount: 2, sizeBytes: 2 * fileSize },
      { region: 'rethymno', photoCount: 0, sizeBytes: 0 },
      { region: 'heraklion', photoCount: 0, sizeBytes: 0 },
      { region: 'lasithi', photoCount: 0, sizeBytes: 0 },
    ]);
  });
});
