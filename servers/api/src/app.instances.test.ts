import { afterAll, describe, expect, it } from 'vitest';
import {
  createClient,
  createDinerClient,
  createEditorClient,
  getFailure,
  sendConcurrently,
} from '../test/client';
import { buildDeviceHeaders, createRestaurant, createTestEditor } from '../test/fixtures';
import { setUpTestSuite } from '../test/suite';
import { buildApp } from './app';
import { createPool } from './db/pool';

const { app: firstApp, pool, config } = await setUpTestSuite();
const secondPool = createPool(config.databaseUrl, 4);
const secondApp = await buildApp({ config, pool: secondPool, getNow: firstApp.getNow });
const apps = [firstApp, secondApp];

afterAll(async () => {
  await secondApp.close();
  await secondPool.end();
});

describe('two instances on one database', () => {
  it('agree on an edit', async () => {
    const restaurant = await createRestaurant(pool);
    const editor = await createEditorClient(firstApp);
    await secondApp.inject('/restaurants?query=renamed');

    await editor.put(`/editor/restaurants/${restaurant.id}`, { ...restaurant, name: 'Renamed' });

    expect((await secondApp.inject('/restaurants?query=renamed')).json().total).toBe(1);
  });

  it('agree on each vote as soon as it is acknowledged', async () => {
    const { id } = await createRestaurant(pool);

    const missingLikeCounts = await sendConcurrently(30, async () => {
      const vote = await createDinerClient(firstApp).put(`/restaurants/${id}/vote`, { value: 'like' });
      const catalog = await secondApp.inject('/catalog');
      return vote.json().likeCount - catalog.json().items[0].likeCount;
    });

    expect(Math.max(...missingLikeCounts)).toBeLessThanOrEqual(0);
  });

  it('give the catalog the same ETag', async () => {
    await sendConcurrently(3, () => createRestaurant(pool));

    const [first, second] = await Promise.all(apps.map(app => app.inject('/catalog')));

    expect(first.headers.etag).toBe(second.headers.etag);
  });

  it('agree on a session and on its end', async () => {
    const editor = await createEditorClient(firstApp);

    const signOut = await createClient(secondApp, editor.headers).delete('/editor/sessions/current');

    expect(signOut.statusCode).toBe(204);
    expect(getFailure(await editor.get('/editor/reviews'))).toBe('401 unauthorized');
  });

  it('share the sign-in throttle', async () => {
    const { email } = await createTestEditor(firstApp);

    const responses = await sendConcurrently(10, index =>
      createClient(apps[index % 2]).post('/editor/sessions', { email, password: 'incorrect' }),
    );

    expect(responses.filter(response => response.statusCode === 401)).toHaveLength(5);
  });

  it('share the daily suggestion limit', async () => {
    const headers = buildDeviceHeaders();

    const responses = await sendConcurrently(10, index =>
      createClient(apps[index % 2], headers).post('/suggestions', { name: 'Mylos', town: 'Vamos' }),
    );

    expect(responses.filter(response => response.statusCode === 201)).toHaveLength(5);
  });
});
