import { toggleNumber } from '../collections';
import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getLatestDate,
  getWeekday,
} from '../dates';
import type { Series, Tables } from '../schema';
import { shiftAssignment } from './editing';
import { rescheduleOccurrence } from './overrides';
import { isRuleDate } from './recurrence';
import { listOccurrences, type Occurrence, saveSeries } from './series';

/** A move of one occurrence, from its rule date to the due date that the student picked. */
interface Shift {
  series: Series;
  fromDate: string;
  toDate: string;
}

function isAffected({ series, fromDate }: Shift, date: string): boolean {
  return date >= fromDate && (series.frequency === 'monthly' || getWeekday(date) === getWeekday(fromDate));
}

function shiftDate(shift: Shift, date: string): string {
  if (!isAffected(shift, date)) return date;
  return shift.series.frequency === 'monthly'
    ? addMonths(shift.toDate, countMonthsBetween(shift.fromDate, date))
    : addDays(shift.toDate, countDaysBetween(shift.fromDate, date));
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

  const lastDate = getLatestDate(toDate, ...shiftedDates);
  const skippedDates = new Set(series.skippedDates.map((date) => shiftDate(shift, date)));
  return {
    ...series,
    ...rule,
    endDate: lastDate === ruleDates.at(-1) ? series.endDate : lastDate,
    skippedDates: [...skippedDates].filter((date) => !shiftedDates.has(date)),
  };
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
  const shift = { series, fromDate: anchor.ruleDate, toDate: dueDate };
  const occurrences = listOccurrences(tables.assignments, series.id);
  const shiftedSeries = shiftRule(
    shift,
    occurrences.map(({ ruleDate }) => ruleDate),
  );

  const moved = occurrences
    .filter(({ ruleDate }) => isAffected(shift, ruleDate))
    .map((occurrence) => {
      const shiftedDate = shiftDate(shift, occurrence.ruleDate);
      // Without a new rule, the moved deadlines are overrides of the old one.
      const ruleDate = shiftedSeries ? shiftedDate : occurrence.ruleDate;
      return occurrence.id === anchor.id
        ? { ...shiftAssignment(occurrence, dueDate, now), ruleDate, isDatePinned: undefined }
        : rescheduleOccurrence(occurrence, { ruleDate, dueDate: shiftedDate }, now);
    });
  return saveSeries(tables, shiftedSeries ?? series, moved);
}
