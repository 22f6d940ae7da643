import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply, createItemsReply, launchConsole, pressControls } from '../support/editorConsole';
import { NETWORK_FAILURE } from '../support/fakeServer';
import { pressControl, typeText } from '../support/launchApp';
import { createText } from '../support/sampleContent';

const ZONE_PATH = '/editor/content/lobby-zones/mid';

async function openZone(options) {
  const app = await launchConsole(options);
  await pressControls(/^Lobby zones/, /^Mid Zone Lobby/);
  return app;
}

async function provokeConflict() {
  const app = await openZone();
  await typeText('Lift bank', 'M2');
  app.tables['lobby-zones'].storeRecord({ ...app.findRecord('lobby-zones', 'mid'), levelTo: 65, version: 2 });
  await pressControls('Save changes');
  return app;
}

describe('saving', () => {
  test('the list shows a saved change', async () => {
    await openZone();

    await typeText('Name, English', 'Middle Lobby');
    await pressControls('Save changes');

    expect(screen.getByRole('button', { name: /^Middle Lobby/ })).toBeOnTheScreen();
  });

  test('the public screens show a saved change without a live message', async () => {
    await openZone();
    await typeText('Name, English', 'Middle Lobby');
    await pressControls('Save changes', 'Go back', 'Go back');
    fireEvent.press(screen.getByLabelText('Home'));
    await pressControls(/^Route/);

    expect(screen.getByText('Middle Lobby')).toBeOnTheScreen();
  });

  test('unpublishing alone does not rewrite the fields', async () => {
    const { findRecord, listRequests } = await openZone();

    await pressControl(/^Published/, 'switch');
    await pressControls('Save as draft');

    expect(findRecord('lobby-zones', 'mid').published).toBe(false);
    expect(listRequests(`PUT ${ZONE_PATH}`)).toEqual([]);
  });

  test('a failed save says why and keeps the typed values', async () => {
    await openZone({ replies: { [`PUT ${ZONE_PATH}`]: NETWORK_FAILURE } });

    await typeText('Lift bank', 'M2');
    await pressControls('Save changes');

    expect(screen.getByText('No connection. Check your network and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Lift bank')).toHaveDisplayValue('M2');
  });

  test('a record that was created but not published is not created again', async () => {
    const { server, tables } = await launchConsole({ content: { periodicals: [] } });
    await pressControls(/^Periodicals/, 'New periodical');
    await typeText('Title, English', 'Pearl Monthly');
    await pressControl(/^Published/, 'switch');
    server.forceReply(({ path, body }) => {
      server.forceReply(NETWORK_FAILURE);
      return (
        path.endsWith('periodicals') && {
          data: tables.periodicals.storeRecord({ ...body, id: 'pearl', version: 1, published: false }),
        }
      );
    });
    await pressControls('Save and publish');
    expect(screen.getByText(/^Saved as a draft, but not published. No connection/)).toBeOnTheScreen();
    server.forceReply(null);

    await pressControl(/^Published/, 'switch');
    await pressControls('Save and publish');

    expect(tables.periodicals.listRecords()).toMatchObject([{ id: 'pearl', published: true }]);
  });
});

describe('a conflict', () => {
  test('saving on top keeps both editors’ changes', async () => {
    const { findRecord } = await provokeConflict();

    await pressControls('Save my changes on top');

    expect(findRecord('lobby-zones', 'mid')).toMatchObject({ liftBank: 'M2', levelTo: 65 });
  });

  test('discarding shows the other editor’s version', async () => {
    await provokeConflict();

    await pressControls('Discard mine, show theirs');

    expect(screen.getByLabelText('Lift bank')).toHaveDisplayValue('B');
    expect(screen.getByLabelText('To level')).toHaveDisplayValue('65');
  });

  test('a record that someone else deleted can be saved as a new one', async () => {
    const { listRequests } = await openZone({
      replies: { [`PUT ${ZONE_PATH}`]: createErrorReply(404, 'not_found') },
    });
    await typeText('Lift bank', 'M2');
    await pressControls('Save changes');
    expect(screen.getByText(/^Someone else deleted this/)).toBeOnTheScreen();

    await pressControls('Save changes');

    expect(listRequests('POST /editor/content/lobby-zones')[0].body).toMatchObject({ liftBank: 'M2' });
  });
});

describe('leaving', () => {
  test('an unchanged form closes without a question', async () => {
    await openZone();

    await pressControls('Go back');

    expect(screen.getByRole('heading', { name: 'Lobby zones' })).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', 'Edit lobby zone'],
    ['Discard', 'Lobby zones'],
  ])('a changed form asks, and "%s" leads to "%s"', async (answer, expectedHeading) => {
    await openZone();
    await typeText('Lift bank', 'M2');

    await pressControls('Go back', answer);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const createReferrer = (type, recordId, name) => ({ type, recordId, label: createText(name) });

  test('the question names each referring record once', async () => {
    const referrers = [
      createReferrer('lobby-zones', 'mid', 'Mid Zone Lobby'),
      createReferrer('restaurants', 'jade', 'Jade Terrace'),
      createReferrer('restaurants', 'jade', 'Jade Terrace'),
    ];
    const { findRecord } = await launchConsole({
      replies: { 'GET /editor/content/routes/route-low/references': createItemsReply(referrers) },
    });

    await pressControls(/^Routes/, /^To lift bank A/, 'Delete route');

    expect(
      screen.getByText(/• Mid Zone Lobby · Lobby zones\s+• Jade Terrace · Restaurants\s+You can/),
    ).toBeOnTheScreen();
    expect(findRecord('routes', 'route-low')).toBeDefined();
  });

  test('a confirmed deletion leaves the list without the record', async () => {
    await openZone();

    await pressControls('Delete lobby zone', 'Delete');

    expect(screen.getAllByRole('button', { name: /Zone Lobby/ })).toHaveLength(2);
  });

  test('a periodical with issues is refused, naming them', async () => {
    const referrers = [createReferrer('issues', 'winter', 'The Winter Issue')];
    await launchConsole({
      replies: { 'GET /editor/content/periodicals/skyline/references': createItemsReply(referrers) },
    });

    await pressControls(/^Periodicals/, /^Skyline/, 'Delete periodical');

    expect(
      screen.getByText('Delete or move this periodical’s issues first: The Winter Issue.'),
    ).toBeOnTheScreen();
  });
});
