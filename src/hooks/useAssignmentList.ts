import { useCallback, useEffect, useMemo, useState } from 'react';

import { type AssignmentFilter, filterAssignments, isFilterActive } from '@/domain/assignments/filtering';
import { groupAssignments } from '@/domain/assignments/grouping';
import { buildListItems, type ListItem } from '@/domain/assignments/listItems';
import { prepareSearch, searchAssignments } from '@/domain/assignments/search';
import { toggleItem } from '@/domain/collections';
import { getMinuteTick } from '@/domain/dates';
import { createRowLabels } from '@/formatting/listDescriptions';
import { getListedAssignments } from '@/store/tickHold';

import { useToday } from './useClock';
import { useGroupingTimestamp } from './useGroupingTimestamp';
import { useFormatter, usePlannerState, useServices, useTable } from './usePlanner';

export type EmptyReason = 'nothingYet' | 'noFilterMatches' | 'noSearchMatches' | 'nothingUpNext' | 'allDone';

interface AssignmentListModel {
  items: ListItem[];
  emptyReason: EmptyReason | null;
  toggleExpanded(key: string): void;
}

/** A search shows all its matches, so Completed starts expanded there. */
const INITIAL_EXPANDED_KEYS: Record<'browse' | 'search', string[]> = { browse: [], search: ['completed'] };

/** `query` is null while the search bar is closed. */
export function useAssignmentList(filter: AssignmentFilter, query: string | null): AssignmentListModel {
  const { clock } = useServices();
  const assignments = usePlannerState(getListedAssignments);
  const subjects = useTable('subjects');
  const formatter = useFormatter();
  const today = useToday();
  const groupingTimestamp = useGroupingTimestamp(assignments);
  // Late work can leave Up next in any minute, not only when the groups change.
  const now = usePlannerState((state) => (filter.isUpNext ? getMinuteTick(state.now) : groupingTimestamp));
  const isSearch = query !== null && query.trim() !== '';
  const mode = isSearch ? 'search' : 'browse';
  const [expandedKeysByMode, setExpandedKeysByMode] = useState(INITIAL_EXPANDED_KEYS);
  const expandedKeys = expandedKeysByMode[mode];

  const labels = useMemo(() => createRowLabels(subjects, today, formatter), [subjects, today, formatter]);
  useEffect(() => {
    if (query !== '') return undefined;
    // This runs while the keyboard opens.
    return clock.setTimeout(() => prepareSearch(assignments, labels), 0);
  }, [assignments, clock, labels, query]);

  const matches = useMemo(
    () => searchAssignments(filterAssignments(assignments, filter, now), query ?? '', labels),
    [assignments, filter, now, query, labels],
  );
  const groups = useMemo(() => groupAssignments(matches, now), [matches, now]);
  const items = useMemo(
    () => buildListItems(groups, { expandedKeys, isSearch }),
    [groups, expandedKeys, isSearch],
  );

  const toggleExpanded = useCallback(
    (key: string) => setExpandedKeysByMode((keys) => ({ ...keys, [mode]: toggleItem(keys[mode], key) })),
    [mode],
  );

  function getEmptyReason(): EmptyReason | null {
    if (assignments.length === 0) return 'nothingYet';
    if (matches.length > 0) return !isSearch && groups.completed.length === matches.length ? 'allDone' : null;
    if (filter.isUpNext && !isSearch) return 'nothingUpNext';
    return isFilterActive(filter) ? 'noFilterMatches' : 'noSearchMatches';
  }

  return { items, emptyReason: getEmptyReason(), toggleExpanded };
}
