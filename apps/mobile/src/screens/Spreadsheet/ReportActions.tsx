import type { ImportReport } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { FailureBanner } from '../../components/feedback/FailureBanner';
import { BottomBar } from '../../components/layout/BottomBar';
import { useAppNavigation } from '../../navigation/routes';
import { countChanges } from './importReport';
import { UploadProgress } from './UploadProgress';
import type { SpreadsheetImport } from './useSpreadsheetImport';

export function ReportActions({
  report,
  error,
  uploadedFraction,
  pickFile,
  sendFile,
}: SpreadsheetImport & { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const changeCount = countChanges(report);

  if (uploadedFraction !== undefined) {
    return (
      <BottomBar>
        <UploadProgress fraction={uploadedFraction} processingLabel={t('editor.spreadsheet.importing')} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <FailureBanner error={error} />
      {report.dryRun && changeCount > 0 ? (
        <Button label={t('editor.spreadsheet.import', { count: changeCount })} onPress={sendFile} />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
      <TextButton label={t('editor.spreadsheet.chooseAnotherFile')} onPress={pickFile} style={styles.link} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', marginVertical: -6 },
});
