import { buildAssignments, buildBackup, buildCanvasTerm, buildMark } from '../support/builders';
import { launchPhone } from '../support/FakePhone';
import { importCalendar } from '../support/imports';
import { launchSeries } from './series/SeriesDriver';

const launchWithItems = () =>
  launchPhone({ assignments: buildAssignments(3), marks: [buildMark({ assignmentId: 'item-0' })] });

function captureState({ tables: { reminders, achievements, ...tables }, pending }) {
  return { tables, pendingIds: pending.map(({ id }) => id).sort() };
}

test('one undo restores two deletes with their reminders', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  await phone.clock.advance(2000);
  phone.actions.deleteAssignment('item-1', 'single');
  await phone.clock.advance(4000);
  phone.actions.undoLastAction();
  await phone.waitUntilIdle();
  expect(phone.pending.map(({ assignmentId }) => assignmentId).sort()).toEqual([
    'item-0',
    'item-1',
    'item-2',
  ]);
});

test('the label counts the following occurrences and an earlier delete', async () => {
  const series = await launchSeries();
  series.deleteOccurrence('03-15');
  series.deleteOccurrence('03-22', 'following');
  expect(series.phone.state.undoStack.at(-1).label).toEqual({ deletedName: 'Spelling', otherCount: 3 });
});

test('undo expires after five seconds', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  await phone.clock.advance(5000);
  phone.actions.undoLastAction();
  expect(phone.tables.assignments).toHaveLength(2);
});

test('deleting an assignment keeps its mark, unlinked', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteAssignment('item-0', 'single');
  expect(phone.tables.marks).toMatchObject([{ assignmentId: null }]);
});

const deleteAssignment = ({ actions }) => actions.deleteAssignment('item-0', 'single');
const deleteMark = ({ actions }) => actions.deleteMark('quiz');

test.each([
  ['the assignment', [deleteAssignment]],
  ['the assignment, then the mark', [deleteAssignment, deleteMark]],
  ['the mark, then the assignment', [deleteMark, deleteAssignment]],
])('undo restores the link after deleting %s', async (_description, steps) => {
  const phone = await launchWithItems();
  for (const runStep of steps) runStep(phone);
  phone.actions.undoLastAction();
  expect(phone.tables.marks).toMatchObject([{ assignmentId: 'item-0' }]);
});

test.each([
  ['a tick', ({ actions }) => actions.toggleCompleted('item-1')],
  ['a delete', deleteAssignment],
  ['a postponement', ({ actions }) => actions.postponeAssignment('item-1')],
  ['a duplicate', ({ actions }) => actions.duplicateAssignment('item-1')],
  ['deleting a subject', ({ actions }) => actions.deleteSubject('maths', null)],
  ['a calendar import', (phone) => importCalendar(phone, buildCanvasTerm(6))],
  ['a backup import', (phone) => phone.importBackup(buildBackup({ settings: { theme: 'dark' } }))],
])('undo reverts %s exactly', async (_description, runAction) => {
  const phone = await launchWithItems();
  const expectedState = captureState(phone);
  await runAction(phone);
  await phone.clock.advance(4900);
  expect(captureState(phone)).not.toEqual(expectedState);

  phone.actions.undoLastAction();
  await phone.restartApp();
  expect(captureState(phone)).toEqual(expectedState);
});

test('each undo reverts one tick, latest first', async () => {
  const phone = await launchWithItems();
  for (const id of ['item-0', 'item-1', 'item-2']) phone.actions.toggleCompleted(id);
  phone.actions.undoLastAction();
  phone.actions.undoLastAction();
  expect(phone.tables.assignments.map(({ status }) => status)).toEqual(['completed', 'open', 'open']);
});

test('an earlier action is not offered again after its own five seconds', async () => {
  const phone = await launchWithItems();
  phone.actions.toggleCompleted('item-0');
  await phone.clock.advance(3000);
  phone.actions.toggleCompleted('item-1');
  await phone.clock.advance(3000);
  phone.actions.undoLastAction();
  expect(phone.state.undoStack).toEqual([]);
});

test('undo keeps a setting that was changed since', async () => {
  const phone = await launchWithItems();
  await importCalendar(phone, buildCanvasTerm(6));
  phone.actions.updateSettings({ theme: 'dark' });
  phone.actions.undoLastAction();
  expect([phone.tables.assignments.length, phone.tables.settings.theme]).toEqual([3, 'dark']);
});

test('undo is withdrawn when a later row refers to one that it would remove', async () => {
  const phone = await launchWithItems();
  await importCalendar(phone, buildCanvasTerm(6));
  phone.actions.startSession({ focusMinutes: 25, breakMinutes: 5 }, phone.tables.subjects.at(-1).id);
  expect(phone.state.undoStack).toEqual([]);
});

test('a backup import ends the undo of an earlier delete', async () => {
  const phone = await launchWithItems();
  deleteAssignment(phone);
  await phone.importBackup(buildBackup());
  phone.actions.undoLastAction();
  phone.actions.undoLastAction();
  expect(phone.tables.assignments.map(({ id }) => id)).toEqual(['item-1', 'item-2']);
});

test('erasing leaves nothing to undo', async () => {
  const phone = await launchWithItems();
  phone.actions.deleteSubject('maths', null);
  await phone.actions.eraseAllData();
  phone.actions.undoLastAction();
  expect(phone.tables.assignments).toEqual([]);
});

test('undo brings back a photo with its file', async () => {
  const phone = await launchPhone();
  await phone.actions.addPhoto();
  const [photo] = phone.tables.backgrounds;
  phone.actions.removePhoto(photo.id, 'Photo 1');
  await phone.clock.advance(4900);
  phone.actions.undoLastAction();
  await phone.clock.advance(5000);
  expect([phone.tables.backgrounds, phone.photoFileNames]).toEqual([[photo], [photo.ref]]);
});

test('the file of a photo removed just before a kill is deleted at the next start', async () => {
  const phone = await launchPhone();
  await phone.actions.addPhoto();
  phone.actions.removePhoto(phone.tables.backgrounds[0].id, 'Photo 1');
  await phone.restartApp();
  expect(phone.photoFileNames).toEqual([]);
});
