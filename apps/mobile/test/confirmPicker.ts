import { fireEventAsync, screen } from '@testing-library/react-native';

/** Confirms the visible picker with `value`, which is `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export async function confirmPicker(mode: 'date' | 'time', value: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByTestId(`${mode}-picker`), value);
  await fireEventAsync.press(screen.getByTestId('picker-confirm'));
}
