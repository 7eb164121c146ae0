import { type Clause, parseClauses } from './clauses';
import type { Column } from './columns';
import type { DateGroupFinder } from './dateGroups';
import type { Line } from './lines';

export interface RowClause extends Clause {
  line: Line;
  column?: Column;
}

/** One line, or the lines of one table row. */
export interface Row {
  line: Line;
  cells: RowClause[][];
  /** The header of the table that the row is in. */
  columns?: Column[];
}

const ADJACENT_DATES_GAP = /^ (?:[MTWRF] |Tu |Th )?$/;

/** Text from a PDF has single spaces between columns, so adjacent dates are the only sign of cells. */
function splitAtAdjacentDates(text: string, findDateGroups: DateGroupFinder): string[] {
  const groups = findDateGroups(text);
  const gaps = groups.slice(1).map((group, index) => text.slice(groups[index]?.end, group.start));
  if (gaps.length === 0 || !gaps.every((gap) => ADJACENT_DATES_GAP.test(gap))) return [text];
  const dates = groups.map(({ start, end }) => text.slice(start, end));
  return [text.slice(0, groups[0]?.start), ...dates, text.slice(groups.at(-1)?.end)].filter(Boolean);
}

export function toRow(line: Line, findDateGroups: DateGroupFinder): Row {
  const texts =
    line.cells.length > 1 ? line.cells : splitAtAdjacentDates(line.cells.join(''), findDateGroups);
  const cells = texts.map((text) =>
    parseClauses(text, findDateGroups).map((clause) => ({ ...clause, line })),
  );
  return { line, cells };
}

export function hasDate(clause: Clause): boolean {
  return clause.group !== null;
}

export function hasFullDate(clause: Clause): boolean {
  return clause.group?.dates[0]?.isRelative === false;
}

export function isDateCell([first]: Clause[]): boolean {
  return first !== undefined && hasFullDate(first) && first.isDateFirst;
}

export function listClauses(row: Row): RowClause[] {
  return row.cells.flat();
}
