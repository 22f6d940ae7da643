import * as Notifications from 'expo-notifications';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[notificationHandler]] = Notifications.setNotificationHandler.mock.calls;
const tapResponse = { notification: { request: { content: { data: { url: 'ascent://shuttle' } } } } };

beforeEach(() => jest.resetAllMocks());

test('a notification shows while the app is open', async () => {
  await expect(notificationHandler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['is granted', { granted: true, canAskAgain: true }],
  ['was refused for good', { granted: false, canAskAgain: false }],
])('requestPermission shows no prompt when permission %s', async (_, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  await expect(notifications.requestPermission('Reminders')).resolves.toBe(permission.granted);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('requestPermission prompts once the Android channel exists', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length === 1,
  }));

  await expect(notifications.requestPermission('Reminders')).resolves.toBe(true);
});

test('schedule sets a date trigger under the given id', async () => {
  await notifications.schedule({
    id: 'a',
    title: 'Title',
    body: 'Body',
    time: 5000,
    url: 'ascent://shuttle',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Title', body: 'Body', sound: true, data: { url: 'ascent://shuttle' } },
    trigger: { type: 'date', date: 5000, channelId: 'shuttle-reminders' },
  });
});

test('listScheduledIds gives the identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);

  await expect(notifications.listScheduledIds()).resolves.toEqual(['a']);
});

test('getInitialUrl gives the URL of the launching tap and clears it', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(tapResponse);

  await expect(notifications.getInitialUrl()).resolves.toBe('ascent://shuttle');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('getInitialUrl is null after an ordinary start', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(null);

  await expect(notifications.getInitialUrl()).resolves.toBeNull();
});

test('subscribe reports the URL of a tapped notification', () => {
  const listener = jest.fn();
  notifications.subscribe(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

  expect(listener).toHaveBeenCalledWith('ascent://shuttle');
});
