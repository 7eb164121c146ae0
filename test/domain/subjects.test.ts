import { createSubjectDraftSchema, deleteSubject, moveSubject, pickFreeColor } from '@/domain/subjects';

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
