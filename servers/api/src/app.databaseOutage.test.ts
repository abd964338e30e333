import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createDinerClient, createEditorClient, getFailure } from '../test/client';
import { createDatabaseProxy } from '../test/databaseProxy';
import { createRestaurant } from '../test/fixtures';
import { lockSuggestionsTable, waitForBlockedQuery } from '../test/locks';
import { setUpTestSuite } from '../test/suite';
import { buildApp } from './app';
import { createPool } from './db/pool';

const { pool: directPool, config } = await setUpTestSuite();
const proxy = await createDatabaseProxy(config.databaseUrl);
const pool = createPool(proxy.databaseUrl, 4);
const app = await buildApp({ config, pool });

afterEach(async () => {
  await proxy.stop();
  await proxy.start();
  await expect.poll(() => pool.totalCount).toBe(0);
});

afterAll(async () => {
  await app.close();
  await pool.end();
  await proxy.stop();
});

describe('while the database is away', () => {
  it.each(['/health', '/catalog', '/restaurants'])('GET %s answers 503, and then recovers', async url => {
    await app.inject(url);

    await proxy.stop();
    expect(getFailure(await app.inject(url))).toBe('503 serviceUnavailable');

    await proxy.start();
    expect((await app.inject(url)).statusCode).toBe(200);
  });

  it('an editor gets 503 rather than being signed out', async () => {
    const editor = await createEditorClient(app);

    await proxy.stop();

    expect(getFailure(await editor.get('/editor/reviews'))).toBe('503 serviceUnavailable');
  });

  it('a shared link gets a page', async () => {
    const { id } = await createRestaurant(directPool);

    await proxy.stop();

    const { statusCode, headers } = await app.inject(`/r/${id}`);
    expect([statusCode, headers['content-type']]).toEqual([503, 'text/html; charset=utf-8']);
  });

  it('a write that is cut off gets 503', async () => {
    const unlock = await lockSuggestionsTable(directPool);
    const response = createDinerClient(app).post('/suggestions', { name: 'Mylos', town: 'Vamos' });
    await waitForBlockedQuery(directPool);

    await proxy.stop();
    await unlock();

    expect(getFailure(await response)).toBe('503 serviceUnavailable');
  });
});
