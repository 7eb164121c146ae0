import { shallow } from 'zustand/vanilla/shallow';

import { HOUR_MS, toInstant } from '@/domain/dates';
import {
  isFocusNotification,
  limitToCapacity,
  type PlanCache,
  type PlannedNotification,
  planReminders,
} from '@/domain/reminders/planReminders';
import { updateReminderRows } from '@/domain/reminders/reminderRows';
import { collectIds, indexById } from '@/domain/tables';
import { describeNotification } from '@/locales/descriptions';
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
  /** Whether the last reconcile found anything to schedule. */
  hasPlannedNotifications(): boolean;
}

export function createReconciler({ store, services: { scheduler, clock } }: StoreContext): Reconciler {
  /** What the device holds, so that a change costs scheduler calls only for what differs. */
  let pending = new Map<string, PlannedNotification | ScheduledNotification>();
  let plannedCount = 0;
  let cached: { planCache: PlanCache; inputs: unknown[] } | null = null;

  function getPlanCache(): PlanCache {
    const { subjects, settings } = store.getState().tables;
    const inputs = [subjects, settings];
    if (!cached || !shallow(cached.inputs, inputs)) cached = { planCache: new WeakMap(), inputs };
    return cached.planCache;
  }

  function planDeviceState(now: number): {
    expected: PlannedNotification[];
    inFlight: PlannedNotification[];
  } {
    const { tables, device } = store.getState();
    const plan = planReminders(tables, new Date(now - LATE_DELIVERY_MS), device, getPlanCache());
    const earliestFireAt = toInstant(now + MIN_LEAD_TIME_MS);
    const inFlight = plan.filter(
      ({ id, fireAt }) => fireAt < earliestFireAt && pending.get(id)?.fireAt === fireAt,
    );
    const occupiedSlotCount = inFlight.filter(({ fireAt }) => Date.parse(fireAt) > now).length;
    const upcoming = plan.filter(({ fireAt }) => fireAt >= earliestFireAt);
    return { expected: limitToCapacity(upcoming, scheduler.capacity - occupiedSlotCount), inFlight };
  }

  function recordReminderRows(expected: PlannedNotification[], now: number): void {
    const { tables } = store.getState();
    const reminders = updateReminderRows(tables.reminders, expected, now);
    if (reminders !== tables.reminders) store.setState({ tables: { ...tables, reminders } });
  }

  async function cancelNotification(id: string): Promise<void> {
    await scheduler.cancel(id);
    pending.delete(id);
  }

  async function scheduleNotification(notification: PlannedNotification): Promise<void> {
    const { id, fireAt, assignmentId } = notification;
    const { permission, formatter } = store.getState();
    const isOutdated = pending.has(id) && pending.get(id)?.fireAt !== fireAt;
    // `denied` can mean that only Android's reminders channel is off, and the timer has its own channel.
    const isAllowed = permission === 'granted' || (permission === 'denied' && isFocusNotification(id));
    try {
      // Earlier requests take time, so the lead time is checked again.
      if (!isAllowed || Date.parse(fireAt) - clock.now().getTime() < MIN_LEAD_TIME_MS) return;
      const { title, body } = describeNotification(notification, formatter);
      const result = await scheduler.schedule(id, fireAt, title, body, assignmentId);
      if (result === 'denied') store.setState({ permission: 'denied' });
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
      const { expected, inFlight } = planDeviceState(now);
      plannedCount = expected.length;
      recordReminderRows(expected, now);

      const retainedIds = collectIds([...expected, ...inFlight]);
      const staleIds = [...pending.keys()].filter((id) => !retainedIds.has(id));
      const changed = expected.filter((notification) => !shallow(notification, pending.get(notification.id)));

      await runAllSteps([
        ...staleIds.map((id) => () => cancelNotification(id)),
        ...changed.map((notification) => () => scheduleNotification(notification)),
      ]);
    },

    hasPlannedNotifications: () => plannedCount > 0,
  };
}
