import { screen } from '@testing-library/react-native';

import { createErrorReply, createItemsReply, launchConsole, pressControls } from '../support/editorConsole';
import { NETWORK_FAILURE } from '../support/fakeServer';
import { pressControl } from '../support/launchApp';
import { createText, sampleContent } from '../support/sampleContent';

const launchWithAttention = (...items) =>
  launchConsole({ replies: { 'GET /editor/attention': createItemsReply(items) } });

describe('lists', () => {
  test('the first screen counts published records and drafts', async () => {
    const [restaurant] = sampleContent.restaurants;
    await launchConsole({
      content: { restaurants: [restaurant, { ...restaurant, id: 'draft', published: false }] },
    });

    expect(screen.getByRole('button', { name: /^Restaurants/ })).toHaveTextContent(
      'Restaurants1 of 4 published1 draft',
    );
  });

  test('a list that cannot be loaded offers a retry', async () => {
    const { server } = await launchConsole();
    server.forceReply(NETWORK_FAILURE);
    await pressControls(/^Routes/);
    server.forceReply(null);

    await pressControls('Retry');

    expect(screen.getByText('To lift bank A')).toBeOnTheScreen();
  });

  test('a second building is not offered', async () => {
    await launchConsole();

    await pressControls(/^Building details/);

    expect(screen.queryByRole('button', { name: 'New building' })).not.toBeOnTheScreen();
  });
});

describe('needs attention', () => {
  test('unserved levels lead to a new zone with those levels', async () => {
    await launchWithAttention({ code: 'levels_unserved', type: 'lobby-zones', levelFrom: 1, levelTo: 9 });

    await pressControls(/^1 thing needs attention/, /^No lobby zone serves levels 1–9/);

    expect(screen.getByLabelText('From level')).toHaveDisplayValue('1');
    expect(screen.getByLabelText('To level')).toHaveDisplayValue('9');
  });

  test('a gap in a record leads to that record', async () => {
    await launchWithAttention({
      code: 'missing_chinese',
      type: 'routes',
      recordId: 'route-low',
      label: createText('To lift bank A'),
      field: 'steps.0.text.zh',
    });

    await pressControls(/^1 thing needs attention/, 'Routes · Fill it in under “Steps”.');

    expect(screen.getByLabelText('Title, English')).toHaveDisplayValue('To lift bank A');
  });

  test('an ending holiday list leads to the import', async () => {
    await launchWithAttention({ code: 'holidays_ending', type: 'holidays', date: '2027-02-09' });

    await pressControls(/^1 thing needs attention/, /^The holiday list ends on 9 Feb 2027/);

    expect(screen.getByRole('heading', { name: 'Import holidays' })).toBeOnTheScreen();
  });

  test('a type with nothing published makes it the set-up checklist', async () => {
    await launchWithAttention({ code: 'nothing_published', type: 'routes' });

    await pressControls(/^Set up the guide/, /^Write the indoor routes/);

    expect(screen.getByRole('button', { name: 'New route' })).toBeOnTheScreen();
  });
});

describe('a shuttle suspension', () => {
  test('three presses announce a black rainstorm in both languages', async () => {
    const { tables } = await launchConsole();

    await pressControls(/^Suspend the shuttle/);
    await pressControl('Black rain', 'tab');
    await pressControls('Announce now');

    expect(tables.notices.listRecords()).toMatchObject([
      {
        published: true,
        severity: 'critical',
        suspendedLineIds: ['central'],
        title: createText('Black rainstorm: shuttle suspended', '黑色暴雨：穿梭巴士暫停服務'),
      },
    ]);
  });

  test('a suspension of no line is refused', async () => {
    await launchConsole();
    await pressControls(/^Suspend the shuttle/);

    await pressControl('Central Express', 'checkbox');
    await pressControls('Announce now');

    expect(screen.getByText('Tick at least one line.')).toBeOnTheScreen();
  });

  test('a suspension that could not be ended stays, with the cause', async () => {
    const { server } = await launchConsole();
    await pressControls(/^Suspend the shuttle/, 'Announce now');
    server.on('POST /editor/content/notices/new-0/unpublish', createErrorReply(503, 'database_unavailable'));

    await pressControls('End suspension', 'Resume the shuttle');

    expect(screen.getByText(/^The server cannot reach its database/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End suspension' })).toBeOnTheScreen();
  });
});
