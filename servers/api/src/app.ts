import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Config } from './config';
import { registerApiReference } from './plugins/apiReference';
import { handleError, handleUnknownRoute } from './plugins/errorHandler';
import { registerRateLimit } from './plugins/rateLimit';
import { logRequest } from './plugins/requestLog';
import { registerValidation } from './plugins/validation';
import { appLinksRoutes } from './routes/appLinks.routes';
import { catalogRoutes } from './routes/catalog.routes';
import { deviceRoutes } from './routes/device.routes';
import { editorRoutes } from './routes/editor.routes';
import { healthRoutes } from './routes/health.routes';
import { photoRoutes } from './routes/photo.routes';
import { restaurantRoutes } from './routes/restaurant.routes';
import { reviewRoutes } from './routes/review.routes';
import { signInRoutes } from './routes/session.routes';
import { sharePageRoutes } from './routes/sharePage.routes';
import { suggestionRoutes } from './routes/suggestion.routes';
import { voteRoutes } from './routes/vote.routes';
import { createCatalogCache, type CatalogSnapshot } from './services/catalog.service';

declare module 'fastify' {
  interface FastifyInstance {
    config: Config;
    pool: Pool;
    getNow: () => Date;
    getCatalog: () => Promise<CatalogSnapshot>;
  }
}

interface AppOptions {
  config: Config;
  /** The caller ends the pool after closing the app. */
  pool: Pool;
  getNow?: () => Date;
}

const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** Covers a page of restaurants. A compression stream for each waiting response would take more memory. */
const MAX_SYNC_COMPRESSION_BYTES = 256 * 1024;
/** Long enough for the largest photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 60_000;

export async function buildApp({
  config,
  pool,
  getNow = () => new Date(),
}: AppOptions): Promise<FastifyInstance> {
  const { tls } = config;
  const app: FastifyInstance = Fastify({
    https: tls ? { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) } : null,
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    // A request on an open connection is still served during shutdown.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.decorate('config', config);
  app.decorate('pool', pool);
  app.decorate('getNow', getNow);
  app.decorate('getCatalog', createCatalogCache(pool));

  // Many responses depend on the device or the editor. A route whose response never changes overrides this.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-cache');
  });
  app.addHook('onResponse', logRequest);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  registerValidation(app);
  await registerRateLimit(app);
  await app.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  await app.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 1024 } });
  await registerApiReference(app);

  await app.register(healthRoutes);
  await app.register(catalogRoutes);
  await app.register(restaurantRoutes);
  await app.register(photoRoutes);
  await app.register(voteRoutes);
  await app.register(reviewRoutes);
  await app.register(suggestionRoutes);
  await app.register(deviceRoutes);
  await app.register(sharePageRoutes);
  await app.register(appLinksRoutes);
  await app.register(signInRoutes);
  await app.register(editorRoutes);
  return app;
}
