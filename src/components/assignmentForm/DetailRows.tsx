import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';

import { findLinkedMark } from '@/domain/markLinks';
import { getMarkPercent } from '@/domain/marks';
import { type Assignment, ASSIGNMENT_TYPES, PRIORITIES } from '@/domain/schema';
import { joinDetails } from '@/formatting/descriptions';
import { useFormatter, usePlannerState } from '@/hooks/usePlanner';
import { useReminderForecast } from '@/hooks/useReminderForecast';
import { t } from '@/locales/i18n';

import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { ReminderFields } from './ReminderFields';
import { useDraftField } from './useDraftField';
import { useDraftReminderSource } from './useDraftReminderSource';
import { ValueRow } from './ValueRow';

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const toAction = (option: Value): SheetAction => ({
    label: getOptionLabel(option),
    icon: option === value ? 'radio-button-on' : 'radio-button-off',
    onPress: () => onChange(option),
  });
  return (
    <>
      <ValueRow icon={icon} label={label} valueText={getOptionLabel(value)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={label} actions={options.map(toAction)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function TypeRow(): ReactNode {
  const [type, setType] = useDraftField('type');
  return (
    <ChoiceRow
      icon="document-text-outline"
      label={t('assignmentForm.type')}
      options={ASSIGNMENT_TYPES}
      value={type}
      getOptionLabel={(option) => t(`type.${option}`)}
      onChange={setType}
    />
  );
}

export function PriorityRow(): ReactNode {
  const [priority, setPriority] = useDraftField('priority');
  return (
    <ChoiceRow
      icon="flag-outline"
      label={t('assignmentForm.priority')}
      options={PRIORITIES}
      value={priority}
      getOptionLabel={(option) => t(`priority.${option}`)}
      onChange={setPriority}
    />
  );
}

function RemindersSheet({ original, onClose }: { original?: Assignment; onClose: () => void }): ReactNode {
  const form = useFormContext();
  return (
    <Sheet
      title={t('assignmentForm.reminders')}
      footer={<Button label={t('assignmentForm.applyReminders')} onPress={onClose} />}
      onClose={onClose}
    >
      {/* The sheet renders in a portal, outside the screen's provider. */}
      <FormProvider {...form}>
        <ReminderFields original={original} />
      </FormProvider>
    </Sheet>
  );
}

export function RemindersRow({ original }: { original?: Assignment }): ReactNode {
  const { text, isWarning } = useReminderForecast(useDraftReminderSource(original));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        icon={isWarning ? 'notifications-off-outline' : 'notifications-outline'}
        label={t('assignmentForm.reminders')}
        valueText={text}
        valueTone={isWarning ? 'warning' : 'muted'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RemindersSheet original={original} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function LinkedMarkRow({ assignmentId }: { assignmentId: string }): ReactNode {
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const mark = usePlannerState((state) => findLinkedMark(state.tables.marks, assignmentId));
  if (!mark) return null;
  return (
    <ValueRow
      icon="ribbon-outline"
      label={t('assignmentForm.mark')}
      valueText={joinDetails([`${mark.score}/${mark.maxScore}`, formatPercent(getMarkPercent(mark))])}
      onPress={() => navigation.navigate('MarkEdit', { markId: mark.id })}
    />
  );
}
