import { isRawObject, type RawObject } from './rawDocument';

/** Version 1 let a mark's link cross subjects. Unlinking it, unlike moving it, changes no average. */
export function migrateMarkLinks(document: RawObject): RawObject {
  const { assignments, marks } = document;
  if (!Array.isArray(assignments) || !Array.isArray(marks)) return document;
  const subjectIds = new Map(assignments.filter(isRawObject).map(({ id, subjectId }) => [id, subjectId]));
  const crossesSubjects = ({ assignmentId, subjectId }: RawObject): boolean =>
    subjectIds.has(assignmentId) && subjectIds.get(assignmentId) !== subjectId;
  return {
    ...document,
    marks: marks.map((mark: unknown) =>
      isRawObject(mark) && crossesSubjects(mark) ? { ...mark, assignmentId: null } : mark,
    ),
  };
}
