import { memoize } from '../collections';
import { matchSubject } from '../parsing/matchSubject';
import { getSpanText } from '../parsing/spans';
import type { Subject } from '../schema';
import { type Clause, parseClauses } from './clauses';
import { type Column, toColumn } from './columns';
import type { DateGroupFinder } from './dateGroups';
import type { Line } from './lines';
import { countWords, namesWork } from './vocabulary';

export interface RowClause extends Clause {
  line: Line;
  column?: Column;
}

export type Cell = RowClause[];

/** One line, or the lines of one table row. */
export interface Row {
  /** The first line. */
  line: Line;
  cells: Cell[];
  /** The header of the table that the row is in. */
  columns?: Column[];
}

const COURSE_COLUMN = toColumn('Course');
const WEEKDAY_INITIAL = / (?:[MTWRF]|Tu|Th) $/;

/** Text from a PDF has single spaces between columns, so adjacent dates are the only sign of cells. */
function splitAtAdjacentDates(text: string, findDateGroups: DateGroupFinder): string[] {
  const groups = findDateGroups(text);
  const gaps = groups.slice(1).map((group, index) => text.slice(groups[index]?.end, group.start));
  const areAdjacent = gaps.length > 0 && gaps.every((gap) => gap.replace(WEEKDAY_INITIAL, ' ') === ' ');
  if (!areAdjacent || groups.at(-1)?.hasDueWord) return [text];
  return [
    text.slice(0, groups[0]?.start).replace(WEEKDAY_INITIAL, ''),
    ...groups.map((group) => getSpanText(text, group)),
    text.slice(groups.at(-1)?.end),
  ].filter(Boolean);
}

function isSubjectName(text: string, subjects: Subject[]): boolean {
  const wordCount = countWords(text);
  const candidates = subjects.filter(({ name }) => countWords(name) >= wordCount);
  return !namesWork(text) && matchSubject(text, candidates) !== undefined;
}

export function parseRows(lines: Line[], findDateGroups: DateGroupFinder, subjects: Subject[]): Row[] {
  // A long table repeats its dates, times and courses, which are the slowest cells to parse.
  const parseCell = memoize((text: string): Omit<RowClause, 'line'>[] => {
    const clauses = parseClauses(text, findDateGroups);
    const column = !clauses.some(hasDate) && isSubjectName(text, subjects) ? COURSE_COLUMN : undefined;
    return clauses.map((clause) => ({ ...clause, column }));
  });

  return lines.map((line) => {
    const texts =
      line.cells.length > 1 ? line.cells : splitAtAdjacentDates(line.cells.join(''), findDateGroups);
    return { line, cells: texts.map((text) => parseCell(text).map((clause) => ({ ...clause, line }))) };
  });
}

export function listClauses({ cells }: { cells: Cell[] }): RowClause[] {
  return cells.flat();
}

export function getCellText(cell: Cell): string {
  return cell.map(({ text }) => text).join(' ');
}

export function hasTitle({ title }: Clause): boolean {
  return title !== '';
}

export function hasDate({ group }: Clause): boolean {
  return group !== null;
}

export function hasFullDate({ group }: Clause): boolean {
  return group?.dates[0]?.isRelative === false;
}

/** A column headed "Class" or "Module" can hold lesson numbers instead. */
export function isCourse({ column, text }: RowClause): boolean {
  return column?.role === 'course' && !/^\d{1,2}$/.test(text);
}

export function isDateCell([first]: Cell): boolean {
  return first !== undefined && hasFullDate(first) && first.isDateFirst;
}

/** Whether the row is led by its date, as in a timetable, rather than by the name of some work. */
export function isDateLed(row: { cells: Cell[] }): boolean {
  const first = listClauses(row).find(
    (clause) => hasDate(clause) || (hasTitle(clause) && clause.column?.role !== 'topic'),
  );
  return first?.isDateFirst ?? false;
}
