import { useCallback, useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  type AssignmentFilter,
  EMPTY_FILTER,
  isFilterActive,
  widenFilter,
} from '@/domain/assignments/filtering';
import { memoize } from '@/domain/collections';
import type { Assignment, Subject } from '@/domain/schema';
import { collectIds } from '@/domain/tables';
import type { PlannerState } from '@/store/state';
import { getListedAssignments } from '@/store/tickHold';

import { usePlanner, usePlannerState } from './usePlanner';
import { useSubject, useSubjects } from './useSubjects';

/** The list's filter. It drops a deleted subject, and any condition that would hide work as it is added. */
export function useAssignmentFilter(): [AssignmentFilter, (changes: Partial<AssignmentFilter>) => void] {
  const { store } = usePlanner();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const isSubjectDeleted = useSubject(filter.subjectId) === undefined && filter.subjectId !== null;
  if (isSubjectDeleted) setFilter({ ...filter, subjectId: null });

  const isActive = isFilterActive(filter);
  useEffect(() => {
    if (!isActive) return undefined;
    return store.subscribe(({ tables: { assignments }, now }, previous) => {
      if (assignments.length <= previous.tables.assignments.length) return;
      const previousIds = collectIds(previous.tables.assignments);
      const firstAdded = assignments.find(({ id }) => !previousIds.has(id));
      if (firstAdded) setFilter((current) => widenFilter(current, firstAdded, now));
    });
  }, [isActive, store]);

  const updateFilter = useCallback(
    (changes: Partial<AssignmentFilter>) => setFilter((current) => ({ ...current, ...changes })),
    [],
  );
  return [filter, updateFilter];
}

const listOpenSubjectIds = memoize<Assignment[], Set<string>>(
  (assignments) =>
    new Set(assignments.filter(({ status }) => status === 'open').map(({ subjectId }) => subjectId)),
  new WeakMap(),
);

/** The subjects to filter by. An archived one is offered while it has open work or is selected. */
export function useFilterSubjects(selectedId: string | null): Subject[] {
  const subjects = useSubjects();
  const hasOpenWork = (state: PlannerState, id: string): boolean =>
    listOpenSubjectIds(getListedAssignments(state)).has(id);
  return usePlannerState(
    useShallow((state) =>
      subjects.filter(({ id, archived }) => !archived || id === selectedId || hasOpenWork(state, id)),
    ),
  );
}
