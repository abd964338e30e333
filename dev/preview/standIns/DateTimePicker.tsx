import type { DateTimePickerProps } from '@kerasma/mobile/src/device/DeviceComponents';
import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

function PickerForm(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <form
      className="fill date-time-picker"
      style={{ colorScheme: props.colorScheme }}
      action={() => props.onConfirm(value)}
    >
      <div>
        <input
          required
          type={props.mode}
          aria-label={props.mode}
          data-testid="date-time-picker"
          lang={props.language}
          min={props.mode === 'date' ? props.minimumDate : undefined}
          value={value}
          onChange={event => setValue(event.target.value)}
        />
        <button type="submit">{props.confirmLabel}</button>
      </div>
      <div>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </div>
    </form>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement | null {
  if (!props.isVisible) return null;
  return (
    <Modal transparent aria-label={`${props.mode} picker`} onRequestClose={props.onCancel}>
      <PickerForm {...props} />
    </Modal>
  );
}
