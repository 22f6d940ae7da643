import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createDirections, createStreetRoute, LANGHAM_PLACE, ROUTE_POINTS } from '../../dev/fakes/directions';
import { NO_REPLY } from '../support/fakeServer';
import { launchJourney, submitPlace } from '../support/journeyActions';
import { advanceTime, pressControl, typeText } from '../support/launchApp';

const NOT_FOUND = { route: null, reason: 'address_not_found' };

const createPlace = (name, district) => ({
  ...LANGHAM_PLACE,
  name: { en: name },
  district: { en: district },
});

async function typeQuery(text) {
  await typeText('Start', text);
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

test('places of the same name show their districts', async () => {
  const { server } = await launchJourney();
  const items = [createPlace('City Hall', 'Central'), createPlace('City Hall', 'Sha Tin')];
  server.on('POST /geocode', { data: { items } });

  await typeQuery('city h');

  const [first, second] = screen.getAllByRole('button', { name: /City Hall/ });
  expect(first).toHaveTextContent(/Central/);
  expect(second).toHaveTextContent(/Sha Tin/);
});

test('a chosen suggestion is sent as its coordinates', async () => {
  const { listRequests } = await launchJourney();
  await typeQuery('lang');

  await pressControl(/^Langham Place/);

  expect(listRequests('drive')[0].start).toEqual(ROUTE_POINTS.start);
});

test('a submitted address is sent trimmed', async () => {
  const { listRequests } = await launchJourney();

  await submitPlace('  langham pl ');

  expect(listRequests('drive')[0].start).toEqual({ address: 'langham pl' });
});

test('a submitted address is shown as the place that the server found', async () => {
  await launchJourney();

  await submitPlace('langham pl');

  expect(screen.getByRole('button', { name: 'Change start: Langham Place · Mong Kok' })).toBeOnTheScreen();
});

test('blank text sends nothing', async () => {
  const { server } = await launchJourney();

  await submitPlace('   ');

  expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('quick keystrokes make one search', async () => {
  const { server } = await launchJourney();

  for (const text of ['l', 'la', 'lan']) {
    fireEvent.changeText(screen.getByLabelText('Start'), text);
    await advanceTime(50);
  }
  await advanceTime();

  expect(server.requests.filter(({ path }) => path === '/geocode').map(({ body }) => body)).toEqual([
    { query: 'lan' },
  ]);
});

test('text that matches nothing says so', async () => {
  const { server } = await launchJourney();
  server.on('POST /geocode', { data: { items: [] } });

  await typeQuery('qqqzzz');

  expect(screen.getByText('No place matches')).toBeOnTheScreen();
});

test('an address that names no single place offers suggestions', async () => {
  await launchJourney({ responses: { drive: NOT_FOUND } });

  await submitPlace('lang');
  await advanceTime();

  expect(screen.getByText('Place not found')).toBeOnTheScreen();
  expect(screen.getByText('Mong Kok · 朗豪坊')).toBeOnTheScreen();
});

test('cancelling a search keeps the trip', async () => {
  await launchJourney();
  await submitPlace('Langham Place');
  await pressControl(/^Change start/);
  await typeQuery('Star');

  await pressControl('Cancel search');

  expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
});

test("Android's back button cancels a search and stays on the screen", async () => {
  await launchJourney();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await typeQuery('lang');
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => expect(pressBack()).toBe(true));

  expect(screen.getByLabelText('Start')).toHaveDisplayValue('');
});

describe('a stale response', () => {
  test('to an earlier search does not replace the later suggestions', async () => {
    const { server } = await launchJourney();
    let resolveEarlierSearch;
    server.on('POST /geocode', new Promise((resolve) => (resolveEarlierSearch = resolve)));
    await typeQuery('la');
    server.on('POST /geocode', { data: { items: [LANGHAM_PLACE] } });
    await typeQuery('lang');

    await act(async () => resolveEarlierSearch({ data: { items: [createPlace('Lam Tin', 'Kwun Tong')] } }));

    expect(screen.queryByText('Lam Tin')).toBeNull();
    expect(screen.getByText('Langham Place')).toBeOnTheScreen();
  });

  test('to an earlier trip does not replace the later route', async () => {
    const { server } = await launchJourney();
    let resolveEarlierTrip;
    const earlierReply = new Promise((resolve) => (resolveEarlierTrip = resolve));
    server.on('POST /navigate', ({ body }) =>
      body.start.tower ? { data: createDirections(body) } : earlierReply,
    );
    await submitPlace('Langham Place');
    await pressControl('Swap start and destination');

    await act(async () =>
      resolveEarlierTrip({ data: { route: createStreetRoute({ distanceMeters: 9900 }) } }),
    );

    expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
  });

  test('is not left on screen while the next trip loads', async () => {
    const { server } = await launchJourney();
    await submitPlace('Langham Place');
    server.on('POST /navigate', NO_REPLY);

    await pressControl('Swap start and destination');

    expect(screen.queryByText(/2\.4 km/)).toBeNull();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});
