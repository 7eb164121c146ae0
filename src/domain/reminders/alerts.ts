import { getDueTimestamp } from '../assignments/due';
import { groupBy } from '../collections';
import { HOUR_MS, MINUTE_MS } from '../dates';
import { NOTIFICATION_KINDS } from './notificationKinds';
import type { PlannedNotification } from './planReminders';

export interface AlertOptions {
  /** No sound and no vibration. */
  isSilent: boolean;
  /** Passes through iOS Focus and Scheduled Summary. */
  isTimeSensitive: boolean;
}

export type DeviceNotification = PlannedNotification & AlertOptions;

function isTimer({ kind }: PlannedNotification): boolean {
  return NOTIFICATION_KINDS[kind].channel === 'focus';
}

function isNearTimedDeadline(notification: PlannedNotification): boolean {
  if (notification.kind !== 'assignment' || notification.dueTime === null) return false;
  const timeLeftMs = getDueTimestamp(notification) - Date.parse(notification.fireAt);
  return timeLeftMs >= 0 && timeLeftMs <= HOUR_MS;
}

/**
 * The student is waiting for a timer or a test, so those always sound. Otherwise a time-sensitive
 * reminder takes the sound, because iOS may hold the others back.
 */
function selectAudible(sameMinute: PlannedNotification[]): PlannedNotification[] {
  const awaited = sameMinute.filter((notification) => isTimer(notification) || notification.kind === 'test');
  if (awaited.length > 0) return awaited;
  const preferred = sameMinute.find(isNearTimedDeadline) ?? sameMinute.find(({ kind }) => kind === 'summary');
  return preferred ? [preferred] : sameMinute.slice(0, 1);
}

/** Gives each minute one sound. Call it after `limitToCapacity`, which could drop the audible notification. */
export function assignAlertOptions(notifications: PlannedNotification[]): DeviceNotification[] {
  const byMinute = groupBy(notifications, ({ fireAt }) => Math.floor(Date.parse(fireAt) / MINUTE_MS));
  const audible = new Set([...byMinute.values()].flatMap(selectAudible));
  return notifications.map((notification) => ({
    ...notification,
    isSilent: !audible.has(notification),
    isTimeSensitive: isTimer(notification) || isNearTimedDeadline(notification),
  }));
}
