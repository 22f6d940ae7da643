import { fireEvent, screen } from '@testing-library/react-native';

import { createDirections, createStreetRoute } from '../../dev/fakes/directions';
import { NO_REPLY } from '../support/fakeServer';
import { getMapProps, launchJourney, selectMode, submitPlace } from '../support/journeyActions';
import { advanceTime, pressControl } from '../support/launchApp';

async function planTrip(options) {
  const app = await launchJourney(options);
  await submitPlace('Langham Place');
  return app;
}

describe('a route', () => {
  test('lists its steps with their distances', async () => {
    await planTrip();

    expect(screen.getByLabelText('Head south on Shanghai Street · 1.5 kilometres')).toBeOnTheScreen();
    expect(screen.getByLabelText('Turn right onto Jordan Road · 900 metres')).toBeOnTheScreen();
  });

  test('is worded in Chinese', async () => {
    await launchJourney({ language: 'zh-HK' });

    await submitPlace('朗豪坊', '起點');

    expect(screen.getByText('右轉入佐敦道')).toBeOnTheScreen();
    expect(screen.getByText('2.4 公里 · 08:18 到達')).toBeOnTheScreen();
  });

  test('says when it has a toll', async () => {
    await planTrip({ responses: { drive: { route: createStreetRoute({ hasToll: true }) } } });

    expect(screen.getByText('Toll')).toBeOnTheScreen();
  });

  test('credits OpenStreetMap', async () => {
    await planTrip();

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('starts at the tower after a swap', async () => {
    const { listRequests } = await planTrip();

    await pressControl('Swap start and destination');

    expect(listRequests('drive').at(-1)).toMatchObject({
      start: { tower: true },
      destination: { address: 'Langham Place' },
    });
  });

  test("opens in the phone's maps app, ending at the entrance for cars", async () => {
    const { services } = await planTrip();

    await pressControl('Open in maps app');

    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('22.30353%2C114.15975'));
  });

  test('says so when no maps app opens', async () => {
    const { services } = await planTrip();
    services.links.openUrl.mockRejectedValue(new Error('no handler for the URL'));

    await pressControl('Open in maps app');

    expect(screen.getByText('No maps app could be opened.')).toBeOnTheScreen();
  });
});

describe('the travel modes', () => {
  test('show their time and emissions side by side', async () => {
    await planTrip();

    expect(screen.getByRole('tab', { name: /^Drive/ })).toHaveTextContent('Drive8 min0.4 kg CO₂e');
    expect(screen.getByRole('tab', { name: /^Walk/ })).toHaveTextContent('Walk30 min0 kg CO₂e');
    expect(screen.getByRole('tab', { name: /^Public/ })).toHaveTextContent('Transport18 min0.2 kg CO₂e');
  });

  test('show what walking saves against driving', async () => {
    await planTrip();

    await selectMode('Walk');

    expect(screen.getByText('0.4 kg CO₂e less than driving')).toBeOnTheScreen();
  });

  test('keep the last choice across a restart', async () => {
    const { storage, close } = await launchJourney();
    await selectMode('Walk');
    await close();

    await launchJourney({ storage });

    expect(screen.getByRole('tab', { name: /^Walk/ })).toBeSelected();
  });

  test('apply the step-free setting to walking and public transport only', async () => {
    const { listRequests } = await planTrip();
    await selectMode('Walk');

    await pressControl(/^Step-free routes/, 'switch');

    const stepFreeFlags = ['drive', 'walk', 'transit'].map((mode) => listRequests(mode).at(-1).stepFree);
    expect(stepFreeFlags).toEqual([false, true, true]);
  });
});

describe('no route', () => {
  test.each([
    ['start_too_far', /The start is too far/],
    ['destination_too_far', /The destination is too far/],
    ['not_connected', /No street joins these places/],
    ['no_step_free_route', /stairs or an escalator/],
    ['no_street_data', /Street directions are not available/],
    ['no_tower', /has not been published/],
    ['a_reason_from_a_newer_server', /no directions for this trip/],
  ])('is explained for the reason %s', async (reason, expectedMessage) => {
    await planTrip({ responses: { drive: { route: null, reason } } });

    expect(screen.getByText('No route found')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('across the harbour on foot leads to transport guidance', async () => {
    await planTrip({ responses: { walk: { route: null, reason: 'not_connected' } } });
    await selectMode('Walk');

    await pressControl('See public transport');

    expect(screen.getByText(/^Scheduled 08:16/)).toBeOnTheScreen();
    expect(screen.getByText('Transport near the tower')).toBeOnTheScreen();
  });
});

describe('a failed request', () => {
  test("still hands the typed address to the phone's maps app", async () => {
    const { server, services } = await launchJourney();
    server.on('POST /navigate', { status: 500 });
    await submitPlace('Langham Place');

    await pressControl('Open in maps app');

    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining('Langham%20Place'));
  });

  test.each([
    ['a server error', { status: 500 }],
    ['an HTML page with status 200', { data: '<html>Sign in to Wi-Fi</html>' }],
    ['a timeout', NO_REPLY],
  ])('can be retried after %s', async (_, reply) => {
    const { server } = await launchJourney();
    server.on('POST /navigate', reply);
    await submitPlace('Langham Place');
    await advanceTime(15_000);
    server.on('POST /navigate', ({ body }) => ({ data: createDirections(body) }));

    await pressControl('Retry');

    expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
  });
});

describe('without a map', () => {
  test('the distance, ETA and steps remain', async () => {
    await planTrip({ services: { MapView: null } });

    expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
    expect(screen.getByText('Turn right onto Jordan Road')).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  test('a route loaded before going offline remains', async () => {
    const { setOnline } = await planTrip();

    await setOnline(false);

    expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('Turn right onto Jordan Road')).toBeOnTheScreen();
  });

  test('a trip typed offline loads when the connection returns', async () => {
    const { setOnline } = await planTrip({ isOnline: false });

    await setOnline(true);

    expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('stays where the user drags it, until it is centred again', async () => {
    await planTrip();

    fireEvent(screen.getByTestId('map'), 'pan');
    expect(getMapProps().focusPoints).toEqual([]);

    await pressControl('Centre the map');
    expect(getMapProps().focusPoints).not.toEqual([]);
  });

  test('is covered by the sheet when its handle is pressed', async () => {
    await planTrip();

    await pressControl('Show more details');

    expect(screen.getByRole('button', { name: 'Show more of the map' })).toBeExpanded();
  });
});
