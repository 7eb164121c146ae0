import { groupBy } from '../collections';
import { getSubjectNameKey, MAX_SUBJECT_NAME_LENGTH, type Subject } from '../schema';
import { collapseWhitespace, truncateText } from '../text';
import { NO_COURSE } from './source';

const TRAILING_PARENTHESES = / ?\(([^()]+)\)$/;
// "COMM-210-B" is a code. "Spring 2027" and "WS 2026/27" are terms.
const COURSE_CODE = /\p{Lu}{2}[ _-]?(?!20\d\d)\d{3}/u;
const SHARED_START_LENGTH = 18;

function countSharedCharacters(first: string, second = ''): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/** The start of `course`, then the words that tell it from `neighbors` in alphabetical order. */
function abbreviateSharedStart(course: string, neighbors: (string | undefined)[]): string {
  const sharedCount = Math.max(...neighbors.map((other) => countSharedCharacters(course, other)));
  const wordStart = course.lastIndexOf(' ', sharedCount - 1) + 1;
  if (wordStart <= SHARED_START_LENGTH) return course;
  return `${truncateText(course, SHARED_START_LENGTH)} ${course.slice(wordStart)}`;
}

/** Best first. */
function listPossibleNames(course: string, neighbors: (string | undefined)[]): string[] {
  if (course.length <= MAX_SUBJECT_NAME_LENGTH) return [course];
  const suffix = TRAILING_PARENTHESES.exec(course)?.[1] ?? '';
  const names = [
    COURSE_CODE.test(suffix) ? suffix : '',
    course.replace(TRAILING_PARENTHESES, ''),
    abbreviateSharedStart(course, neighbors),
  ];
  return [
    ...new Set(names.map((name) => truncateText(collapseWhitespace(name), MAX_SUBJECT_NAME_LENGTH))),
  ].filter(Boolean);
}

/** A subject name for each course. A shortened name never equals that of another course, or of its subject. */
export function nameCourses(courses: string[], activeSubjects: Subject[]): Map<string, string> {
  const courseSubjects = activeSubjects.filter((subject) =>
    subject.courses?.some((course) => course !== NO_COURSE),
  );
  const takenKeys = new Set(courseSubjects.map(({ name }) => getSubjectNameKey(name)));
  const allCourses = [
    ...new Set([...courses, ...courseSubjects.flatMap((subject) => subject.courses ?? [])]),
  ].sort();
  const entries = allCourses.map((course, index) => ({
    course,
    names: listPossibleNames(course, [allCourses[index - 1], allCourses[index + 1]]),
  }));
  const usesByKey = groupBy(
    entries.flatMap(({ names }) => names),
    getSubjectNameKey,
  );

  function isFree(name: string): boolean {
    const key = getSubjectNameKey(name);
    return usesByKey.get(key)?.length === 1 && !takenKeys.has(key);
  }

  return new Map(
    entries.map(({ course, names }, index) => {
      if (course.length <= MAX_SUBJECT_NAME_LENGTH) return [course, course];
      const number = ` ${index + 1}`;
      return [
        course,
        names.find(isFree) ?? truncateText(course, MAX_SUBJECT_NAME_LENGTH - number.length) + number,
      ];
    }),
  );
}
