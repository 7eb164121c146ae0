import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Due } from '@/domain/assignments/due';
import { toTimestamp, type WallClock } from '@/domain/dates';
import { isAfterDeadline, suggestExtraReminder } from '@/domain/reminders/reminderTimes';
import { useNow } from '@/hooks/useClock';
import { useTable } from '@/hooks/usePlanner';

import { IconButton } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { DateTimeButton } from '../ui/DateTimeButton';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

interface ExtraReminderRowProps {
  reminder: WallClock;
  due: Due;
  onChange: (reminder: WallClock) => void;
  onRemove: () => void;
}

function ExtraReminderRow({ reminder, due, onChange, onRemove }: ExtraReminderRowProps): ReactNode {
  const { t } = useTranslation();
  const timestamp = toTimestamp(reminder.date, reminder.time);
  const hasPassed = timestamp <= useNow();
  return (
    <View className="mb-3 gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-x-2 gap-y-1">
          <DateTimeButton
            mode="date"
            label={t('reminders.extraDate')}
            value={reminder.date}
            onChange={(date) => onChange({ ...reminder, date })}
          />
          <DateTimeButton
            mode="time"
            label={t('reminders.extraTime')}
            value={reminder.time}
            onChange={(time) => onChange({ ...reminder, time })}
          />
        </View>
        <IconButton icon="close" label={t('reminders.removeExtra')} onPress={onRemove} />
      </View>
      {(hasPassed || isAfterDeadline(due, timestamp)) && (
        <Text variant="detail" tone="warning">
          {t(hasPassed ? 'reminders.extraPassed' : 'reminders.extraAfterDeadline')}
        </Text>
      )}
    </View>
  );
}

interface ExtraRemindersFieldProps {
  reminders: WallClock[];
  due: Due;
  onChange: (reminders: WallClock[]) => void;
}

export function ExtraRemindersField({ reminders, due, onChange }: ExtraRemindersFieldProps): ReactNode {
  const { t } = useTranslation();
  const { defaultReminderTime } = useTable('settings');
  const now = useNow();
  const addChip = (
    <ChipGroup>
      <Chip
        icon="add"
        text={t('reminders.addExtra')}
        onPress={() => onChange([...reminders, suggestExtraReminder(reminders, defaultReminderTime, now)])}
      />
    </ChipGroup>
  );

  if (reminders.length === 0) return addChip;
  return (
    <Field label={t('reminders.extras')}>
      {reminders.map((reminder, index) => (
        <ExtraReminderRow
          key={index}
          reminder={reminder}
          due={due}
          onChange={(changed) => onChange(reminders.map((other) => (other === reminder ? changed : other)))}
          onRemove={() => onChange(reminders.filter((other) => other !== reminder))}
        />
      ))}
      {addChip}
    </Field>
  );
}
