import { memoize } from '../collections';
import type { Subject } from '../schema';
import { foldText } from '../text';
import { ANY_FUNCTION_WORD, createWordPattern, NUMBER_LABEL, WORK_NOUN } from './vocabulary';

/** Letters and digits are separate words, so "cs101" equals "CS 101". "re-read", "you're" and "3.4" are one word. */
const WORD = /(?:\b[a-z]{2}-(?=[a-z]{2}))?[\p{L}\p{M}]+(?:['’](?:re|ll|ve))?\+*|\d\.\d+|\p{N}+/giu;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv'];
const MIN_ABBREVIATION_LENGTH = 3;
const MIN_CONTRACTION_LENGTH = 4;
/** A shorter prefix is too often a word of its own: "germ theory" is not German. */
const MIN_LEADING_PREFIX_LENGTH = 5;

const NUMBER = /^\d+$/;
const WORK_WORD = createWordPattern(`${WORK_NOUN}|${NUMBER_LABEL}|\\d{3,}`);
/** The parts of a name that give its level rather than its field. */
const LEVEL_WORD = createWordPattern(
  `\\d+|[a-z]|ap|ib|i?gcse|level|year|honou?rs|higher|advanced|intro(?:duction)?|to`,
);
/** These name a subject wherever they stand. Any other abbreviation has to stand where a subject would. */
const SUBJECT_WORD = createWordPattern(
  'bio(?:logy)?|chem(?:istry)?|phys(?:ics)?|math(?:s|ematics)?|calc(?:ulus)?|stat(?:s|istics)|algebra|eng(?:lish)?|lit(?:erature)?|hist(?:ory)?|geo(?:g|graphy)?|sci(?:ence)?|psych(?:ology)?|econ(?:omics)?|business|gov',
);

interface Word {
  text: string;
  /** Without case or accents, and with a Roman numeral as digits. */
  key: string;
}

/** A run of words that refers to a subject. `start` and `end` are word indexes. */
interface Mention {
  subject: Subject;
  start: number;
  end: number;
  strength: number;
}

const STRENGTH = { positional: 0, partial: 1, abbreviation: 2, field: 3, fullName: 4 };

function splitWords(text: string): Word[] {
  return (text.match(WORD) ?? []).map((word) => {
    const key = foldText(word);
    return { text: word, key: ROMAN_NUMERALS.includes(key) ? String(ROMAN_NUMERALS.indexOf(key) + 1) : key };
  });
}

/** "chem" for Chemistry, "stats" for Statistics, and "chemistry" for CHEM 101. */
function matchesNameWord(key: string, nameKey: string): boolean {
  if (key === nameKey) return true;
  if (key[0] !== nameKey[0] || Math.min(key.length, nameKey.length) < MIN_ABBREVIATION_LENGTH) return false;
  if (NUMBER.test(key) || ANY_FUNCTION_WORD.test(key)) return false;
  if (key === `${nameKey}s`) return true;
  return (
    nameKey.startsWith(key.replace(/^(.{4})s$/, '$1')) || (key.startsWith(nameKey) && SUBJECT_WORD.test(key))
  );
}

/** Alone, in front of a kind of work ("thermo quiz"), or in a final "for thermo". */
function isSubjectPosition(words: Word[], index: number): boolean {
  const nextWord = words[index + 1];
  if (nextWord) return WORK_WORD.test(nextWord.key);
  return index === 0 || (words[index - 1]?.key === 'for' && words[index]?.key !== 'it');
}

/** The first word of "compsci flowchart", but not of "most of the book". */
function isLeadingLabel(words: Word[], index: number): boolean {
  return index === 0 && !ANY_FUNCTION_WORD.test(words[1]?.key ?? '');
}

/** "anthro field notes", but not "linear search" for Linear Algebra. */
function isLeadingPrefix(words: Word[], index: number, nameKeys: string[]): boolean {
  const isLong = (words[index]?.key.length ?? 0) >= MIN_LEADING_PREFIX_LENGTH;
  const precedesNumber = /^\d/.test(words[index + 1]?.key ?? '');
  return isLeadingLabel(words, index) && (isLong || precedesNumber) && listFieldKeys(nameKeys).length === 1;
}

function listFieldKeys(nameKeys: string[]): string[] {
  return nameKeys.filter((key) => !LEVEL_WORD.test(key));
}

/** How surely `run` names the subject whose words are `nameKeys`. Null if it does not. */
function rateRun(run: Word[], nameKeys: string[], isInPosition: boolean): number | null {
  const phrase = run.map(({ key }) => key).join(' ');
  // IT and RE are also words.
  const isCommonWord = ANY_FUNCTION_WORD.test(phrase) && run[0]?.text !== phrase.toUpperCase();
  if (isCommonWord && !isInPosition) return null;
  if (phrase === nameKeys.join(' '))
    return isCommonWord || WORK_WORD.test(phrase) ? STRENGTH.positional : STRENGTH.fullName;
  const fieldKeys = listFieldKeys(nameKeys);
  if (phrase === fieldKeys.join(' ')) return STRENGTH.field;
  if (phrase === getInitials(nameKeys)) return isCommonWord ? STRENGTH.positional : STRENGTH.abbreviation;

  const contentWords = run.filter(({ key }) => !ANY_FUNCTION_WORD.test(key));
  if (contentWords.every(({ key }) => LEVEL_WORD.test(key) || WORK_WORD.test(key))) return null;
  if (contentWords.length > 1 || contentWords.some(({ key }) => SUBJECT_WORD.test(key)))
    return run.length < fieldKeys.length ? STRENGTH.partial : STRENGTH.abbreviation;
  return isInPosition ? STRENGTH.positional : null;
}

/** "dt" for Design and Technology. Null where the initials would be one letter, or a label such as "ch". */
function getInitials(nameKeys: string[]): string | null {
  const fieldKeys = nameKeys.filter((key) => !ANY_FUNCTION_WORD.test(key) && !LEVEL_WORD.test(key));
  const initials = fieldKeys.map((key) => key[0]).join('');
  return initials.length > 1 && !WORK_WORD.test(initials) ? initials : null;
}

/** Whether `key` concatenates a prefix of each of `nameKeys`, in order. */
function concatenatesPrefixes(key: string, [nameKey, ...otherKeys]: string[]): boolean {
  if (nameKey === undefined) return key === '';
  for (let length = 1; length <= key.length && nameKey.startsWith(key.slice(0, length)); length += 1) {
    if (concatenatesPrefixes(key.slice(length), otherKeys)) return true;
  }
  return false;
}

/** "compsci", "ochem", and "apush" for AP US History. */
function isContraction(key: string, nameKeys: string[]): boolean {
  return key.length >= MIN_CONTRACTION_LENGTH && concatenatesPrefixes(key, nameKeys) && !WORK_WORD.test(key);
}

/** The length of the longest run from `words[start]` that follows consecutive words of the name. */
function measureRun(words: Word[], start: number, nameKeys: string[]): number {
  const lengths = nameKeys.map((_, nameStart) => {
    let length = 0;
    for (const nameKey of nameKeys.slice(nameStart)) {
      if (!matchesNameWord(words[start + length]?.key ?? '', nameKey)) break;
      length += 1;
    }
    return length;
  });
  return Math.max(0, ...lengths);
}

/** "CS 102" is not CS 101. */
function isOtherCourseNumber(key: string, nameKeys: string[]): boolean {
  const courseNumber = nameKeys.find((nameKey) => NUMBER.test(nameKey));
  return NUMBER.test(key) && key.length === courseNumber?.length && key !== courseNumber;
}

const parseSubjectName = memoize<Subject, { nameKeys: string[]; initials: string | null }>(({ name }) => {
  const nameKeys = splitWords(name).map(({ key }) => key);
  return { nameKeys, initials: getInitials(nameKeys) };
}, new WeakMap());

function findMentions(words: Word[], subject: Subject): Mention[] {
  const { nameKeys, initials } = parseSubjectName(subject);
  return words.flatMap(({ key }, start) => {
    const end = start + (key === initials ? 1 : measureRun(words, start, nameKeys));
    if (end === start) {
      const isContracted =
        isContraction(key, nameKeys) && (isSubjectPosition(words, start) || isLeadingLabel(words, start));
      return isContracted ? [{ subject, start, end: start + 1, strength: STRENGTH.positional }] : [];
    }
    const run = words.slice(start, end);
    const hasCourseNumber = run.some((word) => NUMBER.test(word.key));
    if (!hasCourseNumber && isOtherCourseNumber(words[end]?.key ?? '', nameKeys)) return [];
    const isInPosition = isSubjectPosition(words, end - 1) || isLeadingPrefix(words, start, nameKeys);
    const strength = rateRun(run, nameKeys, isInPosition);
    return strength === null ? [] : [{ subject, start, end, strength }];
  });
}

/** "Art History" outranks the "Art" inside it, and a full name outranks a later abbreviation. */
function outranksMention(best: Mention, other: Mention): boolean {
  if (best.subject === other.subject) return true;
  const isInside = other.start >= best.start && other.end <= best.end;
  if (isInside) return other.end - other.start < best.end - best.start || other.strength < best.strength;
  return best.strength >= STRENGTH.field && other.strength < STRENGTH.field && other.start > best.start;
}

/** The one subject that `text` names, in full or abbreviated. Two unrelated subjects are ambiguous. */
export function matchSubject(text: string, subjects: Subject[]): Subject | undefined {
  const words = splitWords(text);
  const allMentions = subjects.flatMap((subject) => findMentions(words, subject));
  const strongMentions = allMentions.filter(({ strength }) => strength > STRENGTH.positional);
  const [best, ...others] = (strongMentions.length > 0 ? strongMentions : allMentions).sort(
    (first, second) =>
      second.end - second.start - (first.end - first.start) || second.strength - first.strength,
  );
  return best && others.every((other) => outranksMention(best, other)) ? best.subject : undefined;
}
