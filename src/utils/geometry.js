const METERS_PER_DEGREE = 111_195;
const MIN_REGION_SPAN_DEGREES = 0.003;
/** Leaves room for the markers at the edges of a region. */
const REGION_MARGIN_FACTOR = 1.35;

/** Returns metres east (`x`) and north (`y`) of `origin`. The flat projection suits distances within a city. */
export function projectPoint(point, origin) {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    x: (point.lng - origin.lng) * METERS_PER_DEGREE * longitudeScale,
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function measureDistance(from, to) {
  const { x, y } = projectPoint(to, from);
  return Math.hypot(x, y);
}

function measureRange(values) {
  const min = values.reduce((lowest, value) => Math.min(lowest, value));
  const max = values.reduce((highest, value) => Math.max(highest, value));
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * REGION_MARGIN_FACTOR, MIN_REGION_SPAN_DEGREES),
  };
}

/** Returns the `{latitude, longitude, latitudeDelta, longitudeDelta}` that shows `points`; null for none. */
export function computeRegion(points) {
  if (points.length === 0) {
    return null;
  }
  const latitudes = measureRange(points.map((point) => point.lat));
  const longitudes = measureRange(points.map((point) => point.lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}
