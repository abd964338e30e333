import { MAX_IMPORT_ROWS } from '@kerasma/shared';
import { ApiError } from '../../apiError';
import { truncateValue } from './CellReader';
import { unescapeFormula } from './cellSyntax';
import { findColumn, type Cells } from './columns';
import { assertFileSize, createTooManyRowsError, MAX_COLUMN_COUNT } from './fileLimits';
import { findHeader, selectByColumnCount, type Header } from './header';
import { readCsv } from './readCsv';
import { createUnreadableWorkbookError, readWorkbook, type Sheet } from './readWorkbook';

export interface TableRow {
  rowNumber: number;
  cells: Cells;
  hasExtraCells: boolean;
}

interface Table {
  rows: TableRow[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files and of password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Reads the rows below the header of an .xlsx or CSV file. The content decides the format, not the file name. */
export async function readTable(file: Buffer): Promise<Table> {
  const sheets = await readSheets(file);
  const sheet = selectByColumnCount(sheets, ({ rows }) => findHeader(rows));
  const header = sheet && findHeader(sheet.rows);
  if (!header) throw new ApiError('missingNameColumn', 'The file has no header row with a "name" column');

  const dataRows = sheet.rows
    .map((values, index) => ({ values, rowNumber: index + 1 }))
    .slice(header.rowIndex + 1)
    .filter(({ values }) => hasText(values) && !isRepeatedHeader(values, header));
  if (dataRows.length > MAX_IMPORT_ROWS) throw createTooManyRowsError();

  return {
    rows: dataRows.map(({ values, rowNumber }) => ({
      rowNumber,
      cells: selectCells(values, header),
      hasExtraCells: hasText(values.slice(header.labels.length)),
    })),
    ignoredColumns: listIgnoredColumns(header, dataRows),
    ignoredSheets: sheets
      .filter(other => other !== sheet && other.rows.some(hasText))
      .map(other => other.name),
  };
}

async function readSheets(file: Buffer): Promise<Sheet[]> {
  assertFileSize(file.length);
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw createUnreadableWorkbookError();
  return signature === ZIP_SIGNATURE ? readWorkbook(file) : [{ name: 'CSV', rows: readCsv(file) }];
}

function hasText(values: string[]): boolean {
  return values.some(value => value.trim() !== '');
}

/** Lists that were pasted together, or laid out for print, repeat the header. */
function isRepeatedHeader(values: string[], { indexesByColumn }: Header): boolean {
  return (
    indexesByColumn.size > 1 &&
    [...indexesByColumn].every(([column, index]) => findColumn(values[index] ?? '') === column)
  );
}

function selectCells(values: string[], header: Header): Cells {
  const cells: Cells = {};
  for (const [column, index] of header.indexesByColumn) {
    cells[column] = unescapeFormula(values[index]?.trim() ?? '');
  }
  return cells;
}

/** A column without a label is listed by its number, and only when it holds a value. */
function listIgnoredColumns(header: Header, dataRows: { values: string[] }[]): string[] {
  const usedIndexes = new Set(header.indexesByColumn.values());
  return header.labels.slice(0, MAX_COLUMN_COUNT).flatMap((label, index) => {
    if (usedIndexes.has(index)) return [];
    if (label.trim()) return [truncateValue(label.trim())];
    return dataRows.some(({ values }) => values[index]?.trim()) ? [`#${index + 1}`] : [];
  });
}
