import { deleteRows, type DeletionTarget, restoreRows } from '@/domain/deletion';

import type { StoreContext } from '../context';
import { createTimer } from '../timer';

const UNDO_TIMEOUT_MS = 5000;

export interface DeletionActions {
  /** Each delete restarts the undo timeout, and one undo restores them all. */
  deleteWithUndo(target: DeletionTarget): void;
  undoDeletions(): void;
}

export function createDeletionActions({ store, services, updateTables }: StoreContext): DeletionActions {
  const undoTimer = createTimer(services.clock);

  return {
    deleteWithUndo(target) {
      const { tables, deletion } = deleteRows(store.getState().tables, target);
      if (deletion.assignments.length + deletion.marks.length === 0) return;
      updateTables(() => tables);
      store.setState(({ deletions }) => ({ deletions: [...deletions, deletion] }));
      undoTimer.start(() => store.setState({ deletions: [] }), UNDO_TIMEOUT_MS);
    },

    undoDeletions() {
      const { deletions } = store.getState();
      undoTimer.cancel();
      updateTables((tables) => deletions.reduceRight(restoreRows, tables));
      store.setState({ deletions: [] });
    },
  };
}
