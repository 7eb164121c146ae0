import { casual as chrono } from 'chrono-node/en';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  getWeekdayDate,
  padTwoDigits,
  toDateString,
  toTimestamp,
} from '../dates';
import { dateSchema } from '../schema';
import type { DateKind } from './datePatterns';
import {
  createPhrasePattern,
  createWordPattern,
  parseMonth,
  parseWeekday,
  TOMORROW,
  WEEKDAY,
} from './vocabulary';

/** A date this recent is late work, not next year's. */
export const RECENT_PAST_DAYS = 14;
/** From this hour, "wed" on a Wednesday means next week's. */
const SCHOOL_DAY_END_HOUR = 15;

const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const WEEKDAY_WORDS = createPhrasePattern(WEEKDAY);
const BARE_WEEKDAY = createWordPattern(WEEKDAY);
const OFFSET_FROM_DAY = /^(?:in )?(.+ (?:week|day)s?) (?:from |on )?(\w+)$/;

/** Rewrites, in order, the phrases that chrono-node misreads or does not know. */
const CHRONO_REWRITES: [RegExp, string][] = [
  [createPhrasePattern(TOMORROW), 'tomorrow'],
  [/^(?:tdy|2day|(?:to|2)ni(?:ght|te)|this morning)$/, 'today'],
  [/(?:['’]s?)? time$/, ''],
  [/nxt/, 'next'],
  [/wk/, 'week'],
  [/(?:an? |one )?fortnight|(?:the )?week after next/, '2 weeks'],
  [/^(\w+day) (?:week|after next)$/, 'a week $1'],
  [/^week/, 'a week'],
  [/^(this|next) week,? (?:on |by )?(\w+)$/, '$2 $1 week'],
  [/^(?:the )?end of next week$/, 'friday next week'],
  [/^(?:(?:the )?end of (?:the |this )?week|eow|this week)$/, 'friday'],
];

/** Null where the part was not written. */
interface WrittenDate {
  year: number | null;
  /** 1 is January. */
  month: number | null;
  day: number | null;
  /** 0 is Sunday. */
  weekday: number | null;
}

export interface ResolvedDate {
  /** The best reading. Null if no such day exists. */
  date: string | null;
  written: WrittenDate;
  /** The order in which a date such as 4/5 was read. Null for other dates. */
  isDayFirst: boolean | null;
  /** A numeric date in the other order, or an ambiguous weekday in the other week. */
  alternativeDate: string | null;
  /** The last day of "Mar 16-18". */
  rangeEndDate: string | null;
}

type Groups = Partial<Record<string, string>>;

const NO_ALTERNATIVES = { isDayFirst: null, alternativeDate: null, rangeEndDate: null };

function parseWrittenDate(groups: Groups): WrittenDate {
  const { year, month, monthName, day, weekday = groups.bracketedWeekday } = groups;
  return {
    year: year ? Number(year.padStart(4, '20')) : null,
    month: monthName ? parseMonth(monthName) : month ? Number(month) : null,
    day: day ? Number(day) : null,
    weekday: weekday ? parseWeekday(weekday) : null,
  };
}

function isValidDate(date: string): boolean {
  return dateSchema.safeParse(date).success;
}

export function matchesWrittenWeekday({ date, written }: Pick<ResolvedDate, 'date' | 'written'>): boolean {
  return date !== null && getWeekday(date) === written.weekday;
}

/** Fills in a missing month or year with the first that gives a current date. */
function completeDate({ year, month, day }: WrittenDate, today: string): string | null {
  const dayPart = padTwoDigits(day ?? 0);
  if (month === null) {
    const dates = [0, 1, 2].map((monthCount) => `${addMonths(today, monthCount).slice(0, 7)}-${dayPart}`);
    return dates.find((date) => date >= today && isValidDate(date)) ?? null;
  }
  const earliestDate = addDays(today, -RECENT_PAST_DAYS);
  const earliestYear = Number(earliestDate.slice(0, 4));
  const monthAndDay = `${padTwoDigits(month)}-${dayPart}`;
  const impliedYear = `${earliestYear}-${monthAndDay}` < earliestDate ? earliestYear + 1 : earliestYear;
  const date = `${year ?? impliedYear}-${monthAndDay}`;
  return isValidDate(date) ? date : null;
}

function resolveWrittenDate(groups: Groups, today: string): ResolvedDate {
  const written = parseWrittenDate(groups);
  const rangeEndDate = groups.endDay ? completeDate({ ...written, day: Number(groups.endDay) }, today) : null;
  return { ...NO_ALTERNATIVES, date: completeDate(written, today), written, rangeEndDate };
}

/** The locale's order wins, unless only the other one gives a real day or agrees with the weekday. */
function resolveNumberPair(
  { first, second, ...groups }: Groups,
  today: string,
  dayFirst: boolean,
): ResolvedDate {
  function resolveInOrder(isDayFirst: boolean): ResolvedDate {
    const parts = isDayFirst ? { day: first, month: second } : { day: second, month: first };
    return { ...resolveWrittenDate({ ...groups, ...parts }, today), isDayFirst };
  }
  const local = resolveInOrder(dayFirst);
  const swapped = resolveInOrder(!dayFirst);
  if (swapped.date === null || swapped.date === local.date || matchesWrittenWeekday(local)) return local;
  if (local.date === null || matchesWrittenWeekday(swapped)) return swapped;
  return { ...local, alternativeDate: swapped.date };
}

function rewriteForChrono(phrase: string): string {
  return CHRONO_REWRITES.reduce(
    (rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement),
    phrase.toLowerCase().replace(WEEKDAY_WORDS, (word) => WEEKDAY_NAMES[parseWeekday(word)] ?? word),
  );
}

function parseRelativeDate(text: string, today: string): string | null {
  // The commonest phrases skip chrono-node, whose first call stalls a keystroke to compile all its patterns.
  if (text === 'today') return today;
  if (text === 'tomorrow') return addDays(today, 1);
  if (WEEKDAY_NAMES.includes(text)) return getWeekdayDate(today, WEEKDAY_NAMES.indexOf(text));

  // chrono-node counts "a week from monday" from the nearest Monday, even a past one.
  const [, offset, startDay] = OFFSET_FROM_DAY.exec(text) ?? [];
  if (startDay) {
    const startDate = parseRelativeDate(startDay, today);
    return startDate && parseRelativeDate(`in ${offset}`, startDate);
  }
  const forwardDate = !text.startsWith('last');
  const date = chrono.parseDate(text, new Date(toTimestamp(today, '12:00')), { forwardDate });
  return date && toDateString(date);
}

function resolveRelativeDate(phrase: string, today: string): ResolvedDate {
  const written = { year: null, month: null, day: null, weekday: null };
  // chrono-node reads "this weekend" as the coming Saturday, even on a Sunday.
  const isCurrentWeekend = getWeekday(today) === 0 && /(?:this|the) weekend/i.test(phrase);
  const date = isCurrentWeekend ? today : parseRelativeDate(rewriteForChrono(phrase), today);
  return { ...NO_ALTERNATIVES, date, written };
}

/** "wed" on a Wednesday can mean either week, and so can "next fri". */
function resolveWeekday(phrase: string, now: Date): ResolvedDate {
  const today = toDateString(now);
  const relative = resolveRelativeDate(phrase, today);
  const { date } = relative;
  if (date === null) return relative;
  const resolved = { ...relative, written: { ...relative.written, weekday: getWeekday(date) } };
  if (date === today) {
    const isOver = BARE_WEEKDAY.test(phrase) && now.getHours() >= SCHOOL_DAY_END_HOUR;
    const nextWeek = addDays(today, 7);
    return { ...resolved, date: isOver ? nextWeek : today, alternativeDate: isOver ? today : nextWeek };
  }
  if (!/^ne?xt \w+$/i.test(phrase)) return resolved;
  return { ...resolved, alternativeDate: addDays(date, countDaysBetween(today, date) > 7 ? -7 : 7) };
}

export function resolveDate(
  kind: DateKind,
  match: RegExpExecArray,
  now: Date,
  dayFirst: boolean,
): ResolvedDate {
  const today = toDateString(now);
  const groups: Groups = match.groups ?? {};
  if (kind === 'weekday') return resolveWeekday(match[0], now);
  if (kind === 'relative') return resolveRelativeDate(match[0], today);
  return groups.first ? resolveNumberPair(groups, today, dayFirst) : resolveWrittenDate(groups, today);
}
