import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceScheduler } from '@/services/scheduler/deviceScheduler';

jest.mock('expo-notifications', () => require('../support/expoNotificationsMock'));

const FIRE_AT = '2027-03-11T06:00:00.000Z';
const REQUEST = { identifier: 'algebra:60', content: { data: { fireAt: FIRE_AT, assignmentId: 'algebra' } } };

let scheduler;
const scheduleReminder = () => scheduler.schedule('algebra:60', FIRE_AT, 'Title', 'Body', 'algebra');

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
      categoryIdentifier: 'assignment',
      ...REQUEST.content,
    },
    trigger: { type: 'date', date: new Date(FIRE_AT), channelId: 'reminders' },
  });
});

test('the focus notification has its own channel and no buttons', async () => {
  await scheduler.schedule('focusEnd', FIRE_AT, 'Title', 'Body', null);
  const [[{ content, trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect([trigger.channelId, content.categoryIdentifier]).toEqual(['focus', undefined]);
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
        ['reminders', HIGH],
        ['focus', HIGH],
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

test('a reminders channel that is switched off counts as denied on Android', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await scheduler.permissionStatus()).toBe({ ios: 'granted', android: 'denied' }[Platform.OS]);
});
