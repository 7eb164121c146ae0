import {
  type AnyRow,
  createDefaultSettings,
  type Settings,
  TABLE_DEFINITIONS,
  type TableDefinition,
  type Tables,
} from './schema';

interface Row {
  id: string;
}

/** Builds every declared table. `getRows` must return rows of the given table. */
export function createTables(settings: Settings, getRows: (table: TableDefinition) => AnyRow[]): Tables {
  const entries = TABLE_DEFINITIONS.map((table) => [table.name, getRows(table)]);
  return { ...Object.fromEntries(entries), settings };
}

export function createEmptyTables(): Tables {
  return createTables(createDefaultSettings(), () => []);
}

export function indexByPrimaryKey({ primaryKey }: TableDefinition, rows: AnyRow[]): Map<unknown, AnyRow> {
  return new Map(rows.map((row) => [row[primaryKey], row]));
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

/** Assignments and marks need a subject, so only subjects and sessions are counted. */
export function hasWork({ subjects, sessions }: Tables): boolean {
  return subjects.length > 0 || sessions.length > 0;
}

/** Whether `after` has every value of `field` that `before` has, at the same index. Identical rows are not read. */
export function retainsColumn<T>(before: T[], after: T[], field: keyof T): boolean {
  return (
    before === after ||
    (before.length <= after.length &&
      before.every((row, index) => row === after[index] || row[field] === after[index]?.[field]))
  );
}
