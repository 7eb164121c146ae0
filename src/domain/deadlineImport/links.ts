import { createInstantDue, type Due } from '../assignments/due';
import type { Assignment } from '../schema';
import { type ImportSource, type IncomingDeadline, serializeDue } from './source';

/** What an assignment stores about the event or the pasted row that it stands for. */
export type SourceLink = NonNullable<Assignment['calendarSource']>;

const LIST_UID_PREFIX = 'list:';

/** Two courses can both list "Sheet 1" for one day, so a pasted row is identified within its list's subject. */
export function getLinkUid(
  origin: ImportSource['origin'],
  { uid }: IncomingDeadline,
  groupSubjectId: string | null,
): string {
  return origin === 'list' ? `${LIST_UID_PREFIX}${groupSubjectId ?? ''}:${uid}` : uid;
}

export function isListLink({ uid }: SourceLink): boolean {
  return uid.startsWith(LIST_UID_PREFIX);
}

/** Whether `link` is a pasted row, and the assignment is linked to a calendar event. */
export function isListOverCalendar(link: SourceLink, { calendarSource: lastLink }: Assignment): boolean {
  return !!lastLink && isListLink(link) && !isListLink(lastLink);
}

/** Whether `link` is the assignment's event with a lower SEQUENCE. */
export function isOlderRevision(link: SourceLink, { calendarSource: lastLink }: Assignment): boolean {
  return lastLink?.uid === link.uid && (link.sequence ?? 0) < (lastLink.sequence ?? 0);
}

export function createLink(
  origin: ImportSource['origin'],
  deadline: IncomingDeadline,
  groupSubjectId: string | null,
): SourceLink {
  return {
    uid: getLinkUid(origin, deadline, groupSubjectId),
    due: serializeDue(deadline.due),
    title: deadline.title,
    // A list and a calendar spell one course differently.
    course: (origin === 'calendar' && deadline.course) || undefined,
    sequence: deadline.sequence || undefined,
  };
}

/** The due value at the last import, or the assignment's own if it was typed. */
export function getSourceDue(assignment: Assignment): Due {
  const due = assignment.calendarSource?.due;
  if (due === undefined) return assignment;
  if (due.endsWith('Z')) return createInstantDue(due);
  return { dueDate: due.slice(0, 10), dueTime: due.slice(11) || null };
}

export function getSourceTitle({ calendarSource, title }: Assignment): string {
  return calendarSource?.title ?? title;
}
