import { groupBy } from '../collections';
import type { ColumnRole } from './columns';
import type { Entry } from './entries';
import { hasDate, hasFullDate, hasTitle, isCourse, isDateLed, listClauses, type RowClause } from './rows';
import { isProse, type Marker, namesExam, namesNumberedWork, namesWork } from './vocabulary';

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
const MAX_TO_DO_COUNT = 4;
const NAME_BEFORE_STAGE = /^(.+?)(?::| [–—-]) /;

export function getMarker({ marker, column }: RowClause): Marker | null {
  return marker ?? (column?.role === 'due' || column?.role === 'notDue' ? column.role : null);
}

/** The undated clause that names the entry as a whole. */
function findNameClause(entry: Entry): RowClause | undefined {
  const clauses = listClauses(entry);
  const titled = entry.cells.flatMap(
    (cell) => cell.find((clause) => hasTitle(clause) && !hasDate(clause)) ?? [],
  );
  const names = titled.filter((clause) => getMarker(clause) !== 'notDue');
  const findByRole = (role: ColumnRole): RowClause | undefined =>
    names.find(({ column }) => column?.role === role);
  const workName = findByRole('work') ?? findByRole('title');
  const hasDueDate = clauses.some((clause) => clause.isDateFirst && getMarker(clause) === 'due');
  if (workName && (hasDueDate || clauses[0]?.column?.role === 'work')) return workName;
  return (
    findByRole('topic') ??
    workName ??
    names.find(({ column }) => !column || column.role === 'unknown') ??
    names.findLast(isCourse) ??
    titled[0] ??
    (clauses.some(({ column }) => column?.role === 'work') ? undefined : entry.body.find(hasTitle))
  );
}

/** In "Essay 2: draft due Mar 16, final due Mar 23", both clauses are about "Essay 2". */
function findSharedName(previous: RowClause, clause: RowClause): RowClause | undefined {
  const title = NAME_BEFORE_STAGE.exec(previous.title)?.[1];
  const isContinuation = previous.text.endsWith(',') && !NAME_BEFORE_STAGE.test(clause.title);
  return title && isContinuation && namesWork(title) ? { ...previous, title } : undefined;
}

/** Pairs each date with the last title in its cell, or else with the entry's name. */
function pairDatedClauses(entry: Entry, nameClause: RowClause | undefined): Candidate[] {
  const rowDateClause = listClauses(entry).find((clause) => hasFullDate(clause) && clause.isDateFirst);
  const isNameLed = nameClause !== undefined && !isCourse(nameClause) && !isDateLed(entry);

  return entry.cells.flatMap((cell) => {
    const hasStages = isNameLed && !rowDateClause && !cell.includes(nameClause);
    let cellTitleClause: RowClause | undefined;
    return cell.flatMap((clause): Candidate[] => {
      // After a name, the words in "Mar 18 in the hall" are a remark.
      const hasOwnTitle = hasTitle(clause) && !(isNameLed && clause.isDateFirst && !namesWork(clause.title));
      const sharedName = cellTitleClause && findSharedName(cellTitleClause, clause);
      if (hasOwnTitle) cellTitleClause = clause;
      if (!hasDate(clause) || getMarker(clause) === 'notDue') return [];
      const referenceClause = hasFullDate(clause) ? undefined : (rowDateClause ?? entry.dateHeading);
      const workClause = hasStages ? nameClause : sharedName;
      const parentClause = hasOwnTitle && !namesNumberedWork(clause.title) ? workClause : undefined;
      return [
        {
          entry,
          dateClause: clause,
          titleClause: cellTitleClause ?? nameClause,
          parentClause,
          referenceClause,
        },
      ];
    });
  });
}

/** Of one title's dates, a moved date beats a due date, then that of the date column, then the others. */
function selectDueDates(candidates: Candidate[]): Candidate[] {
  for (const label of ['moved', 'due', 'date']) {
    const marked = candidates.filter(
      ({ dateClause }) => (getMarker(dateClause) ?? dateClause.column?.role) === label,
    );
    if (marked.length > 0) return marked;
  }
  const fullyDated = candidates.filter(({ dateClause }) => hasFullDate(dateClause));
  const dated = fullyDated.length > 0 ? fullyDated : candidates;
  // Unmarked dates on one line say when the work is set, and then when it is due.
  return dated.filter(({ dateClause }, index) => dateClause.line !== dated[index + 1]?.dateClause.line);
}

