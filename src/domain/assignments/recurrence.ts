import * as z from 'zod';

import {
  addDays,
  addMonths,
  countDaysBetween,
  countMonthsBetween,
  getWeekday,
  getWeekdayDate,
  getWeekStart,
  MONDAY,
} from '../dates';
import { dateSchema, type RecurrenceRule, recurrenceRuleSchema } from '../schema';

const DEFAULT_SERIES_DAYS = 12 * 7;
const MAX_SERIES_MONTHS = 12;

/** The part of a series that the student chooses. */
export const repeatSchema = recurrenceRuleSchema.omit({ startDate: true }).extend({ endDate: dateSchema });

export type Repeat = z.infer<typeof repeatSchema>;
export type RepeatError = 'weekdayRequired' | 'repeatEndsEarly' | 'repeatTooLong';

/** Weeks start on Monday in every locale, as in iCalendar, so a series is the same on every phone. */
export function getRuleWeekStart(date: string): string {
  return getWeekStart(date, MONDAY);
}

/** The rule is unbounded here: `startDate` only sets its phase. */
export function isRuleDate({ frequency, weekdays, startDate }: RecurrenceRule, date: string): boolean {
  // Counting from `startDate` returns to the 30th after February.
  if (frequency === 'monthly') return date === addMonths(startDate, countMonthsBetween(startDate, date));
  if (!weekdays.includes(getWeekday(date))) return false;
  return (
    frequency === 'weekly' || countDaysBetween(getRuleWeekStart(startDate), getRuleWeekStart(date)) % 14 === 0
  );
}

/** Both bounds are inclusive. */
export function listRuleDates(rule: RecurrenceRule, firstDate: string, lastDate: string): string[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index)).filter((date) =>
    isRuleDate(rule, date),
  );
}

/** The first chosen weekday from `dueDate` on. */
export function getFirstRepeatDate(
  { frequency, weekdays }: Omit<Repeat, 'endDate'>,
  dueDate: string,
): string {
  if (frequency === 'monthly') return dueDate;
  return weekdays.map((weekday) => getWeekdayDate(dueDate, weekday)).sort()[0] ?? dueDate;
}

/** The dates of a new series whose form has `dueDate`. */
export function listRepeatDates(repeat: Repeat, dueDate: string): string[] {
  const startDate = getFirstRepeatDate(repeat, dueDate);
  return listRuleDates({ ...repeat, startDate }, startDate, repeat.endDate);
}

export function getDefaultEndDate(startDate: string): string {
  return addDays(startDate, DEFAULT_SERIES_DAYS);
}

export function getMaxEndDate(startDate: string): string {
  return addMonths(startDate, MAX_SERIES_MONTHS);
}

export function findRepeatError(repeat: Repeat, firstDate: string, maxEndDate: string): RepeatError | null {
  if (repeat.frequency !== 'monthly' && repeat.weekdays.length === 0) return 'weekdayRequired';
  if (repeat.endDate < firstDate) return 'repeatEndsEarly';
  return repeat.endDate > maxEndDate ? 'repeatTooLong' : null;
}

export function findNewRepeatError(repeat: Repeat, dueDate: string): RepeatError | null {
  const firstDate = getFirstRepeatDate(repeat, dueDate);
  return findRepeatError(repeat, firstDate, getMaxEndDate(firstDate));
}

export function createRepeat(frequency: Repeat['frequency'], dueDate: string): Repeat {
  return { frequency, weekdays: [getWeekday(dueDate)], endDate: getDefaultEndDate(dueDate) };
}

/** A new repeat on one weekday follows the form's due date. Several weekdays and the end stay as chosen. */
export function alignRepeat(repeat: Repeat, dueDate: string): Repeat {
  return repeat.weekdays.length === 1 ? { ...repeat, weekdays: [getWeekday(dueDate)] } : repeat;
}
