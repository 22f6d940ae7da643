import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'shuttle-reminders';

// Without a handler, a notification that falls due while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Clears the stored response, so that the same tap does not open its URL at the next start. */
function consumeResponseUrl(response) {
  Notifications.clearLastNotificationResponse();
  return response?.notification.request.content.data?.url ?? null;
}

export const notifications = {
  /** Resolves to whether notifications are allowed. `channelName` labels them in Android's settings. */
  async requestPermission(channelName) {
    // Android 13 shows no permission prompt until a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const permission = await Notifications.getPermissionsAsync();
    if (permission.granted || !permission.canAskAgain) {
      return permission.granted;
    }
    const request = { ios: { allowAlert: true, allowSound: true } };
    return (await Notifications.requestPermissionsAsync(request)).granted;
  },

  openSettings: () => Linking.openSettings(),

  /** Replaces any scheduled notification with the same `id`. A tap on it opens `url`. */
  schedule: ({ id, title, body, time, url }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /** Resolves to the URL of the notification whose tap started the app, or null. */
  getInitialUrl: async () => consumeResponseUrl(Notifications.getLastNotificationResponse()),

  /** Calls `listener` with the URL of each notification that is tapped while the app runs. */
  subscribe(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const url = consumeResponseUrl(response);
      if (url) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
