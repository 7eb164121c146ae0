import { getCalendars } from 'expo-localization';

import { createDeviceSystem } from '@/services/system/deviceSystem';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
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
