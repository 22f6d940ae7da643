import { act, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl } from '../support/launchApp';
import { createFakeNotifications } from '../support/reminderFakes';
import { createHoliday, createLine, createSuspension, parseHongKongTime } from '../support/shuttleContent';

const MINUTE_MS = 60_000;
const content = { 'shuttle-lines': [createLine({ weekday: ['08:00', '08:30', '09:30'] })] };

const launchShuttle = (options) => launchApp({ path: 'shuttle', content, ...options });
const openReminderForm = () => pressControl('Set a reminder for Central Express');
const listScheduled = (app) => app.services.notifications.listScheduled();
const listAlertTimes = (app) => listScheduled(app).map(({ time }) => time);

/** Sets a reminder for 08:30, ten minutes ahead. */
async function launchWithReminder(options) {
  const app = await launchShuttle(options);
  await openReminderForm();
  await pressControl('Set reminder');
  return app;
}

describe('setting a reminder', () => {
  test('schedules a notification that is worded as the scheduled time', async () => {
    const app = await launchWithReminder();

    expect(listScheduled(app)).toMatchObject([
      { title: 'Central Express is scheduled for 08:30', time: parseHongKongTime('2027-01-11 08:20') },
    ]);
  });

  test('takes the pressed departure and the chosen lead time', async () => {
    const app = await launchShuttle();
    await pressControl('09:30');
    await pressControl('30 minutes', 'tab');

    await pressControl('Set reminder');

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 09:00')]);
  });

  test("steps from today's last departure to tomorrow's first", async () => {
    const app = await launchShuttle();
    await pressControl('09:30');
    await pressControl('Later departure');

    await pressControl('Set reminder');

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-12 07:50')]);
  });

  test('offers only the lead times that have not passed', async () => {
    await launchShuttle({ now: '2027-01-11T08:20:00+08:00' });

    await openReminderForm();

    expect(screen.getByRole('tab', { name: '5 minutes' })).toBeSelected();
    expect(screen.queryByRole('tab', { name: '10 minutes' })).not.toBeOnTheScreen();
  });

  test('skips a departure that is too close for any lead time', async () => {
    const app = await launchWithReminder({ now: '2027-01-11T08:25:00+08:00' });

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 09:20')]);
  });

  test('fails when the alert time passes during the permission prompt', async () => {
    const notifications = createFakeNotifications();
    notifications.requestPermission.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, MINUTE_MS, true)),
    );
    await launchWithReminder({ now: '2027-01-11T08:19:30+08:00', services: { notifications } });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(/could not be set/)).toBeOnTheScreen();
  });

  test('replaces an earlier reminder for the same departure', async () => {
    const app = await launchWithReminder();
    await openReminderForm();
    await pressControl('5 minutes', 'tab');

    await pressControl('Set reminder');

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 08:25')]);
  });

  test('asks for permission at that moment and not before', async () => {
    const { services } = await launchShuttle();
    await openReminderForm();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();

    await pressControl('Set reminder');

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('schedules nothing and leads to the settings when permission is denied', async () => {
    const notifications = createFakeNotifications({ isAllowed: false });
    await launchWithReminder({ services: { notifications } });

    await pressControl('Open Settings');

    expect(notifications.listScheduled()).toEqual([]);
    expect(notifications.openSettings).toHaveBeenCalled();
  });

  test('says so and keeps no reminder when the phone refuses to schedule it', async () => {
    const notifications = createFakeNotifications();
    notifications.schedule.mockRejectedValue(new Error('the alarm limit is reached'));

    await launchWithReminder({ services: { notifications } });

    expect(screen.getByText('The reminder for 08:30 could not be set. Please try again.')).toBeOnTheScreen();
    expect(screen.queryByText('Today 08:30')).not.toBeOnTheScreen();
  });
});

describe('a reminder that is set', () => {
  test('is listed after a restart', async () => {
    const app = await launchWithReminder();
    await app.close();

    await launchShuttle({ storage: app.storage });

    expect(screen.getByText('Today 08:30')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const app = await launchWithReminder();

    await pressControl('Cancel the reminder for 08:30');

    expect(listScheduled(app)).toEqual([]);
  });

  test('is restored by Undo', async () => {
    const app = await launchWithReminder();
    await pressControl('Cancel the reminder for 08:30');

    await pressControl('Undo');

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 08:20')]);
  });

  test('leaves the list once its departure has gone', async () => {
    await launchWithReminder();

    await advanceTime(21 * MINUTE_MS);

    expect(screen.queryByText('Today 08:30')).not.toBeOnTheScreen();
  });

  test('opens Shuttle when its notification is tapped', async () => {
    const app = await launchWithReminder();
    await pressControl('Go back');

    act(() => app.services.notifications.tap(listScheduled(app)[0]));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Central Express' })).toBeOnTheScreen();
  });

  test('opens Shuttle when its notification starts the app', async () => {
    const app = await launchWithReminder();
    const notifications = createFakeNotifications({ initialUrl: listScheduled(app)[0].url });
    await app.close();

    await launchApp({ content, services: { notifications } });

    expect(screen.getByRole('heading', { name: 'Central Express' })).toBeOnTheScreen();
  });

  test('survives the loss of the cached timetable', async () => {
    const app = await launchWithReminder();
    await app.close();
    app.storage.values.delete('ascent:content:shuttle-lines');
    const { notifications } = app.services;

    await launchShuttle({ storage: app.storage, services: { notifications }, isOnline: false });

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 08:20')]);
  });
});

describe('a change to the published content', () => {
  test('moves the reminder with its departure and tells the user', async () => {
    const app = await launchWithReminder();
    await pressControl('Go back');

    await app.publishContent('shuttle-lines', [createLine({ weekday: ['08:40', '09:30'] })]);

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 08:30')]);
    expect(screen.getByText(/reminder moved from 08:30 to 08:40/)).toBeOnTheScreen();
  });

  test.each([
    [
      'a removed departure',
      'shuttle-lines',
      [createLine({ weekday: ['09:30'] })],
      /no longer leaves at 08:30/,
    ],
    ['a deleted line', 'shuttle-lines', [], /no longer leaves at 08:30/],
    ['a new holiday', 'holidays', [createHoliday('2027-01-11')], /no longer leaves at 08:30/],
    ['a suspension', 'notices', [createSuspension()], /cancelled: Central Express is suspended/],
  ])('%s cancels the reminder and tells the user', async (_, type, items, expectedMessage) => {
    const app = await launchWithReminder();
    await pressControl('Go back');

    await app.publishContent(type, items);

    expect(listScheduled(app)).toEqual([]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the reminder when a suspension ends before its departure', async () => {
    const app = await launchWithReminder();

    await app.publishContent('notices', [createSuspension({ endsAt: '2027-01-11T08:25:00+08:00' })]);

    expect(listAlertTimes(app)).toEqual([parseHongKongTime('2027-01-11 08:20')]);
  });

  test('stays explained on Shuttle until it is dismissed', async () => {
    const app = await launchWithReminder();
    await app.publishContent('notices', [createSuspension()]);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(/reminder was cancelled/)).toBeOnTheScreen();

    await pressControl('Got it');

    expect(screen.queryByText(/reminder was cancelled/)).not.toBeOnTheScreen();
  });
});
