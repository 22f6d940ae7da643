import { decodePolyline } from './routeProgress';

export const isRide = (leg) => leg.mode !== 'walk';

/** Returns the map's `lines` for an itinerary: rides in their line's colour, and walks dashed. */
export function listItineraryLines({ legs }) {
  return legs.map((leg, index) => ({
    id: `leg-${index}`,
    points: decodePolyline(leg.polyline),
    color: leg.lines[0]?.colour,
    isDashed: !isRide(leg),
  }));
}

/** Returns the stops at which the rider boards and alights, in order. */
export function listItineraryStops({ legs }) {
  return legs.filter(isRide).flatMap((leg) => [leg.from, leg.to]);
}
