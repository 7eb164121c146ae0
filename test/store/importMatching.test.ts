import { readFileSync } from 'node:fs';

import { buildAssignment, buildCalendar, buildSubject, buildSubjects } from '../support/builders';
import { launchPhone, launchWithAssignment } from '../support/FakePhone';
import { confirmReview, importCalendar, readCalendarFixture, reviewCalendar } from '../support/imports';

const CANVAS_TEXT = readCalendarFixture('canvas');

/** Each event is `[uid, title, start, course, ...lines]`. */
function buildFile(...events) {
  return buildCalendar(
    'Moodle',
    events.map(([uid, title, start, course = 'Maths', ...lines]) => [
      `UID:${uid}`,
      `SUMMARY:${title} is due`,
      `DTSTART:${start}`,
      `CATEGORIES:${course}`,
      ...lines,
    ]),
  );
}

const listWork = ({ tables }) =>
  tables.assignments.map(({ title, dueDate }) => `${title} ${dueDate.slice(5)}`).sort();
const listSubjectNames = ({ tables }) => tables.subjects.map(({ name }) => name);

async function importFiles(...texts) {
  const phone = await launchPhone();
  for (const text of texts) await importCalendar(phone, text);
  return phone;
}

describe('typed work', () => {
  test.each(['CHEM 101', 'Chemistry'])('under %s is linked, and moves with a newer file', async (name) => {
    const phone = await launchPhone({
      subjects: [buildSubject({ id: 'chem', name })],
      assignments: [buildAssignment({ subjectId: 'chem', title: 'Lab report', dueDate: '2027-03-18' })],
    });
    await importCalendar(phone, CANVAS_TEXT);
    await importCalendar(phone, CANVAS_TEXT.replaceAll('20270318', '20270325'));
    expect(listWork(phone)).toEqual(['Lab report 03-25', 'Problem set 4 (part b) 03-16']);
  });

  test.each(['Problem set 4 (part b)', 'maths problem set 4, part B'])(
    '"%s" is matched in the chosen subject',
    async (title) => {
      const phone = await launchWithAssignment({ title, dueDate: '2027-03-16' });
      await importCalendar(phone, CANVAS_TEXT, { subjectId: 'maths' });
      expect(listWork(phone)).toEqual(['Lab report 03-18', `${title} 03-16`]);
    },
  );

  test.each([
    ['20270312T100000', 'moved'],
    ['20270313T000000', 'moved'],
    ['20270312T170000', 'stored'],
    ['20270312', 'stored'],
    ['20270319T170000', 'new'],
  ])('due on the 12th at 17:00 makes an event at %s %s', async (start, status) => {
    const phone = await launchWithAssignment({ dueTime: '17:00' });
    expect((await reviewCalendar(phone, buildFile([1, 'Algebra sheet', start]))).items).toMatchObject([
      { status },
    ]);
  });

  test('keeps its time if the move is unticked, and is not asked about again', async () => {
    const phone = await launchWithAssignment({ dueTime: '17:00' });
    const text = buildFile([1, 'Algebra sheet', '20270312T100000']);
    confirmReview(phone, await reviewCalendar(phone, text), { isSelected: () => false });
    await importCalendar(phone, text);
    expect(phone.tables.assignments).toMatchObject([{ dueTime: '17:00' }]);
  });

  test('of another subject is not matched', async () => {
    const phone = await launchWithAssignment();
    await importCalendar(phone, buildFile([1, 'Algebra sheet', '20270312', 'Physics']));
    expect(phone.tables.assignments).toHaveLength(2);
  });
});

describe('UIDs', () => {
  const essay = [1, 'Essay', '20270315'];

  test.each([
    ['20270322', 'Quiz 03-22'],
    ['20270324', 'Quiz 03-24'],
  ])('of two events with one UID, the one that leaves the file stays (other due %s)', async (start, quiz) => {
    const phone = await importFiles(buildFile(essay, [1, 'Quiz', '20270322']), buildFile([1, 'Quiz', start]));
    expect(listWork(phone)).toEqual(['Essay 03-15', quiz]);
  });

  test('an event that starts to share a UID is added', async () => {
    const phone = await importFiles(buildFile(essay), buildFile([1, 'Quiz', '20270312'], essay));
    expect(listWork(phone)).toEqual(['Essay 03-15', 'Quiz 03-12']);
  });

  test('when every UID changes, a changed date is a move', async () => {
    const phone = await importFiles(
      buildFile(essay, [2, 'Quiz', '20270322']),
      buildFile([3, 'Essay', '20270315'], [4, 'Quiz', '20270412']),
    );
    expect(listWork(phone)).toEqual(['Essay 03-15', 'Quiz 04-12']);
  });

  test('an event that is renamed and moved is a move', async () => {
    const phone = await importFiles(buildFile(essay), buildFile([1, 'Long essay', '20270322']));
    expect(listWork(phone)).toEqual(['Essay 03-22']);
  });

  test('an unrelated event that reuses a UID moves nothing', async () => {
    const phone = await importFiles(buildFile(essay), buildFile([1, 'Quiz', '20270322']));
    expect(listWork(phone)).toEqual(['Essay 03-15', 'Quiz 03-22']);
  });

  test('past work that left the export is not moved to new work of the same title', async () => {
    const phone = await importFiles(buildFile(essay));
    await phone.advanceTo('2027-03-17T10:00');
    await importCalendar(phone, buildFile([2, 'Essay', '20270322']));
    expect(listWork(phone)).toEqual(['Essay 03-15', 'Essay 03-22']);
  });

  test('an inferred move can be added as separate work', async () => {
    const phone = await importFiles(buildFile(essay));
    await importCalendar(phone, buildFile([2, 'Essay', '20270322']), {
      corrections: { 0: { isSeparate: true } },
    });
    expect(listWork(phone)).toEqual(['Essay 03-15', 'Essay 03-22']);
  });

  test('older files do not move a deadline back', async () => {
    const phone = await importFiles(
      buildFile([1, 'Essay', '20270322', 'Maths', 'SEQUENCE:3']),
      buildFile([1, 'Essay', '20270315', 'Maths', 'SEQUENCE:1']),
      buildFile([1, 'Essay', '20270317', 'Maths', 'SEQUENCE:2']),
    );
    expect(listWork(phone)).toEqual(['Essay 03-22']);
  });

  test('work that version 1.0 imported is moved by a newer file', async () => {
    const phone = await launchPhone();
    await phone.importBackup(readFileSync('test/fixtures/backup-v1.json'));
    const { id } = phone.tables.assignments.find(({ calendarSource }) => calendarSource);
    const text = buildCalendar('x', [
      ['UID:event-assignment-1', 'SUMMARY:Any title [MATH 120]', 'DTSTART:20270325T140000Z'],
    ]);
    expect((await reviewCalendar(phone, text)).items).toMatchObject([
      { status: 'moved', match: { assignment: { id } } },
    ]);
  });
});

