import type { FastifyReply, FastifyRequest } from 'fastify';

/** Logs one line per request. It has no header, body or client address, so it identifies no diner. */
export function logRequest(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  const [url] = request.url.split('?');
  request.log.info(
    { method: request.method, url, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) },
    'Request completed',
  );
  done();
}
