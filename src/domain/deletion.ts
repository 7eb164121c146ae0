import { type AnyRow, TABLE_DEFINITIONS, type TableName, type Tables } from './schema';
import { deleteWhere, updateWhere } from './tables';

/** Returns a predicate: whether a row's `field` is set to an id that no row of `targetRows` has. */
export function matchDanglingReference(field: string, targetRows: AnyRow[]): (row: AnyRow) => boolean {
  const targetIds = new Set(targetRows.map((row) => row.id));
  return (row) => typeof row[field] === 'string' && !targetIds.has(row[field]);
}

/** Applies the declared `onDelete` to every row that references a missing row. */
export function resolveDanglingReferences(tables: Tables): Tables {
  let result = tables;
  for (const { name, references = [] } of TABLE_DEFINITIONS) {
    for (const { field, table, onDelete } of references) {
      const isDangling = matchDanglingReference(field, result[table]);
      const rows: AnyRow[] = result[name];
      result = {
        ...result,
        [name]:
          onDelete === 'cascade' ? deleteWhere(rows, isDangling) : updateWhere(rows, isDangling, onDelete),
      };
    }
  }
  return result;
}

export function deleteRows(tables: Tables, name: TableName, ids: string[]): Tables {
  const deletedIds = new Set<unknown>(ids);
  const rows = deleteWhere<AnyRow>(tables[name], (row) => deletedIds.has(row.id));
  return resolveDanglingReferences({ ...tables, [name]: rows });
}
