import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { editAssignment } from '@/domain/assignments/editing';
import { addDays, toDateString, toTimestamp, type WallClock } from '@/domain/dates';
import { getThisEvening, listReminderTimes } from '@/domain/reminders/reminderTimes';
import type { Assignment } from '@/domain/schema';
import { useNow } from '@/hooks/useClock';
import { useFormatter, useTable } from '@/hooks/usePlanner';

import { OffsetChips } from '../reminders/OffsetChips';
import { IconButton } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { DateTimeButton } from '../ui/DateTimeButton';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDraftField } from './useDraftField';

function OneOffReminderField(): ReactNode {
  const { t } = useTranslation();
  const { defaultReminderTime } = useTable('settings');
  const now = useNow();
  const [[reminder, ...others], setReminders] = useDraftField('extraReminders');
  const setReminder = (first: WallClock | null): void => setReminders(first ? [first, ...others] : others);

  if (!reminder) {
    const suggestion = getThisEvening(now) ?? {
      date: addDays(toDateString(now), 1),
      time: defaultReminderTime,
    };
    return (
      <ChipGroup>
        <Chip icon="add" text={t('reminders.addOneOff')} onPress={() => setReminder(suggestion)} />
      </ChipGroup>
    );
  }

  const hasPassed = toTimestamp(reminder.date, reminder.time) <= now;
  return (
    <Field label={t('reminders.oneOff')} hint={hasPassed ? t('reminders.oneOffPassed') : undefined}>
      <View className="flex-row flex-wrap items-center gap-2">
        <DateTimeButton
          mode="date"
          label={t('reminders.oneOffDate')}
          value={reminder.date}
          onChange={(date) => setReminder({ ...reminder, date })}
        />
        <DateTimeButton
          mode="time"
          label={t('reminders.oneOffTime')}
          value={reminder.time}
          onChange={(time) => setReminder({ ...reminder, time })}
        />
        <IconButton icon="close" label={t('reminders.removeOneOff')} onPress={() => setReminder(null)} />
      </View>
    </Field>
  );
}

/** The offsets, when each reminder will really fire, and the one-off reminder. */
export function ReminderFields({ original }: { original?: Assignment }): ReactNode {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const { defaultReminderTime } = useTable('settings');
  const now = useNow();
  const [reminderOffsets, setReminderOffsets] = useDraftField('reminderOffsets');
  const [dueDate] = useDraftField('dueDate');
  const [dueTime] = useDraftField('dueTime');
  const [extraReminders] = useDraftField('extraReminders');

  const changes = { dueDate, dueTime, reminderOffsets, extraReminders };
  const source = original ? editAssignment(original, changes, new Date(now)) : changes;
  const isCompleted = original?.status === 'completed';
  const times = isCompleted ? [] : listReminderTimes(source, defaultReminderTime, now);
  const emptyReason = reminderOffsets.length > 0 || extraReminders.length > 0 ? 'passed' : 'unselected';

  return (
    <>
      <Field label={t('reminders.offsets')}>
        <OffsetChips offsets={reminderOffsets} onChange={setReminderOffsets} />
        {times.map(({ key, timestamp }) => (
          <View key={key} className="flex-row items-center gap-2">
            <Icon name="notifications-outline" size={16} tone="muted" />
            <Text variant="detail" tone="muted" className="flex-1">
              {formatMoment(timestamp)}
            </Text>
          </View>
        ))}
        {times.length === 0 && (
          <Text variant="detail" tone="warning">
            {t(`reminders.none.${isCompleted ? 'completed' : emptyReason}`)}
          </Text>
        )}
      </Field>
      <OneOffReminderField />
    </>
  );
}
