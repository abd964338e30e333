import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@kerasma/shared';
import { ApiError } from '../../apiError';

/** The column count above which a file is not a restaurant list. The export has 27. */
export const MAX_COLUMN_COUNT = 1000;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ApiError(
      'payloadTooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_IMPORT_BYTES}`,
    );
  }
}

export function createTooManyRowsError(): ApiError {
  return new ApiError(
    'tooManyRows',
    `The file has more than ${MAX_IMPORT_ROWS} rows. Split it into smaller files`,
  );
}
