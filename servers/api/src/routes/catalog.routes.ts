import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { CatalogManifestSchema, OfflineSizeListSchema, type CatalogManifest } from '@kerasma/shared/schemas';
import memoizeOne from 'memoize-one';
import { Type } from 'typebox';
import { getOfflineSizes, getVoteCounts, type CatalogSnapshot } from '../services/catalog.service';

export const catalogRoutes: FastifyPluginAsyncTypebox = async app => {
  const { publicUrl, publisherName, publisherEmail, publisherWebsite } = app.config;
  const guide = { publicUrl, publisherName, publisherEmail, publisherWebsite };

  // Every phone gets the same manifest until a vote or an edit.
  const serializeManifest = memoizeOne((snapshot: CatalogSnapshot): Buffer => {
    const items = snapshot.content.index.restaurants.map(({ id, updatedAt }) => {
      const { likeCount, dislikeCount } = getVoteCounts(snapshot, id);
      return { id, updatedAt, likeCount, dislikeCount };
    });
    return Buffer.from(JSON.stringify({ items, total: items.length, guide } satisfies CatalogManifest));
  });

  app.get(
    '/catalog',
    {
      schema: {
        tags: ['Catalog'],
        summary: 'List the version and vote counts of every published restaurant',
        response: { 200: Type.Unsafe<Buffer>(CatalogManifestSchema) },
      },
    },
    async (_request, reply) => {
      const manifest = serializeManifest(await app.getCatalog());
      reply.type('application/json; charset=utf-8');
      return manifest;
    },
  );

  app.get(
    '/catalog/offline-sizes',
    {
      schema: {
        tags: ['Catalog'],
        summary: 'Get the download size of the photos of each region',
        response: { 200: OfflineSizeListSchema },
      },
    },
    async () => {
      const { content } = await app.getCatalog();
      return getOfflineSizes(app.pool, content.index.restaurants);
    },
  );
};
