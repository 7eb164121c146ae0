import {
  createPhrasePattern,
  DUE_WORD,
  MERIDIEM,
  MONTH,
  NUMBER_WORDS,
  TOMORROW,
  WEEKDAY,
} from './vocabulary';

// Run on a whole line, chrono-node reads "5 minute speech" as a time and "Sheet 4 - 19 March" as a range.
// These patterns only delimit the phrases.

export type DateKind = 'calendar' | 'numeric' | 'ordinal' | 'weekday' | 'relative';

const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
const DAY = `(?<day>\\d{1,2})${ORDINAL_SUFFIX}?`;
const RANGE_END = `(?:[–-](?<endDay>\\d{1,2})${ORDINAL_SUFFIX}?)?`;
const NAMED_MONTH = `(?<monthName>${MONTH})`;
const YEAR = "(?:(?:,? |,|-|(?<=[a-z])\\.,? | ['’])(?<year>\\d{4}(?![ -]words?)|(?<=[a-z]-|['’])\\d{2}))?";
const LEADING_WEEKDAY = `(?:(?:this|next) )?(?<weekday>${WEEKDAY})\\.?(?:, ?| [–-] | )`;
const BRACKETED_WEEKDAY = `(?: \\((?<bracketedWeekday>${WEEKDAY})\\.?\\))?`;
const NUMBER_START = '(?<!\\d[/.:])';
const NUMBER_END = `(?![/.:]\\d|%|(?:[–-][\\d:.]{1,5})? ?${MERIDIEM})`;
const NO_WORD_FOLLOWS = '(?! (?!at |by )[a-z])';
// Nobody gives a deadline as 80 days, but a title can.
const COUNT = `(?:[1-3]?\\d|an?|${NUMBER_WORDS.join('|')}|a couple(?: of)?)`;
const WEEKS = '(?:weeks?|wks?|fortnight)';
const WEEK = '(?:week|wk)';
const NEXT = 'ne?xt';
/** "2 weeks" or "3 days". The count is optional in "week on friday", unlike in "next week on friday". */
const OFFSET = `(?:(?:in )?${COUNT} (?:${WEEKS}|days?)|(?<!(?:this|the|${NEXT}) )${WEEKS})`;

function allowWeekday(date: string): string {
  return `(?:${LEADING_WEEKDAY})?${date}${BRACKETED_WEEKDAY}`;
}

const DAY_THEN_MONTH = `(?:the )?${NUMBER_START}${DAY}${RANGE_END}(?: of |[ -])?${NAMED_MONTH}${YEAR}`;
const MONTH_THEN_DAY = `${NAMED_MONTH}(?:\\.? ?| the |-)${DAY}${RANGE_END}${NUMBER_END}${YEAR}`;
/** In "4 Mar 19" the day is the second number, unless a suffix or the previous word marks the first. */
const MARKED_DAY = `(?:(?=(?:the )?\\d+${ORDINAL_SUFFIX})|(?<=\\b(?:${DUE_WORD}|on|for|${WEEKDAY}),? ))`;

interface DateRule {
  kind: DateKind;
  /** A short pattern that every match contains. A text without it skips the much slower `pattern`. */
  prefilter: RegExp;
  pattern: RegExp;
}

function createRules(kind: DateKind, prefilterSource: string, sources: string[]): DateRule[] {
  const prefilter = new RegExp(prefilterSource, 'i');
  return sources.map((source) => ({ kind, prefilter, pattern: createPhrasePattern(source) }));
}

/** In order of precedence. */
export const DATE_RULES = [
  ...createRules('calendar', MONTH, [
    allowWeekday(`(?=\\d|the )${MARKED_DAY}${DAY_THEN_MONTH}`),
    allowWeekday(`(?<!\\d-)${MONTH_THEN_DAY}(?! ${MONTH}\\b(?!\\.? \\d))`),
    allowWeekday(DAY_THEN_MONTH),
  ]),
  ...createRules('numeric', '\\d[/.-]\\d', [
    allowWeekday('(?<year>\\d{4})[/.-](?<month>\\d{1,2})[/.-](?<day>\\d{1,2})'),
    allowWeekday(
      `${NUMBER_START}(?<first>\\d{1,2})(?<separator>[/.-])(?<second>\\d{1,2})(?:\\k<separator>(?<year>\\d{4}|\\d{2}))?${NUMBER_END}`,
    ),
  ]),
  ...createRules('ordinal', `\\d${ORDINAL_SUFFIX}`, [
    allowWeekday(`(?:the )?(?<day>\\d{1,2})${ORDINAL_SUFFIX}(?! (?:period|hour|block|lesson|class|draft))`),
  ]),
  ...createRules('ordinal', WEEKDAY, [
    // A smaller number after a weekday could be an hour.
    `${LEADING_WEEKDAY}(?<day>1[3-9]|[23]\\d)(?!-)${NUMBER_END}${NO_WORD_FOLLOWS}`,
  ]),
  ...createRules('relative', `${WEEKS}| day|after next`, [
    `${OFFSET} (?:from |on )?(?:today|now|${TOMORROW}|${WEEKDAY})`,
    `${WEEKDAY} (?:after next|week(?! \\w))|(?:the )?week after next`,
  ]),
  ...createRules('weekday', WEEKDAY, [
    `${WEEKDAY},? (?:of )?(?:this|${NEXT}) ${WEEK}`,
    `(?:(?:this|${NEXT}) (?:${WEEK},? (?:on |by )?)?|(?:this )?coming |last )?${WEEKDAY}`,
  ]),
  ...createRules('relative', `${TOMORROW}|da?y|ni(?:ght|te)`, [
    `(?:(?:the )?day after )?${TOMORROW}|today|tdy|2day|(?:to|2)ni(?:ght|te)|yesterday`,
  ]),
  ...createRules('relative', `this |in |end of|eow|${NEXT}|weekend`, [
    `this (?:morning|afternoon|evening)|(?:with)?in ${COUNT} ?(?:days?|${WEEKS}|months?)(?:['’]?s? time)?`,
    `(?:the )?end of (?:(?:the |this |${NEXT} )?(?:${WEEK}|month)|${MONTH})|eow`,
    `(?:this|${NEXT}) (?:weekend|${WEEK})|${NEXT} month|(?:over |at )?the weekend`,
  ]),
];
