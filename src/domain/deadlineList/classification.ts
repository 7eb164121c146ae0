import { groupBy } from '../collections';
import { type Candidate, getMarker } from './candidates';
import type { Entry } from './entries';
import { hasFullDate, hasTitle, isDateLed, listClauses } from './rows';
import {
  deniesWork,
  isGeneralRule,
  isProse,
  isWorkHeading,
  namesEvent,
  namesExam,
  namesNumberedWork,
  namesWork,
  startsWithSessionLabel,
} from './vocabulary';

/** What a candidate's own row says about it. */
type Kind = 'due' | 'exam' | 'work' | 'event' | 'unknown';

interface ClassifiedCandidate {
  candidate: Candidate;
  kind: Kind;
  /** Whether it has the date that leads its row, as in a timetable. */
  hasRowDate: boolean;
}

/** With more full dates than this, the text is a syllabus, where "Friday" is not the coming Friday. */
const MAX_MESSAGE_DATE_COUNT = 10;
/** A list of work can have a few titles such as "Volcanoes". More of them are lessons. */
const MAX_UNNAMED_WORK_COUNT = 3;
const WEEK_DATE = /\b(?:week (?:of|beginning|commencing|starting)|w\/[cb])\b/i;

function isInWorkSection({ columns, heading }: Entry): boolean {
  const roles = columns?.map(({ role }) => role) ?? [];
  return !roles.includes('topic') && (roles.includes('work') || isWorkHeading(heading?.text ?? ''));
}

function getKind({ titleClause, dateClause, parentClause, entry }: Candidate, hasDueCell: boolean): Kind {
  const { title = '', marker, column } = titleClause ?? {};
  if (deniesWork(title) || (namesEvent(title) && !marker && !namesWork(title))) return 'event';
  if (hasDueCell || getMarker(dateClause) || (titleClause && getMarker(titleClause) === 'due')) return 'due';
  if (marker === 'notDue') return 'unknown';
  if (namesExam(title)) return 'exam';
  if (column?.role === 'topic') return 'unknown';
  if (column?.role === 'work' || namesWork(title) || namesWork(parentClause?.title ?? '')) return 'work';
  return isInWorkSection(entry) && !startsWithSessionLabel(title) ? 'work' : 'unknown';
}

function classifyEntry([entry, candidates]: [Entry, Candidate[]]): ClassifiedCandidate[] {
  const hasDueCell = listClauses(entry).some(
    (clause) => clause.marker === 'due' && !clause.group && !hasTitle(clause),
  );
  const isEntryDateLed = isDateLed(entry);
  return candidates.map((candidate) => ({
    candidate,
    kind: getKind(candidate, hasDueCell),
    hasRowDate: isEntryDateLed && candidate.dateClause.isDateFirst && !getMarker(candidate.dateClause),
  }));
}

/** A date for a whole week does not say on which day the work is due. */
function hasExactDate({ candidate, kind, hasRowDate }: ClassifiedCandidate, isSyllabus: boolean): boolean {
  const { dateClause, titleClause, referenceClause } = candidate;
  const { group, column, text } = dateClause;
  if (!hasFullDate(dateClause)) return !isGeneralRule(text) && (referenceClause !== undefined || !isSyllabus);
  if (titleClause?.column?.weekday !== undefined) return true;
  if (WEEK_DATE.test(text) || column?.role === 'week') return false;
  return !(group?.isRange && (hasRowDate || kind === 'exam'));
}

/** The other rows of a table or list show how to read a row that has no due word. */
function selectDeadlines(section: ClassifiedCandidate[]): ClassifiedCandidate[] {
  const days = section.filter(({ hasRowDate }) => hasRowDate);
  const lessonCount = days.filter(({ kind }) => kind === 'unknown' || kind === 'event').length;
  const hasTopics = section[0]?.candidate.entry.columns?.some(({ role }) => role === 'topic');
  const isTimetable = hasTopics || lessonCount * 2 > days.length;
  const marksDeadlines = section.some(({ kind }) => kind === 'due');
  const hasLessons = marksDeadlines || lessonCount > MAX_UNNAMED_WORK_COUNT;
  const hasEvents = section.some(({ kind }) => kind === 'event');

  return section.filter(({ candidate, kind, hasRowDate }) => {
    const { title = '', column } = candidate.titleClause ?? {};
    if (kind === 'due' || kind === 'exam') return true;
    if (kind === 'event' || (isProse(title) && !namesNumberedWork(title))) return false;
    if (kind === 'unknown') return title !== '' && !isTimetable && !hasEvents && !(hasRowDate && hasLessons);
    if (!hasRowDate || !isTimetable) return true;
    // Where a timetable says what is due, its other work is only being set.
    return !marksDeadlines && (namesNumberedWork(title) || (column?.role === 'work' && namesWork(title)));
  });
}

export function selectDeadlineCandidates(candidates: Candidate[]): Set<Candidate> {
  const isSyllabus =
    candidates.filter(({ dateClause }) => hasFullDate(dateClause)).length > MAX_MESSAGE_DATE_COUNT;
  const classified = [...groupBy(candidates, ({ entry }) => entry)].flatMap(classifyEntry);
  const sections = [...groupBy(classified, ({ candidate }) => candidate.entry.columns).values()];
  const deadlines = sections
    .flatMap(selectDeadlines)
    .filter((deadline) => hasExactDate(deadline, isSyllabus));
  return new Set(deadlines.map(({ candidate }) => candidate));
}
