import {
  type Block,
  findNameAbove,
  findTextAbove,
  listClassRows,
  listRepeatedRows,
  selectBlocksBelowTitles,
  splitBlocks,
} from './blocks';
import { type Column, isDateColumn, toColumn } from './columns';
import {
  type Cell,
  hasFullDate,
  hasTitle,
  isCourse,
  isDateLed,
  listClauses,
  type Row,
  type RowClause,
} from './rows';
import { assignColumns } from './tables';
import {
  hasUndecidedDate,
  isProse,
  isWorkHeading,
  startsWithSessionLabel,
  startsWithWeekNumber,
} from './vocabulary';

/** A dated row, with the undated lines that belong to it. */
export interface Entry {
  cells: Cell[];
  columns?: Column[];
  /** The lines below a row that is led by its date. */
  body: RowClause[];
  heading?: RowClause;
  /** The date of the week or day that the row is listed under. */
  dateHeading?: RowClause;
}

const MIN_LAST_BODY_LENGTH = 2;

/** A line such as "Due:" or "Readings:" acts as the column of the lines below it. */
function readBody(rows: Row[]): RowClause[] {
  let column: Column | undefined;
  return rows.flatMap((row) => {
    const text = row.line.cells.join(' ');
    if (row.columns || hasUndecidedDate(text)) return [];
    if (startsWithWeekNumber(text)) column = undefined;
    if (!/:$|^(?:due|assigned|out)$/i.test(text))
      return listClauses(row).map((clause) => ({ ...clause, column: clause.column ?? column }));
    const label = toColumn(text.replace(/:$/, ''));
    // "Papers:" below a lesson lists its reading, not work to hand in.
    column = isDateColumn(label) ? label : { ...label, role: 'detail' };
    return [];
  });
}

/** In a timetable, the line above a row more often ends the previous day than starts a section. */
function findHeading({ above }: Block, isInTimetable: boolean): RowClause | undefined {
  const clause = above.at(-1)?.cells[0]?.[0];
  if (!clause || !hasTitle(clause) || isProse(clause.title)) return undefined;
  return !isInTimetable || isCourse(clause) || isWorkHeading(clause.title) ? clause : undefined;
}

/** The date that `entry` gives to the rows below it. A weekday passes on the date of its week. */
function findDateHeading(entry: Entry): RowClause | undefined {
  const clause = listClauses(entry).find(hasFullDate);
  if (!clause) return entry.dateHeading;
  return !hasTitle(clause) || startsWithSessionLabel(clause.title) ? clause : undefined;
}

/** Whether the entry says only when its work is released or marked. */
function lacksDueDate(entry: Entry): boolean {
  return entry.cells.every((cell) => cell.every(({ group, marker }) => !group || marker === 'notDue'));
}

/** What follows the last date is often the rest of the page, so it gets about as many lines as the others. */
function listLastBodyRows(blocks: Block[]): Row[] {
  const maxLength = blocks
    .slice(1)
    .reduce((length, { above }) => Math.max(length, above.length + 1), MIN_LAST_BODY_LENGTH);
  return blocks.at(-1)?.below.slice(0, blocks.length > 1 ? maxLength : undefined) ?? [];
}

export function groupEntries(rows: Row[]): Entry[] {
  const blocks = splitBlocks(rows);
  const blocksBelowTitles = selectBlocksBelowTitles(blocks);
  const detailRows = new Set([...listRepeatedRows(rows), ...listClassRows(blocks)]);

  const entries: Entry[] = [];
  let dateLedEntry: Entry | undefined;
  for (const block of blocks) {
    const { row, above } = block;
    const previous = entries.at(-1);
    const isBelowTitle = blocksBelowTitles.has(block);
    const name = isBelowTitle ? findNameAbove(above, detailRows) : undefined;
    if (isBelowTitle && previous && !name && (above.length === 0 || lacksDueDate(previous))) {
      previous.cells.push(...row.cells);
      continue;
    }

    const title = isBelowTitle ? (name ?? findTextAbove(above)) : undefined;
    const heading = isBelowTitle ? undefined : findHeading(block, dateLedEntry !== undefined);
    const bodyRows = above.filter(({ line }) => line !== (title ?? heading)?.line);
    // The lines after a table do not belong to its last row.
    if (dateLedEntry && dateLedEntry.columns === row.columns) dateLedEntry.body.push(...readBody(bodyRows));

    const entry = {
      cells: title ? [[title], ...row.cells] : [...row.cells],
      columns: row.columns,
      body: [],
      heading: heading ?? previous?.heading,
      dateHeading: dateLedEntry && findDateHeading(dateLedEntry),
    };
    entries.push(entry);
    if (heading || above.some(({ line }) => startsWithWeekNumber(line.text))) dateLedEntry = undefined;
    if (isDateLed(entry) && (listClauses(row).some(hasFullDate) || !listClauses(row).some(hasTitle)))
      dateLedEntry = entry;
  }
  dateLedEntry?.body.push(...readBody(listLastBodyRows(blocks)));
  return entries.map(assignColumns);
}
