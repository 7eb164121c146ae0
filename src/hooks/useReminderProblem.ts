import type { NotificationChannel } from '@/domain/reminders/notificationKinds';
import { getReminderProblem, type ReminderProblem } from '@/store/reminders/reminderProblem';

import { usePlannerState } from './usePlanner';

/** While this is not null, a screen names the problem instead of a reminder's time. */
export function useReminderProblem(channel: NotificationChannel = 'reminders'): ReminderProblem | null {
  return usePlannerState((state) => getReminderProblem(state, channel));
}
