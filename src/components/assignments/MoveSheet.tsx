import type { ReactNode } from 'react';

import type { Assignment } from '@/domain/schema';
import { useDateShortcuts } from '@/hooks/useDateShortcuts';
import { useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface MoveSheetProps {
  assignment: Assignment;
  onMove: (dueDate: string) => void;
  onPickDay: () => void;
  onClose: () => void;
}

export function MoveSheet({ assignment, onMove, onPickDay, onClose }: MoveSheetProps): ReactNode {
  const { formatDate } = useFormatter();
  const shortcutActions = useDateShortcuts(assignment.subjectId)
    .filter(({ date }) => date !== assignment.dueDate)
    .map(({ label, date }): SheetAction => ({
      label,
      // The label of a lesson a week or more ahead already has its date.
      detail: label.includes(formatDate(date)) ? undefined : formatDate(date),
      icon: 'arrow-forward',
      onPress: () => onMove(date),
    }));

  return (
    <ActionSheet
      title={t('quickActions.move')}
      actions={[
        ...shortcutActions,
        { label: t('assignments.pickDay'), icon: 'calendar-outline', onPress: onPickDay },
      ]}
      onClose={onClose}
    />
  );
}
