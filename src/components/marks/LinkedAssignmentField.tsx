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

/** `markId` is omitted for a new mark. */
export function LinkedAssignmentField({ markId }: { markId?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDue } = useFormatter();
  const assignments = useTable('assignments');
  const marks = useTable('marks');
  const { field } = useController<MarkFormValues, 'assignmentId'>({ name: 'assignmentId' });
  const [subjectId, date] = useWatch<MarkFormValues, ['subjectId', 'date']>({ name: ['subjectId', 'date'] });
  const [isChoosing, setIsChoosing] = useState(false);
  const label = t('markForm.assignment');
  const linked = findById(assignments, field.value);

  /** The subject's assignments that have no other mark, nearest to the mark's date first. */
  function listChoices(): SheetAction[] {
    const getDistance = ({ dueDate }: Assignment): number => Math.abs(countDaysBetween(date, dueDate));
    const markedIds = new Set(marks.filter(({ id }) => id !== markId).map((mark) => mark.assignmentId));
    const choices = assignments
      .filter((assignment) => assignment.subjectId === subjectId && !markedIds.has(assignment.id))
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
    <Field
      label={label}
      hint={linked && linked.subjectId !== subjectId ? t('markForm.willUnlink') : undefined}
    >
      <SelectButton
        icon="link-outline"
        label={label}
        valueText={linked?.title ?? t('markForm.noAssignment')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet title={label} actions={listChoices()} onClose={() => setIsChoosing(false)} />
      )}
    </Field>
  );
}
