import { EMPTY_FILTER, filterAssignments, widenFilter } from '@/domain/assignments/filtering';
import { searchAssignments } from '@/domain/assignments/search';
import { createFormatter } from '@/formatting/formatter';
import { createRowLabels } from '@/formatting/listDescriptions';

import { buildAssignment, buildSubjects, getLocalDate } from '../support/builders';

const ASSIGNMENTS = [
  buildAssignment({ id: 'title', title: 'Résumé (draft)', status: 'completed', dueDate: '2027-03-10' }),
  buildAssignment({
    id: 'notes',
    notes: 'Ask about Søren’s PROOF, pages 4–6',
    type: 'exam',
    dueDate: '2027-04-19',
  }),
  buildAssignment({
    id: 'step',
    steps: [{ id: '1', title: 'Proofread Ohms law', done: false }],
    dueTime: '17:30',
  }),
  buildAssignment({ id: 'subject', subjectId: 'français', dueDate: '2027-03-11' }),
];

const listIds = (rows) => rows.map(({ id }) => id);
const getNow = () => getLocalDate().getTime();

test.each([
  [{ type: 'exam' }, ['notes']],
  [{ subjectId: 'français' }, ['subject']],
  [{ subjectId: 'français', type: 'exam' }, []],
  [{ isUpNext: true }, ['subject']],
  [{ isUpNext: true, subjectId: 'maths' }, []],
])('the filter %j matches %j', (filter, expectedIds) => {
  expect(listIds(filterAssignments(ASSIGNMENTS, { ...EMPTY_FILTER, ...filter }, getNow()))).toEqual(
    expectedIds,
  );
});

test('widening a filter drops only the conditions that exclude the assignment', () => {
  const filter = { isUpNext: true, subjectId: 'maths', type: 'exam' };
  expect(widenFilter(filter, buildAssignment(), getNow())).toEqual({ ...EMPTY_FILTER, subjectId: 'maths' });
});

test.each([
  ['RESUME', ['title']],
  ['(draft', ['title']],
  ["soren's", ['notes']],
  ['sorens', ['notes']],
  ['4-6', ['notes']],
  ['ohm’s', ['step']],
  ['ohm´s', ['step']],
  ['próof', ['notes', 'step']],
  [' algebra  francais ', ['subject']],
  ['maths exam', ['notes']],
  ['maths ex', ['notes']],
  ['Maths · Exam · Mon 19 Apr', ['notes']],
  ['Fri 12 Mar, 17:30', ['step']],
  ['friday', ['step']],
  ['tomorrow', ['subject']],
  ['sheet 1', []],
  ['work', []],
  ['null', []],
])('the query %j matches %j', (query, expectedIds) => {
  const formatter = createFormatter({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }, 2027);
  const labels = createRowLabels(buildSubjects('Maths', 'Français'), '2027-03-10', formatter);
  expect(listIds(searchAssignments(ASSIGNMENTS, query, labels))).toEqual(expectedIds);
});
