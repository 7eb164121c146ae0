import type { Assignment, AssignmentType, Subject } from '../schema';
import { foldText } from '../text';

export interface AssignmentFilter {
  subjectId: string | null;
  type: AssignmentType | null;
  query: string;
}

export const EMPTY_FILTER: AssignmentFilter = { subjectId: null, type: null, query: '' };

function getSearchText({ title, notes, steps = [] }: Assignment): string {
  return foldText([title, notes, ...steps.map((step) => step.title)].join('\n'));
}

/** Every word of the query must occur in the title, notes, steps or subject name. */
export function filterAssignments(
  assignments: Assignment[],
  subjects: Subject[],
  { subjectId, type, query }: AssignmentFilter,
): Assignment[] {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (!subjectId && !type && terms.length === 0) return assignments;
  const subjectNames = new Map(subjects.map((subject) => [subject.id, foldText(subject.name)]));

  return assignments.filter((assignment) => {
    if (subjectId && assignment.subjectId !== subjectId) return false;
    if (type && assignment.type !== type) return false;
    if (terms.length === 0) return true;
    const searchText = getSearchText(assignment);
    const subjectName = subjectNames.get(assignment.subjectId);
    return terms.every((term) => searchText.includes(term) || subjectName?.includes(term));
  });
}
