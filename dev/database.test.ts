import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createPool } from '@kerasma/api/db/pool';
import { createEmptyDatabase } from '@kerasma/api/test/database';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ensureDatabase } from './database';

describe('ensureDatabase', () => {
  it('creates a missing database', async () => {
    const database = await createEmptyDatabase();
    const missingUrl = `${database.databaseUrl}_missing`;
    const missingName = new URL(missingUrl).pathname.slice(1);
    const pool = createPool(missingUrl);
    onTestFinished(async () => {
      await pool.end();
      await database.pool.query(`DROP DATABASE IF EXISTS ${missingName} WITH (FORCE)`);
      await database.drop();
    });

    await ensureDatabase(missingUrl);

    const { rows } = await pool.query('SELECT current_database() AS name');
    expect(rows).toEqual([{ name: missingName }]);
  });

  it('names the address and the setting when PostgreSQL does not answer', async () => {
    const server = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;

    const result = ensureDatabase(`postgres://postgres@127.0.0.1:${port}/kerasma`);

    await expect(result).rejects.toThrow(new RegExp(`PostgreSQL at 127.0.0.1:${port}.*DATABASE_URL`));
  });

  it('refuses an address that is not a PostgreSQL URL', async () => {
    await expect(ensureDatabase('localhost:5432')).rejects.toThrow('DATABASE_URL must have the form');
  });
});
