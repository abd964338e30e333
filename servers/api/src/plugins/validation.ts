import { parseDate } from '@kerasma/shared';
import { Ajv, type Options } from 'ajv';
import type { FastifyInstance } from 'fastify';
import { IsUuid } from 'typebox/format';

const ISO_INSTANT = /^2\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Unlike RFC 3339, accepts a time without seconds, and refuses a leap second, which Date cannot parse. */
function isIsoInstant(text: string): boolean {
  return ISO_INSTANT.test(text) && parseDate(text.slice(0, 10)).ok && !Number.isNaN(Date.parse(text));
}

function createAjv(options: Options): Ajv {
  return new Ajv({ useDefaults: true, formats: { 'date-time': isIsoInstant, uuid: IsUuid }, ...options });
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
