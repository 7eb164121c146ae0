import type { Assignment, Mark, Tables } from './schema';
import { collectIds, deleteWhere, indexById, updateWhere, upsertRows } from './tables';

/** What is needed to undo one delete. */
export interface Deletion {
  assignments: Assignment[];
  marks: Mark[];
  /** Marks as they were before their assignment was deleted. */
  unlinkedMarks: Mark[];
}

export interface DeletionTarget {
  assignmentIds?: string[];
  markIds?: string[];
}

export function deleteRows(tables: Tables, target: DeletionTarget): { tables: Tables; deletion: Deletion } {
  const assignmentIds = new Set<string | null>(target.assignmentIds);
  const markIds = new Set(target.markIds);
  const isDeletedAssignment = (assignment: Assignment): boolean => assignmentIds.has(assignment.id);
  const isDeletedMark = (mark: Mark): boolean => markIds.has(mark.id);
  const isLinkedMark = (mark: Mark): boolean => assignmentIds.has(mark.assignmentId);

  return {
    tables: {
      ...tables,
      assignments: deleteWhere(tables.assignments, isDeletedAssignment),
      marks: updateWhere(deleteWhere(tables.marks, isDeletedMark), isLinkedMark, { assignmentId: null }),
    },
    deletion: {
      assignments: tables.assignments.filter(isDeletedAssignment),
      marks: tables.marks.filter(isDeletedMark),
      unlinkedMarks: tables.marks.filter(isLinkedMark),
    },
  };
}

export function restoreRows(tables: Tables, deletion: Deletion): Tables {
  const previousMarks = indexById(deletion.unlinkedMarks);
  const relinkedMarks = tables.marks.flatMap((mark) => {
    const previous = previousMarks.get(mark.id);
    return previous && mark.assignmentId === null ? [{ ...mark, assignmentId: previous.assignmentId }] : [];
  });
  const marks = [...relinkedMarks, ...deletion.marks];
  return {
    ...tables,
    assignments: upsertRows(tables.assignments, deletion.assignments),
    marks: upsertRows(tables.marks, marks),
  };
}

/** Reminder rows outlive a deleted assignment until the next reconcile. */
export function dropOrphanReminders(tables: Tables): Tables {
  const assignmentIds = collectIds(tables.assignments);
  return {
    ...tables,
    reminders: deleteWhere(tables.reminders, (row) => !assignmentIds.has(row.assignmentId)),
  };
}
