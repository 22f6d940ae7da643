import { screen } from '@testing-library/react-native';

import { launchApp, pressBottomTab, pressControl, pullToRefresh } from '../support/launchApp';

test('acceptance check 11: a saved route that was deleted is no longer available and can be removed', async () => {
  const { server } = await launchApp({ path: 'guide/routes/route-deck' });
  await pressControl('Save To the observation deck');
  server.setContent('routes', []);
  await pullToRefresh();
  await pressControl('Go back');

  await pressBottomTab('Saved');
  expect(screen.getByRole('button', { name: /No longer available/ })).toBeVisible();

  await pressControl('Remove To the observation deck from Saved');
  expect(screen.getByText('Nothing saved yet')).toBeVisible();
});
