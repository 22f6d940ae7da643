import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, pullToRefresh, typeText } from '../support/launchApp';
import { createRecord, createRoute, createText, sampleContent } from '../support/sampleContent';

const getHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

describe('Route list', () => {
  test('groups destinations as the deck, the dining floor and lobby zones', async () => {
    await launchApp({ path: 'routes' });

    expect(getHeadings()).toEqual(['Route', 'Observation deck', 'Dining floor', 'Lobby zones']);
  });

  test('adds a fourth group when there is parking', async () => {
    const valet = createRecord('valet', {
      kind: 'parking',
      name: createText('Valet'),
      level: 1,
      routeId: null,
    });
    await launchApp({ path: 'routes', content: { destinations: [...sampleContent.destinations, valet] } });

    expect(getHeadings().at(-1)).toBe('Parking and facilities');
  });

  test('lists a newly published route after a pull to refresh', async () => {
    const { server } = await launchApp({ path: 'routes' });
    server.setContent('routes', [...sampleContent.routes, createRoute('garden', 'To the garden', ['Go up'])]);

    await pullToRefresh();

    expect(screen.getByRole('button', { name: /To the garden/ })).toBeVisible();
  });
});

describe('Lobby zone finder', () => {
  test.each([
    ['110', 'Hotel lobby'],
    ['100', 'Sky Deck'],
    ['5', 'No lobby is listed for level 5'],
  ])('level %s, in no zone, shows "%s"', async (level, expectedText) => {
    await launchApp({ path: 'finder' });

    await typeText('Which level?', level);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('does not claim that a level has no lobby before any zone is known', async () => {
    await launchApp({ path: 'guide/levels/55', isOnline: false });

    expect(screen.getByText('Information coming soon')).toBeVisible();
  });

  test('starts the route of the zone', async () => {
    await launchApp({ path: 'guide/levels/55' });

    await pressControl('Start route');

    expect(screen.getByText('Step 1 of 3')).toBeVisible();
  });
});

describe('Route detail', () => {
  const path = 'guide/routes/route-mid';

  test('steps forwards and backwards', async () => {
    await launchApp({ path });

    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Back');

    expect(screen.getByText('Step 2 of 3')).toBeVisible();
  });

  test('stays on a valid step when an editor shortens the route', async () => {
    const app = await launchApp({ path });
    await pressControl(/Ride lift bank B/);
    app.server.setContent('routes', [createRoute('route-mid', 'To lift bank B', ['Ride lift bank B'])]);

    await pullToRefresh();

    expect(screen.getByText('Step 1 of 1')).toBeVisible();
  });

  test('keeps the screen awake until the route is finished', async () => {
    const { services } = await launchApp({ path });
    await pressControl(/Ride lift bank B/);
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();

    await pressControl('I’ve arrived');

    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});

describe('step-free setting', () => {
  async function launchWithStepFree() {
    const app = await launchApp({ path: 'settings' });
    await pressControl(/Step-free routes/, 'switch');
    return app;
  }

  test.each(['guide/levels/55', 'guide/routes/route-mid'])('chooses the alternative on %s', async (path) => {
    const app = await launchWithStepFree();

    await app.openLink(`ascent://${path}`);

    expect(screen.getAllByText('Take the lobby lift')[0]).toBeVisible();
    expect(screen.queryByText('Take the escalator up')).toBeNull();
  });

  test('says so when a route has no alternative', async () => {
    const app = await launchWithStepFree();

    await app.openLink('ascent://guide/routes/route-deck');

    expect(screen.getByText('No step-free route is listed')).toBeVisible();
  });
});
