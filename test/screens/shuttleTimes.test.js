import { screen } from '@testing-library/react-native';

import { setDeviceTimeZone } from '../support/deviceTimeZone';
import { advanceTime, launchApp } from '../support/launchApp';
import { createHoliday, createLine } from '../support/shuttleContent';

const MINUTE_MS = 60_000;

function launchShuttle(timesByDayType, now, holidayDates = []) {
  const content = {
    'shuttle-lines': [createLine(timesByDayType)],
    holidays: holidayDates.map((date) => createHoliday(date)),
  };
  return launchApp({ path: 'shuttle', content, now });
}

const getHighlightedDeparture = () => screen.getByLabelText(/next departure/);

test("Friday's 24:30 is next at 00:10 on Saturday, shown as 00:30", async () => {
  await launchShuttle({ weekday: ['24:30'], saturday: ['09:00'] }, '2027-01-16T00:10:00+08:00');

  expect(getHighlightedDeparture()).toHaveTextContent('00:30');
});

test("Friday's 24:30 still counts as today at 23:00 on Friday", async () => {
  await launchShuttle({ weekday: ['08:00', '24:30'] }, '2027-01-15T23:00:00+08:00');

  expect(getHighlightedDeparture()).toHaveTextContent('00:30');
  expect(screen.getByText('in 1 hr 30 min')).toBeOnTheScreen();
});

test("a phone in Los Angeles on Sunday shows Monday's 08:30, marked as Hong Kong time", async () => {
  setDeviceTimeZone('America/Los_Angeles');

  await launchShuttle({ weekday: ['08:00', '08:30'] }, '2027-01-10T16:10:00-08:00');

  expect(getHighlightedDeparture()).toHaveTextContent('08:30');
  expect(screen.getByText('Weekday')).toBeOnTheScreen();
  expect(screen.getByText('Hong Kong time')).toBeOnTheScreen();
});

test('a phone in Hong Kong shows no time zone', async () => {
  setDeviceTimeZone('Asia/Hong_Kong');

  await launchShuttle({ weekday: ['08:30'] }, '2027-01-11T08:10:00+08:00');

  expect(screen.queryByText('Hong Kong time')).not.toBeOnTheScreen();
});

test('07:10 is next at 07:05, not 07:00', async () => {
  await launchShuttle({ weekday: ['07:00', '07:10'] }, '2027-01-11T07:05:00+08:00');

  expect(getHighlightedDeparture()).toHaveTextContent('07:10');
});

test('a screen reader says "5 minutes" for "5 min"', async () => {
  await launchShuttle({ weekday: ['07:10'] }, '2027-01-11T07:05:00+08:00');

  expect(screen.getByText('in 5 min')).toHaveAccessibleName('in 5 minutes');
});

test('a departure is still next during its own minute', async () => {
  await launchShuttle({ weekday: ['08:30', '09:00'] }, '2027-01-11T08:30:40+08:00');

  expect(getHighlightedDeparture()).toHaveTextContent('08:30');
  expect(screen.getByText('Leaving now')).toBeOnTheScreen();
});

test('the highlight moves on when the minute of a departure ends', async () => {
  await launchShuttle({ weekday: ['08:30', '09:00'] }, '2027-01-11T08:30:40+08:00');

  await advanceTime(20_000);

  expect(getHighlightedDeparture()).toHaveTextContent('09:00');
});

test('a Saturday that is a holiday takes the sunday_holiday timetable', async () => {
  await launchShuttle({ saturday: ['09:00'], sunday_holiday: ['10:00'] }, '2027-03-27T08:00:00+08:00', [
    '2027-03-27',
  ]);

  expect(getHighlightedDeparture()).toHaveTextContent('10:00');
});

test('a weekday line names the next day with service across Easter', async () => {
  await launchShuttle({ weekday: ['08:00'] }, '2027-03-25T23:00:00+08:00', [
    '2027-03-26',
    '2027-03-27',
    '2027-03-29',
  ]);

  expect(screen.getByText('No more departures today')).toBeOnTheScreen();
  expect(screen.getByText('Next: Tuesday 30 March, 08:00')).toBeOnTheScreen();
});

test('a return from the background shows the current departure at once, offline', async () => {
  const app = await launchShuttle({ weekday: ['08:30', '09:00'] }, '2027-01-11T08:10:00+08:00');
  await app.enterBackground();
  await app.setOnline(false);

  await app.enterForeground('2027-01-11T08:40:00+08:00');

  expect(getHighlightedDeparture()).toHaveTextContent('09:00');
});

test('the day type changes at midnight in Hong Kong', async () => {
  await launchShuttle({ weekday: ['08:00'], saturday: ['09:00'] }, '2027-01-15T23:59:00+08:00');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Saturday')).toBeOnTheScreen();
  expect(getHighlightedDeparture()).toHaveTextContent('09:00');
});

test('a clock tick renders the countdown and not the rest of the line', async () => {
  await launchShuttle({ weekday: ['08:00', '08:30'] }, '2027-01-11T08:10:00+08:00');
  // An element that renders again receives a new props object.
  const listProps = () => ['Central Express', '08:00', 'Weekday'].map((text) => screen.getByText(text).props);
  const propsBeforeTick = listProps();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('in 19 min')).toBeOnTheScreen();
  expect(listProps().map((props, index) => props === propsBeforeTick[index])).toEqual([true, true, true]);
});

test('a phone abroad shows the last update in Hong Kong time', async () => {
  setDeviceTimeZone('America/Los_Angeles');

  await launchApp({ path: 'shuttle' });

  expect(screen.getByText('Last updated 8 Jan, 17:40')).toBeOnTheScreen();
});
