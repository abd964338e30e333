import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import type { PickedFile } from '../DeviceServices';

// Android file providers also label a CSV file as xls or as plain text.
const SPREADSHEET_TYPES = [types.xlsx, types.csv, types.xls, types.plainText].flat();

/** An import reads the file twice, and iOS deletes the picker's own copy within minutes. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'spreadsheet' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Copying uri ${uri} failed: ${copy.copyError}`);
  return copy.localUri;
}

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: SPREADSHEET_TYPES });
    const name = file.name ?? 'spreadsheet';
    const uri = await copyToCache(file.uri);
    // Android refuses to send a form part that has no type.
    const type = file.type ?? 'application/octet-stream';
    return { name, uri, sizeBytes: file.size ?? undefined, formDataPart: { uri, name, type } };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
