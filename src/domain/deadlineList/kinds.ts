import { type Candidate, getMarker } from './candidates';
import type { Entry } from './entries';
import { hasTitle, isDateLed, listClauses } from './rows';
import {
  deniesWork,
  isWorkHeading,
  isWorkInProgress,
  namesEvent,
  namesExam,
  namesWork,
  requestsSubmission,
} from './vocabulary';

/** What a candidate's own row says about it. */
type Kind = 'due' | 'exam' | 'work' | 'event' | 'unknown';

export interface ClassifiedCandidate {
  candidate: Candidate;
  kind: Kind;
  /** Whether it has the date that leads its row, as in a timetable. */
  hasRowDate: boolean;
}

export function isInWorkSection({ heading }: Entry): boolean {
  return isWorkHeading(heading?.text ?? '');
}

function isEvent({ titleClause, dateClause }: Candidate): boolean {
  const { title = '', marker } = titleClause ?? {};
  if (deniesWork(title)) return true;
  // "Field trip 2" with a due date is a piece of work.
  if (marker || (dateClause.column?.role === 'due' && /\d/.test(title))) return false;
  return (namesEvent(title) && !namesWork(title)) || isWorkInProgress(title);
}

function isMarkedDue({ titleClause, dateClause }: Candidate): boolean {
  return (
    getMarker(dateClause) !== null ||
    (titleClause !== undefined && getMarker(titleClause) === 'due') ||
    requestsSubmission(titleClause?.title ?? '')
  );
}

function getKind(candidate: Candidate, hasDueCell: boolean): Kind {
  const { titleClause, dateClause, entry } = candidate;
  const { title = '', column } = titleClause ?? {};
  if (isEvent(candidate)) return 'event';
  if (hasDueCell || isMarkedDue(candidate)) return 'due';
  if (titleClause?.marker === 'notDue') return 'event';
  if (namesExam(title)) return 'exam';
  if (column?.role === 'topic' || column?.role === 'detail') return 'unknown';
  if (column?.role === 'work' || namesWork(title)) return 'work';
  if (titleClause?.line === dateClause.line && isWorkHeading(title)) return 'work';
  return isInWorkSection(entry) ? 'work' : 'unknown';
}

export function classifyEntry([entry, candidates]: [Entry, Candidate[]]): ClassifiedCandidate[] {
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
