import type { AssignmentType } from '../schema';

const TYPE_KEYWORDS: [AssignmentType, RegExp][] = [
  ['homework', /\b(?:homework|hw)\b/i],
  ['exam', /\b(?:exams?|midterms?|finals)\b/i],
  // "test" is also a verb and an adjective: "test the circuit", "test tubes".
  ['assessment', /\b(?:quiz|assessment|test(?=$|:| on\b| \d))/i],
  ['assignment', /\bassignment\b/i],
];

export function inferAssignmentType(title: string): AssignmentType | null {
  return TYPE_KEYWORDS.find(([, pattern]) => pattern.test(title))?.[0] ?? null;
}
