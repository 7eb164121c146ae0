import { casual as chrono } from 'chrono-node/en';

import { END_OF_DAY } from '../assignments/due';
import { padTwoDigits } from '../dates';
import { getNextWord, getPreviousWord, isInsideNounPhrase } from './neighbors';
import { getMatchSpan, getSpanContext, maskSpans, scanText, type Span, type SpanContext } from './spans';
import {
  ANY_FUNCTION_WORD,
  ANY_NUMBER_LABEL,
  ANY_WORK_NOUN,
  ARITHMETIC_VERB,
  createPhrasePattern,
  DUE_WORD,
  MERIDIEM,
  NUMBER_WORDS,
  PART_OF_DAY,
} from './vocabulary';

const LAST_AFTERNOON_HOUR = 6;

// chrono-node puts "midnight" at the start of the day and "morning" at 06:00, which no deadline means.
const NAMED_TIMES: Partial<Record<string, string>> = {
  morning: '08:00',
  noon: '12:00',
  midday: '12:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '21:00',
  midnight: END_OF_DAY,
  eod: END_OF_DAY,
  'end of day': END_OF_DAY,
};

type TimeKind = 'range' | 'meridiem' | 'named' | 'clock' | 'hour' | 'partOfDay';

const DIGITS = '\\d{1,2}(?:[:.]\\d\\d){0,2}';
const SPELLED_HOUR = `(?<=\\b(?:at|by) )(?:${NUMBER_WORDS.join('|')})`;
/** Not the start of a place or a topic: "2pm Central Hall". */
const ZONE_NAME = '(?:Eastern|Central|Mountain|Pacific) Time|(?:Eastern|Pacific)(?! \\w)';
const ZONE_ABBREVIATION = '[ECMP][SD]?T|GMT|UTC|BST|CES?T|AE[SD]T|AoE';
const ZONE = `(?: \\(?(?:(?<zoneName>${ZONE_NAME})|(?<zoneAbbreviation>${ZONE_ABBREVIATION}))(?:(?<=\\([a-z ]+)\\))?)?`;
const SOURCES: [TimeKind, string][] = [
  ['range', `${DIGITS}(?: ?${MERIDIEM})?(?: ?[–-] ?| to )${DIGITS}(?: ?${MERIDIEM}|(?<=:\\d\\d))`],
  ['meridiem', `(?:${DIGITS}|\\d{3,4}|${SPELLED_HOUR}) ?${MERIDIEM}|\\d{1,2}:\\d\\d[ap]`],
  ['named', '(?:12 )?(?:noon|midday|midnight)|eod|end of day'],
  ['clock', '\\d{1,2}(?::\\d\\d){1,2}|\\d{1,2}\\.(?:\\d[05]|59)|[0-2]\\d(?:[03]0|59)(?! \\w)'],
  ['hour', `(?:\\d{1,2}|${SPELLED_HOUR})(?: ?o['’]?clock|ish|[ap]|[–-]\\d{1,2}| in the ${PART_OF_DAY})?`],
  ['partOfDay', `(?:in the )?${PART_OF_DAY}`],
];
const TIME_RULES = SOURCES.map(([kind, source]) => ({
  kind,
  pattern: createPhrasePattern(
    `(?<!\\d[:./])(?<phrase>${source})(?![:./]\\d|%)(?: (?:in the|at) ${PART_OF_DAY})?${ZONE}`,
  ),
}));

const PREPOSITION = new RegExp(`(?:\\b(?:(?:(?:is )?due )?at|from|${DUE_WORD}:?) |(?:\\bdue )?@ ?)$`, 'i');
const GAP_BEFORE = /[ ,.@(–-]{0,3}$/;
const GAP_AFTER = /^[ ,]{0,2}/;
const LEADING_PART_OF_DAY = new RegExp(`^ ${PART_OF_DAY}`, 'i');
/** Unlike "3:16" and "2:30", these are neither verses nor ratios. */
const UNMISTAKABLE_CLOCK = /^(?:(?:0\d|1[3-9]|2\d):\d[05]|\d+:(?:00|59))/;

/** The span includes a leading word such as "at", the end of a range, and a zone. */
export interface TimeMatch extends Span {
  kind: TimeKind;
  time: string;
  /** The other half of the day, if the text does not say which is meant. */
  alternativeTime: string | null;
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

function resolveTime({ kind, phrase }: TimeCandidate): Pick<TimeMatch, 'time' | 'alternativeTime'> | null {
  const namedTime = NAMED_TIMES[phrase.toLowerCase().replace(/^(?:12|in the) /, '')];
  if (namedTime) return { time: namedTime, alternativeTime: null };

  const clock =
    kind === 'hour'
      ? phrase.replace(/^(\d+)([ap]?).*/i, '$1:00$2')
      : phrase.replace(/^(\d\d?)(\d\d)/, '$1:$2');
  // chrono-node rejects a one-letter meridiem, as in "11:59p".
  const start = chrono.parse(`at ${clock.replace(/[ap]$/i, '$&m')}`, new Date(0))[0]?.start;
  if (!start?.isCertain('hour')) return null;
  const hour = start.get('hour') ?? 0;
  const formatHour = (value: number): string =>
    `${padTwoDigits(value)}:${padTwoDigits(start.get('minute') ?? 0)}`;
  if (hour >= 12 || /^0|\d ?[ap]/i.test(phrase)) return { time: formatHour(hour), alternativeTime: null };

  const [morning, afternoon] = [formatHour(hour), formatHour(hour + 12)];
  // Course websites close at 11:55 or 11:59 at night.
  return hour <= LAST_AFTERNOON_HOUR || morning >= '11:55'
    ? { time: afternoon, alternativeTime: morning }
    : { time: morning, alternativeTime: afternoon };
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
    const reading = looksLikeTime(candidate) ? resolveTime(candidate) : null;
    return reading && { ...span, ...reading, kind, zone, isCertain: isCertainTime(candidate) };
  });
}
