import { deleteAssignments } from '@/domain/assignments/deleteAssignments';
import { editAssignment, setAssignmentStatus } from '@/domain/assignments/editing';
import { addDays, toDateString } from '@/domain/dates';
import { listLessonDates } from '@/domain/lessons';
import type { Assignment } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

/** Each changes any number of assignments under one undo, and returns false if the change was refused. */
export interface BulkActions {
  completeAssignments(ids: string[]): boolean;
  /** Each assignment keeps its time of day. */
  moveAssignments(ids: string[], dueDate: string): boolean;
  /** Moves one assignment a day later. */
  postponeAssignment(id: string): boolean;
  /** Moves each to the next lesson of its own subject. */
  moveToNextLesson(ids: string[]): boolean;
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

  function moveAssignments(ids: string[], dueDate: string): boolean {
    const rows = findAssignments(ids).filter((row) => row.dueDate !== dueDate);
    const date = store.getState().formatter.formatDate(dueDate);
    const message = t('undo.moved', { name: describeAssignments(rows), date });
    return updateAssignments(rows, (row, now) => editAssignment(row, { dueDate }, now), message);
  }

  return {
    completeAssignments(ids) {
      const rows = findAssignments(ids).filter(({ status }) => status === 'open');
      const message = t('undo.completed', { name: describeAssignments(rows) });
      return updateAssignments(rows, (row, now) => setAssignmentStatus(row, 'completed', now), message);
    },

    moveAssignments,

    postponeAssignment(id) {
      const [assignment] = findAssignments([id]);
      return assignment ? moveAssignments([id], addDays(assignment.dueDate, 1)) : true;
    },

    moveToNextLesson(ids) {
      const { subjects } = store.getState().tables;
      const rows = findAssignments(ids);
      function moveRow(row: Assignment, now: Date): Assignment {
        const [dueDate] = listLessonDates(findById(subjects, row.subjectId), toDateString(now), 1);
        return dueDate ? editAssignment(row, { dueDate }, now) : row;
      }
      return updateAssignments(rows, moveRow, t('lessons.moved', { name: describeAssignments(rows) }));
    },

    deleteAssignments: (ids) =>
      updateTables((tables) => deleteAssignments(tables, ids), {
        message: t('undo.deleted', { name: describeAssignments(findAssignments(ids)) }),
      }),
  };
}
