import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';

test('a label shows its detail', async () => {
  await launchApp({ path: 'facts' });

  await pressControl('Gym, Level 20');

  expect(screen.getByText('Level 20 of 118')).toBeVisible();
});

test('a tap near the top of the tower shows the hotel', async () => {
  await launchApp({ path: 'facts' });

  fireEvent.press(screen.getByTestId('tower', { includeHiddenElements: true }), {
    nativeEvent: { locationY: 20 },
  });

  expect(screen.getByText('Levels 102–118 of 118')).toBeVisible();
});

test('a band leads to its route', async () => {
  await launchApp({ path: 'facts' });
  await pressControl('Observation deck, Level 100');

  await pressControl('Show me the way');

  expect(screen.getByRole('heading', { name: 'Sky Deck' })).toBeVisible();
});

test('a band that several lobbies serve leads to the finder', async () => {
  await launchApp({ path: 'facts' });
  await pressControl('Offices, Levels 10–99');

  await pressControl('Find your lobby');

  expect(screen.getByLabelText('Which level?')).toBeVisible();
});
