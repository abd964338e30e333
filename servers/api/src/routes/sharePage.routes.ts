import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { LANGUAGES, type Language } from '@kerasma/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { Type } from 'typebox';
import { createNotFoundError } from '../apiError';
import { findPublishedRestaurant } from '../db/repositories/restaurant.repository';
import { reportError } from '../plugins/errorHandler';
import { renderMessagePage, renderRestaurantPage } from '../services/sharePage/sharePage.service';
import { BinarySchema, IdParamsSchema } from './request';

const require = createRequire(import.meta.url);

const FONT_PATHS = {
  'inter-latin.woff2': require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
  'inter-greek.woff2': require.resolve('@fontsource-variable/inter/files/inter-greek-wght-normal.woff2'),
  'literata-latin.woff2':
    require.resolve('@fontsource-variable/literata/files/literata-latin-wght-normal.woff2'),
  'literata-greek.woff2':
    require.resolve('@fontsource-variable/literata/files/literata-greek-wght-normal.woff2'),
};
const FontParamsSchema = Type.Object({
  fileName: Type.Unsafe<keyof typeof FONT_PATHS>({ type: 'string', enum: Object.keys(FONT_PATHS) }),
});

function selectLanguage(request: FastifyRequest): Language {
  const preferredLanguage = new Negotiator(request).language([...LANGUAGES]);
  return LANGUAGES.find(language => language === preferredLanguage) ?? 'en';
}

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('vary', 'accept-language').send(html);
}

/** A person reads this response, so a malformed id gets the same page as an unlisted one. */
function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, statusCode } = reportError(error, request);
  const isNotFound = code === 'notFound' || code === 'badRequest';
  reply.code(isNotFound ? 404 : statusCode);
  sendPage(reply, renderMessagePage(isNotFound ? 'notFound' : 'unavailable', selectLanguage(request)));
}

export const sharePageRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/r/:id',
    {
      schema: {
        tags: ['Sharing'],
        summary: 'The page behind a shared link, in English or Greek by Accept-Language',
        produces: ['text/html'],
        params: IdParamsSchema,
        response: { 200: Type.String() },
      },
      errorHandler: sendErrorPage,
    },
    async (request, reply) => {
      const restaurant = await findPublishedRestaurant(app.pool, request.params.id);
      if (!restaurant) throw createNotFoundError('Restaurant', request.params.id);
      const context = {
        language: selectLanguage(request),
        publicUrl: app.config.publicUrl,
        now: app.getNow(),
      };
      return sendPage(reply, renderRestaurantPage(restaurant, context));
    },
  );

  app.get(
    '/fonts/:fileName',
    {
      schema: {
        tags: ['Sharing'],
        summary: 'A font of the shared-link page',
        produces: ['font/woff2'],
        params: FontParamsSchema,
        response: { 200: BinarySchema },
      },
    },
    async (request, reply) => {
      reply.type('font/woff2').header('cache-control', 'public, max-age=2592000');
      return readFile(FONT_PATHS[request.params.fileName]);
    },
  );
};
