import { shallow } from 'zustand/vanilla/shallow';

import { serializeBackup } from '@/domain/backup';
import type { DeviceState, Tables } from '@/domain/schema';
import { hasWork } from '@/domain/tables';

import type { StoreContext } from '../context';
import { createRetryingTask } from '../retryingTask';
import { createTimer } from '../timer';
import type { UndoEntry } from '../undoStack';
import { createDocumentStore, type Documents } from './documentStore';
import { createLoader, isNewerVersionError, type LoadedState } from './loading';

const WRITE_TIMEOUT_MS = 10_000;

interface Snapshot {
  tables: Tables;
  device: DeviceState;
}

export interface Persistence {
  load(): Promise<void>;
  /** Resolves to whether the current state is stored. */
  flush(): Promise<boolean>;
  /** Refreshes the last good copy after the next save, and again if the latest action is undone. */
  requestCopy(): void;
  /** Stores `snapshot`, and replaces the state only if that succeeded. Resolves to whether it did. */
  saveThenReplace(snapshot: Snapshot): Promise<boolean>;
}

/** Follows the store: saves the tables that change, and keeps the last good copy. */
export function createPersistence(context: StoreContext): Persistence {
  const { store } = context;
  const { storage, files, system, clock } = context.services;
  const documentStore = createDocumentStore(storage, system.createId);
  const loadState = createLoader(context, documentStore);
  const writeTimer = createTimer(clock);
  let latest: { tables: Tables | null; revision: number } = { tables: null, revision: 0 };
  let saved: { documents: Documents; revision: number } | null = null;
  let pendingReplacement: Snapshot | null = null;
  let copyRevision: number | null = null;
  let isCopyRequested = false;
  let copiedUndoEntry: UndoEntry | null = null;

  /**
   * Numbers the states in order, so that a start can tell whether the store or the copy is newer.
   * The timestamp keeps that order after a start that could not read the store's revision.
   */
  function assignRevision(tables: Tables): number {
    if (!shallow(tables, latest.tables))
      latest = { tables, revision: Math.max(latest.revision + 1, clock.now().getTime()) };
    return latest.revision;
  }

  function setSaveFailed(hasSaveFailed: boolean): void {
    if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
  }

  // No second commit starts meanwhile, because the first could still switch the head afterwards.
  function handleWriteTimeout(): void {
    context.logError('saveChanges', new Error(`Commit has not settled: timeoutMs=${WRITE_TIMEOUT_MS}`));
    setSaveFailed(true);
  }

  async function saveChanges(): Promise<void> {
    if (!pendingReplacement && store.getState().status !== 'ready') return setSaveFailed(false);
    const { tables, device } = pendingReplacement ?? store.getState();
    const revision = assignRevision(tables);
    const documents: Documents = { ...tables, device };
    const changedEntries = Object.entries(documents).filter(
      ([name, data]) => data !== saved?.documents[name],
    );
    try {
      if (changedEntries.length > 0 || revision !== saved?.revision) {
        writeTimer.start(handleWriteTimeout, WRITE_TIMEOUT_MS);
        await documentStore.commit(Object.fromEntries(changedEntries), revision);
      }
      saved = { documents, revision };
      setSaveFailed(false);
    } catch (error) {
      // A commit can fail after it took effect, so no table is assumed to be saved.
      saved = null;
      setSaveFailed(true);
      throw error;
    } finally {
      writeTimer.cancel();
      void copyTask.run();
    }
  }

  async function refreshLastGoodCopy(): Promise<void> {
    const { tables, isForeground, hasSaveFailed } = store.getState();
    const isDue = !isForeground || hasSaveFailed || isCopyRequested || copyRevision === null;
    if (!isDue || !tables.settings.onboardingDone || pendingReplacement) return;
    const revision = assignRevision(tables);
    if (revision !== copyRevision) await files.writeLastGoodCopy(serializeBackup(tables), revision);
    copyRevision = revision;
    if (tables === store.getState().tables) isCopyRequested = false;
  }

  const saveTask = createRetryingTask(context, 'saveChanges', saveChanges);
  const copyTask = createRetryingTask(context, 'refreshLastGoodCopy', refreshLastGoodCopy);

  function flush(): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.setTimeout(() => resolve(false), WRITE_TIMEOUT_MS);
      void saveTask.run().then(resolve).finally(cancelTimeout);
    });
  }

  function applyLoadedState(loaded: LoadedState): void {
    const { source, tables, device, isSaved, storeRevision, copySavedAt } = loaded;
    copyRevision = loaded.copyRevision;
    latest = { tables: isSaved ? tables : null, revision: Math.max(storeRevision, copyRevision ?? 0) };
    saved = isSaved ? { documents: { ...tables, device }, revision: storeRevision } : null;
    if (source === 'repair') {
      const recovery = hasWork(tables) ? { tables, copySavedAt } : null;
      return store.setState({ status: 'damaged', device, recovery });
    }
    context.replaceTables(tables, { device });
    if (source === 'copy') store.setState({ loadedCopySavedAt: copySavedAt });
  }

  store.subscribe((state, previous) => {
    const hasChanged = state.tables !== previous.tables || state.device !== previous.device;
    if (copiedUndoEntry && !state.undoStack.includes(copiedUndoEntry)) {
      copiedUndoEntry = null;
      isCopyRequested ||= hasChanged;
    }
    if (hasChanged || state.isForeground !== previous.isForeground) saveTask.schedule();
    // A commit that never settles must not hold up the copy.
    const hasLeftForeground = !state.isForeground && previous.isForeground;
    if (hasLeftForeground || (state.hasSaveFailed && (hasChanged || !previous.hasSaveFailed)))
      copyTask.schedule();
  });

  return {
    flush,

    async load() {
      try {
        const loaded = await loadState();
        // A retry can finish after the student has chosen another way to recover.
        if (store.getState().status !== 'ready') applyLoadedState(loaded);
      } catch (error) {
        context.logError('load', error);
        store.setState({ status: isNewerVersionError(error) ? 'newerVersion' : 'damaged' });
      }
    },

    requestCopy() {
      copiedUndoEntry = store.getState().undoStack.at(-1) ?? null;
      isCopyRequested = true;
      saveTask.schedule();
    },

    async saveThenReplace(snapshot) {
      pendingReplacement = snapshot;
      const isSaved = await flush();
      pendingReplacement = null;
      if (isSaved) context.replaceTables(snapshot.tables, { device: snapshot.device });
      // After a failure this puts the current state back, in case the commit took effect.
      saveTask.schedule();
      isCopyRequested = true;
      return isSaved;
    },
  };
}
