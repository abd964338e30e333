import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ApiError } from '../apiError';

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
      await app.pool.query('SELECT 1').catch((error: Error) => {
        app.log.error(error.message);
        throw new ApiError('serviceUnavailable', 'The database is unavailable');
      });
      return { status: 'ok' } as const;
    },
  );
};
