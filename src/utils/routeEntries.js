const GROUP_BY_DESTINATION_KIND = { observation: 'observation', dining: 'dining', lobby_zone: 'zones' };
const GROUP_ORDER = ['observation', 'dining', 'zones', 'facilities', 'other'];

function toDestinationEntry({ id, kind, name, level }) {
  const group = GROUP_BY_DESTINATION_KIND[kind] ?? 'facilities';
  return { id, group, kind, name, levelFrom: level, levelTo: level, params: { destinationId: id } };
}

function toZoneEntry({ id, name, levelFrom, levelTo, liftBank }) {
  return {
    id,
    group: 'zones',
    kind: 'lobby_zone',
    name,
    levelFrom,
    levelTo,
    liftBank,
    params: { zoneId: id },
  };
}

function toRouteEntry({ id, title, startLabel }) {
  return { id, group: 'other', kind: 'route', name: title, startLabel, params: { routeId: id } };
}

function findUnreferencedRoutes({ destinations, zones, routes, restaurants }) {
  const referencedIds = new Set([
    ...[...destinations, ...zones].map((record) => record.routeId),
    ...restaurants.flatMap((restaurant) => [restaurant.routeFromValetId, restaurant.routeFromLobbyId]),
    ...routes.map((route) => route.stepFreeRouteId),
  ]);
  return routes.filter((route) => !referencedIds.has(route.id));
}

/**
 * Lists destinations and zones in one shape, with the `params` that open each in Route detail.
 * A published route that no record refers to is listed too, because nothing else leads to it.
 */
export function listRouteEntries(content) {
  const { destinations, zones } = content;
  const repeatsZone = ({ kind, routeId }) =>
    kind === 'lobby_zone' && Boolean(routeId) && zones.some((zone) => zone.routeId === routeId);
  return [
    ...destinations.filter((destination) => !repeatsZone(destination)).map(toDestinationEntry),
    ...zones.map(toZoneEntry),
    ...findUnreferencedRoutes(content).map(toRouteEntry),
  ];
}

/** Returns the non-empty groups of the Route list as `[{group, entries}]`. */
export function groupRouteEntries(entries) {
  return GROUP_ORDER.map((group) => ({
    group,
    entries: entries.filter((entry) => entry.group === group),
  })).filter((section) => section.entries.length > 0);
}
