import { collapseWhitespace, truncateText } from '../text';
import { DUE_WORDS, MOVED_WORDS, NOT_DUE_WORDS } from './vocabulary';

const MARKER_WORDS = `(?:${MOVED_WORDS}|${NOT_DUE_WORDS}|${DUE_WORDS})`;
const PUNCTUATION = '[ ,.:;!@=>|/&–—→-]';
const LEADING_FILLER = new RegExp(
  `^(?:${PUNCTUATION}|[)\\]]|${MARKER_WORDS} ?[:–-]|(?:the )?(?:${DUE_WORDS})(?: for)?\\b|(?:date|when|name|title|status):|` +
    `(?:and|also|additionally|then|please|(?:just )?(?:a )?(?:quick )?reminder|remember|note(?=:| that)|don['’]t forget)\\b(?: that| to\\b)?|` +
    `(?:we|you)(?: will|['’]ll)? (?:also )?(?:have|take)(?: an?| the| our)? |there(?: is| will be)(?: an?)? |(?:your|our) )+`,
  'i',
);
const TRAILING_FILLER = new RegExp(
  `(?:${PUNCTUATION}|[([]\\W*|(?:^| |\\()(?:${MARKER_WORDS}\\)?|is|are|was|has been|(?:will|must|should|(?:needs?|has|have|is|are) to) be(?: completed| finished| done| uploaded)?|now|and|no later than|on|by|at|for|from|(?:in|before)[ -]class|scheduled|held|given|(?:will take|takes) place|(?<=- )time|week (?:of|beginning|commencing|starting)|w/[cb]))$`,
  'i',
);
const FILE_EXTENSION = /\.(?:pdf|docx?|zip)$/i;
const UNCLOSED_BRACKET = /\([^()]+$/;
/** What is left of "(all at 4pm)" without its time. */
const EMPTY_BRACKETS = /\((?:all)?[ –-]*\)/g;
/** Well above a stored title's limit. One title can be examined once for each of thousands of dates. */
const MAX_LENGTH = 2000;
/** Filler is looked for in this many characters at the end, which keeps the time linear. */
const TAIL_LENGTH = 30;

function removeTrailingFiller(text: string): string {
  const matchFiller = (end: number): string | undefined =>
    TRAILING_FILLER.exec(text.slice(Math.max(0, end - TAIL_LENGTH), end))?.[0];
  let end = text.length;
  for (let filler = matchFiller(end); filler; filler = matchFiller(end)) end -= filler.length;
  return truncateText(text.slice(0, end), MAX_LENGTH);
}

/** Removes the words and punctuation that join a title to its date: "Your essay is due on" gives "Essay". */
export function cleanTitle(text: string): string {
  const words = collapseWhitespace(text.replace(EMPTY_BRACKETS, '').replace(/ (?:is )?due(?= \()/i, ''));
  const filler = LEADING_FILLER.exec(words)?.[0] ?? '';
  const title = removeTrailingFiller(words.slice(filler.length))
    .replace(FILE_EXTENSION, '')
    .replace(UNCLOSED_BRACKET, '$&)');
  return /[a-z] $/i.test(filler) ? title.charAt(0).toUpperCase() + title.slice(1) : title;
}

/** Removes the punctuation and brackets around a remark. */
export function cleanRemark(text: string): string {
  const remark = collapseWhitespace(text)
    .replace(EMPTY_BRACKETS, '')
    .replace(/^[ ,.:;!)\]–—-]*(?:and$)?/, '')
    .trim();
  return /^\(?([^()]*)\)\.?$/.exec(remark)?.[1] ?? remark;
}
