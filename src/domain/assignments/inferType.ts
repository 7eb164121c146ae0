import { NUMBER_LABEL, WORK_NOUN } from '../parsing/vocabulary';
import type { AssignmentType } from '../schema';

// "Past exam paper" and "quiz corrections" are work about an exam or a quiz, not the event itself.
const NOT_AFTER_MODIFIER = '(?<!\\b(?:past|practice|sample) )';
const NOT_BEFORE_MATERIAL =
  '(?!(?: exam)?[ -](?:questions?|qs|papers?(?! \\d)|practice|prep|revision|review|corrections?|style|technique|study|notes|(?:work)?sheet)\\b)';
/** "final" and "mock" are adjectives unless the noun phrase ends with them: "final draft", "mock trial". */
const FINAL_OR_MOCK = `(?<!\\b${WORK_NOUN}\\W{1,3})(?:final|mock)(?=$|[,:;.)]| [^a-z]| (?:on|in|at|for|paper \\d|(?:${NUMBER_LABEL}) ?\\d+)\\b)`;
/** "test" is also a verb and an adjective: "test the circuit", "test tubes". */
const TEST =
  '(?:^test(?=$|:| [^a-z]| (?:on|for|in)\\b)|(?<!^|\\w-|\\b(?:to|and) )test(?! (?:the|an?|my|your|our|it|out|if|\\w+self|tubes?|cases?|plan|results?|data)\\b))';

function createEventPattern(source: string): RegExp {
  return new RegExp(`\\b${NOT_AFTER_MODIFIER}(?:${source})(?![a-z])${NOT_BEFORE_MATERIAL}`, 'i');
}

const TYPE_PATTERNS: [AssignmentType, RegExp][] = [
  ['homework', /\b(?:homework|hwk?|h\/w)(?![a-z])/i],
  [
    'exam',
    createEventPattern(`exams?|(?:mid-?terms?|finals|mocks)(?! (?:essay|project|report))|${FINAL_OR_MOCK}`),
  ],
  ['assessment', createEventPattern(`quiz|assessment|${TEST}`)],
  ['assignment', /\bassignment(?![a-z])/i],
];

const MULTI_DAY_WORK =
  /\b(?:essay|project|coursework|presentation|report|portfolio|dissertation|thesis|(?:research|term) paper)s?\b/i;

export function inferAssignmentType(title: string): AssignmentType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? null;
}

/** For a title that names no type. Work that takes several days is an assignment, which gets advance notice. */
export function getDefaultType(title: string): AssignmentType {
  return MULTI_DAY_WORK.test(title) ? 'assignment' : 'homework';
}
