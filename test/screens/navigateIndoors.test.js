import { screen } from '@testing-library/react-native';

import { launchJourney, selectMode, submitPlace } from '../support/journeyActions';
import { pressControl } from '../support/launchApp';

test("a level continues into its zone's route", async () => {
  await launchJourney({ path: 'navigate?level=55' });

  await pressControl('Continue inside to level 55');

  expect(screen.queryAllByText('Ride lift bank B')).not.toHaveLength(0);
});

test('a destination continues into its own route', async () => {
  await launchJourney({ path: 'navigate?destinationId=deck' });

  await pressControl('Continue inside to level 100');

  expect(screen.queryAllByText('Buy a ticket')).not.toHaveLength(0);
});

test('a diner who drives continues from valet parking', async () => {
  await launchJourney({ path: 'navigate?restaurantId=jade' });

  await pressControl('Continue inside from valet parking');

  expect(screen.queryAllByText('Leave your keys at the desk')).not.toHaveLength(0);
});

test('a diner who walks continues from the main lobby', async () => {
  await launchJourney({ path: 'navigate?restaurantId=jade' });
  await selectMode('Walk');

  await pressControl('Continue inside to level 101');

  expect(screen.queryAllByText('Cross the main lobby')).not.toHaveLength(0);
});

test('step-free chosen outdoors also applies indoors', async () => {
  await launchJourney({ path: 'navigate?level=55' });
  await selectMode('Walk');
  await submitPlace('Langham Place');
  await pressControl(/^Step-free routes/, 'switch');

  await pressControl('Continue inside to level 55');

  expect(screen.queryAllByText('Take the lobby lift')).not.toHaveLength(0);
});

test('a level without a route opens the finder, which says so', async () => {
  await launchJourney({ path: 'navigate?level=5' });

  await pressControl('Continue inside to level 5');

  expect(screen.getByText('No lobby is listed for level 5')).toBeOnTheScreen();
});

test('a restaurant that is no longer published leaves the finder as the way in', async () => {
  await launchJourney({ path: 'navigate?restaurantId=deleted' });

  expect(screen.getByRole('button', { name: 'Find your lobby' })).toBeOnTheScreen();
});

test('a trip from the tower does not continue inside', async () => {
  await launchJourney({ path: 'navigate?level=55' });

  await pressControl('Swap start and destination');

  expect(screen.queryByRole('button', { name: /^Continue inside/ })).toBeNull();
});
