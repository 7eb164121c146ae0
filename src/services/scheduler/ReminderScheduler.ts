import type { AlertOptions } from '@/domain/reminders/alerts';
import type { NotificationChannel } from '@/domain/reminders/notificationKinds';

/** `undetermined` means that the system can still show its prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface ScheduledNotification {
  id: string;
  /** Null if the device did not keep it. */
  fireAt: string | null;
}

export interface NotificationResponse {
  /** Equal when the device delivers the same tap twice. */
  key: string;
  action: 'open' | 'done' | 'snooze';
  notificationId: string;
  assignmentId: string | null;
}

export interface ReminderScheduler {
  /** How many notifications may be pending. */
  readonly capacity: number;
  /** Replaces a pending notification with the same `id`. Rejects if the device refuses it. */
  schedule(
    id: string,
    fireAt: string,
    title: string,
    body: string,
    assignmentId: string | null,
    alertOptions?: AlertOptions,
  ): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  /** Also removes delivered notifications. */
  cancelAll(): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** `denied` also if only `channel` is switched off. It defaults to `reminders`. */
  permissionStatus(channel?: NotificationChannel): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Also reports the tap that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): void;
}
