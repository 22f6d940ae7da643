import { screen } from '@testing-library/react-native';

import { launchConsole, pressControls } from '../support/editorConsole';
import { pressControl, typeText } from '../support/launchApp';

const IMPORT_ROUTE = 'POST /editor/imports/timetable';

async function openLine(replies) {
  const app = await launchConsole({ replies });
  await pressControls(/^Shuttle lines/, /^Central Express/);
  const listSavedTimes = (dayType) =>
    app
      .findRecord('shuttle-lines', 'central')
      .departures.filter((departure) => departure.dayType === dayType)
      .map(({ time }) => time);
  return { ...app, listSavedTimes };
}

async function fillRange(first, last) {
  await pressControls('Fill a range');
  await typeText('First departure', first);
  await typeText('Last departure', last);
  await pressControls(/^Add .*departures/);
}

test('typed times join the selected day', async () => {
  const { listSavedTimes } = await openLine();

  await pressControl('Saturday', 'tab');
  await pressControls('Type times');
  await typeText('Times', '1.30pm, 00:30');
  await pressControls('Add 2 departures', 'Save changes');

  expect(listSavedTimes('saturday')).toEqual(['09:00', '13:30', '24:30']);
});

test('a mistyped time is named and nothing is added', async () => {
  await openLine();

  await pressControls('Type times');
  await typeText('Times', '09:00 08:75');
  await pressControls('Add departures');

  expect(screen.getByText('“08:75” is not a time from 00:00 to 27:59.')).toBeOnTheScreen();
});

test('typed times outlast closing their sheet', async () => {
  await openLine();
  await pressControls('Type times');
  await typeText('Times', '09:00 09:20');

  await pressControls('Close', 'Type times');

  expect(screen.getByLabelText('Times')).toHaveDisplayValue('09:00 09:20');
});

test('a range fills in the missing departures', async () => {
  const { listSavedTimes } = await openLine();

  await fillRange('08:00', '09:00');
  await pressControls('Save changes');

  expect(listSavedTimes('weekday')).toEqual(['08:00', '08:15', '08:30', '08:45', '09:00']);
});

test('a reversed range is refused', async () => {
  await openLine();

  await fillRange('10:00', '08:00');

  expect(screen.getByText('The last departure cannot be before the first.')).toBeOnTheScreen();
});

test('Undo returns a removed time to its own day', async () => {
  const { listSavedTimes } = await openLine();

  await pressControls('Remove: 08:00');
  await pressControl('Saturday', 'tab');
  await pressControls('Remove all', 'Undo', 'Save changes');

  expect([listSavedTimes('weekday'), listSavedTimes('saturday')]).toEqual([['08:30'], ['09:00']]);
});

test('a previewed file changes nothing until it is used and saved', async () => {
  const preview = { departures: [{ dayType: 'weekday', time: '07:15' }], errors: [] };
  const { listSavedTimes } = await openLine({ [IMPORT_ROUTE]: { data: preview } });

  await pressControls('Import a file', 'Choose a file');
  expect(screen.getByText('Weekday · 1 departure')).toBeOnTheScreen();

  await pressControls('Use these times');
  expect(listSavedTimes('weekday')).toEqual(['08:00', '08:30']);

  await pressControls('Save changes');
  expect(listSavedTimes('weekday')).toEqual(['07:15']);
});

test('pasted cells with an error stay in place to be corrected', async () => {
  const errors = [{ row: 0, code: 'multiple_directions', value: 'Central / Tower' }];
  await openLine({ [IMPORT_ROUTE]: { data: { departures: [], errors } } });
  await pressControls('Paste cells');
  await typeText('Cells', 'Central\tTower');

  await pressControls('Preview');

  expect(
    screen.getByText(/^This holds more than one direction or line \(Central \/ Tower\)/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Cells')).toHaveDisplayValue('Central\tTower');
});

test.each([
  ['Type times', 'Times'],
  ['Paste cells', 'Cells'],
])('leaving with unused text in "%s" asks first', async (buttonName, inputLabel) => {
  await openLine();
  await pressControls(buttonName);
  await typeText(inputLabel, '09:00');

  await pressControls('Close', 'Go back');

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a range after midnight ends the selected day, as typed times do', async () => {
  const { listSavedTimes } = await openLine();

  await fillRange('00:15', '00:30');
  await pressControls('Save changes');

  expect(listSavedTimes('weekday')).toEqual(['08:00', '08:30', '24:15', '24:30']);
});
