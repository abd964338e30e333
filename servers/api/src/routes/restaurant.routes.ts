import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import {
  LANGUAGES,
  MAX_QUERY_LENGTH,
  MAX_RESTAURANTS_PER_PAGE,
  RESTAURANT_MAX_LENGTHS,
} from '@kerasma/shared';
import {
  CuisineSchema,
  FeatureSchema,
  IdSchema,
  PriceLevelSchema,
  RegionSchema,
  RestaurantDetailSchema,
  RestaurantPageSchema,
} from '@kerasma/shared/schemas';
import { Type } from 'typebox';
import { createNotFoundError } from '../apiError';
import { findPublishedRestaurant } from '../db/repositories/restaurant.repository';
import { findOwnReview, getRatingSummary } from '../db/repositories/review.repository';
import { getVoteResult } from '../db/repositories/vote.repository';
import { searchRestaurants, serializeRestaurantPage } from '../services/restaurantSearch.service';
import {
  DEFAULT_PAGE_SIZE,
  findDeviceHash,
  IdParamsSchema,
  OffsetSchema,
  OptionalDeviceHeadersSchema,
} from './request';

const RestaurantQuerySchema = Type.Object({
  ids: Type.Optional(Type.Array(IdSchema, { maxItems: MAX_RESTAURANTS_PER_PAGE })),
  query: Type.Optional(Type.String({ maxLength: MAX_QUERY_LENGTH })),
  regions: Type.Optional(Type.Array(RegionSchema)),
  area: Type.Optional(Type.String({ maxLength: RESTAURANT_MAX_LENGTHS.area })),
  priceLevels: Type.Optional(Type.Array(PriceLevelSchema)),
  cuisines: Type.Optional(Type.Array(CuisineSchema)),
  features: Type.Optional(Type.Array(FeatureSchema)),
  openNow: Type.Optional(Type.Boolean()),
  openThisMonth: Type.Optional(Type.Boolean()),
  openAt: Type.Optional(Type.String({ format: 'date-time' })),
  // There is no sort by distance, because a diner's position is never sent to the server.
  sort: Type.Enum(['relevance', 'name', 'likes'], { default: 'relevance' }),
  language: Type.Enum(LANGUAGES, { default: 'en', description: 'The language of `sort=name`' }),
  limit: Type.Optional(
    Type.Integer({
      minimum: 1,
      maximum: MAX_RESTAURANTS_PER_PAGE,
      description: `Defaults to the number of \`ids\`, or to ${DEFAULT_PAGE_SIZE}`,
    }),
  ),
  offset: OffsetSchema,
});

export const restaurantRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/restaurants',
    {
      schema: {
        tags: ['Catalog'],
        summary: 'Search the published restaurants, or fetch them by id',
        querystring: RestaurantQuerySchema,
        response: { 200: Type.Unsafe<Buffer>(RestaurantPageSchema) },
      },
    },
    async (request, reply) => {
      const { limit = request.query.ids?.length ?? DEFAULT_PAGE_SIZE, offset, ...search } = request.query;
      const snapshot = await app.getCatalog();
      const matches = searchRestaurants(snapshot, search, app.getNow());
      reply.type('application/json; charset=utf-8');
      return serializeRestaurantPage(snapshot, matches.slice(offset, offset + limit), matches.length);
    },
  );

  app.get(
    '/restaurants/:id',
    {
      schema: {
        tags: ['Catalog'],
        summary: "Get a restaurant with its rating summary, and the device's own vote and review",
        params: IdParamsSchema,
        headers: OptionalDeviceHeadersSchema,
        response: { 200: RestaurantDetailSchema },
      },
    },
    async request => {
      const { id } = request.params;
      const deviceHash = findDeviceHash(request.headers);
      const restaurant = await findPublishedRestaurant(app.pool, id);
      if (!restaurant) throw createNotFoundError('Restaurant', id);

      const detail = { ...restaurant, ratingSummary: await getRatingSummary(app.pool, id) };
      if (!deviceHash) return detail;

      const voteResult = await getVoteResult(app.pool, id, deviceHash);
      const ownReview = await findOwnReview(app.pool, id, deviceHash);
      return { ...detail, ...voteResult, ownReview: ownReview && { ...ownReview, isOwn: true } };
    },
  );
};
