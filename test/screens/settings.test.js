import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/launchApp';

test('a language change applies at once', async () => {
  await launchApp({ path: 'settings' });

  await pressControl('繁體中文', 'tab');

  expect(screen.getByRole('heading', { name: '設定' })).toBeVisible();
});

test('a Cantonese phone starts in Chinese', async () => {
  await launchApp({ language: 'yue-Hant-HK' });

  expect(screen.getByRole('heading', { name: '海冠中心' })).toBeVisible();
});

test('the stored theme is the first one applied after a restart', async () => {
  const now = '2027-01-11T12:00:00';
  const firstLaunch = await launchApp({ path: 'settings', now });
  await pressControl('Night', 'tab');
  await firstLaunch.close();

  const { services } = await launchApp({ storage: firstLaunch.storage, now });

  expect(services.systemUi.applyTheme.mock.calls).toEqual([[expect.objectContaining({ isDark: true })]]);
});
