import { createPhrasePattern, MERIDIEM, NUMBER_WORDS, PART_OF_DAY } from './vocabulary';

export type TimeKind = 'range' | 'meridiem' | 'named' | 'clock' | 'hour' | 'partOfDay';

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

/** In order of precedence. */
export const TIME_RULES = SOURCES.map(([kind, source]) => ({
  kind,
  pattern: createPhrasePattern(
    `(?<!\\d[:./])(?<phrase>${source})(?![:./]\\d|%)(?: (?:in the|at) ${PART_OF_DAY})?${ZONE}`,
  ),
}));
