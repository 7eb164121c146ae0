import * as fc from 'fast-check';

import { parseQuickAdd } from '@/domain/quickAdd/parseQuickAdd';
import { dateSchema, timeSchema } from '@/domain/schema';

import { buildSubject, buildSubjects, getLocalDate } from '../support/builders';

// The lines are model-written. Now is Wednesday 10 March 2027, 16:00.

const subjects = buildSubjects('Maths', 'History', 'Chemistry', 'Spanish', 'Calculus II', 'CS 101', 'RE');

function parseLine(text, options = {}) {
  return parseQuickAdd(text, {
    now: getLocalDate('2027-03-10T16:00'),
    subjects,
    dayFirst: false,
    ...options,
  });
}

test.each([
  ['tonight at 8', '03-10', '20:00'],
  ['tonight 9:30', '03-10', '21:30'],
  ['by 11:59 tonight', '03-10', '23:59'],
  ['today before 5', '03-10', '17:00'],
  ['2nite at 8', '03-10', '20:00'],
  ['fri 8:30p', '03-12', '20:30'],
  ['fri at 9p', '03-12', '21:00'],
  ['today by 9', '03-10', '21:00'],
  ['tonight at 12', '03-10', '23:59'],
  ['tonight 1am', '03-11', '01:00'],
  ['tomorrow morning at 6', '03-11', '06:00'],
  ['friday night at 8', '03-12', '20:00'],
  ['fri 11:59', '03-12', '23:59'],
  ['fri at 8', '03-12', '08:00'],
  ['17:00 fri', '03-12', '17:00'],
  ['noon friday', '03-12', '12:00'],
  ['at 5 on friday', '03-12', '17:00'],
  ['midnight friday', '03-12', '23:59'],
  ['due friday before midnight', '03-12', '23:59'],
  ['fri 2pm - 4pm', '03-12', '14:00'],
  ['fri 9-11am', '03-12', '09:00'],
  ['due by 11:59pm on 3/19', '03-19', '23:59'],
  ['due Fri. Mar. 19th, 2027 @ 5 p.m.', '03-19', '17:00'],
  ['wed 6pm', '03-10', '18:00'],
  ['wed 9am', '03-17', '09:00'],
  ['due fri at five', '03-12', '17:00'],
  ['fri by nine pm', '03-12', '21:00'],
  ['due 3/17 5p', '03-17', '17:00'],
  ['15 Sept. 2027, 12:45', '09-15', '12:45'],
])('reads the date and time in "%s"', (phrase, monthAndDay, dueTime) => {
  expect(parseLine(`Spanish hw ${phrase}`)).toMatchObject({
    title: 'Spanish hw',
    dueDate: `2027-${monthAndDay}`,
    dueTime,
  });
});

test.each([
  ['Mar 19 - Maths sheet', 'Maths sheet', '03-19'],
  ['Due Thursday: Maths p42', 'Maths p42', '03-11'],
  ['friday maths test', 'maths test', '03-12'],
  ['3/19 chem lab report', 'chem lab report', '03-19'],
  ['Fri: chem lab report due', 'chem lab report', '03-12'],
  ['Maths sheet (due Friday)', 'Maths sheet', '03-12'],
  ['Maths essay due Mar 19 (20%)', 'Maths essay (20%)', '03-19'],
  ['Maths essay (20%, due 3/19)', 'Maths essay (20%)', '03-19'],
  ['Maths essay due 19 march 2000 words', 'Maths essay 2000 words', '03-19'],
  ['Maths test friday period 3', 'Maths test period 3', '03-12'],
  ['Maths test friday 2nd period', 'Maths test 2nd period', '03-12'],
  ['Maths exam fri 9am room 204', 'Maths exam room 204', '03-12'],
  ['Maths Homework Friday', 'Maths Homework', '03-12'],
  ['Read Macbeth Friday', 'Read Macbeth', '03-12'],
  ['Essay on Animal Farm Mon 5pm', 'Essay on Animal Farm', '03-15'],
  ['Email Mr Jones Tomorrow', 'Email Mr Jones', '03-11'],
  ['Paint a still life sun', 'Paint a still life', '03-14'],
  ['Maths retake thursday after school', 'Maths retake after school', '03-11'],
  ['Exam fri 2pm Central Hall', 'Exam Central Hall', '03-12'],
  ['Look at 4a and 4b fri', 'Look at 4a and 4b', '03-12'],
  ['Maths - fri - sheet', 'Maths - sheet', '03-12'],
  ['Quiz 1 March 16', 'Quiz 1', '03-16'],
  ['Sheet 4 - 19 March', 'Sheet 4', '03-19'],
  ['Sheet 1 - 5pm fri', 'Sheet 1', '03-12'],
  ['Essay on 9/11 due 4/9', 'Essay on 9/11', '04-09'],
  ['Poem for March 20 fri', 'Poem for March 20', '03-12'],
  ['history d day 6 june essay fri', 'history d day 6 june essay', '03-12'],
  ['spanish 3am poem fri', 'spanish 3am poem', '03-12'],
  ['maths test friday fractions', 'maths test fractions', '03-12'],
  ['chem 19 march lab report', 'chem lab report', '03-19'],
  ['Divide by two tomorrow', 'Divide by two', '03-11'],
  ['Look at five poems fri', 'Look at five poems', '03-12'],
])('separates the title and the date of "%s"', (text, title, monthAndDay) => {
  expect(parseLine(text)).toMatchObject({ title, dueDate: `2027-${monthAndDay}` });
});

