import { getStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { deleteIfExists } from '../files/deviceFileSystem';
import type { IncomingFileListener, IncomingService } from './IncomingService';

/** iOS hands over a copy in the app's inbox. Android lends the other app's file. */
const FILE_SCHEME = Platform.OS === 'ios' ? 'file:' : 'content:';

async function deliverFile(url: string | null, listener: IncomingFileListener): Promise<void> {
  if (!url?.startsWith(FILE_SCHEME)) return;
  // The latest URL outlives the runtime, so a reload would open the file again.
  clearInitialURL();
  await listener(async () => {
    const file = new File(url);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  });
  if (Platform.OS === 'ios' && url.includes('Inbox/')) deleteIfExists(new File(url));
}

export const deviceIncoming: IncomingService = {
  subscribeToFiles(listener) {
    addEventListener('url', ({ url }) => deliverFile(url, listener));
    void deliverFile(getLinkingURL(), listener);
  },
  readClipboard: () => getStringAsync(),
};
