import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UpcomingRow } from '@/components/reminders/UpcomingRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { limitToCapacity } from '@/domain/reminders/capacity';
import { planReminders } from '@/domain/reminders/planReminders';
import { collectIds } from '@/domain/tables';
import { useNow } from '@/hooks/useClock';
import { usePlannerState, useServices } from '@/hooks/usePlanner';
import { useReminderProblem } from '@/hooks/useReminderProblem';

function UpcomingList(): ReactNode {
  const { t } = useTranslation();
  const { capacity } = useServices().scheduler;
  const tables = usePlannerState((state) => state.tables);
  const device = usePlannerState((state) => state.device);
  const now = useNow();
  const plan = planReminders(tables, new Date(now), device);
  const scheduledIds = collectIds(limitToCapacity(plan, capacity, now));

  return (
    <List
      data={plan}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <UpcomingRow notification={item} isScheduled={scheduledIds.has(item.id)} />}
      ListHeaderComponent={
        plan.length > 0 ? (
          <Text variant="detail" tone="muted">
            {t('upcoming.intro')} {plan.length > capacity && t('upcoming.overCapacity', { capacity })}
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
  );
}

export function UpcomingRemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const problem = useReminderProblem();

  return (
    <Screen title={t('upcoming.title')} isScrollable={problem !== null}>
      {problem ? (
        <EmptyState
          icon="notifications-off-outline"
          // While scheduling fails, the reminders that the device already holds still fire.
          title={t(problem === 'off' ? 'upcoming.emptyTitle' : 'reminderProblem.failing.short')}
          message={t(`reminderProblem.${problem}.reminders`)}
        >
          {problem === 'off' && <Button label={t('permission.openSettings')} onPress={system.openSettings} />}
        </EmptyState>
      ) : (
        <UpcomingList />
      )}
    </Screen>
  );
}
