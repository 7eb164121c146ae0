import { isJsonEqual } from '../collections';
import { addDays, getEarliestDate, getLatestDate, toDateString } from '../dates';
import { deleteRows } from '../deletion';
import { type Assignment, NO_SERIES, type Series, type Tables, type WriteContext } from '../schema';
import { updateWhere } from '../tables';
import { mapOntoRule } from './mapOntoRule';
import { rescheduleOccurrence } from './overrides';
import {
  findRepeatError,
  getDefaultEndDate,
  getMaxEndDate,
  isRuleDate,
  listRuleDates,
  type Repeat,
  type RepeatError,
} from './recurrence';
import {
  createOccurrence,
  listOccurrences,
  listOpenFollowingOccurrences,
  type Occurrence,
  saveSeries,
} from './series';

/** The occurrence from which a repeat is changed, with what surrounds it. */
export interface SeriesAnchor {
  series: Series;
  anchor: Occurrence;
  assignments: Assignment[];
}

/** The sheet announces this plan, and `applyRepeatPlan` performs it. */
export interface RepeatPlan {
  series: Series;
  addedDates: string[];
  /** Dates that would have been added, had their occurrences not been deleted. */
  omittedDates: string[];
  /** Occurrences with a new rule date. Their due date may be unchanged. */
  rescheduled: { before: Occurrence; after: Occurrence }[];
  removed: Occurrence[];
  /** The occurrence that becomes a single assignment when the repeat stops. */
  detachedId?: string;
}

export function toRepeat({ frequency, weekdays, endDate }: Series): Repeat {
  return { frequency, weekdays, endDate };
}

/** Twelve more weeks, after the end, the deleted occurrences and the days that have passed. */
export function getExtendedEndDate({ endDate, skippedDates }: Series, today: string): string {
  return getDefaultEndDate(getLatestDate(endDate, addDays(today, -1), ...skippedDates));
}

/** The limit of a year counts from today once the anchor has passed, and never forbids one extension. */
export function findRepeatChangeError(
  { series, anchor }: SeriesAnchor,
  repeat: Repeat,
  today: string,
): RepeatError | null {
  const maxEndDate = getLatestDate(
    getMaxEndDate(getLatestDate(anchor.ruleDate, today)),
    getExtendedEndDate(series, today),
  );
  return findRepeatError(repeat, getEarliestDate(anchor.ruleDate, series.endDate), maxEndDate);
}

function hasSamePattern(series: Series, { frequency, weekdays }: Repeat): boolean {
  return (
    frequency === series.frequency && (frequency === 'monthly' || isJsonEqual(weekdays, series.weekdays))
  );
}

/** The new date of each rule date or skipped date that `repeat` moves. */
function mapMovedDates({ series, anchor, assignments }: SeriesAnchor, repeat: Repeat): Map<string, string> {
  if (hasSamePattern(series, repeat)) return new Map();
  const rule = { ...repeat, startDate: anchor.ruleDate };
  return mapOntoRule(series, listOccurrences(assignments, series.id), rule);
}

/** Unless `changes` sets the end, it extends far enough to keep the last week's occurrences on their new weekdays. */
export function mergeRepeatChanges(target: SeriesAnchor, changes: Partial<Repeat>): Repeat {
  const { series, assignments } = target;
  const repeat = { ...toRepeat(series), ...changes };
  if (changes.endDate) return repeat;
  const newDates = mapMovedDates(target, repeat);
  const movedDates = listOccurrences(assignments, series.id)
    .filter(({ ruleDate }) => ruleDate <= series.endDate)
    .flatMap(({ ruleDate }) => newDates.get(ruleDate) ?? []);
  return { ...repeat, endDate: getLatestDate(series.endDate, ...movedDates) };
}

function planStop({ series, anchor, assignments }: SeriesAnchor): RepeatPlan {
  const previous = listOccurrences(assignments, series.id)
    .filter(({ ruleDate }) => ruleDate < anchor.ruleDate)
    .at(-1);
  return {
    series: {
      ...series,
      endDate: (previous ?? anchor).ruleDate,
      skippedDates: [...series.skippedDates, anchor.ruleDate],
    },
    addedDates: [],
    omittedDates: [],
    rescheduled: [],
    removed: listOpenFollowingOccurrences(assignments, anchor),
    detachedId: anchor.id,
  };
}

/** What it takes for `repeat` to hold from the anchor on. A null `repeat` stops the series there. */
export function planRepeatChange(target: SeriesAnchor, repeat: Repeat | null, now: Date): RepeatPlan {
  if (!repeat) return planStop(target);
  const { series, anchor } = target;
  const today = toDateString(now);
  const occurrences = listOccurrences(target.assignments, series.id);
  const isSamePattern = hasSamePattern(series, repeat);
  const newDates = mapMovedDates(target, repeat);
  const getNewDate = (date: string): string => newDates.get(date) ?? date;

  const { endDate } = repeat;
  const startDate = isSamePattern
    ? series.startDate
    : getEarliestDate(anchor.ruleDate, getNewDate(anchor.ruleDate));
  const rule = { ...repeat, startDate };

  const removed = occurrences.filter(({ status, ruleDate }) => {
    const newDate = getNewDate(ruleDate);
    const fitsRule = newDate <= endDate && (isSamePattern || isRuleDate(rule, newDate));
    return status === 'open' && ruleDate >= anchor.ruleDate && !fitsRule;
  });
  const rescheduled = occurrences
    .filter((occurrence) => newDates.has(occurrence.ruleDate) && !removed.includes(occurrence))
    .map((before) => {
      const ruleDate = getNewDate(before.ruleDate);
      // A new rule never makes work overdue.
      const dueDate = ruleDate < today ? before.dueDate : ruleDate;
      return { before, after: rescheduleOccurrence(before, { ruleDate, dueDate }, now) };
    });

  const usedDates = new Set(occurrences.map(({ ruleDate }) => getNewDate(ruleDate)));
  const skippedDates = [...new Set(series.skippedDates.map(getNewDate))].filter(
    (date) => !usedDates.has(date),
  );
  const firstDate = getEarliestDate(startDate, addDays(series.endDate, 1));
  const vacantDates = listRuleDates(rule, getLatestDate(firstDate, today), endDate).filter(
    (date) => !usedDates.has(date),
  );
  return {
    series: { ...series, ...rule, skippedDates },
    addedDates: vacantDates.filter((date) => !skippedDates.includes(date)),
    omittedDates: vacantDates.filter((date) => skippedDates.includes(date)),
    rescheduled,
    removed,
  };
}

export function applyRepeatPlan(tables: Tables, plan: RepeatPlan, context: WriteContext): Tables {
  const { series, addedDates, rescheduled, removed, detachedId } = plan;
  const saved = saveSeries(tables, series, [
    ...rescheduled.map(({ after }) => after),
    ...addedDates.map((date) => createOccurrence(series, date, context)),
  ]);
  const assignments = updateWhere(saved.assignments, ({ id }) => id === detachedId, NO_SERIES);
  // These leave no skipped dates: the rule removed them, so a later rule may add them again.
  const result = deleteRows(
    { ...saved, assignments },
    'assignments',
    removed.map(({ id }) => id),
  );
  const isEmpty = !result.assignments.some(({ seriesId }) => seriesId === series.id);
  return isEmpty ? deleteRows(result, 'series', [series.id]) : result;
}
