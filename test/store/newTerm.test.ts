import { toDraft } from '@/domain/assignments/draft';
import { createRepeat } from '@/domain/assignments/recurrence';
import { createNewTermSchema } from '@/domain/newTerm';
import { findSubjectByName, sortSubjects } from '@/domain/subjects';
import { describeSubject } from '@/formatting/describeSubject';

import { buildAssignment, buildMark, buildSubjects } from '../support/builders';
import { launchPhone } from '../support/FakePhone';
import { createVersion1Phone } from '../support/version1Store';

const DRAFT = {
  termLabel: '2026–27',
  choices: [
    { subjectId: 'maths', outcome: 'restart' },
    { subjectId: 'art', outcome: 'end' },
    { subjectId: 'french', outcome: 'continue' },
  ],
};

let phone;

beforeEach(async () => {
  const [maths, ...otherSubjects] = buildSubjects('Maths', 'Art', 'French');
  phone = await launchPhone({
    subjects: [
      {
        ...maths,
        color: '#F3C44B',
        note: 'Room 4',
        courses: ['MATH 120'],
        lessonDays: { even: [1], odd: [1] },
      },
      ...otherSubjects,
    ],
    assignments: [buildAssignment(), buildAssignment({ id: 'sketch', title: 'Sketch', subjectId: 'art' })],
    marks: [buildMark(), buildMark({ id: 'linked', assignmentId: 'algebra' })],
  });
});

/** Applies `workOutcome` to all work. */
function startNewTerm(workOutcome, draft = DRAFT) {
  phone.actions.startNewTerm(draft, new Map(phone.tables.assignments.map(({ id }) => [id, workOutcome])));
  return phone.waitUntilIdle();
}

const findNewMaths = () => findSubjectByName(phone.tables.subjects, 'Maths');
const listSubjectNames = () => sortSubjects(phone.tables.subjects).map(describeSubject);
const buildSecondDraft = (termLabel) => ({
  termLabel,
  choices: [{ subjectId: findNewMaths().id, outcome: 'restart' }],
});

test('subjects end, continue or restart in their place, also after an app restart', async () => {
  await startNewTerm('keep');
  await phone.restartApp();
  expect(listSubjectNames()).toEqual(['Maths', 'French', 'Maths (2026–27)', 'Art (2026–27)']);
});

test('a restarted subject inherits its colour and courses, but not its timetable', async () => {
  await startNewTerm('keep');
  const { color, courses, note, lessonDays } = findNewMaths();
  expect({ color, courses, note, lessonDays }).toEqual({
    color: '#F3C44B',
    courses: ['MATH 120'],
    note: null,
  });
});

test('kept work is unchanged', async () => {
  const { assignments } = phone.tables;
  await startNewTerm('keep');
  expect(phone.tables.assignments).toEqual(assignments);
});

test('the reminders of kept work carry the label', async () => {
  await startNewTerm('keep');
  expect(phone.pending.map(({ body }) => body).sort()).toEqual([
    'Art (2026–27) · tomorrow',
    'Maths (2026–27) · tomorrow',
  ]);
});

test('completed work stays in the archived subjects', async () => {
  await startNewTerm('complete');
  expect(phone.tables.assignments).toMatchObject([
    { subjectId: 'maths', status: 'completed' },
    { subjectId: 'art', status: 'completed' },
  ]);
});

test.each(['onTopOfIt', 'earlyBird', 'streak'])('completed work adds no progress to %s', async (key) => {
  await startNewTerm('complete');
  expect(phone.tables.achievements.find((row) => row.key === key).progress).toBe(0);
});

test('work moves only where its subject restarts', async () => {
  await startNewTerm('move');
  expect(phone.tables.assignments).toMatchObject([{ subjectId: findNewMaths().id }, { subjectId: 'art' }]);
});

test('only the marks of moved work move', async () => {
  await startNewTerm('move');
  expect(phone.tables.marks).toMatchObject([{ subjectId: 'maths' }, { subjectId: findNewMaths().id }]);
});

test('a moved series extends into the restarted subject', async () => {
  phone.actions.addAssignment({
    ...toDraft(buildAssignment()),
    repeat: createRepeat('weekly', '2027-03-12'),
  });
  await startNewTerm('move');
  const countBefore = phone.tables.assignments.length;
  phone.actions.extendSeries(phone.tables.assignments.at(-1).id);
  expect(phone.tables.assignments[countBefore].subjectId).toBe(findNewMaths().id);
});

test('deleting the open work keeps its marks', async () => {
  await startNewTerm('delete');
  expect(phone.tables).toMatchObject({ assignments: [], marks: [{ id: 'quiz' }, { id: 'linked' }] });
});

test('finished work is never deleted', async () => {
  phone.actions.toggleCompleted('sketch');
  await startNewTerm('delete');
  expect(phone.tables.assignments).toMatchObject([{ id: 'sketch' }]);
});

test.each(['complete', 'move', 'keep', 'delete'])(
  'one undo reverts "%s" on a version 1 store',
  async (workOutcome) => {
    phone = createVersion1Phone();
    await phone.launchApp();
    const { subjects, series, assignments, marks } = phone.tables;
    const choices = subjects.map(({ id }) => ({ subjectId: id, outcome: 'restart' }));
    await startNewTerm(workOutcome, { ...DRAFT, choices });
    expect(phone.tables.subjects).not.toEqual(subjects);
    phone.actions.undoLastAction();
    expect(phone.tables).toEqual({ ...phone.tables, subjects, series, assignments, marks });
  },
);

test('a second new term in the same year archives a second Maths', async () => {
  await startNewTerm('keep');
  await startNewTerm('keep', buildSecondDraft('2026–27 term 2'));
  expect(listSubjectNames()).toEqual([
    'Maths',
    'French',
    'Maths (2026–27 term 2)',
    'Maths (2026–27)',
    'Art (2026–27)',
  ]);
});

test.each([
  [' 2026–27 ', 'termLabelTaken'],
  [' ', 'termLabelRequired'],
  ['x'.repeat(21), 'termLabelTooLong'],
])('a second term labelled "%s" is refused', async (termLabel, message) => {
  await startNewTerm('keep');
  const { error } = createNewTermSchema(phone.tables.subjects).safeParse(buildSecondDraft(termLabel));
  expect(error.issues).toMatchObject([{ path: ['termLabel'], message }]);
});
