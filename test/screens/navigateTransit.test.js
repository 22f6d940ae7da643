import { screen } from '@testing-library/react-native';

import { createItinerary, LANGHAM_PLACE, ROUTE_POINTS } from '../../dev/fakes/directions';
import { getMapProps, launchJourney, selectMode, submitPlace } from '../support/journeyActions';
import { advanceTime, pressControl } from '../support/launchApp';

const MINUTE_MS = 60_000;

async function planTransit(response) {
  const transit = response && { start: LANGHAM_PLACE, ...response };
  const app = await launchJourney({ responses: { transit }, content: { 'transport-points': [] } });
  await selectMode('Public transport');
  await submitPlace('Langham Place');
  return app;
}

const openItinerary = () => pressControl(/^18 minutes · 215X or 281A/);

describe('an itinerary card', () => {
  test('gives the scheduled departure, the frequency and the saving against driving', async () => {
    await planTransit();

    expect(screen.getByText('Direct · arrive 08:29')).toBeOnTheScreen();
    expect(screen.getByText('Scheduled 08:16 · every 8 min From Nelson Street')).toBeOnTheScreen();
    expect(screen.getByText('0.2 kg CO₂e less than driving')).toBeOnTheScreen();
  });

  test('counts the lines that do not fit', async () => {
    await planTransit({ itineraries: [createItinerary(['1', '1A', '2B', '6C', '7'])] });

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  test('beyond the fourth is shown on request', async () => {
    await planTransit({ itineraries: ['A', 'B', 'C', 'D', 'E'].map((name) => createItinerary([name])) });
    expect(screen.queryByText('E')).toBeNull();

    await pressControl('Show 1 more option');

    expect(screen.getByText('E')).toBeOnTheScreen();
  });
});

test("the map draws a ride in its line's colour and the walks dashed", async () => {
  await planTransit();

  expect(getMapProps().lines).toMatchObject([
    { isDashed: true },
    { isDashed: false, color: '#C8102E' },
    { isDashed: true },
  ]);
});

test('an opened itinerary shows its stops in order, with the wait and the ride', async () => {
  await planTransit();

  await openItinerary();

  const stops = screen.getAllByText(/^(Langham Place|Nelson Street|Elements|Harbour Crest)$/);
  expect(stops.map((stop) => stop.children[0])).toEqual([
    'Langham Place',
    'Nelson Street',
    'Elements',
    'Harbour Crest',
  ]);
  expect(screen.getByText('Towards Kowloon Station')).toBeOnTheScreen();
  expect(screen.getByText('4 stops in 10 min Wait 3 min · every 8 min')).toBeOnTheScreen();
  expect(screen.getByText('Scheduled times, not live')).toBeOnTheScreen();
});

describe('as time passes', () => {
  test('the itineraries are requested again for the next minute', async () => {
    const { listRequests } = await planTransit();

    await advanceTime(MINUTE_MS);

    expect(listRequests('transit').map(({ departAt }) => departAt)).toEqual([
      '2027-01-11T08:11:00+08:00',
      '2027-01-11T08:12:00+08:00',
    ]);
  });

  test('departures that cannot be renewed are removed', async () => {
    const { server } = await planTransit();
    server.on('POST /navigate', { status: 500 });

    await advanceTime(MINUTE_MS);
    await advanceTime();

    expect(screen.queryByText(/^Scheduled 08:16/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('the opened itinerary stays after its bus has left the list', async () => {
    const { server } = await planTransit();
    await openItinerary();
    server.on('POST /navigate', { data: { itineraries: [], reason: 'no_service' } });

    await advanceTime(MINUTE_MS);
    await advanceTime();

    expect(screen.getByText('Nelson Street')).toBeOnTheScreen();
  });
});

test('the itineraries are requested again from where the user has walked to', async () => {
  const { moveTo, listRequests } = await launchJourney({ isLocationGranted: true });
  await selectMode('Public transport');
  await moveTo(ROUTE_POINTS.start);

  await moveTo(ROUTE_POINTS.corner);

  expect(listRequests('transit').at(-1).start).toEqual(ROUTE_POINTS.corner);
});

test.each([
  ['no_feed', /timetables are not available/],
  ['feed_expired', /timetable is out of date/],
  ['no_service', /Nothing is scheduled/],
])('without itineraries for the reason %s, the stored points are listed', async (reason, expectedMessage) => {
  await launchJourney({ responses: { transit: { itineraries: [], reason } } });
  await selectMode('Public transport');

  await submitPlace('Langham Place');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Kowloon Station.*Tung Chung Line/ })).toBeOnTheScreen();
});

test('the stored points are listed offline and without a start', async () => {
  const { setOnline } = await launchJourney();
  await setOnline(false);

  await selectMode('Public transport');

  expect(screen.getByRole('button', { name: /^Bus terminus.*215X/ })).toBeOnTheScreen();
});
