import { deleteAssignments } from '../assignments/deleteAssignments';
import { createDraft } from '../assignments/draft';
import { createAssignment, editAssignment } from '../assignments/editing';
import { inferAssignmentType } from '../assignments/inferType';
import type { Assignment, Settings, Subject, Tables, WriteContext } from '../schema';
import { createNamedSubject } from '../subjects';
import { indexById, upsertRows } from '../tables';
import { findTargetSubject, type GroupTarget } from './groups';
import { createLink, isListOverCalendar, isOlderRevision, type SourceLink } from './links';
import type { ImportReview, ReviewGroup, ReviewItem } from './review';
import { NO_COURSE } from './source';

const MAX_REVIEWED_UID_COUNT = 2000;
const LINK_FIELDS = ['uid', 'due', 'title', 'course', 'sequence'] as const;

/** What the student ticked in a review. */
export interface ImportSelection {
  itemIds: Set<number>;
  /** The cancelled assignments to delete. */
  deletedIds: string[];
}

/** Whether the import adds work to the group's own subject. */
export function needsGroupSubject({ items }: ReviewGroup, { itemIds }: ImportSelection): boolean {
  return items.some(({ id, match, correction }) => itemIds.has(id) && !match && !correction?.target);
}

function assignCourse(subjects: Subject[], course: string, subjectId: string): Subject[] {
  const changedSubjects = subjects.flatMap((subject) => {
    const { id, courses = [] } = subject;
    if (courses.includes(course) === (id === subjectId)) return [];
    return {
      ...subject,
      courses: id === subjectId ? [...courses, course] : courses.filter((name) => name !== course),
    };
  });
  return upsertRows(subjects, changedSubjects);
}

/** Records what was offered, so that a later import does not tick a deadline that was left out or deleted. */
function recordReviewedUids(settings: Settings, uids: string[]): Settings {
  const knownUids = new Set(settings.reviewedEventUids);
  if (uids.every((uid) => knownUids.has(uid))) return settings;
  return {
    ...settings,
    reviewedEventUids: [...new Set([...knownUids, ...uids])].slice(-MAX_REVIEWED_UID_COUNT),
  };
}

function toNewAssignment(
  { title, due, deadline }: ReviewItem,
  subjectId: string,
  settings: Settings,
  context: WriteContext,
): Assignment {
  const draft = createDraft({
    subjectId,
    title,
    type: inferAssignmentType(title) ?? 'assignment',
    notes: deadline.notes,
    dueDate: due.dueDate,
    dueTime: due.dueTime,
    reminderOffsets: settings.defaultOffsets,
  });
  return { ...createAssignment(draft, context), dueInstant: due.dueInstant };
}

/** A moved deadline changes only the date, so the student's ticks, steps and notes stay. */
function moveAssignment(assignment: Assignment, { due }: ReviewItem, now: Date): Assignment {
  const { dueDate, dueTime, dueInstant } = due;
  return { ...editAssignment(assignment, { dueDate, dueTime }, now), dueInstant };
}

/** Neither a pasted row nor an older revision replaces a link to a calendar event. */
function linkAssignment(assignment: Assignment, link: SourceLink): Assignment {
  const lastLink = assignment.calendarSource;
  const keepsLink =
    lastLink &&
    (isListOverCalendar(link, assignment) ||
      isOlderRevision(link, assignment) ||
      LINK_FIELDS.every((field) => lastLink[field] === link[field]));
  return keepsLink ? assignment : { ...assignment, calendarSource: link };
}

/** Adds, moves and deletes what is selected. Every match is linked, and every course assigned to its subject. */
export function applyImport(
  tables: Tables,
  { source, groups }: ImportReview,
  selection: ImportSelection,
  palette: string[],
  context: WriteContext,
): Tables {
  let { subjects } = tables;
  const assignmentsById = indexById(tables.assignments);
  const changedAssignments: Assignment[] = [];
  const offeredUids: string[] = [];

  function findOrCreateSubject(target: GroupTarget): Subject {
    const existing = findTargetSubject(subjects, target);
    if (existing) return existing;
    const created = createNamedSubject(subjects, target.newName, palette, context);
    subjects = [...subjects, created];
    return created;
  }

  for (const group of groups) {
    const { course, name, target, items } = group;
    const needsSubject = needsGroupSubject(group, selection);
    const subject = needsSubject ? findOrCreateSubject(target) : findTargetSubject(subjects, target);
    // A calendar's unnamed deadlines go to the same subject next time, but the next list is another course's.
    const isAssignable = course !== NO_COURSE || (source.origin === 'calendar' && name === '');
    if (subject && isAssignable && (needsSubject || items.some(({ match }) => match?.isCertain === false))) {
      subjects = assignCourse(subjects, course, subject.id);
    }

    for (const item of items) {
      const link = createLink(source.origin, item.deadline, subject?.id ?? null);
      const isSelected = selection.itemIds.has(item.id);
      const stored = item.match && assignmentsById.get(item.match.assignment.id);
      if (isSelected || (item.status !== 'past' && item.status !== 'other')) offeredUids.push(link.uid);

      if (stored) {
        const linked = linkAssignment(isSelected ? moveAssignment(stored, item, context.now) : stored, link);
        if (linked !== stored) changedAssignments.push(linked);
      } else if (isSelected) {
        const subjectId = (subject && !item.correction?.target ? subject : findOrCreateSubject(item.target))
          .id;
        changedAssignments.push(
          linkAssignment(toNewAssignment(item, subjectId, tables.settings, context), link),
        );
      }
    }
  }

  const imported = {
    ...tables,
    subjects,
    assignments: upsertRows(tables.assignments, changedAssignments),
    settings: recordReviewedUids(tables.settings, offeredUids),
  };
  return selection.deletedIds.length > 0 ? deleteAssignments(imported, selection.deletedIds) : imported;
}
