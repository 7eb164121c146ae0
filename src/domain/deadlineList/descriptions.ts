import { groupBy } from '../collections';
import type { Candidate } from './candidates';
import type { Entry } from './entries';
import { hasDate, hasTitle, isCourse, listClauses, type RowClause } from './rows';
import { isProse, namesWork, startsWithSessionLabel } from './vocabulary';

export interface Description {
  candidate: Candidate;
  title: string;
  notes: string;
  course: string | null;
  /** The other clauses that went into the description. */
  details: RowClause[];
}

const MAX_DETAIL_COUNT = 10;
const LEADING_NAME = /^(.{3,60}?)(?: [-–—]|:) (.+)/;
const ITEM_NUMBER = /^#?\d{1,2}(?:[a-z]|\.\d{1,2})?$/;

function joinTitles(...titles: (string | undefined)[]): string {
  return titles.filter(Boolean).join(': ');
}

/** A row such as "3, Mar 16" under the header "Essay, Due" is "Essay 3". */
function getNumberedTitle({ entry }: Candidate, details: RowClause[]): string {
  const number = details.find(({ text }) => ITEM_NUMBER.test(text));
  const name =
    (number?.column?.role === 'unknown' && number.column.name) ||
    entry.columns?.find(({ role }) => role === 'work')?.name;
  return [name || entry.heading?.title, number?.text].filter(Boolean).join(' ');
}

/** A name that is followed by its instructions: "Essay - Compare two of the poems that…". */
function splitInstructions(text: string): string[] {
  const [, name = '', instructions = ''] = LEADING_NAME.exec(text) ?? [];
  return isProse(instructions) ? [name, instructions] : [text];
}

function isNote(clause: RowClause): boolean {
  const isOtherField =
    clause.marker !== null ||
    isCourse(clause) ||
    clause.column?.role === 'notDue' ||
    clause.column?.role === 'topic';
  return !isOtherField && (hasTitle(clause) || /%|\d, ?\d/.test(clause.text));
}

function describeEntry([entry, candidates]: [Entry, Candidate[]]): Description[] {
  const usedClauses = new Set(
    candidates.flatMap(({ titleClause, parentClause }) => [titleClause, parentClause]),
  );
  const candidatesByTitle = groupBy(candidates, ({ titleClause }) => titleClause);
  const timeLines = entry.body.filter((clause) => clause.time && !hasTitle(clause));
  const details = [...listClauses(entry), ...(timeLines.length === 1 ? timeLines : [])]
    .filter((clause) => !usedClauses.has(clause) && !hasDate(clause))
    .slice(0, MAX_DETAIL_COUNT);
  const detailNotes = details.filter(isNote).map(({ text }) => text);
  const course = listClauses(entry).find(isCourse)?.text ?? null;

  return candidates.map((candidate) => {
    const { titleClause, dateClause, parentClause } = candidate;
    const [name, instructions] = splitInstructions(
      titleClause?.title ?? getNumberedTitle(candidate, details),
    );
    const remark = dateClause !== titleClause && hasTitle(dateClause) ? dateClause.title : dateClause.remark;
    // The column or the week tells the dates of one title apart.
    const hasSeveralDates = candidatesByTitle.get(titleClause)?.length !== 1;
    const isWeekInTitle = hasSeveralDates && startsWithSessionLabel(remark);
    const hasNumberColumn = details.some(
      ({ text, column }) => column?.role === 'work' && ITEM_NUMBER.test(text),
    );
    const title = joinTitles(
      titleClause && hasNumberColumn && !namesWork(titleClause.title)
        ? getNumberedTitle(candidate, details)
        : undefined,
      parentClause?.title,
      name,
      hasSeveralDates ? dateClause.column?.name : undefined,
    );
    const notes = [instructions, !isWeekInTitle && remark, ...detailNotes].filter(Boolean).join('\n');
    return { candidate, title: isWeekInTitle ? `${title} (${remark})` : title, notes, course, details };
  });
}

/** Whether each date of one title is under a heading of its own, as "Draft" may. */
function hasDistinctHeadings(sameTitleDescriptions: Description[]): boolean {
  const headings = new Set(sameTitleDescriptions.map(({ candidate }) => candidate.entry.heading));
  const days = new Set(
    sameTitleDescriptions.map(({ candidate }) => candidate.dateClause.group?.dates[0]?.date.slice(5)),
  );
  return days.size > 1 && headings.size >= days.size;
}

function prependHeading(description: Description): Description {
  const { candidate, title, details } = description;
  const { heading } = candidate.entry;
  if (!heading || isCourse(heading)) return description;
  return { ...description, title: joinTitles(heading.title, title), details: [...details, heading] };
}

/** The title, notes and course of each candidate. */
export function describeCandidates(candidates: Candidate[]): Description[] {
  const descriptions = [...groupBy(candidates, ({ entry }) => entry)].flatMap(describeEntry);
  const ambiguous = new Set(
    [...groupBy(descriptions, ({ title }) => title).values()].filter(hasDistinctHeadings).flat(),
  );
  return descriptions.map((description) =>
    ambiguous.has(description) ? prependHeading(description) : description,
  );
}
