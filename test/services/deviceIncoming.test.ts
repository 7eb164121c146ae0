import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { deviceIncoming } from '@/services/incoming/deviceIncoming';

import { entries } from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const FILE_URL = Platform.OS === 'ios' ? 'file:///app/Documents/Inbox/term.ics' : 'content://downloads/7';

/** Resolves to the texts that the listener has read, and reads later. */
async function launchWithUrl(url) {
  const texts = [];
  getLinkingURL.mockReturnValue(url);
  deviceIncoming.subscribeToFiles(async (openFile) => {
    texts.push(String(await (await openFile()).readBytes()));
  });
  await new Promise(setImmediate);
  return texts;
}

beforeEach(() => {
  jest.clearAllMocks();
  entries.set(FILE_URL, 'BEGIN:VCALENDAR');
});

test('the file that launched the app is delivered', async () => {
  expect(await launchWithUrl(FILE_URL)).toEqual(['BEGIN:VCALENDAR']);
});

test('a file that arrives while the app runs is delivered', async () => {
  const texts = await launchWithUrl(null);
  const [[, handleUrl]] = addEventListener.mock.calls;
  await handleUrl({ url: FILE_URL });
  expect(texts).toEqual(['BEGIN:VCALENDAR']);
});

test('a URL of another scheme is ignored', async () => {
  expect(await launchWithUrl('app.termlark://open')).toEqual([]);
});

test('the launch URL is cleared, so that a reload does not repeat it', async () => {
  await launchWithUrl(FILE_URL);
  expect(clearInitialURL).toHaveBeenCalled();
});

test('only the copy in the iOS inbox is deleted', async () => {
  await launchWithUrl(FILE_URL);
  expect(entries.has(FILE_URL)).toBe(Platform.OS === 'android');
});
