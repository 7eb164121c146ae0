import { getWeekday, getWeekdayDate, getWeekStart, MONDAY } from '../dates';
import { isNearDate, isPlausibleDeadline, isSimpleFraction } from './dateCertainty';
import type { DateMatch } from './findDates';
import { getSpanText } from './spans';

/** Punctuation, or a time, between two parts of one date. */
const PHRASE_GAP = /^[ ,:()]+(?:(?:at )?\d[\d:.]* ?(?:[ap]m)?[ ,(]+)?$/i;

function isSameWeekday(first: DateMatch, second: DateMatch): boolean {
  return first.date !== null && second.date !== null && getWeekday(first.date) === getWeekday(second.date);
}

function namesWeek(line: string, match: DateMatch): boolean {
  return match.kind === 'relative' && /week(?!end)|wk|fortnight/i.test(getSpanText(line, match));
}

/** "Friday (3/19)", "19 March, Friday", "tomorrow (Thursday)". */
function mergeWithExactDate(line: string, first: DateMatch, second: DateMatch): DateMatch[] | null {
  const [exact, named] = first.written.day === null ? [second, first] : [first, second];
  // In front of a weekday, a small doubtful number may be a fraction, and one after "on" a topic.
  const isExactUsable =
    exact.isCertain ||
    (exact.written.day !== null &&
      (exact === second || exact.written.day > 12) &&
      !/^on /i.test(getSpanText(line, exact)));
  const isNamedDay = named.isCertain && (named.kind === 'weekday' || named.date === exact.date);
  return isExactUsable && isNamedDay && isSameWeekday(exact, named) ? [exact, named] : null;
}

/** "friday in two weeks", "next week (thurs)". */
function mergeWithWeek(line: string, first: DateMatch, second: DateMatch): DateMatch[] | null {
  const [day, week] = first.kind === 'weekday' ? [first, second] : [second, first];
  if (day.kind !== 'weekday' || !day.isCertain || !day.date || !week.date || !namesWeek(line, week))
    return null;
  const date = getWeekdayDate(getWeekStart(week.date, MONDAY), getWeekday(day.date));
  return [{ ...day, date, alternativeDate: null }, week];
}

function selectFromPair(line: string, first: DateMatch, second: DateMatch): DateMatch[] | null {
  if (!PHRASE_GAP.test(line.slice(first.end, second.start))) return null;
  // "Poem for March 20 fri": the title ends in a date of its own.
  const isTitleDate = first.kind === 'calendar' && /^(?:for|on) /i.test(getSpanText(line, first));
  return (
    mergeWithWeek(line, first, second) ??
    mergeWithExactDate(line, first, second) ??
    (isTitleDate && second.isCertain ? [second] : null)
  );
}

/** Whether `other` may be the real deadline: it follows "due", or it may say which week a weekday is in. */
function competesWith(line: string, other: DateMatch, selected: DateMatch, today: string): boolean {
  if (other.date === selected.date) return false;
  if (!selected.hasDueWord && /due|deadline/i.test(getSpanText(line, other))) return true;
  const isNearExactDate = other.written.day !== null && other.date !== null && isNearDate(other.date, today);
  return (
    selected.kind === 'weekday' &&
    isNearExactDate &&
    isSameWeekday(other, selected) &&
    !isSimpleFraction(getSpanText(line, other))
  );
}

/** The matches that state the deadline, the most exact first. Empty if none is certain, or if they conflict. */
export function selectDates(line: string, dates: DateMatch[], today: string): DateMatch[] {
  const [first, second] = dates;
  const pair = first && second && dates.length === 2 ? selectFromPair(line, first, second) : null;
  if (pair) return pair;

  const certainDates = dates.filter(({ isCertain }) => isCertain);
  const markedDates = certainDates.filter(({ hasDueWord }) => hasDueWord);
  const candidates = markedDates.length > 0 ? markedDates : certainDates;
  const [selected] = candidates;
  if (!selected || candidates.some(({ date }) => date !== selected.date)) return [];
  return dates.some((other) => competesWith(line, other, selected, today)) ? [] : candidates;
}

/** The match to offer when none was selected. */
export function selectDoubtfulDate(dates: DateMatch[], today: string): DateMatch | undefined {
  const plausibleDates = dates.filter(({ date }) => date !== null && isPlausibleDeadline(date, today));
  return plausibleDates.find(({ hasDueWord }) => hasDueWord) ?? plausibleDates.at(-1);
}
