import { screen } from '@testing-library/react-native';

import { launchWithDownload, restartApp } from '../support/issueActions';
import { launchApp, pressControl } from '../support/launchApp';

/** Returns a view of `storage` in which every read fails. */
const failReads = (storage) => ({
  ...storage,
  getItem: () => Promise.reject(new Error('database is locked')),
});

async function createStorageWithSavedRoute() {
  const app = await launchApp({ path: 'guide/routes/route-low' });
  await pressControl('Save To lift bank A');
  await app.close();
  return app.storage;
}

test('a failed read is reported', async () => {
  await launchApp({ storage: failReads(await createStorageWithSavedRoute()) });

  expect(screen.getByText(/^Your saved data could not be loaded/)).toBeVisible();
});

test('saved items return at the launch after a failed read', async () => {
  const storage = await createStorageWithSavedRoute();
  const failedLaunch = await launchApp({ storage: failReads(storage) });
  await failedLaunch.close();

  await launchApp({ path: 'saved', storage });

  expect(screen.getByText('To lift bank A')).toBeVisible();
});

test('downloads return at the launch after a failed read', async () => {
  const app = await launchWithDownload();
  const failedLaunch = await restartApp(app, { storage: failReads(app.storage) });

  await restartApp(failedLaunch, { storage: app.storage });

  expect(screen.getByText('Downloaded')).toBeVisible();
});

test('a failed read cancels no scheduled reminder', async () => {
  const app = await launchApp({ path: 'shuttle' });
  await pressControl('Set a reminder for Central Express');
  await pressControl('Set reminder');
  await app.close();
  const { notifications } = app.services;

  await launchApp({ storage: failReads(app.storage), services: { notifications } });

  expect(notifications.listScheduled()).toHaveLength(1);
});

test('a saved item is not called unavailable while the content cache is missing', async () => {
  const storage = await createStorageWithSavedRoute();
  storage.values.delete('ascent:content:routes');

  await launchApp({ path: 'saved', storage, isOnline: false });

  expect(screen.getByText('To lift bank A')).toBeVisible();
  expect(screen.queryByText('No longer available')).not.toBeOnTheScreen();
});
