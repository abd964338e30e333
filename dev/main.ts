import { readEnvironment } from '@kerasma/api/config';
import { migrateDatabase } from '@kerasma/api/db/migrate';
import { createPool } from '@kerasma/api/db/pool';
import { findEditor } from '@kerasma/api/db/repositories/editor.repository';
import { concurrently } from 'concurrently';
import { ensureDatabase } from './database';
import { assertPortIsFree, HOST, PORTS, waitUntilListening } from './ports';
import { seedSampleGuide } from './sampleGuide/seedSampleGuide';
import { StartupError } from './StartupError';
import { TEST_LOGIN } from './testLogin';

const API_URL = `http://${HOST}:${PORTS.api}`;

/** The environment and .env override these. */
const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/kerasma_dev',
  LOG_LEVEL: 'warn',
  PUBLISHER_NAME: 'Kerasma Guides',
  PUBLISHER_EMAIL: 'guide@example.com',
  PUBLISHER_WEBSITE: 'https://guide.example.com',
};
type Settings = typeof DEFAULT_SETTINGS;

/** An empty variable counts as unset, as it does in the API. */
function readSettings(): Settings {
  const variables = Object.entries(readEnvironment()).filter(([, value]) => value);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(variables) };
}

async function prepareDatabase(databaseUrl: string): Promise<{ hasTestLogin: boolean }> {
  await ensureDatabase(databaseUrl);
  console.log('Preparing the database. The first run also loads the sample guide.');
  await migrateDatabase(databaseUrl);

  const pool = createPool(databaseUrl);
  try {
    await seedSampleGuide(pool);
    return { hasTestLogin: (await findEditor(pool, TEST_LOGIN.email)) !== undefined };
  } finally {
    await pool.end();
  }
}

function printSummary(hasTestLogin: boolean): void {
  const login = hasTestLogin
    ? `${TEST_LOGIN.email} / ${TEST_LOGIN.password}`
    : 'none in this database; run `npm run editor:create -- EMAIL`';

  console.log(`
  Preview     http://${HOST}:${PORTS.preview}
  API         ${API_URL} (reference at /docs)
  Metro       http://${HOST}:${PORTS.metro} (for \`npm run ios\` and \`npm run android\`)
  Test login  ${login}

  Ctrl-C stops all three servers.
`);
}

/** Resolves when the servers have stopped. When one exits, the others are stopped. */
async function runServers(settings: Settings): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'tsx watch --clear-screen=false servers/api/src/server.ts',
        env: { ...settings, PORT: PORTS.api },
      },
      { name: 'metro', command: `npm start --silent -w apps/mobile -- --port ${PORTS.metro}` },
      {
        name: 'preview',
        command: 'vite --config dev/preview/vite.config.ts --clearScreen false',
        env: { API_URL },
      },
    ],
    { prefixColors: ['blue', 'magenta', 'green'], killOthersOn: ['failure', 'success'] },
  );
  await result.catch(() => {
    throw new StartupError('A server exited with an error. Its output is above.');
  });
}

try {
  for (const [serverName, port] of Object.entries(PORTS)) await assertPortIsFree(port, serverName);
  const settings = readSettings();
  const { hasTestLogin } = await prepareDatabase(settings.DATABASE_URL);
  // Printed last, so that the servers' start-up output does not scroll it away.
  void Promise.all(Object.values(PORTS).map(waitUntilListening)).then(() => printSummary(hasTestLogin));
  await runServers(settings);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
