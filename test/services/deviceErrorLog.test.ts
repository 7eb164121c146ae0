import { createDeviceErrorLog } from '@/services/errorLog/deviceErrorLog';

import { entries, File } from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));

beforeEach(() => entries.clear());

test('entries survive a restart, newest first', () => {
  createDeviceErrorLog().appendEntry('first\n  at frame');
  createDeviceErrorLog().appendEntry('second');
  expect(createDeviceErrorLog().listEntries()).toEqual(['second', 'first\n  at frame']);
});

test('only the latest 20 entries are kept', () => {
  const errorLog = createDeviceErrorLog();
  for (let index = 0; index < 25; index += 1) errorLog.appendEntry(`entry ${index}`);
  expect(errorLog.listEntries().at(-1)).toBe('entry 5');
});

test('an entry that cannot be written stays in memory', () => {
  const errorLog = createDeviceErrorLog();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('Injected failure: disk full');
  });
  errorLog.appendEntry('entry');
  expect(errorLog.listEntries()).toEqual(['entry']);
});

test('clearEntries deletes the file', () => {
  const errorLog = createDeviceErrorLog();
  errorLog.appendEntry('entry');
  errorLog.clearEntries();
  expect([...entries.keys()]).toEqual([]);
});
