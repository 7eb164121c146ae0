import type { Subject } from '../schema';
import { matchSubject } from './matchSubject';
import { createWordPattern, NUMBER_LABEL, WORK_NOUN } from './vocabulary';

const WORK_WORD = createWordPattern(`${WORK_NOUN}|${NUMBER_LABEL}|.*\\d.*`);

/** Empty if punctuation or the start of the text comes first. */
export function getPreviousWord(before: string): string {
  return /([\p{L}\p{N}&/]+) $/u.exec(before)?.[1] ?? '';
}

/** Empty if punctuation or the end of the text comes first. */
export function getNextWord(after: string): string {
  return /^ ([\p{L}\p{N}]+)/u.exec(after)?.[1] ?? '';
}

/** A kind of work, a subject or a number. None of them forms a name with a date or time beside it. */
export function isWorkWord(word: string, subjects: Subject[]): boolean {
  return WORK_WORD.test(word) || matchSubject(word, subjects) !== undefined;
}
