import { groupBy } from '../collections';
import type { Candidate } from './candidates';
import type { Entry } from './entries';
import { type ClassifiedCandidate, classifyEntry, isInWorkSection } from './kinds';
import { hasFullDate, listClauses, type Row } from './rows';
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
/** A list of work can have titles such as "Volcanoes". Above this count or share, they are lessons. */
const MAX_UNNAMED_COUNT = 3;
const MAX_UNNAMED_SHARE = 0.6;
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

/** The other rows of a table or list show how to read a row that has no due word. */
function selectDeadlines(section: ClassifiedCandidate[], isPage: boolean): ClassifiedCandidate[] {
  const days = section.filter(({ hasRowDate, kind }) => hasRowDate && kind !== 'event');
  const unnamedCount = days.filter(({ kind }) => kind === 'unknown').length;
  const hasTopics = section[0]?.candidate.entry.columns?.some(({ role }) => role === 'topic');
  const isTimetable = hasTopics || unnamedCount > days.length * MAX_UNNAMED_SHARE;
  const marksDeadlines = section.some(({ kind }) => kind === 'due');
  const hasLessons = marksDeadlines || unnamedCount > MAX_UNNAMED_COUNT;

  return section.filter(({ candidate, kind, hasRowDate }) => {
    const { titleClause, dateClause } = candidate;
    const title = titleClause?.title ?? '';
    // A sentence in a table or after a label is a title: "Essay: Why is the sky blue?"
    const isRemark = !titleClause?.column && isSentence(title.replace(/: .*/, ''));
    if (kind === 'event' || isRemark) return false;
    if (kind === 'due' || kind === 'exam') return true;
    if (kind === 'unknown') {
      const isListItem = title !== '' && !isSentence(dateClause.line.cells[0] ?? '');
      return isListItem && !isTimetable && !isPage && !(hasRowDate && hasLessons);
    }
    if (!hasRowDate) return true;
    // On a page, the lines near a date more often describe a lesson than name what is due.
    if (isPage && titleClause?.line !== dateClause.line) return false;
    if (!isTimetable) return !marksDeadlines || namesWork(title) || isWorkHeading(title);
    // Where a timetable says what is due, its other work is only being set.
    return !marksDeadlines && namesNumberedWork(title);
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
