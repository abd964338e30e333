import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ApiError } from '../apiError';

/** A load balancer needs the answer much sooner than the pool's timeout, which allows for an import. */
const HEALTH_QUERY = { text: 'SELECT 1', query_timeout: 3_000 };

export const healthRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        tags: ['Operations'],
        summary: 'Check that the database answers',
        response: { 200: Type.Object({ status: Type.Literal('ok') }) },
      },
    },
    async () => {
      await app.pool.query(HEALTH_QUERY).catch((error: Error) => {
        app.log.error(error.message);
        throw new ApiError('serviceUnavailable', 'The database is unavailable');
      });
      return { status: 'ok' } as const;
    },
  );
};
