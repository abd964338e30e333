import pg from 'pg';
import { isDatabaseUnavailableError } from './errors';

/** A pool, or the client of an open transaction. */
export type Database = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 20_000;

const TIMESTAMPTZ_OID = pg.types.builtins.TIMESTAMPTZ;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ_OID);

// Rows carry timestamps as the ISO strings that the API returns.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ_OID, text => parseTimestamp(text).toISOString());

// pg emits `error` for a lost connection, which ends the process unless it has a listener. The pool
// discards that connection, and any query on it rejects with the same error.
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, poolSize = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Covers a server that has stopped answering, where statement_timeout cannot fire.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    // Frees the locks of an instance that lost its connection in the middle of a transaction.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}

/** Commits when `run` resolves, and rolls back when it rejects. */
export async function withTransaction<Result>(
  pool: pg.Pool,
  run: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let shouldDestroyClient = false;
  try {
    await client.query('BEGIN');
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // After a timeout, ROLLBACK would wait for a second one. Closing the connection rolls back too.
    shouldDestroyClient = error instanceof Error && isDatabaseUnavailableError(error);
    if (!shouldDestroyClient) await client.query('ROLLBACK').catch(() => (shouldDestroyClient = true));
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}
