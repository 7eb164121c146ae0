import { parseBackup, serializeBackup } from '@/domain/backup';
import type { Tables } from '@/domain/schema';
import { createEmptyTables } from '@/domain/tables';

import type { StoreContext } from '../context';
import { createRetryingTask } from '../retryingTask';
import { createDocumentStore, type Documents } from './documentStore';
import { loadStoredState } from './loading';

export interface Persistence {
  load(): Promise<void>;
  /** Resolves to whether the current state is stored. */
  flush(): Promise<boolean>;
}

/** Follows the store: saves the tables that change, and keeps the last good copy. */
export function createPersistence(context: StoreContext): Persistence {
  const { store } = context;
  const { storage, files, system } = context.services;
  const documentStore = createDocumentStore(storage, system.createId);
  let savedDocuments: Documents = {};
  let copiedTables: Tables | null = null;

  async function saveChanges(): Promise<void> {
    const { status, tables, device } = store.getState();
    if (status !== 'ready') return;
    const documents: Documents = { ...tables, device };
    const changedEntries = Object.entries(documents).filter(([name, data]) => data !== savedDocuments[name]);
    try {
      if (changedEntries.length > 0) await documentStore.commit(Object.fromEntries(changedEntries));
      savedDocuments = documents;
      if (store.getState().hasSaveFailed) store.setState({ hasSaveFailed: false });
    } catch (error) {
      // A commit can fail after it took effect, so no table is assumed to be saved.
      savedDocuments = {};
      store.setState({ hasSaveFailed: true });
      throw error;
    } finally {
      void copyTask.run();
    }
  }

  async function refreshLastGoodCopy(): Promise<void> {
    // The first copy is written at once, because a copy is what reveals a store that later vanishes.
    if (store.getState().isForeground && (await files.hasLastGoodCopy())) return;
    const { tables } = store.getState();
    if (tables === copiedTables || !tables.settings.onboardingDone) return;
    const text = serializeBackup(tables);
    // Throws rather than replace a good copy with one that could not be restored.
    parseBackup(text);
    await files.writeLastGoodCopy(text);
    copiedTables = tables;
  }

  const saveTask = createRetryingTask(context, saveChanges);
  const copyTask = createRetryingTask(context, refreshLastGoodCopy);

  store.subscribe((state, previous) => {
    const hasChanged = state.tables !== previous.tables || state.device !== previous.device;
    if (hasChanged || state.isForeground !== previous.isForeground) saveTask.schedule();
  });

  return {
    async load() {
      const result = await loadStoredState(documentStore, files);
      if (result.status === 'loaded') {
        savedDocuments = { ...result.tables, device: result.device };
        context.replaceTables(result.tables, result.device);
      } else if (result.status === 'empty') {
        context.replaceTables(createEmptyTables());
      } else {
        store.setState(result);
      }
    },
    flush: saveTask.run,
  };
}
