import { groupBy } from '../collections';
import { toDateString } from '../dates';
import { InputError } from '../inputError';
import { matchSubject } from '../parsing/matchSubject';
import type { Subject } from '../schema';
import { listActiveSubjects } from '../subjects';
import { foldText } from '../text';
import { findCandidates } from './candidates';
import { selectDeadlineCandidates } from './classification';
import { createDateGroupFinder } from './dateGroups';
import { describeCandidates } from './descriptions';
import { listDueDates } from './dueDates';
import { findDueTime, isTimeRule, mapDefaultTimes, toLocalDue } from './dueTimes';
import { groupEntries } from './entries';
import { type Line, splitLines } from './lines';
import { hasDate, listClauses, toRow } from './rows';
import { readTables } from './tables';
import { inferYearStart } from './years';

export const MAX_LIST_LENGTH = 50_000;

interface ListOptions {
  now: Date;
  subjects: Subject[];
  dayFirst: boolean;
}

export interface ListedDeadline {
  /** Empty if the row has only a date. */
  title: string;
  dueDate: string;
  dueTime: string | null;
  /** False for an event or a doubtful row. A past deadline is still a deadline. */
  isDeadline: boolean;
  subjectId: string | null;
  /** The text of a course column, whether or not a subject matches it. */
  course: string | null;
  notes: string;
  /** Unique in the list, and the same after the date has moved. */
  sourceKey: string;
}

interface DeadlineList {
  deadlines: ListedDeadline[];
  /** The lines that nothing was taken from, in order. */
  unreadLines: string[];
}

type UnkeyedDeadline = Omit<ListedDeadline, 'sourceKey'>;

/** A syllabus often lists a deadline twice: in its timetable and in a summary. */
function removeDuplicates(deadlines: UnkeyedDeadline[]): UnkeyedDeadline[] {
  const groups = groupBy(deadlines, ({ subjectId, course, title, dueDate }) =>
    [subjectId, course, foldText(title), dueDate].join('\n'),
  );
  return [...groups.values()].flatMap(
    (group) => group.find(({ isDeadline }) => isDeadline) ?? group.slice(0, 1),
  );
}

function addSourceKeys(deadlines: UnkeyedDeadline[]): ListedDeadline[] {
  const counts = new Map<string, number>();
  return deadlines.map((deadline) => {
    const name = foldText(`${deadline.course ?? ''}:${deadline.title}`);
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return { ...deadline, sourceKey: `${name}:${count}` };
  });
}

/** The dated rows of pasted text, and the lines left over. Throws an `InputError` for text that is too long or has no date. */
export function readDeadlineList(text: string, options: ListOptions): DeadlineList {
  if (text.length > MAX_LIST_LENGTH)
    throw new InputError('listTooLong', MAX_LIST_LENGTH.toLocaleString('en'));
  const lines = splitLines(text);
  const findDateGroups = createDateGroupFinder(
    lines.flatMap(({ cells }) => cells),
    options,
  );
  const rows = readTables(lines.map((line) => toRow(line, findDateGroups)));
  const clauses = rows.flatMap(listClauses);
  if (!clauses.some(hasDate)) throw new InputError('noDates');

  const candidates = groupEntries(rows).flatMap(findCandidates);
  const deadlineCandidates = selectDeadlineCandidates(candidates);
  const yearStart = inferYearStart(
    clauses.flatMap(({ group }) => group?.dates ?? []),
    toDateString(options.now),
  );
  const defaultTimes = mapDefaultTimes(rows);
  const subjects = listActiveSubjects(options.subjects);
  const readLines = new Set<Line | undefined>(clauses.filter(isTimeRule).map(({ line }) => line));

  const deadlines = describeCandidates(candidates).flatMap(
    ({ candidate, title, notes, details, heading }) => {
      const { titleClause, dateClause, parentClause, entry } = candidate;
      const dueDates = listDueDates(candidate, yearStart);
      if (dueDates.length === 0) return [];
      for (const clause of [titleClause, dateClause, parentClause, heading]) readLines.add(clause?.line);

      const isDeadline = deadlineCandidates.has(candidate);
      const time = findDueTime(candidate, details, (isDeadline && defaultTimes.get(dateClause.line)) || null);
      const course = details.find(({ column }) => column?.role === 'course')?.title || null;
      const subject = course
        ? matchSubject(course, subjects)
        : (matchSubject(entry.heading?.title ?? '', subjects) ?? matchSubject(title, subjects));
      return dueDates.map(({ dueDate, isDoubtful }) => ({
        title,
        ...toLocalDue(dueDate, time),
        isDeadline: isDeadline && !isDoubtful,
        subjectId: subject?.id ?? null,
        course,
        notes,
      }));
    },
  );

  const unreadLines = [...new Set(clauses.map(({ line }) => line))].filter((line) => !readLines.has(line));
  return {
    deadlines: addSourceKeys(removeDuplicates(deadlines)),
    unreadLines: unreadLines.map((line) => line.text),
  };
}

export function parseDeadlineList(text: string, options: ListOptions): ListedDeadline[] {
  return readDeadlineList(text, options).deadlines;
}
