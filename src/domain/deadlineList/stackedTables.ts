import { type Column, hasTwoDateRoles, isDateColumn, isHeader, toColumn } from './columns';
import { isDateCell, listClauses, type Row } from './rows';
import { isProse } from './vocabulary';

const MAX_COLUMN_COUNT = 8;

/** One row with a cell for each of `cellCount` lines, or none past the end. */
function joinRows(rows: Row[], start: number, cellCount: number): Row[] {
  const line = rows[start]?.line;
  return line ? [{ line, cells: rows.slice(start, start + cellCount).map(listClauses) }] : [];
}

function readLabel({ line }: Row): Column | null {
  const isLabel = line.cells.filter(Boolean).length === 1 && !/[\d:]/.test(line.text) && !isProse(line.text);
  return isLabel ? toColumn(line.text) : null;
}

function takeLabels(labels: (Column | null)[], isAccepted: (label: Column) => boolean): Column[] {
  const end = [...labels, null].findIndex((label) => !label || !isAccepted(label));
  return labels.slice(0, end).filter((label) => label !== null);
}

/** The rows from `start` on, for as long as their dates fall into the date columns. */
function joinAlignedRows(rows: Row[], start: number, columns: Column[]): Row[] {
  const firstDateIndex = columns.findIndex(isDateColumn);
  const isDateLine = (index: number): boolean => isDateCell(rows[index]?.cells[0] ?? []);
  const isAligned = (rowStart: number): boolean =>
    isDateLine(rowStart + firstDateIndex) &&
    columns.every((column, index) => isDateColumn(column) || !isDateLine(rowStart + index));

  const joinedRows: Row[] = [];
  for (let rowStart = start; isAligned(rowStart); rowStart += columns.length) {
    joinedRows.push(...joinRows(rows, rowStart, columns.length));
  }
  return joinedRows;
}

/** The header and rows of the table at `start`, or no rows if there is none. Its first cell can look like one more label. */
function joinTable(rows: Row[], start: number, nextLabels: (Column | null)[]): Row[] {
  const labels = takeLabels(nextLabels, () => true);
  for (let count = labels.length; count > 1; count -= 1) {
    const columns = labels.slice(0, count);
    if (!isHeader(columns)) continue;
    const body = joinAlignedRows(rows, start + count, columns);
    if (body.length > 1) return [...joinRows(rows, start, count), ...body];
  }
  // Where empty cells were lost, the header still says which of a row's dates is due.
  const knownLabels = takeLabels(labels, ({ role }) => role !== 'unknown');
  return hasTwoDateRoles(knownLabels) ? joinRows(rows, start, knownLabels.length) : [];
}

/** Rebuilds the tables that were copied with one cell a line, as phones do. */
export function joinStackedTables(rows: Row[]): Row[] {
  const labels = rows.map(readLabel);
  let tableEnd = 0;
  return rows.flatMap((row, index) => {
    if (index < tableEnd) return [];
    const tableRows = joinTable(rows, index, labels.slice(index, index + MAX_COLUMN_COUNT));
    tableEnd = tableRows.reduce((end, { cells }) => end + cells.length, index);
    return tableRows.length > 0 ? tableRows : row;
  });
}
