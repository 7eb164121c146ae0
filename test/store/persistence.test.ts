import * as fc from 'fast-check';

import { MINUTE_MS } from '@/domain/dates';
import { createDocumentStore } from '@/store/persistence/documentStore';

import { buildAssignments, buildMark } from '../support/builders';
import { FakePhone, launchPhone, launchWithAssignment } from '../support/FakePhone';
import { FakeStorage } from '../support/FakeStorage';

const openStore = (storage) => createDocumentStore(storage, () => crypto.randomUUID());
const readDocuments = async (storage) => (await openStore(storage).read()).documents;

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

describe('when a write never settles', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    phone.storage.beforeOperation = () => new Promise(() => undefined);
    phone.actions.duplicateAssignment('algebra');
    await phone.clock.advance(10_000);
  });

  test('the failure is shown', () => {
    expect(phone.state.hasSaveFailed).toBe(true);
  });

  test('later changes still reach the last good copy', async () => {
    phone.actions.duplicateAssignment('algebra');
    await phone.waitUntilIdle();
    expect(JSON.parse(phone.lastGoodCopy.text).assignments).toHaveLength(3);
  });
});

test('an hour of failed head writes leaves no unused keys', async () => {
  const phone = await launchWithAssignment();
  const expectedKeys = [...phone.storage.values.keys()];
  phone.storage.failOperations('write', 'termlark:head');
  phone.actions.toggleCompleted('algebra');
  await phone.clock.advance(60 * MINUTE_MS);
  expect([...phone.storage.values.keys()]).toEqual(expectedKeys);
});

describe.each([
  ['postponing an item due 8999-12-31', (actions) => actions.postponeAssignment('algebra')],
  ['an invalid setting', (actions) => actions.updateSettings({ defaultReminderTime: '25:00' })],
  [
    'a mark in a deleted subject',
    (actions) => actions.saveMark(undefined, buildMark({ subjectId: 'deleted' })),
  ],
])('%s', (_description, runAction) => {
  test('is refused with a notice', async () => {
    const phone = await launchWithAssignment({ dueDate: '8999-12-31' });
    const { tables } = phone;
    runAction(phone.actions);
    expect(phone.tables).toBe(tables);
    expect(phone.state.notice).toContain('nothing has changed');
  });
});
