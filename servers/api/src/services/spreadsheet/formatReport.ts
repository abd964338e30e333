import type { ImportIssue, ImportReport, ImportRow } from '@kerasma/shared';

const ISSUE_MESSAGES: Partial<Record<ImportIssue['code'], string>> = {
  required: 'a value is required',
  tooLong: 'the text is too long',
  tooMany: 'too many values',
  invalidEmail: 'not an email address',
  invalidUrl: 'not an http or https address',
  invalidPhone: 'not a phone number',
  multiplePhones: 'more than one phone number',
  invalidTime: 'not opening hours such as 12:00-16:00, 19:00-01:00',
  invalidCoordinates: 'not a latitude and a longitude',
  swappedCoordinates: 'latitude and longitude look swapped',
  outsideIsland: 'the position is not on Crete',
  unknownValue: 'unknown value',
  unknownId: 'no restaurant has this id',
  ambiguousMatch: 'several restaurants match; add the id or the position',
  unpublishable: 'the published restaurant could no longer be published',
  autoConverted: 'the spreadsheet program changed the typed text; format the column as text and retype it',
  extraCells: 'more cells than the header; quote the cells that contain the delimiter',
};

/** Formats the report for a terminal. It leaves out unchanged rows that have no issue. */
export function formatReport(report: ImportReport): string {
  const {
    createdCount,
    updatedCount,
    unchangedCount,
    skippedCount,
    ignoredColumns,
    ignoredSheets = [],
  } = report;
  const counts = `${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged, ${skippedCount} skipped`;

  const lines = report.rows
    .filter(row => row.action !== 'unchanged' || row.issues.length > 0)
    .flatMap(formatReportRow);
  if (ignoredColumns.length > 0) lines.push(`Ignored columns: ${ignoredColumns.map(quoteText).join(', ')}`);
  if (ignoredSheets.length > 0) lines.push(`Ignored sheets: ${ignoredSheets.map(quoteText).join(', ')}`);
  lines.push(`Total ${report.rows.length}: ${counts}`);
  if (report.dryRun) lines.push('Dry run: nothing was stored');
  return lines.join('\n');
}

function formatReportRow({ rowNumber, name, action, changedColumns, issues }: ImportRow): string[] {
  const changes = changedColumns.length > 0 ? ` (${changedColumns.join(', ')})` : '';
  return [
    `Row ${rowNumber}: ${action} ${quoteText(name)}${changes}`,
    ...issues.map(issue => `  ${formatIssue(issue)}`),
  ];
}

function formatIssue({ column, code, value }: ImportIssue): string {
  if (code === 'duplicateRow') return `same restaurant as row ${value}`;

  const message = ISSUE_MESSAGES[code] ?? 'not a valid value';
  const subject = [column, value && quoteText(value)].filter(Boolean).join(' ');
  return subject ? `${subject}: ${message}` : message;
}

/** JSON quoting escapes the line breaks and terminal control sequences of a cell. */
function quoteText(text: string): string {
  return JSON.stringify(text);
}
