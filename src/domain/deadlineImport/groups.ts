import { groupBy } from '../collections';
import { matchSubject } from '../parsing/matchSubject';
import { type Subject, subjectSchema, type Tables } from '../schema';
import { findOnlyActiveSubject, findSubjectByName, listActiveSubjects } from '../subjects';
import { findById } from '../tables';
import { nameCourses } from './courseNames';
import { getLinkUid } from './links';
import { createOverlapFinder, MIN_OVERLAP_COUNT } from './overlap';
import { type ImportSource, type IncomingDeadline, NO_COURSE } from './source';

/** An existing subject, or a new one called `newName` when `subjectId` is null. */
export interface GroupTarget {
  subjectId: string | null;
  newName: string;
}

/** Deadlines that go to one subject: those of a course, those that name one subject, or the rest. */
export interface DeadlineGroup {
  key: string;
  course: string;
  /** The course, or the subject that the titles name. Empty for the rest. */
  name: string;
  deadlines: IncomingDeadline[];
  suggestedTarget: GroupTarget;
  /** Nothing in the source or in earlier imports points to `suggestedTarget`. */
  isTargetAssumed: boolean;
}

/** The validation message for a new subject's name, if it is invalid. */
export function findTargetError({ subjectId, newName }: GroupTarget): string | undefined {
  return subjectId ? undefined : subjectSchema.shape.name.safeParse(newName).error?.issues[0]?.message;
}

/** A new name that an active subject already has means that subject. */
export function findTargetSubject(
  subjects: Subject[],
  { subjectId, newName }: GroupTarget,
): Subject | undefined {
  return findById(subjects, subjectId) ?? findSubjectByName(subjects, newName);
}

/** The subject that this list went to before. */
function findListSubject(
  deadlines: IncomingDeadline[],
  subjects: Subject[],
  knownUids: Set<string | undefined>,
): Subject | undefined {
  const [best] = subjects
    .map((subject) => ({
      subject,
      count: deadlines.filter((deadline) => knownUids.has(getLinkUid('list', deadline, subject.id))).length,
    }))
    .sort((first, second) => second.count - first.count);
  return best && best.count >= Math.min(MIN_OVERLAP_COUNT, deadlines.length / 2) ? best.subject : undefined;
}

/** Groups the deadlines and suggests an active subject for each group. */
export function groupDeadlines(
  { origin, deadlines }: ImportSource,
  tables: Tables,
  fallbackName: string,
): DeadlineGroup[] {
  const subjects = listActiveSubjects(tables.subjects);
  const deadlinesByCourse = groupBy(deadlines, ({ course }) => course);
  const courseNames = nameCourses([...deadlinesByCourse.keys()], subjects);
  const isList = origin === 'list';
  const knownUids = new Set(
    isList
      ? [
          ...(tables.settings.reviewedEventUids ?? []),
          ...tables.assignments.map((row) => row.calendarSource?.uid),
        ]
      : [],
  );
  const findOverlappingSubject = createOverlapFinder(deadlines, subjects, tables.assignments);
  const findNamedSubject = ({ subjectId, title }: IncomingDeadline): Subject | undefined =>
    isList ? findById(subjects, subjectId) : matchSubject(title, subjects);

  function createGroup(
    course: string,
    groupedDeadlines: IncomingDeadline[],
    namedSubject?: Subject,
  ): DeadlineGroup {
    const newName = courseNames.get(course) || fallbackName;
    const assignedSubject = subjects.find(({ courses }) => courses?.includes(course));
    const possibleSubjects =
      course === NO_COURSE
        ? [namedSubject, isList ? undefined : assignedSubject]
        : [assignedSubject, findSubjectByName(subjects, newName), namedSubject];
    const isSingleCourse = isList || course !== NO_COURSE;
    const subject =
      (isList ? findListSubject(groupedDeadlines, subjects, knownUids) : undefined) ??
      possibleSubjects.find(Boolean) ??
      (isSingleCourse ? findOverlappingSubject(course, groupedDeadlines) : undefined);
    const onlySubject = isList && course === NO_COURSE ? findOnlyActiveSubject(subjects) : undefined;
    return {
      key: course === NO_COURSE ? `subject:${namedSubject?.id ?? ''}` : `course:${course}`,
      course,
      name: course || (namedSubject?.name ?? ''),
      deadlines: groupedDeadlines,
      suggestedTarget: {
        subjectId: (subject ?? onlySubject ?? findSubjectByName(subjects, newName))?.id ?? null,
        newName,
      },
      isTargetAssumed: !subject,
    };
  }

  return [...deadlinesByCourse].flatMap(([course, courseDeadlines]) =>
    course === NO_COURSE
      ? [...groupBy(courseDeadlines, findNamedSubject)].map(([subject, named]) =>
          createGroup(course, named, subject),
        )
      : [createGroup(course, courseDeadlines, findById(subjects, courseDeadlines[0]?.subjectId))],
  );
}
