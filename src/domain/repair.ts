import { resolveDanglingReferences } from './deletion';
import type { RawObject } from './migrations/rawDocument';
import {
  type AnyRow,
  createDefaultSettings,
  settingsSchema,
  type Subject,
  TABLE_DEFINITIONS,
  type TableDefinition,
  type Tables,
} from './schema';
import { createTables, deleteWhere } from './tables';
import { listUniqueKeys, matchDuplicateKey } from './uniqueKeys';

interface RepairSources {
  /** What could be read from the store, migrated to the current version. */
  document: RawObject;
  /** The tables that lost a page. */
  incompleteNames: string[];
  copy: Tables | undefined;
  /** Creates the subject for readable rows that have lost their own. Its name must differ from all `others`. */
  createPlaceholderSubject: (id: string, others: Subject[]) => Subject;
}

/** Keeps the first row for each unique key. */
function dropDuplicateRows(table: TableDefinition, rows: AnyRow[]): AnyRow[] {
  return listUniqueKeys(table).reduce(
    (remainingRows, uniqueKey) => deleteWhere(remainingRows, matchDuplicateKey(uniqueKey)),
    rows,
  );
}

function listReferencedSubjectIds(tables: Tables): string[] {
  const ids = TABLE_DEFINITIONS.flatMap(({ name, references = [] }) =>
    references
      .filter(({ table }) => table === 'subjects')
      .flatMap(({ field }) => tables[name].map((row: AnyRow) => row[field])),
  );
  return [...new Set(ids)].filter((id) => typeof id === 'string');
}

/** Valid tables with every readable row of a damaged store. The copy fills in the tables that lost rows. */
export function repairTables({
  document,
  incompleteNames,
  copy,
  createPlaceholderSubject,
}: RepairSources): Tables {
  const settings = settingsSchema.safeParse(document.settings).data ??
    copy?.settings ?? { ...createDefaultSettings(), onboardingDone: true };
  const readable = createTables(settings, ({ name, rowSchema }) => {
    const rows = document[name];
    return Array.isArray(rows) ? rows.flatMap<AnyRow>((row) => rowSchema.safeParse(row).data ?? []) : [];
  });

  const merged = createTables(settings, (table) => {
    const { name } = table;
    const rows = document[name];
    const isIntact =
      Array.isArray(rows) && rows.length === readable[name].length && !incompleteNames.includes(name);
    return dropDuplicateRows(table, isIntact ? readable[name] : [...readable[name], ...(copy?.[name] ?? [])]);
  });
  const lostSubjectIds = listReferencedSubjectIds(readable).filter(
    (id) => !merged.subjects.some((subject) => subject.id === id),
  );
  const subjects = lostSubjectIds.reduce(
    (others, id) => [...others, createPlaceholderSubject(id, others)],
    merged.subjects,
  );
  return resolveDanglingReferences({ ...merged, subjects });
}
