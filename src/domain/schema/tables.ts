import type * as z from 'zod';

import { achievementSchema } from './achievement';
import { assignmentSchema, NO_SERIES } from './assignment';
import { backgroundSchema, sessionSchema } from './focus';
import { markSchema } from './mark';
import { reminderSchema } from './reminder';
import { seriesSchema } from './series';
import type { Settings } from './settings';
import { getSubjectNameKey, subjectSchema } from './subject';

interface TableDeclaration<Row, Name = string> {
  rowSchema: z.ZodType<Row>;
  primaryKey: keyof Row & string;
  /** Rows whose `getKey` is null are exempt. */
  uniqueFields?: { field: keyof Row & string; getKey: (row: Row) => string | null }[];
  /** When the referenced row is deleted, `onDelete` deletes this row too, or overwrites the given fields. */
  references?: { field: keyof Row & string; table: Name; onDelete: 'cascade' | NoInfer<Partial<Row>> }[];
  /** A follower rebuilds the table, so losing it is not damage and its references may dangle. */
  isDerived?: boolean;
}

function declareTable<Row>(declaration: TableDeclaration<Row>): TableDeclaration<Row> {
  return declaration;
}

/**
 * Types, validation, deletion, undo, storage, repair and backups all read these declarations.
 * A table is declared after the tables that it references.
 */
const DECLARATIONS = {
  subjects: declareTable({
    rowSchema: subjectSchema,
    primaryKey: 'id',
    uniqueFields: [
      { field: 'name', getKey: ({ name, archived }) => (archived ? null : getSubjectNameKey(name)) },
    ],
  }),
  series: declareTable({
    rowSchema: seriesSchema,
    primaryKey: 'id',
    references: [{ field: 'subjectId', table: 'subjects', onDelete: 'cascade' }],
  }),
  assignments: declareTable({
    rowSchema: assignmentSchema,
    primaryKey: 'id',
    references: [
      { field: 'subjectId', table: 'subjects', onDelete: 'cascade' },
      { field: 'seriesId', table: 'series', onDelete: NO_SERIES },
    ],
  }),
  reminders: declareTable({
    rowSchema: reminderSchema,
    primaryKey: 'id',
    references: [{ field: 'assignmentId', table: 'assignments', onDelete: 'cascade' }],
    isDerived: true,
  }),
  marks: declareTable({
    rowSchema: markSchema,
    primaryKey: 'id',
    references: [
      { field: 'subjectId', table: 'subjects', onDelete: 'cascade' },
      { field: 'assignmentId', table: 'assignments', onDelete: { assignmentId: null } },
    ],
  }),
  sessions: declareTable({
    rowSchema: sessionSchema,
    primaryKey: 'id',
    references: [{ field: 'subjectId', table: 'subjects', onDelete: { subjectId: null } }],
  }),
  backgrounds: declareTable({ rowSchema: backgroundSchema, primaryKey: 'id' }),
  achievements: declareTable({ rowSchema: achievementSchema, primaryKey: 'key', isDerived: true }),
};

export type TableName = keyof typeof DECLARATIONS;

export type Tables = { [Name in TableName]: z.infer<(typeof DECLARATIONS)[Name]['rowSchema']>[] } & {
  settings: Settings;
};

/** A row of any table, for code that is driven by the declarations. */
export type AnyRow = Record<string, unknown>;

export interface TableDefinition extends TableDeclaration<AnyRow, TableName> {
  name: TableName;
}

export const TABLE_DEFINITIONS = Object.entries(DECLARATIONS).map(([name, declaration]) => ({
  name,
  ...declaration,
})) as TableDefinition[];