test.each([
  [': Friday 3/19', '03-19'],
  [' Friday (3/19)', '03-19'],
  [' 19 March, Friday', '03-19'],
  [' fri 19', '03-19'],
  [' 3/26 friday', '03-26'],
  [' due friday in two weeks', '03-26'],
  [' next week (thurs)', '03-18'],
  [' 3/19/27', '03-19'],
  [' @ March 19', '03-19'],
  [' -> March 19', '03-19'],
  [' till fri', '03-12'],
  [' a week today', '03-17'],
  [' friday week', '03-19'],
  [' monday week', '03-22'],
  [' due a week on tuesday', '03-23'],
  [' 2 weeks from monday', '03-29'],
  [' due 3-16', '03-16'],
  [' due 22.03', '03-22'],
  [' in two weeks time', '03-24'],
  [' in a fortnight', '03-24'],
  [' by end of next week', '03-19'],
  [' next week on tuesday', '03-16'],
  [' weds', '03-17'],
  [' by the 15th', '03-15'],
  [' day after tomorrow', '03-12'],
  [' tommorow', '03-11'],
])('reads the date in "Maths sheet%s"', (phrase, monthAndDay) => {
  expect(parseLine(`Maths sheet${phrase}`)).toMatchObject({
    title: 'Maths sheet',
    dueDate: `2027-${monthAndDay}`,
    dueTime: null,
  });
});

test('reads a dotted date with the day first', () => {
  expect(parseLine('Maths sheet 19.03.27', { dayFirst: true }).dueDate).toBe('2027-03-19');
});

test.each([
  ['fri 11:59', '11:59'],
  ['fri at 8', '20:00'],
])('offers the other half of the day for "%s"', (phrase, alternativeTime) => {
  expect(parseLine(`Maths sheet ${phrase}`)).toMatchObject({ alternativeTime });
});

test('suggests a final dotted pair where the day comes first', () => {
  expect(parseLine('maths test 15.3', { dayFirst: true })).toMatchObject({
    dueDate: null,
    suggestedDate: '2027-03-15',
  });
});

test.each([
  ['maths ex 15.3', true],
  ['maths hw 4.2', false],
])('reads the number in "%s" as a section when dayFirst is %s', (text, dayFirst) => {
  expect(parseLine(text, { dayFirst }).suggestedDate).toBeNull();
});

test.each([
  ['anthro field notes', 'anthropology'],
  ['fluids lab', 'fluid mechanics'],
  ['germ theory timeline', null],
  ['linear motion graphs', null],
])('the first word of "%s" names the subject %s', (text, subjectId) => {
  const courses = buildSubjects('Anthropology', 'Fluid Mechanics', 'German', 'Linear Algebra');
  expect(parseLine(text, { subjects: courses })).toMatchObject({ subjectId });
});

test('a time without a day leaves the date missing', () => {
  expect(parseLine('Maths exam 4pm (2 hours)')).toMatchObject({
    title: 'Maths exam (2 hours)',
    dueDate: null,
    dueTime: '16:00',
  });
});

