import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Due } from '@/domain/assignments/due';
import type { WallClock } from '@/domain/dates';
import { getThisEvening, listReminderTimes } from '@/domain/reminders/reminderTimes';
import { useNow } from '@/hooks/useClock';
import { useFormatter, useTable } from '@/hooks/usePlanner';

import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface ReminderChipsProps {
  due: Due;
  oneOffReminder: WallClock | null;
  onChange: (oneOffReminder: WallClock | null) => void;
}

/** The first reminder that the new item would get, and a switch for one this evening. */
export function ReminderChips({ due, oneOffReminder, onChange }: ReminderChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const { defaultOffsets, defaultReminderTime } = useTable('settings');
  const now = useNow();
  const thisEvening = getThisEvening(now);
  const [first] = listReminderTimes(
    { ...due, reminderOffsets: defaultOffsets, extraReminders: oneOffReminder ? [oneOffReminder] : [] },
    defaultReminderTime,
    now,
  );
  const tone = first ? 'muted' : 'warning';

  return (
    <>
      <View className="my-1 min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full border border-raised px-3">
        <Icon name={first ? 'notifications-outline' : 'notifications-off-outline'} size={16} tone={tone} />
        <Text variant="detail" tone={tone} className="shrink">
          {first ? formatMoment(first.timestamp) : t('quickAdd.noReminder')}
        </Text>
      </View>
      {(thisEvening ?? oneOffReminder) && (
        <Chip
          role="checkbox"
          icon="moon-outline"
          text={t('quickAdd.thisEvening')}
          label={t('quickActions.remindThisEvening')}
          isSelected={oneOffReminder !== null}
          onPress={() => onChange(oneOffReminder ? null : thisEvening)}
        />
      )}
    </>
  );
}
