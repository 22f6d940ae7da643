import { screen } from '@testing-library/react-native';

import { getMapProps, launchJourney, submitPlace } from '../support/journeyActions';
import { pressControl } from '../support/launchApp';

test('acceptance check 9: with location denied, a typed start gives a route, distance and ETA', async () => {
  await launchJourney({ path: null, isLocationGranted: false });
  await pressControl(/^Navigate/);
  expect(screen.getByText('Location is off for Ascent')).toBeOnTheScreen();

  await submitPlace('Langham Place');

  expect(getMapProps().lines[0].points).toHaveLength(3);
  expect(screen.getByLabelText('8 minutes')).toHaveTextContent('8 min');
  expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
});
