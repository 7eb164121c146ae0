import { buildAssignments, buildBackup, buildCanvasTerm, buildSubject } from '../support/builders';
import { FakePhone, launchPhone, launchWithAssignment } from '../support/FakePhone';
import { importCalendar } from '../support/imports';

/** Kills the app in the foreground, deletes one page of a table and starts again. */
async function restartWithoutPage(phone, tableName) {
  await phone.waitUntilIdle();
  phone.storage.values.delete(phone.storage.findKey(`:${tableName}:`));
  await phone.restartApp();
}

async function launchWithImportedTerm() {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasTerm(150));
  return phone;
}

function replaceInStore({ values }, searchText, replacement) {
  values.forEach((value, key) => values.set(key, value.replaceAll(searchText, replacement)));
}

describe.each([
  ['a missing part', 'damaged', (storage) => storage.values.delete(storage.findKey(':assignments:'))],
  [
    'a truncated part',
    'damaged',
    (storage) => storage.values.set(storage.findKey(':assignments:'), '{"schemaVe'),
  ],
  ['a missing head', 'damaged', (storage) => storage.values.delete('termlark:head')],
  ['an invalid field', 'damaged', (storage) => replaceInStore(storage, '2027-03-12', '2027-02-31')],
  ['a failed read', 'damaged', (storage) => storage.failOperations('read')],
  [
    'a newer version',
    'newerVersion',
    (storage) => replaceInStore(storage, '"schemaVersion":2', '"schemaVersion":3'),
  ],
])('a store with %s', (_description, expectedStatus, damageStorage) => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    phone.killApp();
    damageStorage(phone.storage);
  });

  test(`is reported as ${expectedStatus}`, async () => {
    await phone.launchApp();
    expect(phone.state.status).toBe(expectedStatus);
  });

  test('is left untouched, with its copy and its reminders', async () => {
    const captureDevice = () => [new Map(phone.storage.values), phone.lastGoodCopy, phone.pending];
    const expectedDevice = captureDevice();
    await phone.launchApp();
    await phone.setForeground(false);
    await phone.setForeground(true);
    expect(captureDevice()).toEqual(expectedDevice);
  });
});

describe('after a failed read', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    phone.actions.duplicateAssignment('algebra');
    await phone.waitUntilIdle();
    phone.storage.failOperations('read');
    await phone.restartApp();
    phone.storage.failOperations(null);
  });

  test('a retry opens the store', async () => {
    await phone.actions.retryLoad();
    expect([phone.state.status, phone.tables.assignments.length]).toEqual(['ready', 2]);
  });

  test('a retry that finds nothing, as on iOS, does not load the older copy', async () => {
    phone.storage.values.clear();
    await phone.actions.retryLoad();
    expect(phone.state.status).toBe('damaged');
  });

  test('the error log has the cause', () => {
    expect(phone.errorLog.listEntries()).toEqual([expect.stringContaining('Injected storage failure')]);
  });
});

test.each(['reminders', 'achievements', 'device'])('a store that lost its %s page opens', async (name) => {
  const phone = await launchWithImportedTerm();
  await restartWithoutPage(phone, name);
  expect([phone.state.status, phone.tables.assignments.length]).toEqual(['ready', 150]);
});

test('the last good copy follows an import at once', async () => {
  const phone = await launchWithImportedTerm();
  await restartWithoutPage(phone, 'assignments');
  expect(phone.state.recovery.tables.assignments).toHaveLength(150);
});

describe('recovery', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    await phone.advanceTo('2027-03-10T10:30');
    phone.actions.duplicateAssignment('algebra');
    await phone.setForeground(false);
    await phone.setForeground(true);
    phone.actions.duplicateAssignment('algebra');
    await restartWithoutPage(phone, 'subjects');
  });

  test('uses the copy from when the app last went to the background', () => {
    expect(new Date(phone.state.recovery.copySavedAt)).toEqual(new Date('2027-03-10T10:30'));
  });

  test.each([
    ['the readable rows and the copy', 3, () => phone.actions.acceptRecovery()],
    ['a backup file', 5, () => phone.importBackup(buildBackup({ assignments: buildAssignments(5) }))],
    ['erasing', 0, () => phone.actions.eraseAllData()],
  ])('through %s survives a restart', async (_description, expectedCount, recoverStore) => {
    await recoverStore();
    await phone.restartApp();
    expect([phone.state.status, phone.tables.assignments.length]).toEqual(['ready', expectedCount]);
  });
});

test('readable work whose subject is lost gets a placeholder subject', async () => {
  const phone = await launchWithAssignment();
  phone.lastGoodCopy = null;
  await restartWithoutPage(phone, 'subjects');
  expect(phone.state.recovery.tables).toMatchObject({
    subjects: [{ id: 'maths', name: expect.stringContaining('Recovered subject') }],
    assignments: [{ id: 'algebra' }],
  });
});

