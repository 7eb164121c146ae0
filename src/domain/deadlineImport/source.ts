import { type Due, getDueTimestamp } from '../assignments/due';
import { readDeadlineList } from '../deadlineList/parseDeadlineList';
import { InputError } from '../inputError';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../schema';
import type { EventError } from '../schoolCalendar/parseEvents';
import type { EventKind } from '../schoolCalendar/platforms';
import { readAllEvents } from '../schoolCalendar/readCalendar';
import { truncateText } from '../text';

const MAX_COURSE_COUNT = 200;

/** The course of deadlines that name none. */
export const NO_COURSE = '';

interface FittedText {
  title: string;
  notes: string;
  isTitleShortened: boolean;
  areNotesShortened: boolean;
}

export interface IncomingDeadline extends FittedText {
  uid: string;
  aliasUids: string[];
  due: Due;
  course: string;
  kind: EventKind;
  /** The subject that a pasted row names. */
  subjectId?: string | null;
  sequence?: number;
  isUidShared?: boolean;
  isRecurring?: boolean;
  /** A line of the event could not be read. */
  isDamaged?: boolean;
}

/** An event or a pasted line that gave no deadline. */
export interface UnreadEntry {
  text: string;
  uid?: string;
  error?: EventError;
}

/** What a calendar file or a pasted list holds, before it is compared with the stored work. */
export interface ImportSource {
  origin: 'calendar' | 'list';
  readAt: number;
  /** Soonest first. */
  deadlines: IncomingDeadline[];
  cancelledUids: string[];
  unreadEntries: UnreadEntry[];
}

/** A zone-independent value for detecting that the school moved a deadline. */
export function serializeDue({ dueInstant, dueDate, dueTime }: Due): string {
  return dueInstant ?? (dueTime ? `${dueDate}T${dueTime}` : dueDate);
}

function fitText(fullTitle: string, description: string): FittedText {
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const isTitleShortened = title !== fullTitle;
  const fullNotes = isTitleShortened ? `${fullTitle}\n\n${description}`.trim() : description;
  const notes = truncateText(fullNotes, MAX_NOTES_LENGTH);
  return { title, notes, isTitleShortened, areNotesShortened: notes !== fullNotes };
}

function createSource(source: ImportSource): ImportSource {
  if (new Set(source.deadlines.map(({ course }) => course)).size > MAX_COURSE_COUNT) {
    throw new InputError('tooManyCourses', String(MAX_COURSE_COUNT));
  }
  const deadlines = source.deadlines
    .map((deadline) => ({ deadline, timestamp: getDueTimestamp(deadline.due) }))
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ deadline }) => deadline);
  return { ...source, deadlines };
}

/** Throws an `InputError` that names the cause if `text` is not a usable calendar. */
export function readCalendarSource(text: string, now: Date, fallbackTitle: string): ImportSource {
  const source: ImportSource = {
    origin: 'calendar',
    readAt: now.getTime(),
    deadlines: [],
    cancelledUids: [],
    unreadEntries: [],
  };
  for (const event of readAllEvents(text, now)) {
    const { uid, aliasUids, kind, sequence, isUidShared, isRecurring, error } = event;
    const title = event.title.trim() || fallbackTitle;
    if (event.isCancelled) {
      source.cancelledUids.push(uid, ...aliasUids);
    } else if (event.dueDate === null) {
      source.unreadEntries.push({ text: title, uid, error });
    } else {
      source.deadlines.push({
        ...fitText(title, event.description),
        due: { dueDate: event.dueDate, dueTime: event.dueTime, dueInstant: event.dueInstant },
        course: event.course ?? NO_COURSE,
        isDamaged: error !== undefined,
        uid,
        aliasUids,
        kind,
        sequence,
        isUidShared,
        isRecurring,
      });
    }
  }
  return createSource(source);
}

/** Throws an `InputError` that names the cause if `text` is not a usable list. */
export function readListSource(
  text: string,
  options: Parameters<typeof readDeadlineList>[1],
  fallbackTitle: string,
): ImportSource {
  const { deadlines, unreadLines } = readDeadlineList(text, options);
  return createSource({
    origin: 'list',
    readAt: options.now.getTime(),
    deadlines: deadlines.map(
      ({ title, notes, dueDate, dueTime, course, subjectId, isDeadline, sourceKey }) => ({
        ...fitText(title || fallbackTitle, notes),
        // The date is part of a row's identity, because next week's "Spelling test" is new work.
        uid: `${sourceKey}@${serializeDue({ dueDate, dueTime })}`,
        aliasUids: [],
        due: { dueDate, dueTime },
        course: course ?? NO_COURSE,
        kind: isDeadline ? 'deadline' : 'doubtful',
        subjectId,
      }),
    ),
    cancelledUids: [],
    unreadEntries: unreadLines.map((line) => ({ text: line })),
  });
}
