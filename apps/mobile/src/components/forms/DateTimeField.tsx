import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useLanguage } from '../../i18n/useLanguage';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

interface DateTimeFieldProps extends FieldProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  minimumDate?: string;
  onChange: (value: string) => void;
}

/** Shows a date or a time, and opens the system's picker to change it. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const inputStyles = useInputStyles();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useDeviceServices().components;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const valueText = mode === 'date' ? `${formatDate(value)} ${value.slice(0, 4)}` : value;

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText}`}
        onPress={() => setIsPickerVisible(true)}
        style={[inputStyles.box, !!fieldProps.error && inputStyles.invalid]}
      >
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} color="accent" />
        <AppText style={inputStyles.text}>{valueText}</AppText>
      </Touchable>
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        language={language}
        colorScheme={colorScheme}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={pickedValue => {
          setIsPickerVisible(false);
          onChange(pickedValue);
        }}
      />
    </Field>
  );
}
