import type { Assignment, WriteContext } from '../schema';
import { compareStrings } from '../text';
import { type AssignmentDraft, clampEndDate, type Repeat } from './draft';
import { copyAssignment, createAssignment } from './editing';
import { listOccurrenceDates } from './recurrence';

export type SeriesScope = 'single' | 'following';

function isFollowingOccurrence(other: Assignment, { series, dueDate }: Assignment): boolean {
  return series !== undefined && other.series?.id === series.id && other.dueDate > dueDate;
}

/** The occurrences of the same series that are due after `assignment`, soonest first. */
export function listFollowingOccurrences(assignments: Assignment[], assignment: Assignment): Assignment[] {
  return assignments
    .filter((other) => isFollowingOccurrence(other, assignment))
    .sort((first, second) => compareStrings(first.dueDate, second.dueDate));
}

export function isLastOccurrence(assignments: Assignment[], assignment: Assignment): boolean {
  return (
    assignment.series !== undefined && !assignments.some((other) => isFollowingOccurrence(other, assignment))
  );
}

/** The repeat as the form shows it. An extended series can outlast the form's limit, so `endDate` is clamped. */
export function getRepeat(assignments: Assignment[], assignment: Assignment): Repeat | null {
  if (!assignment.series) return null;
  const lastDate = (listFollowingOccurrences(assignments, assignment).at(-1) ?? assignment).dueDate;
  const { frequency, weekdays } = assignment.series;
  return { frequency, weekdays, endDate: clampEndDate(lastDate, assignment.dueDate) };
}

export function createOccurrence(template: Assignment, dueDate: string, context: WriteContext): Assignment {
  return { ...copyAssignment(template, dueDate, context), series: template.series };
}

/** The dates of the series after `occurrence`, through `endDate`. */
export function listDatesAfter(occurrence: Assignment, endDate: string): string[] {
  if (!occurrence.series) return [];
  return listOccurrenceDates(occurrence.series, endDate).filter((date) => date > occurrence.dueDate);
}

export function extendSeries(last: Assignment, endDate: string, context: WriteContext): Assignment[] {
  return listDatesAfter(last, endDate).map((date) => createOccurrence(last, date, context));
}

/** One assignment, or every occurrence if the draft repeats. */
export function createFromDraft(draft: AssignmentDraft, context: WriteContext): Assignment[] {
  const assignment = createAssignment(draft, context);
  if (!draft.repeat) return [assignment];
  const { endDate, ...rule } = draft.repeat;
  const first = { ...assignment, series: { id: context.createId(), ...rule, startDate: draft.dueDate } };
  return [first, ...extendSeries(first, endDate, context)];
}
