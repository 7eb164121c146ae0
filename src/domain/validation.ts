import * as z from 'zod';

import { memoize } from './collections';
import { matchDanglingReference } from './deletion';
import { describeLocation, InputError } from './inputError';
import {
  type AnyRow,
  settingsSchema,
  TABLE_DEFINITIONS,
  type TableDefinition,
  type TableName,
  type Tables,
} from './schema';
import { createTables, retainsColumn } from './tables';
import { listUniqueKeys, matchDuplicateKey } from './uniqueKeys';

/** In a smaller table, compiling the schema costs more than it saves. */
const MIN_COMPILED_ROW_COUNT = 100;

/** A compiled schema makes the same checks, several times faster. */
const compileSchema = memoize((schema: z.ZodType<AnyRow>) => z.compile(schema));

function pickRowSchema(rowSchema: z.ZodType<AnyRow>, rowCount: number): z.ZodType<AnyRow> {
  return rowCount < MIN_COMPILED_ROW_COUNT ? rowSchema : compileSchema(rowSchema);
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const location = issue && describeLocation([...path, ...issue.path], issue.input);
  throw new InputError('invalidField', location, issue?.message);
}

function assertUniqueKeys(table: TableDefinition, rows: AnyRow[]): void {
  for (const uniqueKey of listUniqueKeys(table)) {
    const index = rows.findIndex(matchDuplicateKey(uniqueKey));
    const duplicate = rows[index];
    if (!duplicate) continue;
    const location = describeLocation([table.name, index, uniqueKey.field], uniqueKey.getKey(duplicate));
    throw new InputError('duplicateValue', location);
  }
}

/** Validates unique keys and references. Columns that are the same in `validTables` are skipped. */
function assertIntegrity(tables: Tables, validTables?: Tables): void {
  const isRetained = (name: TableName, field: string): boolean =>
    validTables !== undefined && retainsColumn<AnyRow>(validTables[name], tables[name], field);
  const hasChanged = (name: TableName, field: string): boolean =>
    validTables?.[name].length !== tables[name].length || !isRetained(name, field);

  for (const definition of TABLE_DEFINITIONS) {
    const { name, primaryKey, uniqueFields, references = [], isDerived } = definition;
    const rows: AnyRow[] = tables[name];
    if (uniqueFields || hasChanged(name, primaryKey)) assertUniqueKeys(definition, rows);
    if (isDerived) continue;

    for (const { field, table } of references) {
      if (!hasChanged(name, field) && isRetained(table, 'id')) continue;
      const index = rows.findIndex(matchDanglingReference(field, tables[table]));
      if (index >= 0)
        throw new InputError(
          'missingReference',
          describeLocation([name, index], rows[index]?.[field]),
          table,
        );
    }
  }
}

/** Validates a document of the current version. Stops at the first problem, with an `InputError`. */
export function parseTables(document: Record<string, unknown>): Tables {
  const settings = parseValue(settingsSchema, document.settings, ['settings']);
  const tables = createTables(settings, ({ name, rowSchema }) => {
    const rows = document[name];
    if (!Array.isArray(rows)) throw new InputError('invalidField', describeLocation([name], rows));
    const schema = pickRowSchema(rowSchema, rows.length);
    return rows.map((row, index) => parseValue(schema, row, [name, index]));
  });
  assertIntegrity(tables);
  return tables;
}

/** Throws whatever `parseTables` would throw for `after`, checking only what differs from the valid `before`. */
export function assertValidChange(before: Tables, after: Tables): void {
  if (after.settings !== before.settings) parseValue(settingsSchema, after.settings, ['settings']);
  for (const { name, rowSchema } of TABLE_DEFINITIONS) {
    if (after[name] === before[name]) continue;
    const validRows: AnyRow[] = before[name];
    const schema = pickRowSchema(rowSchema, after[name].length);
    // Rows after an insertion or a deletion keep their index from the end.
    const shift = validRows.length - after[name].length;
    after[name].forEach((row, index) => {
      if (row !== validRows[index] && row !== validRows[index + shift])
        parseValue(schema, row, [name, index]);
    });
  }
  assertIntegrity(after, before);
}
