import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';
import { createText, sampleContent } from '../support/sampleContent';

const [kowloonStation] = sampleContent['transport-points'];

test('offers a tab for each of the five modes', async () => {
  await launchApp({ path: 'transport' });

  const labels = screen
    .getAllByRole('tab')
    .map((tab) => tab.props['aria-label'] ?? tab.props.accessibilityLabel);

  expect(labels).toEqual(['Rail', 'Bus', 'Ferry', 'Taxi', 'Walking']);
});

test('a point gives its name, walking time and lines', async () => {
  await launchApp({ path: 'transport' });

  const name = 'Kowloon Station · 4 minutes on foot · Tung Chung Line, Airport Express';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a tab lists only the points of its mode', async () => {
  await launchApp({ path: 'transport' });

  await pressControl('Bus', 'tab');

  expect(screen.getByText('215X')).toBeOnTheScreen();
  expect(screen.queryByText('Tung Chung Line')).toBeNull();
});

test('the nearest point comes first', async () => {
  const austinStation = {
    ...kowloonStation,
    id: 'austin',
    name: createText('Austin Station'),
    walkMinutes: 11,
  };
  await launchApp({ path: 'transport', content: { 'transport-points': [austinStation, kowloonStation] } });

  const [first] = screen.getAllByRole('button', { name: /on foot/ });

  expect(first).toHaveAccessibleName(/^Kowloon Station/);
});

test('a mode with no points says that information is coming', async () => {
  await launchApp({ path: 'transport?mode=ferry' });

  expect(screen.getByText('Information coming soon')).toBeOnTheScreen();
});

test('an unknown mode in a link opens Rail', async () => {
  await launchApp({ path: 'transport?mode=rocket' });

  expect(screen.getByRole('tab', { name: 'Rail' })).toBeSelected();
});

test('a saved point appears in Saved', async () => {
  const { openLink } = await launchApp({ path: 'transport' });

  await pressControl('Save Kowloon Station');
  await openLink('ascent://saved');

  expect(screen.getByRole('button', { name: 'Remove Kowloon Station from Saved' })).toBeOnTheScreen();
});

test('the emissions card compares the modes over 10 km', async () => {
  await launchApp({ path: 'transport' });

  expect(screen.getByLabelText('Rail · 0.3 kilograms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Car · 1.7 kilograms')).toBeOnTheScreen();
});
