import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(props) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDateTimePicker
      isVisible
      language="en"
      colorScheme="light"
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['date', '2027-03-28'],
  ['time', '03:30'],
  ['time', '00:00'],
])('confirms an untouched %s of %s unchanged', (mode, value) => {
  const { onConfirm } = renderPicker({ mode, value });

  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith(value);
});

it('confirms the picked time on the 24-hour clock', () => {
  const { onConfirm } = renderPicker({ mode: 'time', value: '12:00' });

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, new Date(2001, 0, 15, 21, 5));
  fireEvent.press(screen.getByText('Done'));

  expect(onConfirm).toHaveBeenCalledWith('21:05');
});

it('allows the whole of the minimum date', () => {
  renderPicker({ mode: 'date', value: '2027-07-10', minimumDate: '2027-07-09' });

  expect(screen.UNSAFE_getByType(DateTimePicker).props.minimumDate).toEqual(new Date(2027, 6, 9));
});
