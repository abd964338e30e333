import type { ImportIssue, ImportReport, ImportRow } from '@kerasma/shared';
import type { TFunction } from 'i18next';
import type { Tone } from '../../components/feedback/tones';

export type RowFilter = 'all' | 'issues' | ImportRow['action'];

export const ACTION_TONES: Record<ImportRow['action'], Tone> = {
  create: 'success',
  update: 'accent',
  unchanged: 'neutral',
  skip: 'danger',
};

export function countChanges(report: ImportReport): number {
  return report.createdCount + report.updatedCount;
}

export function filterRows(rows: ImportRow[], filter: RowFilter): ImportRow[] {
  if (filter === 'all') return rows;
  return rows.filter(row => (filter === 'issues' ? row.issues.length > 0 : row.action === filter));
}

export function describeIssue({ code, value = '' }: ImportIssue, t: TFunction): string {
  // The `value` of a duplicateRow is a row number; any other `value` is the text of the cell.
  if (code === 'duplicateRow') return t('editor.spreadsheet.issues.duplicateRow', { value });
  const problem = t(`editor.spreadsheet.issues.${code}`);
  return value ? t('editor.spreadsheet.issueWithValue', { value, problem }) : problem;
}
