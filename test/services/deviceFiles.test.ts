import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files/deviceFiles';

import { Directory, entries, File } from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => entries.clear());

test('a backup is written to the cache and shared as JSON', async () => {
  await deviceFiles.shareBackup('backup.json', '{}');
  expect(entries.get('cache/exports/backup.json')).toBe('{}');
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('an export removes the previous one', async () => {
  await deviceFiles.shareBackup('first.json', '{}');
  await deviceFiles.shareBackup('second.json', '{}');
  expect(entries.has('cache/exports/first.json')).toBe(false);
});

test('a picked file reports its size and bytes', async () => {
  entries.set('picked.ics', 'été');
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'picked.ics' }] });
  const file = await deviceFiles.pickFile();
  expect([file.byteCount, await file.readBytes()]).toEqual([5, Buffer.from('été')]);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a new last good copy replaces the old one', async () => {
  await deviceFiles.writeLastGoodCopy('old', 9);
  await deviceFiles.writeLastGoodCopy('new', 10);
  expect(await deviceFiles.readLastGoodCopy()).toEqual({ text: 'new', savedAt: 1234 });
});

test('a write that fails halfway leaves the old copy whole', async () => {
  await deviceFiles.writeLastGoodCopy('old', 9);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
    entries.set(this.uri, 'ne');
    throw new Error('Injected failure: disk full');
  });
  await expect(deviceFiles.writeLastGoodCopy('new', 10)).rejects.toThrow('disk full');
  expect((await deviceFiles.readLastGoodCopy()).text).toBe('old');
});

test('deleteAllFiles leaves nothing', async () => {
  await deviceFiles.writeLastGoodCopy('copy', 1);
  await deviceFiles.shareBackup('backup.json', '{}');
  entries.set('cache/DocumentPicker', null).set('cache/DocumentPicker/import.json', '{}');
  await deviceFiles.deleteAllFiles();
  expect([...entries.keys()]).toEqual([]);
});

test('a backup is saved in the picked directory', async () => {
  Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory('picked'));
  expect(await deviceFiles.saveBackup('backup.json', '{}')).toBe(true);
  expect(entries.get('picked/backup.json')).toBe('{}');
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('%s saves nothing', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code }));
  expect(await deviceFiles.saveBackup('backup.json', '{}')).toBe(false);
});

test('another failure of the directory picker rejects', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('No activity found'));
  await expect(deviceFiles.saveBackup('backup.json', '{}')).rejects.toThrow('No activity found');
});

test.each([
  [[], null],
  [['last-good-copy.json'], 0],
  [['last-good-copy-9.json', 'last-good-copy-10.json', 'last-good-copy.tmp'], 10],
])('the files %j give the copy revision %s', async (fileNames, expectedRevision) => {
  for (const fileName of fileNames) entries.set(`documents/${fileName}`, '{}');
  expect(await deviceFiles.getLastGoodCopyRevision()).toBe(expectedRevision);
});

test('a new last good copy leaves no older file', async () => {
  entries.set('documents/last-good-copy.json', 'old');
  await deviceFiles.writeLastGoodCopy('new', 3);
  expect([...entries.keys()]).toEqual(['documents/last-good-copy-3.json']);
});

test('the installation id persists in the file that a transfer excludes', async () => {
  const id = await deviceFiles.getInstallationId();
  expect([await deviceFiles.getInstallationId(), entries.get('documents/installation-id')]).toEqual([id, id]);
});
