import * as fc from 'fast-check';

import { parseQuickAdd } from '@/domain/quickAdd/parseQuickAdd';

import { buildSubject, buildSubjects, getLocalDate } from '../support/builders';
import { TIME_ZONES } from '../support/timeZones';

const subjects = buildSubjects('Maths', 'English', 'History', 'Art', 'Art History');
const NO_FIELDS = { subjectId: null, dueDate: null, dueTime: null, type: null, priority: null };

// Model-written titles that contain something like a date or a time, but no deadline.
const TITLES_WITHOUT_DEADLINE = [
  'SAT practice',
  'Practice SAT',
  'The Sun Also Rises',
  'March of the Penguins review',
  'The 9/11 Report',
  'A Raisin in the Sun',
  'Questions 1/2 and 3/4',
  'Write a second draft',
  'Prepare 5 minute speech',
  'Smart goals',
  'Essay on 9/11',
  'Essay on September 11',
  'Read 1984',
  'Read Fahrenheit 451',
  'Read pages 10-12',
  'Exercises 3.1 to 3.12',
  'Memorise John 3:16',
  'Watch High Noon',
  'Read Twelfth Night',
  'Read Darkness at Noon',
  'Notes on Bloody Sunday',
  'Economics of Black Friday',
  'Poem about the 4th of July',
  'Causes of 14 July 1789',
  'Speech from 28 August 1963',
  'The Long March',
  'Profile of Theresa May',
  'Model of Earth, Moon and Sun',
  'Distance from sun',
  'Article from USA Today',
  'Review The Day After Tomorrow',
  'Cities of tomorrow',
  'Around the World in 80 Days',
  'Multiply fractions by 1/2',
  'Count by 5',
  'Look at 3',
  'Ratios 2:30',
  'Finish notes from last friday',
  'Diary mon to fri',
  'Problem #3',
  'Watch Mamma Mia!',
  'Learn C# loops',
  'Time signatures 3/4',
  'Tuesdays with Morrie',
  'Why democracy matters today',
  'Slavery in the world today',
  'Sketch Starry Night',
  'Lab 2 at 25 degrees',
  'Worksheet 4/5',
  'Half of a Yellow Sun',
  'Notes on Sun',
  'Register for sat',
  'Essay on Man Friday',
  'Diagram: Earth orbits sun',
];

function parseLine(text, options = {}) {
  return parseQuickAdd(text, { now: getLocalDate(), subjects, dayFirst: true, ...options });
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    [
      'Maths worksheet fri 5pm',
      'Maths worksheet',
      { subjectId: 'maths', dueDate: '2027-03-12', dueTime: '17:00' },
    ],
    ['Essay due tomorrow #eng', 'Essay', { subjectId: 'english', dueDate: '2027-03-11' }],
    [
      'Art History exam 3 May !',
      'Art History exam',
      { subjectId: 'art history', type: 'exam', dueDate: '2027-05-03', priority: 'high' },
    ],
    ['Lab report in 2 weeks', 'Lab report', { dueDate: '2027-03-24' }],
    ['Poster due 4/5', 'Poster', { dueDate: '2027-05-04' }],
    ['Essay wed', 'Essay', { dueDate: '2027-03-10', alternativeDate: '2027-03-17' }],
    ['Essay fri at 5', 'Essay', { dueDate: '2027-03-12', dueTime: '17:00' }],
    ['Essay due 9 March', 'Essay', { dueDate: '2027-03-09' }],
    ['The 5th Wave friday', 'The 5th Wave', { dueDate: '2027-03-12' }],
  ])('parses "%s"', (text, title, expectedFields) => {
    expect(parseLine(text)).toMatchObject({ ...NO_FIELDS, title, ...expectedFields });
  });
});

test.each(TITLES_WITHOUT_DEADLINE)('leaves "%s" unchanged', (title) => {
  expect(parseLine(title)).toMatchObject({ ...NO_FIELDS, title });
});

test.each(TITLES_WITHOUT_DEADLINE)('keeps every word of "%s" in front of a deadline', (title) => {
  expect(parseLine(`${title} fri`)).toMatchObject({ title, dueDate: '2027-03-12', dueTime: null });
});

