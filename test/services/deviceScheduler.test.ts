import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceScheduler } from '@/services/scheduler/deviceScheduler';

import { channels } from '../support/expoNotificationsMock';

jest.mock('expo-notifications', () => require('../support/expoNotificationsMock'));

const FIRE_AT = '2027-03-11T06:00:00.000Z';
const REQUEST = { identifier: 'algebra:60', content: { data: { fireAt: FIRE_AT, assignmentId: 'algebra' } } };

let scheduler;
const scheduleReminder = (alertOptions) =>
  scheduler.schedule('algebra:60', FIRE_AT, 'Title', 'Body', 'algebra', alertOptions);
const getScheduledContent = () => Notifications.scheduleNotificationAsync.mock.lastCall[0].content;

function launchWithResponse(actionIdentifier) {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier,
    notification: { request: REQUEST },
  });
  scheduler.subscribeToResponses(listener);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  channels.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  scheduler = createDeviceScheduler();
});

test('the capacity is under the platform limit', () => {
  expect(scheduler.capacity).toBe({ ios: 60, android: 200 }[Platform.OS]);
});

test('a reminder has a fixed id, its data, buttons and a channel on the trigger', async () => {
  await scheduleReminder();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'algebra:60',
    content: {
      title: 'Title',
      body: 'Body',
      sound: true,
      vibrate: expect.any(Array),
      interruptionLevel: 'active',
      categoryIdentifier: 'assignment',
      ...REQUEST.content,
    },
    trigger: { type: 'date', date: new Date(FIRE_AT), channelId: 'reminders-v2' },
  });
});

test('the focus notification has its own channel and no buttons', async () => {
  await scheduler.schedule('focusEnd', FIRE_AT, 'Title', 'Body', null);
  const [[{ content, trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect([trigger.channelId, content.categoryIdentifier]).toEqual(['focus-v2', undefined]);
});

test('a silent reminder has neither sound nor vibration, and keeps its buttons', async () => {
  await scheduleReminder({ isSilent: true, isTimeSensitive: false });
  const { sound, vibrate, categoryIdentifier } = getScheduledContent();
  expect([sound, vibrate, categoryIdentifier]).toEqual([false, undefined, 'assignment']);
});

test('a time-sensitive reminder has that interruption level', async () => {
  await scheduleReminder({ isSilent: false, isTimeSensitive: true });
  expect(getScheduledContent().interruptionLevel).toBe('timeSensitive');
});

test('a summary has no buttons', async () => {
  await scheduler.schedule('summary:2027-03-11', FIRE_AT, 'Title', 'Body', null);
  expect(getScheduledContent().categoryIdentifier).toBeUndefined();
});

test('both buttons open the app', async () => {
  await scheduleReminder();
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('assignment', [
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
  ]);
});

test('without permission nothing is scheduled', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await scheduleReminder()).toBe('denied');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a denial that can still be asked about is undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await scheduler.permissionStatus()).toBe('undetermined');
});

test('Android has high-importance channels before the prompt', async () => {
  let channelsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id, { importance }]) => [
      id,
      importance,
    ]);
    return { granted: true };
  });
  await scheduler.requestPermission();
  const { HIGH } = Notifications.AndroidImportance;
  expect(channelsAtPrompt).toEqual(
    {
      ios: [],
      android: [
        ['reminders-v2', HIGH],
        ['focus-v2', HIGH],
      ],
    }[Platform.OS],
  );
});

test('notifications show in the foreground, without a badge', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('the list takes fireAt from the stored data', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    REQUEST,
    { identifier: 'unknown', content: {} },
  ]);
  expect(await scheduler.listScheduled()).toEqual([
    { id: 'algebra:60', fireAt: FIRE_AT },
    { id: 'unknown', fireAt: null },
  ]);
});

test.each([
  ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ['done', 'done'],
  ['snooze', 'snooze'],
])('the launch response %s is reported as %s', (actionIdentifier, action) => {
  expect(launchWithResponse(actionIdentifier).mock.calls).toMatchObject([
    [{ action, assignmentId: 'algebra' }],
  ]);
});

test('a reported response is cleared', () => {
  launchWithResponse('done');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a notification is dismissed when one of its buttons is tapped', () => {
  launchWithResponse('snooze');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('algebra:60');
});

test('cancelAll also removes delivered notifications', async () => {
  await scheduler.cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['reminders-v2', ['denied', 'granted']],
  ['focus-v2', ['granted', 'denied']],
])('on Android, only the disabled channel %s counts as denied', async (channelId, androidStatuses) => {
  channels.set(channelId, { importance: Notifications.AndroidImportance.NONE });
  expect([await scheduler.permissionStatus(), await scheduler.permissionStatus('focus')]).toEqual(
    { ios: ['granted', 'granted'], android: androidStatuses }[Platform.OS],
  );
});

if (Platform.OS === 'android') {
  test('every channel vibrates', async () => {
    await scheduleReminder();
    expect([...channels.values()]).toMatchObject([{ enableVibrate: true }, { enableVibrate: true }]);
  });

  describe('after an update from release 1.0', () => {
    const { NONE, LOW, HIGH } = Notifications.AndroidImportance;

    async function launchWithLegacyChannels(reminderSettings) {
      const defaults = { importance: HIGH, sound: 'default', enableVibrate: false };
      channels.set('reminders', { ...defaults, ...reminderSettings }).set('focus', defaults);
      await scheduler.permissionStatus();
    }

    test('vibrating channels replace the legacy ones', async () => {
      await launchWithLegacyChannels();
      const expectedSettings = { importance: HIGH, sound: 'default', enableVibrate: true };
      expect([...channels]).toMatchObject([
        ['reminders-v2', expectedSettings],
        ['focus-v2', expectedSettings],
      ]);
    });

    test.each([{ importance: NONE }, { importance: LOW }, { sound: null }])(
      'the channel setting %o carries over',
      async (settings) => {
        await launchWithLegacyChannels(settings);
        expect(channels.get('reminders-v2')).toMatchObject(settings);
      },
    );

    test('requests on a disabled legacy channel are cancelled', async () => {
      Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
        { identifier: 'algebra:60', trigger: { channelId: 'reminders' } },
        { identifier: 'focusEnd', trigger: { channelId: 'focus' } },
      ]);
      await launchWithLegacyChannels({ importance: NONE });
      expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['algebra:60']]);
    });
  });
}
