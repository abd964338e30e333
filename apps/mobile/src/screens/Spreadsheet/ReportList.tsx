import type { ImportReport, ImportRow } from '@kerasma/shared';
import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListDivider } from '../../components/layout/Divider';
import { List } from '../../components/layout/List';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { filterRows, type RowFilter } from './importReport';
import { ReportFilters } from './ReportFilters';
import { ReportRow } from './ReportRow';
import { ReportSummary } from './ReportSummary';

const renderRow: ListRenderItem<ImportRow> = ({ item }) => <ReportRow row={item} />;

export const ReportList = memo(function ReportList({
  fileName,
  report,
}: {
  fileName: string;
  report: ImportReport;
}): ReactElement {
  const [filter, setFilter] = useState<RowFilter>('all');
  const rows = useMemo(() => filterRows(report.rows, filter), [report, filter]);

  return (
    <List
      testID="import-report"
      data={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={renderRow}
      ItemSeparatorComponent={ListDivider}
      ListHeaderComponent={
        <View style={styles.header}>
          <ReportSummary fileName={fileName} report={report} />
          <ReportFilters report={report} value={filter} onChange={setFilter} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
