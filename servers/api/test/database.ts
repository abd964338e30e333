import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { readEnvironment } from '../src/config';
import { migrateDatabase } from '../src/db/migrate';
import { createPool } from '../src/db/pool';

const SERVER_URL =
  readEnvironment().DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/kerasma_dev';

export interface TestDatabase {
  databaseUrl: string;
  pool: pg.Pool;
  /** Ends the pool and drops the database. */
  drop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer(sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(SERVER_URL).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to a server on which the user may create databases.',
    );
  });
  await client.query(sql).finally(() => client.end());
}

/** Creates a uniquely named database, without tables, on the server of DATABASE_URL. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseName = `kerasma_test_${randomUUID().replaceAll('-', '')}`;
  await executeOnServer(`CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`);
  const databaseUrl = buildDatabaseUrl(databaseName);
  const pool = createPool(databaseUrl, 6);

  async function drop(): Promise<void> {
    await pool.end();
    await executeOnServer(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  }
  return { databaseUrl, pool, drop };
}

/** Creates and migrates a uniquely named database on the server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.databaseUrl).catch(async error => {
    await database.drop();
    throw error;
  });
  return database;
}
