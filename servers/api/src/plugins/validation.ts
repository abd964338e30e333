import { Ajv, type Options } from 'ajv';
import addFormats from 'ajv-formats';
import type { FastifyInstance } from 'fastify';
import { IsUuid } from 'typebox/format';

function createAjv(options: Options): Ajv {
  // The uuid format of ajv-formats accepts a `urn:uuid:` prefix, which PostgreSQL does not.
  return addFormats(new Ajv({ useDefaults: true, ...options }), ['date-time']).addFormat('uuid', IsUuid);
}

/** Validates JSON bodies as sent, and converts the text of paths and query strings to the schema's types. */
export function registerValidation(app: FastifyInstance): void {
  const bodyAjv = createAjv({ removeAdditional: 'all' });
  // With strictNumbers, Ajv converts the text `Infinity` to a number and then skips its range checks.
  const textAjv = createAjv({ coerceTypes: 'array', strictNumbers: false });
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyAjv : textAjv).compile(schema),
  );
}
