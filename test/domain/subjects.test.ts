import {
  createSubjectDraftSchema,
  deleteSubject,
  moveSubject,
  pickFreeColor,
  sortSubjects,
  toSubjectFields,
} from '@/domain/subjects';

import {
  buildAssignment,
  buildMark,
  buildSession,
  buildSubject,
  buildSubjects,
  buildTables,
} from '../support/builders';

test.each([
  [' maths ', 'nameTaken'],
  ['   ', 'nameRequired'],
  ['x'.repeat(41), 'nameTooLong'],
])('the name "%s" is refused', (name, message) => {
  const { error } = createSubjectDraftSchema([buildSubject()]).safeParse({
    name,
    color: '#4F9DDE',
    note: '',
    archived: false,
  });
  expect(error.issues).toMatchObject([{ message }]);
});

describe('with an archived Maths', () => {
  const subject = buildSubject({ id: 'old', archived: true, termLabel: '2025–26' });
  const draft = { name: 'Maths', color: '#4F9DDE', note: '', archived: false, termLabel: '2025–26' };
  const editSchema = createSubjectDraftSchema([subject, buildSubject()], { subject });

  test('a new Maths is accepted', () => {
    expect(createSubjectDraftSchema([subject]).safeParse(draft).success).toBe(true);
  });

  test('it can be saved beside an active Maths', () => {
    expect(editSchema.safeParse({ ...draft, archived: true }).success).toBe(true);
  });

  test('it cannot be unarchived beside an active Maths', () => {
    expect(editSchema.safeParse(draft).error.issues).toMatchObject([{ message: 'nameTakenSinceArchived' }]);
  });

  test('unarchiving removes its label', () => {
    expect(toSubjectFields(draft).termLabel).toBeUndefined();
  });

  test('its colour is free', () => {
    expect(pickFreeColor([subject], [subject.color, 'green'])).toBe(subject.color);
  });

  test('it sorts after active subjects and later terms', () => {
    const later = { ...subject, id: 'later', termLabel: '2026–27' };
    expect(sortSubjects([subject, later, buildSubject({ sortOrder: 5 })])).toMatchObject([
      { id: 'maths' },
      { id: 'later' },
      { id: 'old' },
    ]);
  });
});

test.each([
  ['', true],
  ['Room 4', false],
])('with an optional name left blank and the note "%s", validity is %s', (note, isValid) => {
  const draft = { name: ' ', color: '#4F9DDE', note, archived: false };
  expect(createSubjectDraftSchema([], { isNameOptional: true }).safeParse(draft).success).toBe(isValid);
});

test('the first unused colour is preselected', () => {
  expect(
    pickFreeColor(
      [buildSubject({ color: 'red' }), buildSubject({ color: 'blue' })],
      ['red', 'green', 'blue'],
    ),
  ).toBe('green');
});

test('moving a subject renumbers the order', () => {
  expect(moveSubject(buildSubjects('A', 'B', 'C'), 0, 2)).toMatchObject([
    { name: 'B', sortOrder: 0 },
    { name: 'C', sortOrder: 1 },
    { name: 'A', sortOrder: 2 },
  ]);
});

describe('deleting a subject', () => {
  const tables = buildTables({
    subjects: [buildSubject({ courses: ['MATH 120'] }), buildSubject({ id: 'art', name: 'Art' })],
    assignments: [buildAssignment()],
    marks: [buildMark(), buildMark({ id: 'other', subjectId: 'art', assignmentId: 'algebra' })],
    sessions: [buildSession({ subjectId: 'maths' })],
  });

  test('can delete its items, unlinking marks of other subjects', () => {
    expect(deleteSubject(tables, 'maths', null)).toMatchObject({
      assignments: [],
      marks: [{ id: 'other', assignmentId: null }],
    });
  });

  test('can move its items and remembered courses together', () => {
    expect(deleteSubject(tables, 'maths', 'art')).toMatchObject({
      subjects: [{ id: 'art', courses: ['MATH 120'] }],
      assignments: [{ subjectId: 'art' }],
      marks: [{ subjectId: 'art' }, { subjectId: 'art' }],
    });
  });

  test('keeps its focus sessions, untagged', () => {
    expect(deleteSubject(tables, 'maths', 'art').sessions).toMatchObject([{ subjectId: null }]);
  });
});
