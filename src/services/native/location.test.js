import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

test('hasPermission reads the permission without prompting', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });

  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("requestPermission resolves to the user's answer", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });

  expect(await location.requestPermission()).toBe(true);
});

describe('watchPosition', () => {
  test('reports each position with its accuracy', () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const onFix = jest.fn();
    location.watchPosition(onFix, jest.fn());
    const [, reportPosition] = Location.watchPositionAsync.mock.calls[0];

    reportPosition({ coords: { latitude: 22.3, longitude: 114.16, accuracy: 2000 } });

    expect(onFix).toHaveBeenCalledWith({ lat: 22.3, lng: 114.16, accuracyMeters: 2000 });
  });

  test("does not open Android's dialog for switching location on", () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

    location.watchPosition(jest.fn(), jest.fn());

    expect(Location.watchPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
  });

  test('removes a subscription that starts after it was stopped', async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });

    await location.watchPosition(jest.fn(), jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  test('reports location services that are switched off', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    const onError = jest.fn();

    await location.watchPosition(jest.fn(), onError)();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
