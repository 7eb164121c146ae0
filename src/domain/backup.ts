import { resolveDanglingReferences } from './deletion';
import { InputError, requireText } from './inputError';
import { migrateDocument, parseSchemaVersion } from './migrations';
import { isRawObject } from './migrations/rawDocument';
import { SCHEMA_VERSION, type Tables } from './schema';
import { parseTables } from './validation';

/** Applies to exports as well as imports. */
export const MAX_BACKUP_MEGABYTES = 100;

/** Blank text, a zip archive, or a JSON object in any Unicode encoding. Each has a message of its own. */
const RECOGNIZED_START = /^[\s\0\uFFFD]*(?:$|\{|PK)/;

export function serializeBackup(tables: Tables): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...resolveDanglingReferences(tables) });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InputError(text.startsWith('{') ? 'invalidJson' : 'notBackup');
  }
}

/** Reads a backup of any released version. Throws an `InputError` that names the first problem. */
export function parseBackup(text: string): Tables {
  if (!RECOGNIZED_START.test(text)) throw new InputError('notBackup');
  const document = parseJson(requireText(text));
  if (!isRawObject(document) || document.schemaVersion === undefined) throw new InputError('notBackup');
  return parseTables(migrateDocument(document, parseSchemaVersion(document.schemaVersion)));
}
