import type { ErrorLog } from '@/services/errorLog/ErrorLog';

export function createMemoryErrorLog(): ErrorLog {
  let entries: string[] = [];
  return {
    listEntries: () => entries,
    appendEntry(entry) {
      entries = [entry, ...entries];
    },
    clearEntries() {
      entries = [];
    },
  };
}
