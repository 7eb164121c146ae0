import { toDateString } from '../dates';
import { InputError } from '../inputError';
import { matchSubject } from '../parsing/matchSubject';
import { MAX_TITLE_LENGTH, type Subject } from '../schema';
import { listActiveSubjects } from '../subjects';

import { findCandidates } from './candidates';
import { selectDeadlineCandidates } from './classification';
import { mapCourseLines } from './courseLines';
import { createDateGroupFinder } from './dateGroups';
import { describeCandidates, type Description } from './descriptions';
import { listDueDates } from './dueDates';
import { findDueTime, isTimeRule, mapDefaultTimes, toLocalDue } from './dueTimes';
import { groupEntries } from './entries';
import { addSourceKeys, type ListedDeadline, mergeDuplicates, type UnkeyedDeadline } from './identity';
import { type Line, splitLines } from './lines';
import { listClauses, parseRows, type Row, type RowClause } from './rows';
import { readTables } from './tables';
import { inferYearStart } from './years';

export type { ListedDeadline };

export const MAX_LIST_LENGTH = 50_000;

interface ListOptions {
  now: Date;
  subjects: Subject[];
  dayFirst: boolean;
}

interface DeadlineList {
  deadlines: ListedDeadline[];
  /** The lines that nothing was taken from, in order. */
  unreadLines: string[];
}

interface ResolvedDescription extends Description {
  courseLine?: Line;
}

/** An unknown course gives no subject, whatever the title says. */
function findSubject(
  { candidate, title, course, courseLine }: ResolvedDescription,
  subjects: Subject[],
): Subject | undefined {
  const { heading } = candidate.entry;
  const statedName = course ?? courseLine?.cells[0];
  if (statedName) return matchSubject(statedName, subjects);
  return (
    matchSubject(title.slice(0, MAX_TITLE_LENGTH), subjects) ?? matchSubject(heading?.title ?? '', subjects)
  );
}

function readRows(text: string, options: ListOptions): Row[] {
  const lines = splitLines(text);
  const cells = lines.flatMap((line) => line.cells);
  const findDateGroups = createDateGroupFinder(cells, options);
  return readTables(parseRows(lines, findDateGroups, options.subjects));
}

function listUnreadLines(clauses: RowClause[], descriptions: ResolvedDescription[]): string[] {
  const readClauses = descriptions.flatMap(({ candidate, details }) => {
    const { titleClause, dateClause, parentClause, referenceClause } = candidate;
    return [titleClause, dateClause, parentClause, referenceClause, ...details];
  });
  const readLines = new Set([
    ...[...readClauses, ...clauses.filter(isTimeRule)].map((clause) => clause?.line),
    ...descriptions.map(({ courseLine }) => courseLine),
  ]);
  const lines = new Set(clauses.map(({ line }) => line));
  return [...lines].filter((line) => !readLines.has(line)).map(({ text }) => text);
}

/**
 * Reads pasted text in stages: lines, table rows, entries with their headings, then pairs of a title and a date.
 * Throws an `InputError` if `text` is too long or has no date.
 */
export function readDeadlineList(text: string, options: ListOptions): DeadlineList {
  if (text.length > MAX_LIST_LENGTH)
    throw new InputError('listTooLong', MAX_LIST_LENGTH.toLocaleString('en'));
  const subjects = listActiveSubjects(options.subjects);
  const rows = readRows(text, { ...options, subjects });
  const clauses = rows.flatMap(listClauses);
  const dates = clauses.flatMap(({ group }) => group?.dates ?? []);
  if (dates.length === 0) throw new InputError('noDates');

  const today = toDateString(options.now);
  const yearStart = inferYearStart(dates, today);
  const defaultTimes = mapDefaultTimes(clauses);
  const candidates = findCandidates(groupEntries(rows));
  const deadlineCandidates = selectDeadlineCandidates(candidates, rows);
  const courseLines = mapCourseLines(rows, candidates);
  const descriptions = describeCandidates(candidates)
    .map((description) => ({
      ...description,
      courseLine: courseLines.get(description.candidate),
      dueDates: listDueDates(description.candidate, yearStart, today),
    }))
    .filter(({ dueDates }) => dueDates.length > 0);

  const deadlines = descriptions.flatMap((description): UnkeyedDeadline[] => {
    const { candidate, title, notes, course, dueDates } = description;
    const isDeadline = deadlineCandidates.has(candidate);
    const time = findDueTime(
      description,
      isDeadline ? defaultTimes.get(candidate.dateClause.line) : undefined,
    );
    const subjectId = findSubject(description, subjects)?.id ?? null;
    return dueDates.map(({ dueDate, isDoubtful }) => ({
      ...toLocalDue(dueDate, time),
      title,
      isDeadline: isDeadline && !isDoubtful,
      subjectId,
      course,
      notes,
    }));
  });
  return {
    deadlines: addSourceKeys(mergeDuplicates(deadlines)),
    unreadLines: listUnreadLines(clauses, descriptions),
  };
}

export function parseDeadlineList(text: string, options: ListOptions): ListedDeadline[] {
  return readDeadlineList(text, options).deadlines;
}