test('each lost subject gets a placeholder of its own', async () => {
  const subjects = ['Maths', 'Art'].map((name) => buildSubject({ id: `${name}-2027`, name }));
  const assignments = buildAssignments(2, (index) => ({ subjectId: subjects[index].id }));
  const phone = await launchPhone({ subjects, assignments });
  phone.lastGoodCopy = null;
  await restartWithoutPage(phone, 'subjects');
  expect(phone.state.recovery.tables).toMatchObject({
    subjects: [{ name: 'Recovered subject 1' }, { name: 'Recovered subject 2' }],
    assignments,
  });
});

test('readable work is kept when the copy gives its subject a name that is now taken', async () => {
  const phone = await launchWithAssignment();
  const draft = { color: '#5A4FCF', note: '', archived: false };
  phone.actions.updateSubject('maths', { ...draft, name: 'Geometry' });
  phone.actions.addSubject({ ...draft, name: 'Maths' });
  await phone.waitUntilIdle();
  replaceInStore(phone.storage, 'Geometry', '');
  await phone.restartApp();
  expect(phone.state.recovery.tables.assignments).toMatchObject([{ id: 'algebra' }]);
});

test('the last good copy follows the undo of a restore at once', async () => {
  const phone = await launchWithAssignment();
  await phone.importBackup(buildBackup({ assignments: buildAssignments(5) }));
  phone.actions.undoLastAction();
  await restartWithoutPage(phone, 'assignments');
  expect(phone.state.recovery.tables.assignments).toMatchObject([{ id: 'algebra' }]);
});

test('work added while the store could be neither read nor written comes back', async () => {
  const phone = await launchWithAssignment();
  // These revisions reach the store but not the copy.
  for (let index = 0; index < 10; index += 1) {
    phone.actions.toggleCompleted('algebra');
    await phone.clock.advance(1000);
  }
  phone.storage.beforeOperation = () => Promise.reject(new Error('Injected storage failure'));
  await phone.restartApp();
  phone.actions.acceptRecovery();
  phone.actions.duplicateAssignment('algebra');
  await phone.setForeground(false);
  phone.killApp();
  phone.storage.failOperations(null);

  await phone.launchApp();

  expect(phone.tables.assignments).toHaveLength(2);
});

describe('work that only the copy took', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    phone.storage.failOperations('write');
    for (let index = 0; index < 10; index += 1) phone.actions.duplicateAssignment('algebra');
    await phone.setForeground(false);
    phone.killApp();
    phone.storage.failOperations(null);
  });

  test('comes back and reaches the store', async () => {
    await phone.launchApp();
    phone.lastGoodCopy = null;
    await phone.restartApp();
    expect(phone.tables.assignments).toHaveLength(11);
  });

  test('is not overwritten when the copy cannot be read', async () => {
    const unreadableCopy = { ...phone.lastGoodCopy, text: '{' };
    phone.lastGoodCopy = unreadableCopy;
    await phone.launchApp();
    await phone.setForeground(false);
    expect([phone.state.status, phone.lastGoodCopy]).toEqual(['damaged', unreadableCopy]);
  });

  test('is not overwritten when the directory cannot be listed', async () => {
    const expectedCopy = phone.lastGoodCopy;
    phone.isListingFailing = true;
    await phone.launchApp();
    await phone.setForeground(false);
    expect(phone.lastGoodCopy).toBe(expectedCopy);
  });

  test('comes back on a retry once the directory can be listed', async () => {
    phone.isListingFailing = true;
    await phone.launchApp();
    phone.isListingFailing = false;
    await phone.actions.retryLoad();
    expect(phone.tables.assignments).toHaveLength(11);
  });
});

test('an ordinary restart does not load the copy', async () => {
  const phone = await launchWithAssignment();
  await phone.restartApp();
  await phone.setForeground(false);
  await phone.restartApp();
  expect(phone.state.loadedCopySavedAt).toBeNull();
});

describe('a new phone with only the last good copy', () => {
  let oldPhone;
  let newPhone;

  beforeEach(async () => {
    oldPhone = await launchWithAssignment();
    newPhone = new FakePhone({ now: '2027-03-10T12:00' });
    newPhone.lastGoodCopy = oldPhone.lastGoodCopy;
    await newPhone.launchApp();
  });

  test('opens the work, and says from when it is', () => {
    expect(newPhone.state).toMatchObject({
      tables: { assignments: [{ id: 'algebra' }] },
      loadedCopySavedAt: new Date('2027-03-10T10:00').getTime(),
    });
  });

  test('schedules its reminders', () => {
    expect(newPhone.pending).toEqual(oldPhone.pending);
  });
});
