import { randomUUID } from 'node:crypto';
import {
  parseRestaurantInput,
  RESTAURANT_MAX_COUNTS,
  type EditorRestaurant,
  type ImportIssue,
  type ImportRow,
  type RestaurantContent,
} from '@kerasma/shared';
import { getParsedValue } from '../../apiError';
import { truncateValue } from './CellReader';
import { COLUMNS, type Column } from './columns';
import { formatRow } from './formatRow';
import { mapInBatches } from './mapInBatches';
import type { ParsedRow } from './parseRow';
import { RestaurantMatcher, type ImportTarget } from './RestaurantMatcher';

export interface PlannedRow {
  report: ImportRow;
  /** The restaurant to store. Absent for an unchanged or a skipped row. */
  change?: ImportTarget;
}

const DRAFT_DEFAULTS = getParsedValue(parseRestaurantInput({ name: 'Unnamed' }));

/** Decides what each row does. Returns one entry per row, in the order of the file. */
export async function planImport(
  rows: ParsedRow[],
  storedRestaurants: EditorRestaurant[],
): Promise<PlannedRow[]> {
  const matcher = new RestaurantMatcher();
  await mapInBatches(storedRestaurants, ({ id, status, ...content }) =>
    matcher.addTarget({ id, status, content }),
  );

  // The most exact rows go first, so that a vaguer row finds the same restaurants when the file is imported again.
  const getPriority = (row: ParsedRow): number => {
    if (matcher.findById(row.id)) return 0;
    return row.fields.lat === undefined ? 2 : 1;
  };
  const orderedRows = [...rows].sort((left, right) => getPriority(left) - getPriority(right));

  const plannedRows = await mapInBatches(orderedRows, row => planRow(row, matcher));
  return plannedRows.sort((left, right) => left.report.rowNumber - right.report.rowNumber);
}

function planRow(row: ParsedRow, matcher: RestaurantMatcher): PlannedRow {
  if (hasIssue(row, 'extraCells')) return skipRow(row, []);

  const targetById = matcher.findById(row.id);
  if (targetById) return planUpdate(row, targetById, matcher);

  const unknownIdIssues: ImportIssue[] = row.id
    ? [{ column: 'id', code: 'unknownId', value: truncateValue(row.id) }]
    : [];
  return planRowByName({ ...row, issues: [...unknownIdIssues, ...row.issues] }, matcher);
}

function planRowByName(row: ParsedRow, matcher: RestaurantMatcher): PlannedRow {
  if (!row.fields.name) {
    const isNameReported = row.issues.some(issue => issue.column === 'name');
    return skipRow(row, isNameReported ? [] : [{ column: 'name', code: 'required' }]);
  }

  const [target, ...otherTargets] = matcher.findByNameAndLocation(row.fields);
  if (otherTargets.length > 0) return skipRow(row, [{ code: 'ambiguousMatch' }]);
  return target ? planUpdate(row, target, matcher) : planCreation(row, matcher);
}

function planCreation(row: ParsedRow, matcher: RestaurantMatcher): PlannedRow {
  const content = mergeRow(DRAFT_DEFAULTS, row);
  const target: ImportTarget = { id: randomUUID(), status: 'draft', content, rowNumber: row.rowNumber };
  matcher.addTarget(target);
  return { report: buildReport(row, content.name, 'create'), change: target };
}

function planUpdate(row: ParsedRow, target: ImportTarget, matcher: RestaurantMatcher): PlannedRow {
  if (target.rowNumber !== undefined) {
    return skipRow(row, [{ code: 'duplicateRow', value: String(target.rowNumber) }]);
  }
  // An import never erases a value, so only a position off the island can break a rule of publishing.
  if (target.status === 'published' && hasIssue(row, 'outsideIsland')) {
    return skipRow(row, [{ code: 'unpublishable' }]);
  }

  const content = mergeRow(target.content, row);
  if (content.hours.length > RESTAURANT_MAX_COUNTS.hours) return skipRow(row, [{ code: 'tooMany' }]);

  const changedColumns = listChangedColumns(target.content, content);
  target.rowNumber = row.rowNumber;
  if (changedColumns.length === 0) return { report: buildReport(row, content.name, 'unchanged') };

  matcher.updateContent(target, content);
  return {
    report: { ...buildReport(row, content.name, 'update'), changedColumns },
    change: target,
  };
}

function mergeRow(base: RestaurantContent, { fields, hoursByWeekday }: ParsedRow): RestaurantContent {
  const hours = base.hours.filter(span => !hoursByWeekday.has(span.weekday));
  for (const spans of hoursByWeekday.values()) hours.push(...spans);
  return { ...base, ...fields, hours };
}

function listChangedColumns(before: RestaurantContent, after: RestaurantContent): Column[] {
  const cellsBefore = formatRow(before);
  const cellsAfter = formatRow(after);
  return COLUMNS.filter(column => cellsBefore[column] !== cellsAfter[column]);
}

function hasIssue(row: ParsedRow, code: ImportIssue['code']): boolean {
  return row.issues.some(issue => issue.code === code);
}

function skipRow(row: ParsedRow, reasons: ImportIssue[]): PlannedRow {
  return {
    report: { ...buildReport(row, row.fields.name ?? '', 'skip'), issues: [...reasons, ...row.issues] },
  };
}

function buildReport(row: ParsedRow, name: string, action: ImportRow['action']): ImportRow {
  return { rowNumber: row.rowNumber, name, action, changedColumns: [], issues: row.issues };
}
