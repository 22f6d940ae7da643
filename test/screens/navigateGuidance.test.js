import { screen } from '@testing-library/react-native';

import { ROUTE_POINTS } from '../../dev/fakes/directions';
import { launchJourney, submitPlace } from '../support/journeyActions';
import { pressControl } from '../support/launchApp';

const BEFORE_CORNER = { lat: 22.30621, lng: 114.1688 };
const OFF_ROUTE = { lat: 22.31, lng: 114.172 };

async function startDriving() {
  const app = await launchJourney({ isLocationGranted: true });
  await app.moveTo(ROUTE_POINTS.start);
  return app;
}

describe('along the route', () => {
  test('the next turn and what is left follow the position', async () => {
    const { moveTo } = await startDriving();

    await moveTo(BEFORE_CORNER);

    expect(screen.getByText('In 300 m')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Turn right onto Jordan Road' })).toBeOnTheScreen();
    expect(screen.getByText('1.2 km to go · arrive 08:14')).toBeOnTheScreen();
    expect(screen.queryByText('Head south on Shanghai Street')).toBeNull();
  });

  test('no new route is requested', async () => {
    const { moveTo, listRequests } = await startDriving();

    await moveTo(BEFORE_CORNER);

    expect(listRequests('drive')).toHaveLength(1);
  });

  test('the screen stays awake until the user leaves it', async () => {
    const { services } = await startDriving();
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);

    await pressControl('Go back');

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  test('arrival is final, so walking on into the building starts no new route', async () => {
    const { moveTo, listRequests } = await startDriving();
    await moveTo(ROUTE_POINTS.end);

    await moveTo(OFF_ROUTE);

    expect(screen.getByText('You have arrived')).toBeOnTheScreen();
    expect(listRequests('drive')).toHaveLength(1);
  });
});

describe('off the route', () => {
  test('one new route is requested from the position', async () => {
    const { moveTo, listRequests } = await startDriving();

    await moveTo(OFF_ROUTE);
    await moveTo({ ...OFF_ROUTE, lat: OFF_ROUTE.lat + 0.0001 });

    expect(listRequests('drive').map(({ start }) => start)).toEqual([ROUTE_POINTS.start, OFF_ROUTE]);
  });

  test('a coarse fix, as in a tunnel, is ignored', async () => {
    const { moveTo, listRequests } = await startDriving();

    await moveTo({ ...OFF_ROUTE, accuracyMeters: 1000 });

    expect(listRequests('drive')).toHaveLength(1);
  });

  test('the old steps remain when the new route cannot be fetched', async () => {
    const { moveTo, server } = await startDriving();
    server.on('POST /navigate', { status: 500 });

    await moveTo(OFF_ROUTE);

    expect(screen.getByText('You have left the route')).toBeOnTheScreen();
    expect(screen.getByText('Turn right onto Jordan Road')).toBeOnTheScreen();
  });
});

describe('a trip from a typed start', () => {
  test('is followed once the phone has been at that start', async () => {
    const { moveTo } = await launchJourney({ isLocationGranted: true });
    await submitPlace('Langham Place');

    await moveTo(ROUTE_POINTS.start);
    await moveTo(BEFORE_CORNER);

    expect(screen.getByText('In 300 m')).toBeOnTheScreen();
  });

  test('starts from the position after a new route', async () => {
    const { moveTo } = await launchJourney({ isLocationGranted: true });
    await submitPlace('Langham Place');
    await moveTo(ROUTE_POINTS.start);

    await moveTo(OFF_ROUTE);

    expect(screen.getByRole('button', { name: 'Change start: Your location' })).toBeOnTheScreen();
  });

  test('is left as planned while the phone is somewhere else', async () => {
    const { moveTo, listRequests } = await launchJourney({ isLocationGranted: true });
    await submitPlace('Langham Place');

    await moveTo(ROUTE_POINTS.end);
    await moveTo(OFF_ROUTE);

    expect(screen.getByText('2.4 km · arrive 08:18')).toBeOnTheScreen();
    expect(listRequests('drive')).toHaveLength(1);
  });
});
