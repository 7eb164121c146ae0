import { del, get, set } from 'idb-keyval';

import type { Clock } from '@/services/clock/Clock';
import type { FileService, LastGoodCopyFile } from '@/services/files/FileService';

import { chooseFile } from './chooseFile';

const COPY_KEY = 'lastGoodCopy';

interface StoredCopy extends LastGoodCopyFile {
  revision?: number;
}

async function downloadBackup(fileName: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Keeps the last good copy in IndexedDB, apart from the store in localStorage. */
export function createBrowserFiles(clock: Clock): FileService {
  return {
    async pickFile() {
      const file = await chooseFile();
      return (
        file && { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
      );
    },

    shareBackup: downloadBackup,

    async saveBackup(fileName, text) {
      await downloadBackup(fileName, text);
      return true;
    },

    async getLastGoodCopyRevision() {
      const copy = await get<StoredCopy>(COPY_KEY);
      return copy ? (copy.revision ?? 0) : null;
    },

    async readLastGoodCopy() {
      const copy = await get<StoredCopy>(COPY_KEY);
      if (!copy) throw new Error(`IndexedDB entry is missing: key=${COPY_KEY}`);
      return copy;
    },

    writeLastGoodCopy: (text, revision) => set(COPY_KEY, { text, revision, savedAt: clock.now().getTime() }),

    // Nothing transfers a browser's storage.
    getInstallationId: async () => 'preview',

    deleteAllFiles: () => del(COPY_KEY),
  };
}
