import { act, screen } from '@testing-library/react-native';

import { ROUTE_POINTS } from '../../dev/fakes/directions';
import { getMapProps, launchJourney, submitPlace } from '../support/journeyActions';
import { advanceTime, pressControl, typeText } from '../support/launchApp';

const COARSE_FIX = { ...ROUTE_POINTS.start, accuracyMeters: 2000 };

describe('the location permission', () => {
  test('is not requested before Navigate opens', async () => {
    const { location } = await launchJourney({ path: null });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('is not requested again when Navigate reopens after a refusal', async () => {
    const { location } = await launchJourney();

    await pressControl('Go back');
    await pressControl(/^Navigate/);

    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not requested again after a restart that follows a refusal', async () => {
    const { storage, close } = await launchJourney();
    await close();

    const { location } = await launchJourney({ storage });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested again when an earlier grant has expired', async () => {
    const { storage, close } = await launchJourney({ isLocationGranted: true });
    await close();

    const { location } = await launchJourney({ storage });

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not requested twice when the prompt sends the app to the background', async () => {
    const { location, enterBackground, enterForeground } = await launchJourney({ path: null });
    location.requestPermission.mockReturnValue(new Promise(() => {}));
    await pressControl(/^Navigate/);

    await enterBackground();
    await enterForeground();

    expect(location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("takes effect on return from the phone's settings", async () => {
    const { moveTo, enterBackground, enterForeground } = await launchJourney();

    await pressControl('Open settings');
    await enterBackground();
    await enterForeground();
    await moveTo(ROUTE_POINTS.start);

    expect(screen.getByText('Your location')).toBeOnTheScreen();
  });
});

describe('the position', () => {
  test('becomes the start and is shown on the map with the tower', async () => {
    const { moveTo, listRequests } = await launchJourney({ isLocationGranted: true });

    await moveTo(ROUTE_POINTS.start);

    expect(listRequests('drive')).toEqual([
      { start: ROUTE_POINTS.start, destination: { tower: true }, mode: 'drive', stepFree: false },
    ]);
    expect(getMapProps().markers.map(({ kind }) => kind)).toEqual(['user', 'tower']);
  });

  test('gives way to typing after 10 seconds without a fix', async () => {
    await launchJourney({ isLocationGranted: true });
    await advanceTime(8000);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(2000);

    expect(screen.getByText('Your location was not found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
  });

  test('gives way to typing at once when location services fail', async () => {
    const { location } = await launchJourney({ isLocationGranted: true });

    act(() => location.emitError());

    expect(screen.getByText('Your location was not found')).toBeOnTheScreen();
  });

  test('accurate to 2,000 m shows a note and the start field, and is not routed from', async () => {
    const { moveTo, listRequests } = await launchJourney({ isLocationGranted: true });

    await moveTo(COARSE_FIX);

    expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeOnTheScreen();
    expect(listRequests('drive')).toEqual([]);
  });

  test('keeps the note when the user chooses the approximate fix', async () => {
    const { moveTo } = await launchJourney({ isLocationGranted: true });
    await moveTo(COARSE_FIX);

    await pressControl('Use approximate location');

    expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
    expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
  });

  test('does not replace text that is being typed', async () => {
    const { moveTo } = await launchJourney({ isLocationGranted: true });
    await typeText('Start', 'Lang');

    await moveTo(ROUTE_POINTS.start);

    expect(screen.getByLabelText('Start')).toHaveDisplayValue('Lang');
  });

  test('is not watched in the background', async () => {
    const { location, enterBackground } = await launchJourney({ isLocationGranted: true });
    expect(location.countWatchers()).toBe(1);

    await enterBackground();

    expect(location.countWatchers()).toBe(0);
  });

  test('is not watched under another screen', async () => {
    const { location } = await launchJourney({ isLocationGranted: true });

    await pressControl('Find your lobby');

    expect(location.countWatchers()).toBe(0);
  });
});

test('neither the position nor typed text reaches storage or a crash report', async () => {
  const crashReporter = { reportError: jest.fn(), recordFailedRequest: jest.fn() };
  const app = await launchJourney({ isLocationGranted: true, services: { crashReporter } });
  app.server.forceReply({ status: 500 });

  await app.moveTo({ lat: 22.31234, lng: 114.16789 });
  await pressControl('Change start: Your location');
  await submitPlace('My home address');
  await app.close();

  const recorded = JSON.stringify([...app.storage.values, crashReporter.recordFailedRequest.mock.calls]);
  expect(recorded).toContain('/navigate');
  expect(recorded).not.toMatch(/22\.3123|114\.1678|My home/);
});
