import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClassificationFields } from '@/components/assignmentForm/ClassificationFields';
import { DeleteAssignmentButton } from '@/components/assignmentForm/DeleteAssignmentButton';
import { DueFields } from '@/components/assignmentForm/DueFields';
import { ReminderFields } from '@/components/assignmentForm/ReminderFields';
import { RepeatField } from '@/components/assignmentForm/RepeatField';
import { StepsField } from '@/components/assignmentForm/StepsField';
import { SubjectField } from '@/components/subjects/SubjectField';
import { Dialog } from '@/components/ui/Dialog';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  type AssignmentDraft,
  assignmentDraftSchema,
  createDraft,
  toDraft,
} from '@/domain/assignments/draft';
import { getRepeat, listFollowingOccurrences, type SeriesScope } from '@/domain/assignments/series';
import { inferEditScope } from '@/domain/assignments/seriesEditing';
import { addDays } from '@/domain/dates';
import { findOnlyActiveSubject } from '@/domain/subjects';
import { findById } from '@/domain/tables';
import { useToday } from '@/hooks/useClock';
import { useFormExit } from '@/hooks/useFormExit';
import { useActions, useTable } from '@/hooks/usePlanner';

import type { ScreenProps } from '../navigation/routes';

export function AssignmentEditScreen({ route: { params } }: ScreenProps<'AssignmentEdit'>): ReactNode {
  const { t } = useTranslation();
  const { addAssignment, updateAssignment, deleteAssignment, toggleCompleted } = useActions();
  const assignments = useTable('assignments');
  const subjects = useTable('subjects');
  const { defaultOffsets } = useTable('settings');
  const today = useToday();
  const original = findById(assignments, params.assignmentId);
  const hasFollowing = original !== undefined && listFollowingOccurrences(assignments, original).length > 0;

  const [initialDraft] = useState(() => {
    if (original) return toDraft(original, getRepeat(assignments, original));
    const subjectId = params.subjectId ?? findOnlyActiveSubject(subjects)?.id ?? '';
    return createDraft({
      subjectId,
      dueDate: params.dueDate ?? addDays(today, 1),
      reminderOffsets: defaultOffsets,
    });
  });
  const form = useForm({ resolver: zodResolver(assignmentDraftSchema), defaultValues: initialDraft });
  const exit = useFormExit(form.formState.isDirty);
  const [draftAwaitingScope, setDraftAwaitingScope] = useState<AssignmentDraft | null>(null);

  function saveDraft(draft: AssignmentDraft, scope: SeriesScope): void {
    exit.commitAndClose(() =>
      original ? updateAssignment(original.id, draft, scope) : addAssignment(draft),
    );
  }

  function handleSave(draft: AssignmentDraft): void {
    const scope = inferEditScope(initialDraft, draft);
    if (scope === null && hasFollowing) setDraftAwaitingScope(draft);
    else saveDraft(draft, scope ?? 'single');
  }

  return (
    <FormScreen
      title={t(params.assignmentId ? 'assignmentForm.editTitle' : 'assignmentForm.newTitle')}
      form={form}
      exit={exit}
      onSave={handleSave}
    >
      <FormTextField
        multiline
        blurOnSubmit
        enterKeyHint="done"
        name="title"
        label={t('common.title')}
        autoFocus={!params.assignmentId}
      />
      {original && (
        <SwitchRow
          label={t('group.completed')}
          value={original.status === 'completed'}
          onChange={() => toggleCompleted(original.id)}
        />
      )}
      <SubjectField />
      <DueFields />
      <ReminderFields original={original} />
      <ClassificationFields />
      <FormTextField multiline name="notes" label={t('assignmentForm.notes')} className="min-h-28" />
      <StepsField />
      <RepeatField />
      {original && (
        <DeleteAssignmentButton
          title={original.title}
          hasFollowing={hasFollowing}
          onDelete={(scope) => exit.commitAndClose(() => deleteAssignment(original.id, scope))}
        />
      )}
      {draftAwaitingScope && (
        <Dialog
          title={t('series.editQuestion')}
          actions={[
            { label: t('series.scope.single'), onPress: () => saveDraft(draftAwaitingScope, 'single') },
            { label: t('series.scope.following'), onPress: () => saveDraft(draftAwaitingScope, 'following') },
          ]}
          onClose={() => setDraftAwaitingScope(null)}
        />
      )}
    </FormScreen>
  );
}
