import { lightFormat } from 'date-fns/lightFormat';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../DeviceComponents';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// Both use the 24-hour clock, as the rest of the app does.
const PICKER_LOCALES = { en: 'en_GB', el: 'el_GR' };
// A date without a clock change, so that every time of day exists in the phone's zone.
const TIME_REFERENCE_DATE = '2001-01-15';

/** Returns the instant at which the phone's own clock shows `value`. */
function toLocalDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_REFERENCE_DATE}T${value}:00`);
}

export function NativeDateTimePicker({
  isVisible,
  mode,
  value,
  minimumDate,
  language,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const date = useMemo(() => toLocalDate(mode, value), [mode, value]);

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode={mode}
      date={date}
      minimumDate={mode === 'date' && minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined}
      is24Hour
      locale={PICKER_LOCALES[language]}
      isDarkModeEnabled={colorScheme === 'dark'}
      themeVariant={colorScheme}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={pickedDate => onConfirm(lightFormat(pickedDate, VALUE_FORMATS[mode]))}
      onCancel={onCancel}
    />
  );
}
