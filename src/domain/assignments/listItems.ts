import { groupBy } from '../collections';
import type { Assignment } from '../schema';
import { type AssignmentGroups, GROUP_NAMES, type GroupName, sortGroup } from './grouping';

export type ListItem =
  | { kind: 'header'; key: GroupName; count: number; isExpanded: boolean }
  | { kind: 'assignment'; key: string; assignment: Assignment }
  | {
      kind: 'seriesToggle';
      key: string;
      seriesId: string;
      title: string;
      count: number;
      isExpanded: boolean;
    };

interface Expansion {
  isCompletedExpanded: boolean;
  /** `all` lists every occurrence in date order, with no toggles. */
  expandedSeriesIds: string[] | 'all';
}

export function toListItem(assignment: Assignment): ListItem {
  return { kind: 'assignment', key: `assignment:${assignment.id}`, assignment };
}

/** Shows the next occurrence of each series, then a toggle, then the rest if the series is expanded. */
function collapseSeries(assignments: Assignment[], expandedSeriesIds: string[]): ListItem[] {
  const items: ListItem[] = [];
  const groups = groupBy(assignments, (assignment) => assignment.seriesId ?? assignment);
  for (const [next, ...rest] of groups.values()) {
    if (!next) continue;
    items.push(toListItem(next));
    if (!next.seriesId || rest.length === 0) continue;
    const { seriesId } = next;
    const isExpanded = expandedSeriesIds.includes(seriesId);
    items.push({
      kind: 'seriesToggle',
      key: `series:${seriesId}`,
      seriesId,
      title: next.title,
      count: rest.length,
      isExpanded,
    });
    if (isExpanded) items.push(...rest.map(toListItem));
  }
  return items;
}

/** Flattens the groups into the rows of the assignment list. Empty groups are omitted. */
export function buildListItems(
  groups: AssignmentGroups,
  { isCompletedExpanded, expandedSeriesIds }: Expansion,
): ListItem[] {
  return GROUP_NAMES.filter((name) => groups[name].length > 0).flatMap((name) => {
    const isExpanded = name !== 'completed' || isCompletedExpanded;
    const header: ListItem = { kind: 'header', key: name, count: groups[name].length, isExpanded };
    if (!isExpanded) return [header];
    const sorted = sortGroup(name, groups[name]);
    const collapsesSeries = name === 'later' && expandedSeriesIds !== 'all';
    return [
      header,
      ...(collapsesSeries ? collapseSeries(sorted, expandedSeriesIds) : sorted.map(toListItem)),
    ];
  });
}
