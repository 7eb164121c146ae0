import { createDraft } from '@/domain/assignments/draft';

import { buildAssignments, buildMark, buildSubjects, buildTables } from '../support/builders';
import { FakePhone, launchPhone } from '../support/FakePhone';
import { createVersion1Phone } from '../support/version1Store';

// The notes make the assignments table span several parts.
const TABLES = {
  subjects: buildSubjects('Maths', 'Art'),
  assignments: buildAssignments(120, () => ({ notes: 'x'.repeat(2000) })),
  marks: [buildMark()],
};
const BACKUP = buildTables({
  subjects: buildSubjects('French'),
  assignments: buildAssignments(2, () => ({ subjectId: 'french' })),
  settings: { theme: 'dark' },
});

const FAULTS = [
  ['a power cut', () => new Promise(() => undefined)],
  ['a failure', () => Promise.reject(new Error('Injected storage failure'))],
];

function captureUserData({ tables: { subjects, assignments, marks, settings } }) {
  return JSON.parse(JSON.stringify({ subjects, assignments, marks, settings }));
}

/** Runs `runChange` with a fault at one storage operation, then restarts. Resolves to whether the fault was reached. */
async function interruptChange(phone, faultIndex, injectFault, runChange) {
  let operationCount = 0;
  phone.storage.beforeOperation = () => {
    operationCount += 1;
    return operationCount === faultIndex + 1 ? injectFault() : undefined;
  };
  runChange();
  await phone.waitUntilIdle();
  phone.killApp();
  phone.storage.failOperations(null);
  await phone.launchApp();
  return operationCount > faultIndex;
}

describe.each(FAULTS)('%s at any storage operation', (_faultName, injectFault) => {
  test.each([
    [
      'a save',
      (actions) =>
        actions.addAssignment(
          createDraft({ title: 'Essay', subjectId: 'art', dueDate: '2027-03-11', reminderOffsets: [60] }),
        ),
    ],
    ['a subject move', (actions) => actions.deleteSubject('maths', 'art')],
    ['an import', (actions) => actions.restoreBackup(BACKUP)],
  ])('of %s leaves the old state or the new, whole', async (_changeName, runAction) => {
    const referencePhone = await launchPhone(TABLES);
    const allowedStates = [captureUserData(referencePhone)];
    await runAction(referencePhone.actions);
    allowedStates.push(captureUserData(referencePhone));

    let faultIndex = 0;
    for (let wasReached = true; wasReached; faultIndex += 1) {
      const phone = await launchPhone(TABLES);
      wasReached = await interruptChange(phone, faultIndex, injectFault, () => runAction(phone.actions));
      expect(allowedStates).toContainEqual(captureUserData(phone));
    }
    expect(faultIndex).toBeGreaterThan(5);
  });

  test('of a migration loses nothing', async () => {
    const referencePhone = createVersion1Phone();
    await referencePhone.launchApp();

    let faultIndex = 0;
    for (let wasReached = true; wasReached; faultIndex += 1) {
      const phone = createVersion1Phone();
      wasReached = await interruptChange(phone, faultIndex, injectFault, () => phone.launchApp());
      expect(captureUserData(phone)).toEqual(captureUserData(referencePhone));
    }
    expect(faultIndex).toBeGreaterThan(40);
  });

  test('of the very first save does not look like damage', async () => {
    // A fresh install reads the head and the key list before it writes.
    const firstWriteIndex = 2;
    for (let faultIndex = firstWriteIndex, wasReached = true; wasReached; faultIndex += 1) {
      const phone = new FakePhone();
      wasReached = await interruptChange(phone, faultIndex, injectFault, () => phone.launchApp());
      expect(phone.state.status).toBe('ready');
    }
  });
});
