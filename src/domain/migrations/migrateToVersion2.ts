import { isRawObject, type RawObject } from './rawDocument';

export function migrateToVersion2(document: RawObject): RawObject {
  const { settings } = document;
  return { ...document, settings: isRawObject(settings) ? { ...settings, schemaVersion: 2 } : settings };
}
