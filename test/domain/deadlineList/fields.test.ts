import { MAX_LIST_LENGTH, parseDeadlineList } from '@/domain/deadlineList/parseDeadlineList';
import { describeFileError } from '@/formatting/descriptions';

import { listField, readList, SUBJECTS, summarizeList } from '../../support/deadlineLists';

function listSubjectNames(text, options) {
  return listField('subjectId', text, options).map(
    (id) => SUBJECTS.find((subject) => subject.id === id)?.name,
  );
}

function getErrorMessage(text) {
  try {
    return readList(text);
  } catch (error) {
    return describeFileError(error);
  }
}

test('returns an array of deadlines', () => {
  const options = { now: new Date(2027, 2, 10, 16), subjects: [], dayFirst: false };
  expect(parseDeadlineList('Essay due Mar 19 at 5pm', options)).toMatchObject([
    { title: 'Essay', dueDate: '2027-03-19', dueTime: '17:00', isDeadline: true },
  ]);
});

describe('the time', () => {
  test.each([
    [
      'comes from a rule unless the row has one',
      'Everything is due at 2pm.⏎Sheet 1: Tuesday 3/16⏎Sheet 2: Tuesday 3/23 (by 5pm)',
      ['14:00', '17:00'],
    ],
    ['comes from a rule below the list', 'Sheet 1: Mar 16⏎All deadlines are at noon.', ['12:00']],
    [
      'comes from the nearest heading',
      'Essays (due 9am)⏎Castles: Mar 16⏎Labs (due 5pm)⏎Prisms: Mar 18',
      ['09:00', '17:00'],
    ],
    ['comes from an ISO timestamp', 'Essay→2027-03-16T17:00', ['17:00']],
    ['comes from the header', 'Task→Due (4pm)⏎Sheet 1→Mar 16', ['16:00']],
    ['comes from its own column', 'Exam→Date→Time⏎Paper 1→Mar 16→13:30', ['13:30']],
    ['of a rule does not apply to an exam', 'All work is due at 11:59pm.⏎Midterm: Mar 18', [null]],
    ['of a remark is not taken', 'Essay due Mar 22 (help session Mar 19 at 4pm)', [null]],
  ])('%s', (_, text, expected) => {
    expect(listField('dueTime', text)).toEqual(expected);
  });

  test('is converted from a written zone', () => {
    setTimeZone('Europe/Berlin');
    expect(summarizeList('Essay due Mar 19, 23:30 UTC')).toEqual(['Essay @ 03-20 00:30']);
  });
});

describe('a missing year', () => {
  test.each([
    [
      'is the next only after New Year',
      '2026-11-10',
      'Draft - Dec 3⏎Essay - Jan 14⏎Quiz 1 - Nov 30',
      ['2026-12-03', '2027-01-14', '2026-11-30'],
    ],
    [
      'leaves the start of the term in the past',
      '2027-03-10',
      'A: Jan 12⏎B: Feb 9⏎C: Apr 6',
      ['2027-01-12', '2027-02-09', '2027-04-06'],
    ],
    ['covers a school year from its start', '2026-09-05', 'A: Oct 1⏎B: Jun 15', ['2026-10-01', '2027-06-15']],
    [
      'covers a school year from its end',
      '2027-05-10',
      'A: Sep 20⏎B: Jan 14⏎C: Jun 15',
      ['2026-09-20', '2027-01-14', '2027-06-15'],
    ],
    ['can be a leap year', '2028-04-01', 'A: Feb 29', ['2028-02-29']],
  ])('%s', (_, today, text, expected) => {
    expect(listField('dueDate', text, { today })).toEqual(expected);
  });
});

describe('the order of day and month', () => {
  test('is settled for all rows by one', () => {
    const text = 'Work→Course→Due⏎Quiz→CS 101→04/05/2027⏎Sheet→Maths→22/05/2027';
    expect(summarizeList(text)).toEqual(['Quiz @ 05-04', 'Sheet @ 05-22']);
  });

  test.each([
    [false, '2027-04-05'],
    [true, '2027-05-04'],
  ])('is otherwise that of dayFirst=%s', (dayFirst, expected) => {
    expect(listField('dueDate', 'Quiz: 4/5', { dayFirst })).toEqual([expected]);
  });

  test('unticks a row that contradicts the others', () => {
    expect(listField('isDeadline', 'Sheet 1: 3/16⏎Sheet 2: 3/23⏎Sheet 3: 30/3')).toEqual([true, true, false]);
  });

  test('does not make a date of a fraction among named months', () => {
    expect(summarizeList('Finish questions 1/2 by Mar 16')).toEqual(['Finish questions 1/2 @ 03-16']);
  });
});

