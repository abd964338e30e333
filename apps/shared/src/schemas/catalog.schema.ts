import { Type, type Static } from 'typebox';
import { CountSchema, IdSchema, TimestampSchema } from './common.schema';
import { RegionSchema, VoteCountsSchema } from './restaurant.schema';

/** Server settings that the app needs offline. */
const GuideInfoSchema = Type.Object({
  publicUrl: Type.String({ description: 'Base of shared links, without a trailing slash' }),
  publisherName: Type.Optional(Type.String()),
  publisherEmail: Type.Optional(Type.String()),
  publisherWebsite: Type.Optional(Type.String()),
});
export type GuideInfo = Static<typeof GuideInfoSchema>;

export const CatalogManifestSchema = Type.Object({
  items: Type.Array(
    Type.Object({ id: IdSchema, updatedAt: TimestampSchema, ...VoteCountsSchema.properties }),
  ),
  total: CountSchema,
  guide: GuideInfoSchema,
});
export type CatalogManifest = Static<typeof CatalogManifestSchema>;

/** Response of `GET /catalog/offline-sizes`: the distinct files of `getOfflinePhotos`, per region. */
export const OfflineSizeListSchema = Type.Object({
  items: Type.Array(Type.Object({ region: RegionSchema, photoCount: CountSchema, sizeBytes: CountSchema })),
  total: CountSchema,
});
export type OfflineSizeList = Static<typeof OfflineSizeListSchema>;
