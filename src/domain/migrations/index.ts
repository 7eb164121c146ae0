import { describeLocation, InputError } from '../inputError';
import { SCHEMA_VERSION } from '../schema';
import { migrateToVersion2 } from './migrateToVersion2';
import type { RawObject } from './rawDocument';

/**
 * The entry at index `n` upgrades version `n + 1`. Only this directory knows an old shape.
 * A migration never throws: it passes on what it cannot read, so that validation names the field.
 */
const MIGRATIONS = [migrateToVersion2];

export function parseSchemaVersion(value: unknown): number {
  if (typeof value !== 'number' || !Number.isInteger(value) || value < 1)
    throw new InputError('invalidField', describeLocation(['schemaVersion'], value));
  if (value > SCHEMA_VERSION) throw new InputError('newerVersion');
  return value;
}

/** Upgrades the tables of a store, a last good copy or a backup to `SCHEMA_VERSION`. */
export function migrateDocument(document: RawObject, schemaVersion: number): RawObject {
  return MIGRATIONS.slice(schemaVersion - 1).reduce((migrated, migrate) => migrate(migrated), document);
}
