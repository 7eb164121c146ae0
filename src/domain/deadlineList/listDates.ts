import { padTwoDigits } from '../dates';
import type { DateMatch } from '../parsing/findDates';

export interface ListDate {
  /** As written, so there may be no such day. The year is a placeholder if `isYearMissing`. */
  date: string;
  isYearMissing: boolean;
  /** The weekday that was written. */
  weekday: number | null;
  /** "Friday" or "tomorrow". */
  isRelative: boolean;
  isDoubtful: boolean;
}

const LEAP_YEAR = 2000;

export function hasForcedOrder({ written }: DateMatch): boolean {
  return (written.day ?? 0) > 12;
}

/** One date such as 22/05 settles the order for the whole list. Weekdays do only if they all agree. */
export function inferDayFirst(matches: DateMatch[], defaultDayFirst: boolean): boolean {
  const ordered = matches.filter(
    ({ isDayFirst, written }) => isDayFirst !== null && written.day !== written.month,
  );
  const balance = ordered.filter(hasForcedOrder).reduce((sum, match) => sum + (match.isDayFirst ? 1 : -1), 0);
  if (balance !== 0) return balance > 0;
  const areAllSwapped =
    ordered.length > 0 && ordered.every(({ isDayFirst }) => isDayFirst !== defaultDayFirst);
  return areAllSwapped !== defaultDayFirst;
}

export function toListDate(match: DateMatch, dayFirst: boolean): ListDate {
  const { year, month, day, weekday } = match.written;
  if (month === null || day === null) {
    return {
      date: match.date ?? '',
      weekday,
      isYearMissing: false,
      isRelative: true,
      isDoubtful: !match.isCertain,
    };
  }
  const hasOtherOrder = match.isDayFirst === !dayFirst;
  const monthAndDay = hasOtherOrder && !hasForcedOrder(match) ? [day, month] : [month, day];
  return {
    date: [year ?? LEAP_YEAR, ...monthAndDay.map(padTwoDigits)].join('-'),
    weekday,
    isYearMissing: year === null,
    isRelative: false,
    isDoubtful: hasOtherOrder && hasForcedOrder(match),
  };
}
