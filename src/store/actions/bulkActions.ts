import { deleteAssignments } from '@/domain/assignments/deleteAssignments';
import { editAssignment, setAssignmentStatus } from '@/domain/assignments/editing';
import type { Assignment } from '@/domain/schema';
import { upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

/** Each changes any number of assignments under one undo, and returns false if the change was refused. */
export interface BulkActions {
  completeAssignments(ids: string[]): boolean;
  /** Each assignment keeps its time of day. */
  moveAssignments(ids: string[], dueDate: string): boolean;
  deleteAssignments(ids: string[]): boolean;
}

function describeAssignments(assignments: Assignment[]): string {
  const [first] = assignments;
  return first && assignments.length === 1
    ? first.title
    : t('count.assignments', { count: assignments.length });
}

export function createBulkActions({ store, updateTables }: StoreContext): BulkActions {
  function findAssignments(ids: string[]): Assignment[] {
    const idSet = new Set(ids);
    return store.getState().tables.assignments.filter(({ id }) => idSet.has(id));
  }

  function updateAssignments(
    rows: Assignment[],
    updateRow: (row: Assignment, now: Date) => Assignment,
    message: string,
  ): boolean {
    return updateTables(
      ({ assignments }, { now }) => ({
        assignments: upsertRows(
          assignments,
          rows.map((row) => updateRow(row, now)),
        ),
      }),
      { message },
    );
  }

  return {
    completeAssignments(ids) {
      const rows = findAssignments(ids).filter(({ status }) => status === 'open');
      const message = t('undo.completed', { name: describeAssignments(rows) });
      return updateAssignments(rows, (row, now) => setAssignmentStatus(row, 'completed', now), message);
    },

    moveAssignments(ids, dueDate) {
      const rows = findAssignments(ids).filter((row) => row.dueDate !== dueDate);
      const date = store.getState().formatter.formatDate(dueDate);
      const message = t('undo.moved', { name: describeAssignments(rows), date });
      return updateAssignments(rows, (row, now) => editAssignment(row, { dueDate }, now), message);
    },

    deleteAssignments: (ids) =>
      updateTables((tables) => deleteAssignments(tables, ids), {
        message: t('undo.deleted', { name: describeAssignments(findAssignments(ids)) }),
      }),
  };
}
