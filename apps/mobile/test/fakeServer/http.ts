import type { ApiErrorCode, FieldErrors, ParseResult } from '@kerasma/shared';
import { validate as isUuid } from 'uuid';
import type { FakeServerState } from './state';

export interface RouteContext {
  state: FakeServerState;
  /** The route's path parameter, or an empty string. */
  id: string;
  query: URLSearchParams;
  body: unknown;
  /** Present when the request has `X-Device-Id`. */
  authorId?: string;
  editorToken?: string;
}

export interface RouteResponse {
  status: number;
  body?: unknown;
}

export type RouteHandler = (context: RouteContext) => RouteResponse;

export const NO_CONTENT: RouteResponse = { status: 204 };

const ERROR_STATUSES: Record<ApiErrorCode, number> = {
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

export class HttpError extends Error {
  readonly response: RouteResponse;

  constructor(code: ApiErrorCode, fieldErrors?: FieldErrors) {
    super(`Request refused with code ${code}`);
    this.response = { status: ERROR_STATUSES[code], body: { code, message: this.message, fieldErrors } };
  }
}

export function requireAuthorId({ authorId }: RouteContext): string {
  if (!authorId) throw new HttpError('badRequest');
  return authorId;
}

export function requireById<Item extends { id: string }>(items: Item[], id: string): Item {
  if (!isUuid(id)) throw new HttpError('badRequest');
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new HttpError('notFound');
  return item;
}

export function respondWithList(items: unknown[], extraFields?: object): RouteResponse {
  return { status: 200, body: { items, total: items.length, ...extraFields } };
}

export function slicePage<Item>(items: Item[], query: URLSearchParams, defaultLimit: number): Item[] {
  const offset = Number(query.get('offset'));
  return items.slice(offset, offset + Number(query.get('limit') ?? defaultLimit));
}

export function requireValid<Value>(result: ParseResult<Value>): Value {
  if (!result.ok) throw new HttpError('validationFailed', result.fieldErrors);
  return result.value;
}
