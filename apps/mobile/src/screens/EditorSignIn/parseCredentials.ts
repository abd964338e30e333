import type { Credentials, FieldErrors, ParseResult } from '@kerasma/shared';

/** Checks only that both values are present. `password` is not trimmed, because its spaces count. */
export function parseCredentials({ email, password }: Credentials): ParseResult<Credentials> {
  const fieldErrors: FieldErrors = {};
  if (email.trim() === '') fieldErrors.email = 'required';
  if (password === '') fieldErrors.password = 'required';

  if (Object.keys(fieldErrors).length > 0) return { ok: false, fieldErrors };
  return { ok: true, value: { email: email.trim(), password } };
}
