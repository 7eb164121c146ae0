import { readFileSync } from 'node:fs';

import { readCalendar } from '@/domain/schoolCalendar/readCalendar';

import { buildCalendar } from '../support/builders';

// The fixtures are model-written files in the shapes of real exports.
const readFixture = (name) => readFileSync(`test/fixtures/calendars/${name}.ics`, 'utf8');
const readEvent = (lines, productId = 'Google') =>
  readCalendar(buildCalendar(productId, [['UID:1', 'SUMMARY:Essay', ...lines]]))[0];

const WRITING_COURSE = 'Spring 2027 Academic Writing and Communication for Science (COMM-210-B)';
const EXPECTED_DEADLINES = {
  canvas: [
    ['Problem set 4 (part b)', 'MATH 120', '2027-03-16', null],
    ['Lab report', 'CHEM 101', '2027-03-18', '16:00'],
  ],
  moodle: [
    ['Cell quiz', 'BIO-2', '2027-03-19', '20:00'],
    ['Field notes', 'BIO-2', '2027-03-23', '00:00'],
  ],
  blackboard: [['Research plan', null, '2027-03-20', '01:59']],
  brightspace: [
    ['Essay 2', WRITING_COURSE, '2027-03-22', '18:00'],
    ['Unit 3 test', WRITING_COURSE, '2027-03-25', '12:30'],
  ],
};

describe.each(Object.keys(EXPECTED_DEADLINES))('%s', (name) => {
  const text = readFixture(name);

  test('yields its deadlines', () => {
    const deadlines = readCalendar(text).filter((event) => event.isDeadline);
    expect(deadlines.map(({ title, course, dueDate, dueTime }) => [title, course, dueDate, dueTime])).toEqual(
      EXPECTED_DEADLINES[name],
    );
  });

  test.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['LF line ends', text.replace(/\r?\n/g, '\n')],
    ['CR line ends', text.replace(/\r?\n/g, '\r')],
    ['blank lines', `\n${text.replace(/\r?\n/g, '\r\n\r\n')}`],
    ['spaces after structural lines', text.replace(/^((?:BEGIN|END|DT|TZ|RRULE).*)$/gm, '$1  ')],
  ])('reads the same with %s', (_description, variant) => {
    expect(readCalendar(variant)).toEqual(readCalendar(text));
  });
});

test.each([
  ['', 'emptyFile'],
  ['Subject,Due\nMaths,Friday', 'notCalendar'],
  ['<!doctype html><title>Sign in</title>', 'webPage'],
  ['PK\u0003\u0004\u0000', 'zipArchive'],
  ['B\u0000E\u0000G\u0000', 'invalidEncoding'],
  [readFixture('canvas').slice(0, 400), 'truncatedCalendar'],
  [buildCalendar('x', [['no delimiter']]), 'malformedCalendar'],
  [buildCalendar('x', [['DTSTART;TZID=Mars/Olympus:20270319T100000']]), 'unknownTimeZone'],
])('file %# is refused with its cause', (text, code) => {
  expect(() => readCalendar(text)).toThrow(expect.objectContaining({ code }));
});

test('an empty calendar has no events', () => {
  expect(readCalendar(buildCalendar('Google', []))).toEqual([]);
});

test('escaped text is unescaped', () => {
  expect(readCalendar(readFixture('canvas'))[0].description).toBe(
    'Questions 1, 3 and 7.\nShow your working.',
  );
});

test('a nested alarm does not change its event', () => {
  const alarmLines = ['BEGIN:VALARM', 'UID:alarm', 'SUMMARY:Ring', 'TRIGGER:-PT5M', 'END:VALARM'];
  expect(readEvent(['DTSTART:20270319T100000Z', ...alarmLines])).toEqual(
    readEvent(['DTSTART:20270319T100000Z']),
  );
});

test.each([
  [
    'a zone that the file does not define',
    'DTSTART;TZID=America/New_York:20270319T100000',
    '2027-03-19',
    '16:00',
  ],
  ['a floating time', 'DTSTART:20270319T100000', '2027-03-19', '10:00'],
  ['a bare date without VALUE=DATE', 'DTSTART:20270319', '2027-03-19', null],
  ['a date that stands for never', 'DTSTART:99991231T235959Z', null, null],
  ['an impossible date', 'DTSTART:20270231T100000Z', null, null],
])('reads %s', (_description, line, dueDate, dueTime) => {
  expect(readEvent([line])).toMatchObject({ dueDate, dueTime });
});

test('a Moodle event of no length with an unknown marker is a deadline', () => {
  expect(readEvent(['DTSTART:20270319T100000Z', 'DTEND:20270319T100000Z'], 'Moodle').isDeadline).toBe(true);
});

test('a cancelled event is left out', () => {
  expect(readEvent(['DTSTART:20270319T100000Z', 'STATUS:CANCELLED'])).toBeUndefined();
});

test('different events that share a UID are all kept', () => {
  const events = ['20270319', '20270320'].map((date) => [
    'UID:same',
    'SUMMARY:Quiz',
    `DTSTART;VALUE=DATE:${date}`,
  ]);
  expect(readCalendar(buildCalendar('Google', events))).toHaveLength(2);
});
