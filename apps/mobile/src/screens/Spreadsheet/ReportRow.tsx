import type { ImportRow } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/feedback/Badge';
import { joinTextParts } from '../../i18n/formatters';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { ACTION_TONES, describeIssue } from './importReport';

export const ReportRow = memo(function ReportRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const issueColor = row.action === 'skip' ? 'danger' : 'warning';

  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={row.name ? 'text' : 'textMuted'} numberOfLines={2}>
            {row.name || t('editor.spreadsheet.unnamed')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinTextParts([
              t('editor.spreadsheet.row', { number: row.rowNumber }),
              row.action === 'update' &&
                t('editor.spreadsheet.changedColumns', { names: row.changedColumns.join(', ') }),
            ])}
          </AppText>
        </View>
        <Badge label={t(`editor.spreadsheet.actions.${row.action}`)} tone={ACTION_TONES[row.action]} />
      </View>
      {row.issues.map((issue, index) => (
        <AppText key={index} variant="caption" color={issueColor}>
          {!!issue.column && (
            <AppText variant="captionStrong" color={issueColor}>{`${issue.column}: `}</AppText>
          )}
          {describeIssue(issue, t)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
});
