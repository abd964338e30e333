import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROWS } from '@kerasma/shared';
import { CsvError, parse } from 'csv-parse/sync';
import { ApiError } from '../../apiError';
import { createTooManyRowsError, MAX_COLUMN_COUNT } from './fileLimits';
import { findHeader, MAX_HEADER_ROW_COUNT, selectByColumnCount } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
/** Leaves room for a blank row after every data row. */
const MAX_RECORD_COUNT = 2 * (MAX_IMPORT_ROWS + MAX_HEADER_ROW_COUNT);
/** Excel takes this first line as an instruction, and does not count it as a row. */
const SEPARATOR_LINE = /^"?sep=."?[,;\t]*(?:\r\n|\n|\r)/i;
const BLANK_ROW_CHARACTERS = ',;\t\r\n \u001A';

/** Returns the records of a UTF-8 file, blank ones included, so that an index gives the row number. */
export function readCsv(file: Buffer): string[][] {
  // UTF-16 without a byte-order mark can be valid UTF-8, but it contains NUL bytes.
  if (!isUtf8(file) || file.includes(0)) {
    throw new ApiError('unsupportedEncoding', 'The file is not UTF-8 text. Save it as CSV UTF-8 or as .xlsx');
  }

  const text = trimTrailingBlankRows(new TextDecoder().decode(file).replace(SEPARATOR_LINE, ''));
  const delimiter = selectByColumnCount(DELIMITERS, candidate =>
    findHeader(readLeadingRecords(text, candidate)),
  );
  try {
    const records = parseRecords(text, delimiter ?? ',', MAX_RECORD_COUNT + 1);
    if (records.length > MAX_RECORD_COUNT) throw createTooManyRowsError();
    return records;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw new ApiError('unreadableSpreadsheet', `Row ${rowNumber} has a quotation mark that is not closed`);
  }
}

/** Excel writes a line of delimiters for every formatted row, up to a million of them. */
function trimTrailingBlankRows(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && BLANK_ROW_CHARACTERS.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex);
}

/** Splits lines without regard to quotes, which a wrong `delimiter` would misread. Headers ignore punctuation. */
function readLeadingRecords(text: string, delimiter: string): string[][] {
  return text.split(/\r\n|\n|\r/, MAX_HEADER_ROW_COUNT).map(line => line.split(delimiter, MAX_COLUMN_COUNT));
}

function parseRecords(text: string, delimiter: string, maxRecordCount: number): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    to: maxRecordCount,
  });
}
