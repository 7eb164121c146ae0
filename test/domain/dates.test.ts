import * as fc from 'fast-check';

import { getDueTimestamp, localizeDueInstants } from '@/domain/assignments/due';
import { editAssignment } from '@/domain/assignments/editing';
import { addDays, countDaysBetween, getWeekday, listWeekdays } from '@/domain/dates';
import { buildMonthGrid } from '@/domain/monthGrid';
import { describeCountdown } from '@/formatting/descriptions';
import { createFormatter } from '@/formatting/formatter';

import { buildAssignment, getLocalDate } from '../support/builders';
import { TIME_ZONES } from '../support/timeZones';

const getUtcDate = (dayIndex) => new Date(Date.UTC(2027, 0, 1 + dayIndex));
const getDateString = (dayIndex) => getUtcDate(dayIndex).toISOString().slice(0, 10);
const buildFormatter = (languageTag, uses24HourClock = null) =>
  createFormatter({ languageTag, firstWeekday: 1, uses24HourClock }, 2027);

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-02-28', 1, '2027-03-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-03-29', -2, '2027-03-27'],
    ['2027-10-31', 1, '2027-11-01'],
    ['2027-11-07', 1, '2027-11-08'],
    ['2027-09-01', 366, '2028-09-01'],
  ])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  test('countDaysBetween inverts addDays', () => {
    fc.assert(
      fc.property(fc.nat(730).map(getDateString), fc.nat(400), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });

  test('getWeekday is right on every day of a year', () => {
    const dayIndexes = [...Array(365).keys()];
    expect(dayIndexes.map((index) => getWeekday(getDateString(index)))).toEqual(
      dayIndexes.map((index) => getUtcDate(index).getUTCDay()),
    );
  });

  test('a date-only item shows on its own day', () => {
    expect(buildFormatter('en-US').formatDue({ dueDate: '2027-07-20', dueTime: null })).toBe('Tue, Jul 20');
  });

  test('a date-only item is due at 23:59', () => {
    expect(getDueTimestamp({ dueDate: '2027-07-20', dueTime: null })).toBe(
      getLocalDate('2027-07-20T23:59').getTime(),
    );
  });
});

test.each([
  ['Pacific/Auckland', '2027-09-25', '2027-09-26'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-27'],
  ['America/Santiago', '2027-04-03', '2027-04-04'],
  ['America/Santiago', '2027-09-04', '2027-09-05'],
])('in %s, adding a day to %s across a clock change gives %s', (timeZone, date, expectedDate) => {
  setTimeZone(timeZone);
  expect(addDays(date, 1)).toBe(expectedDate);
});

describe('an imported deadline', () => {
  const imported = buildAssignment({
    dueDate: '2027-03-18',
    dueTime: '16:00',
    dueInstant: '2027-03-18T14:00:00.000Z',
  });

  test('keeps its instant in another zone', () => {
    setTimeZone('Pacific/Auckland');
    expect(localizeDueInstants([imported])).toMatchObject([{ dueDate: '2027-03-19', dueTime: '03:00' }]);
  });

  test('keeps its instant when its notes are edited', () => {
    expect(editAssignment(imported, { notes: 'Bring a pen' }, getLocalDate()).dueInstant).toBe(
      imported.dueInstant,
    );
  });

  test('becomes a wall-clock time when its time is edited', () => {
    expect(editAssignment(imported, { dueTime: '17:00' }, getLocalDate()).dueInstant).toBeUndefined();
  });
});

test.each([
  ['2027-03-10', null, 'Today'],
  ['2027-03-10', '10:00', 'Due now'],
  ['2027-03-10', '10:45', '45 min left'],
  ['2027-03-10', '17:30', '7 h left'],
  ['2027-03-11', '09:00', 'Tomorrow'],
  ['2027-03-12', '09:00', 'In 2 days'],
  ['2027-03-10', '09:55', '5 min late'],
  ['2027-03-09', null, '1 day late'],
])('the countdown to %s %s is "%s"', (dueDate, dueTime, expectedText) => {
  expect(describeCountdown({ dueDate, dueTime }, getLocalDate().getTime())).toBe(expectedText);
});

test.each([1, 0, 6])('10 March 2027 is under Wednesday when the week starts on day %i', (firstWeekday) => {
  const columnIndex = buildMonthGrid('2027-03-01', firstWeekday).flat().indexOf('2027-03-10') % 7;
  expect(listWeekdays(firstWeekday)[columnIndex]).toBe(3);
});

test('a leap February has 29 cells', () => {
  expect(buildMonthGrid('2028-02-01', 1).flat().filter(Boolean)).toHaveLength(29);
});

test.each([
  ['en-GB', true],
  ['de-DE', true],
  ['ar-EG', true],
  ['en-US', false],
  ['ja-JP', false],
])('isDayFirst for %s is %s', (languageTag, expected) => {
  expect(buildFormatter(languageTag).isDayFirst()).toBe(expected);
});

test.each([
  ['en-US', true, /^00:30$/],
  ['en-GB', false, /^12:30\sam$/],
])('the 24-hour setting overrides %s', (languageTag, uses24HourClock, expectedText) => {
  expect(buildFormatter(languageTag, uses24HourClock).formatTime('00:30')).toMatch(expectedText);
});
