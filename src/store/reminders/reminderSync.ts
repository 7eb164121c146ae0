import type { StoreContext } from '../context';
import { createRetryingTask } from '../retryingTask';
import type { PlannerState } from '../state';
import { createReconciler } from './reconciler';
import { runAllSteps } from './runAllSteps';

/** `reminders` is absent: the reconciler writes that table, and must not trigger itself. */
const PLAN_INPUT_TABLES = ['assignments', 'subjects', 'sessions', 'settings'] as const;
/** A failure that the first retry repairs is not worth a banner. */
const MIN_REPORTED_FAILURE_MS = 2000;

export interface ReminderSync {
  /** Shows the system prompt if it can still be shown. */
  requestPermission(): Promise<void>;
  /** Reconciles now, and resolves to whether the device holds a notification for `assignmentId` at `fireAt`. */
  confirmScheduled(assignmentId: string | null, fireAt: string): Promise<boolean>;
  /** Removes delivered notifications as well as pending ones. */
  clearNotifications(): Promise<void>;
}

function needsReconcile(state: PlannerState, previous: PlannerState): boolean {
  if (PLAN_INPUT_TABLES.some((name) => state.tables[name] !== previous.tables[name])) return true;
  if (state.device.testReminderAt !== previous.device.testReminderAt) return true;
  // A notification that fired while the app was open frees a slot for the next one.
  return (
    state.now !== previous.now && state.nextNotificationAt !== null && state.nextNotificationAt <= state.now
  );
}

/** Follows the store: decides when to reconcile, and asks for permission when the plan first needs it. */
export function createReminderSync(context: StoreContext): ReminderSync {
  const { store, services } = context;
  const reconciler = createReconciler(context);
  let shouldReadDevice = true;
  let failingSince: number | null = null;

  async function readPermissions(): Promise<void> {
    const reminders = await services.scheduler.permissionStatus('reminders');
    const focus = await services.scheduler.permissionStatus('focus');
    store.setState({ permissions: { reminders, focus } });
  }

  async function requestPermission(): Promise<void> {
    if (store.getState().permissions?.reminders === 'undetermined') {
      await services.scheduler.requestPermission();
      await readPermissions();
    }
    context.updateDevice({ hasRequestedPermission: true });
  }

  async function refreshFromDevice(): Promise<void> {
    if (!shouldReadDevice) return;
    shouldReadDevice = false;
    await readPermissions();
    await reconciler.readDevice();
  }

  async function requestPermissionOnce(): Promise<void> {
    const { device, permissions, nextNotificationAt } = store.getState();
    if (device.hasRequestedPermission || permissions === null || nextNotificationAt === null) return;
    await requestPermission();
    // `confirmScheduled` reads the result of this run, so it must include the answer to the prompt.
    await reconciler.reconcile();
  }

  function recordOutcome(isComplete: boolean): void {
    const now = services.clock.now().getTime();
    failingSince = isComplete ? null : (failingSince ?? now);
    const isSchedulingFailing = failingSince !== null && now - failingSince >= MIN_REPORTED_FAILURE_MS;
    if (isSchedulingFailing !== store.getState().isSchedulingFailing) store.setState({ isSchedulingFailing });
  }

  async function syncReminders(): Promise<void> {
    if (store.getState().status !== 'ready') return;
    try {
      await runAllSteps([refreshFromDevice, reconciler.reconcile, requestPermissionOnce]);
      recordOutcome(true);
    } catch (error) {
      // The device's state is now uncertain. A failed cancel can make iOS silently drop a later request.
      shouldReadDevice = true;
      recordOutcome(reconciler.isComplete());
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
    async requestPermission() {
      await requestPermission();
      syncTask.schedule();
    },
    async confirmScheduled(assignmentId, fireAt) {
      await syncTask.run();
      return reconciler.isScheduled(assignmentId, fireAt);
    },
    async clearNotifications() {
      await reconciler.clearDevice();
      syncTask.schedule();
    },
  };
}
