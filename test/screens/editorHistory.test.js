import { screen } from '@testing-library/react-native';

import { createErrorReply, launchConsole, pressControls } from '../support/editorConsole';
import { sampleContent } from '../support/sampleContent';

const ZONE = sampleContent['lobby-zones'][1];

function createEntry(id, action, changes) {
  const snapshot = { ...ZONE, ...changes };
  const author = { editorEmail: 'desk@example.com', createdAt: '2026-06-15T12:00:00Z' };
  return { id, action, type: 'lobby-zones', recordId: ZONE.id, label: ZONE.name, snapshot, ...author };
}

const ENTRIES = [createEntry(2, 'update'), createEntry(1, 'create', { liftBank: 'Old' })];

/** One entry a page, newest first. */
function replyWithPage({ config: { params } }) {
  const items = ENTRIES.filter(({ id }) => id < (params.before ?? Infinity)).slice(0, 1);
  return { data: { items, nextBefore: items[0]?.id > 1 ? items[0].id : null } };
}

async function openZoneHistory(replies) {
  const app = await launchConsole({ replies: { 'GET /editor/history': replyWithPage, ...replies } });
  await pressControls(/^Lobby zones/, /^Mid Zone Lobby/, 'History');
  return app;
}

test('a record’s history says who changed it and when', async () => {
  const { listRequests } = await openZoneHistory();

  expect(screen.getByText(/^Edited by desk@example.com\s+Lobby zones · 1[56] Jun 2026/)).toBeOnTheScreen();
  expect(listRequests('GET /editor/history')[0].config.params).toMatchObject({ recordId: ZONE.id });
});

test('an entry marks the fields that it changed and names its references', async () => {
  await openZoneHistory();

  await pressControls(/Edited by/);

  expect(screen.getByLabelText('Lift bank, Changed: B')).toBeOnTheScreen();
  expect(screen.getByLabelText('Route: To lift bank B')).toBeOnTheScreen();
});

test('a restored version replaces the values of the form underneath', async () => {
  const { server, tables } = await openZoneHistory();
  server.on('POST /editor/history/1/restore', () => ({
    data: tables['lobby-zones'].storeRecord({ ...ENTRIES[1].snapshot, version: 2 }),
  }));

  await pressControls('Show earlier changes', /Created by/, 'Restore this version', 'Go back');

  expect(screen.getByLabelText('Lift bank')).toHaveDisplayValue('Old');
});

test('a restore that breaks a rule says which', async () => {
  await openZoneHistory({
    'POST /editor/history/2/restore': createErrorReply(409, 'zone_overlap', 'levelTo'),
  });

  await pressControls(/Edited by/, 'Restore this version');

  expect(screen.getByText('Not restored. These levels overlap another lobby zone.')).toBeOnTheScreen();
});
