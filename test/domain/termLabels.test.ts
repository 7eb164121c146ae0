import { suggestTermLabel } from '@/domain/termLabels';

import { buildAssignment, buildSubject, buildTables, getLocalDate } from '../support/builders';

function suggestLabel(createdOn, dueDate, today, usedLabels = []) {
  const tables = buildTables({
    subjects: [
      buildSubject({ createdAt: `${createdOn}T10:00:00.000Z` }),
      ...usedLabels.map((termLabel) => buildSubject({ id: termLabel, archived: true, termLabel })),
    ],
    assignments: [buildAssignment({ dueDate })],
  });
  return suggestTermLabel(
    tables,
    getLocalDate(`${today}T12:00`).getTime(),
    (period, number) => `${period} #${number}`,
  );
}

test.each([
  ['2026-09-01', '2027-06-10', '2027-09-06', '2026–27'],
  ['2027-03-01', '2027-06-10', '2027-09-06', '2026–27'],
  ['2026-09-01', '2027-09-01', '2027-09-06', '2026–27'],
  ['2026-09-01', '2026-12-10', '2027-01-09', '2026–27'],
  ['2026-09-01', '2028-05-10', '2027-09-06', '2026–27'],
  ['2026-02-02', '2026-11-20', '2027-01-30', '2026'],
  ['2025-09-01', '2027-06-10', '2027-09-06', '2025–27'],
])('a subject from %s with work due %s is labelled, on %s, %s', (createdOn, dueDate, today, label) => {
  expect(suggestLabel(createdOn, dueDate, today)).toBe(label);
});

test('later terms of the same year are numbered', () => {
  expect(suggestLabel('2027-03-01', '2027-06-10', '2027-09-06', ['2026–27', '2026–27 #2'])).toBe(
    '2026–27 #3',
  );
});

test('the label leaves out the earlier term of a continued subject', () => {
  const tables = buildTables({
    subjects: [
      buildSubject({ id: 'art', name: 'Art', createdAt: '2026-09-01T10:00:00.000Z' }),
      buildSubject({ id: 'archived', archived: true, termLabel: '2026–27' }),
      buildSubject({ createdAt: '2027-09-06T10:00:00.000Z' }),
    ],
    assignments: [buildAssignment({ dueDate: '2028-06-10' })],
  });
  expect(suggestTermLabel(tables, getLocalDate('2028-09-04T12:00').getTime(), String)).toBe('2027–28');
});
