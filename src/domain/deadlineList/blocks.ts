import { findColumnRole } from './columns';
import { hasDate, hasTitle, isCourse, listClauses, type Row, type RowClause } from './rows';
import { hasUndecidedDate, isProse, isWorkHeading, namesNumberedWork, namesWork } from './vocabulary';

/** A dated row with the undated rows on either side. */
export interface Block {
  row: Row;
  above: Row[];
  below: Row[];
}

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

/** Whether `text` is a sentence, or a field such as "Weight: 5%". */
function isDescription(text: string): boolean {
  const label = /^([^:]+):./.exec(text)?.[1];
  return (
    isProse(text) ||
    text.endsWith('.') ||
    (label !== undefined && !['unknown', 'work'].includes(findColumnRole(label)))
  );
}

function rateAsTitle(row: Row | undefined): number {
  if (!row || !listClauses(row).some(hasTitle)) return 0;
  if (isDescription(row.line.text)) return 1;
  return namesWork(row.line.text) && !isWorkHeading(row.line.text) ? 3 : 2;
}

/** Positive if the dates belong to the text above them, negative if to the text below, judging by blank lines and the list's ends. */
function rateTitlesAbove(blocks: Block[]): number {
  const rowAboveFirst = blocks[0]?.above.at(-1);
  if (!rowAboveFirst) return -1;
  const countBlocks = (predicate: (block: Block) => boolean | undefined): number =>
    blocks.filter(predicate).length;
  if (countBlocks(({ below }) => below.length === 0) * 2 >= blocks.length) return 1;
  const spacing =
    countBlocks(({ below }) => below[0]?.line.followsBlankLine) -
    countBlocks(({ row }) => row.line.followsBlankLine);
  if (Math.abs(spacing) * 2 >= blocks.length) return spacing;
  return rateAsTitle(rowAboveFirst) - rateAsTitle(blocks.at(-1)?.below[0]);
}

/** The blocks whose row has only a date, and is named by the text above it. */
export function selectBlocksBelowTitles(blocks: Block[]): Set<Block> {
  const untitled = blocks.filter(
    ({ row }) =>
      !listClauses(row).some((clause) => hasTitle(clause) || clause.column) && !row.line.text.endsWith(':'),
  );
  const isMarked = ({ row }: Block): boolean => listClauses(row).some(({ marker }) => marker);
  const marked = untitled.filter(isMarked);
  const bare = untitled.filter((block) => !isMarked(block));
  // "Due Mar 16" usually follows its title, and a bare date usually heads what follows.
  return new Set([
    ...(rateTitlesAbove(marked) >= 0 ? marked : []),
    ...(rateTitlesAbove(bare) > 0 ? bare : []),
  ]);
}

/** The clause of `rows` that names the work below them. A line that the list repeats is a label instead. */
export function findTitleAbove(rows: Row[], repeatedTexts: Set<string>): RowClause | undefined {
  const clauses = rows
    .flatMap((row) => listClauses(row).slice(0, 1))
    .filter(({ line }) => !hasUndecidedDate(line.text));
  const titled = clauses.filter((clause) => hasTitle(clause) && !isCourse(clause));
  const names = titled.filter(({ line }) => !repeatedTexts.has(line.text) && !isDescription(line.text));
  return (
    names.findLast(({ title }) => namesNumberedWork(title)) ?? names.at(-1) ?? titled.at(-1) ?? clauses.at(-1)
  );
}
