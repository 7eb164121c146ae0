import { File, Paths } from 'expo-file-system';

import { deleteIfExists } from '../files/deviceFileSystem';
import type { ErrorLog } from './ErrorLog';

const MAX_ENTRY_COUNT = 20;
const ENTRY_SEPARATOR = '\n\f\n';

export function createDeviceErrorLog(): ErrorLog {
  // Neither platform backs up the cache directory.
  const file = new File(Paths.cache, 'errors.log');
  let entries: string[] | null = null;

  function listEntries(): string[] {
    try {
      entries ??= file.exists ? file.textSync().split(ENTRY_SEPARATOR) : [];
    } catch {
      entries = [];
    }
    return entries;
  }

  return {
    listEntries,

    appendEntry(entry) {
      entries = [entry, ...listEntries()].slice(0, MAX_ENTRY_COUNT);
      try {
        file.write(entries.join(ENTRY_SEPARATOR));
      } catch {
        // The error being logged may be a full disk. The entry stays in memory.
      }
    },

    clearEntries() {
      entries = [];
      deleteIfExists(file);
    },
  };
}
