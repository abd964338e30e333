import { pick } from '@react-native-documents/picker';
import { pickSpreadsheet } from './spreadsheetPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///cache/spreadsheet' }],
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const URI = 'content://documents/1';
const COPY_URI = 'file:///cache/spreadsheet';

it('returns a form part for a local copy of the document', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: URI, name: 'guide.csv', type: 'text/csv', size: 90 }]);

  expect(await pickSpreadsheet()).toEqual({
    name: 'guide.csv',
    uri: COPY_URI,
    sizeBytes: 90,
    formDataPart: { uri: COPY_URI, name: 'guide.csv', type: 'text/csv' },
  });
});

it('fills in the metadata that a file provider leaves out', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: URI, name: null, type: null, size: null }]);

  const file = await pickSpreadsheet();

  expect(file?.formDataPart).toEqual({
    uri: COPY_URI,
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

it('returns null after a cancel', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickSpreadsheet()).toBeNull();
});

it('rejects on any other error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
