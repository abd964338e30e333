import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { CredentialsSchema, EditorSessionSchema } from '@kerasma/shared/schemas';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import { deleteSession, isSessionActive } from '../db/repositories/session.repository';
import { hashIdentifier } from '../hash';
import { signIn } from '../services/session.service';
import { NoContentSchema } from './request';

function getTokenHash(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'Authorization must be "Bearer" and a session token');
  return hashIdentifier(token);
}

export async function requireEditorSession(request: FastifyRequest): Promise<void> {
  const { pool, getNow } = request.server;
  const isActive = await isSessionActive(pool, getTokenHash(request), getNow());
  if (!isActive) throw new ApiError('unauthorized', 'The session token is unknown or expired');
}

export const signInRoutes: FastifyPluginAsyncTypebox = async app => {
  app.post(
    '/editor/sessions',
    {
      schema: {
        tags: ['Editor'],
        summary: 'Sign in',
        body: CredentialsSchema,
        response: { 201: EditorSessionSchema },
      },
    },
    async (request, reply) => {
      const session = await signIn(app.pool, request.body, {
        clientAddress: request.ip,
        bcryptCost: app.config.bcryptCost,
        now: app.getNow(),
      });
      return reply.code(201).send(session);
    },
  );
};

export const signOutRoutes: FastifyPluginAsyncTypebox = async app => {
  app.delete(
    '/editor/sessions/current',
    { schema: { summary: 'Sign out', response: { 204: NoContentSchema } } },
    async (request, reply) => {
      await deleteSession(app.pool, getTokenHash(request));
      return reply.code(204).send(null);
    },
  );
};
