import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { BlockedAuthorListSchema, FlaggedReviewListSchema } from '@kerasma/shared/schemas';
import { Type } from 'typebox';
import {
  blockAuthor,
  listBlockedAuthors,
  listFlaggedReviews,
  unblockAuthor,
} from '../db/repositories/moderation.repository';
import { removeReview, restoreReview } from '../services/moderation.service';
import { IdParamsSchema, NoContentSchema } from './request';

const AuthorParamsSchema = Type.Object({ authorId: Type.String({ pattern: '^[0-9a-f]{64}$' }) });

export const moderationRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/editor/reviews',
    {
      schema: {
        summary: 'List the flagged reviews, newest first',
        response: { 200: FlaggedReviewListSchema },
      },
    },
    async () => {
      const items = await listFlaggedReviews(app.pool);
      return { items, total: items.length };
    },
  );

  app.post(
    '/editor/reviews/:id/restore',
    {
      schema: {
        summary: 'Show a review again, and dismiss its flags',
        params: IdParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await restoreReview(app.pool, request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/editor/reviews/:id/remove',
    { schema: { summary: 'Remove a review', params: IdParamsSchema, response: { 204: NoContentSchema } } },
    async (request, reply) => {
      await removeReview(app.pool, request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/editor/blocked-authors',
    {
      schema: {
        summary: 'List the blocked authors, newest first',
        response: { 200: BlockedAuthorListSchema },
      },
    },
    async () => {
      const items = await listBlockedAuthors(app.pool);
      return { items, total: items.length };
    },
  );

  app.put(
    '/editor/blocked-authors/:authorId',
    {
      schema: {
        summary: 'Block an author from posting reviews',
        params: AuthorParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await blockAuthor(app.pool, request.params.authorId, app.getNow());
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/editor/blocked-authors/:authorId',
    {
      schema: {
        summary: 'Unblock an author',
        params: AuthorParamsSchema,
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await unblockAuthor(app.pool, request.params.authorId);
      return reply.code(204).send(null);
    },
  );
};
