// How the browser's requests to the server are answered, by mode.

// Images pass, as a phone would read them from its disk cache.
const abortUnlessImage = (route) =>
  route.request().resourceType() === 'image' ? route.fallback() : route.abort('internetdisconnected');

export const ROUTE_HANDLERS = {
  normal: (route) => route.fallback(),
  offline: abortUnlessImage,
  unreachable: (route) => route.abort('connectionrefused'),
  failing: (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Simulated failure.' } }),
  hanging: () => {},
};
