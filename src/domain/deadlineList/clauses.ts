import { findTimes, type TimeMatch } from '../parsing/findTimes';
import { getSpanText, type Span } from '../parsing/spans';
import type { DateGroup, DateGroupFinder } from './dateGroups';
import { cleanRemark, cleanTitle } from './titles';
import {
  DUE_WORDS,
  isTitle,
  type Marker,
  MOVED_WORDS,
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
  time?: TimeMatch;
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
/** A full stop or semicolon, or the cut in "Optics (HW1 due)", "Optics Due: HW1" and "HW1 due, HW2 out". */
const SENTENCE_END = new RegExp(
  [
    `(?<!\\b(?:[A-Z]|Dr|Jr|Mrs?|Ms|Prof|Ch|St|vs))[.!?] (?=\\(?[A-Z]|${DATE})`,
    '; ',
    `(?<=\\S ${STATUS}), (?=[^${DATE}${TIME}]{1,80}$)`,
    ` \\((?=[^()]{2,40} ${STATUS}\\))`,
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
const TIME_BEFORE_CAPITAL = new RegExp(`${TIME}(?= [A-Z][a-z]* [a-z])`, 'g');
const BRACKETS = /\([^()]*\)/g;
const MARKER_END = `(?= ?(?:$|[:.,;!()@–${DATE}${TIME}-]|on |at |from ))`;
const MARKER = new RegExp(
  `\\b(?:(${MOVED_WORDS})(?= ?${DATE})|(${NOT_DUE_WORDS})${MARKER_END}|(?:${DUE_WORDS})\\b)`,
  'gi',
);
const DUE_WORD = new RegExp(`\\b(?:${DUE_WORDS})\\b`, 'i');
const DEADLINE_WORD = new RegExp(`\\b(?:${DUE_WORDS}|${MOVED_WORDS})\\b(?! from)`, 'i');
/** After a date, "(Week 9)" and "on Canvas" name nothing. */
const ONLY_REMARK = /^[ ,)]*(?:\([^()]*\)[ .:]*$|(?:on|in|at|by|to|via|through|before) )/;
/** In "Essay is due via Canvas on", the words after the due word are no part of the title. */
const SUBMISSION_DETAILS = /\bdue ((?:on|in|at|by|via|through|before|with|online|no later) .*)/i;

function fillSpans(text: string, spans: Span[], mask: string): string {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill(mask, start, end);
  return characters.join('');
}

/** In "due Mar 22 (no lesson on Mar 19)" the second date is part of a remark. */
function maskDatedRemarks(masked: string, text: string): string {
  const maskRemark = (brackets: string): string => REMARK.repeat(brackets.length);
  const firstDateIndex = masked.replace(BRACKETS, maskRemark).indexOf(DATE);
  if (firstDateIndex === -1) return masked;
  return masked.replace(BRACKETS, (brackets, start: number) => {
    const statesDeadline = DEADLINE_WORD.test(text.slice(start, start + brackets.length));
    return start > firstDateIndex && brackets.includes(DATE) && !statesDeadline
      ? maskRemark(brackets)
      : brackets;
  });
}

/** The last full stop of "5 p.m." also ends the sentence if a capital follows. */
function restoreFullStops(masked: string, text: string): string {
  return masked.replace(TIME_BEFORE_CAPITAL, (mask, index: number) => (text[index] === '.' ? '.' : mask));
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

/** The title stands before the date, unless only the words after it name something. */
function splitTitle(
  before: string,
  after: string,
): Pick<Clause, 'title' | 'remark'> & { isTitleAfter: boolean } {
  const [, submissionDetails = ''] = SUBMISSION_DETAILS.exec(before) ?? [];
  const titleBefore = cleanTitle(before.replace(SUBMISSION_DETAILS, ''));
  const remark = cleanRemark(`${cleanTitle(submissionDetails)}${after}`);
  const titleAfter = ONLY_REMARK.test(after) ? '' : cleanTitle(after);
  if (isTitle(titleAfter) && !isTitle(titleBefore)) {
    return { title: titleAfter, remark: titleBefore, isTitleAfter: true };
  }
  if (isTitle(titleBefore)) return { title: titleBefore, remark, isTitleAfter: false };
  return {
    title: '',
    remark: startsWithSessionLabel(titleBefore) ? titleBefore : remark,
    isTitleAfter: false,
  };
}

/** The finder's doubts about "noon" and "9:30" do not apply after a due word, or to a cell with nothing else in it. */
function findListTimes(text: string, groups: DateGroup[]): TimeMatch[] {
  const hasDueWord = DUE_WORD.test(text);
  return findTimes(text, groups).filter(
    ({ isCertain, kind, start, end }) =>
      isCertain || end - start === text.length || (hasDueWord && kind === 'named'),
  );
}

export function parseClauses(text: string, findDateGroups: DateGroupFinder): Clause[] {
  const groups = findDateGroups(text);
  const times = findListTimes(text, groups);
  const groupsByStart = new Map(groups.map((group) => [group.start, group]));
  const timesByStart = new Map(times.map((time) => [time.start, time]));
  const masked = restoreFullStops(
    maskDatedRemarks(fillSpans(fillSpans(text, times, TIME), groups, DATE), text),
    text,
  );
  const textWithoutTimes = fillSpans(text, times, ' ');

  function toClause(span: Span): Clause {
    const maskedText = getSpanText(masked, span);
    const findMask = (mask: string): number =>
      maskedText.includes(mask) ? span.start + maskedText.indexOf(mask) : -1;
    const group = groupsByStart.get(findMask(DATE)) ?? null;
    const dateSpan = group ?? { start: span.end, end: span.end };
    const { title, remark, isTitleAfter } = splitTitle(
      textWithoutTimes.slice(span.start, dateSpan.start),
      textWithoutTimes.slice(dateSpan.end, span.end),
    );
    // The masks hide a due word that is part of the date or the time.
    const isDateDue = DUE_WORD.test(getSpanText(text, dateSpan));
    const marker = isDateDue
      ? null
      : findLastMarker(masked.slice(span.start, isTitleAfter ? span.end : dateSpan.end));
    const hasDueWord = group?.hasDueWord || DUE_WORD.test(getSpanText(text, span));
    return {
      text: getSpanText(text, span).replace(/\($/, '').trim(),
      title,
      remark,
      group,
      time: timesByStart.get(findMask(TIME)),
      marker: marker ?? (hasDueWord ? 'due' : null),
      isDateFirst: group !== null && (isTitleAfter || title === '' || startsWithSessionLabel(title)),
    };
  }

  return splitSpan(masked, { start: 0, end: text.length }, SENTENCE_END)
    .flatMap((sentence) => splitSpan(masked, sentence, DATED_CLAUSE_END))
    .map(toClause)
    .filter((clause) => clause.text !== '');
}
