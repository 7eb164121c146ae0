import { inferAssignmentType } from '../assignments/inferType';

/** What a word says about the date beside it. `notDue` is a date of release, marking or late submission. */
export type Marker = 'due' | 'notDue' | 'moved';

export const DUE_WORDS =
  'due(?: dates?| in)?(?! to\\b)|deadlines?|(?:(?:hand|turn)(?:ed)?[- ]?in|submit(?:ted)?)(?! [a-z])|closes';
export const NOT_DUE_WORDS =
  '(?:handed |goes )?out|assigned|released?(?: date)?|posted|published|issued|distributed|available(?: from| until)?|opens?|starts?|begins?|returned|updated|edited|modified|generated|sent|(?<=^|[:,(-] ?|\\d )set|late (?:due date|deadline)';
export const MOVED_WORDS = '(?:extended|moved|postponed|rescheduled|pushed back)(?: to| until)?|now due';

const WORK_NOUNS =
  'homework|hwk?|assignment|assessment|coursework|problem set|p?set|ps|(?:work)?sheet|exercise|essay|paper|report|project|proposal|draft|outline|bibliography|presentation|poster|portfolio|reflection|response|journal|discussion|critique|lab|milestone|checkpoint|deliverable|submission|task|write-?up';
const WORK = new RegExp(
  `\\b(?:${WORK_NOUNS})(?![a-z])|^(?:read|write|finish|complete|learn|bring|submit)\\b`,
  'i',
);
const NUMBERED_WORK = new RegExp(`\\b(?:${WORK_NOUNS})[ #-]{0,2}\\d`, 'i');
const WORK_HEADING = new RegExp(
  `\\b(?:(?:${WORK_NOUNS}|deadline|due date|exam|test)s|quizzes)\\b|\\b(?:home|course)work$`,
  'i',
);
const EXAM_PREPARATION =
  /\b(?:review|revision|revise|prep|prepare|preparation|practice|study|solutions?|results?|grades?|week(?! \d)|period(?! \d)|discussion|recap|no)\b/i;
const DENIAL =
  /\bno (?:\w+ )?(?:class|lecture|lesson|school|lab|section|homework|hw|quiz|assignment)|\b(?:cancell?ed|nothing)\b|\bnotification\b|^(?:late(?: work| submission|$)|(?:feedback|results|grades|marks|solutions?)$)/i;
const EVENT =
  /\b(?:holidays?|break|recess|vacation|half[- ]term|thanksgiving|office hours|reading week|(?:first|last) day|trip|(?:term|semester|classes) ends?)\b|^(?:guest )?lecture\b/i;
const SESSION_LABEL =
  '\\[?(?:week|wk|lec(?:ture)?|lesson|class|session|day|unit|module)\\.? ?(?:#?\\d+|of|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen)\\b\\]?';
const LEADING_SESSION_LABEL = new RegExp(`^${SESSION_LABEL}`, 'i');
const NON_TITLE = new RegExp(
  `^(?:${SESSION_LABEL}|[mtwrf]|tu|th|it|they|this|these|which|n/a|none|links?|pdf|(?:in|before) class|[\\d\\s./-]*(?:pts|points|marks))$`,
  'i',
);
const UNDECIDED_DATE = /\b(?:tb[acd]|to be (?:announced|confirmed|determined)|no due date)\b/i;
const GENERAL_RULE = /\b(?:all|every\w*|each|always|usually|unless|weekly)\b/i;
const MAX_LABEL_WORDS = 9;

/** Whether `text` can name a piece of work. "Week 3", "20%" and "in class" cannot. */
export function isTitle(text: string): boolean {
  return /\p{L}/u.test(text) && !NON_TITLE.test(text);
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function isProse(text: string): boolean {
  return countWords(text.replace(/ \([^()]*\)/g, '')) > MAX_LABEL_WORDS;
}

export function namesExam(text: string): boolean {
  const type = inferAssignmentType(text.replace(/examination/i, 'exam'));
  return (type === 'exam' || type === 'assessment') && !EXAM_PREPARATION.test(text);
}

export function namesWork(text: string): boolean {
  return WORK.test(text) || namesExam(text);
}

export function namesNumberedWork(text: string): boolean {
  return NUMBERED_WORK.test(text);
}

/** Whether `text` names a kind of work, as the heading "Lab reports" does. */
export function isWorkHeading(text: string): boolean {
  return WORK_HEADING.test(text);
}

/** Whether `text` says that nothing is handed in, even beside a due word: "No homework", "Feedback". */
export function deniesWork(text: string): boolean {
  return DENIAL.test(text);
}

export function namesEvent(text: string): boolean {
  return EVENT.test(text);
}

export function startsWithSessionLabel(text: string): boolean {
  return LEADING_SESSION_LABEL.test(text);
}

export function hasUndecidedDate(text: string): boolean {
  return UNDECIDED_DATE.test(text);
}

/** Whether `text` is about work in general, as in "Everything is due at 2pm". */
export function isGeneralRule(text: string): boolean {
  return GENERAL_RULE.test(text);
}