describe('the subject', () => {
  test.each([
    ['a course column', 'Work→Course→Due⏎Quiz→CS 101→04/05/2027⏎Sheet→Maths→22/05/2027'],
    ['a cell without a header', 'CS 101→Quiz→May 4⏎Maths→Sheet→May 22'],
    ['the title', 'cs101 quiz May 4⏎Maths sheet May 22'],
    ['a heading', 'CS 101⏎History of computing quiz: May 4⏎Maths⏎Sheet: May 22'],
    ['a heading above dates', 'CS 101⏎May 4: Quiz⏎⏎Maths⏎May 22: Sheet'],
    ['a line below the title', 'Quiz⏎CS 101⏎Due May 4⏎Sheet⏎Maths⏎Due May 22'],
  ])('comes from %s', (_, text) => {
    expect(listSubjectNames(text)).toEqual(['CS 101', 'Maths']);
  });

  test('is never an archived one', () => {
    const subjects = SUBJECTS.map((subject) => ({ ...subject, archived: true }));
    expect(listField('subjectId', 'Maths sheet May 22', { subjects })).toEqual([null]);
  });

  test('leaves an unknown course as text', () => {
    expect(readList('Work→Course→Due⏎History of jazz→Music→May 4').deadlines).toMatchObject([
      { subjectId: null, course: 'Music' },
    ]);
  });
});

describe('the notes', () => {
  test('hold a remark', () => {
    expect(readList('Sheet 4, due Monday Mar 22, 2027 (no lesson on Mar 19)').deadlines).toMatchObject([
      { title: 'Sheet 4', dueDate: '2027-03-22', isDeadline: true, notes: 'no lesson on Mar 19' },
    ]);
  });

  test('hold the other cells of the row', () => {
    expect(listField('notes', 'Task→Due→Weight→Notes⏎Essay→Mar 16→20%→Two pages')).toEqual([
      '20%\nTwo pages',
    ]);
  });
});

describe('identity', () => {
  test('lists a repeated deadline once', () => {
    expect(summarizeList('Essay due Mar 16⏎Key dates⏎essay: March 16 at 5pm')).toEqual([
      'Essay @ 03-16 17:00',
    ]);
  });

  test('keeps the source key when a date moves', () => {
    expect(listField('sourceKey', 'Essay: Mar 23')).toEqual(listField('sourceKey', 'Essay: Mar 16'));
  });

  test('gives equal titles different source keys', () => {
    expect(new Set(listField('sourceKey', 'Quiz: Mar 16⏎Quiz: Mar 23')).size).toBe(2);
  });
});

describe('unread lines', () => {
  test.each([
    ['include undated work', 'Mar 16: Essay⏎Final exam: TBA⏎Mar 23: Poster', ['Final exam: TBA']],
    ['include an undated table row', 'Task→Due⏎Essay→Mar 16⏎Poster→Week 12', ['Poster Week 12']],
    ['include a day that does not exist', 'Essay: Mar 16⏎Poster: Apr 31', ['Poster: Apr 31']],
    [
      'include a sentence of header words',
      'Essay: Mar 16⏎Homework due each week',
      ['Homework due each week'],
    ],
    [
      'include a link with a date in it',
      'Essay: Mar 16⏎See files/2027-03-01-essay',
      ['See files/2027-03-01-essay'],
    ],
    ['include work that is only set', 'Essay: Mar 16⏎Poster out Mar 18', ['Poster out Mar 18']],
    [
      'leave out what gave a title, a subject or a time',
      'All due at 2pm⏎Maths⏎Sheet: Mar 16⏎Essay⏎Due Mar 18',
      [],
    ],
  ])('%s', (_, text, expected) => {
    expect(readList(text).unreadLines).toEqual(expected);
  });
});

describe('refusal', () => {
  test.each(['', 'Essay⏎Poster', 'Task→Due⏎Essay→soon'])('names the lack of dates in %j', (text) => {
    expect(getErrorMessage(text)).toContain('no dates');
  });

  test('names the length limit', () => {
    expect(getErrorMessage('Essay Mar 16'.padEnd(MAX_LIST_LENGTH + 1))).toContain('50,000 characters');
  });

  test('spares text of exactly the limit', () => {
    expect(summarizeList('Essay Mar 16'.padEnd(MAX_LIST_LENGTH))).toEqual(['Essay @ 03-16']);
  });
});
