import type { Subject } from '../schema';
import { foldText } from '../text';

function toTagKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{M}\p{N}+]+/gu, '');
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
