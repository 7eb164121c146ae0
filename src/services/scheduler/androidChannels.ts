import * as Notifications from 'expo-notifications';

import type { NotificationChannel } from '@/domain/reminders/notificationKinds';
import { t } from '@/locales/i18n';

/** A channel's vibration is fixed once it exists, and release 1.0 created the legacy channels without any. */
const CHANNELS: Record<NotificationChannel, { id: string; legacyId: string }> = {
  reminders: { id: 'reminders-v2', legacyId: 'reminders' },
  focus: { id: 'focus-v2', legacyId: 'focus' },
};

export function getChannelId(channel: NotificationChannel): string {
  return CHANNELS[channel].id;
}

export async function isChannelDisabled(channel: NotificationChannel): Promise<boolean> {
  const settings = await Notifications.getNotificationChannelAsync(getChannelId(channel));
  return settings?.importance === Notifications.AndroidImportance.NONE;
}

async function cancelRequestsOnChannel(channelId: string): Promise<void> {
  for (const { identifier, trigger } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (trigger && 'channelId' in trigger && trigger.channelId === channelId)
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

async function registerChannel(channel: NotificationChannel): Promise<void> {
  const { id, legacyId } = CHANNELS[channel];
  const legacy = await Notifications.getNotificationChannelAsync(legacyId);
  // What the student chose in system settings carries over: off, a lower importance, or no sound.
  const previous = (await Notifications.getNotificationChannelAsync(id)) ?? legacy;
  await Notifications.setNotificationChannelAsync(id, {
    name: t(`notification.channel.${channel}`),
    importance: previous?.importance ?? Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    ...(previous?.sound === null && { sound: null }),
  });
  if (!legacy) return;

  // A request whose channel is deleted fires on the library's fallback channel, which is enabled.
  if (legacy.importance === Notifications.AndroidImportance.NONE) await cancelRequestsOnChannel(legacyId);
  await Notifications.deleteNotificationChannelAsync(legacyId);
}

export async function registerChannels(): Promise<void> {
  await registerChannel('reminders');
  await registerChannel('focus');
}
