import { summarizeDays } from '@/domain/assignments/daySummary';

import { buildAssignment, buildSubjects, getLocalDate } from '../support/builders';

const COMPLETED = { status: 'completed' };

function summarizeToday(fieldsOfRows) {
  const assignments = fieldsOfRows.map((fields) => buildAssignment({ dueDate: '2027-03-10', ...fields }));
  return summarizeDays(assignments, buildSubjects('Maths', 'Art'), getLocalDate().getTime()).get(
    '2027-03-10',
  );
}

test.each([
  [[{}, COMPLETED], 'open'],
  [[{}, { dueTime: '09:59' }], 'late'],
  [[{ dueTime: '09:59', ...COMPLETED }], 'done'],
])('at 10:00, a day with %j is %s', (fieldsOfRows, expectedStatus) => {
  expect(summarizeToday(fieldsOfRows).status).toBe(expectedStatus);
});

test('each subject is listed once, those with open work first', () => {
  expect(
    summarizeToday([COMPLETED, { subjectId: 'art' }, { subjectId: 'art', ...COMPLETED }]).subjects,
  ).toMatchObject([
    { subject: { name: 'Art' }, hasOpenWork: true },
    { subject: { name: 'Maths' }, hasOpenWork: false },
  ]);
});
