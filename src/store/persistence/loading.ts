import { parseBackup } from '@/domain/backup';
import { InputError } from '@/domain/inputError';
import { migrateDocument } from '@/domain/migrations';
import { repairTables } from '@/domain/repair';
import {
  type DeviceState,
  deviceStateSchema,
  SCHEMA_VERSION,
  type Subject,
  TABLE_DEFINITIONS,
  type Tables,
} from '@/domain/schema';
import { createNamedSubject, findSubjectByName } from '@/domain/subjects';
import { createEmptyTables } from '@/domain/tables';
import { parseTables } from '@/domain/validation';
import { t } from '@/locales/i18n';
import { SUBJECT_COLORS } from '@/theme/colors';

import type { StoreContext } from '../context';
import type { Documents, DocumentStore, StoredDocuments } from './documentStore';

const DERIVED_TABLE_NAMES: string[] = TABLE_DEFINITIONS.filter((table) => table.isDerived).map(
  ({ name }) => name,
);

interface Copy {
  tables: Tables;
  savedAt: number;
}

export interface LoadedState {
  /** Where `tables` comes from. A `repair` needs the student's consent, because it may lack rows. */
  source: 'store' | 'copy' | 'newInstall' | 'repair';
  tables: Tables;
  device: DeviceState;
  /** Whether the store already holds exactly `tables` and `device`. */
  isSaved: boolean;
  storeRevision: number;
  copyRevision: number | null;
  /** Null unless the copy was read. */
  copySavedAt: number | null;
}

export function isNewerVersionError(error: unknown): boolean {
  return error instanceof InputError && error.code === 'newerVersion';
}

function migrateStore(stored: StoredDocuments): Documents {
  return migrateDocument(stored.documents, stored.schemaVersion);
}

/** Like `parseWholeStore`, but ignores the derived tables and the device state. */
function parseWorkTables(stored: StoredDocuments): Tables {
  for (const [name, error] of Object.entries(stored.errors)) {
    if (name !== 'device' && !DERIVED_TABLE_NAMES.includes(name)) throw error;
  }
  return parseTables({
    ...migrateStore(stored),
    ...Object.fromEntries(DERIVED_TABLE_NAMES.map((name) => [name, []])),
  });
}

function parseWholeStore(stored: StoredDocuments): Tables {
  const errors = Object.values(stored.errors);
  if (errors.length > 0) throw errors[0];
  return parseTables(migrateStore(stored));
}

function pickPlaceholderName(subjects: Subject[], number = 1): string {
  const name = t('recovery.subjectName', { number });
  return findSubjectByName(subjects, name) ? pickPlaceholderName(subjects, number + 1) : name;
}

/** Discards a state that another installation wrote. Returns `device` itself if it needs no change. */
function bindDeviceState(device: DeviceState, installationId: string | undefined): DeviceState {
  if (installationId === undefined || installationId === device.installationId) return device;
  return device.installationId === undefined ? { ...device, installationId } : { installationId };
}

/** Returns a function that picks the best source of data. It never writes, and rejects only for a newer version. */
export function createLoader(
  context: StoreContext,
  documentStore: DocumentStore,
): () => Promise<LoadedState> {
  const { files, clock } = context.services;
  // After a failed read, iOS reports nothing on the retry. That must never count as an empty store.
  let mayStoreExist = false;

  /** Resolves to undefined, and logs the cause, if `read` fails. */
  async function tryRead<Value>(read: () => Value | Promise<Value>): Promise<Value | undefined> {
    try {
      return await read();
    } catch (error) {
      if (isNewerVersionError(error)) throw error;
      context.logError('loadState', error);
      return undefined;
    }
  }

  async function readCopy(): Promise<Copy> {
    const { text, savedAt } = await files.readLastGoodCopy();
    return { tables: parseBackup(text), savedAt };
  }

  function createPlaceholderSubject(id: string, others: Subject[]): Subject {
    const write = { now: clock.now(), createId: () => id };
    return createNamedSubject(others, pickPlaceholderName(others), SUBJECT_COLORS, write);
  }

  return async function loadState() {
    const [stored, copyRevision, installationId] = await Promise.all([
      tryRead(documentStore.read),
      tryRead(files.getLastGoodCopyRevision),
      tryRead(files.getInstallationId),
    ]);
    mayStoreExist ||= stored !== null;
    const storedDevice = deviceStateSchema.safeParse(stored?.documents.device).data ?? {};
    const device = bindDeviceState(storedDevice, installationId);
    const storeRevision = stored?.revision ?? 0;
    const base = {
      device,
      storeRevision,
      copyRevision: copyRevision ?? null,
      isSaved: false,
      copySavedAt: null,
    };

    // The copy is ahead when the store was replaced by the system, or failed to take the last changes.
    const isCopyNewer = stored ? (copyRevision ?? 0) > storeRevision : !mayStoreExist;
    // Opening the store overwrites the copy, so a copy whose revision could not be read must not count as older.
    const isStoreCurrent = copyRevision !== undefined && !isCopyNewer;
    const tables = stored && isStoreCurrent && (await tryRead(() => parseWholeStore(stored)));
    if (tables) {
      const isSaved = stored.schemaVersion === SCHEMA_VERSION && device === storedDevice;
      if (isSaved) stored.reusePages({ ...tables, device });
      return { ...base, source: 'store', tables, isSaved };
    }
    if (!mayStoreExist && copyRevision === null)
      return { ...base, source: 'newInstall', tables: createEmptyTables() };

    const copy = typeof copyRevision === 'number' ? await tryRead(readCopy) : undefined;
    const copySavedAt = copy?.savedAt ?? null;
    if (copy && isCopyNewer) return { ...base, source: 'copy', tables: copy.tables, copySavedAt };

    const isWorkWhole = stored && isStoreCurrent && (await tryRead(() => parseWorkTables(stored)));
    const repairedTables = repairTables({
      document: stored ? migrateStore(stored) : {},
      incompleteNames: Object.keys(stored?.errors ?? {}),
      copy: copy?.tables,
      createPlaceholderSubject,
    });
    return { ...base, source: isWorkWhole ? 'store' : 'repair', tables: repairedTables, copySavedAt };
  };
}
