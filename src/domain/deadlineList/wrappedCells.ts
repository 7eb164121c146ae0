import { hasDate, hasTitle, isDateCell, listClauses, type Row } from './rows';
import { isWorkHeading, namesWork } from './vocabulary';

const MAX_CELL_CLAUSES = 12;
const MAX_ROW_CELLS = 20;

/** Whether the line `next`, which has no tab, is more of the row's last cell. */
function continuesLastCell(row: Row, next: Row, isInsideTable: boolean): boolean {
  const lastCell = row.cells.at(-1) ?? [];
  const clauses = listClauses(next);
  if (lastCell.length === 0 || next.line.followsBlankLine) return false;
  if (lastCell.every(hasDate)) return clauses.some(hasDate) || !clauses.some(hasTitle);
  if (isDateCell(clauses)) return false;
  return isInsideTable || (namesWork(next.line.text) && !isWorkHeading(next.line.text));
}

function continuesRow(row: Row, next: Row, columnCount: number, isInsideTable: boolean): boolean {
  const cellCount = row.cells.length + next.cells.length - 1;
  if (cellCount > Math.min(columnCount, MAX_ROW_CELLS) || (row.cells.at(-1)?.length ?? 0) > MAX_CELL_CLAUSES)
    return false;
  const [isDated, isNextDated] = [row, next].map(({ cells }) => cells.some(isDateCell));
  if (row.cells.length === 1) return next.line.hasTabs && isDated === true && !isNextDated;
  if (next.line.hasTabs)
    return (
      !(isDated && isNextDated) ||
      (cellCount === columnCount && !next.cells[0]?.some(hasTitle) && isDateCell(row.cells.at(-1) ?? []))
    );
  if (!row.line.hasTabs) return false;
  return (isInsideTable && cellCount < columnCount) || continuesLastCell(row, next, isInsideTable);
}

/** Joins the lines of each table row. A browser copies a line break inside a cell as it is. */
export function joinWrappedCells(rows: Row[], columnCount: number): Row[] {
  const joinedRows: Row[] = [];
  for (const [index, row] of rows.entries()) {
    const previous = joinedRows.at(-1);
    const isInsideTable = rows.slice(index + 1, index + MAX_CELL_CLAUSES).some(({ line }) => line.hasTabs);
    if (previous && continuesRow(previous, row, columnCount, isInsideTable)) {
      const [firstCell = [], ...otherCells] = row.cells;
      const lastCell = previous.cells.pop() ?? [];
      previous.cells.push([...lastCell, ...firstCell], ...otherCells);
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}