describe('a deadline that leaves the file', () => {
  const events = [
    [1, 'Essay', '20270315'],
    [2, 'Quiz', '20270322'],
    [3, 'Poster', '20270312', 'Art'],
  ];
  const listCancelledTitles = async (text) =>
    (await reviewCalendar(await importFiles(buildFile(...events)), text)).cancellations.map(
      ({ assignment }) => assignment.title,
    );

  test('is reported if the file covers its course and date', async () => {
    expect(await listCancelledTitles(buildFile(events[1]))).toEqual(['Essay']);
  });

  test('is not reported if the file ends earlier', async () => {
    expect(await listCancelledTitles(buildFile(events[0]))).toEqual([]);
  });
});

describe('courses', () => {
  const START = 'Introduction to Experimental Methods in';

  describe.each([
    [
      [
        'Organic Chemistry with Laboratory Work (Spring 2027)',
        'Molecular Biology with Laboratory Work (Spring 2027)',
      ],
      [/^Organic Chemistry/, /^Molecular Biology/],
    ],
    [
      [`${START} Physics`, `${START} Psychology`],
      [/Physics$/, /Psychology$/],
    ],
  ])('%j', (courses, namePatterns) => {
    const events = courses.map((course, index) => [index, 'Lab report', `2027032${index}`, course]);

    test('get telling names', async () => {
      const phone = await importFiles(buildFile(...events));
      expect(listSubjectNames(phone).slice(1)).toEqual(
        namePatterns.map((pattern) => expect.stringMatching(pattern)),
      );
    });

    test('stay apart when they come in two files', async () => {
      const phone = await importFiles(...events.map((event) => buildFile(event)));
      expect(new Set(phone.tables.assignments.map(({ subjectId }) => subjectId)).size).toBe(2);
    });
  });

  test.each(['20270315', '20270322'])(
    'two in one subject each keep their own work (second due %s)',
    async (start) => {
      const phone = await launchPhone();
      await importCalendar(phone, buildFile([1, 'Lab report', '20270315', 'MATH 120']), {
        subjectId: 'maths',
      });
      await importCalendar(phone, buildFile([2, 'Lab report', start, 'MATH 220']), { subjectId: 'maths' });
      expect(phone.tables.assignments).toHaveLength(2);
    },
  );

  test('an active subject wins over the archived one that remembers the course', async () => {
    const phone = await launchPhone({
      subjects: [buildSubject({ id: 'old', archived: true, courses: ['Maths'] }), buildSubject()],
    });
    await importCalendar(phone, buildFile([1, 'Essay', '20270315']));
    expect(phone.tables.assignments).toMatchObject([{ subjectId: 'maths' }]);
  });

  describe('missing from the file', () => {
    const text = buildCalendar(
      'Blackboard',
      ['Biology lab', 'History essay'].map((title) => [
        `UID:GradableItem-${title}`,
        `SUMMARY:${title}`,
        'DTSTART:20270319',
      ]),
    );
    const subjects = buildSubjects('Maths', 'Biology', 'History');

    test('are taken from each title', async () => {
      const phone = await launchPhone({ subjects });
      await importCalendar(phone, text);
      expect(phone.tables.assignments).toMatchObject([{ subjectId: 'biology' }, { subjectId: 'history' }]);
    });

    test('can be corrected for one item', async () => {
      const phone = await launchPhone({ subjects });
      await importCalendar(phone, text, { corrections: { 0: { target: { subjectId: 'maths' } } } });
      expect(phone.tables.assignments).toMatchObject([{ subjectId: 'maths' }, { subjectId: 'history' }]);
    });
  });
});
