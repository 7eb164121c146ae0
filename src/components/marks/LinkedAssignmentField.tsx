import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/domain/dates';
import type { MarkFormValues } from '@/domain/marks';
import type { Assignment } from '@/domain/schema';
import { findById } from '@/domain/tables';
import { useFormatter, useTable } from '@/hooks/usePlanner';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Field } from '../ui/Field';
import { SelectButton } from '../ui/SelectButton';

export function LinkedAssignmentField(): ReactNode {
  const { t } = useTranslation();
  const { formatDue } = useFormatter();
  const assignments = useTable('assignments');
  const { field } = useController<MarkFormValues, 'assignmentId'>({ name: 'assignmentId' });
  const [subjectId, date] = useWatch<MarkFormValues, ['subjectId', 'date']>({ name: ['subjectId', 'date'] });
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('markForm.assignment');

  /** The subject's assignments, nearest to the mark's date first. */
  function listChoices(): SheetAction[] {
    const getDistance = ({ dueDate }: Assignment): number => Math.abs(countDaysBetween(date, dueDate));
    const choices = assignments
      .filter((assignment) => assignment.subjectId === subjectId)
      .sort((first, second) => getDistance(first) - getDistance(second))
      .map((assignment): SheetAction => ({
        label: assignment.title,
        detail: formatDue(assignment),
        icon: 'document-text-outline',
        onPress: () => field.onChange(assignment.id),
      }));
    return [
      { label: t('markForm.noAssignment'), icon: 'remove', onPress: () => field.onChange(null) },
      ...choices,
    ];
  }

  return (
    <Field label={label}>
      <SelectButton
        icon="link-outline"
        label={label}
        valueText={findById(assignments, field.value)?.title ?? t('markForm.noAssignment')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet title={label} actions={listChoices()} onClose={() => setIsChoosing(false)} />
      )}
    </Field>
  );
}
