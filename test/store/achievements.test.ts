import { buildAssignments, buildMark, getLocalDate } from '../support/builders';
import { launchPhone } from '../support/FakePhone';
import { createVersion1Phone, readVersion1Table } from '../support/version1Store';

async function getAchievement(phone, key) {
  await phone.waitUntilIdle();
  return phone.tables.achievements.find((row) => row.key === key);
}

const getProgress = async (phone, key) => (await getAchievement(phone, key)).progress;

/** Items 0 to 5 were completed on the six days before today. Item 6 is open. */
function launchWithStreak() {
  const assignments = buildAssignments(7, (index) =>
    index < 6
      ? {
          dueDate: `2027-03-0${index + 4}`,
          status: 'completed',
          completedAt: getLocalDate(`2027-03-0${index + 4}T18:00`).toISOString(),
        }
      : {},
  );
  return launchPhone({ assignments, marks: [buildMark()] });
}

test('a streak survives the deletion of one of its items, and a restart', async () => {
  const phone = await launchWithStreak();
  phone.actions.deleteAssignment('item-3', 'single');
  await phone.restartApp();
  phone.actions.toggleCompleted('item-6');
  expect((await getAchievement(phone, 'streak')).unlockedAt).not.toBeNull();
});

test('a count continues from where it was before a deletion', async () => {
  const phone = await launchWithStreak();
  phone.actions.deleteAssignment('item-3', 'single');
  phone.actions.toggleCompleted('item-6');
  expect(await getProgress(phone, 'onTopOfIt')).toBe(7);
});

test.each([
  ['onTopOfIt', 6],
  ['streak', 6],
  ['marksman', 1],
])('deleting a subject with its items keeps the progress of %s', async (key, progress) => {
  const phone = await launchWithStreak();
  phone.actions.deleteSubject('maths', null);
  expect(await getProgress(phone, key)).toBe(progress);
});

test('undone deletions do not count twice', async () => {
  const phone = await launchWithStreak();
  phone.actions.deleteAssignment('item-3', 'single');
  await phone.waitUntilIdle();
  phone.actions.deleteAssignment('item-4', 'single');
  await phone.waitUntilIdle();
  phone.actions.undoLastAction();
  expect(await getProgress(phone, 'onTopOfIt')).toBe(6);
});

test('reopening an item and completing it again counts once', async () => {
  const phone = await launchWithStreak();
  for (let index = 0; index < 3; index += 1) {
    phone.actions.toggleCompleted('item-6');
    await phone.waitUntilIdle();
  }
  expect(await getProgress(phone, 'onTopOfIt')).toBe(7);
});

test('an undone completion does not count', async () => {
  const phone = await launchWithStreak();
  phone.actions.toggleCompleted('item-6');
  await phone.waitUntilIdle();
  phone.actions.undoLastAction();
  expect(await getProgress(phone, 'onTopOfIt')).toBe(6);
});

test('an undone new mark does not count', async () => {
  const phone = await launchWithStreak();
  phone.actions.saveMark(undefined, buildMark());
  await phone.waitUntilIdle();
  phone.actions.undoLastAction();
  expect(await getProgress(phone, 'marksman')).toBe(1);
});

test('a version 1 store keeps its progress', async () => {
  const phone = createVersion1Phone();
  await phone.launchApp();
  expect(phone.tables.achievements).toEqual(readVersion1Table('achievements'));
});
