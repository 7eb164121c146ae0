import { decodeCalendar } from '@/domain/schoolCalendar/decodeCalendar';
import { readCalendar } from '@/domain/schoolCalendar/readCalendar';

import { buildCalendar, getLocalDate } from '../support/builders';
import { readCalendarFixture } from '../support/imports';

describe('text', () => {
  test('entities in a title are decoded', () => {
    const text = buildCalendar('x', [['SUMMARY:Redacci&oacute\\;n', 'DTSTART:20270319']]);
    expect(readCalendar(text)[0].title).toBe('Redacción');
  });

  test.each([
    ['<p>Read <b>this</b></p><ul><li>One &amp\\; two</li><li>Three</li></ul>', 'Read this\nOne & two\nThree'],
    ['See <a href="https://school.example/a">the sheet</a>', 'See the sheet (https://school.example/a)'],
    ['<p>Explain &lt\\;div&gt\\;</p>', 'Explain <div>'],
    ['Use List<String> if a<b and c>d', 'Use List<String> if a<b and c>d'],
    ['https://school.example/?a=1&copy=2', 'https://school.example/?a=1&copy=2'],
  ])('the description %s becomes plain text', (description, expected) => {
    const text = buildCalendar('x', [['DTSTART:20270319', `DESCRIPTION:${description}`]]);
    expect(readCalendar(text)[0].description).toBe(expected);
  });

  test('a character that a fold splits is read whole', () => {
    const text = buildCalendar('x', [['SUMMARY:Caf\u00c3\r\n \u00a9', 'DTSTART:20270319']]);
    expect(readCalendar(decodeCalendar(Buffer.from(text, 'latin1')))[0].title).toBe('Café');
  });

  test.each([
    ['Latin-1', Buffer.from(buildCalendar('x', [['SUMMARY:Café']]), 'latin1'), 'invalidEncoding'],
    ['UTF-16', Buffer.from(`\uFEFF${buildCalendar('x', [])}`, 'utf16le'), 'invalidEncoding'],
    ['zip', Buffer.from('PK\u0003\u0004\u00ff', 'latin1'), 'zipArchive'],
  ])('a %s file is refused with its cause', (_description, bytes, code) => {
    expect(() => decodeCalendar(bytes)).toThrow(expect.objectContaining({ code }));
  });
});

describe.each([
  ['an unknown zone', ['DTSTART;TZID=Mars/Olympus:20270319T100000'], 'unknownTimeZone'],
  ['a raw line break', ['DESCRIPTION:Read this', 'and this', 'DTSTART:20270319'], 'malformedCalendar'],
  [
    'a raw line break before a colon',
    ['DESCRIPTION:Read', 'Note: twice', 'DTSTART:20270319'],
    'malformedCalendar',
  ],
  ['thousands of parameters', [`DTSTART${';A=b'.repeat(200_000)}:20270319`], 'malformedCalendar'],
  ['no date', [], 'invalidEventDate'],
  ['a rule by the minute', ['DTSTART:20270319T100000', 'RRULE:FREQ=MINUTELY'], 'invalidRepeat'],
  ['a huge interval', ['DTSTART:20270319', 'RRULE:FREQ=DAILY;INTERVAL=999999999'], 'invalidRepeat'],
  [
    'a daily rule for 30 February',
    ['DTSTART:20270319', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30'],
    'invalidRepeat',
  ],
  [
    'a yearly rule for 30 February',
    ['DTSTART:20270319', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'],
    'invalidRepeat',
  ],
  [
    'a rule that never reaches its weekday',
    ['DTSTART:20270319', 'RRULE:FREQ=DAILY;INTERVAL=7;BYDAY=MO'],
    'invalidRepeat',
  ],
])('an event with %s', (_description, lines, code) => {
  test('is reported, and the next event is still read', () => {
    const text = buildCalendar('x', [
      ['UID:1', 'SUMMARY:Quiz due', ...lines],
      ['UID:2', 'SUMMARY:Essay due', 'DTSTART:20270322'],
    ]);
    expect(readCalendar(text, getLocalDate())).toMatchObject([
      { title: 'Quiz due', isDeadline: false, error: { code } },
      { title: 'Essay due', isDeadline: true, dueDate: '2027-03-22' },
    ]);
  });
});

test('an event without its END line does not hide the next', () => {
  const text = readCalendarFixture('canvas');
  expect(readCalendar(text.replace(/END:VEVENT\r?\n/, ''))).toEqual(readCalendar(text));
});

test.each([
  'FREQ=MINUTELY',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=YEARLY;BYDAY=MO,TU',
])('a VTIMEZONE with the rule %s is refused', (rule) => {
  const text = readCalendarFixture('blackboard').replace('FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU', rule);
  expect(() => readCalendar(text)).toThrow(expect.objectContaining({ code: 'unknownTimeZone' }));
});

test('one formatter serves every event of a zone', () => {
  const events = Array.from({ length: 20 }, (_, index) => [
    `UID:${index}`,
    'DTSTART;TZID=Europe/London:20270319T100000',
  ]);
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  readCalendar(buildCalendar('x', events));
  expect(constructorSpy).toHaveBeenCalledTimes(1);
  constructorSpy.mockRestore();
});
