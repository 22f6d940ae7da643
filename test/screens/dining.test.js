import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';

test('the call button dials the restaurant', async () => {
  const { services } = await launchApp({ path: 'dining' });

  await pressControl('Call Jade Terrace');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+85255500101');
});

test('a device that cannot call shows the number', async () => {
  const { services } = await launchApp({ path: 'dining' });
  services.links.openUrl.mockRejectedValue(new Error('no handler for tel:'));

  await pressControl('Call Jade Terrace');

  expect(screen.getByText(/The number is \+852 5550 0101/)).toBeVisible();
});

test.each([
  ['Directions from valet parking', 'Valet parking to dining'],
  ['Directions from main lobby', 'Main lobby to dining'],
])('"%s" opens its route', async (label, expectedTitle) => {
  await launchApp({ path: 'dining' });
  await pressControl(/Cantonese/);

  await pressControl(label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
});
