import { parseTime, type OpeningSpan } from '@kerasma/shared';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { Field } from '../../../components/forms/Field';
import { InputBox, type InputBoxProps } from '../../../components/forms/InputBox';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';

type TimeName = 'opens' | 'closes';

interface SpanRowProps {
  span: OpeningSpan;
  /** Counts the spans of the day from 1. */
  spanNumber: number;
  errors: Record<TimeName, string | undefined>;
  onChange: (changes: Partial<OpeningSpan>) => void;
  onRemove: () => void;
}

function getSpanNote(span: OpeningSpan): 'allDay' | 'afterMidnight' | undefined {
  const opens = parseTime(span.opens);
  const closes = parseTime(span.closes);
  // A half-typed `2` would read as 02:00, so only normalised times count.
  if (!opens.ok || !closes.ok || closes.value !== span.closes) return undefined;
  if (closes.value === opens.value) return 'allDay';
  return closes.value < opens.value && closes.value !== '00:00' ? 'afterMidnight' : undefined;
}

export function SpanRow({ span, spanNumber, errors, onChange, onRemove }: SpanRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const closesRef = useRef<TextInput>(null);
  const labelValues = { day: formatWeekday(span.weekday), number: spanNumber };
  const note = getSpanNote(span);

  function getInputProps(name: TimeName): InputBoxProps {
    return {
      'aria-label': t(`restaurantForm.hours.${name}`, labelValues),
      placeholder: t(`restaurantForm.hours.${name}Placeholder`),
      value: span[name],
      isInvalid: !!errors[name],
      inputMode: 'decimal',
      selectTextOnFocus: true,
      onChangeText: text => onChange({ [name]: text }),
      onBlur() {
        const time = parseTime(span[name]);
        if (time.ok && time.value !== span[name]) onChange({ [name]: time.value });
      },
    };
  }

  return (
    <Field error={errors.opens ?? errors.closes} hint={note && t(`restaurantForm.hours.${note}`)}>
      <View style={styles.row}>
        <View style={styles.time}>
          <InputBox
            {...getInputProps('opens')}
            autoFocus={span.opens === '' && span.closes === ''}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => closesRef.current?.focus()}
          />
        </View>
        <AppText aria-hidden color="textMuted">
          –
        </AppText>
        <View style={styles.time}>
          <InputBox {...getInputProps('closes')} ref={closesRef} enterKeyHint="done" />
        </View>
        <IconButton
          icon="clear"
          label={t('restaurantForm.hours.removeSpan', labelValues)}
          color="textMuted"
          onPress={onRemove}
          style={styles.remove}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { flex: 1 },
  remove: { marginLeft: -SPACING.xs, marginRight: -SPACING.sm },
});
