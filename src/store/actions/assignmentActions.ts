import type { AssignmentDraft } from '@/domain/assignments/draft';
import {
  copyAssignment,
  editAssignment,
  postponeAssignment,
  setAssignmentStatus,
} from '@/domain/assignments/editing';
import { getDefaultEndDate } from '@/domain/assignments/recurrence';
import {
  createFromDraft,
  extendSeries,
  listFollowingOccurrences,
  type SeriesScope,
} from '@/domain/assignments/series';
import { editWithFollowing } from '@/domain/assignments/seriesEditing';
import { deleteRows } from '@/domain/deletion';
import type { Assignment, WriteContext } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

export interface AssignmentActions {
  addAssignment(draft: AssignmentDraft): void;
  updateAssignment(id: string, draft: AssignmentDraft, scope: SeriesScope): void;
  deleteAssignment(id: string, scope: SeriesScope): void;
  toggleCompleted(id: string): void;
  duplicateAssignment(id: string): void;
  postponeAssignment(id: string): void;
  extendSeries(lastOccurrenceId: string): void;
}

type UndoKey = 'changed' | 'completed' | 'reopened' | 'duplicated' | 'postponed' | 'extended';

export function createAssignmentActions({ store, updateTables }: StoreContext): AssignmentActions {
  const findAssignment = (id: string): Assignment | undefined =>
    findById(store.getState().tables.assignments, id);

  function saveDerivedRows(
    id: string,
    undoKey: UndoKey | null,
    deriveRows: (assignment: Assignment, write: WriteContext) => Assignment[],
  ): void {
    const assignment = findAssignment(id);
    if (!assignment) return;
    updateTables(
      ({ assignments }, write) => ({ assignments: upsertRows(assignments, deriveRows(assignment, write)) }),
      undoKey ? { message: t(`undo.${undoKey}`, { name: assignment.title }) } : undefined,
    );
  }

  return {
    addAssignment: (draft) =>
      updateTables(({ assignments }, write) => ({
        assignments: [...assignments, ...createFromDraft(draft, write)],
      })),

    updateAssignment(id, draft, scope) {
      const original = findAssignment(id);
      if (!original) return;
      updateTables(
        (tables, write) => {
          if (scope === 'single')
            return {
              assignments: upsertRows(tables.assignments, [editAssignment(original, draft, write.now)]),
            };
          const { saved, removed } = editWithFollowing(tables.assignments, original, draft, write);
          const assignments = upsertRows(tables.assignments, saved);
          return deleteRows(
            { ...tables, assignments },
            'assignments',
            removed.map((assignment) => assignment.id),
          );
        },
        { message: t('undo.changed', { name: draft.title }) },
      );
    },

    deleteAssignment(id, scope) {
      const assignment = findAssignment(id);
      if (!assignment) return;
      updateTables(
        (tables) => {
          const following =
            scope === 'following' ? listFollowingOccurrences(tables.assignments, assignment) : [];
          const openFollowing = following.filter(({ status }) => status === 'open');
          return deleteRows(tables, 'assignments', [id, ...openFollowing.map((occurrence) => occurrence.id)]);
        },
        { deletedName: assignment.title },
      );
    },

    toggleCompleted(id) {
      const isOpen = findAssignment(id)?.status === 'open';
      saveDerivedRows(id, isOpen ? 'completed' : 'reopened', (assignment, { now }) => [
        setAssignmentStatus(assignment, isOpen ? 'completed' : 'open', now),
      ]);
    },

    duplicateAssignment: (id) =>
      saveDerivedRows(id, 'duplicated', (assignment, write) => [
        copyAssignment(assignment, assignment.dueDate, write),
      ]),

    postponeAssignment: (id) =>
      saveDerivedRows(id, 'postponed', (assignment, { now }) => [postponeAssignment(assignment, now)]),

    extendSeries: (id) =>
      saveDerivedRows(id, 'extended', (last, write) =>
        extendSeries(last, getDefaultEndDate(last.dueDate), write),
      ),
  };
}
