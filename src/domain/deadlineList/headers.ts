import { type Column, findColumnRole, isDateColumn, parseHeader } from './columns';
import { hasFullDate, isDateCell, listClauses, type Row } from './rows';

interface Header {
  columns: Column[];
  /** More than one if each label is on a line of its own, which is how a phone copies a table. */
  rowCount: number;
}

const MAX_COLUMN_COUNT = 10;
const MAX_LABEL_WORDS = 3;
const MIN_ALIGNED_SHARE = 0.7;

/** Without cells, "Project proposal due" would pass for a header too. */
function requireTwoDateColumns(columns: Column[] | null): Column[] | null {
  const roles = columns
    ?.filter((column) => isDateColumn(column) || column.role === 'week')
    .map(({ role }) => role);
  return new Set(roles).size >= 2 ? columns : null;
}

function isStackedLabel({ line }: Row): boolean {
  const isShort = line.cells.length === 1 && line.text.split(' ').length <= MAX_LABEL_WORDS;
  return isShort && !line.text.includes(':') && findColumnRole(line.text) !== 'unknown';
}

/** The header that starts at `rows[index]`, if there is one. */
export function findHeader(rows: Row[], index: number, isBeforeFirstDate: boolean): Header | null {
  const row = rows[index];
  if (!row || listClauses(row).some(hasFullDate)) return null;

  const { cells, text } = row.line;
  const columns =
    cells.length > 1
      ? parseHeader(cells)
      : requireTwoDateColumns(parseHeader(text.split(/ (?!date\b)|(?<=^\S+) (?=date\b)/i)));
  if (columns) return { columns, rowCount: 1 };

  const labels: string[] = [];
  for (const other of rows.slice(index, index + MAX_COLUMN_COUNT)) {
    if (!isStackedLabel(other)) break;
    labels.push(other.line.text);
  }
  const stackedColumns = isBeforeFirstDate ? parseHeader(labels) : requireTwoDateColumns(parseHeader(labels));
  return stackedColumns && { columns: stackedColumns, rowCount: labels.length };
}

/** Joins one cell a line into rows, or returns null if the dates do not fall into the date columns. */
export function joinStackedCells(cellRows: Row[], columns: Column[]): Row[] | null {
  const rows = cellRows.flatMap(({ line }, index) =>
    index % columns.length === 0
      ? { line, cells: cellRows.slice(index, index + columns.length).map(listClauses) }
      : [],
  );
  const isAligned = ({ cells }: Row): boolean =>
    cells.some(isDateCell) &&
    columns.every((column, index) => isDateColumn(column) || !isDateCell(cells[index] ?? []));
  const tableRows = rows.slice(0, rows.findLastIndex(isAligned) + 1);
  return tableRows.filter(isAligned).length >
    rows.filter(({ cells }) => cells.some(isDateCell)).length * MIN_ALIGNED_SHARE
    ? [...tableRows, ...cellRows.slice(tableRows.length * columns.length)]
    : null;
}
