import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, typeText } from '../support/launchApp';

const FIELD_LABEL = 'Search the guide';

test.each([
  ['55/F', /Level 55/],
  ['sky de', /Sky Deck/],
  ['粵菜', /Jade Terrace/],
  ['215x', /Bus terminus/],
  ['東涌線', /Kowloon Station/],
  ['winter', /The Winter Issue/],
  ['central', /Central Express/],
])('"%s" finds %s', async (query, expectedName) => {
  await launchApp({ path: 'search' });

  await typeText(FIELD_LABEL, query);

  expect(screen.getByRole('button', { name: expectedName })).toBeVisible();
});

test('a result opens its screen', async () => {
  await launchApp({ path: 'search' });
  await typeText(FIELD_LABEL, 'jade');

  await pressControl(/Jade Terrace/);

  expect(screen.getByText('Opening hours')).toBeVisible();
});

test('a query with no match says so', async () => {
  await launchApp({ path: 'search' });

  await typeText(FIELD_LABEL, 'cinema');

  expect(screen.getByText('Nothing found for “cinema”')).toBeVisible();
});

test('search works offline after a restart', async () => {
  const firstLaunch = await launchApp();
  await firstLaunch.close();
  await launchApp({ path: 'search', storage: firstLaunch.storage, isOnline: false });

  await typeText(FIELD_LABEL, 'jade');

  expect(screen.getByRole('button', { name: /Jade Terrace/ })).toBeVisible();
});
