import { screen } from '@testing-library/react-native';

import storedValues from '../fixtures/storageVersion1.json';
import { createMemoryStorage } from '../support/createTestServices';
import { pressWinterIssue } from '../support/issueActions';
import { launchApp } from '../support/launchApp';
import { createFakeFileStore } from '../support/readingFakes';

// The fixture is a phone's storage in format version 1. Never edit it: every later release must open it.
const DOWNLOADED_FILE_NAME = 'WoQYoBzFBgVtQE_T8TAmd.pdf';

function launchOnVersion1(path, isOnline = false) {
  const fileStore = createFakeFileStore();
  fileStore.sizesByName.set(DOWNLOADED_FILE_NAME, 18_000_000);
  return launchApp({ path, isOnline, storage: createMemoryStorage(storedValues), services: { fileStore } });
}

test('no cached content type is lost', async () => {
  const { server } = await launchOnVersion1(undefined, true);

  expect(server.requests).toEqual([]);
});

test('settings are kept', async () => {
  await launchOnVersion1('settings');

  expect(screen.getByRole('tab', { name: 'Night' })).toBeSelected();
  expect(screen.getByRole('switch', { name: /Step-free routes/ })).toBeChecked();
});

test('saved items keep their order', async () => {
  await launchOnVersion1('saved');

  const titles = screen
    .getAllByText(/^(Kowloon Station|To lift bank B)$/)
    .map((title) => title.props.children);
  expect(titles).toEqual(['Kowloon Station', 'To lift bank B']);
});

test('a downloaded issue opens at its last page', async () => {
  await launchOnVersion1('publications/skyline');

  await pressWinterIssue();

  expect(screen.getByText('Page 3 of 12')).toBeOnTheScreen();
});

test('a reminder is kept', async () => {
  const { services } = await launchOnVersion1('shuttle');

  expect(services.notifications.listScheduled()).toMatchObject([
    { title: 'Central Express is scheduled for 08:30' },
  ]);
});

test('the travel mode is kept', async () => {
  await launchOnVersion1('navigate', true);

  expect(await screen.findByRole('tab', { name: /^Walk/ })).toBeSelected();
});
