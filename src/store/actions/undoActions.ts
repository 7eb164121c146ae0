import type { StoreContext } from '../context';
import { createTimer } from '../timer';
import { pruneUndoStack, revertUndoEntry } from '../undoStack';
import type { TickActions } from './tickActions';

export interface UndoActions {
  /** The previous action is offered next, if its own timeout has not passed. */
  undoLastAction(): void;
}

export function createUndoActions(
  { store, services: { clock } }: StoreContext,
  { flushTicks }: TickActions,
): UndoActions {
  const expiryTimer = createTimer(clock);

  store.subscribe(({ undoStack }, previous) => {
    if (undoStack === previous.undoStack) return;
    const latest = undoStack.at(-1);
    if (!latest) return expiryTimer.cancel();
    expiryTimer.start(() => store.setState({ undoStack: [] }), latest.expiresAt - clock.now().getTime());
  });

  return {
    undoLastAction() {
      flushTicks();
      const state = store.getState();
      const latest = state.undoStack.at(-1);
      if (!latest) return;
      const tables = revertUndoEntry(state.tables, latest);
      const now = clock.now().getTime();
      store.setState({ tables, now, undoStack: pruneUndoStack(state.undoStack.slice(0, -1), tables, now) });
    },
  };
}
