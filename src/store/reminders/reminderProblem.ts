import type { NotificationChannel } from '@/domain/reminders/notificationKinds';

import type { PlannerState } from '../state';

export type ReminderProblem = 'off' | 'failing';

/** Why a notification on `channel` would not arrive. Null before the first prompt, which saving will show. */
export function getReminderProblem(
  { permissions, device, isSchedulingFailing }: PlannerState,
  channel: NotificationChannel,
): ReminderProblem | null {
  const permission = permissions?.[channel];
  // Android can still prompt after one refusal, but the app asks only once.
  if (permission === 'denied' || (permission === 'undetermined' && device.hasRequestedPermission))
    return 'off';
  return isSchedulingFailing ? 'failing' : null;
}
