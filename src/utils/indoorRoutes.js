/**
 * Returns `{route, isStepFreeMissing}`: the route to follow for `routeId`, or its step-free alternative
 * when `prefersStepFree` is set. `route` is undefined when `routeId` is not published.
 */
export function resolveIndoorRoute(routes, routeId, prefersStepFree) {
  const route = routes.find(({ id }) => id === routeId);
  if (!route || !prefersStepFree || route.stepFree) {
    return { route, isStepFreeMissing: false };
  }
  const alternative = routes.find(({ id }) => id === route.stepFreeRouteId);
  return { route: alternative ?? route, isStepFreeMissing: !alternative };
}
