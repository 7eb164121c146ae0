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

export function isOverdue(assignment: Assignment, now: number): boolean {
  return assignment.status === 'open' && getDueTimestamp(assignment) < now;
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
    return isOverdue(assignment, now) ? 'overdue' : 'today';
  }

  const groups: AssignmentGroups = { overdue: [], today: [], thisWeek: [], later: [], completed: [] };
  for (const assignment of assignments) groups[getGroupName(assignment)].push(assignment);
  return groups;
}

/** The timestamps on `date` at which the groups change: midnight, and just after each deadline. */
export function listGroupBoundaries(assignments: Assignment[], date: string): number[] {
  const dueOnDate = assignments.filter((assignment) => assignment.dueDate === date);
  return [toTimestamp(date, '00:00'), ...dueOnDate.map((assignment) => getDueTimestamp(assignment) + 1)];
}

/** The latest boundary up to `now`. It gives the same groups as `now`, without changing every minute. */
export function getGroupingTimestamp(boundaries: number[], now: number): number {
  const passedBoundaries = boundaries.filter((boundary) => boundary <= now);
  return passedBoundaries.length > 0 ? Math.max(...passedBoundaries) : now;
}
