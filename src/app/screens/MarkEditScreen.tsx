import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LinkedAssignmentField } from '@/components/marks/LinkedAssignmentField';
import { ScoreFields } from '@/components/marks/ScoreFields';
import { SubjectField } from '@/components/subjects/SubjectField';
import { Button } from '@/components/ui/Button';
import { DateTimeButton } from '@/components/ui/DateTimeButton';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { findLinkedMark } from '@/domain/markLinks';
import { markFormSchema, type MarkFormValues } from '@/domain/marks';
import type { Tables } from '@/domain/schema';
import { findOnlyActiveSubject } from '@/domain/subjects';
import { findById } from '@/domain/tables';
import { useToday } from '@/hooks/useClock';
import { useFormExit } from '@/hooks/useFormExit';
import { useActions, usePlannerState } from '@/hooks/usePlanner';

import type { ScreenProps, StackParams } from '../navigation/routes';

function getInitialValues(params: StackParams['MarkEdit'], tables: Tables, today: string): MarkFormValues {
  const mark = findById(tables.marks, params.markId);
  if (mark)
    return {
      ...mark,
      score: String(mark.score),
      maxScore: String(mark.maxScore),
      weight: String(mark.weight),
    };

  const assignment = findById(tables.assignments, params.assignmentId);
  return {
    title: assignment?.title ?? '',
    subjectId: assignment?.subjectId ?? params.subjectId ?? findOnlyActiveSubject(tables.subjects)?.id ?? '',
    assignmentId: assignment?.id ?? null,
    score: '',
    maxScore: '100',
    weight: '1',
    date: today,
  };
}

export function MarkEditScreen({ route: { params } }: ScreenProps<'MarkEdit'>): ReactNode {
  const { t } = useTranslation();
  const { saveMark, deleteMark } = useActions();
  const tables = usePlannerState((state) => state.tables);
  const today = useToday();
  // Resolved once, because saving or deleting changes the link while the screen is still closing.
  const [markId] = useState(() => params.markId ?? findLinkedMark(tables.marks, params.assignmentId)?.id);
  const form = useForm({
    resolver: zodResolver(markFormSchema),
    defaultValues: getInitialValues({ ...params, markId }, tables, today),
  });
  const exit = useFormExit(form.formState.isDirty);

  return (
    <FormScreen
      title={t(markId ? 'markForm.editTitle' : 'markForm.newTitle')}
      form={form}
      exit={exit}
      onSave={(draft) => exit.commitAndClose(() => saveMark(markId, draft))}
    >
      <FormTextField name="title" label={t('common.title')} autoFocus={!markId && !params.assignmentId} />
      <ScoreFields />
      <FormTextField
        name="weight"
        inputMode="decimal"
        label={t('markForm.weight')}
        hint={t('markForm.weightHint')}
      />
      <SubjectField />
      <Field label={t('markForm.date')}>
        <Controller
          control={form.control}
          name="date"
          render={({ field }) => (
            <DateTimeButton
              mode="date"
              label={t('markForm.date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <LinkedAssignmentField markId={markId} />
      {markId !== undefined && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('markForm.delete')}
          onPress={() => exit.commitAndClose(() => deleteMark(markId))}
        />
      )}
    </FormScreen>
  );
}
