import { buildApp } from './app';
import { loadConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { createPool } from './db/pool';

const config = loadConfig();
await migrateDatabase(config.databaseUrl);
const pool = createPool(config.databaseUrl, config.databasePoolSize);
const app = await buildApp({ config, pool });
await app.listen({ host: config.host, port: config.port });
