import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { loadConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';
import { deleteExpiredData } from './services/cleanup.service';

const CLEANUP_INTERVAL_MS = 60 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

function scheduleCleanup(app: FastifyInstance): void {
  function runCleanup(): void {
    deleteExpiredData(app.pool, app.getNow()).catch((error: Error) =>
      app.log.error(`Clean-up failed: ${error.message}`),
    );
  }
  runCleanup();
  setInterval(runCleanup, CLEANUP_INTERVAL_MS).unref();
}

/** Stops accepting connections and finishes the requests in progress, after which the process exits. */
async function shutDown(app: FastifyInstance, signal: string): Promise<void> {
  app.log.info({ signal }, 'Shutting down');
  setTimeout(() => {
    app.log.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  // close() ends only the connections that are idle now. The others would stay alive after their response.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  await app.close();
}

async function startServer(): Promise<void> {
  const config = loadConfig();
  const migrations = await migrateDatabase(config.databaseUrl);
  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  const app = await buildApp({ config, pool });
  app.addHook('onClose', () => pool.end());
  if (migrations.length > 0) app.log.info({ migrations }, 'Applied migrations');

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutDown(app, signal));
  await app.listen({ host: config.host, port: config.port });
  scheduleCleanup(app);
}

await startServer().catch((error: NodeJS.ErrnoException) => {
  console.error(`The API cannot start: ${error.message || error.code}`);
  process.exit(1);
});
