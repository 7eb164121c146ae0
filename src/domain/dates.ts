import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Dates (`2027-03-14`) and times (`08:00`) are wall-clock strings in the device's zone.
// A timestamp is milliseconds since the epoch; an instant is its ISO string.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MONDAY = 1;

export interface WallClock {
  date: string;
  time: string;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toDateString(moment: Date | number): string {
  const local = new Date(moment);
  return `${local.getFullYear()}-${padTwoDigits(local.getMonth() + 1)}-${padTwoDigits(local.getDate())}`;
}

export function toWallClock(moment: Date | number | string): WallClock {
  const local = new Date(moment);
  return {
    date: toDateString(local),
    time: `${padTwoDigits(local.getHours())}:${padTwoDigits(local.getMinutes())}`,
  };
}

/** A time that a clock change skips resolves to the same time one shift later. */
export function toTimestamp(date: string, time: string): number {
  return dayjs(`${date}T${time}`).valueOf();
}

export function toInstant(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Days since 1970-01-01. Date-only strings parse as UTC, where every day has the same length. */
function toDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

function fromDayNumber(dayNumber: number): string {
  return toInstant(dayNumber * DAY_MS).slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format('YYYY-MM-DD');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Ignores the days of the month. */
export function countMonthsBetween(startDate: string, endDate: string): number {
  const toMonthNumber = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return toMonthNumber(endDate) - toMonthNumber(startDate);
}

export function getEarliestDate(first: string, second: string): string {
  return second < first ? second : first;
}

export function getLatestDate(first: string, ...others: string[]): string {
  return others.reduce((latest, date) => (date > latest ? date : latest), first);
}

/** Consecutive local days have consecutive numbers. */
export function getLocalDayNumber(instant: string): number {
  return toDayNumber(toDateString(Date.parse(instant)));
}

/** One millisecond into the minute of `timestamp`, when an item due in that minute has become overdue. */
export function getMinuteTick(timestamp: number): number {
  return timestamp - (timestamp % MINUTE_MS) + 1;
}

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The first day from `startDate` on, inclusive, that falls on `weekday`. */
export function getWeekdayDate(startDate: string, weekday: number): string {
  return addDays(startDate, (weekday - getWeekday(startDate) + 7) % 7);
}

export function getWeekStart(date: string, firstWeekday: number): string {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
