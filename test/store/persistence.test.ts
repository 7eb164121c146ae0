import * as fc from 'fast-check';

import { MINUTE_MS } from '@/domain/dates';
import { createDocumentStore } from '@/store/persistence/documentStore';

import { buildAssignment, buildAssignments, buildBackup } from '../support/builders';
import { FakePhone, launchPhone } from '../support/FakePhone';
import { FakeStorage } from '../support/FakeStorage';

const launchWithAssignment = () => launchPhone({ assignments: [buildAssignment()] });

const openStore = (storage) => createDocumentStore(storage, () => crypto.randomUUID());
const readDocuments = (storage) => openStore(storage).read((documents) => documents);

function replaceInStore({ values }, searchText, replacement) {
  values.forEach((value, key) => values.set(key, value.replaceAll(searchText, replacement)));
}

test('a fresh install starts empty', async () => {
  const phone = new FakePhone();
  await phone.launchApp();
  expect(phone.state).toMatchObject({
    status: 'ready',
    tables: { subjects: [], assignments: [], settings: { onboardingDone: false } },
  });
});

describe('1,000 items with long Japanese and emoji notes', () => {
  const assignments = buildAssignments(1000, () => ({ notes: '宿題📚'.repeat(500) }));

  test('are read back whole', async () => {
    const phone = await launchPhone({ assignments }, { platform: 'android' });
    await phone.restartApp();
    expect(phone.tables.assignments).toEqual(assignments);
  });

  test('are stored in parts of at most 200,000 characters', async () => {
    const { storage } = await launchPhone({ assignments });
    expect(Math.max(...[...storage.values.values()].map((value) => value.length))).toBeLessThanOrEqual(
      200_000,
    );
  });
});

test('any sequence of commits reads back as the last one', async () => {
  const rows = [0, 1, 5000, 9000, 20_000, 20_000, 99_999, 150_000].map((length, id) => ({
    id,
    text: 'x'.repeat(id % 2) + '📚'.repeat(length),
  }));
  const tableVersions = fc.array(fc.oneof(fc.subarray(rows), fc.shuffledSubarray(rows)), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(tableVersions, async (versions) => {
      const storage = new FakeStorage();
      const documentStore = openStore(storage);
      for (const table of versions) await documentStore.commit({ table });
      expect(await readDocuments(storage)).toEqual({ table: versions.at(-1) });
    }),
    { numRuns: 40 },
  );
});

test('a tick writes only the tables that it changes', async () => {
  const phone = await launchWithAssignment();
  phone.storage.writtenKeys = [];
  phone.actions.toggleCompleted('algebra');
  await phone.waitUntilIdle();
  const tableNames = phone.storage.writtenKeys.map((key) => key.split(':')[2]).filter(Boolean);
  expect(new Set(tableNames)).toEqual(new Set(['assignments', 'reminders', 'achievements']));
});

test('random edits to a table of many pages read back in order', async () => {
  const splice = fc.record({ index: fc.nat(400), deleteCount: fc.nat(120), insertCount: fc.nat(120) });
  await fc.assert(
    fc.asyncProperty(fc.array(splice, { minLength: 1 }), async (splices) => {
      const storage = new FakeStorage();
      const documentStore = openStore(storage);
      let table = buildAssignments(350);
      for (const { index, deleteCount, insertCount } of splices) {
        table = table.toSpliced(index, deleteCount, ...buildAssignments(insertCount));
        await documentStore.commit({ table });
      }
      expect(await readDocuments(storage)).toEqual({ table });
    }),
    { numRuns: 40 },
  );
});

test('the first tick after a start rewrites one page of a large table', async () => {
  const phone = await launchPhone({ assignments: buildAssignments(1000) });
  await phone.restartApp();
  phone.storage.writtenKeys = [];
  phone.actions.toggleCompleted('item-450');
  await phone.waitUntilIdle();
  expect(phone.storage.writtenKeys.filter((key) => key.includes(':assignments:'))).toHaveLength(1);
});

describe('when a write fails', () => {
  async function launchWithFailedWrite() {
    const phone = await launchWithAssignment();
    phone.storage.failOperations('write');
    phone.actions.toggleCompleted('algebra');
    await phone.waitUntilIdle();
    return phone;
  }

  test('the change stays in memory and the failure is shown', async () => {
    expect((await launchWithFailedWrite()).state).toMatchObject({
      hasSaveFailed: true,
      tables: { assignments: [{ status: 'completed' }] },
    });
  });

  test('it is retried without another action', async () => {
    const phone = await launchWithFailedWrite();
    phone.storage.failOperations(null);
    await phone.clock.advance(MINUTE_MS);
    expect(phone.state.hasSaveFailed).toBe(false);
    await phone.restartApp();
    expect(phone.tables.assignments[0].status).toBe('completed');
  });
});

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
  ['a vanished database', 'missing', (storage) => storage.values.clear()],
  [
    'a newer version',
    'newerVersion',
    (storage) => replaceInStore(storage, '"schemaVersion":1', '"schemaVersion":2'),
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

describe('recovery', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    await phone.advanceTo('2027-03-10T10:30');
    phone.actions.duplicateAssignment('algebra');
    await phone.setForeground(false);
    phone.storage.values.delete(phone.storage.findKey(':subjects:'));
    await phone.restartApp();
  });

  test('offers the copy from when the app last went to the background', () => {
    expect(new Date(phone.state.lastGoodCopy.savedAt)).toEqual(new Date('2027-03-10T10:30'));
  });

  test.each([
    ['the last good copy', 2, () => phone.actions.restoreLastGoodCopy()],
    ['a backup file', 5, () => phone.importBackup(buildBackup({ assignments: buildAssignments(5) }))],
    ['erasing', 0, () => phone.actions.eraseAllData()],
  ])('through %s survives a restart', async (_description, expectedCount, recoverStore) => {
    await recoverStore();
    await phone.restartApp();
    expect([phone.state.status, phone.tables.assignments.length]).toEqual(['ready', expectedCount]);
  });
});

test('invalid data never replaces the last good copy', async () => {
  const phone = await launchWithAssignment();
  const expectedCopy = phone.lastGoodCopy;
  phone.actions.updateSettings({ defaultReminderTime: '25:00' });
  await phone.setForeground(false);
  expect(phone.lastGoodCopy).toBe(expectedCopy);
});
