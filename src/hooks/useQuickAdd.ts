import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assignmentDraftSchema, createDraft } from '@/domain/assignments/draft';
import type { WallClock } from '@/domain/dates';
import { parseQuickAdd, type QuickAddField, type QuickAddResult } from '@/domain/quickAdd/parseQuickAdd';
import { findById } from '@/domain/tables';
import { describeValidationError } from '@/locales/descriptions';

import { usePlanner } from './usePlanner';
import { useReloadGuard } from './useReloadGuard';

interface Answers {
  subjectId?: string;
  dueDate?: string;
}

interface Entry {
  text: string;
  rejectedFields: QuickAddField[];
  /** What the student chose when asked. The text takes precedence. */
  answers: Answers;
  usesAlternativeDate: boolean;
  oneOffReminder: WallClock | null;
  wasSubmitted: boolean;
  error?: string;
}

const EMPTY_ENTRY: Entry = {
  text: '',
  rejectedFields: [],
  answers: {},
  usesAlternativeDate: false,
  oneOffReminder: null,
  wasSubmitted: false,
};

export interface QuickAddModel extends Pick<Entry, 'text' | 'oneOffReminder' | 'error'> {
  /** Null while the line is blank. */
  result: QuickAddResult | null;
  /** The field to ask for, after a submit that lacked it. */
  missingField: keyof Answers | null;
  setText(text: string): void;
  rejectField(field: QuickAddField): void;
  switchToAlternativeDate(): void;
  setOneOffReminder(reminder: WallClock | null): void;
  submitEntry(answers?: Answers): void;
}

export function useQuickAdd(): QuickAddModel {
  const { t } = useTranslation();
  const { store, actions, services } = usePlanner();
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  useReloadGuard(entry.text !== '');

  function interpretEntry({
    text,
    rejectedFields,
    answers,
    usesAlternativeDate,
  }: Entry): QuickAddResult | null {
    if (text.trim() === '') return null;
    // Read from the store directly, because a subject can be created in the same event that submits.
    const { tables, formatter } = store.getState();
    const { subjects } = tables;
    const parsed = parseQuickAdd(text, {
      now: services.clock.now(),
      subjects,
      dayFirst: formatter.isDayFirst(),
      rejectedFields,
    });
    const subjectId = parsed.subjectId ?? findById(subjects, answers.subjectId)?.id ?? null;
    if (usesAlternativeDate && parsed.alternativeDate) {
      return { ...parsed, subjectId, dueDate: parsed.alternativeDate, alternativeDate: parsed.dueDate };
    }
    return { ...parsed, subjectId, dueDate: parsed.dueDate ?? answers.dueDate ?? null };
  }

  function submitEntry(answers: Answers = {}): void {
    const submitted = { ...entry, answers: { ...entry.answers, ...answers }, wasSubmitted: true };
    const submittedResult = interpretEntry(submitted);
    if (!submittedResult) return;
    const { title, subjectId, dueDate, dueTime, type, priority } = submittedResult;
    if (!subjectId || !dueDate) return setEntry(submitted);

    const { tables, formatter } = store.getState();
    const defaults = createDraft({ subjectId, dueDate, reminderOffsets: tables.settings.defaultOffsets });
    const { data: draft, error } = assignmentDraftSchema.safeParse({
      ...defaults,
      title,
      dueTime,
      type: type ?? defaults.type,
      priority: priority ?? defaults.priority,
      extraReminders: entry.oneOffReminder ? [entry.oneOffReminder] : [],
    });
    if (!draft) return setEntry({ ...submitted, error: describeValidationError(error.issues[0]?.message) });

    actions.addAssignment(draft);
    const notice = t('notice.added', {
      subject: findById(tables.subjects, subjectId)?.name ?? '',
      due: formatter.formatDue(draft),
    });
    // The toast waits, so that the new row is painted first.
    services.clock.setTimeout(() => actions.showNotice(notice), 0);
    setEntry(EMPTY_ENTRY);
  }

  const result = interpretEntry(entry);
  const missingField = (['subjectId', 'dueDate'] as const).find(
    (field) => entry.wasSubmitted && result?.[field] === null,
  );

  return {
    text: entry.text,
    oneOffReminder: entry.oneOffReminder,
    error: entry.error,
    result,
    missingField: missingField ?? null,
    submitEntry,
    setText: (text) => setEntry(text === '' ? EMPTY_ENTRY : { ...entry, text, error: undefined }),
    rejectField: (field) =>
      setEntry({
        ...entry,
        rejectedFields: [...entry.rejectedFields, field],
        answers: { ...entry.answers, [field]: undefined },
      }),
    switchToAlternativeDate: () => setEntry({ ...entry, usesAlternativeDate: !entry.usesAlternativeDate }),
    setOneOffReminder: (oneOffReminder) => setEntry({ ...entry, oneOffReminder }),
  };
}
