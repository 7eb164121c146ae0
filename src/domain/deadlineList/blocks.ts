import { groupBy } from '../collections';
import { findColumnRole } from './columns';
import { hasDate, hasTitle, isCourse, listClauses, type Row, type RowClause } from './rows';
import {
  hasUndecidedDate,
  isProse,
  isWorkHeading,
  namesNumberedWork,
  namesWork,
  startsWithSessionLabel,
} from './vocabulary';

/** A dated row with the undated rows on either side. */
export interface Block {
  row: Row;
  above: Row[];
  below: Row[];
}

/** The most lines from a title to its date. */
const MAX_TITLE_DISTANCE = 6;
const LESSON_FIELD = /^\W*(?:topics?|readings?|agenda|due|in class):/i;
const NAME_LABEL = /^\W*(?:name|title|task|assignment|homework)$/i;

export function splitBlocks(rows: Row[]): Block[] {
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

function getFieldLabel(text: string): string | undefined {
  return /^([^:]+):./.exec(text)?.[1];
}

/** The rows whose text or label the list repeats, such as "Instructions" and "Link: …". */
export function listRepeatedRows(rows: Row[]): Row[] {
  const groups = groupBy(rows, ({ line: { text } }) => {
    const label = getFieldLabel(text);
    return label === undefined || NAME_LABEL.test(label) ? text : label;
  });
  return [...groups.values()].filter((group) => group.length > 1).flat();
}

/** A platform puts the class between each title and its date. One known subject or a uniform layout shows this. */
export function listClassRows(blocks: Block[]): Row[] {
  const records = blocks.map(({ above }) => above).filter((rows) => rows.length > 0);
  if (records.length < 2 || records.some((rows) => rows.length < 2)) return [];
  const lastRows = records.flatMap((rows) => rows.slice(-1));
  const hasCourse = (rows: Row[]): boolean => rows.flatMap(listClauses).some(isCourse);
  const isUniform = records.every((rows) => rows.length === 2 && !hasCourse(rows));
  return hasCourse(lastRows) || (isUniform && !lastRows.some(isWorkName)) ? lastRows : [];
}

/** Whether `text` is a sentence, or a field such as "Weight: 5%". */
function isDescription(text: string): boolean {
  const label = getFieldLabel(text);
  return (
    isProse(text) ||
    text.endsWith('.') ||
    (label !== undefined && !NAME_LABEL.test(label) && !['unknown', 'work'].includes(findColumnRole(label)))
  );
}

function isWorkName({ line: { text } }: Row): boolean {
  return namesWork(text) && !isWorkHeading(text) && !isDescription(text);
}

function rateAsTitle(row: Row | undefined): number {
  if (!row || !listClauses(row).some(hasTitle)) return 0;
  return isWorkName(row) ? 2 : 1;
}

/** Positive if the dates belong to the text above them, negative if to the text below, judging by blank lines and adjacent lines. */
function rateTitlesAbove(blocks: Block[]): number {
  if (!blocks[0]?.above.length) return -1;
  const countBlocks = (predicate: (block: Block) => boolean | undefined): number =>
    blocks.filter(predicate).length;
  if (countBlocks(({ below }) => below.length === 0) * 2 >= blocks.length) return 1;
  const spacing =
    countBlocks(({ below }) => below[0]?.line.followsBlankLine) -
    countBlocks(({ row }) => row.line.followsBlankLine);
  if (Math.abs(spacing) * 2 >= blocks.length) return spacing;
  return blocks.reduce((sum, { above, below }) => sum + rateAsTitle(above.at(-1)) - rateAsTitle(below[0]), 0);
}

/** Whether the row is like "Due Mar 16. Show your working.", where no name comes with the date. */
function hasOnlyMarkedDate({ row }: Block): boolean {
  const clauses = listClauses(row);
  const index = clauses.findIndex((clause) => clause.marker && !hasTitle(clause));
  const neighbors = row.cells.length > 1 ? clauses : clauses.slice(0, index);
  return index !== -1 && neighbors.every((clause) => !hasTitle(clause) || isProse(clause.title));
}

/** The date of a week or lesson heads what follows, so it does not count. */
function hasOnlyBareDate({ row, above, below }: Block): boolean {
  const isSessionLabel = (other: Row): boolean =>
    startsWithSessionLabel(other.line.cells.join(' ')) && !listClauses(other).some(hasTitle);
  return (
    !listClauses(row).some((clause) => hasTitle(clause) || clause.marker) &&
    !LESSON_FIELD.test(below[0]?.line.text ?? '') &&
    ![row, ...above.slice(-1)].some(isSessionLabel)
  );
}

/** The blocks whose row has only a date, and is named by the text above it. */
export function selectBlocksBelowTitles(blocks: Block[]): Set<Block> {
  const plainBlocks = blocks.filter(
    ({ row }) => !listClauses(row).some(({ column }) => column) && !row.line.text.endsWith(':'),
  );
  const marked = plainBlocks.filter(hasOnlyMarkedDate);
  const bare = plainBlocks.filter(hasOnlyBareDate);
  const startsWithWork = marked[0]?.above.slice(-MAX_TITLE_DISTANCE).some(isWorkName);
  // "Due Mar 16" usually follows its title, and a bare date usually heads what follows.
  return new Set([
    ...(startsWithWork || rateTitlesAbove(marked) >= 0 ? marked : []),
    ...(rateTitlesAbove(bare) > 0 ? bare : []),
  ]);
}

function listLeadingClauses(rows: Row[]): RowClause[] {
  return rows
    .filter(({ line }) => !hasUndecidedDate(line.text))
    .flatMap((row) => listClauses(row).slice(0, 1));
}

/** The clause of `rows` that names the work below them. */
export function findNameAbove(rows: Row[], detailRows: Set<Row>): RowClause | undefined {
  const nameRows = rows.filter((row) => !detailRows.has(row) && !isDescription(row.line.text));
  const names = listLeadingClauses(nameRows).filter((clause) => hasTitle(clause) && !isCourse(clause));
  return names.findLast(({ title }) => namesNumberedWork(title)) ?? names.at(-1);
}

/** The nearest clause of `rows` that can serve as a title where none is a name. */
export function findTextAbove(rows: Row[]): RowClause | undefined {
  return listLeadingClauses(rows).at(-1);
}
