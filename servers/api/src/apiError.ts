import type { ApiErrorCode, FieldErrors } from '@kerasma/shared';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  badRequest: 400,
  unauthorized: 401,
  invalidCredentials: 401,
  forbidden: 403,
  authorBlocked: 403,
  notFound: 404,
  reviewExists: 409,
  staleRowVersion: 409,
  conflict: 409,
  payloadTooLarge: 413,
  validationFailed: 422,
  imageTooLarge: 422,
  notAnImage: 422,
  unsupportedEncoding: 422,
  unreadableSpreadsheet: 422,
  missingNameColumn: 422,
  tooManyRows: 422,
  rateLimited: 429,
  suggestionLimitReached: 429,
  signInThrottled: 429,
  internalError: 500,
  serviceUnavailable: 503,
};

/** The error handler sends this error's `code`, `message` and `fieldErrors` as the response. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('notFound', `${resourceName} ${id} was not found`);
}

function createValidationError(fieldErrors: FieldErrors): ApiError {
  return new ApiError(
    'validationFailed',
    `Invalid fields: ${Object.keys(fieldErrors).join(', ')}`,
    fieldErrors,
  );
}

export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw createValidationError(fieldErrors);
}

/** Returns the value from one of the shared `parse…Input` functions, or throws its field errors. */
export function getParsedValue<Value>(
  result: { ok: true; value: Value } | { ok: false; fieldErrors: FieldErrors },
): Value {
  if (!result.ok) throw createValidationError(result.fieldErrors);
  return result.value;
}
