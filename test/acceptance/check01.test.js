import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../support/fakeServer';
import { launchApp, pressControl } from '../support/launchApp';

test('acceptance check 1: Shuttle says "Information coming soon" when nothing is published', async () => {
  await launchApp({ server: createFakeServer({}) });

  await pressControl('Shuttle');

  expect(screen.getByText('Information coming soon')).toBeOnTheScreen();
});
