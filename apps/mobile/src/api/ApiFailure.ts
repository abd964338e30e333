import type { ApiErrorCode, FieldErrors } from '@kerasma/shared';
import type { TFunction } from 'i18next';

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  | { kind: 'server' }
  | { kind: 'refused'; code: ApiErrorCode; fieldErrors?: FieldErrors };

/** Narrows an RTK Query error or a rejected `unwrap()`. Any other exception counts as our own fault. */
export function toApiFailure(error: unknown): ApiFailure {
  const isApiFailure = typeof error === 'object' && error !== null && 'kind' in error;
  return isApiFailure ? (error as ApiFailure) : { kind: 'server' };
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  const failure = toApiFailure(error);
  return failure.kind === 'refused' && failure.code === code;
}

export function describeFailure(error: unknown, t: TFunction): { title: string; message: string } {
  const failure = toApiFailure(error);
  return {
    title: t(`errors.title.${failure.kind}`),
    message:
      failure.kind === 'refused' ? t(`errors.api.${failure.code}`) : t(`errors.message.${failure.kind}`),
  };
}
