import { getDueTimestamp } from '../assignments/due';
import { groupBy } from '../collections';
import {
  type Assignment,
  MAX_NOTES_LENGTH,
  MAX_SUBJECT_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  type Subject,
  subjectSchema,
  type Tables,
} from '../schema';
import { findSubjectByName } from '../subjects';
import { truncateText } from '../text';
import type { CalendarEvent, DatedEvent } from './readCalendar';

/** The course key of events that name no course. */
const NO_COURSE = '';

export interface ReviewItem {
  event: DatedEvent;
  title: string;
  notes: string;
  isTitleShortened: boolean;
  areNotesShortened: boolean;
  /**
   * `declined` is a deadline that was unticked in an earlier import, or deleted since.
   * `event` is a future event of an unknown platform, which may or may not be a deadline.
   */
  status: 'new' | 'moved' | 'declined' | 'event' | 'past' | 'other' | 'imported';
  /** The assignment that this event was already imported as. */
  existing?: Assignment;
}

/** An existing subject, or a new one called `newName` when `subjectId` is null. */
export interface CourseTarget {
  subjectId: string | null;
  newName: string;
}

export interface ReviewCourse {
  course: string;
  target: CourseTarget;
  items: ReviewItem[];
}

export interface CalendarReview {
  courses: ReviewCourse[];
  importedCount: number;
  undatedCount: number;
}

interface FallbackNames {
  title: string;
  subject: string;
}

/** A zone-independent value for detecting that the school moved a deadline. */
export function getSourceDue({ dueInstant, dueDate, dueTime }: DatedEvent): string {
  return dueInstant ?? (dueTime ? `${dueDate}T${dueTime}` : dueDate);
}

/** The validation message for a new subject's name, if it is invalid. */
export function findTargetError({ subjectId, newName }: CourseTarget): string | undefined {
  return subjectId ? undefined : subjectSchema.shape.name.safeParse(newName).error?.issues[0]?.message;
}

export function isSelectedByDefault({ status, existing }: ReviewItem): boolean {
  return status === 'new' || (status === 'moved' && existing?.status === 'open');
}

export function isCollapsedByDefault({ status }: ReviewItem): boolean {
  return status === 'past' || status === 'other';
}

function fitText(fullTitle: string, description: string): Omit<ReviewItem, 'event' | 'status'> {
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const isTitleShortened = title !== fullTitle;
  const fullNotes = isTitleShortened ? `${fullTitle}\n\n${description}`.trim() : description;
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);
  return { title, notes, isTitleShortened, areNotesShortened: notes !== fullNotes };
}

/** Long course names usually end in a code in parentheses. */
function shortenCourseName(course: string): string {
  const code = course.length > MAX_SUBJECT_NAME_LENGTH ? /\(([^()]+)\)$/.exec(course)?.[1] : undefined;
  return truncateText(code ?? course, MAX_SUBJECT_NAME_LENGTH);
}

function suggestTarget(course: string, subjects: Subject[], fallbackName: string): CourseTarget {
  const newName = shortenCourseName(course).trim() || fallbackName;
  const subject =
    subjects.find(({ courses }) => courses?.includes(course)) ?? findSubjectByName(subjects, newName);
  return { subjectId: subject?.id ?? null, newName };
}

function getStatus(event: DatedEvent, existing: Assignment | undefined, now: number): ReviewItem['status'] {
  if (existing) {
    // Comparing with the last import leaves a date that the student changed alone.
    const wasMoved =
      existing.calendarSource !== undefined && existing.calendarSource.due !== getSourceDue(event);
    return wasMoved && getDueTimestamp(existing) !== getDueTimestamp(event) ? 'moved' : 'imported';
  }
  if (getDueTimestamp(event) < now) return 'past';
  if (event.isDeadline) return 'new';
  return event.platform === 'unknown' ? 'event' : 'other';
}

function getContentKey(subjectId: string | null, title: string, dueDate: string): string {
  return `${subjectId}\n${title.toLowerCase()}\n${dueDate}`;
}

/** Compares a calendar with what is stored, and groups what could be imported by course. */
export function reviewCalendar(
  events: CalendarEvent[],
  tables: Tables,
  now: number,
  fallbackNames: FallbackNames,
): CalendarReview {
  const aliasUids = new Set(events.flatMap((event) => event.aliasUids ?? []));
  const fileUids = new Set<string | undefined>(events.map((event) => event.uid));
  const reviewedUids = new Set(tables.settings.reviewedEventUids);
  const datedEvents = events.filter((event) => event.dueDate !== null);
  const assignmentsByUid = new Map(tables.assignments.map((row) => [row.calendarSource?.uid, row]));
  // Matches work that was typed in by hand, and exports whose UIDs are not stable.
  const assignmentsByContent = new Map(
    tables.assignments
      .filter((row) => !fileUids.has(row.calendarSource?.uid))
      .map((row) => [getContentKey(row.subjectId, row.title, row.dueDate), row]),
  );

  function toReviewItem(event: DatedEvent, { subjectId }: CourseTarget): ReviewItem {
    const text = fitText(event.title.trim() || fallbackNames.title, event.description);
    const existing =
      [event.uid, ...(event.aliasUids ?? [])].map((uid) => assignmentsByUid.get(uid)).find(Boolean) ??
      assignmentsByContent.get(getContentKey(subjectId, text.title, event.dueDate));
    const status = getStatus(event, existing, now);
    return {
      event,
      ...text,
      existing,
      status: status === 'new' && reviewedUids.has(event.uid) ? 'declined' : status,
    };
  }

  const sortedEvents = datedEvents
    // An assignment that a deadline claims through an alias must not be matched twice.
    .filter(({ uid }) => !(aliasUids.has(uid) && assignmentsByUid.has(uid)))
    .map((event) => ({ event, timestamp: getDueTimestamp(event) }))
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ event }) => event);

  const review: CalendarReview = {
    courses: [],
    importedCount: 0,
    undatedCount: events.length - datedEvents.length,
  };
  for (const [course, courseEvents] of groupBy(sortedEvents, (event) => event.course ?? NO_COURSE)) {
    const target = suggestTarget(course, tables.subjects, fallbackNames.subject);
    const items = courseEvents
      .map((event) => toReviewItem(event, target))
      .filter(({ status }) => status !== 'imported');
    review.importedCount += courseEvents.length - items.length;
    if (items.length > 0) review.courses.push({ course, target, items });
  }
  return review;
}
