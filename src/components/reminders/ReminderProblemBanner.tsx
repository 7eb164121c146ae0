import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotificationChannel } from '@/domain/reminders/notificationKinds';
import { useServices } from '@/hooks/usePlanner';
import { useReminderProblem } from '@/hooks/useReminderProblem';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BANNER_CLASSES = 'flex-row items-center gap-3 rounded-row border border-warning bg-page p-3';

interface ReminderProblemBannerProps {
  channel?: NotificationChannel;
  className?: string;
}

/** Says why notifications on `channel` cannot arrive. It renders nothing while they can. */
export function ReminderProblemBanner({
  channel = 'reminders',
  className = '',
}: ReminderProblemBannerProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const problem = useReminderProblem(channel);
  if (!problem) return null;

  const message = t(`reminderProblem.${problem}.${channel}`);
  if (problem === 'failing') {
    return (
      <View accessible role="alert" className={`${BANNER_CLASSES} ${className}`}>
        <Icon name="warning-outline" tone="warning" />
        <Text variant="detail" className="flex-1">
          {message}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      label={`${message} ${t('permission.openSettings')}`}
      onPress={system.openSettings}
      className={`${BANNER_CLASSES} ${className}`}
    >
      <Icon name="notifications-off-outline" tone="warning" />
      <View className="flex-1">
        <Text variant="detail">{message}</Text>
        <Text variant="detail" weight="semibold" tone="accentInk">
          {t('permission.openSettings')}
        </Text>
      </View>
    </Touchable>
  );
}
