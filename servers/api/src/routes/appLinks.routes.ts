import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ApiError } from '../apiError';

const APPLICATION_ID = 'app.kerasma.guide';

const AppleAssociationSchema = Type.Object({
  applinks: Type.Object({
    details: Type.Array(
      Type.Object({
        appIDs: Type.Array(Type.String()),
        components: Type.Array(Type.Object({ '/': Type.String() })),
      }),
    ),
  }),
});

const AssetLinksSchema = Type.Array(
  Type.Object({
    relation: Type.Array(Type.String()),
    target: Type.Object({
      namespace: Type.String(),
      package_name: Type.String(),
      sha256_cert_fingerprints: Type.Array(Type.String()),
    }),
  }),
);

/** The files with which iOS and Android verify that the app may open shared links. */
export const appLinksRoutes: FastifyPluginAsyncTypebox = async app => {
  const { appleTeamId, androidCertFingerprints } = app.config;

  app.get(
    '/.well-known/apple-app-site-association',
    {
      schema: {
        tags: ['Sharing'],
        summary: 'Universal links for iOS',
        response: { 200: AppleAssociationSchema },
      },
    },
    async () => {
      if (!appleTeamId) throw new ApiError('notFound', 'APPLE_TEAM_ID is not set');
      return {
        applinks: {
          details: [{ appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components: [{ '/': '/r/*' }] }],
        },
      };
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    { schema: { tags: ['Sharing'], summary: 'App links for Android', response: { 200: AssetLinksSchema } } },
    async () => {
      if (androidCertFingerprints.length === 0)
        throw new ApiError('notFound', 'ANDROID_CERT_FINGERPRINTS is not set');
      return [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: APPLICATION_ID,
            sha256_cert_fingerprints: androidCertFingerprints,
          },
        },
      ];
    },
  );
};
