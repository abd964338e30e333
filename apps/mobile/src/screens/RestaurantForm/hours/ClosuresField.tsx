import { RESTAURANT_MAX_COUNTS, type DateRange } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Card } from '../../../components/layout/Card';
import { selectIslandTime } from '../../../store/deviceStatus.slice';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme';
import { FieldSection } from '../fields/FieldSection';
import { useFormField } from '../fields/useFormField';
import { removeItem, updateItem } from '../listEdits';

export function ClosuresField(): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(state => selectIslandTime(state).date);
  const { value, updateValue, getError } = useFormField('closedDateRanges');

  function setRange(index: number, { from, to }: DateRange): void {
    updateValue(ranges => updateItem(ranges, index, () => ({ from, to: to < from ? from : to })));
  }

  return (
    <FieldSection name="closedDateRanges" hint={t('restaurantForm.closures.hint')} error={getError()}>
      {value.map((range, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <AppText variant="bodyStrong" style={styles.title}>
              {t('restaurantForm.closures.title', { number: index + 1 })}
            </AppText>
            <IconButton
              icon="clear"
              color="textMuted"
              label={t('restaurantForm.closures.remove', { number: index + 1 })}
              onPress={() => updateValue(ranges => removeItem(ranges, index))}
            />
          </View>
          <DateTimeField
            mode="date"
            label={t('restaurantForm.closures.from')}
            value={range.from}
            error={getError(`${index}.from`)}
            onChange={from => setRange(index, { ...range, from })}
          />
          <DateTimeField
            mode="date"
            label={t('restaurantForm.closures.to')}
            value={range.to}
            minimumDate={range.from}
            error={getError(`${index}.to`)}
            onChange={to => setRange(index, { ...range, to })}
          />
        </Card>
      ))}
      <Button
        icon="add"
        variant="tinted"
        label={t('restaurantForm.closures.add')}
        disabled={value.length >= RESTAURANT_MAX_COUNTS.closedDateRanges}
        onPress={() => updateValue(ranges => [...ranges, { from: today, to: today }])}
      />
    </FieldSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: 14 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm, marginBottom: -SPACING.md },
  title: { flex: 1 },
});
