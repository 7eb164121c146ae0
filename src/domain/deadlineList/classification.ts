import { groupBy } from '../collections';
import type { Candidate } from './candidates';
import { isDateColumn } from './columns';
import type { Entry } from './entries';
import { type ClassifiedCandidate, classifyEntry, isInWorkSection } from './kinds';
import { hasFullDate, hasTitle, listClauses, type Row } from './rows';
import {
  isGeneralRule,
  isProse,
  isSentence,
  isWorkHeading,
  namesNumberedWork,
  namesWork,
  startsWithWeekNumber,
} from './vocabulary';

/** With several weeks or more full dates than this, the text is a syllabus, where "Friday" is not the coming Friday. */
const MAX_MESSAGE_DATE_COUNT = 10;
/** With more paragraphs than this, the text is a page, where most dates are not deadlines. */
const MAX_MESSAGE_PARAGRAPH_COUNT = 2;
/** A list of work can have a few titles such as "Volcanoes". More of them are lessons. */
const MAX_UNNAMED_WORK_COUNT = 3;
const WEEK_DATE = /\b(?:week (?:of|beginning|commencing|starting)|w\/[cb])\b/i;

/** Rows are compared with the others of their table, or below their heading if it names a kind of work. */
function getSectionKey(entry: Entry): object | undefined {
  return entry.columns ?? (isInWorkSection(entry) ? entry.heading : undefined);
}

/** A date for a whole week does not say on which day the work is due. */
function hasExactDate({ candidate, kind, hasRowDate }: ClassifiedCandidate, isSyllabus: boolean): boolean {
  const { dateClause, titleClause, referenceClause } = candidate;
  const { group, column, text } = dateClause;
  if (!hasFullDate(dateClause)) {
    const namesDay = group?.dates[0]?.weekday !== null || /\bto(?:day|night)\b/i.test(text);
    return !isGeneralRule(text) && (referenceClause ? namesDay : !isSyllabus);
  }
  if (titleClause?.column?.weekday !== undefined) return true;
  if (WEEK_DATE.test(text) || column?.role === 'week') return false;
  return !(group?.isRange && (hasRowDate || kind === 'exam'));
}

/** Whether the candidate is the subject of its row, rather than a date within a paragraph or a remark. */
function isListItem({ titleClause, dateClause, entry }: Candidate): boolean {
  const isRemark = entry.columns?.some(isDateColumn) && !dateClause.isDateFirst;
  return (
    titleClause !== undefined &&
    hasTitle(titleClause) &&
    !isRemark &&
    !isSentence(dateClause.line.cells[0] ?? '')
  );
}

/** The other rows of a table or list show how to read a row that has no due word. */
function selectDeadlines(section: ClassifiedCandidate[], isPage: boolean): ClassifiedCandidate[] {
  const days = section.filter(({ hasRowDate }) => hasRowDate);
  const lessonCount = days.filter(({ kind }) => kind === 'unknown' || kind === 'event').length;
  const hasTopics = section[0]?.candidate.entry.columns?.some(({ role }) => role === 'topic');
  const isTimetable = hasTopics || lessonCount * 2 > days.length;
  const marksDeadlines = section.some(({ kind }) => kind === 'due');
  const hasLessons = marksDeadlines || lessonCount > MAX_UNNAMED_WORK_COUNT;
  const hasEvents = section.some(({ kind }) => kind === 'event');

  return section.filter(({ candidate, kind, hasRowDate }) => {
    const { title = '', column, marker } = candidate.titleClause ?? {};
    if (kind === 'due' || kind === 'exam') return true;
    if (kind === 'event' || marker === 'notDue' || (isProse(title) && !namesNumberedWork(title)))
      return false;
    if (kind === 'unknown') {
      return !isPage && isListItem(candidate) && !isTimetable && !hasEvents && !(hasRowDate && hasLessons);
    }
    if (!hasRowDate) return true;
    if (!isTimetable) return !marksDeadlines || namesWork(title) || isWorkHeading(title);
    // Where a timetable says what is due, its other work is only being set.
    return !marksDeadlines && (namesNumberedWork(title) || (column?.role === 'work' && namesWork(title)));
  });
}

function isUndatedProse(row: Row): boolean {
  return isProse(row.line.text) && !listClauses(row).some(hasFullDate);
}

export function selectDeadlineCandidates(candidates: Candidate[], rows: Row[]): Set<Candidate> {
  const isPage = rows.filter(isUndatedProse).length > MAX_MESSAGE_PARAGRAPH_COUNT;
  const isSyllabus =
    candidates.filter(({ dateClause }) => hasFullDate(dateClause)).length > MAX_MESSAGE_DATE_COUNT ||
    rows.filter(({ line }) => startsWithWeekNumber(line.text)).length > 1;
  const classified = [...groupBy(candidates, ({ entry }) => entry)].flatMap(classifyEntry);
  const sections = [...groupBy(classified, ({ candidate }) => getSectionKey(candidate.entry)).values()];
  const deadlines = sections
    .flatMap((section) => selectDeadlines(section, isPage))
    .filter((deadline) => hasExactDate(deadline, isSyllabus));
  return new Set(deadlines.map(({ candidate }) => candidate));
}
