import type { Mark, Tables } from './schema';
import { findById, indexById, retainsColumn, upsertRows } from './tables';

export function findLinkedMark(marks: Mark[], assignmentId: string | undefined): Mark | undefined {
  return marks.find((mark) => mark.assignmentId === assignmentId);
}

/** Keeps each link within one subject: a mark moves with its assignment, and a mark moved alone is unlinked. */
export function alignLinkedMarks(before: Tables, after: Tables): Tables {
  if (after.marks === before.marks && retainsColumn(before.assignments, after.assignments, 'subjectId'))
    return after;
  const assignmentsById = indexById(after.assignments);
  const alignedMarks = after.marks.flatMap((mark): Mark[] => {
    const assignment = mark.assignmentId === null ? undefined : assignmentsById.get(mark.assignmentId);
    if (!assignment || assignment.subjectId === mark.subjectId) return [];
    const hasAssignmentMoved =
      findById(before.assignments, assignment.id)?.subjectId !== assignment.subjectId;
    return [
      hasAssignmentMoved ? { ...mark, subjectId: assignment.subjectId } : { ...mark, assignmentId: null },
    ];
  });
  return { ...after, marks: upsertRows(after.marks, alignedMarks) };
}
