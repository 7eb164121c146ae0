import type { Assignment, AssignmentType } from '../schema';
import { getUpNextReason } from './upNext';

export interface AssignmentFilter {
  isUpNext: boolean;
  subjectId: string | null;
  type: AssignmentType | null;
}

export const EMPTY_FILTER: AssignmentFilter = { isUpNext: false, subjectId: null, type: null };

export function isFilterActive({ isUpNext, subjectId, type }: AssignmentFilter): boolean {
  return isUpNext || subjectId !== null || type !== null;
}

export function filterAssignments(
  assignments: Assignment[],
  filter: AssignmentFilter,
  now: number,
): Assignment[] {
  if (!isFilterActive(filter)) return assignments;
  const { isUpNext, subjectId, type } = filter;
  return assignments.filter(
    (assignment) =>
      (subjectId === null || assignment.subjectId === subjectId) &&
      (type === null || assignment.type === type) &&
      (!isUpNext || getUpNextReason(assignment, now) !== null),
  );
}

/** Drops the conditions that exclude `assignment`. Returns the same filter if none does. */
export function widenFilter(filter: AssignmentFilter, assignment: Assignment, now: number): AssignmentFilter {
  if (filterAssignments([assignment], filter, now).length > 0) return filter;
  return {
    isUpNext: filter.isUpNext && getUpNextReason(assignment, now) !== null,
    subjectId: filter.subjectId === assignment.subjectId ? filter.subjectId : null,
    type: filter.type === assignment.type ? filter.type : null,
  };
}
