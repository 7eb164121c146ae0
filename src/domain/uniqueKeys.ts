import type { AnyRow, TableDefinition } from './schema';

interface UniqueKey {
  field: string;
  getKey: (row: AnyRow) => unknown;
}

/** The primary key, then the table's other unique fields. */
export function listUniqueKeys({ primaryKey, uniqueFields = [] }: TableDefinition): UniqueKey[] {
  return [{ field: primaryKey, getKey: (row) => row[primaryKey] }, ...uniqueFields];
}

/** Returns a predicate for one pass over a table: whether an earlier row had the same non-null key. */
export function matchDuplicateKey({ getKey }: UniqueKey): (row: AnyRow) => boolean {
  const seenKeys = new Set<unknown>();
  return (row) => {
    const key = getKey(row);
    if (seenKeys.has(key)) return true;
    if (key !== null) seenKeys.add(key);
    return false;
  };
}
