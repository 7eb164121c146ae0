import { groupBy } from '../collections';
import type { Candidate } from './candidates';
import { hasDate, type RowClause } from './rows';
import { isProse, startsWithSessionLabel } from './vocabulary';

export interface Description {
  candidate: Candidate;
  title: string;
  notes: string;
  /** The other cells of a row that has no other candidate. */
  details: RowClause[];
  /** Set if the title includes it. */
  heading?: RowClause;
}

const MAX_DETAIL_COUNT = 10;
const ITEM_NUMBER = /^#?\d{1,2}[a-z]?$/;

function joinTitles(...titles: (string | undefined)[]): string {
  return titles.filter(Boolean).join(': ');
}

/** A row such as "3, Mar 16" under the header "Essay, Due" is "Essay 3". */
function getNumberedTitle({ entry }: Candidate, details: RowClause[]): string {
  const number = details.find(({ text }) => ITEM_NUMBER.test(text));
  const name = number?.column?.name || entry.columns?.find(({ role }) => role === 'work')?.name;
  return [name || entry.heading?.title, number?.text].filter(Boolean).join(' ');
}

function describeEntry(candidates: Candidate[]): Description[] {
  const usedClauses = new Set(
    candidates.flatMap(({ titleClause, parentClause }) => [titleClause, parentClause]),
  );
  const siblingsByTitle = groupBy(candidates, ({ titleClause }) => titleClause);
  const details = (candidates[0]?.entry.cells.flat() ?? [])
    .filter((clause) => !usedClauses.has(clause) && !hasDate(clause))
    .slice(0, MAX_DETAIL_COUNT);
  const detailNotes = details
    .filter(
      ({ text, title, column, marker }) =>
        (title !== '' || text.includes('%')) &&
        !marker &&
        column?.role !== 'course' &&
        column?.role !== 'notDue',
    )
    .map(({ text }) => text);

  return candidates.map((candidate) => {
    const { titleClause, dateClause, parentClause } = candidate;
    const name = joinTitles(parentClause?.title, titleClause?.title ?? getNumberedTitle(candidate, details));
    const remark =
      dateClause === titleClause || dateClause.title === '' ? dateClause.remark : dateClause.title;
    const hasSiblings = (siblingsByTitle.get(titleClause)?.length ?? 0) > 1;
    if (hasSiblings && startsWithSessionLabel(remark)) {
      return { candidate, details, title: `${name} (${remark})`, notes: detailNotes.join('\n') };
    }
    const title = hasSiblings ? joinTitles(name, dateClause.column?.name) : name;
    return { candidate, details, title, notes: [remark, ...detailNotes].filter(Boolean).join('\n') };
  });
}

/** The title and notes of each candidate. A title that occurs under several headings starts with its own. */
export function describeCandidates(candidates: Candidate[]): Description[] {
  const descriptions = [...groupBy(candidates, ({ entry }) => entry).values()].flatMap(describeEntry);
  const ambiguousTitles = new Set(
    [...groupBy(descriptions, ({ title }) => title)]
      .filter(([, group]) => new Set(group.map(({ candidate }) => candidate.entry.heading)).size > 1)
      .map(([title]) => title),
  );
  return descriptions.map((description) => {
    const { heading } = description.candidate.entry;
    return heading &&
      !isProse(heading.title) &&
      ambiguousTitles.has(description.title) &&
      !/\d/.test(description.title)
      ? { ...description, heading, title: joinTitles(heading.title, description.title) }
      : description;
  });
}
