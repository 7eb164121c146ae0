import { addDays, toDateString, toTimestamp } from '../dates';
import { type Assignment, PRIORITIES } from '../schema';
import { compareStrings } from '../text';
import { END_OF_DAY, getDueTimestamp } from './due';

export const GROUP_NAMES = ['overdue', 'today', 'thisWeek', 'later', 'completed'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];
export type AssignmentGroups = Record<GroupName, Assignment[]>;

const titleCollator = new Intl.Collator(undefined, { numeric: true });

export function compareByDue(first: Assignment, second: Assignment): number {
  return (
    compareStrings(first.dueDate, second.dueDate) ||
    compareStrings(first.dueTime ?? END_OF_DAY, second.dueTime ?? END_OF_DAY) ||
    PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority) ||
    titleCollator.compare(first.title, second.title)
  );
}

export function sortGroup(name: GroupName, assignments: Assignment[]): Assignment[] {
  if (name !== 'completed') return [...assignments].sort(compareByDue);
  return assignments
    .map((assignment) => ({
      assignment,
      completedAt: Date.parse(assignment.completedAt ?? assignment.updatedAt),
    }))
    .sort((first, second) => second.completedAt - first.completedAt)
    .map(({ assignment }) => assignment);
}

/** Groups are unsorted, because a collapsed group only needs its count. */
export function groupAssignments(assignments: Assignment[], now: number): AssignmentGroups {
  const today = toDateString(now);
  const lastDayOfWeek = addDays(today, 6);

  function getGroupName(assignment: Assignment): GroupName {
    if (assignment.status === 'completed') return 'completed';
    if (assignment.dueDate > lastDayOfWeek) return 'later';
    if (assignment.dueDate > today) return 'thisWeek';
    if (assignment.dueDate < today) return 'overdue';
    return getDueTimestamp(assignment) < now ? 'overdue' : 'today';
  }

  const groups: AssignmentGroups = { overdue: [], today: [], thisWeek: [], later: [], completed: [] };
  for (const assignment of assignments) groups[getGroupName(assignment)].push(assignment);
  return groups;
}

/**
 * The earliest timestamp that gives the same groups as `now`. It changes only at midnight and when
 * a deadline passes, so a list that depends on it is not rendered again every minute.
 */
export function getGroupingTimestamp(assignments: Assignment[], now: number): number {
  const today = toDateString(now);
  const overdueSince = assignments
    .filter((assignment) => assignment.dueDate === today)
    .map((assignment) => getDueTimestamp(assignment) + 1)
    .filter((timestamp) => timestamp <= now);
  return Math.max(toTimestamp(today, '00:00'), ...overdueSince);
}
