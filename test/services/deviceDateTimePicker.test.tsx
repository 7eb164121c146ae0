import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { deviceDateTimePicker } from '@/services/dateTimePicker/deviceDateTimePicker';

import { getLocalDate } from '../support/builders';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ calendar: 'gregory' }]),
}));

/** Opens the picker the way this platform does, and returns the props that reach the native library. */
function openPicker(mode, value, onChange = jest.fn()) {
  const options = { mode, value, locale: { languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true } };
  if (Platform.OS === 'android') {
    deviceDateTimePicker.open(options).then(onChange);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<deviceDateTimePicker.Component {...options} onChange={onChange} />);
  return screen.root.props;
}

test('the picker opens on the stored day', () => {
  expect(openPicker('date', '2027-03-14').value).toEqual(getLocalDate('2027-03-14T12:00'));
});

test.each([
  ['date', '2027-03-14', '2027-04-05'],
  ['time', '08:00', '23:45'],
])('a picked %s is reported as a wall-clock string', async (mode, value, expectedValue) => {
  const pickedValue = new Promise((resolve) =>
    openPicker(mode, value, resolve).onValueChange({}, getLocalDate('2027-04-05T23:45')),
  );
  expect(await pickedValue).toBe(expectedValue);
});

if (Platform.OS === 'ios') {
  test.each([
    ['persian', 'date', 'en_GB@calendar=gregorian'],
    ['buddhist', 'date', 'en_GB@calendar=gregorian'],
    ['buddhist', 'time', undefined],
    ['gregory', 'date', undefined],
  ])('with the %s calendar, the %s picker’s locale is %s', (calendar, mode, expectedLocale) => {
    getCalendars.mockReturnValue([{ calendar }]);
    expect(openPicker(mode, mode === 'date' ? '2027-03-14' : '08:00').locale).toBe(expectedLocale);
  });
}
