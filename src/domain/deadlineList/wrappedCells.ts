import { splitBlocks } from './blocks';
import { type Column, isDateColumn } from './columns';
import { type Cell, hasDate, hasTitle, isDateCell, listClauses, type Row } from './rows';

const MAX_CELL_CLAUSES = 12;
const MAX_ROW_CELLS = 20;

/** Whether the line `next`, which has no tab, is more of the row's last cell. */
function continuesLastCell(row: Row, next: Row, isInsideTable: boolean): boolean {
  const lastCell = row.cells.at(-1) ?? [];
  const clauses = listClauses(next);
  if (lastCell.length === 0 || next.line.followsBlankLine) return false;
  if (lastCell.every(hasDate)) return clauses.some(hasDate) || !clauses.some(hasTitle);
  return isInsideTable && !isDateCell(clauses);
}

function continuesRow(row: Row, next: Row, columnCount: number, isInsideTable: boolean): boolean {
  const lastCell = row.cells.at(-1) ?? [];
  const cellCount = row.cells.length + next.cells.length - 1;
  if (cellCount > Math.min(columnCount, MAX_ROW_CELLS) || lastCell.length > MAX_CELL_CLAUSES) return false;
  if (!next.line.hasTabs) {
    return (
      row.line.hasTabs &&
      ((isInsideTable && cellCount < columnCount) || continuesLastCell(row, next, isInsideTable))
    );
  }
  const isDated = row.cells.some(isDateCell);
  const isNextDated = next.cells.some(isDateCell);
  if (row.cells.length === 1) return isDated && !isNextDated;
  // Each row has its own date, unless the break is between two dates of one cell.
  return !(isDated && isNextDated) || (isDateCell(lastCell) && isDateCell(next.cells[0] ?? []));
}

/** Whether the line `next` is a date that the row still lacks. Some pages copy a line break for a tab. */
function fillsNextColumn(row: Row, next: Row, columns: Column[] | null): boolean {
  const column = columns?.[row.cells.length];
  const followsDate = row.line.hasTabs && isDateCell(row.cells.at(-1) ?? []);
  return (
    column !== undefined &&
    isDateColumn(column) &&
    followsDate &&
    !next.line.hasTabs &&
    isDateCell(listClauses(next))
  );
}

/** If every row breaks over lines, no line shows the table's width, but the tabs from one date to the next do. */
function estimateColumnCount(rows: Row[]): number {
  const tabCounts: number[] = [];
  let tabCount = 0;
  for (const { cells } of rows) {
    if (cells.some(isDateCell)) {
      tabCounts.push(tabCount);
      tabCount = 0;
    }
    tabCount += cells.length - 1;
  }
  const medianTabCount =
    tabCounts.sort((first, second) => second - first)[Math.floor(tabCounts.length / 2)] ?? 0;
  return rows.reduce((count, { cells }) => Math.max(count, cells.length), medianTabCount + 1);
}

/** A first cell with several lines is copied above its row, and without its tab. */
function joinFirstCells(rows: Row[], columns: Column[] | null): Row[] {
  const startsWithDate = ({ line, cells }: Row): boolean => line.hasTabs && isDateCell(cells[0] ?? []);
  const firstTabbedIndex = rows.findIndex(({ line }) => line.hasTabs);
  const isNameFirst = ['title', 'work'].includes(columns?.[0]?.role ?? '');
  if (!isNameFirst || firstTabbedIndex < 1 || rows.findIndex(startsWithDate) !== firstTabbedIndex)
    return rows;

  return splitBlocks(rows).flatMap(({ above, row, below }, index, blocks) => {
    const joined = startsWithDate(row)
      ? [{ ...row, cells: [above.flatMap(listClauses), ...row.cells] }]
      : [...above, row];
    return index === blocks.length - 1 ? [...joined, ...below] : joined;
  });
}

/** A label such as "Assigned", "Sheet 1:" or "Due Mar 16:" belongs to the next line of its cell. */
function appendLine(cell: Cell, nextLine: Cell): Cell {
  const label = cell.at(-1);
  const [next, ...others] = nextLine;
  if (!label || !next) return [...cell, ...nextLine];
  if (!hasTitle(label) && !hasDate(label)) {
    return [...cell, ...nextLine.map((clause) => ({ ...clause, marker: clause.marker ?? label.marker }))];
  }
  if (!label.text.endsWith(':') || !hasTitle(next) || hasDate(next)) return [...cell, ...nextLine];
  const title = hasTitle(label) ? `${label.title}: ${next.title}` : next.title;
  return [
    ...cell.slice(0, -1),
    { ...label, title, text: `${label.text} ${next.text}`, marker: label.marker ?? next.marker },
    ...others,
  ];
}

/** Joins the lines of each table row. A browser copies a line break inside a cell as it is. */
export function joinWrappedCells(lineRows: Row[], columns: Column[] | null): Row[] {
  const rows = joinFirstCells(lineRows, columns);
  const columnCount = columns?.length ?? estimateColumnCount(rows);
  const joinedRows: Row[] = [];
  for (const [index, row] of rows.entries()) {
    const previous = joinedRows.at(-1);
    const isInsideTable = rows.slice(index + 1, index + MAX_CELL_CLAUSES).some(({ line }) => line.hasTabs);
    if (previous && fillsNextColumn(previous, row, columns)) {
      previous.cells.push(listClauses(row));
    } else if (previous && continuesRow(previous, row, columnCount, isInsideTable)) {
      const [firstCell = [], ...otherCells] = row.cells;
      const lastCell = previous.cells.pop() ?? [];
      previous.cells.push(appendLine(lastCell, firstCell), ...otherCells);
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}
