import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Subject } from '@/domain/schema';
import {
  createSubjectDraftSchema,
  pickFreeColor,
  type SubjectDraft,
  type SubjectDraftOptions,
} from '@/domain/subjects';
import { useTable } from '@/hooks/usePlanner';
import { SUBJECT_COLORS } from '@/theme/colors';

/** The values of `subject`, or of a new one with a free colour preselected. */
export function toFormValues(subjects: Subject[], subject?: Subject): SubjectDraft {
  return {
    name: subject?.name ?? '',
    color: subject?.color ?? pickFreeColor(subjects, SUBJECT_COLORS),
    note: subject?.note ?? '',
    archived: subject?.archived ?? false,
    termLabel: subject?.termLabel ?? '',
  };
}

export function useSubjectForm(
  options: SubjectDraftOptions = {},
): UseFormReturn<SubjectDraft, unknown, SubjectDraft> {
  const subjects = useTable('subjects');
  return useForm({
    resolver: zodResolver(createSubjectDraftSchema(subjects, options)),
    defaultValues: toFormValues(subjects, options.subject),
  });
}
