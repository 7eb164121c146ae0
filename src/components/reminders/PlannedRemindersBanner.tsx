import type { ReactNode } from 'react';

import { usePlannerState } from '@/hooks/usePlanner';

import { ReminderProblemBanner } from './ReminderProblemBanner';

/** The list warns only while the plan holds a notification that would be missed. */
export function PlannedRemindersBanner(): ReactNode {
  const hasPlannedNotification = usePlannerState((state) => state.nextNotificationAt !== null);
  return hasPlannedNotification ? <ReminderProblemBanner className="mx-4 my-1" /> : null;
}
