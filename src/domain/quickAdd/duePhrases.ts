// chrono-node finds dates in ordinary titles ("The Sun Also Rises"), so these patterns decide which
// words at the end of a line are a deadline. chrono-node then decides what they mean.

const WEEKDAY = '(?:mon|tues?|wed|thu(?:rs?)?|fri|sat|sun|(?:mon|tues|wednes|thurs|fri|satur|sun)day)';
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ORDINAL_DAY = '\\d{1,2}(?:st|nd|rd|th)';
const DAY = `(?:${ORDINAL_DAY}|\\d{1,2})`;
// Nobody gives a deadline as 80 days, but a title can.
const COUNT = '(?:[1-3]?\\d|an?|one|two|three|four|five|six|seven|eight|nine|ten)';
const DUE_WORD = '(?:(?:is )?due(?: on| by| for)?:?|deadline:?|by|before|until)';
const WEEKDAY_PREFIX = `(?:(?<weekday>${WEEKDAY}),? )?`;

export type DateKind = 'calendar' | 'numeric' | 'ordinal' | 'relative' | 'weekday';
export type TimeKind = 'meridiem' | 'clock' | 'hour' | 'named';

export interface Phrase<Kind> {
  kind: Kind;
  /** The line up to the phrase. */
  before: string;
  /** The whole phrase, with a leading word such as "due". */
  text: string;
  /** The date or time alone. */
  value: string;
  /** A weekday written in front of a full date. */
  weekday?: string;
}

/** Matches `prefix` then `value` at the end of a line that has at least one other word. */
function createSuffixPattern(prefix: string, value: string): RegExp {
  return new RegExp(` (?<text>${prefix}(?<value>${value}))[.,]?$`, 'i');
}

const DATE_PREFIX = `(?:(?:${DUE_WORD}|on|for) )?`;
const TIME_PREFIX = `(?:(?:(?:due )?at|${DUE_WORD}|@) |@)?`;

const DATE_PATTERNS: [DateKind, RegExp][] = [
  [
    'calendar',
    createSuffixPattern(
      `${DATE_PREFIX}${WEEKDAY_PREFIX}(?:the )?`,
      `(?:${DAY} (?:of )?${MONTH}|${MONTH}\\.? ${DAY})(?:,? \\d{4})?`,
    ),
  ],
  [
    'numeric',
    createSuffixPattern(
      `${DATE_PREFIX}${WEEKDAY_PREFIX}`,
      '\\d{4}-\\d{2}-\\d{2}|\\d{1,2}[./]\\d{1,2}[./]\\d{4}',
    ),
  ],
  ['numeric', createSuffixPattern(`${DUE_WORD} ${WEEKDAY_PREFIX}`, '\\d{1,2}/\\d{1,2}(?:/\\d{2})?')],
  ['ordinal', createSuffixPattern(`${DATE_PREFIX}(?<weekday>${WEEKDAY}),? (?:the )?`, ORDINAL_DAY)],
  ['ordinal', createSuffixPattern('due (?:on |by )?(?:the )?', ORDINAL_DAY)],
  [
    'weekday',
    createSuffixPattern(DATE_PREFIX, `${WEEKDAY} (?:this|next) week|(?:(?:this|next) (?:week )?)?${WEEKDAY}`),
  ],
  ['relative', createSuffixPattern(`${DUE_WORD} (?:the )?`, 'day after tomorrow')],
  [
    'relative',
    createSuffixPattern(
      DATE_PREFIX,
      `today|tonight|tomorrow|tmrw?|next (?:week|month)|in ${COUNT} (?:day|week|month)s?`,
    ),
  ],
];

const TIME_PATTERNS: [TimeKind, RegExp][] = [
  ['meridiem', createSuffixPattern(TIME_PREFIX, '\\d{1,2}(?:[:.]\\d{2})? ?[ap]\\.?m')],
  ['clock', createSuffixPattern(TIME_PREFIX, '\\d{1,2}[:.]\\d{2}')],
  ['hour', createSuffixPattern('(?:at |by |@ ?)', "\\d{1,2}(?: o['’]clock)?")],
  ['named', createSuffixPattern(TIME_PREFIX, 'noon|midday|midnight|morning|afternoon|evening|night')],
];

