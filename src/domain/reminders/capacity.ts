import { END_OF_DAY } from '../assignments/due';
import { addDays, toDateString, toInstant, toTimestamp } from '../dates';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { createAppNotification, type PlannedNotification } from './planReminders';

const FOUR_WEEKS_DAY_COUNT = 28;

/**
 * Keeps the notifications that fit, by each kind's `slotClaim`. `plan` must be soonest first. When some are
 * left out, the last slot is a notice, timed at the first of them, that asks for the app to be opened.
 */
export function limitToCapacity(
  plan: PlannedNotification[],
  capacity: number,
  now: number,
): PlannedNotification[] {
  if (plan.length <= capacity) return plan;
  const fourWeeksEnd = toInstant(toTimestamp(addDays(toDateString(now), FOUR_WEEKS_DAY_COUNT), END_OF_DAY));
  const inClaimOrder = new Set([
    ...plan.filter(({ kind }) => NOTIFICATION_KINDS[kind].slotClaim === 'always'),
    ...plan.filter(
      ({ kind, fireAt }) => NOTIFICATION_KINDS[kind].slotClaim === 'fourWeeks' && fireAt <= fourWeeksEnd,
    ),
    ...plan.slice(0, capacity),
  ]);
  const kept = new Set([...inClaimOrder].slice(0, Math.max(0, capacity - 1)));
  const firstOmitted = plan.find((notification) => !kept.has(notification));
  const notice = firstOmitted ? [createAppNotification('overflow', Date.parse(firstOmitted.fireAt))] : [];
  return [...kept, ...notice];
}
