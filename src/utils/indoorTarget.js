import { findLevelGuide } from './levels';

function findFirstPublished(routes, routeIds) {
  return routeIds.find((routeId) => routes.some(({ id }) => id === routeId));
}

/**
 * Returns where a journey ends inside the tower, as `{level, name?, routeId?, isFromValet}`; null when
 * `params` name nothing that is published. A diner who drives starts at valet parking, others in the lobby.
 */
export function resolveIndoorTarget(params, travelMode, { routes, zones, destinations, restaurants }) {
  const restaurant = restaurants.find(({ id }) => id === params.restaurantId);
  if (restaurant) {
    const { name, level, routeFromValetId, routeFromLobbyId } = restaurant;
    const valetRouteId = travelMode === 'drive' ? findFirstPublished(routes, [routeFromValetId]) : undefined;
    const routeId = valetRouteId ?? findFirstPublished(routes, [routeFromLobbyId]);
    return { level, name, routeId, isFromValet: Boolean(valetRouteId) };
  }
  const destination = destinations.find(({ id }) => id === params.destinationId);
  const level = destination?.level ?? params.level;
  if (!level) {
    return null;
  }
  const routeIds = [destination?.routeId, findLevelGuide(level, zones, destinations).routeId];
  return {
    level,
    name: destination?.name,
    routeId: findFirstPublished(routes, routeIds),
    isFromValet: false,
  };
}
