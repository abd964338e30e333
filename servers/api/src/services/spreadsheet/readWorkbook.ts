import { MAX_IMPORT_ROWS } from '@kerasma/shared';
import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { ApiError } from '../../apiError';
import { createTooManyRowsError } from './fileLimits';

export interface Sheet {
  name: string;
  rows: string[][];
}

const MAX_INFLATED_BYTES = 100 * 1024 * 1024;
const MAX_CELL_COUNT = 5_000_000;
const EXCEL_ROW_COUNT = 1_048_576;
const ALPHABET_LENGTH = 26;
/** Matches a row element, or a cell element that is not self-closing and so may hold a value. */
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:row|c)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*(?<!\/)>/g;
/** Excel stores a time of day as a fraction of day zero, at the end of 1899 or the start of 1904. */
const LAST_TIME_ONLY_YEAR = 1904;

/** Returns every sheet of an .xlsx file, with each cell as text. */
export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookSize(file);
    const sheets = await readExcelFile(new Blob([new Uint8Array(file)]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map(row => row.map(convertToText)) }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw createUnreadableWorkbookError();
  }
}

export function createUnreadableWorkbookError(): ApiError {
  return new ApiError(
    'unreadableSpreadsheet',
    'The file is not a readable .xlsx workbook. Save it as .xlsx without a password, or as CSV UTF-8',
  );
}

/**
 * read-excel-file inflates the whole archive, and allocates the full rectangle up to each sheet's last
 * value, so a small file can exhaust memory. Remove this check when the library offers limits.
 */
function assertWorkbookSize(file: Buffer): void {
  let inflatedBytes = 0;
  const xmlFiles = unzipSync(file, {
    filter: entry => {
      inflatedBytes += Math.max(entry.size, entry.originalSize);
      if (inflatedBytes > MAX_INFLATED_BYTES) {
        throw new ApiError(
          'payloadTooLarge',
          `The workbook inflates to more than ${MAX_INFLATED_BYTES} bytes`,
        );
      }
      return entry.name.endsWith('.xml');
    },
  });

  let cellCount = 0;
  for (const xmlFile of Object.values(xmlFiles)) {
    const { rowCount, columnCount } = measureSheet(strFromU8(xmlFile));
    cellCount += rowCount * columnCount;
    if (cellCount <= MAX_CELL_COUNT) continue;
    if (rowCount > MAX_IMPORT_ROWS) throw createTooManyRowsError();
    throw new ApiError('payloadTooLarge', `The workbook spans more than ${MAX_CELL_COUNT} cells`);
  }
}

function measureSheet(xml: string): { rowCount: number; columnCount: number } {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnLetters = '', rowDigits] of xml.matchAll(ROW_OR_CELL_TAG)) {
    if (Number(rowDigits) > EXCEL_ROW_COUNT) throw createTooManyRowsError();
    if (!columnLetters) continue;
    rowCount = Math.max(rowCount, Number(rowDigits));
    columnCount = Math.max(columnCount, getColumnNumber(columnLetters));
  }
  return { rowCount, columnCount };
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((total, letter) => total * ALPHABET_LENGTH + parseInt(letter, 36) - 9, 0);
}

function convertToText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  if (Number.isNaN(value.getTime())) return '#VALUE!';

  const timestamp = value.toISOString();
  return value.getUTCFullYear() <= LAST_TIME_ONLY_YEAR ? timestamp.slice(11, 16) : timestamp.slice(0, 10);
}
