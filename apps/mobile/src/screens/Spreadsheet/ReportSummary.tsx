import type { ImportReport } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/feedback/Banner';
import { IconTile } from '../../components/layout/IconTile';
import { SPACING } from '../../theme';
import { countChanges } from './importReport';

const STAGE_BANNERS = {
  dryRun: { icon: 'eye', tone: 'accent' },
  noChanges: { icon: 'info', tone: 'neutral' },
  imported: { icon: 'checkCircle', tone: 'success' },
} as const;

function getStage(report: ImportReport): keyof typeof STAGE_BANNERS {
  if (!report.dryRun) return 'imported';
  return countChanges(report) > 0 ? 'dryRun' : 'noChanges';
}

export function ReportSummary({
  fileName,
  report,
}: {
  fileName: string;
  report: ImportReport;
}): ReactElement {
  const { t } = useTranslation();
  const { ignoredColumns, ignoredSheets = [] } = report;
  const stage = getStage(report);

  return (
    <>
      <View style={styles.file}>
        <IconTile icon="spreadsheet" />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{fileName}</AppText>
          {ignoredColumns.length > 0 && (
            <AppText variant="caption" color="warning">
              {t('editor.spreadsheet.ignoredColumns', { names: ignoredColumns.join(', ') })}
            </AppText>
          )}
          {ignoredSheets.length > 0 && (
            <AppText variant="caption" color="warning">
              {t('editor.spreadsheet.ignoredSheets', { names: ignoredSheets.join(', ') })}
            </AppText>
          )}
        </View>
      </View>
      <Banner
        {...STAGE_BANNERS[stage]}
        title={t(`editor.spreadsheet.stages.${stage}.title`)}
        message={t(`editor.spreadsheet.stages.${stage}.message`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
