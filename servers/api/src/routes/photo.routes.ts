import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { MAX_PHOTO_BYTES, PHOTO_WIDTHS } from '@kerasma/shared';
import { UploadedPhotoSchema } from '@kerasma/shared/schemas';
import { Type } from 'typebox';
import { createNotFoundError } from '../apiError';
import { findPhotoFile } from '../db/repositories/photo.repository';
import { selectPhotoSize, storePhoto } from '../services/photo.service';
import { BinarySchema, IdParamsSchema, readUploadedFile } from './request';

export const photoRoutes: FastifyPluginAsyncTypebox = async app => {
  app.get(
    '/photos/:id',
    {
      schema: {
        tags: ['Catalog'],
        summary: 'Get a photo in the smallest stored size that covers `width`',
        produces: ['image/jpeg'],
        params: IdParamsSchema,
        querystring: Type.Object({ width: Type.Integer({ minimum: 1, default: PHOTO_WIDTHS.full }) }),
        response: { 200: BinarySchema },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const size = selectPhotoSize(request.query.width);
      const jpeg = await findPhotoFile(app.pool, id, size);
      if (!jpeg) throw createNotFoundError('Photo', id);

      reply.type('image/jpeg').headers({
        etag: `"${id}-${size}"`,
        'cache-control': 'public, max-age=31536000, immutable',
        'cross-origin-resource-policy': 'cross-origin',
        'access-control-allow-origin': '*',
      });
      return jpeg;
    },
  );
};

export const editorPhotoRoutes: FastifyPluginAsyncTypebox = async app => {
  app.post(
    '/editor/photos',
    {
      schema: {
        summary: 'Upload a photo as the multipart field `file`',
        consumes: ['multipart/form-data'],
        response: { 201: UploadedPhotoSchema },
      },
    },
    async (request, reply) => {
      const photo = await storePhoto(app.pool, await readUploadedFile(request, MAX_PHOTO_BYTES));
      return reply.code(201).send(photo);
    },
  );
};
