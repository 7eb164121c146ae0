import { collapseWhitespace } from '../text';
import { DUE_WORDS, MOVED_WORDS, NOT_DUE_WORDS } from './vocabulary';

const MARKER_WORDS = `(?:${MOVED_WORDS}|${NOT_DUE_WORDS}|${DUE_WORDS})`;
const PUNCTUATION = '[ ,.:;!@=>|/&–—→-]';
const LEADING_FILLER = new RegExp(
  `^(?:${PUNCTUATION}|[)\\]]|${MARKER_WORDS} ?[:–-]|(?:${DUE_WORDS})(?: for)?\\b|(?:date|when):|` +
    `(?:and|also|please|(?:just )?(?:a )?(?:quick )?reminder|remember|note|don['’]t forget)\\b(?: that| to\\b)?|` +
    `(?:we|you)(?: will|['’]ll)? (?:also )?(?:have|take)(?: an?| the| our)? |there(?: is| will be)(?: an?)? |(?:your|our) )+`,
  'i',
);
const TRAILING_FILLER = new RegExp(
  `(?:${PUNCTUATION}|[([]\\W*|(?:^| |\\()(?:${MARKER_WORDS}\\)?|is|are|was|has been|(?:will|must|should) be|now|on|by|at|for|from|(?:in|before) class|scheduled|held))$`,
  'i',
);
/** Filler is looked for in this many characters at the end, which keeps the time linear. */
const TAIL_LENGTH = 30;

/** Removes the words and punctuation that join a title to its date: "Your essay is due on" gives "essay". */
export function cleanTitle(text: string): string {
  const title = collapseWhitespace(text).replace(LEADING_FILLER, '');
  let end = title.length;
  for (;;) {
    const filler = TRAILING_FILLER.exec(title.slice(Math.max(0, end - TAIL_LENGTH), end));
    if (!filler) return title.slice(0, end);
    end -= filler[0].length;
  }
}

/** Removes the punctuation and brackets around a remark. */
export function cleanRemark(text: string): string {
  const remark = collapseWhitespace(text)
    .replace(/\( ?\)/g, '')
    .replace(/^[ ,.:;!)\]–—-]+/, '')
    .trim();
  return /^\(?([^()]*)\)\.?$/.exec(remark)?.[1] ?? remark;
}
