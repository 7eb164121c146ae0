import { inferAssignmentType } from '../assignments/inferType';
import type { Suggestion } from '../parsing/findDeadline';
import { matchSubject } from '../parsing/matchSubject';
import { getSpanText, removeSpans, type Span } from '../parsing/spans';
import { type AssignmentType, MAX_NOTES_LENGTH, type Priority, type Subject } from '../schema';
import { listActiveSubjects } from '../subjects';
import { findById } from '../tables';
import { collapseWhitespace } from '../text';
import { applyLessonDays, findSchedule, type Schedule } from './findSchedule';
import { findSubjectByTag } from './subjectTag';

const PRIORITY_MARKER = /^!{1,3}$/;

export type QuickAddField = 'subjectId' | 'dueDate' | 'dueTime' | 'type' | 'priority';

export interface QuickAddOptions {
  now: Date;
  subjects: Subject[];
  dayFirst: boolean;
  /** The subject of a line that names none. */
  defaultSubjectId?: string | null;
  /** Fields that the student rejected. The line does not fill them, and their words stay in the title. */
  rejectedFields?: QuickAddField[];
  /** Fields whose suggestion the student accepted. */
  acceptedFields?: QuickAddField[];
}

export interface QuickAddResult extends Pick<
  Schedule,
  'dueDate' | 'dueTime' | 'alternativeDate' | 'alternativeTime' | 'repeat' | 'lesson'
> {
  title: string;
  subjectId: string | null;
  type: AssignmentType | null;
  priority: Priority | null;
  /** A doubtful date, to offer but not to take. */
  suggestedDate: string | null;
  suggestedTime: string | null;
  /** What each field was read from, whether or not it was rejected. It changes when those words do. */
  sources: Record<QuickAddField, string>;
}

/** Splits off the subject's tag and the priority marker, unless they were rejected. */
function extractMarkers(
  text: string,
  subjects: Subject[],
  rejectedFields: QuickAddField[],
): { line: string; taggedSubject?: Subject; priorityMarker?: string } {
  const words = collapseWhitespace(text).split(' ');
  const tag = words.find((word) => findSubjectByTag(word, subjects));
  const priorityMarker = words.find((word) => PRIORITY_MARKER.test(word));
  const line = words
    .filter((word) => word !== tag || rejectedFields.includes('subjectId'))
    .filter((word) => word !== priorityMarker || rejectedFields.includes('priority'))
    .join(' ');
  return { line, taggedSubject: findSubjectByTag(tag ?? '', subjects), priorityMarker };
}

/** "Essay fri!" is urgent; "Watch Mamma Mia!" is not. */
function findExclamations(line: string, spans: Span[]): Span[] {
  return spans.flatMap(({ end }) => {
    const [marks] = /^!+/.exec(line.slice(end)) ?? [];
    return marks ? [{ start: end, end: end + marks.length }] : [];
  });
}

function parseLine(text: string, options: QuickAddOptions): QuickAddResult {
  const { now, dayFirst, rejectedFields = [], acceptedFields = [] } = options;
  const subjects = listActiveSubjects(options.subjects);
  const { line, taggedSubject, priorityMarker } = extractMarkers(text, subjects, rejectedFields);

  function omitIfRejected<Value>(field: QuickAddField, value: Value): Value | null {
    return rejectedFields.includes(field) ? null : value;
  }

  function chooseReading(
    field: QuickAddField,
    value: string | null,
    spans: Span[],
    suggestion: Suggestion | null,
  ): Suggestion | null {
    if (value !== null) return omitIfRejected(field, { value, spans });
    return acceptedFields.includes(field) ? suggestion : null;
  }

  function describeSource(spans: Span[], suggestion: Suggestion | null): string {
    return suggestion?.value ?? spans.map((span) => getSpanText(line, span)).join(' ');
  }

  const dateOptions = { now, dayFirst, subjects };
  const written = findSchedule(line, dateOptions);
  const namedSubject =
    taggedSubject ?? matchSubject(removeSpans(line, [...written.dateSpans, ...written.timeSpans]), subjects);
  const subject = omitIfRejected('subjectId', namedSubject) ?? findById(subjects, options.defaultSubjectId);
  const schedule = applyLessonDays(written, line, subject, dateOptions);

  const date = chooseReading('dueDate', schedule.dueDate, schedule.dateSpans, schedule.dateSuggestion);
  const time = chooseReading('dueTime', schedule.dueTime, schedule.timeSpans, schedule.timeSuggestion);
  const dueSpans = [...(date?.spans ?? []), ...(time?.spans ?? [])];
  const exclamations = findExclamations(line, dueSpans);
  const title = removeSpans(line, [...dueSpans, ...exclamations]) || line;
  const type = inferAssignmentType(title);
  const priority = priorityMarker !== undefined || exclamations.length > 0 ? 'high' : null;

  return {
    title,
    subjectId: subject?.id ?? null,
    dueDate: date?.value ?? null,
    dueTime: time?.value ?? null,
    type: omitIfRejected('type', type),
    priority: omitIfRejected('priority', priority),
    repeat: date && schedule.repeat,
    lesson: date && schedule.lesson,
    alternativeDate: date && schedule.alternativeDate,
    alternativeTime: time && schedule.alternativeTime,
    suggestedDate: date ? null : (schedule.dateSuggestion?.value ?? null),
    suggestedTime: time ? null : (schedule.timeSuggestion?.value ?? null),
    sources: {
      subjectId: namedSubject?.id ?? '',
      dueDate: describeSource(schedule.dateSpans, schedule.dateSuggestion),
      dueTime: describeSource(schedule.timeSpans, schedule.timeSuggestion),
      type: type ?? '',
      priority: priorityMarker ?? priority ?? '',
    },
  };
}

/** Reads one typed line. A line too long to keep even as notes is not read, so its title fails validation. */
export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  return text.length > MAX_NOTES_LENGTH
    ? { ...parseLine('', options), title: text }
    : parseLine(text, options);
}
