import {
  createSubject,
  deleteSubject,
  findSubjectByName,
  moveSubject,
  type SubjectDraft,
  toSubjectFields,
} from '@/domain/subjects';
import { findById, updateWhere, upsertRows } from '@/domain/tables';

import type { StoreContext } from '../context';

export interface SubjectActions {
  /** Returns the new subject's id. */
  addSubject(draft: SubjectDraft): string;
  updateSubject(id: string, draft: SubjectDraft): void;
  moveSubject(fromIndex: number, toIndex: number): void;
  /** Moves the subject's items to `targetId`, or deletes them if it is null. */
  deleteSubject(id: string, targetId: string | null): void;
}

export function createSubjectActions({
  store,
  updateTables,
  createWriteContext,
}: StoreContext): SubjectActions {
  return {
    addSubject(draft) {
      const { subjects } = store.getState().tables;
      // A double tap can submit the same name twice before the form validates again.
      const subject =
        findSubjectByName(subjects, draft.name) ?? createSubject(subjects, draft, createWriteContext());
      updateTables(() => ({ subjects: upsertRows(subjects, [subject]) }));
      return subject.id;
    },

    updateSubject: (id, draft) =>
      updateTables(({ subjects }) => ({
        subjects: updateWhere(subjects, (subject) => subject.id === id, toSubjectFields(draft)),
      })),

    moveSubject: (fromIndex, toIndex) =>
      updateTables(({ subjects }) => ({ subjects: moveSubject(subjects, fromIndex, toIndex) })),

    deleteSubject(id, targetId) {
      const subject = findById(store.getState().tables.subjects, id);
      if (subject)
        updateTables((tables) => deleteSubject(tables, id, targetId), { deletedName: subject.name });
    },
  };
}
