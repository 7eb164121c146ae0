import { readFileSync } from 'node:fs';

import { parseBackup } from '@/domain/backup';
import { parseTables } from '@/domain/validation';

import { buildAssignment, buildAssignments, buildTables } from '../support/builders';
import { FakePhone, launchPhone, launchWithAssignment } from '../support/FakePhone';

/** Has every field of every table. Later releases must keep reading it. */
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

function modifyBackup(applyChange) {
  const backup = JSON.parse(BACKUP_TEXT);
  applyChange(backup);
  return JSON.stringify(backup);
}

function reverseKeys(_key, value) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test('a version 1 backup is read whole', () => {
  const { schemaVersion: _schemaVersion, ...tables } = JSON.parse(BACKUP_TEXT);
  expect(parseBackup(BACKUP_TEXT)).toEqual({
    ...tables,
    series: [
      expect.objectContaining({ id: 'weekly', frequency: 'fortnightly', skippedDates: ['2027-03-04'] }),
    ],
    assignments: tables.assignments.map(({ oneOffReminder, series, ...fields }) => ({
      ...fields,
      ...(series && { seriesId: series.id, ruleDate: fields.dueDate }),
      extraReminders: oneOffReminder && [oneOffReminder],
    })),
    settings: { ...tables.settings, homeworkTime: '17:00', schemaVersion: 2 },
  });
});

test('export, erase, import and export gives the same backup', async () => {
  const phone = await launchPhone();
  await phone.importBackup(BACKUP_TEXT);
  await phone.actions.exportBackup('directory');
  const firstExport = phone.exportedText;

  await phone.actions.eraseAllData();
  await phone.importBackup(firstExport);
  await phone.actions.exportBackup('directory');

  expect(JSON.parse(phone.exportedText)).toEqual(JSON.parse(firstExport));
});

test('reminders are pending after erase and import, with no restart', async () => {
  const phone = await launchPhone();
  await phone.importBackup(BACKUP_TEXT);
  await phone.actions.eraseAllData();
  await phone.importBackup(BACKUP_TEXT);
  expect(phone.pending.filter(({ assignmentId }) => assignmentId)).toHaveLength(3);
});

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tabs and reversed keys', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys, '\t')],
])('a backup saved again with %s reads the same', (_description, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(BACKUP_TEXT));
});

