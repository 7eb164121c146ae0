import { toggleItem } from '@/domain/collections';
import { TICK_HOLD_MS, TRANSITION } from '@/theme/motion';

import type { StoreContext } from '../context';
import type { TickHold } from '../state';
import { getActiveTickHold } from '../tickHold';
import { createTimer } from '../timer';
import type { AssignmentActions } from './assignmentActions';

export interface TickActions {
  /** Completes or reopens at once, while lists keep the row in place for a moment. Each tick restarts that moment. */
  tickAssignment(id: string): void;
}

export function createTickActions(
  { store, services }: StoreContext,
  { toggleCompleted }: AssignmentActions,
): TickActions {
  const timer = createTimer(services.clock);

  function startExit(hold: TickHold): void {
    store.setState({ tickHold: { ...hold, isExiting: true } });
    timer.start(() => store.setState({ tickHold: null }), TRANSITION.duration);
  }

  return {
    tickAssignment(id) {
      const before = store.getState();
      const activeHold = getActiveTickHold(before);
      const extendedHold = activeHold?.isExiting ? null : activeHold;
      const pendingHold = {
        listedAssignments: extendedHold?.listedAssignments ?? before.tables.assignments,
        storedAssignments: null,
        toggledIds: toggleItem(extendedHold?.toggledIds ?? [], id),
        isExiting: false,
      };
      // The hold starts before the write, so that no list sees the new table and schedules a render.
      store.setState({ tickHold: pendingHold });
      toggleCompleted(id);

      const storedAssignments = store.getState().tables.assignments;
      if (storedAssignments === before.tables.assignments) return store.setState({ tickHold: activeHold });
      const tickHold = { ...pendingHold, storedAssignments };
      store.setState({ tickHold });
      timer.start(() => startExit(tickHold), TICK_HOLD_MS);
    },
  };
}
