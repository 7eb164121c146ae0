import { addMonths, countDaysBetween, getMonthStart, getWeekday } from '../dates';
import type { ListDate } from './listDates';

/** A day backwards, from today or from the previous date of the list, counts as this many forwards. */
const BACKWARD_WEIGHT = 3;
/** In a list with this many dates, a jump of half a year is as unlikely as a step back. */
const MIN_DENSE_DATE_COUNT = 6;
const MAX_DENSE_STEP_DAYS = 183;
const WEEKDAY_MISMATCH_DAYS = 2000;
/** Enough dates to infer the year of any list. */
const SAMPLE_SIZE = 100;

function measureDistance(startDate: string, endDate: string): number {
  const dayCount = countDaysBetween(startDate, endDate);
  return dayCount < 0 ? -dayCount * BACKWARD_WEIGHT : dayCount;
}

function measureStep(startDate: string, endDate: string, dateCount: number): number {
  const isJump =
    dateCount >= MIN_DENSE_DATE_COUNT && countDaysBetween(startDate, endDate) > MAX_DENSE_STEP_DAYS;
  return measureDistance(startDate, endDate) * (isJump ? BACKWARD_WEIGHT : 1);
}

/** The month and day of `date` in the twelve months from `yearStart`. */
export function assignYear(date: string, yearStart: string): string {
  const monthAndDay = date.slice(4);
  const year = Number(yearStart.slice(0, 4)) + (monthAndDay < yearStart.slice(4) ? 1 : 0);
  return `${year}${monthAndDay}`;
}

function measureCost(dates: ListDate[], yearStart: string, today: string): number {
  let cost = 0;
  let previousDate: string | undefined;
  for (const { date, weekday } of dates) {
    const fullDate = assignYear(date, yearStart);
    const isMismatch = weekday !== null && weekday !== getWeekday(fullDate);
    cost += (measureDistance(today, fullDate) + (isMismatch ? WEEKDAY_MISMATCH_DAYS : 0)) / dates.length;
    cost += measureStep(previousDate ?? fullDate, fullDate, dates.length);
    previousDate = fullDate;
  }
  return cost;
}

/**
 * The first day of the twelve months that hold the dates written without a year: those in which
 * the list runs forwards, lies near `today` and agrees with its weekdays.
 */
export function inferYearStart(dates: ListDate[], today: string): string {
  const sample = dates
    .filter(({ date, isYearMissing }) => isYearMissing && !Number.isNaN(Date.parse(date)))
    .slice(0, SAMPLE_SIZE);
  return Array.from({ length: 12 }, (_, monthCount) => addMonths(getMonthStart(today), -monthCount))
    .map((yearStart) => ({ yearStart, cost: measureCost(sample, yearStart, today) }))
    .reduce((best, other) => (other.cost < best.cost ? other : best)).yearStart;
}
