import { inferAssignmentType } from '../assignments/inferType';
import { NUMBER_WORDS } from '../parsing/vocabulary';

/** What a word says about the date beside it. `notDue` is a date of release, marking or late submission. */
export type Marker = 'due' | 'notDue' | 'moved';

export const DUE_WORDS =
  'due(?: dates?| in)?(?! to\\b)|deadlines?|(?:(?:hand|turn)(?:ed)?[- ]?in|submit(?:ted)?)(?! [a-z])|closes';
export const NOT_DUE_WORDS =
  '(?:handed |goes )?out|assigned|released?(?: date)?|posted|published|issued|distributed|(?:not )?available(?: from| until)?|open(?:s|ed)?|starts?|begins?|returned|(?:graded|marked)(?!\\))|updated|edited|modified|generated|sent|(?<=^|[:,(-] ?|\\d )set|late (?:due date|deadline)';
export const MOVED_WORDS = '(?:extended|moved|postponed|rescheduled|pushed back)(?: to| until)?|now due';

const WORK_NOUNS =
  'homework|hwk?|assignment|assessment|coursework|problem set|p?set|ps|(?:work)?sheet|exercise|essay|paper|report|project|proposal|draft|outline|bibliography|presentation|poster|portfolio|reflection|response|journal|discussion|critique|lab|milestone|checkpoint|deliverable|submission|task|write-?up';
const WORK = new RegExp(
  `\\b(?:${WORK_NOUNS})(?![a-z])|^(?:read|write|finish|complete|learn|bring|submit)\\b`,
  'i',
);
const NUMBERED_WORK = new RegExp(`\\b(?:${WORK_NOUNS})[ #-]{0,2}\\d`, 'i');
const WORK_HEADING = new RegExp(
  `\\b(?:(?:${WORK_NOUNS}|deadline|due date|exam|test)s|quizzes)\\b|\\b(?:home|course)work$|\\b(?:${WORK_NOUNS}|exam|test) (?:timetable|timeline|schedule|dates)\\b`,
  'i',
);
const EXAM_PREPARATION =
  /\b(?:review|revision|revise|prep|prepare|preparation|practice|study|solutions?|results?|grades?(?! \d)|week(?! \d)|period(?! \d)|discussion|recap|recess|break|no)\b/i;
