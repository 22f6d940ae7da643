import * as Linking from 'expo-linking';
import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  timeInterval: 1000,
  // Android would otherwise ask to switch location on at every visit to the screen.
  mayShowUserSettingsDialog: false,
};

function toFix({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy ?? 0 };
}

export const location = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  /** Shows the system prompt and resolves to whether the user granted the permission. */
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  /** Calls `onFix({lat, lng, accuracyMeters})` until the returned function is called. */
  watchPosition(onFix, onError) {
    const pendingSubscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => onFix(toFix(position)),
      () => onError(),
    ).catch(() => {
      onError();
    });
    return () => pendingSubscription.then((subscription) => subscription?.remove());
  },
};
