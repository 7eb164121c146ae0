import { readFileSync } from 'node:fs';

import { parseBackup } from '@/domain/backup';
import { updateWhere } from '@/domain/tables';
import { createStoreContext } from '@/store/context';
import { revertUndoEntry } from '@/store/undoStack';

import { buildAssignment, buildMark, buildSubjects, buildTables } from '../support/builders';
import { FakePhone } from '../support/FakePhone';

/** Moves every row of the named tables to Art in one write, as any action would. Returns the new state. */
function moveToArt(...tableNames) {
  const context = createStoreContext(new FakePhone().createServices());
  context.replaceTables(
    buildTables({
      subjects: buildSubjects('Maths', 'Art'),
      assignments: [buildAssignment()],
      marks: [buildMark({ assignmentId: 'algebra' })],
    }),
  );
  context.updateTables(
    (tables) =>
      Object.fromEntries(
        tableNames.map((name) => [name, updateWhere(tables[name], () => true, { subjectId: 'art' })]),
      ),
    { message: 'Moved' },
  );
  return context.store.getState();
}

test('a mark moves with its assignment', () => {
  expect(moveToArt('assignments').tables.marks).toMatchObject([
    { subjectId: 'art', assignmentId: 'algebra' },
  ]);
});

test('a mark moved alone is unlinked', () => {
  expect(moveToArt('marks').tables.marks).toMatchObject([{ subjectId: 'art', assignmentId: null }]);
});

test('a mark moved together with its assignment stays linked', () => {
  expect(moveToArt('assignments', 'marks').tables.marks).toMatchObject([{ assignmentId: 'algebra' }]);
});

test('undo moves the mark back', () => {
  const { tables, undoStack } = moveToArt('assignments');
  expect(revertUndoEntry(tables, undoStack[0]).marks).toMatchObject([{ subjectId: 'maths' }]);
});

test('a version 1 link across subjects is removed, and the mark stays in its subject', () => {
  const backup = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8'));
  backup.subjects.push(...buildSubjects('Latin'));
  backup.marks = [buildMark({ subjectId: 'latin', assignmentId: 'algebra' })];
  expect(parseBackup(JSON.stringify(backup)).marks).toMatchObject([
    { subjectId: 'latin', assignmentId: null },
  ]);
});
