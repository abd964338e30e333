import type { FieldErrorCode, FieldErrors } from '../errorCodes';

export type ValueResult<T> = { ok: true; value: T } | { ok: false; code: FieldErrorCode };
export type ParseResult<T> = { ok: true; value: T } | { ok: false; fieldErrors: FieldErrors };

export function acceptValue<T>(value: T): ValueResult<T> {
  return { ok: true, value };
}

export function rejectValue(code: FieldErrorCode): ValueResult<never> {
  return { ok: false, code };
}
