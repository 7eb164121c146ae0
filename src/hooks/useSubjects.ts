import { useMemo } from 'react';

import type { Subject } from '@/domain/schema';
import { listActiveSubjects, sortSubjects } from '@/domain/subjects';
import { findById } from '@/domain/tables';

import { usePlannerState, useTable } from './usePlanner';

/** All subjects, in the student's order. */
export function useSubjects(): Subject[] {
  const subjects = useTable('subjects');
  return useMemo(() => sortSubjects(subjects), [subjects]);
}

export function useActiveSubjects(): Subject[] {
  return listActiveSubjects(useSubjects());
}

export function useSubject(id: string | null | undefined): Subject | undefined {
  return usePlannerState((state) => findById(state.tables.subjects, id));
}
