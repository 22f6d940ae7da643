import { useMemo } from 'react';

import { decodePolyline, locateOnRoute, measureRemainder } from '../utils/routeProgress';
import { useScopedState } from './useScopedState';

/** Below this, movement along the route is the jitter of a phone that is standing still. */
const UNDERWAY_METERS = 30;

const AT_START = { fix: null, alongMeters: 0, segmentIndex: 0, hasJoined: false, isOffRoute: false };

/**
 * Follows `fix` along `route`; either may be missing. Returns the route's `points`, and the `progress`
 * at the last fix that was on it. A fix that `isOffRoute` may never have joined it; one that `hasLeftRoute` had.
 */
export function useRouteProgress(route, fix) {
  const polyline = route?.polyline ?? '';
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  const [state, setState] = useScopedState(polyline, AT_START);
  const { alongMeters, segmentIndex, hasJoined, isOffRoute } = state;
  const progress = route && { ...measureRemainder(route, alongMeters), segmentIndex };
  // Arrival is final: walking on into the building is not a wrong turn.
  const isFinished = hasJoined && progress.hasArrived;

  if (route && fix && fix !== state.fix && !isFinished) {
    const match = locateOnRoute(points, fix, alongMeters);
    setState({ ...state, ...match, fix, hasJoined: hasJoined || Boolean(match), isOffRoute: !match });
  }

  return {
    points,
    progress,
    isOffRoute,
    hasLeftRoute: hasJoined && isOffRoute,
    isUnderway: alongMeters >= UNDERWAY_METERS,
  };
}
