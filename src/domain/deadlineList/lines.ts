import { memoize } from '../collections';
import { collapseWhitespace } from '../text';
import { parseHeader } from './columns';
import { normalizeLines } from './normalization';
import { countWords } from './vocabulary';

export interface Line {
  /** The line as the review shows it. */
  text: string;
  /** One element unless the line is part of a table. */
  cells: string[];
  hasTabs: boolean;
  followsBlankLine: boolean;
}

const HAS_CONTENT = /[\p{L}\p{N}]/u;
const BULLET = /^(?:\[[ x]\] |\(?\d{1,2}\) |o |#+ |[^\p{L}\p{N}"“'‘([<#¿¡$£€])+/u;
const LIST_NUMBER = /^\d{1,2}\. (?=.*\d)/;
const MARKDOWN_LINK = /\[([^[\]]*)\]\([^()]*\)/g;
/** Bold and code marks, and struck-out text, which is a date that no longer applies. */
const MARKDOWN_STYLE = /\*+|__|`|~~[^~]*~~/g;
/** Two spaces after punctuation separate sentences, not columns. */
const COLUMN_GAP = /(?<![.,:;!?\s])\s{2,}|\s{3,}/;
const CSV_DELIMITERS = [',', ';'];
const MAX_HEADER_LENGTH = 200;

function cleanCell(cell: string): string {
  const text = cell
    .replace(MARKDOWN_LINK, '$1')
    .replace(/<br ?\/?>/gi, '; ')
    .replace(MARKDOWN_STYLE, '');
  return collapseWhitespace(text).replace(BULLET, '').replace(LIST_NUMBER, '');
}

/** Spreadsheets put quotes around a cell that contains the delimiter. */
const getCellPattern = memoize(
  (delimiter: string) =>
    new RegExp(`${delimiter}(?: ?"((?:[^"]|"")*)"(?=${delimiter}|$)|([^${delimiter}]*))`, 'g'),
);

function splitDelimited(line: string, delimiter: string): string[] {
  return Array.from(
    `${delimiter}${line}`.matchAll(getCellPattern(delimiter)),
    ([, quoted, plain = '']) => quoted?.replaceAll('""', '"') ?? plain,
  );
}

function splitCells(line: string, csvDelimiter: string | undefined): string[] {
  if (line.includes('\t')) return splitDelimited(line, '\t');
  if (line.includes('|'))
    return line
      .trim()
      .replace(/^\||\|$/g, '')
      .split('|');
  return csvDelimiter ? splitDelimited(line, csvDelimiter) : line.trim().split(COLUMN_GAP);
}

/** Commas and semicolons separate cells only below a header that uses them. */
function findCsvDelimiter(line: string): string | undefined {
  if (line.length > MAX_HEADER_LENGTH || /\d|[.:!?]\s*$/.test(line)) return undefined;
  return CSV_DELIMITERS.find((delimiter) => {
    const labels = splitDelimited(line, delimiter).map(cleanCell);
    return labels.every((label) => countWords(label) <= 2) && parseHeader(labels);
  });
}

/** The lines of `text` that have content, split into cells and without bullets or Markdown. */
export function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let csvDelimiter: string | undefined;
  let followsBlankLine = false;

  for (const line of normalizeLines(text)) {
    if (HAS_CONTENT.test(line)) {
      csvDelimiter ??= findCsvDelimiter(line);
      const cells = splitCells(line, csvDelimiter).map(cleanCell);
      lines.push({ text: collapseWhitespace(line), cells, hasTabs: line.includes('\t'), followsBlankLine });
    }
    followsBlankLine = !HAS_CONTENT.test(line);
  }
  return lines;
}
