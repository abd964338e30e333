import type { ApiErrorCode } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, hasErrorCode } from '../../api/ApiFailure';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { FailureBanner } from '../../components/feedback/FailureBanner';
import { TransferCard } from './TransferCard';
import { UploadProgress } from './UploadProgress';
import type { SpreadsheetImport } from './useSpreadsheetImport';

/** Sending the same file again cannot fix these. */
const FILE_ERROR_CODES: ApiErrorCode[] = [
  'payloadTooLarge',
  'unsupportedEncoding',
  'unreadableSpreadsheet',
  'missingNameColumn',
  'tooManyRows',
];

export function ImportCard(spreadsheetImport: SpreadsheetImport): ReactElement {
  const { t } = useTranslation();
  return (
    <TransferCard
      icon="fileImport"
      title={t('editor.spreadsheet.importTitle')}
      message={t('editor.spreadsheet.importMessage')}
    >
      <ImportControls {...spreadsheetImport} />
    </TransferCard>
  );
}

function ImportControls({
  file,
  error,
  uploadedFraction,
  pickFile,
  sendFile,
}: SpreadsheetImport): ReactElement {
  const { t } = useTranslation();

  if (!file) return <Button label={t('editor.spreadsheet.chooseFile')} onPress={pickFile} />;
  if (uploadedFraction !== undefined) {
    return <UploadProgress fraction={uploadedFraction} processingLabel={t('editor.spreadsheet.checking')} />;
  }
  if (FILE_ERROR_CODES.some(code => hasErrorCode(error, code))) {
    return (
      <>
        <Banner
          icon="alert"
          tone="danger"
          title={t('editor.spreadsheet.refused', { name: file.name })}
          message={
            hasErrorCode(error, 'payloadTooLarge')
              ? t('editor.spreadsheet.tooLarge')
              : describeFailure(error, t).message
          }
        />
        <Button label={t('editor.spreadsheet.chooseAnotherFile')} onPress={pickFile} />
      </>
    );
  }
  return (
    <>
      <FailureBanner error={error} />
      <Button label={t('common.retry')} onPress={sendFile} />
      <Button label={t('editor.spreadsheet.chooseAnotherFile')} variant="neutral" onPress={pickFile} />
    </>
  );
}
