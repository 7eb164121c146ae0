import { groupBy } from '../collections';
import type { Entry } from './entries';
import { hasDate, hasFullDate, type RowClause } from './rows';
import {
  hasUndecidedDate,
  isGeneralRule,
  isProse,
  type Marker,
  namesExam,
  namesNumberedWork,
  namesWork,
} from './vocabulary';

/** A piece of work or an event, as the clause that names it and the clause that dates it. */
export interface Candidate {
  entry: Entry;
  /** Undefined if the entry names nothing. */
  titleClause?: RowClause;
  dateClause: RowClause;
  /** The work that this is a stage of: "Bridge model" for "Plan". */
  parentClause?: RowClause;
  /** The date that a weekday in `dateClause` counts from. */
  referenceClause?: RowClause;
}

/** Up to this many lines below a date are a to-do list. More are the description of a lesson. */
const MAX_ITEM_COUNT = 4;

export function getMarker({ marker, column }: RowClause): Marker | null {
  return marker ?? (column?.role === 'due' || column?.role === 'notDue' ? column.role : null);
}

/** The undated clause that names the entry as a whole. */
function findNameClause(clauses: RowClause[]): RowClause | undefined {
  const titled = clauses.filter((clause) => clause.title !== '' && !hasDate(clause));
  const findByRole = (role: string): RowClause | undefined =>
    titled.find(({ column }) => column?.role === role);
  const others = titled.filter(({ column }) => !column || column.role === 'unknown');
  const isTimetableRow = !clauses.some(
    (clause) => hasDate(clause) && clause.isDateFirst && getMarker(clause) === 'due',
  );
  return (
    (isTimetableRow ? findByRole('topic') : undefined) ??
    findByRole('work') ??
    findByRole('title') ??
    others.find(({ title }) => namesNumberedWork(title) && !isTimetableRow) ??
    findByRole('topic') ??
    others[0] ??
    findByRole('course')
  );
}

function pairDatedClauses(entry: Entry): Candidate[] {
  const clauses = entry.cells.flat();
  const nameClause = findNameClause(clauses);
  const rowDateClause = clauses.find((clause) => hasFullDate(clause) && clause.isDateFirst);
  const isNameFirst = nameClause !== undefined && clauses.indexOf(nameClause) < clauses.findIndex(hasDate);

  return entry.cells.flatMap((cell) => {
    let cellTitleClause: RowClause | undefined;
    return cell.flatMap((clause): Candidate[] => {
      // After a name, the words in "Mar 18 in the hall" are a remark.
      const hasOwnTitle =
        clause.title !== '' && !(clause.isDateFirst && isNameFirst && !namesWork(clause.title));
      if (hasOwnTitle) cellTitleClause = clause;
      if (!hasDate(clause) || getMarker(clause) === 'notDue') return [];
      const referenceClause = hasFullDate(clause) ? undefined : rowDateClause;
      if (referenceClause && !cellTitleClause && !getMarker(clause)) return [];
      const isStage =
        hasOwnTitle &&
        isNameFirst &&
        !rowDateClause &&
        !cell.includes(nameClause) &&
        !namesNumberedWork(clause.title);
      return [
        {
          entry,
          dateClause: clause,
          titleClause: cellTitleClause ?? nameClause,
          parentClause: isStage ? nameClause : undefined,
          referenceClause,
        },
      ];
    });
  });
}

/** Of several dates for one title, a new date beats a due date, which beats the others. Unmarked dates on one line are "set" and "due". */
function selectDeadlines(candidates: Candidate[]): Candidate[] {
  for (const marker of ['moved', 'due']) {
    const marked = candidates.filter(({ dateClause }) => getMarker(dateClause) === marker);
    if (marked.length > 0) return marked;
  }
  return candidates.filter(
    ({ dateClause }, index) => dateClause.line !== candidates[index + 1]?.dateClause.line,
  );
}

/** Whether an undated clause is work that takes the date of its row, as "Due: Sheet 1" does. */
function isItem(clause: RowClause): boolean {
  const { title, text, column, marker } = clause;
  if (getMarker(clause) === 'notDue' || isGeneralRule(text)) return false;
  if (marker === 'due') return true;
  return (
    !isProse(title) &&
    (column?.role === 'due' || column?.role === 'work' || namesExam(title) || namesNumberedWork(title))
  );
}

export function findCandidates(entry: Entry): Candidate[] {
  const dated = [...groupBy(pairDatedClauses(entry), ({ titleClause }) => titleClause).values()].flatMap(
    selectDeadlines,
  );
  const clauses = entry.cells.flat();
  const isRowDate = (clause: RowClause): boolean => clause.isDateFirst && getMarker(clause) !== 'notDue';
  let dateClause =
    clauses.find((clause) => isRowDate(clause) && hasFullDate(clause)) ?? clauses.find(isRowDate);
  if (!dateClause) return dated;

  const isToDoList =
    clauses.every(({ title }) => title === '') &&
    (dateClause.marker === 'due' || entry.body.length <= MAX_ITEM_COUNT);
  const dueTitleClauses = new Set(
    dated.filter((candidate) => getMarker(candidate.dateClause)).map(({ titleClause }) => titleClause),
  );
  const items: Candidate[] = [];
  for (const clause of getMarker(dateClause) ? entry.body : [...clauses, ...entry.body]) {
    if (hasFullDate(clause) && clause.isDateFirst && !getMarker(clause)) dateClause = clause;
    if (
      hasDate(clause) ||
      clause.title === '' ||
      dueTitleClauses.has(clause) ||
      hasUndecidedDate(clause.text)
    )
      continue;
    if (isItem(clause) || (isToDoList && clause.marker !== 'notDue'))
      items.push({ entry, titleClause: clause, dateClause });
  }

  // A row with work in it is not offered again under its topic.
  const itemClauses = new Set(items.flatMap((item) => [item.dateClause, item.titleClause]));
  const isDistinct = ({ dateClause: clause, titleClause }: Candidate): boolean =>
    !itemClauses.has(clause) ||
    (titleClause !== undefined && !itemClauses.has(titleClause) && isItem(titleClause));
  return [...dated.filter(isDistinct), ...items];
}
