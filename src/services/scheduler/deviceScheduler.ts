import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getKindDeclaration } from '@/domain/reminders/notificationKinds';
import { t } from '@/locales/i18n';

import { getChannelId, isChannelDisabled, registerChannels } from './androidChannels';
import type { NotificationResponse, PermissionStatus, ReminderScheduler } from './ReminderScheduler';

// iOS keeps 64 pending notifications, and Android throws past 500 alarms.
const IOS_CAPACITY = 60;
const ANDROID_CAPACITY = 200;
const ASSIGNMENT_CATEGORY_ID = 'assignment';
/** For Android 7, which has no channels. Later versions take the vibration from the channel. */
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];
const BUTTON_ACTIONS = ['done', 'snooze'] as const;

async function registerChannelsAndButtons(): Promise<void> {
  if (Platform.OS === 'android') await registerChannels();
  await Notifications.setNotificationCategoryAsync(
    ASSIGNMENT_CATEGORY_ID,
    BUTTON_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: t(`notification.button.${action}`),
      // A button that does not open the app never reaches one that was killed.
      options: { opensAppToForeground: true },
    })),
  );
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  // Android 13 reports `denied` before the first prompt, so `status` is not used.
  return canAskAgain ? 'undetermined' : 'denied';
}

function readDataField(
  request: Notifications.NotificationRequest,
  name: 'fireAt' | 'assignmentId',
): string | null {
  const value = request.content.data?.[name];
  return typeof value === 'string' ? value : null;
}

function toResponse({
  actionIdentifier,
  notification: { request },
}: Notifications.NotificationResponse): NotificationResponse {
  const action = BUTTON_ACTIONS.find((buttonAction) => buttonAction === actionIdentifier) ?? 'open';
  return {
    key: `${request.identifier}/${readDataField(request, 'fireAt')}/${action}`,
    action,
    notificationId: request.identifier,
    assignmentId: readDataField(request, 'assignmentId'),
  };
}

export function createDeviceScheduler(): ReminderScheduler {
  let isRegistered = false;

  async function ensureRegistered(): Promise<void> {
    if (isRegistered) return;
    await registerChannelsAndButtons();
    isRegistered = true;
  }

  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    capacity: Platform.OS === 'ios' ? IOS_CAPACITY : ANDROID_CAPACITY,

    async schedule(id, fireAt, title, body, assignmentId, alertOptions) {
      if (!(await Notifications.getPermissionsAsync()).granted) return 'denied';
      await ensureRegistered();
      // iOS lists a pending notification without its date, so `fireAt` is also stored in `data`.
      const payload = assignmentId
        ? { data: { fireAt, assignmentId }, categoryIdentifier: ASSIGNMENT_CATEGORY_ID }
        : { data: { fireAt } };
      // On Android, the library marks content with neither sound nor vibration as silent, whatever its channel.
      const alert = alertOptions?.isSilent
        ? { sound: false }
        : { sound: true, vibrate: VIBRATION_PATTERN_MS };
      const interruptionLevel = alertOptions?.isTimeSensitive ? 'timeSensitive' : 'active';
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, interruptionLevel, ...alert, ...payload },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: getChannelId(getKindDeclaration(id, assignmentId).channel),
        },
      });
      return 'scheduled';
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({
        id: request.identifier,
        fireAt: readDataField(request, 'fireAt'),
      }));
    },

    async permissionStatus(channel = 'reminders') {
      const status = toPermissionStatus(await Notifications.getPermissionsAsync());
      if (status !== 'granted' || Platform.OS !== 'android') return status;
      await ensureRegistered();
      // Android still reports the permission as granted when only a channel is switched off.
      return (await isChannelDisabled(channel)) ? 'denied' : 'granted';
    },

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureRegistered();
      const options = { ios: { allowAlert: true, allowSound: true, allowBadge: false } };
      return toPermissionStatus(await Notifications.requestPermissionsAsync(options));
    },

    subscribeToResponses(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        listener(toResponse(response));
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the shade after a tap on one of its buttons.
        void Notifications.dismissNotificationAsync(response.notification.request.identifier);
      }

      Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
    },
  };
}
