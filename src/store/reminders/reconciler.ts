import { shallow } from 'zustand/vanilla/shallow';

import { isJsonEqual } from '@/domain/collections';
import { HOUR_MS, toInstant } from '@/domain/dates';
import { assignAlertOptions, type DeviceNotification } from '@/domain/reminders/alerts';
import { limitToCapacity } from '@/domain/reminders/capacity';
import { NOTIFICATION_KINDS } from '@/domain/reminders/notificationKinds';
import {
  createPlanCache,
  type PlanCache,
  type PlannedNotification,
  planReminders,
} from '@/domain/reminders/planReminders';
import { updateReminderRows } from '@/domain/reminders/reminderRows';
import { collectIds, indexById } from '@/domain/tables';
import { describeNotification } from '@/formatting/notificationDescriptions';
import type { ScheduledNotification } from '@/services/scheduler/ReminderScheduler';

import type { StoreContext } from '../context';
import { runAllSteps } from './runAllSteps';

/** iOS rejects a date that has passed by the time the request arrives. */
const MIN_LEAD_TIME_MS = 2000;
/** An inexact Android alarm can be this late, so a notification is not cancelled just because its time passed. */
const LATE_DELIVERY_MS = 6 * HOUR_MS;

interface Reconciler {
  /**
   * Reads the device's list. The next reconcile schedules every notification again,
   * because a force-stop keeps the list but not the alarms.
   */
  readDevice(): Promise<void>;
  clearDevice(): Promise<void>;
  /** Makes the device match the plan. Attempts every request, and rejects afterwards if any failed. */
  reconcile(): Promise<void>;
  /** Whether the device has accepted everything that the last reconcile planned for it. */
  isComplete(): boolean;
  /** Whether the device has accepted a notification for `assignmentId` at `fireAt`. */
  isScheduled(assignmentId: string | null, fireAt: string): boolean;
}

interface DevicePlan {
  /** What the device should hold. */
  expected: DeviceNotification[];
  /** Pending notifications that are too close, or too recently past, to be replaced or cancelled. */
  inFlight: PlannedNotification[];
  nextNotificationAt: number | null;
}

export function createReconciler({ store, services: { scheduler, clock } }: StoreContext): Reconciler {
  /** What the device holds, so that a change costs scheduler calls only for what differs. */
  let pending = new Map<string, DeviceNotification | ScheduledNotification>();
  let lastExpected: DeviceNotification[] = [];
  let cached: { planCache: PlanCache; inputs: unknown[] } | null = null;

  function getPlanCache(): PlanCache {
    const { subjects, settings } = store.getState().tables;
    const inputs = [subjects, settings.defaultReminderTime, settings.homeworkTime];
    if (!cached || !shallow(cached.inputs, inputs)) cached = { planCache: createPlanCache(), inputs };
    return cached.planCache;
  }

  function planDeviceState(now: number): DevicePlan {
    const { tables, device } = store.getState();
    const plan = planReminders(tables, new Date(now - LATE_DELIVERY_MS), device, getPlanCache());
    const earliestFireAt = toInstant(now + MIN_LEAD_TIME_MS);
    const inFlight = plan.filter(
      ({ id, fireAt }) => fireAt < earliestFireAt && pending.get(id)?.fireAt === fireAt,
    );
    const occupiedSlotCount = inFlight.filter(({ fireAt }) => Date.parse(fireAt) > now).length;
    const upcoming = plan.filter(({ fireAt }) => fireAt >= earliestFireAt);
    const next = plan.find(({ fireAt }) => Date.parse(fireAt) > now);
    return {
      expected: assignAlertOptions(limitToCapacity(upcoming, scheduler.capacity - occupiedSlotCount, now)),
      inFlight,
      nextNotificationAt: next ? Date.parse(next.fireAt) : null,
    };
  }

  function recordPlan({ expected, nextNotificationAt }: DevicePlan, now: number): void {
    lastExpected = expected;
    const state = store.getState();
    const reminders = updateReminderRows(state.tables.reminders, expected, now);
    const tables = reminders === state.tables.reminders ? state.tables : { ...state.tables, reminders };
    if (tables !== state.tables || nextNotificationAt !== state.nextNotificationAt)
      store.setState({ tables, nextNotificationAt });
  }

  function isPending(notification: DeviceNotification): boolean {
    const held = pending.get(notification.id);
    // A summary that was rebuilt has new nested lists, even if their content is the same.
    return shallow(notification, held) || isJsonEqual(notification, held);
  }

  async function cancelNotification(id: string): Promise<void> {
    await scheduler.cancel(id);
    pending.delete(id);
  }

  async function scheduleNotification(notification: DeviceNotification): Promise<void> {
    const { kind, id, fireAt, assignmentId, isSilent, isTimeSensitive } = notification;
    const { permissions, formatter } = store.getState();
    const isOutdated = pending.has(id) && pending.get(id)?.fireAt !== fireAt;
    const isAllowed = permissions?.[NOTIFICATION_KINDS[kind].channel] === 'granted';
    try {
      // Earlier requests take time, so the lead time is checked again.
      if (!isAllowed || Date.parse(fireAt) - clock.now().getTime() < MIN_LEAD_TIME_MS) return;
      const { title, body } = describeNotification(notification, formatter);
      const result = await scheduler.schedule(id, fireAt, title, body, assignmentId, {
        isSilent,
        isTimeSensitive,
      });
      if (result === 'denied') store.setState({ permissions: { reminders: 'denied', focus: 'denied' } });
      else pending.set(id, notification);
    } finally {
      // A request that could not be replaced must not fire at its old time.
      if (isOutdated && pending.get(id) !== notification) await cancelNotification(id);
    }
  }

  return {
    async readDevice() {
      // The time zone may have changed while the app was away.
      cached = null;
      // Forgetting the content first makes the next reconcile schedule everything, even if listing fails.
      pending = indexById([...pending.values()].map(({ id, fireAt }) => ({ id, fireAt })));
      pending = indexById(await scheduler.listScheduled());
    },

    async clearDevice() {
      await scheduler.cancelAll();
      pending.clear();
    },

    async reconcile() {
      const now = clock.now().getTime();
      const devicePlan = planDeviceState(now);
      const { expected, inFlight } = devicePlan;
      recordPlan(devicePlan, now);

      const retainedIds = collectIds([...expected, ...inFlight]);
      const staleIds = [...pending.keys()].filter((id) => !retainedIds.has(id));
      const changed = expected.filter((notification) => !isPending(notification));

      await runAllSteps([
        ...staleIds.map((id) => () => cancelNotification(id)),
        ...changed.map((notification) => () => scheduleNotification(notification)),
      ]);
    },

    isComplete: () => lastExpected.every(isPending),

    isScheduled: (assignmentId, fireAt) =>
      lastExpected.some(
        (notification) =>
          notification.assignmentId === assignmentId &&
          notification.fireAt === fireAt &&
          isPending(notification),
      ),
  };
}
