import type { ImportReport, ImportRow } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/controls/Chip';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Touchable } from '../../components/controls/Touchable';
import { TONES } from '../../components/feedback/tones';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { ACTION_TONES, filterRows, type RowFilter } from './importReport';

interface ReportFiltersProps {
  report: ImportReport;
  value: RowFilter;
  onChange: (filter: RowFilter) => void;
}

/** The report's counts. Each one also narrows the list to its rows. */
export function ReportFilters({ report, value, onChange }: ReportFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const issueRowCount = filterRows(report.rows, 'issues').length;
  const actionCounts: [ImportRow['action'], number][] = [
    ['create', report.createdCount],
    ['update', report.updatedCount],
    ['unchanged', report.unchangedCount],
    ['skip', report.skippedCount],
  ];

  return (
    <>
      <View style={styles.tiles}>
        {actionCounts.map(([action, count]) => (
          <Touchable
            key={action}
            role="radio"
            aria-checked={action === value}
            disabled={count === 0}
            onPress={() => onChange(action)}
            style={[styles.tile, action === value && styles.selected]}
          >
            <AppText variant="section" color={count > 0 ? TONES[ACTION_TONES[action]].content : 'text'}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="label">{t(`editor.spreadsheet.counts.${action}`)}</AppText>
          </Touchable>
        ))}
      </View>
      <ChipGroup>
        <Chip
          role="radio"
          label={t('editor.labelWithCount', {
            label: t('editor.spreadsheet.allRows'),
            count: report.rows.length,
          })}
          isSelected={value === 'all'}
          onPress={() => onChange('all')}
        />
        {issueRowCount > 0 && (
          <Chip
            role="radio"
            icon="warning"
            label={t('editor.labelWithCount', {
              label: t('editor.spreadsheet.withProblems'),
              count: issueRowCount,
            })}
            isSelected={value === 'issues'}
            onPress={() => onChange('issues')}
          />
        )}
      </ChipGroup>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
