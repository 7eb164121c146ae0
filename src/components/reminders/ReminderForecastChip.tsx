import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastSource } from '@/domain/reminders/forecast';
import { useReminderForecast } from '@/hooks/useReminderForecast';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The first notification about this work. While notifications are off, it links to system settings. */
export function ReminderForecastChip({ source }: { source: ForecastSource }): ReactNode {
  const { t } = useTranslation();
  const { text, isWarning, onPress } = useReminderForecast(source);
  const tone = isWarning ? 'warning' : 'muted';
  const chip = (
    <View className="my-1 min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full border border-raised px-3">
      <Icon name={isWarning ? 'notifications-off-outline' : 'notifications-outline'} size={16} tone={tone} />
      <Text variant="detail" tone={tone} className="shrink">
        {text}
      </Text>
      {onPress && <Icon name="open-outline" size={16} tone="accentInk" />}
    </View>
  );

  if (!onPress) return chip;
  return (
    <Touchable label={`${text}. ${t('permission.openSettings')}`} onPress={onPress} className="max-w-full">
      {chip}
    </Touchable>
  );
}
