import { toDateString } from '../dates';
import type { Subject } from '../schema';
import { isCertainDate, looksLikeDate } from './dateCertainty';
import { DATE_RULES, type DateKind } from './datePatterns';
import { resolveDate, type ResolvedDate } from './resolveDate';
import { getMatchSpan, getSpanContext, scanText, type Span } from './spans';
import { DUE_WORD } from './vocabulary';

const PREPOSITION = new RegExp(
  `(?:\\b(${DUE_WORD})(?:: ?| [–-] | )|\\b(on|for|starting(?: on| from)?) |(@) ?)$`,
  'i',
);
const CONJUNCTION = /^ ?(?:to|through|or|and|[&/–-]) ?$/i;

export interface DateOptions {
  now: Date;
  dayFirst: boolean;
  /** Tells "Spanish Friday" from a name such as "Black Friday". */
  subjects?: Subject[];
}

/** The span includes a leading word such as "due" or "on", and a weekday written with the date. */
export interface DateMatch extends Span, ResolvedDate {
  kind: DateKind;
  hasDueWord: boolean;
  /** False if the date should be offered rather than taken. */
  isCertain: boolean;
}

function parseDateMatch(
  text: string,
  match: RegExpExecArray,
  kind: DateKind,
  { now, dayFirst, subjects = [] }: DateOptions,
): DateMatch | null {
  const phraseSpan = getMatchSpan(match);
  const [prefix = '', dueWord, word, symbol] =
    PREPOSITION.exec(getSpanContext(text, phraseSpan).before) ?? [];
  const span = { ...phraseSpan, start: phraseSpan.start - prefix.length };
  const reading = { ...resolveDate(kind, match, now, dayFirst), kind, hasDueWord: dueWord !== undefined };
  const candidate = {
    ...reading,
    ...getSpanContext(text, span),
    phrase: match[0],
    preposition: (dueWord ?? word ?? symbol ?? '').toLowerCase(),
    today: toDateString(now),
    subjects,
  };
  return looksLikeDate(candidate) ? { ...span, ...reading, isCertain: isCertainDate(candidate) } : null;
}

/** Everything in `text` that looks like a date, in written order. Words must be one space apart. */
export function findDates(text: string, options: DateOptions): DateMatch[] {
  const rules = DATE_RULES.filter(({ prefilter }) => prefilter.test(text));
  const matches = scanText(text, rules, (match, { kind }) => parseDateMatch(text, match, kind, options));
  const areJoined = (first?: DateMatch, second?: DateMatch): boolean =>
    first !== undefined &&
    second?.hasDueWord === false &&
    CONJUNCTION.test(text.slice(first.end, second.start));
  // Neither end of "mon to fri" or "thu or fri" is the deadline by itself.
  return matches.map((match, index) =>
    areJoined(matches[index - 1], match) || areJoined(match, matches[index + 1])
      ? { ...match, isCertain: false }
      : match,
  );
}
