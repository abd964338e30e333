import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

// The build copies the directory beside the bundle, so this path holds in dist/ too.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

const CONNECTION_TIMEOUT_MS = 10_000;

// A failure is thrown, and the caller logs the applied names.
function discardMessage(): void {}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // An instance that starts at the same time waits, and then finds nothing to apply.
    advisoryLockMode: 'wait',
    log: discardMessage,
  });
  return migrations.map(migration => migration.name);
}
