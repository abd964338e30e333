import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { CatalogManifestSchema, OfflineSizeListSchema } from '@kerasma/shared/schemas';
import { getOfflineSizes, getVoteCounts } from '../services/catalog.service';

export const catalogRoutes: FastifyPluginAsyncTypebox = async app => {
  const { publicUrl, publisherName, publisherEmail, publisherWebsite } = app.config;
  const guide = { publicUrl, publisherName, publisherEmail, publisherWebsite };

  app.get(
    '/catalog',
    {
      schema: {
        tags: ['Catalog'],
        summary: 'List the version and vote counts of every published restaurant',
        response: { 200: CatalogManifestSchema },
      },
    },
    async () => {
      const snapshot = await app.getCatalog();
      const items = snapshot.content.restaurants.map(({ id, updatedAt }) => ({
        id,
        updatedAt,
        ...getVoteCounts(snapshot, id),
      }));
      return { items, total: items.length, guide };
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
      return getOfflineSizes(app.pool, content.restaurants);
    },
  );
};