/** After these words a date is a topic, a name or part of a range: "in the Sun", "Black Friday", "mon to fri". */
const NON_DEADLINE_CONTEXT =
  /(?:^| )(?:the|an|of|about|and|or|&|to|from|in|since|after|last|every|each|our|vs\.?|black|bloody|good|ash|palm|easter|cyber|super|shrove|maundy|freaky|man|orbits|around|rising|setting|midnight|usa)$/i;
/** "Notes on Sun" and "Register for sat" are as likely to name the star and the exam. */
const NOUN_OR_WEEKDAY = /^(?:on sun|for sat)$/i;
/** Marks a name, as in "Half of a Yellow Sun". A line's first word is capitalised anyway. */
const CAPITALIZED_LAST_WORD = / [A-Z][a-z]+$/;
/** After these words a number belongs to the title: "chapter 5 May". */
const NUMBER_LABEL =
  /(?:^| )(?:chapters?|ch|pages?|pp?|pg|unit|part|questions?|q|exercises?|ex|lesson|section|module|week|act|scene|task|set|number|no)\.?$/i;
/** "Essay on September 11" names a topic. */
const TOPIC_NOUN = /(?:^| )(?:essay|report|paper|notes|article|research|documentary)$/i;
/** After these words "today" means the present day: "Why democracy matters today". */
const PRESENT_DAY_CONTEXT = /(?:^| )(?:world|society|life|matters?|relevant|important|still|used)$/i;
/** "A week on Friday" is not the coming Friday. */
const WEEK_COUNT = new RegExp(`(?:^| )${COUNT} weeks?$`, 'i');
/** "Multiply by 1/2" names a fraction. */
const ARITHMETIC_VERB = /\b(?:multipl|divid|divis|scal(?:e|ing)|enlarg|reduc|increas|decreas)/i;

function matchSuffix<Kind>(line: string, patterns: [Kind, RegExp][]): Phrase<Kind> | null {
  for (const [kind, pattern] of patterns) {
    const match = pattern.exec(line);
    const { text, value, weekday } = match?.groups ?? {};
    if (match && text && value) return { kind, before: line.slice(0, match.index), text, value, weekday };
  }
  return null;
}

function isPartOfTitle({ kind, before, text, value }: Phrase<DateKind>): boolean {
  if (value === 'SAT') return before !== before.toUpperCase();
  if (NOUN_OR_WEEKDAY.test(text) || (text === 'Sun' && CAPITALIZED_LAST_WORD.test(before))) return true;
  if (NON_DEADLINE_CONTEXT.test(before) && text === value) return true;
  if (kind === 'weekday') return /^on /i.test(text) && WEEK_COUNT.test(before);
  if (kind === 'relative') return /^today$/i.test(text) && PRESENT_DAY_CONTEXT.test(before);
  if (kind === 'numeric') return /^by /i.test(text) && ARITHMETIC_VERB.test(before);
  if (kind !== 'calendar') return false;
  if (/^the /i.test(text)) return NON_DEADLINE_CONTEXT.test(before);
  if (/^on /i.test(text)) return TOPIC_NOUN.test(before);
  return /^\d+ /.test(text) && NUMBER_LABEL.test(before);
}

export function matchDatePhrase(line: string): Phrase<DateKind> | null {
  const phrase = matchSuffix(line, DATE_PATTERNS);
  return phrase && !isPartOfTitle(phrase) ? phrase : null;
}

export function matchTimePhrase(line: string): Phrase<TimeKind> | null {
  return matchSuffix(line, TIME_PATTERNS);
}

/** Whether the phrase is a time even with no date in front of it. "John 3:16" and "High Noon" are not. */
export function isStandaloneTime({ kind, before, text, value }: Phrase<TimeKind>): boolean {
  const hasLeadingWord = text !== value;
  if (kind === 'meridiem') return hasLeadingWord || !NON_DEADLINE_CONTEXT.test(before);
  if (kind === 'clock') return hasLeadingWord && value.includes(':');
  return kind === 'named' && /^(?:by|due)\b.* (?:noon|midday|midnight)$/i.test(text);
}
