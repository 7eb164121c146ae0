import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from '@/services/files/deviceFiles';

import { entries, File } from '../support/expoFileSystemMock';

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

test('a picked file reports its size and text', async () => {
  entries.set('picked.ics', 'été');
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'picked.ics' }] });
  const file = await deviceFiles.pickFile();
  expect([file.byteCount, await file.readText()]).toEqual([5, 'été']);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('a new last good copy replaces the old one', async () => {
  await deviceFiles.writeLastGoodCopy('old');
  await deviceFiles.writeLastGoodCopy('new');
  expect(await deviceFiles.readLastGoodCopy()).toEqual({ text: 'new', savedAt: 1234 });
});

test('a write that fails halfway leaves the old copy whole', async () => {
  await deviceFiles.writeLastGoodCopy('old');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function writePartially() {
    entries.set(this.uri, 'ne');
    throw new Error('Injected failure: disk full');
  });
  await expect(deviceFiles.writeLastGoodCopy('new')).rejects.toThrow('disk full');
  expect((await deviceFiles.readLastGoodCopy()).text).toBe('old');
});

test('deleteAllFiles leaves nothing', async () => {
  await deviceFiles.writeLastGoodCopy('copy');
  await deviceFiles.shareBackup('backup.json', '{}');
  entries.set('cache/DocumentPicker', null).set('cache/DocumentPicker/import.json', '{}');
  await deviceFiles.deleteAllFiles();
  expect([...entries.keys()]).toEqual([]);
});
