import type { Cancellation, ImportReview, ReviewGroup, ReviewItem } from './review';
import type { UnreadEntry } from './source';

type Section = 'moved' | 'cancelled' | 'unread';

export type ReviewRow = { key: string } & (
  | { kind: 'section'; section: Section }
  | { kind: 'group'; group: ReviewGroup }
  | { kind: 'disclosure'; group: ReviewGroup; count: number; isExpanded: boolean }
  | { kind: 'item'; item: ReviewItem }
  | { kind: 'cancellation'; cancellation: Cancellation }
  | { kind: 'unread'; entry: UnreadEntry }
);

function toItemRow(item: ReviewItem): ReviewRow {
  return { key: `item:${item.id}`, kind: 'item', item };
}

function addHeading(section: Section, rows: ReviewRow[]): ReviewRow[] {
  return rows.length > 0 ? [{ key: section, kind: 'section', section }, ...rows] : [];
}

/** A row that the student corrected stays in view, whatever it has become. */
function isCollapsed({ status, correction }: ReviewItem): boolean {
  return (status === 'past' || status === 'other') && !correction;
}

function listGroupRows(group: ReviewGroup, isExpanded: boolean): ReviewRow[] {
  const items = group.items.filter(
    ({ status, correction }) => status !== 'moved' && (status !== 'stored' || correction),
  );
  const collapsedRows = items.filter(isCollapsed).map(toItemRow);
  const rows: ReviewRow[] = [
    { key: `group:${group.key}`, kind: 'group', group },
    ...items.filter((item) => !isCollapsed(item)).map(toItemRow),
  ];
  if (collapsedRows.length > 0) {
    rows.push({
      key: `disclosure:${group.key}`,
      kind: 'disclosure',
      group,
      count: collapsedRows.length,
      isExpanded,
    });
  }
  return isExpanded ? [...rows, ...collapsedRows] : rows;
}

/** Moved and cancelled deadlines, then each group, then what could not be read. */
export function listReviewRows(
  { source, groups, items, cancellations }: ImportReview,
  expandedKeys: string[],
): ReviewRow[] {
  // A calendar's UIDs match in any subject, but the same list can be new work for another subject.
  const undecidedGroups = groups.filter(
    (group) => source.origin === 'list' || group.items.some(({ match }) => !match?.isCertain),
  );
  return [
    ...addHeading('moved', items.filter(({ status }) => status === 'moved').map(toItemRow)),
    ...addHeading(
      'cancelled',
      cancellations.map((cancellation) => ({
        key: `cancellation:${cancellation.assignment.id}`,
        kind: 'cancellation',
        cancellation,
      })),
    ),
    ...undecidedGroups.flatMap((group) => listGroupRows(group, expandedKeys.includes(group.key))),
    ...addHeading(
      'unread',
      source.unreadEntries.map((entry, index) => ({ key: `unread:${index}`, kind: 'unread', entry })),
    ),
  ];
}
