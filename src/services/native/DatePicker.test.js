import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { themes } from '../../styles/themes';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../hooks/useLocale', () => ({ useLocale: () => ({ t: (key) => key, language: 'en' }) }));

const isAndroid = Platform.OS === 'android';

/** Opens the picker, and returns the Date that it shows and the user's two ways to leave it. */
function openPicker(props) {
  render(
    <ThemeProvider theme={themes.day}>
      <DatePicker title="Date" {...props} />
    </ThemeProvider>,
  );
  if (isAndroid) {
    const [{ value, onValueChange, onDismiss }] = DateTimePickerAndroid.open.mock.lastCall;
    return { shownDate: value, confirm: (date) => onValueChange({}, date), dismiss: onDismiss };
  }
  const picker = screen.UNSAFE_getByType('DateTimePicker');
  return {
    shownDate: picker.props.value,
    confirm(date) {
      fireEvent(picker, 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'common.done' }));
    },
    dismiss: () => fireEvent.press(screen.getByRole('button', { name: 'common.close' })),
  };
}

test('a date is shown as that day in the phone’s zone', () => {
  const { shownDate } = openPicker({ mode: 'date', value: '2027-10-01' });

  expect(shownDate).toEqual(new Date(2027, 9, 1, 12));
});

test.each([
  ['date', '2027-01-01', new Date(2027, 9, 1, 0, 0), '2027-10-01'],
  ['date', '2027-01-01', new Date(2027, 9, 1, 23, 59), '2027-10-01'],
  ['time', '08:00', new Date(2027, 9, 1, 18, 5), '18:05'],
])('a picked %s is read in the phone’s zone (case %#)', (mode, value, pickedDate, expected) => {
  const onSelect = jest.fn();

  openPicker({ mode, value, onSelect }).confirm(pickedDate);

  expect(onSelect).toHaveBeenCalledWith(expected);
});

test('dismissing the picker selects nothing', () => {
  const [onSelect, onClose] = [jest.fn(), jest.fn()];

  openPicker({ mode: 'date', value: '2027-10-01', onSelect, onClose }).dismiss();

  expect(onClose).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});
