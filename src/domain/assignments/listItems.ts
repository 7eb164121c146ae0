import { groupBy } from '../collections';
import type { Assignment } from '../schema';
import { type AssignmentGroups, GROUP_NAMES, type GroupName, sortGroup } from './grouping';

const MAX_UNCOLLAPSED_OVERDUE_COUNT = 5;
const COLLAPSED_OVERDUE_COUNT = 3;

/** A group's header, or a toggle for some of its rows. */
export type SectionItem = { count: number; isExpanded: boolean } & (
  | { kind: 'header'; key: GroupName }
  | { kind: 'overdueToggle'; key: string }
  | { kind: 'seriesToggle'; key: string; title: string }
);

export type ListItem = SectionItem | { kind: 'assignment'; key: string; assignment: Assignment };

interface Expansion {
  /** The keys of the expanded toggles, and `completed` if that group is expanded. */
  expandedKeys: string[];
  /** Lists all open work in date order, with no toggles. */
  isSearch: boolean;
}

export function toListItem(assignment: Assignment): ListItem {
  return { kind: 'assignment', key: `assignment:${assignment.id}`, assignment };
}

/** Shows the next occurrence of each series, then a toggle, then the rest if the series is expanded. */
function collapseSeries(assignments: Assignment[], expandedKeys: string[]): ListItem[] {
  const items: ListItem[] = [];
  const groups = groupBy(assignments, (assignment) => assignment.seriesId ?? assignment);
  for (const [next, ...rest] of groups.values()) {
    if (!next) continue;
    items.push(toListItem(next));
    if (rest.length === 0) continue;
    const key = `series:${next.seriesId}`;
    const isExpanded = expandedKeys.includes(key);
    items.push({ kind: 'seriesToggle', key, title: next.title, count: rest.length, isExpanded });
    if (isExpanded) items.push(...rest.map(toListItem));
  }
  return items;
}

/** A long Overdue group shows a toggle and its latest rows, so that Today stays in view. */
function collapseOverdue(assignments: Assignment[], expandedKeys: string[]): ListItem[] {
  if (assignments.length <= MAX_UNCOLLAPSED_OVERDUE_COUNT) return assignments.map(toListItem);
  const key = 'earlierOverdue';
  const isExpanded = expandedKeys.includes(key);
  const count = assignments.length - COLLAPSED_OVERDUE_COUNT;
  return [
    { kind: 'overdueToggle', key, count, isExpanded },
    ...assignments.slice(isExpanded ? 0 : count).map(toListItem),
  ];
}

/** Flattens the groups into the rows of the assignment list. Empty groups are omitted. */
export function buildListItems(groups: AssignmentGroups, { expandedKeys, isSearch }: Expansion): ListItem[] {
  function listRows(name: GroupName): ListItem[] {
    const sorted = sortGroup(name, groups[name]);
    if (name === 'overdue' && !isSearch) return collapseOverdue(sorted, expandedKeys);
    if (name === 'later' && !isSearch) return collapseSeries(sorted, expandedKeys);
    return sorted.map(toListItem);
  }

  return GROUP_NAMES.filter((name) => groups[name].length > 0).flatMap((name) => {
    const isExpanded = name !== 'completed' || expandedKeys.includes(name);
    const header: ListItem = { kind: 'header', key: name, count: groups[name].length, isExpanded };
    return isExpanded ? [header, ...listRows(name)] : [header];
  });
}
