import { readCalendar } from '@/domain/schoolCalendar/readCalendar';

import { buildCalendar } from '../support/builders';
import { readCalendarFixture } from '../support/imports';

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
  const text = readCalendarFixture(name);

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
  [readCalendarFixture('canvas').slice(0, 400), 'truncatedCalendar'],
  [buildCalendar('x', [['no delimiter']]), 'malformedCalendar'],
  [buildCalendar('x', [['DTSTART;TZID=Mars/Olympus:20270319T100000']]), 'unknownTimeZone'],
])('file %# is refused with its cause', (text, code) => {
  expect(() => readCalendar(text)).toThrow(expect.objectContaining({ code }));
});

test('an empty calendar has no events', () => {
  expect(readCalendar(buildCalendar('Google', []))).toEqual([]);
});

test('escaped text is unescaped', () => {
  expect(readCalendar(readCalendarFixture('canvas'))[0].description).toBe(
    'Questions 1, 3 and 7.\nShow your working.',
  );
});

test('a line is parsed up to 200,000 characters', () => {
  const { description } = readEvent(['DTSTART:20270319', `DESCRIPTION:${'a'.repeat(300_000)}`]);
  expect(description).toHaveLength(200_000 - 'DESCRIPTION:'.length);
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
  ['a Windows zone name', 'DTSTART;TZID=W. Europe Standard Time:20270619T100000', '2027-06-19', '11:00'],
  ['a zone after a slash', 'DTSTART;TZID=/Europe/London:20270319T100000', '2027-03-19', '12:00'],
  [
    'a zone after a path',
    'DTSTART;TZID=/mozilla.org/2005_1/Europe/London:20270319T100000',
    '2027-03-19',
    '12:00',
  ],
  ['an unquoted offset', 'DTSTART;TZID=GMT+02:00:20270619T100000', '2027-06-19', '11:00'],
  ['a quoted offset', 'DTSTART;TZID="UTC-03:30":20270319T100000', '2027-03-19', '15:30'],
  ['a zoned time with seconds', 'DTSTART;TZID=Europe/Helsinki:20270319T235959', '2027-03-19', '23:59'],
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

const readTodo = (lines) =>
  readCalendar(buildCalendar('x', [['UID:1', 'SUMMARY:Essay', ...lines]]).replaceAll('VEVENT', 'VTODO'))[0];

describe('length', () => {
  test.each([
    ['a window', ['DTSTART:20270308T000000', 'DTEND:20270314T235900'], '2027-03-14', '23:59'],
    ['a window with a duration', ['DTSTART:20270308T090000', 'DURATION:P1W'], '2027-03-15', '09:00'],
    ['an event of one day', ['DTSTART:20270308T090000', 'DTEND:20270309T090000'], '2027-03-08', '09:00'],
    ['several whole days', ['DTSTART;VALUE=DATE:20270308', 'DTEND;VALUE=DATE:20270313'], '2027-03-12', null],
    ['one whole day', ['DTSTART;VALUE=DATE:20270308', 'DTEND;VALUE=DATE:20270309'], '2027-03-08', null],
    [
      'a day of 25 hours',
      ['DTSTART;TZID=Europe/Helsinki:20271030T120000', 'DTEND;TZID=Europe/Helsinki:20271031T120000'],
      '2027-10-30',
      '12:00',
    ],
  ])('%s has the right due moment', (_description, lines, dueDate, dueTime) => {
    expect(readEvent(lines)).toMatchObject({ dueDate, dueTime });
  });

  test('a Moodle window is a deadline', () => {
    expect(readEvent(['DTSTART:20270308T000000', 'DTEND:20270314T235900'], 'Moodle').isDeadline).toBe(true);
  });

  test('a to-do with a duration is due at its end', () => {
    expect(readTodo(['DTSTART:20270318T090000', 'DURATION:PT3H']).dueTime).toBe('12:00');
  });

  test('a to-do with a due date ignores its start', () => {
    expect(readTodo(['DTSTART:20270301T090000', 'DUE;VALUE=DATE:20270318'])).toMatchObject({
      dueDate: '2027-03-18',
      dueTime: null,
    });
  });
});

describe('classification', () => {
  const listMoodleDeadlines = (titles, lines = []) =>
    readCalendar(
      buildCalendar(
        'Moodle',
        titles.map((title, index) => [
          `UID:${index}@school`,
          `SUMMARY:${title}`,
          `DTSTART:2027031${index + 1}T100000Z`,
          ...lines,
        ]),
      ),
    )
      .filter(({ isDeadline }) => isDeadline)
      .map(({ title }) => title);

  test.each([
    ['Início de Teste 1', 'Término de Teste 1'],
    ['Se abre Cuestionario', 'Se cierra Cuestionario'],
    ['Vokabeltest beginnt', 'Vokabeltest endet'],
    ['「小テスト」開始', '「小テスト」終了'],
    ['Cwis 1 yn agor', 'Cwis 1 yn cau'],
  ])('of "%s" and "%s", only the later is a deadline', (opening, closing) => {
    expect(listMoodleDeadlines([opening, closing])).toEqual([closing]);
  });

  test.each([
    ['Término de Teste 1', 'Término de Teste 2'],
    ['Aufsatz ist fällig', 'Referat ist fällig'],
    ['Startup-Plan ist fällig', 'Referat ist fällig'],
    ['Aufsatz 1 ist fällig', 'Referat 1 ist fällig'],
    ['Entrega de Relatório', 'Entrega de Ensaio'],
    ['Blatt 1 Teil A', 'Blatt 1 Teil B'],
  ])('"%s" and "%s" are two deadlines', (...titles) => {
    expect(listMoodleDeadlines(titles)).toEqual(titles);
  });

  describe('two Moodle events with one LAST-MODIFIED', () => {
    const lines = ['LAST-MODIFIED:20270201T091500Z'];

    test('are a pair in an unknown language', () => {
      expect(listMoodleDeadlines(['Cwis yn agor', 'Cwis yn cau'], lines)).toEqual(['Cwis yn cau']);
    });

    test('are two deadlines if they have a due marker', () => {
      expect(listMoodleDeadlines(['Aufsatz ist fällig', 'Referat ist fällig'], lines)).toHaveLength(2);
    });
  });

  test.each([
    ['_blackboard.data.discussionboard.Engagement-_1_1', 'Forum post', true],
    ['_blackboard.data.calendar.CalendarEntry-_1_1', 'Open day', false],
    ['1@example', 'Essay due', true],
    ['1@example', 'Deadline: project', true],
    ['1@example', 'Closed due to snow', false],
    ['1@example', 'Fondue night', false],
  ])('UID %s with the title "%s" is a deadline: %s', (uid, title, isDeadline) => {
    const text = buildCalendar('x', [[`UID:${uid}`, `SUMMARY:${title}`, 'DTSTART:20270319T100000Z']]);
    expect(readCalendar(text)).toMatchObject([{ isDeadline }]);
  });

  test.each([
    ['Essay [draft] [ENG 101 [Online]]', 'Essay [draft]', 'ENG 101 [Online]'],
    ['Essay', 'Essay', null],
    ['[Essay]', '[Essay]', null],
    ['Interval (0, 1]', 'Interval (0, 1]', null],
  ])('the Canvas title "%s" is split from its course', (summary, title, course) => {
    const text = buildCalendar('x', [['UID:event-assignment-1', `SUMMARY:${summary}`, 'DTSTART:20270319']]);
    expect(readCalendar(text)).toMatchObject([{ title, course }]);
  });
});

test('a completed to-do is left out', () => {
  expect(readTodo(['DUE:20270319T100000Z', 'STATUS:COMPLETED'])).toBeUndefined();
});

test('an older SEQUENCE is left out', () => {
  const text = buildCalendar('x', [
    ['UID:1', 'SEQUENCE:2', 'DTSTART:20270322'],
    ['UID:1', 'SEQUENCE:1', 'DTSTART:20270319'],
  ]);
  expect(readCalendar(text)).toMatchObject([{ dueDate: '2027-03-22' }]);
});
