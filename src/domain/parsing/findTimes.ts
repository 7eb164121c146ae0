import { getNextWord, getPreviousWord, isInsideNounPhrase } from './neighbors';
import { type ResolvedTime, resolveTime } from './resolveTime';
import { getMatchSpan, getSpanContext, maskSpans, scanText, type Span, type SpanContext } from './spans';
import { TIME_RULES, type TimeKind } from './timePatterns';
import {
  ANY_FUNCTION_WORD,
  ANY_NUMBER_LABEL,
  ANY_WORK_NOUN,
  ARITHMETIC_VERB,
  DUE_WORD,
  NUMBER_WORDS,
  PART_OF_DAY,
} from './vocabulary';

const PREPOSITION = new RegExp(`(?:\\b(?:(?:(?:is )?due )?at|from|${DUE_WORD}:?) |(?:\\bdue )?@ ?)$`, 'i');
const GAP_BEFORE = /[ ,.@(–-]{0,3}$/;
const GAP_AFTER = /^[ ,]{0,2}/;
const LEADING_PART_OF_DAY = new RegExp(`^ ${PART_OF_DAY}`, 'i');
/** Unlike "3:16" and "2:30", these are neither verses nor ratios. */
const UNMISTAKABLE_CLOCK = /^(?:(?:0\d|1[3-9]|2\d):\d[05]|\d+:(?:00|59))/;

/** The span includes a leading word such as "at", the end of a range, and a zone. */
export interface TimeMatch extends Span, ResolvedTime {
  kind: TimeKind;
  /** An abbreviation such as EST. `convertFromZone` gives the local time. */
  zone: string | null;
  /** False if the time should be offered rather than taken. */
  isCertain: boolean;
}

interface TimeCandidate extends SpanContext {
  kind: TimeKind;
  phrase: string;
  preposition: string;
  followsDate: boolean;
  precedesDate: boolean;
}

function lacksColon({ kind, phrase }: TimeCandidate): boolean {
  return kind === 'clock' && !phrase.includes(':');
}

/** False for a number or word that nobody would read as a time, so that it is not even offered. */
function looksLikeTime(candidate: TimeCandidate): boolean {
  const { kind, phrase, preposition, before, after, followsDate, precedesDate } = candidate;
  if (kind === 'partOfDay') return followsDate;
  if (kind === 'hour') {
    const precedesNoun = /^ [a-z]/i.test(after) && !ANY_FUNCTION_WORD.test(getNextWord(after));
    const countsNoun = !followsDate && !precedesDate && precedesNoun;
    if (/clock|in the/i.test(phrase) || (followsDate && (after === '' || /[–-]/.test(phrase)))) return true;
    return preposition !== '' && preposition !== 'from' && !countsNoun;
  }
  if (lacksColon(candidate) && precedesDate)
    return !ANY_NUMBER_LABEL.test(getPreviousWord(before)) || preposition !== '';
  // "Sheet 1 - 5pm" is not a range, and "exercise 4.10" is not a clock time.
  const needsMarker = kind === 'range' ? /^\d+ [–t-]/.test(phrase) : lacksColon(candidate);
  return !needsMarker || followsDate || (preposition !== '' && (kind === 'range' || preposition !== 'from'));
}

function isCertainTime(candidate: TimeCandidate): boolean {
  const { kind, phrase, preposition, before, after, followsDate, precedesDate } = candidate;
  const previousWord = getPreviousWord(before);
  if (!preposition && !followsDate && !precedesDate && isInsideNounPhrase(candidate)) return false;
  if (/due|deadline/.test(preposition) || /clock|in the/i.test(phrase)) return true;
  // "fri 9-11" and "fri 9a" may name questions.
  if (followsDate) return kind !== 'hour' || preposition !== '' || /p$/i.test(phrase);
  if (kind !== 'hour' && /\d ?[ap]/i.test(phrase))
    return preposition !== '' || precedesDate || !ANY_FUNCTION_WORD.test(previousWord);
  // A capital marks a name: "High Noon".
  if (kind === 'named') return preposition === 'by' || (precedesDate && !/^[A-Z][a-z]/.test(phrase));
  if (UNMISTAKABLE_CLOCK.test(phrase) || (preposition !== '' && phrase.includes(':'))) return true;
  // "worksheet 3.10 tomorrow" may name a section, and "essay 1500 friday" a word count.
  if (lacksColon(candidate) && preposition === '') return false;
  if (preposition === 'by' && ARITHMETIC_VERB.test(before)) return false;
  return precedesDate && (ANY_WORK_NOUN.test(previousWord) || /^ (?:on|toni|today|tom|tm)/i.test(after));
}

function convertSpelledHour(phrase: string): string {
  return phrase.replace(/^[a-z]+/i, (word) => {
    const index = NUMBER_WORDS.indexOf(word.toLowerCase());
    return index < 0 ? word : String(index + 1);
  });
}

function measureMatch(pattern: RegExp, text: string): number {
  return pattern.exec(text)?.[0].length ?? 0;
}

/** Everything in `text` that looks like a time, in written order. `dates` are the text's date matches. */
export function findTimes(text: string, dates: Span[]): TimeMatch[] {
  const dateStarts = new Set(dates.map(({ start }) => start));
  const dateEnds = new Set(
    dates.flatMap((date) => [
      date.end,
      date.end + measureMatch(LEADING_PART_OF_DAY, getSpanContext(text, date).after),
    ]),
  );

  return scanText(maskSpans(text, dates), TIME_RULES, (match, { kind }) => {
    const { phrase = '', zoneName, zoneAbbreviation = null } = match.groups ?? {};
    const zone = zoneName ? `${zoneName.charAt(0)}T` : zoneAbbreviation;
    const phraseSpan = getMatchSpan(match);
    const [prefix = ''] = PREPOSITION.exec(getSpanContext(text, phraseSpan).before) ?? [];
    const span = { ...phraseSpan, start: phraseSpan.start - prefix.length };
    const { before, after } = getSpanContext(text, span);
    const candidate = {
      kind,
      phrase: convertSpelledHour(phrase),
      before,
      after,
      preposition: prefix.trim().toLowerCase(),
      followsDate: dateEnds.has(span.start - measureMatch(GAP_BEFORE, before)),
      precedesDate: dateStarts.has(span.end + measureMatch(GAP_AFTER, after)),
    };
    const reading = looksLikeTime(candidate) ? resolveTime(kind, candidate.phrase) : null;
    return reading && { ...span, ...reading, kind, zone, isCertain: isCertainTime(candidate) };
  });
}
