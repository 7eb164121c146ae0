import type { AnyRow, TableDefinition, Tables } from './schema';
import { createTables, indexByPrimaryKey } from './tables';

/** Rows are immutable, so what an action changed is the rows that differ between these two. */
export interface TablesChange {
  before: Tables;
  after: Tables;
}

/** A field that was changed again after the action keeps its later value. */
function revertRow<Row extends AnyRow>(before: Row, after: Row, current: Row): Row {
  if (before === after) return current;
  if (current === after) return before;
  const laterFields = Object.keys({ ...after, ...current }).filter(
    (field) => current[field] !== after[field],
  );
  return { ...before, ...Object.fromEntries(laterFields.map((field) => [field, current[field]])) };
}

function revertTable(table: TableDefinition, change: TablesChange, currentRows: AnyRow[]): AnyRow[] {
  const beforeRows = change.before[table.name];
  const afterRows = change.after[table.name];
  if (beforeRows === afterRows) return currentRows;
  if (currentRows === afterRows) return beforeRows;

  const before = indexByPrimaryKey(table, beforeRows);
  const after = indexByPrimaryKey(table, afterRows);
  const current = indexByPrimaryKey(table, currentRows);
  const revertedRows = [...before].flatMap(([key, beforeRow]) => {
    const afterRow = after.get(key);
    const currentRow = current.get(key);
    if (!afterRow) return [currentRow ?? beforeRow];
    return currentRow ? [revertRow(beforeRow, afterRow, currentRow)] : [];
  });
  const laterRows = [...current].filter(([key]) => !before.has(key) && !after.has(key)).map(([, row]) => row);
  return [...revertedRows, ...laterRows];
}

/** Restores the rows that `change` touched, in their original order, and keeps what has changed since. */
export function revertChange(current: Tables, change: TablesChange): Tables {
  const settings = revertRow(change.before.settings, change.after.settings, current.settings);
  return createTables(settings, (table) => revertTable(table, change, current[table.name]));
}
