import { compareByDue } from '../assignments/grouping';
import {
  findDueStep,
  getUpNextDayRange,
  getUpNextReason,
  isStepDue,
  type UpNextSource,
} from '../assignments/upNext';
import { groupBy } from '../collections';
import { addDays, countDaysBetween, toDateString, toInstant, toTimestamp } from '../dates';
import type { Assignment, Subject, Tables } from '../schema';
import { findById } from '../tables';

/** A step can keep its work up next on every day until a deadline that is years away. */
const HORIZON_DAY_COUNT = 366;
const MAX_SECTION_ITEM_COUNT = 10;

export interface SummaryItem {
  title: string;
  /** Set if work of another subject in the same section has the same title. */
  subjectName: string | undefined;
}

interface DueStepDetails {
  stepTitle: string;
  otherStepCount: number;
}

/** The first of `count` items. */
export interface SummarySection<Item> {
  count: number;
  items: Item[];
}

export interface SummaryNotification {
  kind: 'summary';
  id: string;
  assignmentId: null;
  fireAt: string;
  dueToday: SummarySection<SummaryItem>;
  dueTomorrow: SummarySection<SummaryItem>;
  dueSteps: SummarySection<SummaryItem & DueStepDetails>;
  advanceNotices: SummarySection<SummaryItem & { daysLeft: number }>;
  lateCount: number;
}

/** By date. An entry is valid while the homework time and the time zone stay the same. */
export type SummaryCache = Map<string, { candidates: Assignment[]; summary: SummaryNotification | null }>;

function createSection<Details>(
  assignments: Assignment[] | undefined = [],
  subjects: Subject[],
  getDetails: (assignment: Assignment) => Details,
): SummarySection<SummaryItem & Details> {
  const mostUrgent = [...assignments].sort(compareByDue).slice(0, MAX_SECTION_ITEM_COUNT);
  const items = mostUrgent.map((assignment) => {
    const { title, subjectId } = assignment;
    const isAmbiguous = mostUrgent.some((other) => other.title === title && other.subjectId !== subjectId);
    const subjectName = isAmbiguous ? findById(subjects, subjectId)?.name : undefined;
    return { title, subjectName, ...getDetails(assignment) };
  });
  return { count: assignments.length, items };
}

function getDueStepDetails({ steps = [] }: Assignment, date: string): DueStepDetails {
  const [first, ...others] = steps.filter((step) => isStepDue(step, date));
  return { stepTitle: first?.title ?? '', otherStepCount: others.length };
}

/** What is up next at the moment that the summary fires. Null if nothing is. */
function createSummary(
  candidates: Assignment[],
  subjects: Subject[],
  date: string,
  time: string,
): SummaryNotification | null {
  const timestamp = toTimestamp(date, time);
  const byReason = groupBy(candidates, (assignment) => getUpNextReason(assignment, timestamp));
  byReason.delete(null);
  if (byReason.size === 0) return null;

  const withDueStep = [...byReason]
    .flatMap(([reason, assignments]) => (reason === 'late' ? [] : assignments))
    .filter((assignment) => findDueStep(assignment, date));
  return {
    kind: 'summary',
    id: `summary:${date}`,
    assignmentId: null,
    fireAt: toInstant(timestamp),
    dueToday: createSection(byReason.get('today'), subjects, () => ({})),
    dueTomorrow: createSection(byReason.get('tomorrow'), subjects, () => ({})),
    dueSteps: createSection(withDueStep, subjects, (assignment) => getDueStepDetails(assignment, date)),
    advanceNotices: createSection(byReason.get('advanceNotice'), subjects, ({ dueDate }) => ({
      daysLeft: countDaysBetween(date, dueDate),
    })),
    lateCount: byReason.get('late')?.length ?? 0,
  };
}

/** The entry at index `n` holds the work that can be up next `n` days after `today`. Other days are holes. */
function listCandidatesByDay(openAssignments: Assignment[], today: string): Assignment[][] {
  const candidatesByDay: Assignment[][] = [];
  for (const assignment of openAssignments) {
    const { firstDay, lastDay } = getUpNextDayRange(assignment, today, HORIZON_DAY_COUNT);
    for (let day = firstDay; day <= lastDay; day += 1) (candidatesByDay[day] ??= []).push(assignment);
  }
  return candidatesByDay;
}

function haveSameRows(first: Assignment[], second: Assignment[]): boolean {
  return first.length === second.length && first.every((row, index) => row === second[index]);
}

/** A summary for each day that has work up next, from the day of `now` on. That day's may have passed. */
export function planSummaries(
  openAssignments: Assignment[],
  { subjects, settings: { homeworkTime } }: Tables,
  now: Date,
  cache: SummaryCache,
): SummaryNotification[] {
  if (homeworkTime === null) return [];
  const today = toDateString(now);
  return listCandidatesByDay(openAssignments, today).flatMap((candidates, day) => {
    const date = addDays(today, day);
    const cached = cache.get(date);
    const isCached = cached !== undefined && haveSameRows(cached.candidates, candidates);
    const summary = isCached ? cached.summary : createSummary(candidates, subjects, date, homeworkTime);
    cache.set(date, { candidates, summary });
    return summary ?? [];
  });
}

/** When the summaries after `now` name this work. Late work is only counted, so those days are left out. */
export function listSummaryTimestamps(
  source: UpNextSource,
  homeworkTime: string | null,
  now: number,
): number[] {
  if (homeworkTime === null) return [];
  const today = toDateString(now);
  const { firstDay, lastDay } = getUpNextDayRange(source, today, HORIZON_DAY_COUNT);
  const timestamps: number[] = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    const timestamp = toTimestamp(addDays(today, day), homeworkTime);
    const reason = getUpNextReason(source, timestamp);
    if (timestamp > now && reason !== null && reason !== 'late') timestamps.push(timestamp);
  }
  return timestamps;
}
