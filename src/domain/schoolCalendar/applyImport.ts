import { createDraft } from '../assignments/draft';
import { createAssignment, editAssignment } from '../assignments/editing';
import { inferAssignmentType } from '../assignments/inferType';
import type { Assignment, Settings, Subject, Tables, WriteContext } from '../schema';
import { createSubject, findSubjectByName, pickFreeColor } from '../subjects';
import { findById, upsertRows } from '../tables';
import {
  type CalendarReview,
  type CourseTarget,
  getSourceDue,
  type ReviewCourse,
  type ReviewItem,
} from './review';

const MAX_REVIEWED_UID_COUNT = 2000;

function findOrCreateSubject(
  subjects: Subject[],
  target: CourseTarget,
  palette: string[],
  context: WriteContext,
): Subject {
  const existing = findById(subjects, target.subjectId) ?? findSubjectByName(subjects, target.newName);
  if (existing) return existing;
  const draft = { name: target.newName, color: pickFreeColor(subjects, palette), note: '', archived: false };
  return createSubject(subjects, draft, context);
}

function rememberCourse(subjects: Subject[], course: string, target: Subject): Subject[] {
  return upsertRows(subjects, [target]).map((subject) => {
    const otherCourses = subject.courses?.filter((name) => name !== course) ?? [];
    if (subject.id === target.id) return { ...subject, courses: [...otherCourses, course] };
    return subject.courses?.includes(course) ? { ...subject, courses: otherCourses } : subject;
  });
}

/** A moved deadline changes only the date, so the student's ticks, steps and notes stay. */
function toAssignment(
  item: ReviewItem,
  subjectId: string,
  reminderOffsets: number[],
  context: WriteContext,
): Assignment {
  const { event, existing, title, notes } = item;
  const { dueDate, dueTime, dueInstant, uid } = event;
  const type = inferAssignmentType(title) ?? 'assignment';
  const assignment = existing
    ? editAssignment(existing, { dueDate, dueTime }, context.now)
    : createAssignment(
        createDraft({ subjectId, title, type, notes, dueDate, dueTime, reminderOffsets }),
        context,
      );
  return { ...assignment, dueInstant, calendarSource: { uid, due: getSourceDue(event) } };
}

/** Records the review's new deadlines, so that a later import does not tick one that was left out or deleted. */
export function rememberReview(settings: Settings, review: CalendarReview): Settings {
  const newItems = review.courses.flatMap(({ items }) => items.filter(({ status }) => status === 'new'));
  const uids = [...(settings.reviewedEventUids ?? []), ...newItems.map(({ event }) => event.uid)];
  return { ...settings, reviewedEventUids: uids.slice(-MAX_REVIEWED_UID_COUNT) };
}

/** Imports every item of `courses`, and remembers which subject each course went to. */
export function applyCalendarImport(
  tables: Tables,
  courses: ReviewCourse[],
  palette: string[],
  context: WriteContext,
): Tables {
  let { subjects } = tables;
  const assignments: Assignment[] = [];

  for (const { course, target, items } of courses) {
    const subject = findOrCreateSubject(subjects, target, palette, context);
    subjects = rememberCourse(subjects, course, subject);
    for (const item of items) {
      // A notification's Done button can change the assignment while the review is open.
      const existing = item.existing && findById(tables.assignments, item.existing.id);
      assignments.push(
        toAssignment({ ...item, existing }, subject.id, tables.settings.defaultOffsets, context),
      );
    }
  }
  return { ...tables, subjects, assignments: upsertRows(tables.assignments, assignments) };
}
