import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ReportActions } from './ReportActions';
import { ReportList } from './ReportList';
import { useSpreadsheetImport } from './useSpreadsheetImport';

export function SpreadsheetScreen(): ReactElement {
  const { t } = useTranslation();
  const spreadsheetImport = useSpreadsheetImport();
  const { file, report } = spreadsheetImport;

  return (
    <Screen>
      <ScreenHeader title={t('editor.spreadsheet.title')} />
      {file && report ? (
        <>
          <ReportList key={String(report.dryRun)} fileName={file.name} report={report} />
          <ReportActions {...spreadsheetImport} report={report} />
        </>
      ) : (
        <ScreenScrollView>
          <ImportCard {...spreadsheetImport} />
          <ExportCard />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
