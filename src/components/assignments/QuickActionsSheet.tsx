import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listLastOccurrenceIds } from '@/domain/assignments/series';
import { getThisEvening } from '@/domain/reminders/reminderTimes';
import type { Assignment } from '@/domain/schema';
import { useNow } from '@/hooks/useClock';
import { useActions, useFormatter, useTable } from '@/hooks/usePlanner';
import { useReminderProblem } from '@/hooks/useReminderProblem';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

export function QuickActionsSheet({
  assignment,
  onClose,
}: {
  assignment: Assignment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicateAssignment, postponeAssignment, addExtraReminder, extendSeries } = useActions();
  const { formatTime } = useFormatter();
  const thisEvening = getThisEvening(useNow());
  const problem = useReminderProblem();
  const isLast = listLastOccurrenceIds(useTable('assignments')).has(assignment.id);
  const { id } = assignment;

  const actions: SheetAction[] = [
    {
      label: t('quickActions.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('AssignmentEdit', { assignmentId: id }),
    },
    { label: t('quickActions.duplicate'), icon: 'copy-outline', onPress: () => duplicateAssignment(id) },
    { label: t('quickActions.postpone'), icon: 'arrow-redo-outline', onPress: () => postponeAssignment(id) },
    {
      label: t('marks.add'),
      icon: 'ribbon-outline',
      onPress: () => navigation.navigate('MarkEdit', { assignmentId: id }),
    },
  ];
  if (thisEvening && assignment.status === 'open') {
    actions.push({
      label: t('quickActions.remindThisEvening'),
      detail: problem ? t(`reminderProblem.${problem}.short`) : formatTime(thisEvening.time),
      icon: 'moon-outline',
      onPress: () => addExtraReminder(id, thisEvening),
    });
  }
  if (isLast) actions.push({ label: t('series.extend'), icon: 'repeat', onPress: () => extendSeries(id) });

  return <ActionSheet title={assignment.title} actions={actions} onClose={onClose} />;
}
