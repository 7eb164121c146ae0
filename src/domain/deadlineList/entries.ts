import { groupBy } from '../collections';
import { type Column, isDateColumn, toColumn } from './columns';
import { hasDate, hasFullDate, listClauses, type Row, type RowClause } from './rows';
import { hasUndecidedDate, isProse, isWorkHeading, namesNumberedWork, namesWork } from './vocabulary';

/** The clauses that are read together: a dated row, and the lines around it that belong to its date. */
export interface Entry {
  cells: RowClause[][];
  /** The undated lines below a date that acts as their heading. */
  body: RowClause[];
  heading?: RowClause;
  columns?: Column[];
}

/** A dated row with the undated rows on either side. */
interface Block {
  row: Row;
  above: Row[];
  below: Row[];
}

const FIELD_LINE = /^[a-z ]{1,15}: |\.$/i;

function lacksTitle({ row }: Block): boolean {
  return listClauses(row).every(({ title }) => title === '');
}

function splitBlocks(rows: Row[]): Block[] {
  const blocks: Block[] = [];
  let undatedRows: Row[] = [];
  for (const row of rows) {
    if (listClauses(row).some(hasDate)) {
      const block = { row, above: undatedRows, below: [] };
      blocks.push(block);
      undatedRows = block.below;
    } else {
      undatedRows.push(row);
    }
  }
  return blocks;
}

/** Whether dates on lines of their own belong to the text above them, judging by blank lines and the list's ends. */
function areTitlesAbove(dateBlocks: Block[]): boolean {
  const scoreRow = (row?: Row): number =>
    row ? 1 + Number(namesWork(row.line.text) && !isWorkHeading(row.line.text)) : 0;
  const spacing = dateBlocks.reduce(
    (sum, { row, below }) =>
      sum + Number(below[0]?.line.followsBlankLine ?? false) - Number(row.line.followsBlankLine),
    0,
  );
  const firstTitle = dateBlocks[0]?.above.at(-1);
  if (!firstTitle) return false;
  if (Math.abs(spacing) * 2 >= dateBlocks.length && dateBlocks.at(-1)?.below.length) return spacing > 0;
  const withoutText = dateBlocks.filter(({ below }) => below.length === 0);
  return (
    withoutText.length * 2 >= dateBlocks.length ||
    scoreRow(firstTitle) > scoreRow(dateBlocks.at(-1)?.below[0])
  );
}

/** The line that names the work below it. A line that the list repeats is a label or a course instead. */
function findTitleClause(rows: Row[], isRepeated: (text: string) => boolean): RowClause | undefined {
  const clauses = rows.flatMap((row) => listClauses(row).find(({ title }) => title !== '') ?? []);
  const labels = clauses.filter(({ title, line }) => !isProse(title) && !isRepeated(line.text));
  return (
    labels.findLast(({ title, line }) => namesNumberedWork(title) && !hasUndecidedDate(line.text)) ??
    labels.findLast(({ line }) => !FIELD_LINE.test(line.text)) ??
    labels.at(-1) ??
    clauses.at(-1)
  );
}

/** A line such as "Due:" or "Readings:" acts as the column of the lines below it. */
function readBody(rows: Row[]): RowClause[] {
  let column: Column | undefined;
  return rows.flatMap((row) => {
    const label = row.line.cells.join('');
    if (!/:$|^due$/i.test(label)) return listClauses(row).map((clause) => ({ column, ...clause }));
    column = toColumn(label.replace(/:$/, ''));
    return [];
  });
}

function assignDateColumns(entry: Entry): Entry {
  const columns = entry.columns?.filter(isDateColumn) ?? [];
  const [titleCell = [], ...dateCells] = entry.cells;
  if (dateCells.length !== columns.length || entry.cells.flat().some(({ column }) => column)) return entry;
  const cells = dateCells.map((cell, index) => cell.map((clause) => ({ ...clause, column: columns[index] })));
  return { ...entry, cells: [titleCell, ...cells] };
}

export function groupEntries(rows: Row[]): Entry[] {
  const blocks = splitBlocks(rows);
  const rowsByText = groupBy(rows, ({ line }) => line.text);
  const isRepeated = (text: string): boolean => (rowsByText.get(text)?.length ?? 0) > 1;
  const hasTitlesAbove = areTitlesAbove(blocks.filter(lacksTitle));
  // What follows the last date is often the rest of the page.
  const maxBodyLength = blocks
    .slice(0, -1)
    .reduce((length, { below }) => Math.max(length, below.length * 2), 0);

  const entries: Entry[] = [];
  let heading: RowClause | undefined;
  let dateHeadingEntry: Entry | undefined;
  for (const block of blocks) {
    const { row, above, below } = block;
    const previous = entries.at(-1);
    const dateClause = listClauses(row).find(hasDate);
    const isBelowTitle =
      lacksTitle(block) &&
      !row.line.text.endsWith(':') &&
      (hasTitlesAbove || (dateClause?.marker != null && blocks[0]?.above.length !== 0));
    const titleClause = isBelowTitle ? findTitleClause(above, isRepeated) : undefined;
    const isTableRow = listClauses(row).some(({ column }) => column);

    if (isBelowTitle && !isTableRow && !titleClause && previous) {
      previous.cells.push(...row.cells);
    } else if (titleClause && !isTableRow) {
      entries.push({ cells: [[titleClause], ...row.cells], body: [], heading, columns: row.columns });
    } else {
      if (!dateHeadingEntry) heading = findTitleClause(above.slice(-2), isRepeated) ?? heading;
      const entry = { cells: [...row.cells], body: [], heading, columns: row.columns };
      entries.push(entry);
      if (dateClause?.isDateFirst && (hasFullDate(dateClause) || lacksTitle(block))) dateHeadingEntry = entry;
    }
    const bodyRows = lacksTitle(block) && blocks.length === 1 ? below : below.slice(0, maxBodyLength);
    dateHeadingEntry?.body.push(...readBody(bodyRows));
  }
  return entries.map(assignDateColumns);
}