test.each([
  ['America/New_York', 'EST', '2027-03-19', '23:59'],
  ['America/Chicago', 'EST', '2027-03-19', '22:59'],
  ['America/New_York', 'Pacific', '2027-03-20', '02:59'],
  ['America/Chicago', '(Eastern Time)', '2027-03-19', '22:59'],
  ['America/Phoenix', 'MST', '2027-03-19', '23:59'],
  ['America/New_York', 'PT', '2027-03-20', '02:59'],
])('in %s, reads 11:59 PM %s on the local clock', (timeZone, abbreviation, dueDate, dueTime) => {
  setTimeZone(timeZone);
  expect(parseLine(`Maths essay due Mar 19 at 11:59 PM ${abbreviation}`)).toMatchObject({
    title: 'Maths essay',
    dueDate,
    dueTime,
  });
});

test.each([
  ['Maths midterm 3/24', '03-24'],
  ['Maths simplify 3/4', '03-04'],
  ['Spanish poem for March 8', '03-08'],
  ['Read Friday Night Lights', '03-12'],
  ['Design Casual Friday poster', '03-12'],
  ['Notes on Black Friday', '03-12'],
  ['Art of War by Sun Tzu', '03-14'],
  ["revise for tomorrow's test", '03-11'],
  ['draft mon, final fri', '03-12'],
  ['essay thurs or fri', '03-12'],
  ['essay the following monday', '03-15'],
  ['test w/c 22 march', '03-22'],
  ['exams Mar 16-18', '03-16'],
  ['essay due friday of week 9', '03-12'],
  ['essay due monday after easter', '03-15'],
  ['essay due in a week or two', '03-17'],
  ['essay due friday in april', '03-12'],
  ['spanish wednesday addams character study', '03-17'],
  ['history d day 6 june essay', '06-06'],
  ['spanish speech week on friday', '03-19'],
  ['Maths sheet assigned today', '03-10'],
])('suggests the date in "%s" without taking it', (title, monthAndDay) => {
  expect(parseLine(title)).toMatchObject({
    title,
    dueDate: null,
    dueTime: null,
    suggestedDate: `2027-${monthAndDay}`,
  });
});

test.each([
  ['Ratios 2:30 fri', '14:30'],
  ['Quiz due mon 9a', '09:00'],
  ['ethics form 1400 friday', '14:00'],
  ['Spanish mock 9.30 on the 22nd', '09:30'],
  ['Maths worksheet 3.10 tomorrow', '15:10'],
  ['Maths test at 9 in room 4 friday', '09:00'],
])('suggests the time in "%s" without taking it', (text, suggestedTime) => {
  expect(parseLine(text)).toMatchObject({ dueTime: null, suggestedTime });
});

test('a labelled section number is not a time', () => {
  expect(parseLine('Maths ex 4.10 tomorrow')).toMatchObject({ dueTime: null, suggestedTime: null });
});

test.each([
  ['10:00', '2027-03-10'],
  ['14:59', '2027-03-10'],
  ['15:00', '2027-03-17'],
  ['16:00', '2027-03-17'],
])('"wed" typed on Wednesday at %s is %s', (time, dueDate) => {
  expect(parseLine('Maths sheet wed', { now: getLocalDate(`2027-03-10T${time}`) })).toMatchObject({
    dueDate,
  });
});

test('an impossible year gives no date', () => {
  expect(parseLine('Maths exam 4/5/0227')).toMatchObject({ dueDate: null, suggestedDate: null });
});

test.each([
  ['chem lab fri', 'chemistry'],
  ['revise for chem', 'chemistry'],
  ['calculus set 4', 'calculus ii'],
  ['cs101 quiz', 'cs 101'],
  ['math p3', 'maths'],
  ['span 8.4 practice', 'spanish'],
  ['Finish his poster', null],
  ['re-read chapter 3', null],
])('the subject of "%s" is %s', (text, subjectId) => {
  expect(parseLine(text)).toMatchObject({ subjectId });
});

test.each([
  ['History test castles tues', 'assessment'],
  ['Test for Spanish mon', 'assessment'],
  ['Spanish test #2 fri', 'assessment'],
  ['Chemistry final May 12', 'exam'],
  ['Spanish mid-term fri', 'exam'],
  ['Chemistry mock 22 march', 'exam'],
  ['Maths exam questions for fri', null],
  ['Maths past exam paper mon', null],
  ['History final draft fri', null],
  ['History mock trial fri', null],
  ['Chemistry test corrections', null],
  ['Build and test the circuit', null],
])('the type of "%s" is %s', (text, type) => {
  expect(parseLine(text)).toMatchObject({ type });
});

