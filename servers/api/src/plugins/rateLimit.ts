import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';

/** One phone that saves the guide for offline use reads thousands of photos. */
const READS_PER_WRITE = 20;

function isRead(request: FastifyRequest): boolean {
  return request.method === 'GET' || request.method === 'HEAD';
}

/** Limits the reads and the writes of each client address separately. */
export async function registerRateLimit(app: FastifyInstance): Promise<void> {
  const { rateLimitPerMinute } = app.config;
  await app.register(rateLimit, {
    timeWindow: 60_000,
    keyGenerator: request => `${isRead(request) ? 'read' : 'write'} ${request.ip}`,
    max: request => (isRead(request) ? rateLimitPerMinute * READS_PER_WRITE : rateLimitPerMinute),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rateLimited', `Rate limit exceeded; retry in ${after}`),
  });
}