test.each([
  ['is empty', '', 'empty'],
  ['is cut short', BACKUP_TEXT.slice(0, 900), 'cut short'],
  ['is other JSON', '[1, 2]', 'isn’t a Termlark backup'],
  ['lacks a table', modifyBackup((backup) => delete backup.marks), 'missing or not allowed: marks'],
  [
    'has 31 February',
    BACKUP_TEXT.replace('2027-03-05', '2027-02-31'),
    'assignments › 2 › dueDate: "2027-02-31"',
  ],
  [
    'repeats an id',
    modifyBackup((backup) => backup.assignments.push(backup.assignments[0])),
    'appears twice: assignments › 3 › id',
  ],
  [
    'names a missing subject',
    modifyBackup((backup) => backup.subjects.pop()),
    'subject that isn’t in the file',
  ],
  [
    'names a missing assignment',
    modifyBackup((backup) => backup.assignments.pop()),
    'assignment that isn’t in the file',
  ],
  ['is from a newer version', '{"schemaVersion": 3}', 'Update the app'],
  ['is a photo', readFileSync('assets/icon.png'), 'This isn’t a Termlark backup'],
  ['is UTF-16', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le'), 'save it again as UTF-8'],
])(
  'a backup that %s is refused with the cause and changes nothing',
  async (_description, text, expectedReason) => {
    const phone = await launchWithAssignment();
    const { tables } = phone;
    expect(await phone.importBackup(text)).toEqual({
      status: 'failed',
      reason: expect.stringContaining(expectedReason),
    });
    expect(phone.tables).toBe(tables);
  },
);

test('a file over 100 MB is refused without being read', async () => {
  const phone = await launchPhone();
  phone.pickedFile = { byteCount: 100 * 1024 * 1024 + 1, readBytes: jest.fn() };
  expect(await phone.actions.pickBackup()).toEqual({
    status: 'failed',
    reason: 'The file is larger than 100 MB.',
  });
  expect(phone.pickedFile.readBytes).not.toHaveBeenCalled();
});

test('an export made right after a delete can be imported', async () => {
  const phone = await launchWithAssignment();
  phone.actions.deleteAssignment('algebra', 'single');
  await phone.actions.exportBackup('directory');
  expect(parseBackup(phone.exportedText).assignments).toEqual([]);
});

test('an export holds no photos', async () => {
  const phone = await launchPhone();
  await phone.actions.addPhoto();
  await phone.actions.exportBackup('directory');
  expect(parseBackup(phone.exportedText).backgrounds).toEqual([]);
});

test('an import keeps the photos on this phone', async () => {
  const phone = await launchPhone();
  await phone.actions.addPhoto();
  await phone.importBackup(BACKUP_TEXT);
  expect(phone.tables.backgrounds).toMatchObject([
    { ref: 'ocean', selected: true },
    { kind: 'photo', selected: false },
  ]);
});

test('erase leaves no tables, photos, files or notifications', async () => {
  const phone = await launchWithAssignment();
  await phone.actions.addPhoto();
  await phone.actions.exportBackup('directory');

  await phone.actions.eraseAllData();
  await phone.setForeground(false);

  expect([...phone.storage.values.values()].join()).not.toMatch(/algebra|maths/i);
  expect(phone).toMatchObject({ photoFileNames: [], lastGoodCopy: null, exportedText: null, pending: [] });
});

test('a backup of 100,000 empty assignments is refused at the first', () => {
  const assignments = Array(100_000).fill({});
  const readSecondRow = jest.fn();
  Object.defineProperty(assignments, 1, { get: readSecondRow });
  expect(() => parseTables(buildTables({ assignments }))).toThrow('assignments › 1 › id');
  expect(readSecondRow).not.toHaveBeenCalled();
});

test('an export of more than 25 MB can be imported', async () => {
  const assignments = buildAssignments(4500, () => ({ notes: '宿'.repeat(2000), reminderOffsets: [] }));
  const phone = await launchPhone({ assignments });
  await phone.actions.exportBackup('directory');
  phone.setPickedFile(phone.exportedText);
  expect(phone.pickedFile.byteCount).toBeGreaterThan(25 * 1024 * 1024);
  expect((await phone.actions.pickBackup()).content.assignments).toHaveLength(4500);
});

test('a cancelled directory picker is not called saved', async () => {
  const phone = await launchPhone();
  await phone.clock.advance(5000);
  phone.planner.services.files.saveBackup = async () => false;
  await phone.actions.exportBackup('directory');
  expect([phone.state.notice, phone.state.device.lastBackupSavedAt]).toEqual([null, undefined]);
});

test('a restore that could not be written is not called restored', async () => {
  const phone = new FakePhone();
  await phone.launchApp();
  phone.storage.failOperations('write');
  await phone.importBackup(BACKUP_TEXT);
  expect(phone.state).toMatchObject({ notice: null, hasSaveFailed: true });
});

describe('while writes fail, erase', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithAssignment();
    phone.storage.failOperations('write');
    await phone.actions.eraseAllData();
  });

  test('says that it failed', () => {
    expect(phone.state.notice).toContain('couldn’t erase');
  });

  test('leaves the work on screen', () => {
    expect(phone.tables.assignments).toEqual([buildAssignment()]);
  });

  test('does not take effect once writes work again', async () => {
    phone.storage.failOperations(null);
    await phone.clock.advance(60_000);
    await phone.restartApp();
    expect(phone.tables.assignments).toEqual([buildAssignment()]);
  });
});
