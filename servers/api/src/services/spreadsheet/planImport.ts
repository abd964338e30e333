import { randomUUID } from 'node:crypto';
import {
  normalizeLabel,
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
/** The first cell of a row of totals, or of a divider: any text without letters or digits equals `***`. */
const LAYOUT_LABELS = ['***', 'Total', 'Totals', 'Grand total', 'Σύνολο'].map(normalizeLabel);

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
    const { lat, area, areaGreek, region, name } = row.fields;
    return [matcher.findById(row.id), lat, area, areaGreek, region, name].findIndex(key => key !== undefined);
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
  if (!target) return planCreation(row, matcher);

  const plannedRow =
    otherTargets.length > 0 ? skipRow(row, [{ code: 'ambiguousMatch' }]) : planUpdate(row, target, matcher);
  // Reserves the position. A restaurant that a later row created there would match this row in the next import.
  if (
    plannedRow.report.action === 'skip' &&
    row.fields.lat !== undefined &&
    target.content.lat === undefined
  ) {
    matcher.addTarget(buildDraftTarget(row));
  }
  return plannedRow;
}

function buildDraftTarget(row: ParsedRow): ImportTarget {
  return {
    id: randomUUID(),
    status: 'draft',
    content: mergeRow(DRAFT_DEFAULTS, row),
    rowNumber: row.rowNumber,
  };
}

function planCreation(row: ParsedRow, matcher: RestaurantMatcher): PlannedRow {
  const target = buildDraftTarget(row);
  const { name } = target.content;
  if (LAYOUT_LABELS.includes(normalizeLabel(name))) {
    return skipRow(row, [{ column: 'name', code: 'invalid', value: name }]);
  }

  matcher.addTarget(target);
  return { report: buildReport(row, name, 'create'), change: target };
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
