import { screen } from '@testing-library/react-native';

import { createMemoryStorage, TEST_API_URL } from '../support/createTestServices';
import { createFakeServer, NETWORK_FAILURE, NO_REPLY } from '../support/fakeServer';
import { advanceTime, launchApp, pressControl, pullToRefresh } from '../support/launchApp';
import { sampleContent } from '../support/sampleContent';

// No offset, so that the offline bar shows the same time in any machine time zone.
const FIRST_LAUNCH_TIME = '2027-01-11T08:10:00';

async function createStorageWithCache() {
  const app = await launchApp({ now: FIRST_LAUNCH_TIME });
  await app.close();
  return app.storage;
}

function createServerReplying(reply) {
  const server = createFakeServer(sampleContent);
  server.forceReply(reply);
  return server;
}

test('a cold start draws Home from the cache before any response', async () => {
  const storage = await createStorageWithCache();

  await launchApp({ storage, server: createServerReplying(NO_REPLY), now: '2027-01-12T08:10:00' });

  expect(screen.getByRole('heading', { name: 'Harbour Crest' })).toBeVisible();
});

test.each([
  ['routes', 'Mid Zone Lobby'],
  ['guide/levels/55', 'Take the escalator up'],
  ['guide/routes/route-deck', 'Ride the express lift'],
  ['shuttle', 'Central Express'],
  ['transport', 'Kowloon Station'],
  ['dining', 'Jade Terrace'],
  ['publications', 'Skyline'],
  ['facts', 'Offices'],
])('%s works offline after a cold start', async (path, expectedText) => {
  const storage = await createStorageWithCache();

  await launchApp({ path, storage, isOnline: false, now: '2027-01-11T09:00:00' });

  expect(screen.getAllByText(expectedText)[0]).toBeVisible();
  expect(screen.getByText('Offline, last updated 08:10')).toBeVisible();
});

test.each([
  ['14:09', 0],
  ['14:11', 12],
])('a start at %s with a cache from 08:10 makes %i requests', async (time, expectedCount) => {
  const storage = await createStorageWithCache();

  const { server } = await launchApp({ storage, now: `2027-01-11T${time}:00` });

  expect(server.requests).toHaveLength(expectedCount);
});

test.each([
  ['an HTML page with status 200', { data: '<html>Sign in to Wi-Fi</html>' }],
  ['records of the wrong shape', { data: { updatedAt: '2027-01-11T00:00:00Z', items: [{ id: 1 }] } }],
  ['status 500', { status: 500, data: { code: 'internal', message: 'internal error' } }],
  ['a timeout', NO_REPLY],
])('%s leaves the cached content in place', async (_, reply) => {
  const { server } = await launchApp({ path: 'dining', now: FIRST_LAUNCH_TIME });
  server.forceReply(reply);

  await pullToRefresh();
  await advanceTime(15_000);

  expect(screen.getByText('Jade Terrace')).toBeVisible();
  expect(screen.getByText('Offline, last updated 08:10')).toBeVisible();
});

test('with no cache and no server, the bar offers a retry that loads the list', async () => {
  const { server } = await launchApp({ path: 'dining', server: createServerReplying(NETWORK_FAILURE) });
  expect(screen.getByText('No connection')).toBeVisible();
  expect(screen.getByText('Information coming soon')).toBeVisible();
  server.forceReply(null);

  await pressControl('Retry');

  expect(screen.getByText('Jade Terrace')).toBeVisible();
});

test('a slow response does not overwrite a later one', async () => {
  const { server } = await launchApp({ path: 'dining' });
  const staleReply = { data: { updatedAt: '2027-01-01T00:00:00Z', items: [] } };
  server.forceReply(new Promise((resolve) => setTimeout(resolve, 5000, staleReply)));
  await pullToRefresh();
  server.forceReply(null);

  await pullToRefresh();
  await advanceTime(5000);

  expect(screen.getByText('Jade Terrace')).toBeVisible();
});

test.each(['{"items":', '{"items":"42"}'])('the corrupt value %s loses only its own key', async (value) => {
  const storage = await createStorageWithCache();
  storage.values.set('ascent:content:building', value);
  // redux-persist prints a value that it cannot parse.
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});

  await launchApp({ path: 'dining', storage, isOnline: false });
  log.mockRestore();

  expect(screen.getByText('Jade Terrace')).toBeVisible();
});

test('a full device store leaves the app running on fetched content, with a warning', async () => {
  const storage = {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('database or disk is full')),
  };
  // redux-persist prints each failed write outside a release.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await launchApp({ path: 'dining', storage });

  expect(await screen.findByText(/out of space/)).toBeVisible();
  expect(screen.getByText('Jade Terrace')).toBeVisible();
});

describe('a route image', () => {
  const IMAGE_URL = `${TEST_API_URL}/files/route-valet-1.jpg`;
  const countRequests = ({ prefetch }) => prefetch.mock.calls.filter(([url]) => url === IMAGE_URL).length;

  test('is fetched before its route is opened', async () => {
    const { services } = await launchApp();

    expect(countRequests(services.imageCache)).toBe(1);
  });

  test('is not fetched again once it is stored', async () => {
    const app = await launchApp();

    await app.enterBackground();
    await app.enterForeground();

    expect(countRequests(app.services.imageCache)).toBe(1);
  });

  test('is fetched again a minute after a failure', async () => {
    const imageCache = { prefetch: jest.fn(async () => false) };
    await launchApp({ services: { imageCache } });
    imageCache.prefetch.mockClear();

    await advanceTime(60_000);

    expect(countRequests(imageCache)).toBe(1);
  });
});
