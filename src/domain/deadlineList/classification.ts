import { groupBy } from '../collections';
import { type Candidate, getMarker } from './candidates';
import { hasFullDate } from './rows';
import {
  isGeneralRule,
  isProse,
  isWorkHeading,
  namesEvent,
  namesExam,
  namesNumberedWork,
  namesWork,
} from './vocabulary';

/** What a candidate's own words say about it. */
type Kind = 'due' | 'exam' | 'work' | 'event' | 'unknown';

/** With more full dates than this, the text is a syllabus, where "Friday" is not the coming Friday. */
const MAX_MESSAGE_DATE_COUNT = 6;
const WEEK_DATE = /\b(?:week (?:of|beginning|commencing|starting)|w\/[cb])\b/i;

function getKind({ titleClause, dateClause, parentClause, entry }: Candidate): Kind {
  const title = titleClause?.title ?? '';
  if (namesEvent(title) && !titleClause?.marker) return 'event';
  if (getMarker(dateClause) || (titleClause && getMarker(titleClause) === 'due')) return 'due';
  if (namesExam(title)) return 'exam';
  if (titleClause?.column?.role === 'topic' || titleClause?.marker === 'notDue') return 'unknown';
  const isUnderWorkHeading = entry.columns
    ? entry.columns.some(({ role }) => role === 'work') && !entry.columns.some(({ role }) => role === 'topic')
    : isWorkHeading(entry.heading?.text ?? '');
  const isWork = namesWork(`${title} ${parentClause?.title ?? ''}`) || titleClause?.column?.role === 'work';
  return isWork || (isUnderWorkHeading && !isProse(title)) ? 'work' : 'unknown';
}

/** Whether the date comes before the title, as in a timetable. */
export function isDateFirst({ entry, dateClause, titleClause }: Candidate): boolean {
  if (!titleClause || titleClause === dateClause) return dateClause.isDateFirst;
  return (
    titleClause.column?.role === 'topic' ||
    !entry.cells
      .slice(0, 2)
      .some((cell, index) => cell[0] === titleClause && !entry.cells[index - 1]?.[0]?.group)
  );
}

/** A date for a whole week does not say on which day the work is due. */
function isApproximate(candidate: Candidate): boolean {
  const { group, column, text } = candidate.dateClause;
  if (WEEK_DATE.test(text) || column?.role === 'week') return true;
  return group?.isRange === true && !getMarker(candidate.dateClause) && isDateFirst(candidate);
}

function selectInSection(candidates: Candidate[]): Candidate[] {
  const kinds = new Map(candidates.map((candidate) => [candidate, getKind(candidate)]));
  const timetableKinds = candidates.filter(isDateFirst).map((candidate) => kinds.get(candidate));
  const isTimetable =
    timetableKinds.filter((kind) => kind === 'unknown' || kind === 'event').length * 2 >
    timetableKinds.length;
  const marksDeadlines = timetableKinds.includes('due');
  const hasEvents = [...kinds.values()].includes('event');

  return candidates.filter((candidate) => {
    const kind = kinds.get(candidate);
    const { title = '', column } = candidate.titleClause ?? {};
    if (kind === 'event') return false;
    if (kind === 'due' || kind === 'exam') return true;
    if (column?.role === 'topic' || isProse(title)) return false;
    if (isDateFirst(candidate) && isTimetable) {
      return kind === 'work' && !marksDeadlines && (namesNumberedWork(title) || column?.role === 'work');
    }
    return (
      kind === 'work' ||
      (title !== '' && !hasEvents && !isTimetable && !(marksDeadlines && isDateFirst(candidate)))
    );
  });
}

/** The candidates that are deadlines. The other rows of a table show how to read one whose own words do not. */
export function selectDeadlineCandidates(candidates: Candidate[]): Set<Candidate> {
  const isSyllabus =
    candidates.filter(({ dateClause }) => hasFullDate(dateClause)).length > MAX_MESSAGE_DATE_COUNT;

  function hasExactDate(candidate: Candidate): boolean {
    const { dateClause, referenceClause } = candidate;
    if (hasFullDate(dateClause)) return !isApproximate(candidate);
    return referenceClause !== undefined || !(isSyllabus || isGeneralRule(dateClause.text));
  }

  const sections = groupBy(candidates, ({ entry }) => entry.columns);
  return new Set([...sections.values()].flatMap(selectInSection).filter(hasExactDate));
}
