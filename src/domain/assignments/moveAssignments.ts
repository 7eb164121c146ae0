import type { Series, Tables } from '../schema';
import { updateWhere } from '../tables';

/** Moves assignments to another subject. A series moves with the occurrences that are in its subject. */
export function moveAssignmentsToSubject(tables: Tables, ids: string[], subjectId: string): Tables {
  const movedIds = new Set(ids);
  const moved = tables.assignments.filter(({ id }) => movedIds.has(id));
  const hasMovedOccurrence = (series: Series): boolean =>
    moved.some(
      (assignment) => assignment.seriesId === series.id && assignment.subjectId === series.subjectId,
    );
  return {
    ...tables,
    assignments: updateWhere(tables.assignments, ({ id }) => movedIds.has(id), { subjectId }),
    series: updateWhere(tables.series, hasMovedOccurrence, { subjectId }),
  };
}
