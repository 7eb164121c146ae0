export const AndroidImportance = { NONE: 2, LOW: 4, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

// Android 13 reports this before the first prompt.
export const getPermissionsAsync = jest.fn(async () => ({
  status: 'denied',
  granted: false,
  canAskAgain: true,
}));

export const requestPermissionsAsync = jest.fn(() => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
  return getPermissionsAsync();
});

/** Android's channels by id. As on the device, the settings of an existing channel cannot be changed. */
export const channels = new Map();
export const getNotificationChannelAsync = jest.fn(async (id) => channels.get(id) ?? null);
export const deleteNotificationChannelAsync = jest.fn(async (id) => channels.delete(id));
export const setNotificationChannelAsync = jest.fn(async (id, settings) => {
  if (!channels.has(id)) channels.set(id, { sound: 'default', enableVibrate: false, ...settings });
});

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn(async () => undefined);
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const getLastNotificationResponse = jest.fn(() => null);
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationHandler = jest.fn();
