import { resolveIndoorTarget } from './indoorTarget';

const content = {
  routes: [{ id: 'from-lobby' }, { id: 'zone-route' }],
  zones: [{ id: 'low', levelFrom: 10, levelTo: 39, routeId: 'zone-route' }],
  destinations: [{ id: 'gym', level: 20, routeId: null }],
  restaurants: [{ id: 'jade', level: 101, routeFromValetId: 'unpublished', routeFromLobbyId: 'from-lobby' }],
};

test('a diner who drives takes the lobby route while the valet route is unpublished', () => {
  const actual = resolveIndoorTarget({ restaurantId: 'jade' }, 'drive', content);

  expect(actual).toMatchObject({ routeId: 'from-lobby', isFromValet: false });
});

test("a destination without a route takes its level's", () => {
  expect(resolveIndoorTarget({ destinationId: 'gym' }, 'walk', content).routeId).toBe('zone-route');
});

test('there is no target without params', () => {
  expect(resolveIndoorTarget({}, 'walk', content)).toBeNull();
});
