import { padTwoDigits } from '../dates';
import { type DateMatch, type DateOptions, findDates } from '../parsing/findDates';
import type { Span } from '../parsing/spans';
import { hasForcedOrder, inferDayFirst, type ListDate, toListDate } from './listDates';
import { countWords } from './vocabulary';

/** Dates that are written together: "Mar 16", "March 18th & 25th" or "Mar 9 to Mar 16". */
export interface DateGroup extends Span {
  dates: ListDate[];
  isRange: boolean;
  hasDueWord: boolean;
  kind: DateMatch['kind'];
}

export type DateGroupFinder = (text: string) => DateGroup[];

const LIST_CONNECTOR = /^ ?(?:[,&/+]|,? ?and|or) ?$/i;
const RANGE_CONNECTOR = /^ ?(?:[-–—→]|->|to|through) ?$/i;
const WEEKDAY_CONNECTOR = /^[ ,(:-]*$/;
const FURTHER_DAY = /( ?[,&/–-]| and| or) ?(\d{1,2})(?:st|nd|rd|th|(?= ?(?:$|[,&;)(]|and |: )))/giy;
/** Among full dates, this heads a section and dates nothing. */
const WEEK_HEADING = /^(?:this|next|last) week$/i;
const MAX_FURTHER_DAYS_LENGTH = 60;
const MAX_ITEM_WORDS = 40;

function isFullDate({ kind }: DateMatch | DateGroup): boolean {
  return kind === 'calendar' || kind === 'numeric';
}

function isShortNumeric({ kind, written }: DateMatch): boolean {
  return kind === 'numeric' && written.year === null;
}

function isInPath(text: string, { start, end }: Span): boolean {
  return text[start - 1] === '/' && /[/_.-]/.test(text[end] ?? '');
}

function isAtCellEdge(text: string, match: DateMatch): boolean {
  if (match.end === text.length) return hasForcedOrder(match);
  return match.start === 0 && /^ ?:/.test(text.slice(match.end));
}

/** `textAfter` may hold further days of the same month. */
function toGroup(match: DateMatch, textAfter: string, dayFirst: boolean): DateGroup {
  const { start, end, kind, rangeEndDate, hasDueWord } = match;
  const first = toListDate(match, dayFirst);
  const furtherDays = kind === 'calendar' && !rangeEndDate ? [...textAfter.matchAll(FURTHER_DAY)] : [];
  const days = rangeEndDate
    ? [rangeEndDate.slice(-2)]
    : furtherDays.map(([, , day]) => padTwoDigits(Number(day)));
  return {
    start,
    end: furtherDays.reduce((index, [phrase]) => index + phrase.length, end),
    dates: [first, ...days.map((day) => ({ ...first, date: first.date.slice(0, -2) + day, weekday: null }))],
    isRange: rangeEndDate !== null || RANGE_CONNECTOR.test(furtherDays[0]?.[1] ?? ''),
    hasDueWord,
    kind,
  };
}

/** In "18th & 25th April" the first day is in the month of the second. */
function copyMonth(group: DateGroup, source: ListDate): void {
  group.dates = group.dates.map(({ date, weekday }) => ({
    ...source,
    date: source.date.slice(0, -2) + date.slice(-2),
    weekday,
  }));
  group.kind = 'calendar';
}

/** Adds `next` to `group` if `gap`, the text between them, connects them. */
function mergeGroup(group: DateGroup, gap: string, next: DateGroup): boolean {
  if (next.hasDueWord) return false;
  const isConnected = RANGE_CONNECTOR.test(gap) || LIST_CONNECTOR.test(gap);
  if (isConnected && group.kind === 'ordinal' && next.kind === 'calendar' && next.dates[0])
    copyMonth(group, next.dates[0]);

  if (isFullDate(group) !== isFullDate(next) && WEEKDAY_CONNECTOR.test(gap)) {
    // "Friday (3/19)" and "3/19, Friday" are one date.
    if (isFullDate(next)) Object.assign(group, { dates: next.dates, kind: next.kind });
  } else if (isConnected) {
    group.dates.push(...next.dates);
    group.isRange = RANGE_CONNECTOR.test(gap);
  } else {
    return false;
  }
  group.end = next.end;
  return true;
}

function groupMatches(text: string, matches: DateMatch[], dayFirst: boolean): DateGroup[] {
  const groups: DateGroup[] = [];
  for (const [index, match] of matches.entries()) {
    const previous = groups.at(-1);
    if (previous && match.start < previous.end) continue;
    const next = matches[index + 1];
    const limit = next && isFullDate(next) ? next.start : match.end + MAX_FURTHER_DAYS_LENGTH;
    const group = toGroup(match, text.slice(match.end, limit), dayFirst);
    if (!previous || !mergeGroup(previous, text.slice(previous.end, group.start), group)) groups.push(group);
  }
  return groups;
}

/** Among full dates, a doubtful "Sun" or "3rd" is part of a title, and so is "today" in a paragraph. */
function isIncidental(group: DateGroup, isInParagraph: boolean): boolean {
  if (isFullDate(group) || group.hasDueWord) return false;
  return group.dates[0]?.isDoubtful === true || (isInParagraph && group.kind === 'relative');
}

/** Returns a finder for the cells of one list, which reads each date in the style of the whole list. */
export function createDateGroupFinder(cells: string[], options: DateOptions): DateGroupFinder {
  const matchesByCell = new Map([...new Set(cells)].map((cell) => [cell, findDates(cell, options)]));
  const fullDates = [...matchesByCell.values()].flat().filter(isFullDate);
  const isNumericStyle = fullDates.filter(isShortNumeric).length * 2 > fullDates.length;
  // Among named months, "Questions 1/2" is a fraction.
  const isPlausible = (match: DateMatch): boolean =>
    isNumericStyle ||
    !isShortNumeric(match) ||
    match.isCertain ||
    match.hasDueWord ||
    match.written.weekday !== null;
  const dayFirst = inferDayFirst(fullDates, options.dayFirst);

  return (text) => {
    const allMatches = (matchesByCell.get(text) ?? findDates(text, options)).filter(
      (match) => !isInPath(text, match),
    );
    // One certain numeric date, such as a final "23/03" or a leading "3/4:", confirms the others in its cell.
    const hasNumericDate = allMatches.some(
      (match) => isShortNumeric(match) && (isPlausible(match) || isAtCellEdge(text, match)),
    );
    const matches = hasNumericDate ? allMatches : allMatches.filter(isPlausible);
    const groups = groupMatches(text, matches, dayFirst);
    if (fullDates.length === 0) return groups;
    if (WEEK_HEADING.test(text)) return [];
    const isParagraph = countWords(text) > MAX_ITEM_WORDS;
    return groups.filter((group) => !isIncidental(group, isParagraph));
  };
}
