import { readCalendar } from '@/domain/schoolCalendar/readCalendar';

import { buildCalendar, getLocalDate } from '../support/builders';

const START = 'DTSTART;TZID=Europe/Helsinki:20270305T100000';

function listDues(...events) {
  const text = buildCalendar(
    'x',
    events.map((lines) => ['UID:1', 'SUMMARY:Quiz', ...lines]),
  );
  return readCalendar(text, getLocalDate())
    .map(({ dueDate, dueTime }) => `${dueDate} ${dueTime}`)
    .sort();
}

test('a weekly event gives its coming dates, with an EXDATE and a RECURRENCE-ID applied', () => {
  expect(
    listDues(
      [START, 'RRULE:FREQ=WEEKLY;COUNT=5', 'EXDATE;TZID=Europe/Helsinki:20270319T100000'],
      ['RECURRENCE-ID;TZID=Europe/Helsinki:20270326T100000', 'DTSTART;TZID=Europe/Helsinki:20270325T140000'],
    ),
  ).toEqual(['2027-03-12 10:00', '2027-03-25 14:00', '2027-04-02 10:00']);
});

test.each(['EXDATE:20270312T080000Z', 'EXDATE:20270312T100000', 'EXDATE;VALUE=DATE:20270312'])(
  '%s excludes its occurrence',
  (line) => {
    expect(listDues([START, 'RRULE:FREQ=WEEKLY;COUNT=3', line])).toEqual(['2027-03-19 10:00']);
  },
);

test('a cancelled occurrence is left out', () => {
  expect(
    listDues([START, 'RRULE:FREQ=WEEKLY;COUNT=3'], ['RECURRENCE-ID:20270312T080000Z', 'STATUS:CANCELLED']),
  ).toEqual(['2027-03-19 10:00']);
});

test.each(['20270319T080000Z', '20270319T100000', '20270319'])(
  'UNTIL=%s includes its own occurrence',
  (until) => {
    expect(listDues([START, `RRULE:FREQ=WEEKLY;UNTIL=${until}`]).at(-1)).toBe('2027-03-19 10:00');
  },
);

test('a rule without an end stops after a year', () => {
  expect(listDues([START, 'RRULE:FREQ=WEEKLY']).at(-1)).toBe('2028-03-03 10:00');
});

test('RDATE adds dates', () => {
  expect(listDues(['DTSTART;VALUE=DATE:20270312', 'RDATE;VALUE=DATE:20270315,20270401'])).toEqual([
    '2027-03-12 null',
    '2027-03-15 null',
    '2027-04-01 null',
  ]);
});

test('a repeating window that is still open is included', () => {
  expect(listDues(['DTSTART:20270308T000000', 'DTEND:20270314T235900', 'RRULE:FREQ=WEEKLY;COUNT=2'])).toEqual(
    ['2027-03-14 23:59', '2027-03-21 23:59'],
  );
});

test('a series that has ended gives no dates', () => {
  expect(listDues(['DTSTART:20260105T100000Z', 'RRULE:FREQ=WEEKLY;COUNT=10'])).toEqual([]);
});

test('a file whose rules cover too many dates is refused', () => {
  const events = Array.from({ length: 200 }, () => ['DTSTART:10000101', 'RRULE:FREQ=YEARLY;COUNT=2']);
  expect(() => listDues(...events)).toThrow(expect.objectContaining({ code: 'tooManyRepeats' }));
});

test('a file that expands to too many events is refused', () => {
  const events = Array.from({ length: 70 }, () => ['DTSTART:20270311', 'RRULE:FREQ=DAILY']);
  expect(() => listDues(...events)).toThrow(expect.objectContaining({ code: 'tooManyEvents' }));
});
