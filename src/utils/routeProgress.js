import polyline from '@mapbox/polyline';

import { measureDistance, projectPoint } from './geometry';

/** How far a fix may lie from the route, beyond its own accuracy, and still be on it. */
const ROUTE_TOLERANCE_METERS = 35;
const ARRIVAL_METERS = 25;

/** Where a route passes near itself, 10 m of jump along it counts as much as 1 m of distance from it. */
const JUMP_COST = 0.1;

export function decodePolyline(encoded) {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns, for each segment of `points`, its point nearest to `fix`: how far off and how far along it is. */
function projectOntoSegments(points, fix) {
  let segmentStartMeters = 0;
  return points.slice(1).map((end, segmentIndex) => {
    const start = points[segmentIndex];
    const segment = projectPoint(end, start);
    const offset = projectPoint(fix, start);
    const length = Math.hypot(segment.x, segment.y);
    const rawFraction = length === 0 ? 0 : (offset.x * segment.x + offset.y * segment.y) / length ** 2;
    const fraction = Math.min(1, Math.max(0, rawFraction));
    const alongMeters = segmentStartMeters + fraction * length;
    segmentStartMeters += length;
    return {
      segmentIndex,
      alongMeters,
      offMeters: Math.hypot(offset.x - fraction * segment.x, offset.y - fraction * segment.y),
    };
  });
}

/**
 * Returns `{segmentIndex, alongMeters}` of `fix` on the line through `points`, or null if it is off the line.
 * `previousMeters` is the last `alongMeters`, which decides between the passes of a loop or a flyover.
 */
export function locateOnRoute(points, fix, previousMeters) {
  const computeCost = ({ offMeters, alongMeters }) =>
    offMeters + JUMP_COST * Math.abs(alongMeters - previousMeters);
  const candidates = projectOntoSegments(points, fix)
    .filter(({ offMeters }) => offMeters <= ROUTE_TOLERANCE_METERS + fix.accuracyMeters)
    .sort((first, second) => computeCost(first) - computeCost(second));
  return candidates[0] ?? null;
}

/** Returns what is left of `route` after `alongMeters`. Time is taken as proportional to distance. */
export function measureRemainder(route, alongMeters) {
  const distanceMeters = Math.max(0, route.distanceMeters - alongMeters);
  let nextStepIndex = 0;
  let nextStepMeters = 0;
  while (nextStepIndex < route.steps.length - 1 && nextStepMeters <= alongMeters) {
    nextStepMeters += route.steps[nextStepIndex].distanceMeters;
    nextStepIndex += 1;
  }
  return {
    distanceMeters,
    durationSeconds: (route.durationSeconds * distanceMeters) / Math.max(route.distanceMeters, 1),
    nextStepIndex,
    metersToNextStep: Math.max(0, nextStepMeters - alongMeters),
    hasArrived: distanceMeters <= ARRIVAL_METERS,
  };
}

/** Returns the points after segment `segmentIndex`, up to the first that is `meters` or more from `fix`. */
export function listPointsAhead(points, segmentIndex, fix, meters) {
  const ahead = points.slice(segmentIndex + 1);
  const lastIndex = ahead.findIndex((point) => measureDistance(fix, point) >= meters);
  return lastIndex < 0 ? ahead : ahead.slice(0, lastIndex + 1);
}
