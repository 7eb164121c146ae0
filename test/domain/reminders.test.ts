import { limitToCapacity } from '@/domain/reminders/capacity';
import { planReminders } from '@/domain/reminders/planReminders';
import { getThisEvening } from '@/domain/reminders/reminderTimes';

import { buildAssignment, buildAssignments, buildTables, getLocalDate } from '../support/builders';
import { listFireTimes } from '../support/FakePhone';
import { TIME_ZONES } from '../support/timeZones';

function planFireTimes(fields) {
  return listFireTimes(
    planReminders(buildTables({ assignments: [buildAssignment(fields)] }), getLocalDate()),
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('a timed item reminds relative to its due time', () => {
    expect(
      planFireTimes({ dueDate: '2027-03-19', dueTime: '09:30', reminderOffsets: [0, 60, 1440, 4320] }),
    ).toEqual(['2027-03-16 09:30', '2027-03-18 09:30', '2027-03-19 08:30', '2027-03-19 09:30']);
  });

  test('a date-only item reminds relative to the default time', () => {
    expect(planFireTimes({ dueDate: '2027-03-19', reminderOffsets: [0, 60, 1440] })).toEqual([
      '2027-03-18 08:00',
      '2027-03-19 07:00',
      '2027-03-19 08:00',
    ]);
  });

  test('an offset that has passed is skipped', () => {
    expect(planFireTimes({ dueDate: '2027-03-11', reminderOffsets: [1440] })).toEqual([]);
  });
});

test.each([
  ['America/New_York', '2027-03-14', '2027-03-13 08:00'],
  ['America/New_York', '2027-11-07', '2027-11-06 08:00'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-25 08:00'],
  ['America/Santiago', '2027-04-04', '2027-04-03 08:00'],
])('in %s, a day before the clock change on %s is %s', (timeZone, dueDate, expectedTime) => {
  setTimeZone(timeZone);
  expect(planFireTimes({ dueDate })).toEqual([expectedTime]);
});

test('a due time that the clock skips fires once, an hour later', () => {
  setTimeZone('America/New_York');
  expect(planFireTimes({ dueDate: '2027-03-14', dueTime: '02:30', reminderOffsets: [0] })).toEqual([
    '2027-03-14 03:30',
  ]);
});

test('a date-only offset over a day rounds down to whole days', () => {
  expect(planFireTimes({ reminderOffsets: [1500] })).toEqual(['2027-03-11 08:00']);
});

test('reminders that coincide fire once', () => {
  expect(planFireTimes({ extraReminders: [{ date: '2027-03-11', time: '08:00' }] })).toEqual([
    '2027-03-11 08:00',
  ]);
});

test('a completed item has no reminders', () => {
  expect(planFireTimes({ status: 'completed' })).toEqual([]);
});

test('a plan that fits exactly gets no overflow notice', () => {
  const plan = planReminders(buildTables({ assignments: buildAssignments(3) }), getLocalDate());
  expect(limitToCapacity(plan, 3, getLocalDate().getTime())).toEqual(plan);
});

test.each([
  ['10:00', '18:00'],
  ['17:55', '19:00'],
  ['20:15', '21:00'],
  ['23:10', undefined],
])('at %s, this evening is %s', (time, expectedTime) => {
  expect(getThisEvening(getLocalDate(`2027-03-10T${time}`).getTime())?.time).toBe(expectedTime);
});
