import { toggleNumber } from '../collections';
import { addDays, addMonths, countDaysBetween, getWeekday, getWeekStart } from '../dates';
import type { Series } from '../schema';
import { clampEndDate, type Repeat } from './draft';

const DEFAULT_SERIES_DAYS = 12 * 7;
const MONDAY = 1;

type RecurrenceRule = Omit<Series, 'id'>;

export function getDefaultEndDate(startDate: string): string {
  return addDays(startDate, DEFAULT_SERIES_DAYS);
}

function listMonthlyDates(startDate: string, endDate: string): string[] {
  const dates: string[] = [];
  // Counting from `startDate` returns to the 30th after February.
  for (let date = startDate; date <= endDate; date = addMonths(startDate, dates.length)) dates.push(date);
  return dates;
}

function listWeeklyDates({ frequency, weekdays, startDate }: RecurrenceRule, endDate: string): string[] {
  const weekInterval = frequency === 'fortnightly' ? 2 : 1;
  // Weeks start on Monday in every locale, as in iCalendar, so a series is the same on every phone.
  const firstWeekStart = getWeekStart(startDate, MONDAY);
  const dates = [startDate];
  for (let date = addDays(startDate, 1); date <= endDate; date = addDays(date, 1)) {
    const weekIndex = Math.floor(countDaysBetween(firstWeekStart, date) / 7);
    if (weekIndex % weekInterval === 0 && weekdays.includes(getWeekday(date))) dates.push(date);
  }
  return dates;
}

/** Due dates from `rule.startDate`, which is always the first, through `endDate`. */
export function listOccurrenceDates(rule: RecurrenceRule, endDate: string): string[] {
  return rule.frequency === 'monthly'
    ? listMonthlyDates(rule.startDate, endDate)
    : listWeeklyDates(rule, endDate);
}

export function createRepeat(frequency: Repeat['frequency'], dueDate: string): Repeat {
  return { frequency, weekdays: [getWeekday(dueDate)], endDate: getDefaultEndDate(dueDate) };
}

/** Keeps a repeat valid when the form's due date moves. The date's weekday moves with it. */
export function moveRepeat(repeat: Repeat, previousDueDate: string, dueDate: string): Repeat {
  const previousWeekday = getWeekday(previousDueDate);
  const weekday = getWeekday(dueDate);
  const movesWeekday = repeat.weekdays.includes(previousWeekday) && !repeat.weekdays.includes(weekday);
  const shiftedEndDate = addDays(repeat.endDate, countDaysBetween(previousDueDate, dueDate));
  return {
    frequency: repeat.frequency,
    weekdays: movesWeekday
      ? [previousWeekday, weekday].reduce(toggleNumber, repeat.weekdays)
      : repeat.weekdays,
    endDate: clampEndDate(shiftedEndDate, dueDate),
  };
}
