import { deleteRows } from '@/domain/deletion';
import type { MarkDraft } from '@/domain/marks';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

/** A boolean result is false if `updateTables` refused the change. */
export interface MarkActions {
  /** Adds a mark when `id` is undefined. */
  saveMark(id: string | undefined, draft: MarkDraft): boolean;
  deleteMark(id: string): boolean;
}

export function createMarkActions({ store, updateTables }: StoreContext): MarkActions {
  return {
    saveMark(id, draft) {
      return updateTables(
        ({ marks, assignments }, { createId }) => {
          // The linked assignment can be deleted while the form is open.
          const assignmentId = findById(assignments, draft.assignmentId)?.id ?? null;
          return { marks: upsertRows(marks, [{ ...draft, id: id ?? createId(), assignmentId }]) };
        },
        { message: t(id ? 'undo.changed' : 'undo.added', { name: draft.title }) },
      );
    },

    deleteMark(id) {
      const mark = findById(store.getState().tables.marks, id);
      if (!mark) return true;
      return updateTables((tables) => deleteRows(tables, 'marks', [id]), { deletedName: mark.title });
    },
  };
}
