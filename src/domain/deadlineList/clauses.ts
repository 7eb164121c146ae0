import { findTimes, type TimeMatch } from '../parsing/findTimes';
import type { Span } from '../parsing/spans';
import type { DateGroup, DateGroupFinder } from './dateGroups';
import { cleanRemark, cleanTitle } from './titles';
import {
  DUE_WORDS,
  isTitle,
  type Marker,
  MOVED_WORDS,
  namesWork,
  NOT_DUE_WORDS,
  startsWithSessionLabel,
} from './vocabulary';

/** A part of a cell that makes one statement, with at most one group of dates. */
export interface Clause {
  text: string;
  /** Empty if the clause names nothing. */
  title: string;
  remark: string;
  group: DateGroup | null;
  time: TimeMatch | null;
  marker: Marker | null;
  /** Whether the date introduces the clause, as in a timetable. */
  isDateFirst: boolean;
}

// Dates, times and remarks are overwritten with these private-use characters, so that their
// punctuation ends no clause and every offset stays valid.
const DATE = '\ue000';
const TIME = '\ue001';
const REMARK = '\ue002';

const STATUS = '(?:[Dd]ue|DUE|[Oo]ut|OUT|[Aa]ssigned|[Rr]eleased)';
const SENTENCE_END = new RegExp(
  [
    `(?<!\\b(?:[A-Z]|Dr|Mrs?|Ms|Prof|Ch|St|vs))[.!?] (?=[A-Z${DATE}])`,
    '; ',
    ` (?=${STATUS}: ?[A-Za-z])`,
    `(?<=\\S ${STATUS})[,/& ](?=[^${DATE}]{2,40} ${STATUS}\\b)`,
  ].join('|'),
  'g',
);
/** The end of a date and its time, or the next separator, where another date follows in the sentence. */
const DATED_CLAUSE_END = new RegExp(
  `${DATE}(?=[^${DATE}]+${DATE})(?:[ ,(]{0,3}${TIME}+\\)?)?(?:[^${DATE},(]*?(?:,| and |(?=\\()))?`,
  'g',
);
const BRACKETS_AFTER_DATE = new RegExp(`(${DATE}[^${DATE}()]*)(\\([^()]*\\))`, 'g');
const MARKER_END = `(?= ?(?:$|[:.,;!()@–${DATE}${TIME}-]|on |at |from ))`;
const MARKER = new RegExp(
  `\\b(?:(${MOVED_WORDS})(?= ?${DATE})|(${NOT_DUE_WORDS})${MARKER_END}|(?:${DUE_WORDS})\\b)`,
  'gi',
);
const DUE_WORD = new RegExp(`\\b(?:${DUE_WORDS})\\b`, 'i');

function fillSpans(text: string, spans: Span[], mask: string): string {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill(mask, start, end);
  return characters.join('');
}

/** In "due Mar 22 (no lesson on Mar 19)" the second date is part of a remark. */
function maskDatedRemarks(masked: string, text: string): string {
  return masked.replace(BRACKETS_AFTER_DATE, (whole, before: string, brackets: string, start: number) => {
    const isRemark =
      brackets.includes(DATE) && !DUE_WORD.test(text.slice(start + before.length, start + whole.length));
    return isRemark ? before + REMARK.repeat(brackets.length) : whole;
  });
}

function splitSpan(masked: string, { start, end }: Span, boundary: RegExp): Span[] {
  const cuts = Array.from(
    masked.slice(start, end).matchAll(boundary),
    (match) => start + match.index + match[0].length,
  );
  return [start, ...cuts].map((cut, index) => ({ start: cut, end: cuts[index] ?? end }));
}

function findLastMarker(masked: string): Marker | null {
  const match = Array.from(masked.matchAll(MARKER)).at(-1);
  if (!match) return null;
  const [, movedWords, notDueWords] = match;
  if (movedWords) return 'moved';
  return notDueWords ? 'notDue' : 'due';
}

export function parseClauses(text: string, findDateGroups: DateGroupFinder): Clause[] {
  const groups = findDateGroups(text);
  const times = findTimes(text, groups).filter(({ isCertain }) => isCertain);
  const groupsByStart = new Map(groups.map((group) => [group.start, group]));
  const timesByEnd = new Map(times.map((time) => [time.end, time]));
  const masked = maskDatedRemarks(fillSpans(fillSpans(text, times, TIME), groups, DATE), text);
  const textWithoutTimes = fillSpans(text, times, ' ');

  function toClause({ start, end }: Span): Clause {
    const maskedClause = masked.slice(start, end);
    const group =
      (maskedClause.includes(DATE) && groupsByStart.get(start + maskedClause.indexOf(DATE))) || null;
    const { start: dateStart, end: dateEnd } = group ?? { start: end, end };
    const before = textWithoutTimes.slice(start, dateStart);
    const after = textWithoutTimes.slice(dateEnd, end);
    const [titleBefore, titleAfter] = [
      cleanTitle(before),
      /^\W*\([^()]*\)\W*$/.test(after.slice(0, 200)) ? '' : cleanTitle(after),
    ];
    const isTitleAfter =
      isTitle(titleAfter) &&
      (!isTitle(titleBefore) ||
        (/^,? [a-z]/.test(after) && !namesWork(titleBefore) && namesWork(titleAfter)));
    const title = isTitleAfter ? titleAfter : titleBefore;
    const hasDueWord = DUE_WORD.test(text.slice(dateStart, dateEnd));
    const marker = findLastMarker(masked.slice(start, isTitleAfter ? end : dateEnd));
    return {
      text: text.slice(start, end).trim(),
      title: isTitle(title) ? title : '',
      remark: cleanRemark(isTitleAfter ? before : after),
      group,
      time: timesByEnd.get(start + maskedClause.lastIndexOf(TIME) + 1) ?? null,
      marker: hasDueWord
        ? 'due'
        : (marker ?? (group?.hasDueWord || DUE_WORD.test(text.slice(start, end)) ? 'due' : null)),
      isDateFirst: group !== null && (!isTitle(titleBefore) || startsWithSessionLabel(titleBefore)),
    };
  }

  return splitSpan(masked, { start: 0, end: text.length }, SENTENCE_END)
    .flatMap((sentence) => splitSpan(masked, sentence, DATED_CLAUSE_END))
    .map(toClause)
    .filter((clause) => clause.text !== '');
}
