import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SettingRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { planReminders } from '@/domain/reminders/planReminders';
import { useNow } from '@/hooks/useClock';
import { useFormatter, usePlannerState, useServices } from '@/hooks/usePlanner';
import { joinDetails } from '@/locales/descriptions';

import type { ScreenProps } from '../navigation/routes';

export function UpcomingRemindersScreen({ navigation }: ScreenProps<'UpcomingReminders'>): ReactNode {
  const { t } = useTranslation();
  const { formatMoment } = useFormatter();
  const { capacity } = useServices().scheduler;
  const tables = usePlannerState((state) => state.tables);
  const device = usePlannerState((state) => state.device);
  const plan = planReminders(tables, new Date(useNow()), device);

  return (
    <Screen title={t('upcoming.title')} isScrollable={false}>
      <PermissionBanner />
      <List
        data={plan}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          item.kind === 'assignment' ? (
            <SettingRow
              icon="notifications-outline"
              label={item.title}
              detail={joinDetails([formatMoment(item.fireAt), item.subjectName])}
              onPress={() => navigation.navigate('AssignmentEdit', { assignmentId: item.assignmentId })}
            />
          ) : (
            <SettingRow
              icon="timer-outline"
              label={t(`notification.${item.kind}.title`)}
              detail={formatMoment(item.fireAt)}
            />
          )
        }
        ListHeaderComponent={
          plan.length > capacity ? (
            <Text variant="detail" tone="muted">
              {t('upcoming.overCapacity', { capacity })}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="notifications-outline"
            title={t('upcoming.emptyTitle')}
            message={t('upcoming.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
