// The patterns and pattern sources that the finders share. All are used case-insensitively.

/** Indexed by weekday. The long forms allow for the usual misspellings. */
const WEEKDAYS = [
  'sun(?:day)?',
  'mon(?:day)?',
  'tues?|t[ue]{1,2}se?day',
  'weds?|we[dn][a-z]{1,4}day',
  'thu(?:rs?)?|thrs|th[ur]{1,2}e?s?day',
  'frid?|f[ri]{1,2}day',
  'sat(?:[uea]r?day)?',
];
const WEEKDAY_PATTERNS = WEEKDAYS.map(createWordPattern);
const MONTHS = [
  'jan(?:uary)?',
  'feb(?:r?uary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];
const WORD_CHARACTERS = '\\w\\u00c0-\\u024f';

export const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
export const MONTH = `(?:${MONTHS.join('|')})`;
export const TOMORROW = '(?:(?:to?|2)m{1,2}[oar]{1,4}[ow]w?|tmr|tmw|tom[om]|to?moz)';
/** Index 0 is the number 1. */
export const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const PART_OF_DAY = '(?:morning|afternoon|evening|night)';
export const MERIDIEM = '[ap]\\.?m\\b\\.?';
export const DUE_WORD =
  '(?:(?:(?:is|are|was) )?due(?: date)?(?: in(?: class)?)?(?: on| by| for| before)?|deadline(?: is)?|closes(?: on)?|by|before|(?:not due )?(?:until|till?))';

/** Words that a number follows: "chapter 5". */
export const NUMBER_LABEL =
  '(?:chapters?|ch|pages?|pp?|pg|unit|part|questions?|qs?|exercises?|ex|lesson|section|module|week|act|scene|task|set|number|no|room|period)';
export const ANY_NUMBER_LABEL = createWordPattern(NUMBER_LABEL);

/** Kinds of work. They only ever confirm a reading, so a missing one costs a question, not a wrong result. */
export const WORK_NOUN =
  '(?:homework|hwk?|prep|(?:work)?sheet|essay|report|paper|project|poster|presentation|assignment|coursework|assessment|test|quiz|exam|midterm|final|mock|lab|practical|pset|problem|reading|revision|review|notes|vocab|spelling|draft|outline|discussion|post|response|lecture|seminar|tutorial)s?';
export const ANY_WORK_NOUN = createWordPattern(WORK_NOUN);

/** Articles, pronouns, prepositions, conjunctions and auxiliaries: the closed classes of English. */
export const ANY_FUNCTION_WORD = createWordPattern(
  'the|an?|and|or|but|of|to|in|on|at|by|for|from|with|about|after|before|as|is|are|was|be|can|do|it|its|me|my|we|us|our|he|his|her|you|your|their|this|that|all|not|so|if|re',
);

/** After these, "by" introduces an operand. */
export const ARITHMETIC_VERB = /\b(?:multipl|divi[ds]|scal[ei]|enlarg|reduc|increas|decreas)/i;

/** Matches a string that is exactly `source`. */
export function createWordPattern(source: string): RegExp {
  return new RegExp(`^(?:${source})$`, 'i');
}

/** Matches every occurrence of `source` that is not part of a longer word or of a tag. */
export function createPhrasePattern(source: string): RegExp {
  return new RegExp(`(?<![#${WORD_CHARACTERS}])(?:${source})(?![${WORD_CHARACTERS}])`, 'gi');
}

/** 0 is Sunday. `word` must match `WEEKDAY`. */
export function parseWeekday(word: string): number {
  return WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(word));
}

/** 1 is January. `word` must match `MONTH`. */
export function parseMonth(word: string): number {
  return MONTHS.findIndex((month) => month.startsWith(word.slice(0, 3).toLowerCase())) + 1;
}
