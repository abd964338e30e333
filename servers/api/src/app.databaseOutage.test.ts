import pg from 'pg';
import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { createDinerClient, createEditorClient, getFailure } from '../test/client';
import { createDatabaseProxy } from '../test/databaseProxy';
import { createRestaurant } from '../test/fixtures';
import { lockSuggestionsTable, waitForBlockedQuery } from '../test/locks';
import { setUpTestSuite } from '../test/suite';
import { buildApp } from './app';
import { createPool, withTransaction } from './db/pool';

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

describe('while the database refuses connections', () => {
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

  it('an interrupted write gets 503', async () => {
    const unlock = await lockSuggestionsTable(directPool);
    const response = createDinerClient(app).post('/suggestions', { name: 'Mylos', town: 'Vamos' });
    await waitForBlockedQuery(directPool);

    await proxy.stop();
    await unlock();

    expect(getFailure(await response)).toBe('503 serviceUnavailable');
  });
});

describe('while the database does not answer', () => {
  /** Returns a pool with one open connection, on which an unanswered query waits forever. */
  async function createPoolWithoutTimeouts(): Promise<pg.Pool> {
    const untimedPool = new pg.Pool({ connectionString: proxy.databaseUrl });
    onTestFinished(() => untimedPool.end());
    await untimedPool.query('SELECT 1');
    return untimedPool;
  }

  it("GET /health answers 503 without waiting for the pool's timeout", async () => {
    const untimedApp = await buildApp({ config, pool: await createPoolWithoutTimeouts() });
    onTestFinished(() => untimedApp.close());

    proxy.pause();

    expect(getFailure(await untimedApp.inject('/health'))).toBe('503 serviceUnavailable');
  });

  it('a transaction that timed out does not wait for ROLLBACK', async () => {
    const query = { text: 'SELECT 1', query_timeout: 10 };

    const result = withTransaction(await createPoolWithoutTimeouts(), db => {
      proxy.pause();
      return db.query(query);
    });

    await expect(result).rejects.toThrow('timeout');
  });
});
