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
import type { WallClock } from '@/domain/dates';
import type { Assignment, WriteContext } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';

import type { StoreContext } from '../context';
import type { DeletionActions } from './deletionActions';

export interface AssignmentActions {
  addAssignment(draft: AssignmentDraft): void;
  updateAssignment(id: string, draft: AssignmentDraft, scope: SeriesScope): void;
  deleteAssignment(id: string, scope: SeriesScope): void;
  toggleCompleted(id: string): void;
  duplicateAssignment(id: string): void;
  postponeAssignment(id: string): void;
  setOneOffReminder(id: string, oneOffReminder: WallClock): void;
  extendSeries(lastOccurrenceId: string): void;
}

export function createAssignmentActions(
  context: StoreContext,
  { deleteWithUndo }: DeletionActions,
): AssignmentActions {
  const getAssignments = (): Assignment[] => context.store.getState().tables.assignments;

  function saveAssignments(rows: Assignment[]): void {
    context.updateTables(({ assignments }) => ({ assignments: upsertRows(assignments, rows) }));
  }

  function saveDerivedRows(
    id: string,
    deriveRows: (assignment: Assignment, write: WriteContext) => Assignment[],
  ): void {
    const assignment = findById(getAssignments(), id);
    if (assignment) saveAssignments(deriveRows(assignment, context.createWriteContext()));
  }

  return {
    addAssignment: (draft) => saveAssignments(createFromDraft(draft, context.createWriteContext())),

    updateAssignment(id, draft, scope) {
      const original = findById(getAssignments(), id);
      if (!original) return;
      const write = context.createWriteContext();
      if (scope === 'single') {
        saveAssignments([editAssignment(original, draft, write.now)]);
      } else {
        const { saved, removed } = editWithFollowing(getAssignments(), original, draft, write);
        saveAssignments(saved);
        deleteWithUndo({ assignmentIds: removed.map((assignment) => assignment.id) });
      }
    },

    deleteAssignment(id, scope) {
      const assignment = findById(getAssignments(), id);
      const following =
        assignment && scope === 'following' ? listFollowingOccurrences(getAssignments(), assignment) : [];
      const openFollowing = following.filter(({ status }) => status === 'open');
      deleteWithUndo({ assignmentIds: [id, ...openFollowing.map((occurrence) => occurrence.id)] });
    },

    toggleCompleted: (id) =>
      saveDerivedRows(id, (assignment, { now }) => [
        setAssignmentStatus(assignment, assignment.status === 'open' ? 'completed' : 'open', now),
      ]),

    duplicateAssignment: (id) =>
      saveDerivedRows(id, (assignment, write) => [copyAssignment(assignment, assignment.dueDate, write)]),

    postponeAssignment: (id) =>
      saveDerivedRows(id, (assignment, { now }) => [postponeAssignment(assignment, now)]),

    setOneOffReminder: (id, oneOffReminder) =>
      saveDerivedRows(id, (assignment, { now }) => [editAssignment(assignment, { oneOffReminder }, now)]),

    extendSeries: (id) =>
      saveDerivedRows(id, (last, write) => extendSeries(last, getDefaultEndDate(last.dueDate), write)),
  };
}
