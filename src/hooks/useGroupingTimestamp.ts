import { useMemo } from 'react';

import { getGroupingTimestamp, listGroupBoundaries } from '@/domain/assignments/grouping';
import type { Assignment } from '@/domain/schema';

import { useToday } from './useClock';
import { usePlannerState } from './usePlanner';

/** A timestamp that advances only at midnight, and when one of `assignments` becomes overdue. */
export function useGroupingTimestamp(assignments: Assignment[]): number {
  const today = useToday();
  const boundaries = useMemo(() => listGroupBoundaries(assignments, today), [assignments, today]);
  return usePlannerState((state) => getGroupingTimestamp(boundaries, state.now));
}
