import { END_OF_DAY } from '../assignments/due';
import { addDays, toWallClock, type WallClock } from '../dates';
import { convertFromZone } from './convertFromZone';
import { isNearDate } from './dateCertainty';
import { type DateMatch, type DateOptions, findDates } from './findDates';
import { findTimes, type TimeMatch } from './findTimes';
import { selectDates, selectDoubtfulDate } from './selectDates';
import { getMatchSpan, getSpanText, maskSpans, type Span } from './spans';
import { NUMBER_LABEL } from './vocabulary';

/** Until this time, "tonight" and "friday night" run on into the next day. */
const NIGHT_END = '04:00';
const NOON = '12:00';
const TRAILING_DUE_WORD = / (?:(?:is|are) )?due$/i;
const FINAL_PAIR_DOT = new RegExp(`\\.(?=\\d\\d?$)(?<=(?<!\\b${NUMBER_LABEL}\\.?) \\d\\d?\\.)`, 'i');

interface DueReading {
  dueDate: string | null;
  dueTime: string | null;
  /** The other reading of an ambiguous weekday or numeric date. */
  alternativeDate: string | null;
  /** The other half of the day, if the text does not say which is meant. */
  alternativeTime: string | null;
}

/** A doubtful date or time. `spans` are the words to drop from the title if the student accepts it. */
export interface Suggestion {
  value: string;
  spans: Span[];
}

export interface Deadline extends DueReading {
  dateSpans: Span[];
  timeSpans: Span[];
  /** `dateSpans` and `timeSpans` together. */
  spans: Span[];
  dateSuggestion: Suggestion | null;
  timeSuggestion: Suggestion | null;
}

/** The match that states the time, then any "morning" or "night" that qualifies it. */
function selectTimes(line: string, times: TimeMatch[], hasDate: boolean): TimeMatch[] {
  const certainTimes = times.filter(({ isCertain }) => isCertain);
  const exactTimes = certainTimes.filter(({ kind }) => kind !== 'partOfDay');
  const markedTimes = exactTimes.filter((time) => /due|by|before/i.test(getSpanText(line, time)));
  const candidates = markedTimes.length > 0 ? markedTimes : exactTimes;
  if (candidates.length > 1) return [];
  return [...candidates, ...certainTimes.filter(({ kind }) => hasDate && kind === 'partOfDay')];
}

/** Settles the half of the day from a word such as "tonight" or "morning" in `phrase`. */
function applyPartOfDay(reading: DueReading, phrase: string): DueReading {
  const { dueDate, dueTime, alternativeTime } = reading;
  if (dueTime === null || !/morning|afternoon|evening|(?<!mid)night|nite/i.test(phrase)) return reading;
  const [earlier = dueTime, later = dueTime] = [dueTime, alternativeTime ?? dueTime].sort();
  const isNight = /night|nite/i.test(phrase);
  if (isNight && (dueTime === NOON || dueTime === '00:00')) return { ...reading, dueTime: END_OF_DAY };
  const nightTime = earlier.replace(/^12/, '00');
  if (isNight && nightTime < NIGHT_END)
    return {
      dueDate: dueDate && addDays(dueDate, 1),
      dueTime: nightTime,
      alternativeDate: null,
      alternativeTime: null,
    };
  return { ...reading, dueTime: /morning/i.test(phrase) ? earlier : later, alternativeTime: null };
}

/** Of two readings that involve today, prefers the one that has not passed. */
function preferFuture(reading: DueReading, isWeekday: boolean, now: WallClock): DueReading {
  const { dueDate, dueTime, alternativeDate, alternativeTime } = reading;
  if (dueTime === null) return reading;
  const hasPassed = dueTime <= now.time;
  if (isWeekday && alternativeDate && (hasPassed ? dueDate : alternativeDate) === now.date)
    return { ...reading, dueDate: alternativeDate, alternativeDate: dueDate };
  if (dueDate === now.date && hasPassed && alternativeTime && alternativeTime > dueTime)
    return { ...reading, dueTime: alternativeTime, alternativeTime: dueTime };
  return reading;
}

function applyZone(reading: DueReading, zone?: string | null): DueReading {
  const { dueDate, dueTime } = reading;
  if (!zone || !dueDate || !dueTime) return reading;
  const { date, time } = convertFromZone({ date: dueDate, time: dueTime }, zone);
  if (date === dueDate && time === dueTime) return reading;
  return { dueDate: date, dueTime: time, alternativeDate: null, alternativeTime: null };
}

function suggestDate(dates: DateMatch[], today: string): Suggestion | null {
  const match = selectDoubtfulDate(dates, today);
  if (!match?.date) return null;
  // A doubtful word may belong to the title even when it is also the deadline: "Revise for friday's test".
  return { value: match.date, spans: match.isCertain || match.written.day !== null ? [match] : [] };
}

/** Where the day comes first, a final "15.3" is either a section or a date. */
function findFinalDottedDates(line: string, options: DateOptions, today: string): DateMatch[] {
  if (!options.dayFirst || !FINAL_PAIR_DOT.test(line)) return [];
  return findDates(line.replace(FINAL_PAIR_DOT, '/'), options).filter(
    ({ date }) => date !== null && isNearDate(date, today),
  );
}

/**
 * The one deadline that a line states. A doubtful date or time is suggested, never taken.
 * A time beside one of `knownDateSpans`, which the caller has read itself, counts as beside a date.
 */
export function findDeadline(line: string, options: DateOptions, knownDateSpans: Span[] = []): Deadline {
  const now = toWallClock(options.now);
  const allDates = findDates(line, options);
  const allTimes = findTimes(line, [...allDates, ...knownDateSpans]);
  const dates = selectDates(line, allDates, now.date);
  const times = selectTimes(line, allTimes, dates.length + knownDateSpans.length > 0);
  const [date] = dates;
  const [time] = times;
  const doubtfulDates =
    allDates.length > 0 ? allDates : findFinalDottedDates(maskSpans(line, times), options, now.date);
  const doubtfulTime = time ? undefined : allTimes.findLast(({ kind }) => kind !== 'partOfDay');

  const written = {
    dueDate: date?.date ?? null,
    dueTime: time?.time ?? null,
    alternativeDate:
      date?.alternativeDate && isNearDate(date.alternativeDate, now.date) ? date.alternativeDate : null,
    alternativeTime: time?.alternativeTime ?? null,
  };
  const phrase = [...dates, ...times].map((span) => getSpanText(line, span)).join(' ');
  const isBareWeekday = date?.kind === 'weekday' && !/ne?xt|this/i.test(phrase);
  const reading = preferFuture(applyPartOfDay(written, phrase), isBareWeekday, now);

  const trailingDueWord = date && TRAILING_DUE_WORD.exec(line);
  const dateSpans = trailingDueWord ? [...dates, getMatchSpan(trailingDueWord)] : dates;
  return {
    ...applyZone(reading, time?.zone),
    dateSpans,
    timeSpans: times,
    spans: [...dateSpans, ...times],
    dateSuggestion: date ? null : suggestDate(doubtfulDates, now.date),
    timeSuggestion: doubtfulTime ? { value: doubtfulTime.time, spans: [doubtfulTime] } : null,
  };
}
