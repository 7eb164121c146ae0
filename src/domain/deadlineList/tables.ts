import { type Column, hasTwoDateRoles, isDateColumn, parseHeader } from './columns';
import { getCellText, hasDate, hasFullDate, hasTitle, isDateCell, listClauses, type Row } from './rows';
import { joinStackedTables } from './stackedTables';
import { isWorkHeading, namesWork } from './vocabulary';
import { joinWrappedCells } from './wrappedCells';

interface Table {
  columns: Column[] | null;
  rows: Row[];
}

const SPACED_LABEL = /(?:due|release|start|issue|submission) date|date (?:due|set|assigned)|hand in|\S+/gi;

function readHeader(row: Row): Column[] | null {
  if (listClauses(row).some(hasFullDate)) return null;
  if (row.cells.length > 1) return parseHeader(row.cells.map(getCellText));
  // With one date label, the line "Project proposal due" would pass for a header.
  const labels = row.line.text.match(SPACED_LABEL) ?? [];
  const isSentence = labels.some((label) => /^[a-z]|[,:;]$/.test(label));
  const columns = isSentence ? null : parseHeader(labels);
  return hasTwoDateRoles(columns) ? columns : null;
}

/** "Slides, Essay due" can be the end of a row that breaks over lines. It is a header only above a date. */
function isConfirmedHeader(columns: Column[], nextRow: Row | undefined): boolean {
  return columns.some(({ role, name }, index) =>
    role === 'due'
      ? !(namesWork(name) || isWorkHeading(name)) || nextRow?.cells[index]?.some(hasDate)
      : role === 'date' || role === 'week',
  );
}

function splitAtHeaders(rows: Row[]): Table[] {
  const tables: Table[] = [{ columns: null, rows: [] }];
  for (const [index, row] of rows.entries()) {
    const columns = readHeader(row);
    // Inside a table, one known word such as "deadline" is more likely the end of a row.
    const minLabelCount = tables.length > 1 && !row.line.followsBlankLine ? 2 : 1;
    const labelCount = columns?.filter(({ role }) => role !== 'unknown').length ?? 0;
    if (columns && labelCount >= minLabelCount && isConfirmedHeader(columns, rows[index + 1])) {
      tables.push({ columns, rows: [] });
    } else {
      tables.at(-1)?.rows.push(row);
    }
  }
  return tables;
}

/** A date column can have any label, such as "Class", or none. Its cells show what it is. */
function markDateColumn(columns: Column[], rows: Row[]): Column[] {
  if (columns.some(({ role }) => role === 'date')) return columns;
  const firstRow = rows.find(({ cells }) => cells.length === columns.length && cells.some(isDateCell));
  const dateIndex = firstRow?.cells.findIndex(isDateCell);
  return columns.map((column, index) =>
    index === dateIndex && ['unknown', 'course', 'detail'].includes(column.role)
      ? { ...column, role: 'date' }
      : column,
  );
}

/** Repeats a date whose cell is merged over several rows, or left empty in all but the first. */
function fillDownDates(rows: Row[], columns: Column[]): Row[] {
  const dateIndex = columns.findIndex(({ role }) => role === 'date');
  const laterCellCount = columns.length - dateIndex - 1;
  let datedRow: Row | undefined;
  return rows.map((row) => {
    if (row.cells.some(isDateCell)) datedRow = isDateCell(row.cells[dateIndex] ?? []) ? row : undefined;
    const laterCells = row.cells.slice(-laterCellCount);
    const isMerged = row.cells.length === laterCellCount && laterCells.at(-1)?.length !== 0;
    const isEmpty =
      row.cells.length === columns.length && row.cells.slice(0, dateIndex + 1).flat().length === 0;
    return datedRow && row.cells.length > 1 && (isMerged || isEmpty)
      ? { ...row, cells: [...datedRow.cells.slice(0, dateIndex + 1), ...laterCells] }
      : row;
  });
}

/** The column of each cell. Where cells are missing, the dates show which columns are left. */
function alignColumns({ cells }: Pick<Row, 'cells'>, columns: Column[]): (Column | undefined)[] {
  const dateColumns = columns.filter(isDateColumn);
  const dateCells = cells.filter(isDateCell);
  if (cells.length === columns.length) return columns;
  if (dateCells.length === 0 || cells.length === 1) return [];
  if (dateCells.length > 1) {
    if (dateCells.length % dateColumns.length !== 0) return [];
    const columnsByCell = new Map(
      dateCells.map((cell, index) => [cell, dateColumns[index % dateColumns.length]]),
    );
    return cells.map((cell) => columnsByCell.get(cell));
  }
  const roles = dateCells[0]?.[0]?.group?.isRange ? ['date', 'week', 'due'] : ['date', 'due'];
  const dateIndex =
    roles.map((name) => columns.findIndex(({ role }) => role === name)).find((index) => index !== -1) ?? -1;
  const offset = dateIndex - cells.findIndex(isDateCell);
  return cells.map((_, index) => columns[index + offset]);
}

export function assignColumns<T extends Pick<Row, 'cells' | 'columns'>>(row: T): T {
  if (!row.columns) return row;
  const cellColumns = alignColumns(row, row.columns);
  const cells = row.cells.map((cell, index) =>
    cell.map((clause) => ({ ...clause, column: cellColumns[index] ?? clause.column })),
  );
  return { ...row, cells };
}

/** Turns lines into table rows whose clauses know their column. Headers are left out. */
export function readTables(lineRows: Row[]): Row[] {
  return splitAtHeaders(joinStackedTables(lineRows)).flatMap((table) => {
    const joinedRows = joinWrappedCells(table.rows, table.columns);
    if (!table.columns) return joinedRows;
    const columns = markDateColumn(table.columns, joinedRows);
    return fillDownDates(joinedRows, columns).map((row) => {
      const isPlainText = row.cells.length === 1 && listClauses(row).some(hasTitle);
      return isPlainText ? row : assignColumns({ ...row, columns });
    });
  });
}
