import pg from 'pg';
import { StartupError } from './StartupError';

const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function executeStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  return executeStatement(
    maintenanceUrl.href,
    `CREATE DATABASE ${databaseName} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the database of `databaseUrl` unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl) || !/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new StartupError('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.');
  }

  await executeStatement(databaseUrl, 'SELECT 1')
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
      return createDatabase(databaseUrl);
    })
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
          'Start it, or set DATABASE_URL in .env to a server on which the user may create databases.',
      );
    });
}
