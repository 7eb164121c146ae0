import { groupBy } from '../collections';
import { matchSubject } from '../parsing/matchSubject';
import type { Assignment, Subject } from '../schema';
import { type IncomingDeadline, NO_COURSE } from './source';
import { normalizeTitle, removeSubtitle } from './titles';

/** One deadline in common can be a coincidence. */
export const MIN_OVERLAP_COUNT = 2;

type OverlapFinder = (course: string, groupedDeadlines: IncomingDeadline[]) => Subject | undefined;

function getDeadlineKey({ due, title }: IncomingDeadline): string {
  return `${due.dueDate}\n${normalizeTitle(removeSubtitle(title))}`;
}

/** A typed title can start with its subject's name, so every suffix of its words is a key. */
function listAssignmentKeys({ dueDate, title }: Assignment): string[] {
  const keys = [title, removeSubtitle(title)].flatMap((text) => {
    const words = normalizeTitle(text).split(' ');
    return words.map((_word, index) => `${dueDate}\n${words.slice(index).join(' ')}`);
  });
  return [...new Set(keys)];
}

/**
 * Returns a function that finds the subject that already holds work of a group, with the same title and day.
 * One such assignment is enough if the course's name resembles the subject's. The name alone is not, because
 * "CHEM 101" and "CHEM 240" are two courses.
 */
export function createOverlapFinder(
  deadlines: IncomingDeadline[],
  subjects: Subject[],
  assignments: Assignment[],
): OverlapFinder {
  const dates = new Set(deadlines.map(({ due }) => due.dueDate));
  const deadlinesByKey = groupBy(deadlines, getDeadlineKey);
  const entriesByKey = groupBy(
    assignments
      .filter(({ dueDate }) => dates.has(dueDate))
      .flatMap((assignment) => listAssignmentKeys(assignment).map((key) => ({ key, assignment }))),
    ({ key }) => key,
  );

  return (course, groupedDeadlines) => {
    const entriesBySubject = groupBy(
      [...new Set(groupedDeadlines.map(getDeadlineKey))]
        .flatMap((key) => entriesByKey.get(key) ?? [])
        .filter(({ assignment }) => course === NO_COURSE || !assignment.calendarSource?.course),
      ({ assignment }) => assignment.subjectId,
    );
    const similarSubject = matchSubject(course, subjects);
    if (similarSubject && entriesBySubject.has(similarSubject.id)) return similarSubject;

    // A title and day that two courses share identifies neither.
    const countUniqueEntries = ({ id }: Subject): number =>
      entriesBySubject.get(id)?.filter(({ key }) => deadlinesByKey.get(key)?.length === 1).length ?? 0;
    return subjects
      .filter((subject) => countUniqueEntries(subject) >= MIN_OVERLAP_COUNT)
      .sort((first, second) => countUniqueEntries(second) - countUniqueEntries(first))[0];
  };
}
