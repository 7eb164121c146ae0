import { del, get, keys, set } from 'idb-keyval';

import type { Clock } from '@/services/clock/Clock';
import type { FileService, LastGoodCopyFile } from '@/services/files/FileService';

import { chooseFile } from './chooseFile';

const COPY_KEY = 'lastGoodCopy';

/** Keeps the last good copy in IndexedDB, apart from the store in localStorage. */
export function createBrowserFiles(clock: Clock): FileService {
  return {
    async pickFile() {
      const file = await chooseFile();
      return file && { byteCount: file.size, readText: () => file.text() };
    },
    async shareBackup(fileName, text) {
      const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    },
    hasLastGoodCopy: async () => (await keys()).includes(COPY_KEY),
    async readLastGoodCopy() {
      const copy = await get<LastGoodCopyFile>(COPY_KEY);
      if (!copy) throw new Error(`IndexedDB entry is missing: key=${COPY_KEY}`);
      return copy;
    },
    writeLastGoodCopy: (text) => set(COPY_KEY, { text, savedAt: clock.now().getTime() }),
    deleteAllFiles: () => del(COPY_KEY),
  };
}
