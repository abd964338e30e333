import type { FastifyInstance, InjectOptions } from 'fastify';

export interface RegisteredRoute {
  method: InjectOptions['method'];
  /** With parameters in braces, as in `/reviews/{id}`. */
  path: string;
  queryParameterNames: string[];
}

interface Operation {
  parameters?: { in: string; name: string }[];
}

/** Lists the routes from the OpenAPI document, which a hook builds as they are registered. */
export async function listRoutes(app: FastifyInstance): Promise<RegisteredRoute[]> {
  const paths: Record<string, Record<string, Operation>> = (await app.inject('/docs/openapi.json')).json()
    .paths;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [] }]) => ({
      method: method.toUpperCase() as InjectOptions['method'],
      path,
      queryParameterNames: parameters.filter(parameter => parameter.in === 'query').map(({ name }) => name),
    })),
  );
}
