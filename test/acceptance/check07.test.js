import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';

test('acceptance check 7: auto shows the night home at 20:00, and day mode changes it at once', async () => {
  await launchApp({ now: '2027-01-11T20:00:00' });
  expect(screen.getByTestId('hero-night', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl('Switch to day theme');

  expect(screen.getByTestId('hero-day', { includeHiddenElements: true })).toBeOnTheScreen();
});
