import * as fc from 'fast-check';

import { findDueStep, getUpNextDayRange, getUpNextReason } from '@/domain/assignments/upNext';
import { addDays } from '@/domain/dates';
import { ASSIGNMENT_TYPES, PRIORITIES } from '@/domain/schema';

import { buildAssignment, buildStep, getLocalDate } from '../support/builders';
import { TIME_ZONES } from '../support/timeZones';

const DUE_DATE = '2027-03-16';
const LATE_WEEK = [1, 2, 3, 4, 5, 6, 7];

function getReasonAt(wallClock, fields) {
  return getUpNextReason(
    buildAssignment({ dueDate: DUE_DATE, ...fields }),
    getLocalDate(wallClock).getTime(),
  );
}

/** The days, counted from the due date, on which the work is up next at 17:00. */
function listUpNextDays(fields) {
  return Array.from({ length: 41 }, (_, index) => index - 20).filter(
    (day) => getReasonAt(`${addDays(DUE_DATE, day)}T17:00`, fields) !== null,
  );
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [{ type: 'homework' }, [-1, 0, ...LATE_WEEK]],
    [{ type: 'homework', dueTime: '09:00' }, [-1, 0, 1, 2, 3, 4, 5, 6]],
    [{ type: 'homework', priority: 'high' }, [-3, -1, 0, ...LATE_WEEK]],
    [{ type: 'assignment' }, [-3, -1, 0, ...LATE_WEEK]],
    [{ type: 'assessment' }, [-3, -1, 0]],
    [{ type: 'exam' }, [-7, -3, -1, 0]],
    [{ type: 'exam', dueTime: '09:00' }, [-7, -3, -1]],
    [{ status: 'completed' }, []],
  ])('%o is up next on the days %j', (fields, expectedDays) => {
    expect(listUpNextDays(fields)).toEqual(expectedDays);
  });
});

test.each([
  ['17:00:00', 'today'],
  ['17:00:01', 'late'],
])('work due at 17:00 has the reason at %s: %s', (time, expectedReason) => {
  expect(getReasonAt(`${DUE_DATE}T${time}`, { dueTime: '17:00' })).toBe(expectedReason);
});

test('an unticked step keeps its work up next from its day until the late week ends', () => {
  const steps = [buildStep('outline', { date: addDays(DUE_DATE, -4) })];
  expect(listUpNextDays({ steps })).toEqual([-4, -3, -2, -1, 0, ...LATE_WEEK]);
});

test.each([{ date: '2027-03-10', done: true }, {}])('the step %o does not put its work up next', (fields) => {
  expect(getReasonAt('2027-03-12T17:00', { steps: [buildStep('outline', fields)] })).toBeNull();
});

test('the due step is the first unticked one whose day has come', () => {
  const steps = [
    buildStep('read', { date: '2027-03-09', done: true }),
    buildStep('proofread', { date: '2027-03-12' }),
    buildStep('draft', { date: '2027-03-10' }),
  ];
  expect(findDueStep({ steps }, '2027-03-11').id).toBe('draft');
});

test('the day range contains every day on which the work is up next', () => {
  const stepArbitrary = fc.record({
    done: fc.boolean(),
    date: fc.integer({ min: -25, max: 5 }).map((day) => addDays(DUE_DATE, day)),
  });
  const fieldsArbitrary = fc.record({
    dueDate: fc.constant(DUE_DATE),
    dueTime: fc.constantFrom(null, '00:00', '17:00', '23:59'),
    type: fc.constantFrom(...ASSIGNMENT_TYPES),
    priority: fc.constantFrom(...PRIORITIES),
    steps: fc.array(stepArbitrary, { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const { firstDay, lastDay } = getUpNextDayRange(buildAssignment(fields), addDays(DUE_DATE, -20), 40);
      return listUpNextDays(fields).every((day) => day + 20 >= firstDay && day + 20 <= lastDay);
    }),
  );
});
