import { SCHEMA_VERSION, type Tables } from './schema';

interface Row {
  id: string;
}

export function createEmptyTables(): Tables {
  return {
    subjects: [],
    assignments: [],
    reminders: [],
    marks: [],
    sessions: [],
    backgrounds: [],
    achievements: [],
    settings: {
      theme: 'system',
      defaultReminderTime: '08:00',
      defaultOffsets: [60, 1440],
      onboardingDone: false,
      schemaVersion: SCHEMA_VERSION,
    },
  };
}

export function findById<T extends Row>(rows: T[], id: string | null | undefined): T | undefined {
  return rows.find((row) => row.id === id);
}

export function indexById<T extends Row>(rows: T[]): Map<string, T> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function collectIds(rows: Row[]): Set<string> {
  return new Set(rows.map((row) => row.id));
}

/** Replaces rows by id and appends new ones. Other rows keep their identity and order. */
export function upsertRows<T extends Row>(rows: T[], changedRows: T[]): T[] {
  if (changedRows.length === 0) return rows;
  const remaining = indexById(changedRows);
  const updatedRows = rows.map((row) => {
    const replacement = remaining.get(row.id);
    if (!replacement) return row;
    remaining.delete(row.id);
    return replacement;
  });
  return updatedRows.concat([...remaining.values()]);
}

/** Returns the same array when nothing matches, so that the table is not saved again. */
export function updateWhere<T>(rows: T[], matches: (row: T) => boolean, changes: Partial<T>): T[] {
  return rows.some(matches) ? rows.map((row) => (matches(row) ? { ...row, ...changes } : row)) : rows;
}

/** Returns the same array when nothing matches, so that the table is not saved again. */
export function deleteWhere<T>(rows: T[], matches: (row: T) => boolean): T[] {
  const remainingRows = rows.filter((row) => !matches(row));
  return remainingRows.length === rows.length ? rows : remainingRows;
}
