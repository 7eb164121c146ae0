import * as z from 'zod';

import { InputError, type InputErrorCode } from './inputError';
import { SCHEMA_VERSION, type Tables, tablesSchema } from './schema';
import { getSubjectNameKey } from './subjects';
import { collectIds } from './tables';
import { truncateText } from './text';

const MAX_QUOTED_LENGTH = 40;
const TABLES_WITH_IDS = ['subjects', 'assignments', 'reminders', 'marks', 'sessions', 'backgrounds'] as const;

const versionedSchema = z.object({ schemaVersion: z.unknown().refine((value) => value !== undefined) });

/** For example `assignments › 3 › dueDate: "2027-02-31"`. Rows count from 1. */
function describeLocation(path: PropertyKey[], value: unknown): string {
  const location = path
    .map((segment) => (typeof segment === 'number' ? segment + 1 : String(segment)))
    .join(' › ');
  return value === undefined
    ? location
    : `${location}: ${truncateText(JSON.stringify(value), MAX_QUOTED_LENGTH)}`;
}

export function assertSupportedVersion(document: unknown): void {
  const result = versionedSchema.safeParse(document);
  if (!result.success) throw new InputError('notBackup');
  const { schemaVersion } = result.data;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION)
    throw new InputError('newerVersion');
  if (schemaVersion !== SCHEMA_VERSION)
    throw new InputError('invalidField', describeLocation(['schemaVersion'], schemaVersion));
}

/** Validates every field. */
export function parseTables(document: unknown): Tables {
  const result = tablesSchema.safeParse(document, { reportInput: true });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InputError('invalidField', issue && describeLocation(issue.path, issue.input));
}

function assertUnique(tableName: string, fieldName: string, values: string[]): void {
  const seenValues = new Set<string>();
  values.forEach((value, index) => {
    if (seenValues.has(value))
      throw new InputError('duplicateValue', describeLocation([tableName, index, fieldName], value));
    seenValues.add(value);
  });
}

function assertReferences(
  tableName: string,
  references: (string | null)[],
  ids: Set<string>,
  code: InputErrorCode,
): void {
  const index = references.findIndex((id) => id !== null && !ids.has(id));
  if (index >= 0) throw new InputError(code, describeLocation([tableName, index], references[index]));
}

/** Validates unique values and references between tables. */
export function assertIntegrity(tables: Tables): void {
  for (const name of TABLES_WITH_IDS)
    assertUnique(
      name,
      'id',
      tables[name].map((row) => row.id),
    );
  assertUnique(
    'achievements',
    'key',
    tables.achievements.map((row) => row.key),
  );
  assertUnique(
    'subjects',
    'name',
    tables.subjects.map((row) => getSubjectNameKey(row.name)),
  );

  const subjectIds = collectIds(tables.subjects);
  for (const name of ['assignments', 'marks', 'sessions'] as const) {
    const references = tables[name].map((row) => row.subjectId);
    assertReferences(name, references, subjectIds, 'missingSubject');
  }
  const assignmentIds = collectIds(tables.assignments);
  for (const name of ['marks', 'reminders'] as const) {
    const references = tables[name].map((row) => row.assignmentId);
    assertReferences(name, references, assignmentIds, 'missingAssignment');
  }
}
