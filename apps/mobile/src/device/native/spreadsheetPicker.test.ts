import { pick } from '@react-native-documents/picker';
import { pickSpreadsheet } from './spreadsheetPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

const URI = 'content://documents/1';

it('returns a form part for the document', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: URI, name: 'guide.csv', type: 'text/csv', size: 90 }]);

  expect(await pickSpreadsheet()).toEqual({
    name: 'guide.csv',
    uri: URI,
    sizeBytes: 90,
    formDataPart: { uri: URI, name: 'guide.csv', type: 'text/csv' },
  });
});

it('fills in the metadata that a file provider leaves out', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: URI, name: null, type: null, size: null }]);

  const file = await pickSpreadsheet();

  expect(file?.formDataPart).toEqual({ uri: URI, name: 'spreadsheet', type: 'application/octet-stream' });
});

it('returns null after a cancel', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickSpreadsheet()).toBeNull();
});

it('rejects on any other error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickSpreadsheet()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
