import { WEEKDAYS_FROM_MONDAY, type OpeningSpan } from '@kerasma/shared';
import { useState, type ReactElement } from 'react';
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
import { toggleItem } from '../listEdits';

interface CopyHoursSheetProps {
  controller: SheetController;
  sourceWeekday: number;
  sourceSpans: OpeningSpan[];
  onCopy: (targetWeekdays: number[]) => void;
}

export function CopyHoursSheet({
  controller,
  sourceWeekday,
  sourceSpans,
  onCopy,
}: CopyHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const otherWeekdays: number[] = WEEKDAYS_FROM_MONDAY.filter(weekday => weekday !== sourceWeekday);
  const [targetWeekdays, setTargetWeekdays] = useState(otherWeekdays);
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
            onCopy(targetWeekdays);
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
            onPress={() => setTargetWeekdays(toggleItem(targetWeekdays, weekday))}
            style={styles.day}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.lg },
  day: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.xs },
});
