import { migrateMarkLinks } from './migrateMarkLinks';
import { migrateReminders } from './migrateReminders';
import { migrateSeries } from './migrateSeries';
import { isRawObject, type RawObject } from './rawDocument';

function setSchemaVersion(document: RawObject): RawObject {
  const { settings } = document;
  return { ...document, settings: isRawObject(settings) ? { ...settings, schemaVersion: 2 } : settings };
}

const STEPS = [setSchemaVersion, migrateMarkLinks, migrateReminders, migrateSeries];

export function migrateToVersion2(document: RawObject): RawObject {
  return STEPS.reduce((migrated, migrate) => migrate(migrated), document);
}