test.each([
  ['every wednesday', '03-17', { frequency: 'weekly', weekdays: [3], endDate: null }],
  ['on fridays', '03-12', { frequency: 'weekly', weekdays: [5] }],
  ['fri every week', '03-12', { frequency: 'weekly', weekdays: [5] }],
  ['every mon and thu at 9 until May 6', '03-11', { weekdays: [1, 4], endDate: '2027-05-06' }],
  ['every other friday starting 19 march', '03-19', { frequency: 'fortnightly', weekdays: [5] }],
])('reads the repeat "%s"', (phrase, monthAndDay, repeat) => {
  expect(parseLine(`Spanish vocab ${phrase}`)).toMatchObject({
    title: 'Spanish vocab',
    dueDate: `2027-${monthAndDay}`,
    repeat,
  });
});

test('a repeat that contradicts the deadline stays in the title', () => {
  expect(parseLine('Practise piano every monday fri')).toMatchObject({
    title: 'Practise piano every monday',
    dueDate: '2027-03-12',
    repeat: null,
  });
});

describe('with Maths lessons on Monday and Thursday', () => {
  const options = { subjects: [buildSubject({ lessonDays: { even: [1, 4], odd: [1, 4] } })] };

  test.each([
    ['Maths p42', '2027-03-11'],
    ['Maths p42 next lesson', '2027-03-11'],
    ['Maths p42 for next class', '2027-03-11'],
    ['Maths p42 (before the next lecture)', '2027-03-11'],
    ['Maths p42 lesson after next', '2027-03-15'],
    ['Maths p42 for next lesson (thurs)', '2027-03-11'],
    ['Maths p42 fri', '2027-03-12'],
  ])('"%s" is due on %s', (text, dueDate) => {
    expect(parseLine(text, options)).toMatchObject({ title: 'Maths p42', dueDate });
  });

  test.each([
    'Maths in the 19th century',
    'Maths 2nd sheet',
    'Maths revise for 20 minutes',
    'Maths nov 2022 paper 1',
    'Maths week 8 worksheet',
    'Maths census of 6 june 1841',
  ])('"%s" defaults to the next lesson', (text) => {
    expect(parseLine(text, options).dueDate).toBe('2027-03-11');
  });

  test('on a lesson day, the next lesson is the following one', () => {
    const now = getLocalDate('2027-03-11T09:00');
    expect(parseLine('Maths p42', { ...options, now }).dueDate).toBe('2027-03-15');
  });

  test.each([
    'Maths midterm 3/24',
    'Maths exam 4/5/0227',
    'Maths exam 4pm',
    'Maths project after half term',
    'Maths sheet by 20.03',
    'Maths sheet for the 20',
    'Maths test 20th bring a ruler',
    'Maths project 2wks',
    'Maths test in 3 hrs',
    'Maths quiz th',
    'Maths essay 19 march 2026',
    'Maths essay 19 march 1500',
    'Maths essay week 8',
  ])('"%s" does not default to the next lesson', (text) => {
    expect(parseLine(text, options).dueDate).toBeNull();
  });
});

test('a line over the limit is not parsed', () => {
  expect(parseLine('Maths due fri '.repeat(100_000))).toMatchObject({ subjectId: null, dueDate: null });
});

test('any mixture of date words gives a valid date and time, or none', () => {
  const words =
    'essay due by on at next every week fri sun tonight night March 31 Feb 29 12 0 24:00 11:59 3/19 9/9/9999 5pm 13pm 1st EST ( ) - !';
  const line = fc.array(fc.constantFrom(...words.split(' ')), { maxLength: 8 });
  fc.assert(
    fc.property(line, (lineWords) => {
      const { dueDate, dueTime } = parseLine(lineWords.join(' '));
      expect(dateSchema.nullable().safeParse(dueDate).success).toBe(true);
      expect(timeSchema.nullable().safeParse(dueTime).success).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test('"this weekend" on a Sunday is that day', () => {
  expect(parseLine('Maths sheet due this weekend', { now: getLocalDate('2027-03-14T10:00') }).dueDate).toBe(
    '2027-03-14',
  );
});
