import { screen } from '@testing-library/react-native';

import { getMapProps, launchJourney } from '../support/journeyActions';
import { pressControl } from '../support/launchApp';

const STATION_PATH = 'transport/kowloon';

test('a point opens with the walking route from the tower', async () => {
  const { listRequests } = await launchJourney({ path: 'transport' });

  await pressControl(/^Kowloon Station/);

  expect(listRequests('walk')).toEqual([
    { start: { tower: true }, destination: { lat: 22.30426, lng: 114.16144 }, mode: 'walk', stepFree: false },
  ]);
  expect(screen.getByText('2.4 km · arrive 08:40')).toBeOnTheScreen();
  expect(getMapProps().markers.map(({ label }) => label)).toEqual(['Kowloon Station', 'Harbour Crest']);
});

test('asks for no location permission', async () => {
  const { location } = await launchJourney({ path: STATION_PATH });

  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('follows the step-free setting', async () => {
  const { listRequests } = await launchJourney({ path: STATION_PATH });

  await pressControl(/^Step-free routes/, 'switch');

  expect(listRequests('walk').at(-1).stepFree).toBe(true);
});

test('without a route, gives the reason and the stored walking time', async () => {
  await launchJourney({ path: STATION_PATH, responses: { walk: { route: null, reason: 'no_street_data' } } });

  expect(screen.getByText('No route found')).toBeOnTheScreen();
  expect(screen.getByText('About 4 minutes on foot from the tower')).toBeOnTheScreen();
});

test('after a cold start offline, says that the map needs a connection', async () => {
  const { storage, close } = await launchJourney({ path: 'transport' });
  await close();

  await launchJourney({ path: STATION_PATH, storage, isOnline: false });

  expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Tung Chung Line')).toBeOnTheScreen();
});

test('a point that an editor deletes is no longer available', async () => {
  const { publishContent } = await launchJourney({ path: STATION_PATH });

  await publishContent('transport-points', []);

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
