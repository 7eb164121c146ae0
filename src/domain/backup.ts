import { dropOrphanReminders } from './deletion';
import { InputError, requireText } from './inputError';
import { SCHEMA_VERSION, type Tables } from './schema';
import { assertIntegrity, assertSupportedVersion, parseTables } from './validation';

export const MAX_BACKUP_MEGABYTES = 25;

export function serializeBackup(tables: Tables): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...dropOrphanReminders(tables) });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError(text.startsWith('{') ? 'invalidJson' : 'notBackup');
  }
}

/** Throws an `InputError` that names the first problem. */
export function parseBackup(text: string): Tables {
  const document = parseJson(requireText(text));
  assertSupportedVersion(document);
  const tables = parseTables(document);
  assertIntegrity(tables);
  return tables;
}
