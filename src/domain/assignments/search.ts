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

/** Fills the caches of a search ahead of its first keystroke. */
export function prepareSearch(assignments: Assignment[], labels: RowLabels): void {
  for (const assignment of assignments) {
    getSearchText(assignment);
    labels.listDetails(assignment);
  }
}

function splitWords(text: string): string[] {
  return normalizeText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** Stricter than a substring, so that "work" skips Homework and "page 1" skips the 10th to the 19th. */
function matchesDetailWord(term: string, word: string): boolean {
  return word === term || (word.startsWith(term) && !/^\d+$/.test(term));
}

/** Returns a predicate for one search term. Rows share their labels, so each label is tested once. */
function matchTerm(term: string, labels: RowLabels): (assignment: Assignment) => boolean {
  const matchesName = memoize((name: string) => normalizeText(name).includes(term));
  const matchesDetail = memoize((detail: string) =>
    splitWords(detail).some((word) => matchesDetailWord(term, word)),
  );
  return (assignment) =>
    getSearchText(assignment).includes(term) ||
    matchesName(labels.getSubjectName(assignment)) ||
    labels.listDetails(assignment).some(matchesDetail);
}

/** Every word of `query` must occur in the title, notes, steps or subject name, or start one of the details. */
export function searchAssignments(assignments: Assignment[], query: string, labels: RowLabels): Assignment[] {
  return splitWords(query).reduce((matches, term) => matches.filter(matchTerm(term, labels)), assignments);
}
