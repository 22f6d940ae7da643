import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { createErrorReply, launchConsole, pressControls, selectDate } from '../support/editorConsole';
import { pressControl, typeText } from '../support/launchApp';

describe('errors', () => {
  test.each(['0', '119', '5.5', 'abc', ''])('the level "%s" is refused without a request', async (text) => {
    const { listRequests } = await launchConsole();
    await pressControls(/^Lobby zones/, /^Mid Zone Lobby/);

    await typeText('To level', text);
    await pressControls('Save changes');

    expect(screen.getByText('Enter a whole number from 1 to 118.')).toBeOnTheScreen();
    expect(listRequests('PUT /editor/content/lobby-zones/mid')).toEqual([]);
  });

  test('text over the limit is kept and named', async () => {
    await launchConsole();
    await pressControls(/^Periodicals/, /^Skyline/);

    await typeText('Title, English', 'x'.repeat(201));
    await pressControls('Save changes');

    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
  });

  test('an overlap is explained in the editor’s language', async () => {
    const replies = {
      'PUT /editor/content/lobby-zones/mid': createErrorReply(409, 'zone_overlap', 'levelTo'),
    };
    await launchConsole({ language: 'zh', replies });
    await pressControls(/^大堂分區/, /^中層區大堂/);

    await typeText('最高樓層', '72');
    await pressControls('儲存修改');

    expect(screen.getByText('70–72 樓已屬於高層區大堂。')).toBeOnTheScreen();
  });

  test('a server error at a step clears when that step is edited', async () => {
    const replies = {
      'PUT /editor/content/routes/route-low': createErrorReply(400, 'invalid_character', 'steps.1.text.en'),
    };
    await launchConsole({ replies });
    await pressControls(/^Routes/, /^To lift bank A/);
    await typeText('Step 2, English', 'Ride');
    await pressControls('Save changes');
    expect(screen.getByText(/cannot be saved/)).toBeOnTheScreen();

    await typeText('Step 2, English', 'Ride the lift');

    expect(screen.queryByText(/cannot be saved/)).not.toBeOnTheScreen();
  });
});

describe('a route', () => {
  async function openRoute() {
    const app = await launchConsole();
    await pressControls(/^Routes/, /^To lift bank A/);
    return {
      ...app,
      listSteps: () =>
        app.findRecord('routes', 'route-low').steps.map(({ order, text }) => `${order}. ${text.en}`),
    };
  }

  test('steps are added and reordered', async () => {
    const { listSteps } = await openRoute();

    await pressControls('Add a step');
    await typeText('Step 3, English', 'Tap your card');
    await pressControls('Move up: Step 3', 'Save changes');

    expect(listSteps()).toEqual(['1. Enter by the north doors', '2. Tap your card', '3. Ride lift bank A']);
  });

  test('a removed step comes back with Undo', async () => {
    await openRoute();

    await pressControls('Remove: Step 1');
    expect(screen.getByLabelText('Step 1, English')).toHaveDisplayValue('Ride lift bank A');

    await pressControls('Undo');
    expect(screen.getByLabelText('Step 1, English')).toHaveDisplayValue('Enter by the north doors');
  });

  test('the preview shows unsaved text as a visitor sees it', async () => {
    await openRoute();
    await typeText('Step 1, English', 'Enter by the south doors');

    await pressControls('Preview');

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
    expect(screen.getAllByText('Enter by the south doors')).toHaveLength(2);
  });

  test('any other route can be its step-free alternative', async () => {
    const { findRecord } = await openRoute();
    await pressControls('Step-free alternative: None');
    expect(screen.queryByRole('radio', { name: /^To lift bank A/ })).not.toBeOnTheScreen();

    await pressControl(/^To lift bank B, step-free/, 'radio');
    await pressControls('Save changes');

    expect(findRecord('routes', 'route-low').stepFreeRouteId).toBe('route-mid-step-free');
  });
});

describe('pickers', () => {
  test('a destination is offered the five kinds of the API', async () => {
    await launchConsole();

    await pressControls(/^Destinations/, 'New destination', /^Kind/);

    expect(screen.getAllByRole('radio')).toHaveLength(5);
  });

  test('a press on the map sets the position', async () => {
    const { findRecord } = await launchConsole();
    await pressControls(/^Transport points/, /^Kowloon Station/, /^Choose on the map/);

    fireEvent(screen.getByTestId('map'), 'pressCoordinate', { lat: 22.301234567, lng: 114.17 });
    await pressControls('Use this position', 'Save changes');

    expect(findRecord('transport-points', 'kowloon')).toMatchObject({ lat: 22.301235, lng: 114.17 });
  });

  test('hiding the keyboard blurs the search of the position sheet', async () => {
    await launchConsole();
    await pressControls(/^Transport points/, /^Kowloon Station/, /^Choose on the map/);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    act(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('offline, the search of the position sheet says why it lists nothing', async () => {
    const { setOnline } = await launchConsole();
    await pressControls(/^Transport points/, /^Kowloon Station/, /^Choose on the map/);
    await setOnline(false);

    await typeText('Search for a place', 'Austin');

    expect(screen.getByText('No connection. Check your network and try again.')).toBeOnTheScreen();
  });

  test('without a map, the position sheet offers the search and the typed fields', async () => {
    await launchConsole({ services: { MapView: null } });

    await pressControls(/^Transport points/, /^Kowloon Station/, /^Choose on the map/);

    expect(screen.getByText(/^Search for a place above/)).toBeOnTheScreen();
  });

  test('a colour is chosen by its swatch', async () => {
    const { findRecord } = await launchConsole();
    await pressControls(/^Building facts/, /^Gym/);
    expect(screen.getByRole('radio', { name: 'Saved colour' })).toBeChecked();

    await pressControl('Teal', 'radio');
    await pressControls('Save changes');

    expect(findRecord('building-facts', 'gym').colour).toBe('#3AA6A6');
  });

  async function fillNewNotice() {
    const { tables } = await launchConsole();
    await pressControls(/^Notices/, 'New notice');
    await typeText('Title, English', 'Roadworks');
    await typeText('Message, English', 'No shuttle today.');
    return tables.notices;
  }

  test('a notice’s period is in Hong Kong time', async () => {
    const { listRecords } = await fillNewNotice();

    await selectDate(/^Starts:/, '2027-02-01');
    await selectDate(/^Starts, Time/, '07:30');
    await selectDate(/^Ends:/, '2027-02-01');
    await pressControls('Save as draft');

    expect(listRecords()).toMatchObject([
      { startsAt: '2027-02-01T07:30:00+08:00', endsAt: '2027-02-01T23:59:00+08:00' },
    ]);
  });

  test('a notice suspends the ticked lines', async () => {
    const { listRecords } = await fillNewNotice();

    await pressControl('Central Express', 'checkbox');
    await pressControls('Save as draft');

    expect(listRecords()).toMatchObject([{ suspendedLineIds: ['central'] }]);
  });
});
