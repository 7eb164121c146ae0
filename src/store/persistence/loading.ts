import { parseBackup } from '@/domain/backup';
import { dropOrphanReminders } from '@/domain/deletion';
import { InputError } from '@/domain/inputError';
import { type DeviceState, deviceStateSchema, type Tables } from '@/domain/schema';
import { assertIntegrity, parseTables } from '@/domain/validation';
import type { FileService } from '@/services/files/FileService';

import type { LastGoodCopy } from '../state';
import type { Documents, DocumentStore } from './documentStore';

type LoadResult =
  | { status: 'loaded'; tables: Tables; device: DeviceState }
  | { status: 'empty' }
  | { status: 'damaged' | 'missing' | 'newerVersion'; lastGoodCopy: LastGoodCopy | null };

function validateDocuments(documents: Documents): Tables & { device: DeviceState } {
  const tables = parseTables(documents);
  assertIntegrity(dropOrphanReminders(tables));
  return { ...tables, device: deviceStateSchema.parse(documents.device) };
}

async function loadLastGoodCopy(files: FileService): Promise<LastGoodCopy | null> {
  try {
    const { text, savedAt } = await files.readLastGoodCopy();
    return { tables: parseBackup(text), savedAt };
  } catch {
    return null;
  }
}

/** Never rejects and never writes. A store that cannot be read is reported as damaged, not as empty. */
export async function loadStoredState(documentStore: DocumentStore, files: FileService): Promise<LoadResult> {
  try {
    const documents = await documentStore.read(validateDocuments);
    if (documents) {
      const { device, ...tables } = documents;
      return { status: 'loaded', tables, device };
    }
    // Both platforms silently replace a database that they cannot open. The copy shows that one existed.
    if (await files.hasLastGoodCopy())
      return { status: 'missing', lastGoodCopy: await loadLastGoodCopy(files) };
    return { status: 'empty' };
  } catch (error) {
    if (error instanceof InputError && error.code === 'newerVersion')
      return { status: 'newerVersion', lastGoodCopy: null };
    return { status: 'damaged', lastGoodCopy: await loadLastGoodCopy(files) };
  }
}
