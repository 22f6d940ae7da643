/** Returns the transport points of one mode, nearest first. */
export function listPointsOfMode(points, mode) {
  return points
    .filter((point) => point.mode === mode)
    .sort((first, second) => first.walkMinutes - second.walkMinutes);
}
