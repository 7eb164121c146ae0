import { createErrorReport } from '@/domain/errorReport';

import { buildAssignment, buildSubject, buildTables } from '../support/builders';

const TABLES = buildTables({
  subjects: [buildSubject({ archived: true, termLabel: 'Year 9 at Oakfield' })],
  assignments: [buildAssignment({ notes: 'Meet\n  at home 10:30', steps: [{ title: 'Ask for help' }] })],
});

test('a report has the message, the stack frames and the cause', () => {
  const error = new Error('Commit failed', { cause: new RangeError("disk isn't writable") });
  expect(createErrorReport(error, TABLES)).toMatch(
    /^Error: Commit failed\n\s+at .*errorReport.test.*Caused by RangeError: disk isn't writable/s,
  );
});

test.each([
  ['Cannot schedule: title=Due soon: Algebra sheet', 'Cannot schedule: title=Due soon: <text>'],
  ['Invalid term: Year 9 at Oakfield', 'Invalid term: <text>'],
  ['Invalid step: Ask for help', 'Invalid step: <text>'],
  ['Invalid notes: Meet\n  at home 10:30', 'Invalid notes: <text>'],
  [`Unexpected token 'x', ..."title":"My diary"x is not valid JSON`, "Unexpected token 'x', ...<text>"],
  ['Invalid title: "A title that was cut sho…', 'Invalid title: <text>'],
])('the message %j is reported without the text', (message, expectedMessage) => {
  const error = Object.assign(new Error(message), { stack: `Error: ${message}` });
  expect(createErrorReport(error, TABLES)).toBe(`Error: ${expectedMessage}`);
});
