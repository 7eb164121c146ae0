import { addDays, countDaysBetween } from '../dates';
import type { Assignment, Series, SeriesTemplate, Tables, WriteContext } from '../schema';
import { upsertRows } from '../tables';
import { compareStrings } from '../text';
import { type AssignmentDraft, createDraft } from './draft';
import { createAssignment, editAssignment } from './editing';
import { listRepeatDates, type Repeat } from './recurrence';

export const SERIES_SCOPES = ['single', 'following'] as const;

export type SeriesScope = (typeof SERIES_SCOPES)[number];
export type Occurrence = Assignment & Required<Pick<Assignment, 'seriesId' | 'ruleDate'>>;

export function isOccurrence(assignment: Assignment): assignment is Occurrence {
  return assignment.seriesId !== undefined && assignment.ruleDate !== undefined;
}

/** In order of rule date. */
export function listOccurrences(assignments: Assignment[], seriesId: string): Occurrence[] {
  return assignments
    .filter((assignment) => assignment.seriesId === seriesId)
    .filter(isOccurrence)
    .sort((first, second) => compareStrings(first.ruleDate, second.ruleDate));
}

export function listFollowingOccurrences(assignments: Assignment[], assignment: Assignment): Occurrence[] {
  if (!isOccurrence(assignment)) return [];
  return listOccurrences(assignments, assignment.seriesId).filter(
    ({ ruleDate }) => ruleDate > assignment.ruleDate,
  );
}

/** What deleting "this and following" or stopping the repeat removes after `assignment`. */
export function listOpenFollowingOccurrences(
  assignments: Assignment[],
  assignment: Assignment,
): Occurrence[] {
  return listFollowingOccurrences(assignments, assignment).filter(({ status }) => status === 'open');
}

/** The id of each series' last occurrence, in one pass. */
export function listLastOccurrenceIds(assignments: Assignment[]): Set<string> {
  const lastBySeriesId = new Map<string, Occurrence>();
  for (const occurrence of assignments.filter(isOccurrence)) {
    const last = lastBySeriesId.get(occurrence.seriesId);
    if (!last || occurrence.ruleDate > last.ruleDate) lastBySeriesId.set(occurrence.seriesId, occurrence);
  }
  return new Set([...lastBySeriesId.values()].map(({ id }) => id));
}

export function toTemplate(assignment: Pick<Assignment, keyof SeriesTemplate | 'dueDate'>): SeriesTemplate {
  const { subjectId, title, type, dueDate, dueTime, priority, reminderOffsets, notes } = assignment;
  const steps = (assignment.steps ?? []).map((step) =>
    step.date
      ? { title: step.title, daysBeforeDue: countDaysBetween(step.date, dueDate) }
      : { title: step.title },
  );
  return { subjectId, title, type, dueTime, priority, reminderOffsets, notes, steps };
}

export function createOccurrence(series: Series, ruleDate: string, context: WriteContext): Occurrence {
  const { subjectId, title, type, dueTime, priority, reminderOffsets } = series;
  const steps = series.steps.map((step) => ({
    id: context.createId(),
    title: step.title,
    done: false,
    date: step.daysBeforeDue === undefined ? undefined : addDays(ruleDate, -step.daysBeforeDue),
  }));
  const fields = { subjectId, title, type, dueTime, priority, reminderOffsets, steps };
  const draft = createDraft({ ...fields, notes: series.notes ?? '', dueDate: ruleDate });
  return { ...createAssignment(draft, context), seriesId: series.id, ruleDate };
}

/** Saves `assignment` as the first occurrence and the template of a new series. */
export function startSeries(
  tables: Tables,
  assignment: Assignment,
  repeat: Repeat,
  context: WriteContext,
): Tables {
  const ruleDates = listRepeatDates(repeat, assignment.dueDate);
  const startDate = ruleDates[0] ?? assignment.dueDate;
  const first =
    assignment.status === 'open'
      ? editAssignment(assignment, { dueDate: startDate }, context.now)
      : assignment;
  const series: Series = {
    id: context.createId(),
    ...repeat,
    startDate,
    ...toTemplate(first),
    skippedDates: [],
  };
  const occurrences = [
    { ...first, seriesId: series.id, ruleDate: first.dueDate },
    ...ruleDates
      .filter((date) => date > first.dueDate)
      .map((date) => createOccurrence(series, date, context)),
  ];
  return saveSeries(tables, series, occurrences);
}

export function saveSeries(tables: Tables, series: Series, changedOccurrences: Assignment[]): Tables {
  return {
    ...tables,
    series: upsertRows(tables.series, [series]),
    assignments: upsertRows(tables.assignments, changedOccurrences),
  };
}

/** Appends one assignment, or a series and its occurrences in date order if the draft repeats. */
export function addFromDraft(tables: Tables, draft: AssignmentDraft, context: WriteContext): Tables {
  const assignment = createAssignment(draft, context);
  if (draft.repeat) return startSeries(tables, assignment, draft.repeat, context);
  return { ...tables, assignments: [...tables.assignments, assignment] };
}
