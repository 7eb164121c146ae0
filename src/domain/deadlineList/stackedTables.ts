import { type Column, findColumnRole, hasTwoDateRoles, isDateColumn, parseHeader } from './columns';
import { isDateCell, listClauses, type Row } from './rows';
import { countWords } from './vocabulary';

const MAX_COLUMN_COUNT = 8;
const MAX_LABEL_WORDS = 4;
/** Unlike "Essay", these are never the first cell below a header. */
const GENERIC_LABEL = /^(?:task|work|assignment|homework|title|topic|notes)$/i;

function joinRows(rows: Row[], start: number, cellCount: number): Row | undefined {
  const line = rows[start]?.line;
  return line && { line, cells: rows.slice(start, start + cellCount).map(listClauses) };
}

function listLabels(rows: Row[], start: number): string[] {
  const labels: string[] = [];
  for (const { line } of rows.slice(start, start + MAX_COLUMN_COUNT)) {
    if (
      line.cells.filter(Boolean).length > 1 ||
      /[\d:]/.test(line.text) ||
      countWords(line.text) > MAX_LABEL_WORDS
    )
      break;
    labels.push(line.text);
  }
  return labels;
}

/** The rows from `start` on, for as long as their dates fall into the date columns. */
function joinAlignedRows(rows: Row[], start: number, columns: Column[]): Row[] {
  const firstDateIndex = columns.findIndex(isDateColumn);
  const isAligned = ({ cells }: Row): boolean =>
    isDateCell(cells[firstDateIndex] ?? []) &&
    columns.every((column, index) => isDateColumn(column) || !isDateCell(cells[index] ?? []));

  const joinedRows: Row[] = [];
  let row = joinRows(rows, start, columns.length);
  while (row && isAligned(row)) {
    joinedRows.push(row);
    row = joinRows(rows, start + joinedRows.length * columns.length, columns.length);
  }
  return joinedRows;
}

/** The header and rows of the table at `start`, or no rows if there is none. */
function joinTable(rows: Row[], start: number): Row[] {
  const labels = listLabels(rows, start);
  for (let count = labels.length; count > 1; count -= 1) {
    const header = joinRows(rows, start, count);
    const columns = GENERIC_LABEL.test(labels[count] ?? '') ? null : parseHeader(labels.slice(0, count));
    const body = columns ? joinAlignedRows(rows, start + count, columns) : [];
    if (header && body.length > 1) return [header, ...body];
  }
  // Where empty cells were lost, the header still says which of a row's dates is due.
  const knownCount = [...labels, ''].findIndex((label) => findColumnRole(label) === 'unknown');
  const header = joinRows(rows, start, knownCount);
  return header && hasTwoDateRoles(parseHeader(labels.slice(0, knownCount))) ? [header] : [];
}

/** Rebuilds the tables that were copied with one cell a line, as phones do. */
export function joinStackedTables(rows: Row[]): Row[] {
  let tableEnd = 0;
  return rows.flatMap((row, index) => {
    if (index < tableEnd) return [];
    const tableRows = joinTable(rows, index);
    tableEnd = tableRows.reduce((end, { cells }) => end + cells.length, index);
    return tableRows.length > 0 ? tableRows : row;
  });
}
