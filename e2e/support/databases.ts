import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';

const TEMPLATE_SOURCE_DIRECTORIES = ['../../servers/api/src/db/migrations', '../../dev/sampleGuide'];

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

/** Connects to the maintenance database, because a database with an open connection cannot be copied. */
async function withServer(databaseUrl: string, run: (server: pg.Client) => Promise<unknown>): Promise<void> {
  const server = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await server.connect();
  await run(server).finally(() => server.end());
}

function hashTemplateSources(): string {
  const hash = createHash('sha256');
  for (const directory of TEMPLATE_SOURCE_DIRECTORIES) {
    const entries = readdirSync(path.join(import.meta.dirname, directory), {
      recursive: true,
      withFileTypes: true,
    });
    for (const entry of entries.filter(entry => entry.isFile()))
      hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Returns the URL of a kept copy of `templateUrl`. Calls `seedTemplate` only when that copy is missing or outdated. */
export async function getCachedTemplate(
  templateUrl: string,
  seedTemplate: () => Promise<void>,
): Promise<string> {
  const cacheName = `kerasma_e2e_template_${hashTemplateSources()}`;
  await withServer(templateUrl, async server => {
    // Simultaneous runs wait here for the first one to finish seeding.
    await server.query('SELECT pg_advisory_lock(hashtext($1))', [cacheName]);
    const { rowCount } = await server.query('SELECT FROM pg_database WHERE datname = $1', [cacheName]);
    if (rowCount) return;
    await seedTemplate();
    await server.query(`CREATE DATABASE ${cacheName} TEMPLATE ${getDatabaseName(templateUrl)}`);
  });
  return replaceDatabaseName(templateUrl, cacheName);
}

/** Returns the URL of the copy. */
export async function copyDatabase(templateUrl: string): Promise<string> {
  const databaseName = `kerasma_e2e_${randomUUID().replaceAll('-', '')}`;
  await withServer(templateUrl, server =>
    server.query(`CREATE DATABASE ${databaseName} TEMPLATE ${getDatabaseName(templateUrl)}`),
  );
  return replaceDatabaseName(templateUrl, databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withServer(databaseUrl, server =>
    server.query(`DROP DATABASE ${getDatabaseName(databaseUrl)} WITH (FORCE)`),
  );
}
