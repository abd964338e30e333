import type { Database } from './pool';

/** Returns the rows without their NULL columns, because the API omits an absent value. */
export async function queryRows<Row>(db: Database, sql: string, values: unknown[] = []): Promise<Row[]> {
  const { rows } = await db.query(sql, values);
  return rows.map(
    row => Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)) as Row,
  );
}

export async function queryOptionalRow<Row>(
  db: Database,
  sql: string,
  values?: unknown[],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row;
}

/** For a statement that always returns a row. */
export async function queryRow<Row>(db: Database, sql: string, values?: unknown[]): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (!row) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}

export async function hasRows(db: Database, sql: string, values: unknown[]): Promise<boolean> {
  const { rows } = await db.query(sql, values);
  return rows.length > 0;
}

/** Runs a write, and returns whether it affected a row. */
export async function executeWrite(db: Database, sql: string, values: unknown[]): Promise<boolean> {
  const { rowCount } = await db.query(sql, values);
  return Boolean(rowCount);
}

/** Makes other transactions that lock the same `key` wait until this one ends. */
export async function lockKey(db: Database, key: string): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