test.each([
  ['today', '2027-03-10'],
  ['tonight', '2027-03-10'],
  ['tmrw', '2027-03-11'],
  ['tmr', '2027-03-11'],
  ['for Monday', '2027-03-15'],
  ['by thurs.', '2027-03-11'],
  ['this fri', '2027-03-12'],
  ['next fri', '2027-03-19'],
  ['tues next week', '2027-03-16'],
  ['next week fri', '2027-03-19'],
  ['next week', '2027-03-17'],
  ['in three days', '2027-03-13'],
  ['- due May 3rd', '2027-05-03'],
  ['due on the 3rd of May', '2027-05-03'],
  ['fri 19 march', '2027-03-19'],
  ['due 1 Feb', '2028-02-01'],
  ['Sept 1, 2027', '2027-09-01'],
  ['2027-04-05', '2027-04-05'],
  ['5.4.2027', '2027-04-05'],
  ['due 20/3/27', '2027-03-20'],
  ['due day after tomorrow', '2027-03-12'],
  ['due the 19th', '2027-03-19'],
  ['friday 19th', '2027-03-19'],
])('reads the date "%s"', (phrase, dueDate) => {
  expect(parseLine(`Essay ${phrase}`)).toMatchObject({ title: 'Essay', dueDate, dueTime: null });
});

test.each([
  ['fri 9am', '09:00'],
  ['fri 12am', '00:00'],
  ['fri 5:30 p.m.', '17:30'],
  ['fri 17:00', '17:00'],
  ['fri 3:30', '15:30'],
  ['fri 03:30', '03:30'],
  ['fri at 9', '09:00'],
  ['fri 5.30pm', '17:30'],
  ['fri noon', '12:00'],
  ['fri at midnight', '23:59'],
  ['5pm fri', '17:00'],
  ['by 5pm on fri', '17:00'],
])('reads the time in "%s"', (phrase, dueTime) => {
  expect(parseLine(`Essay ${phrase}`)).toMatchObject({ title: 'Essay', dueDate: '2027-03-12', dueTime });
});

test.each([
  'Essay due 31 Feb',
  'Essay fri 25:00',
  'Essay mon 19 march',
  'Read chapter 5 May',
  'Essay a week on friday',
])('does not guess at "%s"', (text) => {
  expect(parseLine(text)).toMatchObject({ title: text, dueDate: null });
});

test('a number pair is month first where the locale says so', () => {
  expect(parseLine('Poster due 4/5', { dayFirst: false }).dueDate).toBe('2027-04-05');
});

test('a recent date in January refers to last December', () => {
  expect(parseLine('Essay due 30 Dec', { now: getLocalDate('2027-01-04T10:00') }).dueDate).toBe('2026-12-30');
});

test.each([
  ['dueDate', 'Essay due fri'],
  ['dueTime', 'Essay 5pm'],
  ['subjectId', 'Essay #eng'],
  ['priority', 'Essay !'],
])('rejecting %s gives its words back and keeps the other fields', (field, title) => {
  const text = 'Essay due fri 5pm #eng !';
  expect(parseLine(text, { rejectedFields: [field] })).toEqual({ ...parseLine(text), title, [field]: null });
});

test.each([
  ['English History essay', null],
  ['Sketch #art', 'art'],
  ['Sketch #arth', 'art history'],
  ['Sketch #a', null],
  ['MATHS: sheet', 'maths'],
])('the subject of "%s" is %s', (text, expectedId) => {
  expect(parseLine(text).subjectId).toBe(expectedId);
});

test('an archived subject is not matched', () => {
  expect(parseLine('Maths sheet', { subjects: [buildSubject({ archived: true })] }).subjectId).toBeNull();
});

test('text with no field understood is its own title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const result = parseLine(text);
      fc.pre(Object.keys(NO_FIELDS).every((field) => result[field] === null));
      expect(result.title).toBe(text.replace(/\s+/g, ' ').trim());
    }),
  );
});
