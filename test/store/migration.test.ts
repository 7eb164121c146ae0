import { readFileSync } from 'node:fs';

import { FakePhone } from '../support/FakePhone';
import { createVersion1Phone, readVersion1Table, VERSION_1_ENTRIES } from '../support/version1Store';

describe('a version 1 store', () => {
  let phone;

  beforeEach(async () => {
    phone = createVersion1Phone();
    await phone.launchApp();
  });

  test('opens with every assignment', () => {
    const expectedRows = readVersion1Table('assignments').map(
      ({ series, oneOffReminder, ...fields }) => fields,
    );
    expect(phone.tables.assignments).toMatchObject(expectedRows);
  });

  test.each(['subjects', 'marks', 'sessions'])('opens with its %s', (name) => {
    expect(phone.tables[name]).toMatchObject(readVersion1Table(name));
  });

  test('is rewritten whole', () => {
    expect([...phone.storage.values.keys()].filter((key) => key in VERSION_1_ENTRIES)).toEqual([
      'termlark:head',
    ]);
  });

  test('holds every migrated row after one edit and a restart', async () => {
    phone.actions.toggleCompleted(phone.tables.assignments[150].id);
    const expectedRows = phone.tables.assignments;
    await phone.restartApp();
    expect(phone.tables.assignments).toEqual(expectedRows);
  });
});

test('a damaged version 1 store offers its readable pages', async () => {
  const phone = createVersion1Phone();
  phone.storage.values.delete(phone.storage.findKey(':assignments:'));
  await phone.launchApp();
  expect(phone.state.recovery.tables.assignments).toHaveLength(195);
});

test('a version 1 last good copy opens', async () => {
  const phone = new FakePhone();
  phone.lastGoodCopy = {
    text: readFileSync('test/fixtures/backup-v1.json', 'utf8'),
    revision: 0,
    savedAt: 0,
  };
  await phone.launchApp();
  expect(phone.tables.assignments).toMatchObject([{ id: 'algebra' }, { id: 'verbs' }]);
});
