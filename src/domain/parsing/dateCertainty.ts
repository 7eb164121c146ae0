import { countDaysBetween } from '../dates';
import type { Subject } from '../schema';
import type { DateKind } from './datePatterns';
import { getNextWord, getPreviousWord, isInsideNounPhrase, isWorkWord } from './neighbors';
import { matchesWrittenWeekday, RECENT_PAST_DAYS, type ResolvedDate } from './resolveDate';
import type { SpanContext } from './spans';
import {
  ANY_FUNCTION_WORD,
  ANY_NUMBER_LABEL,
  ARITHMETIC_VERB,
  createWordPattern,
  MERIDIEM,
  MONTH,
  PART_OF_DAY,
} from './vocabulary';

/** About a term. A date with little else to mark it is a deadline only this far ahead. */
const NEAR_DAYS = 100;
/** Further ahead, a date without a year is more likely one that has just passed. */
const MAX_IMPLIED_YEAR_DAYS = 300;
const MAX_DAYS_AHEAD = 5 * 366;

const TIME = `(?:(?:[01]?\\d|2[0-3])[:.]?[0-5]\\d\\b|[\\d:.–-]{1,11} ?${MERIDIEM}|noon|midday|midnight)`;
const TIME_FOLLOWS = new RegExp(
  `^,? (?:(?:at |by |before |@ ?)\\d|(?:at |by )?${TIME}|${PART_OF_DAY}$)`,
  'i',
);
const TIME_PRECEDES = new RegExp(`(?:\\d ?${MERIDIEM}|\\d:\\d\\d|noon|midnight),? $`, 'i');
const LEADING_NAMED_TIME = new RegExp(`^ (?:${PART_OF_DAY}|noon|midnight)\\b`, 'i');
const SEPARATOR_PRECEDES = /(?:^|[,;:|([>→–—-]) ?$/;
const SEPARATOR_FOLLOWS = /^ ?(?:$|[,;:|()\].!#>→–—-])/;
const TITLE_CASE = /^[A-Z][a-z]+$/;
/** Unlike "fri" and "next friday", these can be part of a name. */
const UNABBREVIATED_DAY = /^(?:\w+day|tomorrow)$/i;

/** Text after a day's name that changes which day is meant, or what it refers to. */
const QUALIFIERS = [
  /^['’]s/,
  /^,? (?:of |in )?(?:week|wk) ?\w\w?\b/i,
  /^ (?:after|before) (?!(?:the )?(?:school|class|lesson|lecture|lab|seminar|period|lunch|noon|midnight|\d))/i,
  /^ (?:or two|and \w+ days?)\b/i,
  new RegExp(`^ (?:of|in) (?:next month|${MONTH})\\b`, 'i'),
];

/** These words make a date part of a longer phrase: "the Sun", "cities of tomorrow", "mon to fri". */
const BINDING_WORD = createWordPattern(
  'the|an|of|about|and|or|&|to|from|since|after|every|each|not|following|first|w/c|beginning|commencing|assigned',
);
/** Weekday abbreviations that are also words. */
const HOMOGRAPH = createWordPattern('sun|sat|wed|mon');
const TOPIC_NOUN = createWordPattern('essay|report|paper|notes|article|research');
/** At the end of a line, form cannot tell these from a title and its deadline: "Read Macbeth Friday". */
const IDIOM = createWordPattern(
  '(?:black|bloody|good|ash|palm|easter|shrove|maundy|man) \\w{3,}day|(?:usa|world|society|life|matters?|relevant|important|used) today|(?:in|orbits|around) sun',
);

/** A date phrase with everything that the rules look at. `before` ends ahead of `preposition`. */
interface DateCandidate extends ResolvedDate, SpanContext {
  kind: DateKind;
  phrase: string;
  /** The lower-case "due", "on" or the like in front of the phrase, or an empty string. */
  preposition: string;
  hasDueWord: boolean;
  today: string;
  subjects: Subject[];
}

export function isPlausibleDeadline(date: string, today: string): boolean {
  const daysAhead = countDaysBetween(today, date);
  return daysAhead >= -RECENT_PAST_DAYS && daysAhead <= MAX_DAYS_AHEAD;
}

export function isNearDate(date: string, today: string): boolean {
  return date >= today && countDaysBetween(today, date) <= NEAR_DAYS;
}

export function isSimpleFraction(phrase: string): boolean {
  return /(?:^| )\d\/\d$/.test(phrase);
}

/** "3.12" and "10-12" are far more often a section or a page range than a date. */
function isUnslashedPair({ kind, phrase, written }: DateCandidate): boolean {
  return kind === 'numeric' && written.year === null && !phrase.includes('/');
}

/** "3.10" may be a clock time and "9-11" a range of hours, but "15.3" and "3-16" are neither. */
function canBeTime(candidate: DateCandidate): boolean {
  const { phrase, written } = candidate;
  if (!isUnslashedPair(candidate)) return false;
  return /\d-\d/.test(phrase) ? (written.day ?? 0) <= 12 : /\.\d[05]$/.test(phrase);
}

function endsClause({ after }: DateCandidate): boolean {
  return SEPARATOR_FOLLOWS.test(after) || TIME_FOLLOWS.test(after) || !/[\p{L}\p{N}]/u.test(after);
}

/** Whether the phrase could modify the word after it, as in "19th century" and "September 11 attacks". */
function precedesNoun(candidate: DateCandidate): boolean {
  return !endsClause(candidate) && !ANY_FUNCTION_WORD.test(getNextWord(candidate.after));
}

/** False for a match that nobody would read as a date, so that it is not even offered. */
export function looksLikeDate(candidate: DateCandidate): boolean {
  const { kind, phrase, before, after, date, written, preposition, hasDueWord, today } = candidate;
  if (isUnslashedPair(candidate)) {
    const isMarked = preposition.includes('due') || matchesWrittenWeekday(candidate);
    return isMarked && date !== null && endsClause(candidate) && !/\.(?:15|30)$/.test(phrase);
  }
  if (hasDueWord) return true;
  if (kind === 'ordinal') return written.weekday !== null || !precedesNoun(candidate);
  if (kind === 'numeric' && !/\d{4}/.test(phrase))
    return date !== null && (phrase.includes('/') || Math.abs(countDaysBetween(today, date)) <= 2 * 366);
  if (phrase === 'SAT') return !/[a-z]/.test(before + after);
  return !(HOMOGRAPH.test(phrase) && /\bthe $/i.test(before));
}

function isCertainCalendarDate(candidate: DateCandidate, daysAhead: number): boolean {
  const { phrase, before, written, preposition, today } = candidate;
  const previousWord = preposition ? '' : getPreviousWord(before.replace(/\. $/, ' '));
  // "chapter 5 May"
  if (/^\d+ /.test(phrase) && ANY_NUMBER_LABEL.test(previousWord)) return false;
  // In "19 Mar 27" and "19 March 20 questions" either number could be the day.
  if (/^\d\d?$/.test(previousWord) && /^[a-z]+ \d+$/i.test(phrase))
    return endsClause(candidate) && written.day !== Number(today.slice(2, 4));
  if (written.year !== null) return true;
  return daysAhead <= (precedesNoun(candidate) ? NEAR_DAYS : MAX_IMPLIED_YEAR_DAYS);
}

function isCertainNumericDate(candidate: DateCandidate, daysAhead: number): boolean {
  const { phrase, before, after, written, preposition, subjects } = candidate;
  if (written.year !== null) return true;
  if (daysAhead > NEAR_DAYS) return false;
  if (TIME_PRECEDES.test(before) || (TIME_FOLLOWS.test(after) && !/^ by \d+\b(?!:)/.test(after))) return true;
  const isDelimited = endsClause(candidate) || isWorkWord(getNextWord(after), subjects);
  return !isSimpleFraction(phrase) && isDelimited && (preposition !== '' || SEPARATOR_PRECEDES.test(before));
}

/** "Casual Friday poster", "Sunday Times", "Half of a Yellow Sun", "The Day After Tomorrow". */
function isPartOfName(candidate: DateCandidate): boolean {
  const { phrase, before, after, preposition, subjects } = candidate;
  if (/^The [A-Z]/.test(phrase)) return true;
  if (!TITLE_CASE.test(phrase)) return false;
  // Many titles end in a capitalised word, and many names in "Sun". A line's first word is capitalised anyway.
  const followsTitle = endsClause(candidate) && (phrase !== 'Sun' || !before.trim().includes(' '));
  const previousWord = preposition || followsTitle ? '' : getPreviousWord(before);
  const nextWord = getNextWord(after.replace(LEADING_NAMED_TIME, ''));
  return [previousWord, nextWord].some(
    (word) => /^[A-Z]../.test(word) && !ANY_FUNCTION_WORD.test(word) && !isWorkWord(word, subjects),
  );
}

function isCertainDayName(candidate: DateCandidate): boolean {
  const { phrase, before, after, preposition, subjects } = candidate;
  const previousWord = getPreviousWord(before);
  if (isPartOfName(candidate) || (!preposition && IDIOM.test(`${previousWord} ${phrase}`))) return false;
  // The title may end in "a week" or "week": "Diary of a week on friday", "Plan revision week tomorrow".
  if (candidate.kind === 'relative' && /^we*k|weeks? on /i.test(phrase)) return false;
  if (TIME_FOLLOWS.test(after)) return true;
  // A final number that is not a time may be a mistyped one, or a day of the month.
  if (/^ \d[\d:.]*$/.test(after)) return false;

  const followsWork = isWorkWord(previousWord, subjects);
  const startsClause = SEPARATOR_PRECEDES.test(before);
  const precedesWork = isWorkWord(getNextWord(after), subjects);
  if (!HOMOGRAPH.test(phrase))
    return !precedesNoun(candidate) || preposition !== '' || startsClause || followsWork || precedesWork;
  const canBeNoun =
    /^(?:on sun|for sat)$/i.test(`${preposition} ${phrase}`) ||
    (/^(?:sun|sat)$/i.test(phrase) && !endsClause(candidate));
  if (canBeNoun) return (followsWork || startsClause) && !precedesNoun(candidate);
  return !precedesNoun(candidate) || precedesWork;
}

/** "by" also names an author or an operand, and an ordinal can be an adjective after any word. */
function isCertainAfterDueWord(candidate: DateCandidate): boolean {
  const { kind, phrase, before, date, written, preposition, today } = candidate;
  if (isUnslashedPair(candidate)) return date !== null && isNearDate(date, today);
  if (kind === 'ordinal') return written.weekday !== null || !precedesNoun(candidate);
  if (preposition !== 'by') return true;
  if (kind === 'numeric') return !ARITHMETIC_VERB.test(before);
  return !(HOMOGRAPH.test(phrase) && isPartOfName(candidate));
}

/** Whether the phrase names one day, with nothing in or after it that says otherwise. */
function isSingleDay(candidate: DateCandidate): boolean {
  const { after, written, rangeEndDate } = candidate;
  if (written.weekday !== null && !matchesWrittenWeekday(candidate)) return false;
  const isQualified = written.month === null && QUALIFIERS.some((pattern) => pattern.test(after));
  return rangeEndDate === null && !canBeTime(candidate) && !isQualified;
}

/** Decides from its form and position whether a date is surely meant as one, rather than as part of a title. */
export function isCertainDate(candidate: DateCandidate): boolean {
  const { kind, phrase, before, after, date, written, preposition, today, subjects } = candidate;
  if (date === null || !isPlausibleDeadline(date, today) || !isSingleDay(candidate)) return false;
  if (candidate.hasDueWord) return isCertainAfterDueWord(candidate);
  if (`${before}${after}`.trim() === '') return true;

  const daysAhead = countDaysBetween(today, date);
  const previousWord = getPreviousWord(before);
  if (daysAhead < 0 || (!preposition && BINDING_WORD.test(previousWord))) return false;
  if (written.day !== null && written.weekday !== null) return true;
  const canBeTopic = written.month !== null || /^sun$/i.test(phrase);
  if (canBeTopic && preposition === 'on' && TOPIC_NOUN.test(previousWord)) return false;
  const canBeModifier = !preposition && (kind === 'calendar' || UNABBREVIATED_DAY.test(phrase));
  if (canBeModifier && !endsClause(candidate) && isInsideNounPhrase(candidate, subjects)) return false;

  if (kind === 'calendar') return isCertainCalendarDate(candidate, daysAhead);
  if (kind === 'numeric') return isCertainNumericDate(candidate, daysAhead);
  if (kind === 'ordinal')
    return endsClause(candidate) && (preposition !== '' || isWorkWord(previousWord, subjects));
  return isCertainDayName(candidate);
}
