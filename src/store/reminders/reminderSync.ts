import type { StoreContext } from '../context';
import { createRetryingTask } from '../retryingTask';
import type { PlannerState } from '../state';
import { createReconciler } from './reconciler';
import { runAllSteps } from './runAllSteps';

/** `reminders` is absent: the reconciler writes that table, and must not trigger itself. */
const PLAN_INPUT_TABLES = ['assignments', 'subjects', 'sessions', 'settings'] as const;

export interface ReminderSync {
  /** Shows the system prompt if it can still be shown. */
  requestPermission(): Promise<void>;
  /** Removes delivered notifications as well as pending ones. */
  clearNotifications(): Promise<void>;
}

function needsReconcile(state: PlannerState, previous: PlannerState): boolean {
  if (PLAN_INPUT_TABLES.some((name) => state.tables[name] !== previous.tables[name])) return true;
  if (state.device.testReminderAt !== previous.device.testReminderAt) return true;
  if (previous.permission !== null && state.permission !== previous.permission) return true;
  // A reminder that fired while the app was open frees a slot for the next one.
  return (
    state.now !== previous.now &&
    state.tables.reminders.some((row) => row.state === 'scheduled' && Date.parse(row.fireAt) <= state.now)
  );
}

/** Follows the store: decides when to reconcile, and asks for permission when the plan first needs it. */
export function createReminderSync(context: StoreContext): ReminderSync {
  const { store, services } = context;
  const reconciler = createReconciler(context);
  let shouldReadDevice = true;

  async function requestPermission(): Promise<void> {
    if (store.getState().permission === 'undetermined') {
      store.setState({ permission: await services.scheduler.requestPermission() });
    }
    context.updateDevice({ hasRequestedPermission: true });
  }

  async function refreshFromDevice(): Promise<void> {
    if (!shouldReadDevice) return;
    shouldReadDevice = false;
    store.setState({ permission: await services.scheduler.permissionStatus() });
    await reconciler.readDevice();
  }

  async function requestPermissionOnce(): Promise<void> {
    const { hasRequestedPermission } = store.getState().device;
    if (!hasRequestedPermission && reconciler.hasPlannedNotifications()) await requestPermission();
  }

  async function syncReminders(): Promise<void> {
    if (store.getState().status !== 'ready') return;
    try {
      await runAllSteps([refreshFromDevice, reconciler.reconcile, requestPermissionOnce]);
    } catch (error) {
      // The device's state is now uncertain. A failed cancel can make iOS silently drop a later request.
      shouldReadDevice = true;
      throw error;
    }
  }

  const syncTask = createRetryingTask(context, 'syncReminders', syncReminders);

  store.subscribe((state, previous) => {
    // Permission, the clock and the alarms themselves can all change while the app is away.
    const hasReturned = state.isForeground && !previous.isForeground;
    if (hasReturned) shouldReadDevice = true;
    if (state.isForeground !== previous.isForeground || needsReconcile(state, previous)) syncTask.schedule();
  });

  return {
    requestPermission,
    async clearNotifications() {
      await reconciler.clearDevice();
      syncTask.schedule();
    },
  };
}