const DENIAL =
  /\bno (?:\w+ )?(?:class|lecture|lesson|school|lab|section|reading|homework|hw|quiz|assignment)|\b(?:cancell?ed|nothing|(?:is|are|will|has|have) ?n[o'’]t)\b|\b(?:notification|withdraw(?:al)?|add[/-]drop|drop[/-]add)\b|^(?:late(?: work| submission|$)|(?:feedback|results|grades|marks|solutions?)$)/i;
const EVENT =
  /\b(?:holidays?|break|recess|vacation|half[- ]term|thanksgiving|office hours|reading week|(?:first|last) day|trip|(?:term|semester|classes) ends?)\b|^(?:guest )?lecture\b/i;
const WORK_IN_PROGRESS = /^(?:start|begin|continue|work(?:ing)? on|intro(?:duce|duction)?|discuss)\b/i;
const SUBMISSION_REQUEST = /^(?:submit|upload|(?:hand|turn) in) /i;
const SESSION_LABEL = `\\[?(?:week|wk|lec(?:ture)?|lesson|class|session|day|unit|module)\\.? ?(?:#?\\d+|of|${NUMBER_WORDS.join('|')}|\\w+teen)\\b\\]?`;
const LEADING_SESSION_LABEL = new RegExp(`^${SESSION_LABEL}`, 'i');
/** These refer to a title that came earlier. */
const REFERENCE = 'it|they|this|these|which|th(?:e|is) (?:assignment|homework|problem set|task|work)';
/** The links and buttons that a page copies with its text. */
const CONTROL_LABEL =
  '\\[?(?:(?:\\w+ )?links?|pdf|html|slides|download|view|(?:add|edit|view) submission|attempt quiz(?: now)?|mark as done|go to activity|course event)\\]?';
const NON_TITLE = new RegExp(
  `^(?:${SESSION_LABEL}|${REFERENCE}|${CONTROL_LABEL}|\\([^()]*\\)|[mtwrf]|tu|th|n/?a|none|tb[acd]|(?:in|before|during|prior to)[ -]class|[\\d\\s./-]*(?:pts|points|marks))$`,
  'i',
);
const UNDECIDED_DATE = /\b(?:tb[acd]|to be (?:announced|confirmed|determined)|no due date)\b/i;
const GENERAL_RULE = /\b(?:all|every\w*|each|always|usually|unless|weekly)\b/i;
/** A section of a textbook and its problems: "2.4 1, 5, 9". */
const PROBLEM_LIST = /^§? ?\d+\.\d+[ :#]+\d+[,-]/;
const SENTENCE_WORD = /\b(?:[Ww]ill|should|must|can|may|is|are|was|were|has|have|[Ii]f) [a-z]/;
const BRACKETS = / \([^()]*\)/g;
const PART_SEPARATOR = /: |[()]| [–—-]+ /;
const MODIFIER = / (?:on|over|about|covering|for|to|from|with|before|after) .*/;
const MAX_LABEL_WORDS = 9;
const MAX_HEADING_WORDS = 6;

/** Whether `text` can name a piece of work. "Week 3", "20%" and "in class" cannot. */
export function isTitle(text: string): boolean {
  return /\p{L}/u.test(text) ? !NON_TITLE.test(text) : PROBLEM_LIST.test(text);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function isSentence(text: string): boolean {
  return SENTENCE_WORD.test(text.replace(BRACKETS, ''));
}

export function isProse(text: string): boolean {
  return countWords(text.replace(BRACKETS, '')) > MAX_LABEL_WORDS || isSentence(text);
}

/** Each part of `title` without its modifiers: "Week 5" and "Quiz 2" in "Week 5: Quiz 2 on homework 3". */
function listHeadPhrases(title: string): string[] {
  return title.split(PART_SEPARATOR).map((part) => part.replace(MODIFIER, ''));
}

/** Whether `text` is an exam or a test, rather than something about one, such as "Notes for the quiz". */
export function namesExam(text: string): boolean {
  if (isSentence(text) || EXAM_PREPARATION.test(text.replace(MODIFIER, '').replace(/\(.*/, ''))) return false;
  return listHeadPhrases(text).some((phrase) => {
    const type = inferAssignmentType(phrase.replace(/examination/i, 'exam'));
    return (type === 'exam' || type === 'assessment') && !isProse(phrase);
  });
}

export function namesWork(text: string): boolean {
  return WORK.test(text) || PROBLEM_LIST.test(text) || namesExam(text);
}

export function namesNumberedWork(text: string): boolean {
  return NUMBERED_WORK.test(text);
}

/** Whether `text` names a kind of work, as the heading "Lab reports" does. */
export function isWorkHeading(text: string): boolean {
  const [phrase = ''] = listHeadPhrases(text);
  return WORK_HEADING.test(phrase.trim()) && countWords(phrase) <= MAX_HEADING_WORDS;
}

/** Whether `text` says that nothing is handed in, even beside a due word: "No homework", "Feedback". */
export function deniesWork(text: string): boolean {
  return DENIAL.test(text);
}

/** Whether `text` is about work that is due on a later day: "Start essay 2". */
export function isWorkInProgress(text: string): boolean {
  return WORK_IN_PROGRESS.test(text) && namesNumberedWork(text);
}

export function requestsSubmission(text: string): boolean {
  return SUBMISSION_REQUEST.test(text);
}

export function namesEvent(text: string): boolean {
  return EVENT.test(text);
}

export function startsWithSessionLabel(text: string): boolean {
  return LEADING_SESSION_LABEL.test(text);
}

export function startsWithWeekNumber(text: string): boolean {
  return /^week \d/i.test(text);
}

export function hasUndecidedDate(text: string): boolean {
  return UNDECIDED_DATE.test(text);
}

/** Whether `text` is about work in general, as in "Everything is due at 2pm". */
export function isGeneralRule(text: string): boolean {
  return GENERAL_RULE.test(text);
}
