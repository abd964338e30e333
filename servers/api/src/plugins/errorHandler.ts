import type { ApiErrorBody } from '@kerasma/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../apiError';
import { isDatabaseUnavailableError } from '../db/errors';

const RETRY_AFTER_SECONDS = 5;

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('payloadTooLarge', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError('badRequest', error.message);
  if (isDatabaseUnavailableError(error))
    return new ApiError('serviceUnavailable', 'The database is unavailable');
  return new ApiError('internalError', 'Internal server error');
}

/** Converts `error` to the error of the response, and logs the cause of a 5xx status. */
export function reportError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  const apiError = convertToApiError(error);
  // The other properties of a database error quote row values, which include what diners wrote.
  if (apiError.statusCode >= 500)
    request.log.error({ error: { code: error.code, stack: error.stack } }, error.message);
  return apiError;
}

/** Sends every failure as an `ApiErrorBody`. */
export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fieldErrors } = reportError(error, request);
  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(statusCode).send({ code, message, fieldErrors } satisfies ApiErrorBody);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('notFound', `Route ${request.method} ${request.url} was not found`);
}
