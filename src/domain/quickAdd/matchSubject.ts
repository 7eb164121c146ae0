import type { Subject } from '../schema';
import { foldText } from '../text';

const NON_WORD_CHARACTERS = /[^\p{L}\p{M}\p{N}+]+/gu;

/** Folded words with a space on both sides, so that `includes` matches whole words only. */
function toPaddedWords(text: string): string {
  return ` ${foldText(text).replace(NON_WORD_CHARACTERS, ' ').trim()} `;
}

function toTagKey(text: string): string {
  return foldText(text).replace(NON_WORD_CHARACTERS, '');
}

/** The subject that a word such as `#eng` names exactly, or else is the only one to start with. */
export function findSubjectByTag(word: string, subjects: Subject[]): Subject | undefined {
  // "#3" is a question number.
  if (!/^#.*\p{L}/u.test(word)) return undefined;
  const key = toTagKey(word);
  const candidates = subjects.filter((subject) => toTagKey(subject.name).startsWith(key));
  return candidates.length === 1
    ? candidates[0]
    : candidates.find((subject) => toTagKey(subject.name) === key);
}

/** The one subject named in `title`. "Art History" wins over "Art"; two unrelated names are ambiguous. */
export function findSubjectInTitle(title: string, subjects: Subject[]): Subject | undefined {
  const titleWords = toPaddedWords(title);
  const [longest, ...others] = subjects
    .map((subject) => ({ subject, words: toPaddedWords(subject.name) }))
    .filter(({ words }) => words.trim() !== '' && titleWords.includes(words))
    .sort((first, second) => second.words.length - first.words.length);
  return longest && others.every(({ words }) => longest.words.includes(words) && words !== longest.words)
    ? longest.subject
    : undefined;
}
