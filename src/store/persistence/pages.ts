import { SCHEMA_VERSION } from '@/domain/schema';
import { takePrefix } from '@/domain/text';

const ROWS_PER_PAGE = 100;
/** Android can write a larger value and then fail to read it. */
const MAX_PART_LENGTH = 200_000;

/** A run of a table's rows, or a whole document that is not a table. Its JSON is stored under `keys`. */
export interface Page {
  data: unknown;
  keys: string[];
}

function listRows(page: Page): unknown[] {
  return Array.isArray(page.data) ? page.data : [];
}

/** Divides `data` into pages, reusing stored pages whose rows are the same objects. */
export function paginate(
  data: unknown,
  storedPages: Page[],
  createPage: (pageData: unknown) => Page,
): Page[] {
  if (!Array.isArray(data) || data.length === 0) return [createPage(data)];

  // Small pages are not reused, so that added rows merge instead of making a page each.
  const reusablePages = storedPages.filter((page) => listRows(page).length >= ROWS_PER_PAGE / 2);
  const pagesByFirstRow = new Map(reusablePages.map((page) => [listRows(page)[0], page]));
  const findUnchangedPage = (startIndex: number): Page | undefined => {
    const page = pagesByFirstRow.get(data[startIndex]);
    return page && listRows(page).every((row, offset) => row === data[startIndex + offset])
      ? page
      : undefined;
  };

  const pages: Page[] = [];
  let startIndex = 0;
  while (startIndex < data.length) {
    let page = findUnchangedPage(startIndex);
    if (!page) {
      const rows = data.slice(startIndex, startIndex + ROWS_PER_PAGE);
      const unchangedOffset = rows.findIndex((_row, offset) => findUnchangedPage(startIndex + offset));
      page = createPage(unchangedOffset < 0 ? rows : rows.slice(0, unchangedOffset));
    }
    pages.push(page);
    startIndex += listRows(page).length;
  }
  return pages;
}

export function joinPages(pages: Page[]): unknown {
  return pages.length > 1 ? pages.flatMap((page) => page.data) : pages[0]?.data;
}

/** Validation copies every row. This points the pages at the copies, so that the next save can reuse them. */
export function rebindPages(pages: Page[], data: unknown): Page[] {
  if (!Array.isArray(data)) return pages;
  const remainingRows = [...data];
  return pages.map((page) => ({ keys: page.keys, data: remainingRows.splice(0, listRows(page).length) }));
}

export function serializePage(data: unknown): string[] {
  const parts: string[] = [];
  let text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
  while (text !== '') {
    const part = takePrefix(text, MAX_PART_LENGTH);
    parts.push(part);
    text = text.slice(part.length);
  }
  return parts;
}
