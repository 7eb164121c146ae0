import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  type AssignmentDraft,
  assignmentDraftSchema,
  createDraft,
  rebaseDraft,
  toDraft,
} from '@/domain/assignments/draft';
import { isJsonEqual } from '@/domain/collections';
import { addDays, toDateString } from '@/domain/dates';
import type { Assignment, AssignmentType } from '@/domain/schema';
import { findOnlyActiveSubject } from '@/domain/subjects';
import { usePlanner } from '@/hooks/usePlanner';
import type { PlannerState } from '@/store/state';

const KEEP_VALIDATION_STATE = { keepErrors: true, keepIsSubmitted: true };

interface AssignmentPrefill {
  subjectId?: string | null;
  type?: AssignmentType | null;
  dueDate?: string;
}

function createPrefilledDraft({ tables, now }: PlannerState, prefill: AssignmentPrefill): AssignmentDraft {
  return createDraft({
    subjectId: prefill.subjectId ?? findOnlyActiveSubject(tables.subjects)?.id ?? '',
    dueDate: prefill.dueDate ?? addDays(toDateString(now), 1),
    reminderOffsets: tables.settings.defaultOffsets,
    ...(prefill.type && { type: prefill.type }),
  });
}

/** A form that follows changes to the stored `original` in every field that the student has not edited. */
export function useAssignmentForm(
  original: Assignment | undefined,
  prefill: AssignmentPrefill,
): UseFormReturn<AssignmentDraft, unknown, AssignmentDraft> {
  const { store } = usePlanner();
  const [initialDraft] = useState(() =>
    original ? toDraft(original) : createPrefilledDraft(store.getState(), prefill),
  );
  const form = useForm({ resolver: zodResolver(assignmentDraftSchema), defaultValues: initialDraft });
  const { getValues, reset } = form;
  const baseDraft = useRef(initialDraft);

  useLayoutEffect(() => {
    const storedDraft = original && toDraft(original);
    if (!storedDraft || isJsonEqual(storedDraft, baseDraft.current)) return;
    const rebasedDraft = rebaseDraft(baseDraft.current, getValues(), storedDraft);
    baseDraft.current = storedDraft;
    // The first call sets the values that `isDirty` compares with.
    reset(storedDraft, KEEP_VALIDATION_STATE);
    reset(rebasedDraft, { ...KEEP_VALIDATION_STATE, keepDefaultValues: true });
  }, [original, getValues, reset]);

  return form;
}
