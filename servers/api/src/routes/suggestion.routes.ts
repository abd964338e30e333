import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import {
  AcceptedSuggestionSchema,
  SuggestionInputSchema,
  SuggestionListSchema,
  SuggestionSchema,
} from '@kerasma/shared/schemas';
import { listDeviceSuggestions, listNewSuggestions } from '../db/repositories/suggestion.repository';
import { acceptSuggestion, rejectSuggestion, submitSuggestion } from '../services/suggestion.service';
import { DeviceHeadersSchema, getDeviceHash, IdParamsSchema, NoContentSchema } from './request';

export const suggestionRoutes: FastifyPluginAsyncTypebox = async app => {
  app.post(
    '/suggestions',
    {
      schema: {
        tags: ['Diner'],
        summary: 'Suggest a place, or report a mistake in a listed restaurant',
        headers: DeviceHeadersSchema,
        body: SuggestionInputSchema,
        response: { 200: SuggestionSchema, 201: SuggestionSchema },
      },
    },
    async (request, reply) => {
      const deviceHash = getDeviceHash(request.headers);
      const { suggestion, isCreated } = await submitSuggestion(
        app.pool,
        deviceHash,
        request.body,
        app.getNow(),
      );
      return reply.code(isCreated ? 201 : 200).send(suggestion);
    },
  );

  app.get(
    '/suggestions/mine',
    {
      schema: {
        tags: ['Diner'],
        summary: "List the device's suggestions, newest first",
        headers: DeviceHeadersSchema,
        response: { 200: SuggestionListSchema },
      },
    },
    async request => {
      const items = await listDeviceSuggestions(app.pool, getDeviceHash(request.headers));
      return { items, total: items.length };
    },
  );
};

export const editorSuggestionRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/editor/suggestions',
    {
      schema: { summary: 'List the new suggestions, newest first', response: { 200: SuggestionListSchema } },
    },
    async () => {
      const items = await listNewSuggestions(app.pool);
      return { items, total: items.length };
    },
  );

  app.post(
    '/editor/suggestions/:id/accept',
    {
      schema: {
        summary: 'Accept a suggestion, and get its draft or the reported restaurant',
        params: IdParamsSchema,
        response: { 200: AcceptedSuggestionSchema },
      },
    },
    request => acceptSuggestion(app.pool, request.params.id),
  );

  app.post(
    '/editor/suggestions/:id/reject',
    {
      schema: { summary: 'Reject a suggestion', params: IdParamsSchema, response: { 204: NoContentSchema } },
    },
    async (request, reply) => {
      await rejectSuggestion(app.pool, request.params.id);
      return reply.code(204).send(null);
    },
  );
};
