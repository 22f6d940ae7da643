import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, typeText } from '../support/launchApp';

test('acceptance check 3: level 55 shows the 40–69 zone and its route', async () => {
  await launchApp();
  await pressControl('Route');
  await pressControl(/Find your lobby/);

  await typeText('Which level?', '55');

  expect(screen.getByText('Mid Zone Lobby')).toBeVisible();
  expect(screen.getByText('Levels 40–69 · Lift bank B')).toBeVisible();
  expect(screen.getByText('Take the escalator up')).toBeVisible();
});
