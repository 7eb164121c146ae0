import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertOptions } from '@/domain/reminders/alerts';
import { getKindDeclaration, type NotificationChannel } from '@/domain/reminders/notificationKinds';
import { compareStrings } from '@/domain/text';
import type { Clock } from '@/services/clock/Clock';
import type {
  NotificationResponse,
  PermissionStatus,
  ReminderScheduler,
} from '@/services/scheduler/ReminderScheduler';

const PLATFORM_LIMITS = {
  ios: { capacity: 60, systemLimit: 64 },
  android: { capacity: 200, systemLimit: 500 },
};

const DEFAULT_ALERT_OPTIONS: AlertOptions = { isSilent: false, isTimeSensitive: false };

export interface LocalNotification extends AlertOptions {
  id: string;
  fireAt: string;
  title: string;
  body: string;
  assignmentId: string | null;
}

interface DeviceNotificationState {
  /** Soonest first. As on Android, an entry can outlive its alarm. */
  pending: LocalNotification[];
  delivered: LocalNotification[];
  permission: PermissionStatus;
  /** The channels that are switched off in Android's settings. */
  disabledChannels: NotificationChannel[];
  /** While true, `schedule` rejects. */
  isFailing: boolean;
  /** What the student answers to the system prompt. */
  promptAnswer: PermissionStatus;
}

export interface MemoryScheduler extends ReminderScheduler {
  state: StoreApi<DeviceNotificationState>;
  /** Taps a notification or one of its buttons. If the app is not running, the tap launches it. */
  respond(notification: LocalNotification, action: NotificationResponse['action']): void;
  /** Cancels every alarm and leaves the list, as Android's force-stop does. */
  forceStop(): void;
  /** Ends the app's process. Alarms continue. */
  disconnectApp(): void;
}

/** A scheduler that fires on `clock` and is as strict as the given platform. */
export function createMemoryScheduler(clock: Clock, platform: keyof typeof PLATFORM_LIMITS): MemoryScheduler {
  const { capacity, systemLimit } = PLATFORM_LIMITS[platform];
  const state = createStore<DeviceNotificationState>(() => ({
    pending: [],
    delivered: [],
    permission: 'undetermined',
    disabledChannels: [],
    isFailing: false,
    promptAnswer: 'granted',
  }));
  const alarmCancellers = new Map<string, () => void>();
  let responseListener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;

  function removePending(id: string): void {
    alarmCancellers.get(id)?.();
    alarmCancellers.delete(id);
    state.setState(({ pending }) => ({ pending: pending.filter((notification) => notification.id !== id) }));
  }

  function getPermission(channel: NotificationChannel): PermissionStatus {
    const { permission, disabledChannels } = state.getState();
    return permission === 'granted' && disabledChannels.includes(channel) ? 'denied' : permission;
  }

  function deliverNotification(notification: LocalNotification): void {
    removePending(notification.id);
    const { channel } = getKindDeclaration(notification.id, notification.assignmentId);
    if (getPermission(channel) === 'granted')
      state.setState(({ delivered }) => ({ delivered: [...delivered, notification] }));
  }

  function addPending(notification: LocalNotification, delayMs: number): void {
    alarmCancellers.set(
      notification.id,
      clock.setTimeout(() => deliverNotification(notification), delayMs),
    );
    state.setState(({ pending }) => ({
      pending: [...pending, notification].sort((first, second) =>
        compareStrings(first.fireAt, second.fireAt),
      ),
    }));
  }

  function cancelAlarms(): void {
    alarmCancellers.forEach((cancelAlarm) => cancelAlarm());
    alarmCancellers.clear();
  }

  return {
    state,
    capacity,
    forceStop: cancelAlarms,

    async schedule(id, fireAt, title, body, assignmentId, alertOptions = DEFAULT_ALERT_OPTIONS) {
      if (state.getState().permission !== 'granted') return 'denied';
      if (state.getState().isFailing) throw new Error(`Injected scheduling failure: id=${id}`);
      const delayMs = Date.parse(fireAt) - clock.now().getTime();
      if (delayMs <= 0 && platform === 'ios') throw new Error(`fireAt is in the past: fireAt=${fireAt}`);
      removePending(id);
      const isFull = state.getState().pending.length >= systemLimit;
      if (isFull && platform === 'android') throw new Error(`Alarm limit reached: limit=${systemLimit}`);
      // Android silently drops a past date, and iOS silently drops a request over its limit.
      if (delayMs > 0 && !isFull)
        addPending({ id, fireAt, title, body, assignmentId, ...alertOptions }, delayMs);
      return 'scheduled';
    },

    cancel: async (id) => removePending(id),

    async cancelAll() {
      cancelAlarms();
      state.setState({ pending: [], delivered: [] });
    },

    listScheduled: async () => state.getState().pending.map(({ id, fireAt }) => ({ id, fireAt })),

    permissionStatus: async (channel = 'reminders') => getPermission(channel),

    async requestPermission() {
      const { permission, promptAnswer } = state.getState();
      if (permission === 'undetermined') state.setState({ permission: promptAnswer });
      return state.getState().permission;
    },

    subscribeToResponses(listener) {
      responseListener = listener;
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
    },

    disconnectApp() {
      responseListener = null;
    },

    respond(notification, action) {
      const { id, fireAt, assignmentId } = notification;
      const response = { key: `${id}/${fireAt}/${action}`, action, notificationId: id, assignmentId };
      state.setState(({ delivered }) => ({ delivered: delivered.filter((other) => other !== notification) }));
      if (responseListener) responseListener(response);
      else launchResponse = response;
    },
  };
}
