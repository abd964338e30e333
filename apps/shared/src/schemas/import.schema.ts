import { Type, type Static } from 'typebox';
import { FIELD_ERROR_CODES } from '../errorCodes';
import { CountSchema } from './common.schema';

const ImportIssueSchema = Type.Object({
  column: Type.Optional(Type.String()),
  code: Type.Enum([
    ...FIELD_ERROR_CODES,
    'unknownValue',
    'unknownId',
    // `value` is the number of the row that is used for the same restaurant.
    'duplicateRow',
    'ambiguousMatch',
    'unpublishable',
    // The spreadsheet program replaced the typed text, as with `11-3` turned into a date.
    'autoConverted',
    // A CSV row has more cells than the header, usually because of an unquoted comma.
    'extraCells',
  ]),
  value: Type.Optional(Type.String()),
});
export type ImportIssue = Static<typeof ImportIssueSchema>;

const ImportRowSchema = Type.Object({
  rowNumber: Type.Integer({ description: 'As a spreadsheet program numbers it' }),
  name: Type.String(),
  action: Type.Enum(['create', 'update', 'unchanged', 'skip']),
  changedColumns: Type.Array(Type.String()),
  issues: Type.Array(ImportIssueSchema),
});
export type ImportRow = Static<typeof ImportRowSchema>;

export const ImportReportSchema = Type.Object({
  dryRun: Type.Boolean(),
  createdCount: CountSchema,
  updatedCount: CountSchema,
  unchangedCount: CountSchema,
  skippedCount: CountSchema,
  ignoredColumns: Type.Array(Type.String()),
  ignoredSheets: Type.Optional(
    Type.Array(Type.String(), { description: 'Other sheets of the workbook that hold data' }),
  ),
  rows: Type.Array(ImportRowSchema),
});
export type ImportReport = Static<typeof ImportReportSchema>;
