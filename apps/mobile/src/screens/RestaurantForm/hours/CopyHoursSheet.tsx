import { WEEKDAYS_FROM_MONDAY, type OpeningSpan } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetController } from '../../../components/sheets/useSheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import { useChipColumnStyle } from '../fields/useChipColumnStyle';
import { toggleItem } from '../listEdits';
import type { CopySelection } from './copyHours';

interface CopyHoursSheetProps {
  controller: SheetController;
  selection: CopySelection;
  sourceSpans: OpeningSpan[];
  onSelectionChange: (selection: CopySelection) => void;
  onCopy: () => void;
}

export function CopyHoursSheet({
  controller,
  selection,
  sourceSpans,
  onSelectionChange,
  onCopy,
}: CopyHoursSheetProps): ReactElement {
  const { sourceWeekday, targetWeekdays } = selection;
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const chipStyle = useChipColumnStyle(2);
  const otherWeekdays = WEEKDAYS_FROM_MONDAY.filter(weekday => weekday !== sourceWeekday);
  const hours = sourceSpans.map(span => `${span.opens}–${span.closes}`).join(', ');

  return (
    <Sheet
      controller={controller}
      title={t('restaurantForm.hours.copy')}
      footer={
        <Button
          label={t('restaurantForm.hours.copyConfirm', { count: targetWeekdays.length })}
          disabled={targetWeekdays.length === 0}
          onPress={() => {
            onCopy();
            controller.close();
          }}
        />
      }
    >
      <AppText color="textMuted" style={styles.message}>
        {t('restaurantForm.hours.copyMessage', { hours })}
      </AppText>
      <ChipGroup>
        {otherWeekdays.map(weekday => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday)}
            isSelected={targetWeekdays.includes(weekday)}
            onPress={() =>
              onSelectionChange({ sourceWeekday, targetWeekdays: toggleItem(targetWeekdays, weekday) })
            }
            style={chipStyle}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.lg },
});
