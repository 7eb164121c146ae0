import { compareByDue } from '../assignments/grouping';
import { findDueStep, getUpNextDayRange, getUpNextReason, type UpNextSource } from '../assignments/upNext';
import { groupBy } from '../collections';
import { addDays, countDaysBetween, toDateString, toInstant, toTimestamp } from '../dates';
import type { Assignment } from '../schema';

/** A step can keep its work up next on every day until a deadline that is years away. */
const HORIZON_DAY_COUNT = 366;
const MAX_SECTION_ITEM_COUNT = 10;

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
  dueToday: SummarySection<{ title: string }>;
  dueTomorrow: SummarySection<{ title: string }>;
  dueSteps: SummarySection<{ title: string; stepTitle: string }>;
  advanceNotices: SummarySection<{ title: string; daysLeft: number }>;
  lateCount: number;
}

/** By date. An entry is valid while the homework time and the time zone stay the same. */
export type SummaryCache = Map<string, { candidates: Assignment[]; summary: SummaryNotification | null }>;

function createSection<Item>(
  assignments: Assignment[] | undefined = [],
  toItem: (assignment: Assignment) => Item,
): SummarySection<Item> {
  const mostUrgent = [...assignments].sort(compareByDue).slice(0, MAX_SECTION_ITEM_COUNT);
  return { count: assignments.length, items: mostUrgent.map(toItem) };
}

/** What is up next at the moment that the summary fires. Null if nothing is. */
function createSummary(candidates: Assignment[], date: string, time: string): SummaryNotification | null {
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
    dueToday: createSection(byReason.get('today'), ({ title }) => ({ title })),
    dueTomorrow: createSection(byReason.get('tomorrow'), ({ title }) => ({ title })),
    dueSteps: createSection(withDueStep, (assignment) => ({
      title: assignment.title,
      stepTitle: findDueStep(assignment, date)?.title ?? '',
    })),
    advanceNotices: createSection(byReason.get('advanceNotice'), ({ title, dueDate }) => ({
      title,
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
  homeworkTime: string | null,
  now: Date,
  cache: SummaryCache,
): SummaryNotification[] {
  if (homeworkTime === null) return [];
  const today = toDateString(now);
  return listCandidatesByDay(openAssignments, today).flatMap((candidates, day) => {
    const date = addDays(today, day);
    const cached = cache.get(date);
    const isCached = cached !== undefined && haveSameRows(cached.candidates, candidates);
    const summary = isCached ? cached.summary : createSummary(candidates, date, homeworkTime);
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
