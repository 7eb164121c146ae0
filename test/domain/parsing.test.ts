import { findDates } from '@/domain/parsing/findDates';
import { matchSubject } from '@/domain/parsing/matchSubject';

import { buildSubjects, getLocalDate } from '../support/builders';

describe('findDates', () => {
  const findInText = (text) => findDates(text, { now: getLocalDate(), dayFirst: false });

  test('a span covers the due word and the weekday', () => {
    expect(findInText('Essay due Fri, Mar 19 (20%)')).toMatchObject([
      { start: 6, end: 21, hasDueWord: true },
    ]);
  });

  test('reports only the parts that were written', () => {
    expect(findInText('March 18th & 25th').map(({ written }) => written)).toEqual([
      { year: null, month: 3, day: 18, weekday: null },
      { year: null, month: null, day: 25, weekday: null },
    ]);
  });

  test.each([
    ['04/05/2027', { date: '2027-04-05', alternativeDate: '2027-05-04', isDayFirst: false }],
    ['22/05/2027', { date: '2027-05-22', alternativeDate: null, isDayFirst: true }],
    ['Tuesday 04/05/2027', { date: '2027-05-04', alternativeDate: null, isDayFirst: true }],
  ])('reports the order in which it read "%s"', (text, expected) => {
    expect(findInText(text)).toMatchObject([expected]);
  });

  test.each(['HW 2 Mar 9 Mar 16', '9 Mar 16 Mar'])('pairs each day with its month in "%s"', (text) => {
    expect(findInText(text).map(({ date }) => date)).toEqual(['2027-03-09', '2027-03-16']);
  });

  test.each(['pages 10-12', 'section 3.12', 'exercise 1.2.10', '19th century', 'SAT practice'])(
    'finds nothing in "%s"',
    (text) => {
      expect(findInText(text)).toEqual([]);
    },
  );
});

describe('matchSubject', () => {
  const subjects = buildSubjects(
    'Algebra 2',
    'AP Biology',
    'AP US History',
    'Calculus I',
    'Calculus II',
    'CHEM 101',
    'English Literature',
    'English Language',
    'Graphics',
    'IT',
    'Modern Studies',
    'Physics',
    'Physical Education',
    'Thermodynamics',
  );

  test.each([
    ['bio poster', 'AP Biology'],
    ['algebra 3.4 worksheet', 'Algebra 2'],
    ['APUSH ch 7', 'AP US History'],
    ['englit flashcards', 'English Literature'],
    ['calc 2 set', 'Calculus II'],
    ['chemistry lab', 'CHEM 101'],
    ['eng lit essay', 'English Literature'],
    ['phys sheet', 'Physics'],
    ['bring PE kit', 'Physical Education'],
    ['IT spreadsheet', 'IT'],
    ['thermo quiz', 'Thermodynamics'],
  ])('"%s" names %s', (text, name) => {
    expect(matchSubject(text, subjects)?.name).toBe(name);
  });

  test.each([
    'calculus set',
    'english essay',
    'CHEM 102 lab',
    'graph the results',
    'finish it',
    'most of the book',
    'biography of Darwin',
  ])('"%s" names no single subject', (text) => {
    expect(matchSubject(text, subjects)).toBeUndefined();
  });
});
