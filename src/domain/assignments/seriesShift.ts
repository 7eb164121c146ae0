import { toggleNumber } from '../collections';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getLatestDate,
  getWeekday,
} from '../dates';
import type { RecurrenceRule, Series, Tables } from '../schema';
import { shiftAssignment } from './editing';
import { rescheduleOccurrence } from './overrides';
import { isRuleDate, listRuleDates } from './recurrence';
import { listOccurrences, type Occurrence, saveSeries } from './series';

/** A move of one occurrence, from its rule date to its new one. */
interface Shift {
  series: Series;
  fromDate: string;
  toDate: string;
}

function isAffected({ series, fromDate }: Shift, date: string): boolean {
  if (date < fromDate) return false;
  // A monthly series can start with the dates of an earlier rule. The two groups move separately.
  return series.frequency === 'monthly'
    ? isRuleDate(series, date) === isRuleDate(series, fromDate)
    : getWeekday(date) === getWeekday(fromDate);
}

function shiftDate(shift: Shift, date: string): string {
  if (!isAffected(shift, date)) return date;
  return shift.series.frequency === 'monthly' && isRuleDate(shift.series, date)
    ? addMonths(shift.toDate, countMonthsBetween(shift.fromDate, date))
    : addDays(shift.toDate, countDaysBetween(shift.fromDate, date));
}

/** The end stays, unless it would exclude an occurrence or include a rule date that has none. */
function shiftEndDate(shift: Shift, rule: RecurrenceRule, ruleDates: string[]): string {
  const { endDate } = shift.series;
  const shiftedDates = ruleDates.filter((date) => date <= endDate).map((date) => shiftDate(shift, date));
  const lastDate = getLatestDate(shift.toDate, ...shiftedDates);
  const hasVacantDate = listRuleDates(rule, addDays(lastDate, 1), endDate).length > 0;
  return hasVacantDate ? lastDate : getLatestDate(lastDate, endDate);
}

/** Null if no rule gives the shifted dates, as when one weekday of the series moves onto another. */
function shiftRule(shift: Shift, ruleDates: string[]): Series | null {
  const { series, fromDate, toDate } = shift;
  const otherWeekdays = series.weekdays.filter((weekday) => weekday !== getWeekday(fromDate));
  const movesWeekday = otherWeekdays.length < series.weekdays.length;
  if (series.frequency !== 'monthly' && movesWeekday && otherWeekdays.includes(getWeekday(toDate)))
    return null;

  const rule = {
    frequency: series.frequency,
    weekdays: movesWeekday ? toggleNumber(otherWeekdays, getWeekday(toDate)) : series.weekdays,
    startDate: shiftDate(shift, getLatestDate(fromDate, series.startDate)),
  };
  const shiftedDates = new Set(ruleDates.map((date) => shiftDate(shift, date)));
  const leavesRule = (date: string): boolean =>
    date >= fromDate && isRuleDate(series, date) && !isRuleDate(rule, shiftDate(shift, date));
  if (shiftedDates.size < ruleDates.length || ruleDates.some(leavesRule)) return null;

  const skippedDates = new Set(series.skippedDates.map((date) => shiftDate(shift, date)));
  return {
    ...series,
    ...rule,
    endDate: shiftEndDate(shift, rule, ruleDates),
    skippedDates: [...skippedDates].filter((date) => !shiftedDates.has(date)),
  };
}

/** Whole weeks by which the student had moved `anchor` alone are not applied to the following occurrences. */
function getNewRuleDate(series: Series, anchor: Occurrence, dueDate: string): string {
  if (!anchor.isDatePinned || series.frequency === 'monthly') return dueDate;
  const getOffset = (date: string): number => countDaysBetween(anchor.ruleDate, date);
  const ruleDate = addDays(dueDate, -7 * Math.trunc(getOffset(anchor.dueDate) / 7));
  return Math.abs(getOffset(ruleDate)) < Math.abs(getOffset(dueDate)) ? ruleDate : dueDate;
}

/**
 * Moves `anchor` to `dueDate`, and the following occurrences of its weekday by the same days. Those of a
 * monthly series move to the same day of the month. None is added or removed.
 */
export function shiftSeries(
  tables: Tables,
  series: Series,
  anchor: Occurrence,
  dueDate: string,
  now: Date,
): Tables {
  const shift = { series, fromDate: anchor.ruleDate, toDate: getNewRuleDate(series, anchor, dueDate) };
  const occurrences = listOccurrences(tables.assignments, series.id);
  const shiftedSeries = shiftRule(
    shift,
    occurrences.map(({ ruleDate }) => ruleDate),
  );

  const isDatePinned = shift.toDate === dueDate ? undefined : true;
  const moved = occurrences
    .filter(({ ruleDate }) => isAffected(shift, ruleDate))
    .map((occurrence) => {
      const shiftedDate = shiftDate(shift, occurrence.ruleDate);
      // Without a new rule, only the deadlines move.
      const ruleDate = shiftedSeries ? shiftedDate : occurrence.ruleDate;
      return occurrence.id === anchor.id
        ? { ...shiftAssignment(occurrence, dueDate, now), ruleDate, isDatePinned }
        : rescheduleOccurrence(occurrence, { ruleDate, dueDate: shiftedDate }, now);
    });
  return saveSeries(tables, shiftedSeries ?? series, moved);
}
