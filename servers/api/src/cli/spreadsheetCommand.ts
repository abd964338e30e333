import { resolve } from 'node:path';
import type { Pool } from 'pg';
import { loadConfig } from '../config';
import { migrateDatabase } from '../db/migrate';
import { createPool } from '../db/pool';

/** npm runs scripts in the project root, and passes the caller's directory as INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export async function withMigratedDatabase<Result>(run: (pool: Pool) => Promise<Result>): Promise<Result> {
  const { databaseUrl } = loadConfig();
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl, 1);
  return run(pool).finally(() => pool.end());
}

export function reportFailure(error: NodeJS.ErrnoException): void {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
