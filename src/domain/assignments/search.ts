import { memoize } from '../collections';
import type { Assignment } from '../schema';
import { foldText } from '../text';

const APOSTROPHES = /['‘’ʼ`´]/g;
const DASHES = /[‐‑–—]/g;
const WORD_SEPARATORS = /[\s,·]+/;

/** The localised text that a row shows beside its title. */
export interface RowLabels {
  getSubjectName(assignment: Assignment): string;
  /** The type and the parts of the deadline. */
  listDetails(assignment: Assignment): string[];
}

function normalizeText(text: string): string {
  return foldText(text.replace(APOSTROPHES, '').replace(DASHES, '-'));
}

const getSearchText = memoize<Assignment, string>(
  ({ title, notes, steps = [] }) =>
    normalizeText([title, notes, ...steps.map((step) => step.title)].join('\n')),
  new WeakMap(),
);

/** Normalises each row's text ahead of the first keystroke. */
export function indexForSearch(assignments: Assignment[]): void {
  for (const assignment of assignments) getSearchText(assignment);
}

function splitWords(text: string): string[] {
  return normalizeText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Stricter than a substring, so that "work" skips Homework and "page 1" skips the 10th to the 19th. */
function matchesDetailWord(term: string, word: string): boolean {
  return word === term || (word.startsWith(term) && !/^\d+$/.test(term));
}

/** Every word of `query` must occur in the title, notes, steps or subject name, or start one of the details. */
export function searchAssignments(assignments: Assignment[], query: string, labels: RowLabels): Assignment[] {
  const terms = splitWords(query);
  if (terms.length === 0) return assignments;
  const splitDetail = memoize(splitWords);
  const normalizeName = memoize(normalizeText);

  function matchesDetails(assignment: Assignment, term: string): boolean {
    return labels
      .listDetails(assignment)
      .some((detail) => splitDetail(detail).some((word) => matchesDetailWord(term, word)));
  }

  function matchesTerm(assignment: Assignment, term: string): boolean {
    return (
      getSearchText(assignment).includes(term) ||
      normalizeName(labels.getSubjectName(assignment)).includes(term) ||
      matchesDetails(assignment, term)
    );
  }

  return assignments.filter((assignment) => terms.every((term) => matchesTerm(assignment, term)));
}
