import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { type AssignmentFilter, filterAssignments } from '@/domain/assignments/filtering';
import { getGroupingTimestamp, groupAssignments, listGroupBoundaries } from '@/domain/assignments/grouping';
import { buildListItems, type ListItem } from '@/domain/assignments/listItems';
import { toggleItem } from '@/domain/collections';

import { useToday } from './useClock';
import { usePlannerState, useTable } from './usePlanner';

interface AssignmentListModel {
  items: ListItem[];
  emptyReason: 'nothingYet' | 'noMatches' | 'allDone' | null;
  /** Expands or collapses the Completed header or a series toggle. */
  toggleExpanded(item: ListItem): void;
}

export function useAssignmentList(filter: AssignmentFilter): AssignmentListModel {
  const latestAssignments = useTable('assignments');
  const deferredAssignments = useDeferredValue(latestAssignments);
  // A tick is painted before the list regroups. An added or deleted row is its own feedback, so it does not wait.
  const assignments =
    deferredAssignments.length === latestAssignments.length ? deferredAssignments : latestAssignments;
  const subjects = useTable('subjects');
  const today = useToday();
  const boundaries = useMemo(() => listGroupBoundaries(assignments, today), [assignments, today]);
  const groupingTimestamp = usePlannerState((state) => getGroupingTimestamp(boundaries, state.now));
  const [expandedSeriesIds, setExpandedSeriesIds] = useState<string[]>([]);
  // A search shows all its matches, so Completed starts expanded there.
  const [completedExpansion, setCompletedExpansion] = useState({ browse: false, search: true });
  const mode = filter.query.trim() === '' ? 'browse' : 'search';
  const isCompletedExpanded = completedExpansion[mode];

  const matches = useMemo(
    () => filterAssignments(assignments, subjects, filter),
    [assignments, subjects, filter],
  );
  const groups = useMemo(() => groupAssignments(matches, groupingTimestamp), [matches, groupingTimestamp]);
  const items = useMemo(
    () =>
      buildListItems(groups, {
        isCompletedExpanded,
        expandedSeriesIds: mode === 'search' ? 'all' : expandedSeriesIds,
      }),
    [groups, isCompletedExpanded, mode, expandedSeriesIds],
  );

  const toggleExpanded = useCallback(
    (item: ListItem) => {
      if (item.kind === 'seriesToggle') setExpandedSeriesIds((ids) => toggleItem(ids, item.seriesId));
      else setCompletedExpansion((expansion) => ({ ...expansion, [mode]: !expansion[mode] }));
    },
    [mode],
  );

  function getEmptyReason(): AssignmentListModel['emptyReason'] {
    if (assignments.length === 0) return 'nothingYet';
    if (matches.length === 0) return 'noMatches';
    return mode === 'browse' && groups.completed.length === matches.length ? 'allDone' : null;
  }

  return { items, emptyReason: getEmptyReason(), toggleExpanded };
}
