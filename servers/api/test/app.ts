import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { buildApp } from '../src/app';
import { loadConfig, type Config } from '../src/config';
import { createTestDatabase } from './database';

/** Settings that keep tests quick and quiet. */
export const TEST_ENV = { LOG_LEVEL: 'silent', BCRYPT_COST: '4', RATE_LIMIT_PER_MINUTE: '1000000' };

export interface TestAppOptions {
  env?: NodeJS.ProcessEnv;
  getNow?: () => Date;
}

export interface TestApp {
  app: FastifyInstance;
  pool: Pool;
  config: Config;
  /** Closes the app and drops its database. */
  close: () => Promise<void>;
}

/** Builds the API on a new database. It does not listen until the caller says so. */
export async function createTestApp({ env, getNow }: TestAppOptions = {}): Promise<TestApp> {
  const { databaseUrl, pool, drop } = await createTestDatabase();
  const config = loadConfig({ ...TEST_ENV, ...env, DATABASE_URL: databaseUrl });
  const app = await buildApp({ config, pool, getNow });

  async function close(): Promise<void> {
    await app.close();
    await drop();
  }
  return { app, pool, config, close };
}
