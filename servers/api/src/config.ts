import { existsSync } from 'node:fs';
import { envSchema } from 'env-schema';
import { Type, type Static } from 'typebox';

const FINGERPRINT_PATTERN = '([0-9A-F]{2}:){31}[0-9A-F]{2}';

/** Every setting is described in .env.example. */
const EnvironmentSchema = Type.Object({
  DATABASE_URL: Type.String({ pattern: '^postgres(ql)?://' }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 1, default: 10 }),
  HOST: Type.String({ default: '127.0.0.1' }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 4000 }),
  PUBLIC_URL: Type.Optional(Type.String({ pattern: '^https?://[^\\s/?#]+/?$' })),
  TLS_CERT_FILE: Type.Optional(Type.String()),
  TLS_KEY_FILE: Type.Optional(Type.String()),
  TRUSTED_PROXIES: Type.Optional(Type.String()),
  RATE_LIMIT_PER_MINUTE: Type.Integer({ minimum: 1, default: 600 }),
  BCRYPT_COST: Type.Integer({ minimum: 4, maximum: 16, default: 12 }),
  LOG_LEVEL: Type.Enum(['debug', 'info', 'warn', 'error', 'silent'], { default: 'info' }),
  PUBLISHER_NAME: Type.Optional(Type.String()),
  PUBLISHER_EMAIL: Type.Optional(Type.String({ pattern: '^[^\\s@]+@[^\\s@]+$' })),
  PUBLISHER_WEBSITE: Type.Optional(Type.String({ pattern: '^https?://\\S+$' })),
  APPLE_TEAM_ID: Type.Optional(Type.String({ pattern: '^[A-Z0-9]{10}$' })),
  ANDROID_CERT_FINGERPRINTS: Type.Optional(
    Type.String({ pattern: `^${FINGERPRINT_PATTERN}(,${FINGERPRINT_PATTERN})*$` }),
  ),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  tls?: { certFile: string; keyFile: string };
  trustedProxies?: string;
  rateLimitPerMinute: number;
  bcryptCost: number;
  logLevel: string;
  publisherName?: string;
  publisherEmail?: string;
  publisherWebsite?: string;
  appleTeamId?: string;
  androidCertFingerprints: string[];
}

/** Returns the process environment, with the variables of `.env` that it does not already set. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Validates the settings. An empty variable counts as unset. */
export function loadConfig(env: NodeJS.ProcessEnv = readEnvironment()): Config {
  const settings = envSchema<Static<typeof EnvironmentSchema>>({
    schema: {
      ...EnvironmentSchema,
      // With HTTPS, direct or through a proxy, the default PUBLIC_URL would put localhost in shared links.
      dependencies: {
        TLS_CERT_FILE: ['TLS_KEY_FILE', 'PUBLIC_URL'],
        TLS_KEY_FILE: ['TLS_CERT_FILE'],
        TRUSTED_PROXIES: ['PUBLIC_URL'],
      },
    },
    data: Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
    env: false,
  });
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = settings;

  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, '') ?? `http://localhost:${settings.PORT}`,
    tls: certFile && keyFile ? { certFile, keyFile } : undefined,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    bcryptCost: settings.BCRYPT_COST,
    logLevel: settings.LOG_LEVEL,
    publisherName: settings.PUBLISHER_NAME,
    publisherEmail: settings.PUBLISHER_EMAIL,
    publisherWebsite: settings.PUBLISHER_WEBSITE,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS?.split(',') ?? [],
  };
}
