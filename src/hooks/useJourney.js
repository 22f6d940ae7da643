import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/deviceSlice';
import { measureDistance } from '../utils/geometry';
import { createDeviceEnd } from '../utils/trips';
import { useBuilding } from './useContent';
import { useDirections } from './useDirections';
import { useRouteProgress } from './useRouteProgress';
import { useScopedState } from './useScopedState';

/** A trip that starts at a named place is followed once the phone has been this near to its start. */
const JOIN_METERS = 150;

const REROUTE_METERS = 50;
const REPLAN_METERS = 200;

/**
 * `movedMeters` is the distance from the start of the last request. A route begins on the nearest street, so
 * being off it is not enough: a phone inside a building would otherwise request the same route for ever.
 */
function isResultOutdated({ route, isOffRoute }, movedMeters) {
  return route ? isOffRoute && movedMeters > REROUTE_METERS : movedMeters > REPLAN_METERS;
}

/** Returns the ends of `trip` with coordinates where they are known, as they are once an address is resolved. */
function resolveEnds(trip, results, building) {
  const responses = Object.values(results).map(({ data }) => data);
  function resolveEnd(endName) {
    const end = trip?.[endName];
    if (end?.tower) {
      return building && { ...end, name: building.name, lat: building.lat, lng: building.lng };
    }
    return end?.address ? responses.find((data) => data?.[endName])?.[endName] : end;
  }
  return { start: resolveEnd('start'), destination: resolveEnd('destination') };
}

/**
 * Fetches `trip` in every mode and follows `fix`, the precise position or null, along the route of `mode`.
 * After the user leaves that route, every mode is fetched again from the new position.
 */
export function useJourney(trip, mode, fix) {
  const building = useBuilding();
  const isOnline = useSelector(selectIsOnline);
  const tripKey = JSON.stringify(trip);
  const [joinPoint, setJoinPoint] = useScopedState(tripKey, null);
  const [rerouteStart, setRerouteStart] = useScopedState(tripKey, null);
  // A copy, so that the itinerary being ridden outlives the list, which renews each minute.
  const [openItinerary, setOpenItinerary] = useScopedState(`${tripKey} ${mode}`, null);

  const results = {
    drive: useDirections(trip, 'drive', rerouteStart),
    walk: useDirections(trip, 'walk', rerouteStart),
    transit: useDirections(trip, 'transit', rerouteStart),
  };
  const result = results[mode];
  const route = result.data?.route;
  const itinerary = openItinerary ?? result.data?.itineraries?.[0];
  const currentTrip = rerouteStart ? { ...trip, start: createDeviceEnd(rerouteStart) } : trip;
  const ends = resolveEnds(currentTrip, results, building);

  // Null while the phone is not on this trip, as when the user plans one for a guest.
  const lastStart = rerouteStart ?? (trip?.start.isDeviceLocation ? trip.start : joinPoint);
  const { points, progress, isOffRoute, hasLeftRoute, isUnderway } = useRouteProgress(
    route,
    lastStart && fix,
  );

  if (fix && !lastStart && ends.start && measureDistance(fix, ends.start) <= JOIN_METERS) {
    setJoinPoint(fix);
  }
  const canReroute = fix && lastStart && isOnline && !result.isPending && !openItinerary;
  if (canReroute && isResultOutdated({ route, isOffRoute }, measureDistance(fix, lastStart))) {
    setRerouteStart(fix);
  }

  const isGuiding = Boolean(route) && (isUnderway || Boolean(rerouteStart));
  return {
    mode,
    results,
    result,
    ends,
    route,
    drivingRoute: results.drive.data?.route,
    points,
    isGuiding,
    progress: isGuiding ? progress : null,
    hasLeftRoute,
    itinerary,
    hasDirections: Boolean(route ?? itinerary),
    openItinerary,
    setOpenItinerary,
  };
}
