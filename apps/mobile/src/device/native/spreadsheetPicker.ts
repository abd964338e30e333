import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { PickedFile } from '../DeviceServices';

// Android file providers also label a CSV file as xls or as plain text.
const SPREADSHEET_TYPES = [types.xlsx, types.csv, types.xls, types.plainText].flat();

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [document] = await pick({ type: SPREADSHEET_TYPES });
    const { uri } = document;
    const name = document.name ?? 'spreadsheet';
    // Android refuses to send a form part that has no type.
    const type = document.type ?? 'application/octet-stream';
    return { name, uri, sizeBytes: document.size ?? undefined, formDataPart: { uri, name, type } };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
