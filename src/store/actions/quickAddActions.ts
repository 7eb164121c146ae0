import { assignmentDraftSchema } from '@/domain/assignments/draft';
import { addFromDraft } from '@/domain/assignments/series';
import { createEntryDraft, interpretEntry, type QuickAddEntry } from '@/domain/quickAdd/entry';
import { type Assignment, MAX_NOTES_LENGTH } from '@/domain/schema';
import { describeValidationError } from '@/formatting/descriptions';
import { t } from '@/locales/i18n';

import type { StoreContext } from '../context';

/** Neither is set while the entry lacks a subject or a due date. */
interface QuickAddOutcome {
  /** What was saved. For a repeat, its first occurrence. */
  assignment?: Assignment;
  /** Why the entry is invalid, for the student. */
  error?: string;
}

export interface QuickAddActions {
  submitQuickAdd(entry: QuickAddEntry, defaultSubjectId?: string | null): QuickAddOutcome;
}

export function createQuickAddActions({ store, updateTables }: StoreContext): QuickAddActions {
  return {
    submitQuickAdd(entry, defaultSubjectId) {
      if (entry.text.length > MAX_NOTES_LENGTH) return { error: describeValidationError('notesTooLong') };
      const { tables, formatter } = store.getState();
      const result = interpretEntry(entry, {
        subjects: tables.subjects,
        dayFirst: formatter.isDayFirst(),
        defaultSubjectId,
      });
      if (!result?.subjectId || !result.dueDate) return {};

      const { data: draft, error } = assignmentDraftSchema.safeParse(
        createEntryDraft(entry, result, tables.settings.defaultOffsets),
      );
      if (!draft) return { error: describeValidationError(error.issues[0]?.message) };

      const isSaved = updateTables((current, write) => addFromDraft(current, draft, write), {
        message: t('quickAdd.added', { title: draft.title, due: formatter.formatDue(draft) }),
      });
      if (!isSaved) return { error: t('notice.refused') };
      return { assignment: store.getState().tables.assignments[tables.assignments.length] };
    },
  };
}
