import { getMatchSpan, type Span } from '../parsing/spans';
import { createPhrasePattern, parseWeekday, WEEKDAY } from '../parsing/vocabulary';

const AND = '(?:,? (?:and|&) |, ?|[/&])';
const EVERY = '(?:every|each) (?<other>other |second |(?:2|two) (?=weeks))?';
const EVERY_PHRASE = `${EVERY}(?:(?:weeks? on )?${WEEKDAY}(?:${AND}${WEEKDAY}){0,6}|weeks?|(?<fortnight>fortnight))`;
/** Only at the end of the line, unlike "Tuesdays with Morrie". */
const PLURAL_PHRASE = `(?:on )?(?:${WEEKDAY}(?<=day)s${AND}){0,6}${WEEKDAY}(?<=day)s(?! (?!at |by |until )[a-z])`;
const REPEAT_PHRASE = createPhrasePattern(`(?:due )?(?:${EVERY_PHRASE}|${PLURAL_PHRASE})`);
const WEEKDAY_WORDS = createPhrasePattern(`(${WEEKDAY})s?`);

export interface RepeatMatch extends Span {
  frequency: 'weekly' | 'fortnightly';
  /** Sorted, and empty for "every week". 0 is Sunday. */
  weekdays: number[];
}

/** Reads "every wednesday", "every other fri", "every mon and thu", "every week" and "on fridays". */
export function findRepeat(line: string): RepeatMatch | null {
  const [match] = line.matchAll(REPEAT_PHRASE);
  if (!match) return null;
  const weekdays = [...match[0].matchAll(WEEKDAY_WORDS)].map(([, word = '']) => parseWeekday(word));
  return {
    ...getMatchSpan(match),
    frequency: (match.groups?.other ?? match.groups?.fortnight) ? 'fortnightly' : 'weekly',
    weekdays: [...new Set(weekdays)].sort(),
  };
}
