import type { Pool } from 'pg';
import { loadConfig, type Config } from '../config';
import { migrateDatabase } from '../db/migrate';
import { createPool } from '../db/pool';

async function runOnDatabase(command: (pool: Pool, config: Config) => Promise<void>): Promise<void> {
  const config = loadConfig();
  await migrateDatabase(config.databaseUrl);
  const pool = createPool(config.databaseUrl);
  await command(pool, config).finally(() => pool.end());
}

/** Runs `command` on the migrated database. A failure prints one line and sets the exit code. */
export async function runCommand(command: (pool: Pool, config: Config) => Promise<void>): Promise<void> {
  await runOnDatabase(command).catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a host with several addresses has a code and no message.
    console.error(error.message || error.code);
    process.exitCode = 1;
  });
}
