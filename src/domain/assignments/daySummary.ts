import { groupBy } from '../collections';
import type { Assignment, Subject } from '../schema';
import { isOverdue } from './grouping';

export interface DaySummary {
  /** `late` if any work is overdue, and `done` if all of it is completed. */
  status: 'open' | 'late' | 'done';
  hasExam: boolean;
  /** The subjects with work due, those with open work first. */
  subjects: { subject: Subject; hasOpenWork: boolean }[];
}

function getDayStatus(openAssignments: Assignment[], now: number): DaySummary['status'] {
  if (openAssignments.length === 0) return 'done';
  return openAssignments.some((assignment) => isOverdue(assignment, now)) ? 'late' : 'open';
}

function summarizeDay(assignments: Assignment[], subjects: Subject[], now: number): DaySummary {
  const openAssignments = assignments.filter(({ status }) => status === 'open');
  const subjectIds = new Set(assignments.map(({ subjectId }) => subjectId));
  const openSubjectIds = new Set(openAssignments.map(({ subjectId }) => subjectId));
  return {
    status: getDayStatus(openAssignments, now),
    hasExam: assignments.some(({ type }) => type === 'exam'),
    subjects: subjects
      .filter(({ id }) => subjectIds.has(id))
      .map((subject) => ({ subject, hasOpenWork: openSubjectIds.has(subject.id) }))
      .sort((first, second) => Number(second.hasOpenWork) - Number(first.hasOpenWork)),
  };
}

/** A summary for each due date of `assignments`. */
export function summarizeDays(
  assignments: Assignment[],
  subjects: Subject[],
  now: number,
): Map<string, DaySummary> {
  const days = [...groupBy(assignments, ({ dueDate }) => dueDate)];
  return new Map(days.map(([date, dueOnDate]) => [date, summarizeDay(dueOnDate, subjects, now)]));
}
