import { afterAll, describe, expect, it } from 'vitest';
import { sendConcurrently } from '../test/client';
import { createTestDatabase } from '../test/database';
import { buildDeviceHeaders } from '../test/fixtures';
import { lockSuggestionsTable, waitForBlockedQuery } from '../test/locks';
import { spawnScript, startServerProcess } from '../test/serverProcess';

const { databaseUrl, pool, drop } = await createTestDatabase();
afterAll(drop);

function postSuggestion(
  serverUrl: string,
  headers: Record<string, string> = buildDeviceHeaders(),
): Promise<Response> {
  return fetch(`${serverUrl}/suggestions`, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify({ name: 'Mylos', town: 'Vamos' }),
  });
}

describe('the server process', () => {
  it('stops with one line that names a missing setting', async () => {
    const { exitCode, getOutput } = spawnScript(['src/server.ts'], {});

    expect(await exitCode).toBe(1);
    expect(getOutput()).toMatch(/^.*DATABASE_URL.*\n$/);
  });

  it('finishes a request in progress on SIGTERM, and exits with 0', async () => {
    const server = await startServerProcess(databaseUrl);
    const unlock = await lockSuggestionsTable(pool);
    const response = postSuggestion(server.url);
    await waitForBlockedQuery(pool);

    server.child.kill('SIGTERM');
    await expect.poll(server.getOutput, { timeout: 15_000 }).toContain('Shutting down');
    await unlock();

    expect((await response).status).toBe(201);
    expect(await server.exitCode).toBe(0);
  });

  it('loses no acknowledged write when it is killed during concurrent writes', async () => {
    const server = await startServerProcess(databaseUrl);
    const acknowledgedIds: string[] = [];

    async function writeUntilKilled(): Promise<void> {
      for (;;) {
        acknowledgedIds.push((await (await postSuggestion(server.url)).json()).id);
        if (acknowledgedIds.length === 50) server.child.kill('SIGKILL');
      }
    }
    await sendConcurrently(8, () => expect(writeUntilKilled()).rejects.toThrow());

    const { rowCount } = await pool.query('SELECT FROM suggestions WHERE id = ANY ($1)', [acknowledgedIds]);
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(50);
    expect(rowCount).toBe(acknowledgedIds.length);
  });

  it('logs requests as JSON, without device ids or tokens', async () => {
    const server = await startServerProcess(databaseUrl);
    const headers = { ...buildDeviceHeaders(), authorization: 'Bearer test-token' };

    await postSuggestion(server.url, headers);
    server.child.kill('SIGTERM');
    await server.exitCode;

    const entries = server
      .getOutput()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(entries).toContainEqual(expect.objectContaining({ url: '/suggestions', statusCode: 201 }));
    expect(server.getOutput()).not.toMatch(new RegExp(`test-token|${headers['x-device-id']}`));
  });
});
