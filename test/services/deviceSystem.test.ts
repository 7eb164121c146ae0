import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { createFormatter } from '@/formatting/formatter';
import { createDeviceSystem } from '@/services/system/deviceSystem';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
}));

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('the first weekday %s becomes %i', (firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(createDeviceSystem().getLocaleSettings().firstWeekday).toBe(expectedWeekday);
});

test.each([
  ['America/Toronto', false],
  ['America/Winnipeg', true],
])('after a launch in Toronto, %s is a zone change: %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone: 'America/Toronto' }]);
  const system = createDeviceSystem();
  getCalendars.mockReturnValue([{ timeZone }]);
  expect(system.hasTimeZoneChanged()).toBe(expected);
});

describe('an uncaught error', () => {
  const error = new Error('Injected failure');
  const originalHandler = ErrorUtils.getGlobalHandler();
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  test('reaches the listener, then the default handler', () => {
    const calls = [];
    ErrorUtils.setGlobalHandler((...args) => calls.push(['default', ...args]));
    createDeviceSystem().subscribeToUncaughtErrors((...args) => calls.push(['listener', ...args]));
    ErrorUtils.reportFatalError(error);
    expect(calls).toEqual([
      ['listener', error],
      ['default', error, true],
    ]);
  });
});

describe('dates in a locale with its own calendar or digits', () => {
  const { DateTimeFormat } = Intl;

  // Hermes on iOS ignores `numberingSystem`, and `calendar: 'gregory'` has no effect there.
  function createIosHermesFormat(languageTag, { calendar, ...options }) {
    return new DateTimeFormat(languageTag, {
      ...options,
      numberingSystem: undefined,
      calendar: calendar === 'gregory' ? undefined : calendar,
    });
  }

  function createDeviceFormatter(languageTag) {
    getLocales.mockReturnValue([{ languageTag }]);
    getCalendars.mockReturnValue([{}]);
    return createFormatter(createDeviceSystem().getLocaleSettings(), 2027);
  }

  beforeEach(() => {
    if (Platform.OS === 'ios') Intl.DateTimeFormat = createIosHermesFormat;
  });
  afterEach(() => {
    Intl.DateTimeFormat = DateTimeFormat;
  });

  test.each([
    ['th-TH', /14.*2027|2027.*14/],
    ['fa-IR', /۱۴.*۲۰۲۷|۲۰۲۷.*۱۴/],
    ['fa', /۱۴.*۲۰۲۷|۲۰۲۷.*۱۴/],
  ])('%s shows the Gregorian day and year', (languageTag, expectedPattern) => {
    expect(createDeviceFormatter(languageTag).formatDate('2027-03-14', 'dayWithYear')).toMatch(
      expectedPattern,
    );
  });

  test('a locale with Arabic digits is day-first', () => {
    expect(createDeviceFormatter('ar-EG').isDayFirst()).toBe(true);
  });
});
