import type { ImportIssue, ValueResult } from '@kerasma/shared';
import { splitList } from './cellSyntax';
import type { Cells, Column } from './columns';

const MAX_REPORTED_VALUE_LENGTH = 200;
const MAX_LIST_LENGTH = 50;

const PLACEHOLDER = /^(?:[-–—?]|-{2,3}|#?n\/a|null)$/i;
const FORMULA_ERROR = /^#(?:NAME\?|REF!|VALUE!|DIV\/0!|NUM!|ERROR!|#+)$/;
// Greek text after an earlier save in another encoding: `?????`, U+FFFD, or `Î§Î±Î½`.
const MISENCODED_TEXT = /^(?=.*\?\?)\P{L}+$|\uFFFD|(?:[ÎΞ][¡-¿]){2}/u;
const SCIENTIFIC_NOTATION = /^-?\d[.,]?\d*E\+\d+$/i;
const DATE = /^(?:\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}\b.*|\d{1,2}[-/ ]\p{L}{3,4}|\p{L}{3,4}[-/ ]\d{1,2})$/u;

/** Reads the cells of one row, and lists each unusable value in `issues`. */
export class CellReader {
  readonly issues: ImportIssue[] = [];

  constructor(private readonly cells: Cells) {}

  /** Returns undefined for a blank cell, a placeholder such as `-`, and text that Excel corrupted. */
  readText(column: Column): string | undefined {
    const text = this.cells[column];
    if (!text || PLACEHOLDER.test(text)) return undefined;
    if (!FORMULA_ERROR.test(text) && !MISENCODED_TEXT.test(text)) return text;
    this.addIssue(column, 'autoConverted', text);
    return undefined;
  }

  readResult<T>(column: Column, parseCell: (text: string) => ValueResult<T>): T | undefined {
    const text = this.readText(column);
    if (text === undefined) return undefined;

    const result = parseCell(text);
    if (result.ok) return result.value;
    this.addUnusableCell(column, result.code, text);
    return undefined;
  }

  /** Reports `code` when `parseCell` returns undefined. */
  readValue<T>(
    column: Column,
    parseCell: (text: string) => T | undefined,
    code: ImportIssue['code'],
  ): T | undefined {
    const text = this.readText(column);
    if (text === undefined) return undefined;

    const value = parseCell(text);
    if (value === undefined) this.addUnusableCell(column, code, text);
    return value;
  }

  /** Returns the known values of a list, or undefined when it has none. */
  readList<T>(column: Column, findValue: (label: string) => T | undefined): T[] | undefined {
    const text = this.readText(column) ?? '';
    const labels = splitList(text.replace(/[&/|]|[\s_](?:and|και)[\s_]/gi, ','));
    if (labels.length > MAX_LIST_LENGTH) {
      this.addIssue(column, 'tooMany', text);
      return undefined;
    }

    const values = new Set<T>();
    for (const label of labels) {
      const value = findValue(label);
      if (value === undefined) this.addIssue(column, 'unknownValue', label);
      else values.add(value);
    }
    return values.size > 0 ? [...values] : undefined;
  }

  addIssue(column: Column, code: ImportIssue['code'], value?: string): void {
    this.issues.push(value ? { column, code, value: truncateValue(value) } : { column, code });
  }

  private addUnusableCell(column: Column, code: ImportIssue['code'], text: string): void {
    const isAutoConverted = column === 'phone' ? SCIENTIFIC_NOTATION.test(text) : DATE.test(text);
    this.addIssue(column, isAutoConverted ? 'autoConverted' : code, text);
  }
}

/** Shortens text from the file for the report. */
export function truncateValue(text: string): string {
  if (text.length <= MAX_REPORTED_VALUE_LENGTH) return text;
  return `${text.slice(0, MAX_REPORTED_VALUE_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
