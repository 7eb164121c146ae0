import { inferAssignmentType } from '../assignments/inferType';
import type { AssignmentType, Priority, Subject } from '../schema';
import { collapseWhitespace } from '../text';
import { findSubjectByTag, findSubjectInTitle } from './matchSubject';
import { parseDue } from './parseDue';

const PRIORITY_MARKER = /^!{1,3}$/;
const TRAILING_SEPARATOR = /(?: [-–—]|[,;:])$/;

export type QuickAddField = 'subjectId' | 'dueDate' | 'dueTime' | 'type' | 'priority';

interface QuickAddOptions {
  now: Date;
  subjects: Subject[];
  dayFirst: boolean;
  /** Fields that the student rejected. They are null in the result, and their words stay in the title. */
  rejectedFields?: QuickAddField[];
}

export interface QuickAddResult {
  title: string;
  subjectId: string | null;
  dueDate: string | null;
  dueTime: string | null;
  type: AssignmentType | null;
  priority: Priority | null;
  /** The other reading of an ambiguous weekday. */
  alternativeDate: string | null;
}

export function parseQuickAdd(text: string, options: QuickAddOptions): QuickAddResult {
  const isAccepted = (field: QuickAddField): boolean => !options.rejectedFields?.includes(field);
  const subjects = isAccepted('subjectId') ? options.subjects.filter((subject) => !subject.archived) : [];
  const words = collapseWhitespace(text).split(' ');

  const tag = words.find((word) => findSubjectByTag(word, subjects));
  const priorityMarker = words.find((word) => PRIORITY_MARKER.test(word));
  const lineWords = words.filter(
    (word) => word !== tag && !(word === priorityMarker && isAccepted('priority')),
  );

  // Unused markers stay in the title, but do not hide a date in front of them.
  const contentLength =
    lineWords.findLastIndex((word) => !word.startsWith('#') && !PRIORITY_MARKER.test(word)) + 1;
  const line = lineWords.slice(0, contentLength).join(' ');
  const matches = parseDue(line.replace(/!{1,3}$/, ''), options);
  const acceptedMatches = matches.filter(({ field }) => isAccepted(field));
  const rejectedTexts = matches.filter(({ field }) => !isAccepted(field)).map((match) => match.text);
  const content =
    acceptedMatches.length > 0
      ? [matches[0]?.before, ...rejectedTexts].join(' ').replace(TRAILING_SEPARATOR, '')
      : line;
  const title = [content, ...lineWords.slice(contentLength)].join(' ').trim();

  const date = acceptedMatches.find(({ field }) => field === 'dueDate');
  const subject = tag ? findSubjectByTag(tag, subjects) : findSubjectInTitle(title, subjects);
  // "Essay fri!" is urgent; "Watch Mamma Mia!" is not.
  const isUrgent = priorityMarker !== undefined || (acceptedMatches.length > 0 && line.endsWith('!'));

  return {
    title,
    subjectId: subject?.id ?? null,
    dueDate: date?.value ?? null,
    dueTime: acceptedMatches.find(({ field }) => field === 'dueTime')?.value ?? null,
    type: isAccepted('type') ? inferAssignmentType(title) : null,
    priority: isUrgent && isAccepted('priority') ? 'high' : null,
    alternativeDate: date?.alternativeDate ?? null,
  };
}
