import { RESTAURANT_MAX_COUNTS, WEEKDAYS_FROM_MONDAY } from '@kerasma/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useSheet } from '../../../components/sheets/useSheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { sortHours } from '../../../store/editorDrafts/formValues';
import { SPACING } from '../../../theme';
import { FieldSection } from '../fields/FieldSection';
import { FieldAnchor } from '../fields/TabScrollView';
import { useFormField } from '../fields/useFormField';
import { removeItem, updateItem } from '../listEdits';
import { copyHours, getDefaultCopySelection, type CopySelection } from './copyHours';
import { CopyHoursSheet } from './CopyHoursSheet';
import { SpanRow } from './SpanRow';

const MAX_SPANS_PER_DAY = RESTAURANT_MAX_COUNTS.hours / WEEKDAYS_FROM_MONDAY.length;

export function HoursField(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { value, updateValue, getError } = useFormField('hours');
  const copySheet = useSheet();
  const [copySelection, setCopySelection] = useState<CopySelection>();
  const firstInvalidSpan = value.find(
    (_, index) => getError(`${index}.opens`) ?? getError(`${index}.closes`),
  );

  function openCopySheet(weekday: number): void {
    Keyboard.dismiss();
    setCopySelection(getDefaultCopySelection(value, weekday));
    copySheet.open();
  }

  function renderDay(weekday: number): ReactElement {
    const day = formatWeekday(weekday);
    const entries = value
      .map((span, index) => ({ span, index }))
      .filter(({ span }) => span.weekday === weekday);

    return (
      <View style={entries.length > 0 && styles.openDay}>
        <View style={styles.dayHeader}>
          <View style={styles.dayLabels}>
            <AppText variant="bodyStrong">{day}</AppText>
            {entries.length === 0 && value.length > 0 && (
              <AppText color="textMuted">{t('restaurantForm.hours.closed')}</AppText>
            )}
          </View>
          {entries.length > 0 && (
            <IconButton
              icon="copy"
              iconSize={16}
              label={t('restaurantForm.hours.copyDay', { day })}
              onPress={() => openCopySheet(weekday)}
            />
          )}
          <IconButton
            icon="add"
            variant="tinted"
            diameter={28}
            iconSize={13}
            label={t('restaurantForm.hours.addSpan', { day })}
            disabled={entries.length >= MAX_SPANS_PER_DAY}
            onPress={() => updateValue(hours => sortHours([...hours, { weekday, opens: '', closes: '' }]))}
          />
        </View>
        <View style={styles.spans}>
          {entries.map(({ span, index }, indexInDay) => (
            <SpanRow
              key={indexInDay}
              span={span}
              spanNumber={indexInDay + 1}
              errors={{ opens: getError(`${index}.opens`), closes: getError(`${index}.closes`) }}
              onChange={changes =>
                updateValue(hours => updateItem(hours, index, item => ({ ...item, ...changes })))
              }
              onRemove={() => updateValue(hours => removeItem(hours, index))}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FieldSection
      name="hours"
      isAnchor={!firstInvalidSpan}
      hint={t('restaurantForm.hours.hint')}
      error={getError()}
    >
      <RowGroup>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <FieldAnchor key={weekday} name="hours" isActive={weekday === firstInvalidSpan?.weekday}>
            {renderDay(weekday)}
          </FieldAnchor>
        ))}
      </RowGroup>
      {copySelection && (
        <CopyHoursSheet
          controller={copySheet}
          selection={copySelection}
          sourceSpans={value.filter(span => span.weekday === copySelection.sourceWeekday)}
          onSelectionChange={setCopySelection}
          onCopy={() => updateValue(hours => copyHours(hours, copySelection))}
        />
      )}
    </FieldSection>
  );
}

const styles = StyleSheet.create({
  openDay: { paddingBottom: SPACING.md },
  dayHeader: { minHeight: 48, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  dayLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  spans: { gap: SPACING.sm },
});
