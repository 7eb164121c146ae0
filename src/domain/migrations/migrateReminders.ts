import { isRawObject, type RawObject } from './rawDocument';

function toExtraReminders(row: unknown): unknown {
  if (!isRawObject(row) || row.oneOffReminder === undefined) return row;
  const { oneOffReminder, ...fields } = row;
  return { ...fields, extraReminders: [oneOffReminder] };
}

/** Version 1 had no `homeworkTime`, and a single `oneOffReminder` in place of `extraReminders`. */
export function migrateReminders(document: RawObject): RawObject {
  const { settings, assignments } = document;
  return {
    ...document,
    settings: isRawObject(settings) ? { homeworkTime: '17:00', ...settings } : settings,
    assignments: Array.isArray(assignments) ? assignments.map(toExtraReminders) : assignments,
  };
}
