import type { ReactNode } from 'react';

import type { Assignment } from '@/domain/schema';
import { useActions } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { ExtraRemindersField } from '../reminders/ExtraRemindersField';
import { ForecastList } from '../reminders/ForecastList';
import { OffsetChips } from '../reminders/OffsetChips';
import { SnoozeRow } from '../reminders/SnoozeRow';
import { Field } from '../ui/Field';
import { useDraftField } from './useDraftField';
import { useDraftReminderSource } from './useDraftReminderSource';

/** The offsets, the extra reminders and the snooze, then when each notification will fire. */
export function ReminderFields({ original }: { original?: Assignment }): ReactNode {
  const { removeSnooze } = useActions();
  const [reminderOffsets, setReminderOffsets] = useDraftField('reminderOffsets');
  const [extraReminders, setExtraReminders] = useDraftField('extraReminders');
  const source = useDraftReminderSource(original);

  return (
    <>
      <Field label={t('reminders.offsets')}>
        <OffsetChips offsets={reminderOffsets} onChange={setReminderOffsets} />
      </Field>
      <ExtraRemindersField reminders={extraReminders} due={source} onChange={setExtraReminders} />
      {original && source.snoozedUntil !== undefined && (
        <SnoozeRow snoozedUntil={source.snoozedUntil} onRemove={() => removeSnooze(original.id)} />
      )}
      <ForecastList source={source} />
    </>
  );
}
