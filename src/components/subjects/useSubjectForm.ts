import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Subject } from '@/domain/schema';
import { createSubjectDraftSchema, pickFreeColor, type SubjectDraft } from '@/domain/subjects';
import { useTable } from '@/hooks/usePlanner';
import { SUBJECT_COLORS } from '@/theme/colors';

/** A form for `subject`, or for a new one with a free colour preselected. */
export function useSubjectForm(subject?: Subject): UseFormReturn<SubjectDraft, unknown, SubjectDraft> {
  const subjects = useTable('subjects');
  return useForm({
    resolver: zodResolver(createSubjectDraftSchema(subjects.filter(({ id }) => id !== subject?.id))),
    defaultValues: {
      name: subject?.name ?? '',
      color: subject?.color ?? pickFreeColor(subjects, SUBJECT_COLORS),
      note: subject?.note ?? '',
      archived: subject?.archived ?? false,
    },
  });
}
