import type { ReactNode } from 'react';

import { addDays, getEarliestDate } from '@/domain/dates';
import type { Step } from '@/domain/schema';
import { useToday } from '@/hooks/useClock';
import { useActions, useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { DateTimeTrigger } from '../../ui/DateTimeTrigger';

interface StepMenuProps {
  step: Step;
  dueDate: string;
  /** The date picker opens after the sheet has closed, so the menu stays mounted. */
  isOpen: boolean;
  onDateChange: (date: string | undefined) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepMenu({
  step,
  dueDate,
  isOpen,
  onDateChange,
  onRemove,
  onClose,
}: StepMenuProps): ReactNode {
  const { showNotice } = useActions();
  const { formatDate } = useFormatter();
  const today = useToday();
  const tomorrow = addDays(today, 1);

  function pickDate(date: string): void {
    if (date > dueDate) showNotice(t('steps.afterDeadline', { date: formatDate(dueDate) }));
    onDateChange(getEarliestDate(date, dueDate));
  }

  function listActions(openPicker: () => void): SheetAction[] {
    const actions: (SheetAction | false)[] = [
      today <= dueDate && {
        label: t('steps.today'),
        icon: 'today-outline',
        onPress: () => onDateChange(today),
      },
      tomorrow <= dueDate && {
        label: t('steps.tomorrow'),
        icon: 'arrow-redo-outline',
        onPress: () => onDateChange(tomorrow),
      },
      { label: t('steps.pickDay'), icon: 'calendar-outline', onPress: openPicker },
      step.date !== undefined && {
        label: t('steps.clearDay'),
        icon: 'remove',
        onPress: () => onDateChange(undefined),
      },
      { label: t('steps.remove'), icon: 'trash-outline', onPress: onRemove },
    ];
    return actions.filter((action) => action !== false);
  }

  return (
    <DateTimeTrigger
      mode="date"
      label={t('steps.pickDay')}
      value={step.date ?? getEarliestDate(today, dueDate)}
      onChange={pickDate}
    >
      {(openPicker) =>
        isOpen && (
          <ActionSheet
            title={step.title || t('steps.title')}
            actions={listActions(openPicker)}
            onClose={onClose}
          />
        )
      }
    </DateTimeTrigger>
  );
}
