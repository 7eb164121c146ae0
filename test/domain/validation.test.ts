import * as fc from 'fast-check';

import { assertValidChange, parseTables } from '@/domain/validation';

import {
  buildAssignment,
  buildAssignments,
  buildMark,
  buildSubjects,
  buildTables,
} from '../support/builders';

const VALID_TABLES = buildTables({
  subjects: buildSubjects('Maths', 'Art'),
  assignments: buildAssignments(3),
  marks: [buildMark({ assignmentId: 'item-1' })],
});

const assignmentArbitrary = fc
  .record({
    id: fc.constantFrom('item-1', 'item-2', 'new', 'other'),
    subjectId: fc.constantFrom('maths', 'art', 'missing'),
    title: fc.constantFrom('Essay', 'Poster', ''),
  })
  .map(buildAssignment);

const createSpliceArbitrary = (rows, rowArbitrary) =>
  fc
    .tuple(fc.nat(rows.length), fc.nat(2), fc.array(rowArbitrary, { maxLength: 2 }))
    .map(([start, deleteCount, inserted]) => rows.toSpliced(start, deleteCount, ...inserted));

const changesArbitrary = fc.record(
  {
    assignments: createSpliceArbitrary(VALID_TABLES.assignments, assignmentArbitrary),
    subjects: createSpliceArbitrary(VALID_TABLES.subjects, fc.constantFrom(...buildSubjects('Art', 'Music'))),
  },
  { requiredKeys: [] },
);

function getErrorMessage(runValidation) {
  try {
    runValidation();
    return null;
  } catch (error) {
    return error.message;
  }
}

test('validating a change finds the same problem as validating everything', () => {
  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      const tables = { ...VALID_TABLES, ...changes };
      expect(getErrorMessage(() => assertValidChange(VALID_TABLES, tables))).toBe(
        getErrorMessage(() => parseTables(tables)),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([[{ title: ' ' }], [{ dueDate: '2027-02-31' }], [{ steps: [{ id: 'step' }] }]])(
  'a compiled schema rejects %j with the same message',
  (fields) => {
    const validateRows = (rowCount) =>
      getErrorMessage(() =>
        parseTables(buildTables({ assignments: buildAssignments(rowCount, () => fields) })),
      );
    expect(validateRows(1)).not.toBeNull();
    expect(validateRows(500)).toBe(validateRows(1));
  },
);
