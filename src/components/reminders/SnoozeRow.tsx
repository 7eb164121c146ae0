import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/usePlanner';

import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SnoozeRowProps {
  snoozedUntil: string;
  onRemove: () => void;
}

/** Renders nothing once the snooze has fired. */
export function SnoozeRow({ snoozedUntil, onRemove }: SnoozeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const now = useNow();
  if (Date.parse(snoozedUntil) <= now) return null;

  return (
    <View className="flex-row items-center gap-2">
      <Icon name="alarm-outline" size={20} tone="accentInk" />
      <Text variant="detail" className="flex-1">
        {t('reminders.snoozedUntil', { moment: formatMoment(snoozedUntil) })}
      </Text>
      <IconButton icon="close" label={t('reminders.removeSnooze')} onPress={onRemove} />
    </View>
  );
}
