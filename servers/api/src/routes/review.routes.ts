import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { ReviewInputSchema, ReviewPageSchema, ReviewSchema } from '@kerasma/shared/schemas';
import { Type } from 'typebox';
import { flagReview } from '../services/moderation.service';
import { createReview, deleteReview, editReview, listReviews } from '../services/review.service';
import {
  DeviceHeadersSchema,
  findDeviceHash,
  getDeviceHash,
  IdParamsSchema,
  NoContentSchema,
  OptionalDeviceHeadersSchema,
} from './request';

const ReviewQuerySchema = Type.Object({
  cursor: Type.Optional(Type.String({ description: 'The `nextCursor` of the previous page' })),
  limit: Type.Integer({ minimum: 1, maximum: 100, default: 20 }),
});

const DINER_WRITE_SCHEMA = { tags: ['Diner'], params: IdParamsSchema, headers: DeviceHeadersSchema };

export const reviewRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/restaurants/:id/reviews',
    {
      schema: {
        tags: ['Diner'],
        summary: 'List the visible reviews, newest first',
        params: IdParamsSchema,
        headers: OptionalDeviceHeadersSchema,
        querystring: ReviewQuerySchema,
        response: { 200: ReviewPageSchema },
      },
    },
    request =>
      listReviews(app.pool, request.params.id, {
        ...request.query,
        deviceHash: findDeviceHash(request.headers),
      }),
  );

  app.post(
    '/restaurants/:id/reviews',
    {
      schema: {
        ...DINER_WRITE_SCHEMA,
        summary: 'Post a review',
        body: ReviewInputSchema,
        response: { 201: ReviewSchema },
      },
    },
    async (request, reply) => {
      const review = await createReview(app.pool, request.params.id, {
        deviceHash: getDeviceHash(request.headers),
        input: request.body,
        now: app.getNow(),
      });
      return reply.code(201).send(review);
    },
  );

  app.patch(
    '/reviews/:id',
    {
      schema: {
        ...DINER_WRITE_SCHEMA,
        summary: "Edit the device's own review",
        body: Type.Partial(ReviewInputSchema),
        response: { 200: ReviewSchema },
      },
    },
    request =>
      editReview(app.pool, request.params.id, {
        deviceHash: getDeviceHash(request.headers),
        input: request.body,
        now: app.getNow(),
      }),
  );

  app.delete(
    '/reviews/:id',
    {
      schema: {
        ...DINER_WRITE_SCHEMA,
        summary: "Delete the device's own review",
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await deleteReview(app.pool, request.params.id, getDeviceHash(request.headers));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/reviews/:id/flag',
    {
      schema: {
        ...DINER_WRITE_SCHEMA,
        summary: "Flag another device's review",
        response: { 204: NoContentSchema },
      },
    },
    async (request, reply) => {
      await flagReview(app.pool, request.params.id, getDeviceHash(request.headers));
      return reply.code(204).send(null);
    },
  );
};
