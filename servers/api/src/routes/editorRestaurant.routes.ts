import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { MAX_QUERY_LENGTH, MAX_RESTAURANTS_PER_PAGE } from '@kerasma/shared';
import {
  EditorRestaurantPageSchema,
  EditorRestaurantSchema,
  DraftInputSchema,
  RestaurantStatusSchema,
  RestaurantUpdateSchema,
} from '@kerasma/shared/schemas';
import { Type } from 'typebox';
import { listEditorRestaurants } from '../services/editorRestaurantList.service';
import {
  createDraft,
  deleteDraft,
  getRestaurant,
  publishRestaurant,
  saveRestaurant,
  unpublishRestaurant,
} from '../services/restaurant.service';
import { DEFAULT_PAGE_SIZE, IdParamsSchema, NoContentSchema, OffsetSchema } from './request';

const EditorListQuerySchema = Type.Object({
  status: Type.Optional(RestaurantStatusSchema),
  query: Type.String({ maxLength: MAX_QUERY_LENGTH, default: '' }),
  limit: Type.Integer({ minimum: 1, maximum: MAX_RESTAURANTS_PER_PAGE, default: DEFAULT_PAGE_SIZE }),
  offset: OffsetSchema,
});

const RESTAURANT_BY_ID_SCHEMA = { params: IdParamsSchema, response: { 200: EditorRestaurantSchema } };

export const editorRestaurantRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/editor/restaurants',
    {
      schema: {
        summary: 'List restaurants, most recently updated first',
        querystring: EditorListQuerySchema,
        response: { 200: EditorRestaurantPageSchema },
      },
    },
    request => listEditorRestaurants(app.pool, request.query),
  );

  app.post(
    '/editor/restaurants',
    {
      schema: {
        summary: 'Create a draft',
        body: DraftInputSchema,
        response: { 201: EditorRestaurantSchema },
      },
    },
    async (request, reply) => reply.code(201).send(await createDraft(app.pool, request.body)),
  );

  app.get(
    '/editor/restaurants/:id',
    { schema: { ...RESTAURANT_BY_ID_SCHEMA, summary: 'Get a restaurant of any status' } },
    request => getRestaurant(app.pool, request.params.id),
  );

  app.put(
    '/editor/restaurants/:id',
    {
      schema: {
        ...RESTAURANT_BY_ID_SCHEMA,
        summary: "Replace a restaurant's content",
        body: RestaurantUpdateSchema,
      },
    },
    request => saveRestaurant(app.pool, request.params.id, request.body),
  );

  app.delete(
    '/editor/restaurants/:id',
    { schema: { summary: 'Delete a draft', params: IdParamsSchema, response: { 204: NoContentSchema } } },
    async (request, reply) => {
      await deleteDraft(app.pool, request.params.id);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/editor/restaurants/:id/publish',
    { schema: { ...RESTAURANT_BY_ID_SCHEMA, summary: 'Publish a restaurant' } },
    request => publishRestaurant(app.pool, request.params.id),
  );

  app.post(
    '/editor/restaurants/:id/unpublish',
    { schema: { ...RESTAURANT_BY_ID_SCHEMA, summary: 'Unpublish a restaurant' } },
    request => unpublishRestaurant(app.pool, request.params.id),
  );
};
