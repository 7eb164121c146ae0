import { MONTH, WEEKDAY } from '../parsing/vocabulary';

const LINE_BREAK = /\r\n|[\n\r\v\f\u2028\u2029]/;
const QUOTED_CELL = /(?<=^|\t)"[^"\t]*"(?=\t|$)/gm;
const SHORT_WEEKDAY = '(?:[mtwrf]|mo|tu|we|th|fr|sa|su)';
/** Spellings that the date finder does not take apart: "Th 3/18", "2027-03-16T17:00", "18th & 25th April", "May 20/27", "June 25-July 1". */
const DATE_REWRITES: [RegExp, string][] = [
  [
    new RegExp(
      `(?<=^|[\\t(]|[|:,-] |due | on )${SHORT_WEEKDAY}[.,]? (?=${MONTH}\\.? \\d|\\d\\d?(?:/\\d| ${MONTH}))`,
      'gim',
    ),
    '',
  ],
  [/(?<=\d-\d\d)T(?=\d\d:)/g, ' '],
  [/(?<=\d(?:st|nd|rd|th)) & /g, ' and '],
  [new RegExp(`\\b(${MONTH}\\.? \\d\\d?(?:st|nd|rd|th)?)/(?=\\d\\d?(?!\\d))`, 'gi'), '$1 and '],
  [new RegExp(`\\b(${MONTH}\\.? \\d\\d?(?:st|nd|rd|th)?)-(?=${MONTH})`, 'gi'), '$1 - '],
];
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
/** What a chat app puts in front of each copied message: "[10/03/2027, 15:02] Name: ". */
const CHAT_PREFIX = /^\[[\d/.:, \u202fapm]{10,30}\] [^:\n]{1,40}: /gim;
/** Moodle's timeline has a line each for the time, the name, and "Assignment is due · History". */
const MOODLE_ITEM =
  /^(\d\d?:\d\d(?: [AP]M)?)\r?\n(?:Activity event\r?\n)?(.+)\r?\n[\w ]+ (is due|closes|opens) · /gm;
/** Canvas's course summary puts the kind of work in front of each name: "Quiz Quiz 1". */
const CANVAS_KIND = /(?<=^|\t)(?:Assignment|Quiz|Discussion Topic) (?=[A-Z]\w[^\t\n]*\tdue by \d)/gm;
/** A word processor copies a tab or spaces after a list's number or bullet, which is no column. */
const LIST_MARKER = /^(?:\d\d?[.)]|[•·])(?:\t| {2,12})(?=[^\t\n]+$)/gm;
/** Teams has the date above a day's work, and "Due at 23:59" below each name. */
const DUE_TIME_LINE = /\r?\n(due (?:at |by )?\d\d?:\d\d(?:\s?[ap]m)?)$/gim;
/** In the heading "Homework due Friday:", the work is named by the lines below. */
const DUE_HEADING_LABEL = /^(?:homework|hw|work|assignments|tasks|readings?) (?=due .{1,40}: ?$)/gim;
const MONTH_HEADING = new RegExp(`^[#* ]{0,8}(${MONTH})(?: \\d{4})?[:*\\s]*$`, 'i');
const MONTH_OR_NUMERIC_DATE = new RegExp(`\\b${MONTH}\\b|\\d/\\d`, 'i');
const LEADING_DAY = new RegExp(`^\\W{0,4}(?:${WEEKDAY},? )?\\d\\d?(?:st|nd|rd|th)?(?=[:\\s])`, 'i');

/** Below the heading "March", "16 Essay" becomes "16 March Essay". */
function applyMonthHeadings(lines: string[]): string[] {
  let month: string | undefined;
  return lines.map((line) => {
    if (MONTH_OR_NUMERIC_DATE.test(line)) month = MONTH_HEADING.exec(line)?.[1];
    return month ? line.replace(LEADING_DAY, `$& ${month}`) : line;
  });
}

/** The lines of `text`, with their dates as the finder expects them. A spreadsheet's quoted cell stays on one line. */
export function normalizeLines(text: string): string[] {
  const plainText = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CHAT_PREFIX, '')
    .replace(CANVAS_KIND, '')
    .replace(MOODLE_ITEM, '$2 $3 $1\n')
    .replace(LIST_MARKER, '')
    .replace(DUE_TIME_LINE, ' $1')
    .replace(DUE_HEADING_LABEL, '')
    .replace(QUOTED_CELL, (cell) => cell.split(LINE_BREAK).join('; '));
  const rewrittenText = DATE_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
  return applyMonthHeadings(rewrittenText.split(LINE_BREAK));
}
