import { View } from 'react-native';

/** Exposes the props that a map receives to `screen.getByTestId('map')`. */
function FakeMapView(props) {
  return <View testID="map" {...props} />;
}

/** A phone that has never been asked for location. Its user answers the prompt with `isGrantedOnRequest`. */
export function createFakeLocation({ isGrantedOnRequest = false } = {}) {
  const watchers = new Set();
  let isGranted = false;
  return {
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => {
      isGranted = isGrantedOnRequest;
      return isGranted;
    }),
    openSettings: jest.fn(async () => {
      isGranted = true;
    }),
    watchPosition(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    countWatchers: () => watchers.size,
    emitFix: (fix) => watchers.forEach(({ onFix }) => onFix({ accuracyMeters: 10, ...fix })),
    emitError: () => watchers.forEach(({ onError }) => onError()),
  };
}

export function createJourneyFakes() {
  return { location: createFakeLocation(), MapView: FakeMapView };
}