/** Whether the clause names work by itself, as "Due: Sheet 1" and "Midterm" do. */
function isWorkItem(clause: RowClause): boolean {
  const { title, column } = clause;
  if (getMarker(clause) === 'notDue' || isProse(title)) return false;
  return (
    getMarker(clause) === 'due' || column?.role === 'work' || namesExam(title) || namesNumberedWork(title)
  );
}

/** A list without blank lines ends at the first one, before a greeting or a signature. */
function listToDoClauses(body: RowClause[]): RowClause[] {
  const end = body.findIndex(({ line }) => line.followsBlankLine);
  return body.slice(0, end > 0 ? end : undefined).filter((clause) => !clause.marker && !isCourse(clause));
}

/** Pairs the undated work in a timetable's row with the date of that row. */
function pairUndatedClauses(entry: Entry): Candidate[] {
  const clauses = listClauses(entry);
  const rowDates = clauses.filter((clause) => clause.isDateFirst && getMarker(clause) !== 'notDue');
  const dateClause = rowDates.find(hasFullDate) ?? rowDates[0];
  if (!dateClause) return [];

  const bodyItems = entry.body.filter((clause) => hasTitle(clause) && !isCourse(clause));
  const isShortBody = bodyItems.length <= MAX_TO_DO_COUNT && bodyItems.every(({ column }) => !column);
  const referenceClause = hasFullDate(dateClause) ? undefined : entry.dateHeading;
  const isDueHeading =
    dateClause.marker === 'due' && (!referenceClause || dateClause.line.text.endsWith(':'));
  const isToDoList = !clauses.some(hasTitle) && (isDueHeading || isShortBody);
  const toDoClauses = new Set(listToDoClauses(entry.body));
  const isTimetableRow = isDateLed(entry);
  const candidates: Candidate[] = [];
  for (const clause of getMarker(dateClause) ? entry.body : [...clauses, ...entry.body]) {
    if (hasDate(clause) || !hasTitle(clause) || !(isTimetableRow || getMarker(clause))) continue;
    if (isWorkItem(clause) || (isToDoList && toDoClauses.has(clause)))
      candidates.push({ entry, titleClause: clause, dateClause, referenceClause });
  }
  return candidates;
}

function findEntryCandidates(entry: Entry): Candidate[] {
  const pairsByTitle = groupBy(
    pairDatedClauses(entry, findNameClause(entry)),
    ({ titleClause }) => titleClause,
  );
  const dated = [...pairsByTitle.values()].flatMap(selectDueDates);
  const paired = isDateLed(entry) ? dated.filter(({ dateClause }) => getMarker(dateClause)) : dated;
  const pairedTitles = new Set(paired.map(({ titleClause }) => titleClause));
  // The first line below "Due Mar 16:" names the entry, and is still one of its items.
  pairedTitles.delete(entry.body.find(hasTitle));
  const items = pairUndatedClauses(entry).filter(({ titleClause }) => !pairedTitles.has(titleClause));

  // A row with work in it is not offered again under its topic.
  const itemClauses = new Set(items.flatMap(({ dateClause, titleClause }) => [dateClause, titleClause]));
  const isDistinct = ({ dateClause, titleClause }: Candidate): boolean =>
    !itemClauses.has(dateClause) || (titleClause === dateClause && namesWork(dateClause.title));
  return [...dated.filter(isDistinct), ...items];
}

/** Leaves out a date that is only the heading of the dated rows below it. */
export function findCandidates(entries: Entry[]): Candidate[] {
  const candidates = entries.flatMap(findEntryCandidates);
  const referenceClauses = new Set(candidates.map(({ referenceClause }) => referenceClause));
  return candidates.filter(
    ({ titleClause, dateClause }) =>
      titleClause || !(referenceClauses.has(dateClause) || dateClause.text.endsWith(':')),
  );
}
