import { array, boolean, enums, nullable, number, optional, pattern, size, string, type } from 'superstruct';

import { localizedTextSchema } from '../config/contentSchemas';
import { LEG_ICONS, MANEUVER_ICONS } from '../config/travel';
import { readResponseBody } from './httpClient';

const name = localizedTextSchema;
const place = type({ name, district: optional(name), lat: number(), lng: number() });
const extent = { polyline: string(), distanceMeters: number(), durationSeconds: number() };
const hexColour = optional(pattern(string(), /^#[0-9a-f]{6}$/i));
const createNonEmptyArray = (element) => size(array(element), 1, Infinity);

const step = type({ maneuver: enums(Object.keys(MANEUVER_ICONS)), street: name, distanceMeters: number() });
const route = type({ ...extent, hasToll: boolean(), steps: createNonEmptyArray(step) });
const line = type({ name, headsign: name, colour: hexColour });
const leg = type({
  ...extent,
  mode: enums(Object.keys(LEG_ICONS)),
  lines: array(line),
  from: place,
  to: place,
});
const itinerary = type({ arriveAt: string(), durationSeconds: number(), legs: createNonEmptyArray(leg) });

const outcome = { reason: optional(string()), start: optional(place), destination: optional(place) };
const routeResultSchema = type({ ...outcome, route: nullable(route) });
const transitResultSchema = type({ ...outcome, itineraries: array(itinerary) });

/**
 * @param {import('./apiTypes').components['schemas']['NavigateRequest']} request
 * @returns {Promise<import('./apiTypes').components['schemas']['NavigateResult']>}
 */
export async function fetchDirections(http, request, signal) {
  const response = await http.post('/navigate', request, { signal });
  return readResponseBody(response, request.mode === 'transit' ? transitResultSchema : routeResultSchema);
}

/**
 * @param {import('./apiTypes').components['schemas']['GeocodeRequest']} request
 * @returns {Promise<import('./apiTypes').components['schemas']['Place'][]>}
 */
export async function fetchPlaces(http, request, signal) {
  const response = await http.post('/geocode', request, { signal });
  return readResponseBody(response, type({ items: array(place) })).items;
}
