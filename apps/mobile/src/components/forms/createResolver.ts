import type { ParseResult } from '@kerasma/shared';
import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';

/** Validates a react-hook-form form with a shared parser. Each error's `type` is a FieldErrorCode. */
export function createResolver<Values extends FieldValues, Output>(
  parse: (values: Values) => ParseResult<Output>,
): Resolver<Values, unknown, Output> {
  return values => {
    const result = parse(values);
    if (result.ok) return { values: result.value, errors: {} };

    const errors: FieldErrors<Values> = {};
    for (const [path, code] of Object.entries(result.fieldErrors)) set(errors, path, { type: code });
    return { values: {}, errors };
  };
}
