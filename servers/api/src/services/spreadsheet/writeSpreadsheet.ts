import { formatPhone, type RestaurantContent } from '@kerasma/shared';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile from 'write-excel-file/universal';
import { escapeFormula } from './cellSyntax';
import { COLUMNS, WEEKDAY_COLUMNS, type Cells, type Column } from './columns';
import { formatRow } from './formatRow';
import { CLOSED_LABEL } from './hoursCell';
import { mapInBatches } from './mapInBatches';

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

type ExportedRestaurant = RestaurantContent & { id: string };

const EXCEL_TEXT_FORMAT = '@';
const DEFAULT_COLUMN_WIDTH = 24;
const COLUMN_WIDTHS: Partial<Record<Column, number>> = {
  id: 38,
  name: 32,
  region: 12,
  latitude: 12,
  longitude: 12,
  price_level: 12,
  season: 14,
  description: 60,
  description_greek: 60,
};

export async function writeSpreadsheet(
  restaurants: ExportedRestaurant[],
  format: SpreadsheetFormat,
): Promise<Buffer> {
  const rows = await mapInBatches(restaurants, buildCells);
  return format === 'csv' ? writeCsv(rows) : writeWorkbook(rows);
}

function buildCells({ id, ...content }: ExportedRestaurant): Cells {
  const cells: Cells = { ...formatRow(content), id, phone: content.phone && formatPhone(content.phone) };
  if (content.hours.length > 0) {
    for (const [column] of WEEKDAY_COLUMNS) cells[column] ||= CLOSED_LABEL;
  }
  return cells;
}

function writeCsv(rows: Cells[]): Buffer {
  const records = rows
    // Excel reads a leading plus sign as a formula, but keeps `0030 2821 012345` as text.
    .map((cells): Cells => ({ ...cells, phone: cells.phone?.replace('+', '00') }))
    .map(cells => COLUMNS.map(column => escapeFormula(cells[column] ?? '')));
  // Without the byte-order mark Excel does not read the file as UTF-8.
  const options = { bom: true, record_delimiter: 'windows', quoted_match: /[;\t\n]/ };
  return Buffer.from(stringify([COLUMNS, ...records], options));
}

async function writeWorkbook(rows: Cells[]): Promise<Buffer> {
  const header = COLUMNS.map(column => ({ value: column, fontWeight: 'bold' as const }));
  // Blank cells get the text format too, so that Excel keeps a season typed later as `11-3`.
  const body = rows.map(cells =>
    COLUMNS.map(column => ({
      value: getWorkbookText(cells[column]),
      type: String,
      format: EXCEL_TEXT_FORMAT,
    })),
  );
  const workbook = await writeExcelFile([header, ...body], {
    sheet: 'Restaurants',
    columns: COLUMNS.map(column => ({ width: COLUMN_WIDTHS[column] ?? DEFAULT_COLUMN_WIDTH })),
    stickyRowsCount: 1,
  }).toBlob();
  return Buffer.from(await workbook.arrayBuffer());
}

/** A text cell never runs as a formula, so only text that the import would unescape needs escaping. */
function getWorkbookText(text = ''): string {
  return text.startsWith("'") ? escapeFormula(text) : text;
}
