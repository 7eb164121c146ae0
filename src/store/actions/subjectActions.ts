import { type NewTermDraft, startNewTerm, type WorkOutcomes } from '@/domain/newTerm';
import {
  appendSubjects,
  createSubject,
  deleteSubject,
  findSubjectByName,
  moveSubject,
  type SubjectDraft,
  toSubjectFields,
} from '@/domain/subjects';
import { findById, updateWhere, upsertRows } from '@/domain/tables';
import { describeSubject } from '@/formatting/describeSubject';
import { t } from '@/locales/i18n';
import { SUBJECT_COLORS } from '@/theme/colors';

import type { StoreContext } from '../context';

/** A boolean result is false if `updateTables` refused the change. */
export interface SubjectActions {
  /** Returns the new subject's id, or null if refused. It has no undo, because an open form then refers to the subject. */
  addSubject(draft: SubjectDraft): string | null;
  /** Adds `draft` unless its name is blank, and a subject for each of `names`. */
  addSubjects(names: string[], draft: SubjectDraft): boolean;
  updateSubject(id: string, draft: SubjectDraft): boolean;
  moveSubject(fromIndex: number, toIndex: number): void;
  /** Moves the subject's items to `targetId`, or deletes them if it is null. */
  deleteSubject(id: string, targetId: string | null): boolean;
  startNewTerm(draft: NewTermDraft, workOutcomes: WorkOutcomes): boolean;
}

export function createSubjectActions({
  store,
  updateTables,
  createWriteContext,
}: StoreContext): SubjectActions {
  return {
    addSubject(draft) {
      const { subjects } = store.getState().tables;
      // The Return key and the button can both submit a name before the form validates again.
      const subject =
        findSubjectByName(subjects, draft.name) ?? createSubject(subjects, draft, createWriteContext());
      return updateTables(() => ({ subjects: upsertRows(subjects, [subject]) })) ? subject.id : null;
    },

    addSubjects(names, draft) {
      const existing = store.getState().tables.subjects;
      const subjects = appendSubjects(
        existing,
        { names, draft, palette: SUBJECT_COLORS },
        createWriteContext(),
      );
      const added = subjects.slice(existing.length);
      if (!added[0]) return true;
      return updateTables(() => ({ subjects }), {
        message: t('subjects.added', { name: added[0].name, count: added.length }),
      });
    },

    updateSubject(id, draft) {
      const fields = toSubjectFields(draft);
      return updateTables(
        ({ subjects }) => ({ subjects: updateWhere(subjects, (subject) => subject.id === id, fields) }),
        { message: t('undo.changed', { name: describeSubject(fields) }) },
      );
    },

    moveSubject: (fromIndex, toIndex) =>
      updateTables(({ subjects }) => ({ subjects: moveSubject(subjects, fromIndex, toIndex) })),

    deleteSubject(id, targetId) {
      const subject = findById(store.getState().tables.subjects, id);
      if (!subject) return true;
      return updateTables((tables) => deleteSubject(tables, id, targetId), {
        deletedName: describeSubject(subject),
      });
    },

    startNewTerm: (draft, workOutcomes) =>
      updateTables((tables, write) => startNewTerm(tables, draft, workOutcomes, write), {
        message: t('newTerm.started'),
      }),
  };
}
