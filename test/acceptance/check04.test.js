import { screen } from '@testing-library/react-native';

import { launchApp, typeText } from '../support/launchApp';

test.each(['0', '119'])('acceptance check 4: level %s shows a validation error', async (level) => {
  await launchApp({ path: 'finder' });

  await typeText('Which level?', level);

  expect(screen.getByText('Enter a level from 1 to 118.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start route' })).toBeNull();
});
