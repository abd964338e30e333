import type { Pool } from 'pg';
import { expect } from 'vitest';

/** Makes every write of a suggestion wait, which holds its request in progress until the returned function runs. */
export async function lockSuggestionsTable(pool: Pool): Promise<() => Promise<void>> {
  const client = await pool.connect();
  await client.query('BEGIN; LOCK TABLE suggestions');
  return async () => {
    await client.query('ROLLBACK');
    client.release();
  };
}

export async function waitForBlockedQuery(pool: Pool): Promise<void> {
  const sql = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(sql)).rowCount, { timeout: 15_000 }).toBeGreaterThan(0);
}
