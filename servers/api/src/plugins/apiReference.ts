import swagger from '@fastify/swagger';
import { ApiErrorBodySchema } from '@kerasma/shared/schemas';
import scalar from '@scalar/fastify-api-reference';
import type { FastifyInstance } from 'fastify';

/** Serves the schemas of the routes registered after it as OpenAPI, with a page to browse them at /docs. */
export async function registerApiReference(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kerasma API', version: '1.0.0' },
      components: { securitySchemes: { editorSession: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url }) => ({
      url,
      schema: { ...schema, response: { ...(schema?.response as object), default: ApiErrorBodySchema } },
    }),
  });

  await app.register(async docs => {
    // The page starts from an inline script, which the default policy blocks.
    docs.addHook('onRequest', async (_request, reply) => {
      reply.header('content-security-policy', "default-src 'self' 'unsafe-inline' data:");
    });
    await docs.register(scalar, {
      routePrefix: '/docs',
      // These features call Scalar's hosted services.
      configuration: {
        pageTitle: 'Kerasma API',
        withDefaultFonts: false,
        telemetry: false,
        showDeveloperTools: 'never',
        agent: { disabled: true },
      },
    });
  });
}
