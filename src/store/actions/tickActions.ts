import { toggleItem } from '@/domain/collections';
import { TICK_HOLD_MS, TRANSITION } from '@/theme/motion';

import type { StoreContext } from '../context';
import { getActiveTickHold } from '../tickHold';
import { createTimer } from '../timer';
import type { AssignmentActions } from './assignmentActions';

export interface TickActions {
  /**
   * Shows the tick at once, and completes or reopens in the next task. Lists keep the row in place for a moment,
   * which each tick restarts.
   */
  tickAssignment(id: string): void;
  /** Writes the ticks that are only shown so far. */
  flushTicks(): void;
}

export function createTickActions(
  { store, services }: StoreContext,
  { toggleCompleted }: AssignmentActions,
): TickActions {
  const timer = createTimer(services.clock);
  const pendingIds: string[] = [];

  function startExit(): void {
    const hold = getActiveTickHold(store.getState());
    store.setState({ tickHold: hold && { ...hold, isExiting: true } });
    timer.start(() => store.setState({ tickHold: null }), TRANSITION.duration);
  }

  function writeTick(id: string): void {
    const hold = getActiveTickHold(store.getState());
    if (!hold) return toggleCompleted(id);
    // The hold stays active during the write, so that no list sees the new table and schedules a render.
    store.setState({ tickHold: { ...hold, storedAssignments: null } });
    toggleCompleted(id);

    const storedAssignments = store.getState().tables.assignments;
    const wasRefused = storedAssignments === hold.storedAssignments;
    const toggledIds = wasRefused ? toggleItem(hold.toggledIds, id) : hold.toggledIds;
    store.setState({ tickHold: { ...hold, storedAssignments, toggledIds } });
  }

  function flushTicks(): void {
    for (const id of pendingIds.splice(0)) writeTick(id);
  }

  // Android suspends timers in the background.
  store.subscribe(({ isForeground }) => {
    if (!isForeground) flushTicks();
  });

  return {
    flushTicks,

    tickAssignment(id) {
      const state = store.getState();
      const activeHold = getActiveTickHold(state);
      const extendedHold = activeHold?.isExiting ? null : activeHold;
      pendingIds.push(id);
      store.setState({
        tickHold: {
          listedAssignments: extendedHold?.listedAssignments ?? state.tables.assignments,
          storedAssignments: state.tables.assignments,
          toggledIds: toggleItem(extendedHold?.toggledIds ?? [], id),
          isExiting: false,
        },
      });
      services.clock.setTimeout(flushTicks, 0);
      timer.start(startExit, TICK_HOLD_MS);
    },
  };
}
