import { measureDistance } from './geometry';
import { listItineraryLines, listItineraryStops } from './itineraries';
import { nameTripEnd } from './journeyFormatters';
import { listPointsAhead } from './routeProgress';

/** How much of the route ahead the camera shows while the user is under way. */
const LOOK_AHEAD_METERS = { drive: 600, walk: 200 };

/** With the tower alone to show, the camera takes in this many degrees on each side of it. */
const SURROUNDINGS_DEGREES = 0.003;

function createMarker(id, kind, point, locale) {
  return { id, kind, lat: point.lat, lng: point.lng, label: nameTripEnd(point, locale) };
}

/** A route ends on the nearest street, so a dashed line joins it to the place's pin. */
function listRouteLines(points, place) {
  if (points.length === 0) {
    return [];
  }
  const route = { id: 'route', points };
  if (!place || place.isDeviceLocation) {
    return [route];
  }
  const [first, last] = [points[0], points.at(-1)];
  const nearEnd = measureDistance(place, first) < measureDistance(place, last) ? first : last;
  return [route, { id: 'connector', points: [place, nearEnd], isDashed: true }];
}

function listSurroundings({ lat, lng }) {
  return [-SURROUNDINGS_DEGREES, SURROUNDINGS_DEGREES].map((offset) => ({
    lat: lat + offset,
    lng: lng + offset,
  }));
}

/**
 * Returns the map's `{markers, lines, focusPoints}`. Every field of the first parameter is optional:
 * `place` is the end that is not the tower, `points` a route's line, and `progress` the position along it.
 */
export function createMapScene({ building, place, fix, points = [], itinerary, progress, mode }, locale) {
  const routeLines = listRouteLines(points, progress ? null : place);
  const lines = itinerary ? listItineraryLines(itinerary) : routeLines;
  const stops = itinerary ? listItineraryStops(itinerary) : [];
  const markers = [
    ...stops.map((stop, index) => createMarker(`stop-${index}`, 'stop', stop, locale)),
    place && !place.isDeviceLocation && createMarker('place', 'point', place, locale),
    fix && createMarker('user', 'user', { ...fix, isDeviceLocation: true }, locale),
    building && createMarker('tower', 'tower', building, locale),
  ].filter(Boolean);

  if (progress && fix) {
    const pointsAhead = listPointsAhead(points, progress.segmentIndex, fix, LOOK_AHEAD_METERS[mode]);
    return { markers, lines, focusPoints: [fix, ...pointsAhead] };
  }
  const tripPoints = [place, ...lines.flatMap((line) => line.points)].filter(Boolean);
  const towerPoints = tripPoints.length > 0 ? [building] : building && listSurroundings(building);
  return { markers, lines, focusPoints: [...tripPoints, ...(building ? towerPoints : [])] };
}
