import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase, type TestDatabase } from '../../test/database';
import { createRestaurant } from '../../test/fixtures';
import { listRestaurants } from '../db/repositories/restaurant.repository';

let database: TestDatabase;
let userDirectory: string;

beforeAll(async () => {
  database = await createTestDatabase();
  userDirectory = await mkdtemp(join(tmpdir(), 'kerasma-'));
  await writeFile(join(userDirectory, 'guide.csv'), 'name,phone\nMylos,123');
});
beforeEach(() => database.pool.query('DELETE FROM restaurants'));
afterAll(async () => {
  await database.drop();
  await rm(userDirectory, { recursive: true });
});

function runScript(scriptName: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', join(import.meta.dirname, scriptName), ...args],
    {
      env: { ...process.env, DATABASE_URL: database.databaseUrl, INIT_CWD: userDirectory, ...env },
    },
  );
}

describe('restaurants:import', () => {
  it('prints each row with its issues, and the totals', async () => {
    const { stdout } = await runScript('importRestaurants.ts', ['guide.csv']);

    expect(stdout.trim().split('\n')).toEqual([
      'Row 2: create "Mylos"',
      '  phone "123": not a phone number',
      'Total 1: 1 created, 0 updated, 0 unchanged, 0 skipped',
    ]);
  });

  it('stores nothing when npm has consumed --dry-run', async () => {
    await runScript('importRestaurants.ts', ['guide.csv'], { npm_config_dry_run: 'true' });

    expect(await listRestaurants(database.pool)).toEqual([]);
  });

  it('exits with 1 when the file is missing', async () => {
    await expect(runScript('importRestaurants.ts', ['missing.csv'])).rejects.toMatchObject({ code: 1 });
  });
});

describe('restaurants:export', () => {
  it('prints CSV and nothing else', async () => {
    const { id } = await createRestaurant(database.pool);

    const { stdout } = await runScript('exportRestaurants.ts', []);

    expect(stdout).toMatch(new RegExp(`^\uFEFFid,name,.*\r\n${id},.*\r\n$`));
  });
});
