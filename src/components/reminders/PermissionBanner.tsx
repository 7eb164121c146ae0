import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlannerState, useServices } from '@/hooks/usePlanner';
import type { PlannerState } from '@/store/state';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function areRemindersBlocked({ permission, device, tables }: PlannerState): boolean {
  if (permission === null || permission === 'granted' || !device.hasRequestedPermission) return false;
  return (
    tables.reminders.some(({ state }) => state === 'scheduled') ||
    tables.sessions.some(({ state }) => state === 'running')
  );
}

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  if (!usePlannerState(areRemindersBlocked)) return null;

  return (
    <Touchable
      label={`${t('permission.banner')} ${t('permission.openSettings')}`}
      onPress={system.openSettings}
      className="mx-4 my-1 flex-row items-center gap-3 rounded-row border border-warning p-3"
    >
      <Icon name="notifications-off-outline" tone="warning" />
      <View className="flex-1">
        <Text variant="detail">{t('permission.banner')}</Text>
        <Text variant="detail" weight="semibold" tone="accentInk">
          {t('permission.openSettings')}
        </Text>
      </View>
    </Touchable>
  );
}
