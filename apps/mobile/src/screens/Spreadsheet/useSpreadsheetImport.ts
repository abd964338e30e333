import { MAX_IMPORT_BYTES, type ImportReport } from '@kerasma/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '../../api/ApiFailure';
import { useImportSpreadsheetMutation } from '../../api/spreadsheet.api';
import { useShowToast } from '../../components/feedback/Toast';
import type { PickedFile } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { syncCatalog } from '../../store/catalog/syncCatalog';
import { useAppDispatch } from '../../store/hooks';

const FILE_TOO_LARGE: ApiFailure = { kind: 'refused', code: 'payloadTooLarge' };

export interface SpreadsheetImport {
  file: PickedFile | undefined;
  /** The last report of `file`. A failed import keeps the report of the dry run. */
  report: ImportReport | undefined;
  error: unknown;
  /** Undefined when no request is in flight; 1 while the server processes the file. */
  uploadedFraction: number | undefined;
  /** Opens the picker, then starts the dry run. */
  pickFile: () => void;
  /** Imports `file` when its dry run has succeeded, and otherwise repeats the dry run. */
  sendFile: () => void;
}

export function useSpreadsheetImport(): SpreadsheetImport {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [importSpreadsheet] = useImportSpreadsheetMutation();
  const [file, setFile] = useState<PickedFile>();
  const [report, setReport] = useState<ImportReport>();
  const [error, setError] = useState<unknown>();
  const [uploadedFraction, setUploadedFraction] = useState<number>();

  async function uploadFile(pickedFile: PickedFile, dryRun: boolean): Promise<void> {
    setError(undefined);
    setUploadedFraction(0);
    const result = await importSpreadsheet({
      file: pickedFile,
      dryRun,
      // axios throttles progress events, so the last one can arrive after the response.
      onUploadProgress: fraction =>
        setUploadedFraction(current => (current === undefined ? undefined : fraction)),
    });
    setUploadedFraction(undefined);
    setError(result.error);
    if (result.data) setReport(result.data);
    if (result.data && !dryRun) void dispatch(syncCatalog());
  }

  function startDryRun(pickedFile: PickedFile | null): void {
    if (!pickedFile) return;
    setFile(pickedFile);
    setReport(undefined);
    if ((pickedFile.sizeBytes ?? 0) > MAX_IMPORT_BYTES) setError(FILE_TOO_LARGE);
    else void uploadFile(pickedFile, true);
  }

  return {
    file,
    report,
    error,
    uploadedFraction,
    pickFile() {
      pickers
        .pickSpreadsheet()
        .then(startDryRun, () => showToast({ message: t('editor.spreadsheet.pickFailed') }));
    },
    sendFile() {
      if (file) void uploadFile(file, !report);
    },
  };
}
