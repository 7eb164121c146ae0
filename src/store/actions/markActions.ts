import type { MarkDraft } from '@/domain/marks';
import { findById, upsertRows } from '@/domain/tables';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

export interface MarkActions {
  /** Adds a mark when `id` is undefined. */
  saveMark(id: string | undefined, draft: MarkDraft): void;
}

export function createMarkActions({ updateTables, showNotice }: StoreContext): MarkActions {
  return {
    saveMark(id, draft) {
      updateTables(({ marks, assignments }, { createId }) => {
        // The linked assignment can be deleted while the form is open.
        const assignmentId = findById(assignments, draft.assignmentId)?.id ?? null;
        return { marks: upsertRows(marks, [{ ...draft, id: id ?? createId(), assignmentId }]) };
      });
      showNotice(t('notice.markSaved'));
    },
  };
}
