import { buildAssignments, buildMark } from '../support/builders';
import { launchPhone } from '../support/FakePhone';

const launchWithItems = () =>
  launchPhone({ assignments: buildAssignments(3), marks: [buildMark({ assignmentId: 'item-0' })] });

test('one undo restores two deletes with their reminders', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  await phone.clock.advance(2000);
  phone.actions.deleteAssignment('item-1', 'single');
  await phone.clock.advance(4000);
  phone.actions.undoDeletions();
  await phone.waitUntilIdle();
  expect(phone.pending.map(({ assignmentId }) => assignmentId).sort()).toEqual([
    'item-0',
    'item-1',
    'item-2',
  ]);
});

test('undo expires after five seconds', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  await phone.clock.advance(5000);
  phone.actions.undoDeletions();
  expect(phone.tables.assignments).toHaveLength(2);
});

test('deleting an assignment keeps its mark, unlinked', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  expect(phone.tables.marks).toMatchObject([{ assignmentId: null }]);
});

test.each([
  ['the assignment', [{ assignmentIds: ['item-0'] }]],
  ['the assignment, then the mark', [{ assignmentIds: ['item-0'] }, { markIds: ['quiz'] }]],
  ['the mark, then the assignment', [{ markIds: ['quiz'] }, { assignmentIds: ['item-0'] }]],
])('undo restores the link after deleting %s', async (_description, targets) => {
  const phone = await launchWithItems();
  targets.forEach(phone.actions.deleteWithUndo);
  phone.actions.undoDeletions();
  expect(phone.tables.marks).toMatchObject([{ assignmentId: 'item-0' }]);
});

test('an import inside the undo window leaves nothing to undo', async () => {
  const phone = await launchWithItems();
  await phone.actions.exportBackup();
  phone.actions.deleteAssignment('item-0', 'single');
  await phone.importBackup(phone.exportedText);
  phone.actions.undoDeletions();
  expect(phone.tables.assignments).toHaveLength(3);
});

test('undo does not restore an item into a deleted subject', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  phone.actions.deleteSubject('maths', null);
  phone.actions.undoDeletions();
  expect(phone.tables.assignments).toEqual([]);
});
