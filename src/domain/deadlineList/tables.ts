import { type Column, isDateColumn } from './columns';
import { findHeader, joinStackedCells } from './headers';
import { hasDate, hasFullDate, isDateCell, listClauses, type Row } from './rows';

interface Table {
  columns?: Column[];
  isStacked: boolean;
  rows: Row[];
}

const MAX_CELL_CLAUSES = 12;

function splitAtHeaders(rows: Row[]): Table[] {
  const firstDateIndex = rows.findIndex((row) => listClauses(row).some(hasFullDate));
  let table: Table = { isStacked: false, rows: [] };
  const tables = [table];
  let headerEnd = 0;
  for (const [index, row] of rows.entries()) {
    if (index < headerEnd) continue;
    const header = findHeader(rows, index, index < firstDateIndex);
    if (header) {
      table = { columns: header.columns, isStacked: header.rowCount > 1, rows: [] };
      tables.push(table);
      headerEnd = index + header.rowCount;
    } else {
      table.rows.push(row);
    }
  }
  return tables;
}

/** Whether `next` begins inside the last cell of `row`. A browser copies a line break in a cell as it is. */
function continuesRow(row: Row, next: Row, columnCount: number): boolean {
  const lastCell = row.cells.at(-1) ?? [];
  if (row.cells.length + next.cells.length - 1 > columnCount || lastCell.length > MAX_CELL_CLAUSES)
    return false;
  if (row.cells.length === 1)
    return next.line.hasTabs && isDateCell(lastCell) && !next.cells.some(isDateCell);
  if (row.cells.some(isDateCell) && next.cells.some(isDateCell)) {
    return (
      !next.line.followsBlankLine &&
      lastCell.some(hasDate) &&
      next.cells[0]?.[0]?.title === '' &&
      !isDateCell(row.cells[0] ?? [])
    );
  }
  if (next.line.hasTabs) return true;
  return row.cells.length < columnCount || (lastCell.length > 0 && !next.line.followsBlankLine);
}

function joinWrappedCells(rows: Row[], columnCount: number): Row[] {
  const joinedRows: Row[] = [];
  for (const row of rows) {
    const previous = joinedRows.at(-1);
    if (previous && (previous.line.hasTabs || row.line.hasTabs) && continuesRow(previous, row, columnCount)) {
      const [firstCell = [], ...otherCells] = row.cells;
      previous.cells = [
        ...previous.cells.slice(0, -1),
        [...(previous.cells.at(-1) ?? []), ...firstCell],
        ...otherCells,
      ];
    } else {
      joinedRows.push({ ...row });
    }
  }
  return joinedRows;
}

/** The column of each cell. Where cells are missing, the dates show which columns are left. */
function alignColumns({ cells }: Row, columns: Column[]): (Column | undefined)[] {
  if (cells.length === columns.length) return columns;
  const dateColumns = columns.filter(isDateColumn);
  const dateCells = cells.filter(isDateCell);
  if (dateCells.length > 1 && dateCells.length === dateColumns.length) {
    return cells.map((cell) => dateColumns[dateCells.indexOf(cell)]);
  }
  if (dateCells.length === 0 || cells.length === 1) return [];
  const dateColumnIndex = columns.findIndex(({ role }) => role === 'date' || role === 'due');
  const offset = dateColumnIndex - cells.findIndex(isDateCell);
  return cells.map((_, index) => columns[index + offset]);
}

function assignColumns(row: Row, columns: Column[]): Row {
  const cellColumns = alignColumns(row, columns);
  const cells = row.cells.map((cell, index) =>
    cell.map((clause) => ({ ...clause, column: cellColumns[index] })),
  );
  return { ...row, cells, columns };
}

function readStackedTable(rows: Row[], labels: Column[]): Row[] {
  // The first label may be the table's caption.
  for (const columns of [labels, labels.slice(1)]) {
    const joinedRows = joinStackedCells(rows, columns);
    if (joinedRows && columns.length > 1) return joinedRows.map((row) => assignColumns(row, columns));
  }
  return rows.map((row) => ({ ...row, columns: labels }));
}

/** Turns lines into table rows whose clauses know their column. Headers are left out. */
export function readTables(lineRows: Row[]): Row[] {
  return splitAtHeaders(lineRows).flatMap(({ columns, isStacked, rows }) => {
    if (!columns)
      return joinWrappedCells(
        rows,
        rows.reduce((count, row) => Math.max(count, row.cells.length), 0),
      );
    if (isStacked) return readStackedTable(rows, columns);
    return joinWrappedCells(rows, columns.length).map((row) => assignColumns(row, columns));
  });
}
