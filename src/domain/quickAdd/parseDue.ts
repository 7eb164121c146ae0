import { casual as monthFirstParser, GB as dayFirstParser } from 'chrono-node/en';

import { END_OF_DAY } from '../assignments/due';
import { addDays, countDaysBetween, getWeekday, padTwoDigits, toDateString, toTimestamp } from '../dates';
import {
  type DateKind,
  isStandaloneTime,
  matchDatePhrase,
  matchTimePhrase,
  type Phrase,
  type TimeKind,
} from './duePhrases';

/** A date this recent is late work, not next year's. */
const RECENT_PAST_DAYS = 14;
const MAX_DAYS_AHEAD = 5 * 366;
const LAST_AFTERNOON_HOUR = 6;

// chrono-node puts "midnight" at the start of the day and "morning" at 06:00, which no deadline means.
const NAMED_TIMES: Record<string, string> = {
  morning: '08:00',
  noon: '12:00',
  midday: '12:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '21:00',
  midnight: END_OF_DAY,
};

interface DateOptions {
  now: Date;
  dayFirst: boolean;
}

interface DueMatch {
  field: 'dueDate' | 'dueTime';
  value: string;
  /** The words that gave the value. */
  text: string;
  /** The line up to those words. */
  before: string;
  /** The other reading of an ambiguous weekday. */
  alternativeDate?: string;
}

function parseDate(text: string, referenceDate: string, dayFirst: boolean): string | null {
  const parser = dayFirst ? dayFirstParser : monthFirstParser;
  const [result] = parser.parse(text, new Date(toTimestamp(referenceDate, '12:00')), { forwardDate: true });
  return result?.text.length === text.length ? toDateString(result.date()) : null;
}

/** chrono-node does not read "the 19th" without a month. Two months always contain the day, if any month does. */
function findNextDayOfMonth(day: number, today: string): string | undefined {
  const dates = Array.from({ length: 62 }, (_, dayCount) => addDays(today, dayCount));
  return dates.find((date) => date.endsWith(`-${padTwoDigits(day)}`));
}

function resolveDate(
  { kind, value, weekday }: Phrase<DateKind>,
  today: string,
  dayFirst: boolean,
): string | null {
  if (kind === 'relative') return parseDate(value.replace(/day after tomorrow/i, 'in 2 days'), today, false);
  if (kind === 'weekday') return parseDate(value.replace(/^(\w+ week) (\w+)$/i, '$2 $1'), today, false);

  const earliestDate = addDays(today, -RECENT_PAST_DAYS);
  const date =
    kind === 'ordinal'
      ? findNextDayOfMonth(parseInt(value, 10), today)
      : parseDate(value, earliestDate, kind === 'numeric' && dayFirst);
  if (!date || date < earliestDate || countDaysBetween(today, date) > MAX_DAYS_AHEAD) return null;
  const weekdayDate = weekday && parseDate(weekday, today, false);
  return weekdayDate && getWeekday(weekdayDate) !== getWeekday(date) ? null : date;
}

/** "wed" on a Wednesday can mean next week's, and "next fri" can mean the coming one. */
function findAlternativeDate(value: string, date: string, today: string): string | undefined {
  if (date === today) return addDays(date, 7);
  if (!/^next \w+$/i.test(value)) return undefined;
  return addDays(date, countDaysBetween(today, date) > 7 ? -7 : 7);
}

function matchDate(line: string, { now, dayFirst }: DateOptions): DueMatch | null {
  const today = toDateString(now);
  const phrase = matchDatePhrase(line);
  const value = phrase && resolveDate(phrase, today, dayFirst);
  if (!phrase || !value) return null;
  const alternativeDate =
    phrase.kind === 'weekday' ? findAlternativeDate(phrase.value, value, today) : undefined;
  return { field: 'dueDate', value, text: phrase.text, before: phrase.before, alternativeDate };
}

function resolveTime({ kind, value }: Phrase<TimeKind>, now: Date): string | null {
  if (kind === 'named') return NAMED_TIMES[value.toLowerCase()] ?? null;
  const text = `at ${value.replace(/\.m$/i, 'm').replace(/ o.clock$/i, '')}`;
  const [result] = monthFirstParser.parse(text, now);
  const hour = result?.text === text ? result.start.get('hour') : null;
  if (!result || hour === null) return null;
  const isAfternoon = kind !== 'meridiem' && !value.startsWith('0') && hour <= LAST_AFTERNOON_HOUR;
  return `${padTwoDigits(isAfternoon ? hour + 12 : hour)}:${padTwoDigits(result.start.get('minute') ?? 0)}`;
}

function toTimeMatch(phrase: Phrase<TimeKind> | null, now: Date): DueMatch | null {
  const value = phrase && resolveTime(phrase, now);
  return phrase && value ? { field: 'dueTime', value, text: phrase.text, before: phrase.before } : null;
}

/** The date and time at the end of `line`, in the order written. */
export function parseDue(line: string, options: DateOptions): DueMatch[] {
  const trailingTime = toTimeMatch(matchTimePhrase(line), options.now);
  const dateBeforeTime = trailingTime && matchDate(trailingTime.before, options);
  if (trailingTime && dateBeforeTime) return [dateBeforeTime, trailingTime];

  const date = matchDate(line, options);
  const timePhrase = matchTimePhrase(date?.before ?? line);
  const time = timePhrase && isStandaloneTime(timePhrase) ? toTimeMatch(timePhrase, options.now) : null;
  return [time, date].filter((match) => match !== null);
}
