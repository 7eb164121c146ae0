import { useMemo, useState } from 'react';

import type { WallClock } from '@/domain/dates';
import {
  applyAnswer,
  applyChoice,
  type ChoiceKind,
  createEntry,
  interpretEntry,
  type QuickAddEntry,
} from '@/domain/quickAdd/entry';
import type { QuickAddField, QuickAddResult } from '@/domain/quickAdd/parseQuickAdd';

import { useFormatter, usePlanner, useTable } from './usePlanner';
import { useReloadGuard } from './useReloadGuard';

const REQUIRED_FIELDS = ['subjectId', 'dueDate'] as const;

export type RequiredField = (typeof REQUIRED_FIELDS)[number];

export interface QuickAddModel {
  entry: QuickAddEntry;
  /** Null while the line is blank. */
  result: QuickAddResult | null;
  /** The field to ask for, after a submit that lacked it. */
  missingField?: RequiredField;
  error?: string;
  setText(text: string): void;
  chooseReading(field: QuickAddField, kind: ChoiceKind): void;
  setExtraReminders(extraReminders: WallClock[]): void;
  submitLine(): void;
  submitAnswer(field: RequiredField, value: string): void;
  submitSuggestedDate(): void;
}

export function useQuickAdd(defaultSubjectId: string | null, onAdded: () => void): QuickAddModel {
  const { actions, services } = usePlanner();
  const subjects = useTable('subjects');
  const formatter = useFormatter();
  const [entry, setEntry] = useState(() => createEntry('', services.clock.now()));
  const [failedSubmit, setFailedSubmit] = useState<{ error?: string } | null>(null);
  useReloadGuard(entry.text !== '');

  const result = useMemo(
    () =>
      entry.text === ''
        ? null
        : interpretEntry(entry, { subjects, dayFirst: formatter.isDayFirst(), defaultSubjectId }),
    [entry, subjects, formatter, defaultSubjectId],
  );

  function setText(text: string): void {
    const typedAt = services.clock.now();
    setEntry(text === '' ? createEntry(text, typedAt) : { ...entry, text, typedAt });
    // A question stays open while the line is edited. An error does not.
    setFailedSubmit(text !== '' && failedSubmit ? {} : null);
  }

  function submitEntry(submitted: QuickAddEntry): void {
    const { assignment, error } = actions.submitQuickAdd(submitted, defaultSubjectId);
    if (assignment) {
      setText('');
      onAdded();
    } else {
      setEntry(submitted);
      setFailedSubmit({ error });
    }
  }

  function addChoice(field: QuickAddField, kind: ChoiceKind): QuickAddEntry {
    return applyChoice(entry, { field, kind, source: result?.sources[field] ?? '' });
  }

  return {
    entry,
    result,
    missingField: REQUIRED_FIELDS.find((field) => failedSubmit && result?.[field] === null),
    error: failedSubmit?.error,
    setText,
    chooseReading: (field, kind) => setEntry(addChoice(field, kind)),
    setExtraReminders: (extraReminders) => setEntry({ ...entry, extraReminders }),
    submitLine: () => submitEntry(entry),
    submitAnswer: (field, value) => submitEntry(applyAnswer(entry, field, value)),
    submitSuggestedDate: () => submitEntry(addChoice('dueDate', 'acceptSuggestion')),
  };
}
