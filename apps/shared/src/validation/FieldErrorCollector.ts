import type { FieldErrorCode, FieldErrors } from '../errorCodes';
import type { ParseResult, ValueResult } from './results';

/** Collects the errors of a whole form, so that every invalid field is reported at once. */
export class FieldErrorCollector {
  private readonly fieldErrors: FieldErrors = {};

  addError(path: string, code: FieldErrorCode): void {
    this.fieldErrors[path] = code;
  }

  /** Returns the parsed value, or records the error under `path` and returns undefined. */
  readValue<T>(path: string, result: ValueResult<T>): T | undefined {
    if (result.ok) return result.value;
    this.addError(path, result.code);
    return undefined;
  }

  /** Like `readValue`, but absent or blank `text` gives undefined without an error. */
  readOptionalText<T>(
    path: string,
    text: string | undefined,
    parseValue: (text: string) => ValueResult<T>,
  ): T | undefined {
    return text?.trim() ? this.readValue(path, parseValue(text)) : undefined;
  }

  /** Returns `items`, or records `tooMany` and returns no items, so that an oversized list is not iterated. */
  readList<T>(path: string, items: T[] | undefined, maxCount: number): T[] {
    if (!items || items.length <= maxCount) return items ?? [];
    this.addError(path, 'tooMany');
    return [];
  }

  buildResult<T extends object>(value: T): ParseResult<T> {
    if (Object.keys(this.fieldErrors).length > 0) return { ok: false, fieldErrors: this.fieldErrors };
    return { ok: true, value: omitUndefined(value) };
  }
}

export function omitUndefined<T extends object>(value: T): T {
  return Object.fromEntries(Object.entries(value).filter(([, entry]) => entry !== undefined)) as T;
}
