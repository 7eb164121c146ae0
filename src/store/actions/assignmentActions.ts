import { deleteAssignments } from '@/domain/assignments/deleteAssignments';
import type { AssignmentDraft } from '@/domain/assignments/draft';
import { copyAssignment, setAssignmentStatus, toggleStep } from '@/domain/assignments/editing';
import { addFromDraft, listOpenFollowingOccurrences, type SeriesScope } from '@/domain/assignments/series';
import { applyEdit } from '@/domain/assignments/seriesEditing';
import type { Assignment, WriteContext } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

/** A boolean result is false if `updateTables` refused the change. */
export interface AssignmentActions {
  addAssignment(draft: AssignmentDraft): boolean;
  /** `changes` holds only the fields that the student edited. */
  updateAssignment(id: string, changes: Partial<AssignmentDraft>, scope: SeriesScope): boolean;
  /** Both changes share one Undo. */
  updateAndToggleCompleted(id: string, changes: Partial<AssignmentDraft>, scope: SeriesScope): boolean;
  deleteAssignment(id: string, scope: SeriesScope): boolean;
  toggleCompleted(id: string): void;
  duplicateAssignment(id: string): void;
  toggleStep(assignmentId: string, stepId: string): void;
}

type UndoKey = 'completed' | 'reopened' | 'duplicated';

function toggleStatus(assignment: Assignment, now: Date): Assignment {
  return setAssignmentStatus(assignment, assignment.status === 'open' ? 'completed' : 'open', now);
}

export function createAssignmentActions({ store, updateTables }: StoreContext): AssignmentActions {
  const findAssignment = (id: string): Assignment | undefined =>
    findById(store.getState().tables.assignments, id);
  const getToggleUndoKey = (id: string): UndoKey =>
    findAssignment(id)?.status === 'open' ? 'completed' : 'reopened';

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
    addAssignment: (draft) => updateTables((tables, write) => addFromDraft(tables, draft, write)),

    updateAssignment(id, changes, scope) {
      const original = findAssignment(id);
      if (!original || Object.keys(changes).length === 0) return true;
      return updateTables((tables, write) => applyEdit(tables, original, changes, scope, write), {
        message: t('undo.changed', { name: changes.title ?? original.title }),
      });
    },

    updateAndToggleCompleted(id, changes, scope) {
      const original = findAssignment(id);
      if (!original) return true;
      return updateTables(
        (tables, write) => {
          const edited = applyEdit(tables, original, changes, scope, write);
          const assignments = edited.assignments.map((row) =>
            row.id === id ? toggleStatus(row, write.now) : row,
          );
          return { ...edited, assignments };
        },
        { message: t(`undo.${getToggleUndoKey(id)}`, { name: changes.title ?? original.title }) },
      );
    },

    deleteAssignment(id, scope) {
      const assignment = findAssignment(id);
      if (!assignment) return true;
      const { assignments } = store.getState().tables;
      const following = scope === 'following' ? listOpenFollowingOccurrences(assignments, assignment) : [];
      const ids = [id, ...following.map((occurrence) => occurrence.id)];
      return updateTables((tables) => deleteAssignments(tables, ids), {
        deletedName: assignment.title,
        otherCount: following.length,
      });
    },

    toggleCompleted: (id) =>
      saveDerivedRows(id, getToggleUndoKey(id), (assignment, { now }) => [toggleStatus(assignment, now)]),

    duplicateAssignment: (id) =>
      saveDerivedRows(id, 'duplicated', (assignment, write) => [copyAssignment(assignment, write)]),

    toggleStep: (assignmentId, stepId) =>
      saveDerivedRows(assignmentId, null, (assignment, { now }) => [toggleStep(assignment, stepId, now)]),
  };
}
