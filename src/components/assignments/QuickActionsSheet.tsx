import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listLastOccurrenceIds } from '@/domain/assignments/series';
import { findLinkedMark } from '@/domain/markLinks';
import { getThisEvening } from '@/domain/reminders/reminderTimes';
import type { Assignment } from '@/domain/schema';
import { useNow } from '@/hooks/useClock';
import { useActions, useFormatter, useTable } from '@/hooks/usePlanner';
import { useReminderProblem } from '@/hooks/useReminderProblem';
import { t } from '@/locales/i18n';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface QuickActionsSheetProps {
  assignment: Assignment;
  onMove: () => void;
  onClose: () => void;
}

export function QuickActionsSheet({ assignment, onMove, onClose }: QuickActionsSheetProps): ReactNode {
  const navigation = useNavigation();
  const { duplicateAssignment, postponeAssignment, addExtraReminder, extendSeries } = useActions();
  const { formatTime } = useFormatter();
  const thisEvening = getThisEvening(useNow());
  const problem = useReminderProblem();
  const isLast = listLastOccurrenceIds(useTable('assignments')).has(assignment.id);
  const { id } = assignment;
  const mark = findLinkedMark(useTable('marks'), id);

  const actions: SheetAction[] = [
    {
      label: t('quickActions.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('AssignmentEdit', { assignmentId: id }),
    },
    { label: t('quickActions.duplicate'), icon: 'copy-outline', onPress: () => duplicateAssignment(id) },
    { label: t('quickActions.postpone'), icon: 'arrow-redo-outline', onPress: () => postponeAssignment(id) },
    { label: t('quickActions.move'), icon: 'calendar-outline', onPress: onMove },
    {
      label: t(mark ? 'quickActions.openMark' : 'marks.add'),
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
