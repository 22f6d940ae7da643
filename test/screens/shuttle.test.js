import { screen } from '@testing-library/react-native';

import { setDeviceTimeZone } from '../support/deviceTimeZone';
import { createFakeServer, NO_REPLY } from '../support/fakeServer';
import { launchApp, pressControl } from '../support/launchApp';
import { createLine, createLoopLine } from '../support/shuttleContent';

const twoLines = {
  'shuttle-lines': [createLine({ weekday: ['08:30'] }), createLoopLine({ weekday: ['08:20'] })],
};

const hourlyLine = {
  'shuttle-lines': [createLine({ weekday: Array.from({ length: 13 }, (_, index) => `${index + 10}:00`) })],
};

const getShuttleCard = () => screen.getByRole('button', { name: /^Next shuttle/ });

describe('Shuttle', () => {
  test('states who may ride', async () => {
    await launchApp({ path: 'shuttle' });

    expect(screen.getByText('Tenants only')).toBeOnTheScreen();
  });

  test('shows when the timetable last changed', async () => {
    setDeviceTimeZone('Asia/Hong_Kong');

    await launchApp({ path: 'shuttle' });

    expect(screen.getByText('Last updated 8 Jan, 17:40')).toBeOnTheScreen();
  });

  test('folds earlier departures away until asked', async () => {
    await launchApp({ path: 'shuttle', content: hourlyLine, now: '2027-01-11T21:30:00+08:00' });
    expect(screen.queryByText('10:00')).not.toBeOnTheScreen();

    await pressControl('Show 3 earlier departures');

    expect(screen.getByLabelText('10:00, departed')).toBeOnTheScreen();
  });

  test('folds later departures away until asked', async () => {
    await launchApp({ path: 'shuttle', content: hourlyLine });
    expect(screen.queryByText('22:00')).not.toBeOnTheScreen();

    await pressControl('Show all 13 departures today');

    expect(screen.getByRole('button', { name: '22:00' })).toBeOnTheScreen();
  });

  test("shows another day type's timetable", async () => {
    await launchApp({ path: 'shuttle' });
    await pressControl('Full timetable of Central Express');

    await pressControl('Saturday', 'tab');

    expect(screen.getByText('09:00')).toBeOnTheScreen();
  });

  test('says that a day type has no service', async () => {
    await launchApp({ path: 'shuttle', content: twoLines });
    await pressControl('Full timetable of Central Express');

    await pressControl('Sunday/holiday', 'tab');

    expect(screen.getByText('No service on these days.')).toBeOnTheScreen();
  });

  test('says that a line without a timetable has no departures', async () => {
    await launchApp({ path: 'shuttle', content: { 'shuttle-lines': [createLine({})] } });

    expect(screen.getByText('No departures until further notice')).toBeOnTheScreen();
  });

  test('leads to the railway stations', async () => {
    await launchApp({ path: 'shuttle' });

    await pressControl('Take the train instead · Kowloon Station · 4 minutes walk');

    expect(screen.getByRole('tab', { name: 'Rail' })).toBeSelected();
  });

  test('writes the next day with service in Chinese', async () => {
    const now = '2027-01-15T23:00:00+08:00';
    const content = { 'shuttle-lines': [createLine({ weekday: ['08:30'] })] };

    await launchApp({ path: 'shuttle', content, now, language: 'zh-HK' });

    expect(screen.getByText('下一班：1月18日（星期一） 08:30')).toBeOnTheScreen();
  });
});

describe("Home's shuttle card", () => {
  test('shows the line that leaves first', async () => {
    await launchApp({ content: twoLines });

    expect(getShuttleCard()).toHaveTextContent(/08:20in 10 minTo Canton Road/);
  });

  test('shows the pinned line after a restart', async () => {
    const app = await launchApp({ path: 'shuttle', content: twoLines });
    await pressControl('Pin to Home: Central Express');
    await app.close();

    await launchApp({ content: twoLines, storage: app.storage });

    expect(getShuttleCard()).toHaveTextContent(/08:30in 20 minTo Central/);
  });

  test('shows another line once the pinned one is deleted', async () => {
    const app = await launchApp({ path: 'shuttle', content: twoLines });
    await pressControl('Pin to Home: Central Express');
    await pressControl('Go back');

    await app.publishContent('shuttle-lines', [createLoopLine({ weekday: ['08:20'] })]);

    expect(getShuttleCard()).toHaveTextContent(/To Canton Road/);
  });

  test("gives tomorrow's first departure at the end of the day", async () => {
    await launchApp({ content: twoLines, now: '2027-01-11T23:00:00+08:00' });

    expect(getShuttleCard()).toHaveTextContent(/No more departures todayFirst tomorrow: 08:20/);
  });

  test('says that no timetable is published', async () => {
    await launchApp({ content: { 'shuttle-lines': [] } });

    expect(getShuttleCard()).toHaveTextContent(/Timetable coming soon/);
  });

  test('shows a skeleton until the first response', async () => {
    const server = createFakeServer({});
    server.forceReply(NO_REPLY);

    await launchApp({ server });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('opens Shuttle', async () => {
    await launchApp();

    await pressControl(/^Next shuttle/);

    expect(screen.getByRole('heading', { name: 'Central Express' })).toBeOnTheScreen();
  });
});
