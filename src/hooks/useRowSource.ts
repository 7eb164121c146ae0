import { useMemo } from 'react';

import { isOverdue } from '@/domain/assignments/grouping';
import { listLastOccurrenceIds } from '@/domain/assignments/series';
import { toDateString } from '@/domain/dates';
import type { Assignment } from '@/domain/schema';
import { indexById } from '@/domain/tables';
import type { RowSource } from '@/formatting/listDescriptions';
import { getListedAssignments } from '@/store/tickHold';

import { useCurrentMinute } from './useClock';
import { useFormatter, usePlannerState, useTable } from './usePlanner';

/** Subscribes once for a whole list. The returned function gives a row's props, which compare by identity. */
export function useRowSource(): (assignment: Assignment) => RowSource {
  const assignments = usePlannerState(getListedAssignments);
  const subjects = useTable('subjects');
  const formatter = useFormatter();
  const now = useCurrentMinute();

  return useMemo(() => {
    const subjectsById = indexById(subjects);
    const lastOccurrenceIds = listLastOccurrenceIds(assignments);
    const today = toDateString(now);
    return (assignment) => ({
      assignment,
      subject: subjectsById.get(assignment.subjectId),
      isOverdue: assignment.dueDate <= today && isOverdue(assignment, now),
      isLastOccurrence: lastOccurrenceIds.has(assignment.id),
      today,
      formatter,
    });
  }, [assignments, subjects, formatter, now]);
}
