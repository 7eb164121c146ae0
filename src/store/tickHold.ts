import type { Assignment } from '@/domain/schema';

import type { PlannerState, TickHold } from './state';

/** Any other change to the assignments, such as an undo, ends the hold. */
export function getActiveTickHold({ tickHold, tables }: PlannerState): TickHold | null {
  const stored = tickHold?.storedAssignments;
  return stored === null || stored === tables.assignments ? tickHold : null;
}

export function getListedAssignments(state: PlannerState): Assignment[] {
  return getActiveTickHold(state)?.listedAssignments ?? state.tables.assignments;
}

export function getExitingIds(state: PlannerState): string[] | undefined {
  const hold = getActiveTickHold(state);
  return hold?.isExiting ? hold.toggledIds : undefined;
}
