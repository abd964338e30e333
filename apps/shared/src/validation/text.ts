import { acceptValue, rejectValue, type ValueResult } from './results';

// PostgreSQL rejects NUL and lone surrogates; XML, and therefore .xlsx, rejects U+FFFE and U+FFFF.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF\uFFFE\uFFFF]/u;
const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;
// Control characters, non-characters and U+FFFD, none of which an .xlsx export keeps.
const UNPRINTABLE_CHARACTER = /[^\n\u0020-\u007E\u00A0-\uFDCF\uFDF0-\uFFFC]/g;
const INVISIBLE_CHARACTER = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Counts Unicode code points after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Removes the zero-width and direction marks that phones add to copied text, then trims. */
export function stripInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '').trim();
}

export function hasUnstorableCharacter(text: string): boolean {
  return UNSTORABLE_CHARACTER.test(text);
}

export function parseMultilineText(text: string, maxLength: number, minLength = 1): ValueResult<string> {
  if (hasUnstorableCharacter(text)) return rejectValue('invalid');

  const value = text.replace(LINE_BREAK, '\n').replace(UNPRINTABLE_CHARACTER, ' ').trim();
  if (stripInvisibleCharacters(value) === '') return rejectValue('required');

  const characterCount = countCharacters(value);
  if (characterCount < minLength) return rejectValue('tooShort');
  if (characterCount > maxLength) return rejectValue('tooLong');
  return acceptValue(value);
}

/** Like `parseMultilineText`, but each run of white space becomes one space. */
export function parseSingleLineText(text: string, maxLength: number, minLength = 1): ValueResult<string> {
  const result = parseMultilineText(text, Infinity);
  return result.ok ? parseMultilineText(result.value.replace(/\s+/g, ' '), maxLength, minLength) : result;
}
