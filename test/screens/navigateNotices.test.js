import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchJourney, submitPlace } from '../support/journeyActions';

test.each([
  [568, 'Show more of the map'],
  [844, 'Show more details'],
])(
  'with no route in a window %d high, the handle of the sheet offers "%s"',
  async (height, expectedLabel) => {
    Dimensions.set({ window: { width: 360, height, scale: 2, fontScale: 1 } });
    await launchJourney({ responses: { drive: { route: null, reason: 'not_connected' } } });

    await submitPlace('Cheung Chau');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  },
);

test('a server error is not blamed on the connection', async () => {
  const { server } = await launchJourney();
  server.on('POST /navigate', { status: 500, data: { code: 'internal_error', message: 'internal error' } });

  await submitPlace('Langham Place');

  expect(screen.getByText('It has a fault. Try again shortly.')).toBeOnTheScreen();
});
