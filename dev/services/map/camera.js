import { computeRegion } from '../../../src/utils/geometry';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const METERS_PER_DEGREE = 111_195;

/** A degree of longitude as a share of a degree of latitude, in Hong Kong. */
const LONGITUDE_SCALE = 0.925;

// A camera is `{lat, lng, x, y, scale}`: one coordinate, the pixel that shows it, and pixels per degree.

/** Returns the camera that fits `points` inside `edgePadding`; null without points or a size. */
export function fitCamera(points, size, edgePadding) {
  const region = computeRegion(points);
  if (!region || !size) {
    return null;
  }
  const { top, right, bottom, left } = { ...NO_PADDING, ...edgePadding };
  const width = Math.max(size.width - left - right, 1);
  const height = Math.max(size.height - top - bottom, 1);
  return {
    lat: region.latitude,
    lng: region.longitude,
    x: left + width / 2,
    y: top + height / 2,
    scale: Math.min(width / (region.longitudeDelta * LONGITUDE_SCALE), height / region.latitudeDelta),
  };
}

export function toPixel({ lat, lng }, camera) {
  return {
    x: camera.x + (lng - camera.lng) * camera.scale * LONGITUDE_SCALE,
    y: camera.y - (lat - camera.lat) * camera.scale,
  };
}

export function toCoordinate({ x, y }, camera) {
  return {
    lat: camera.lat - (y - camera.y) / camera.scale,
    lng: camera.lng + (x - camera.x) / (camera.scale * LONGITUDE_SCALE),
  };
}

export function metersToPixels(meters, camera) {
  return (meters * camera.scale) / METERS_PER_DEGREE;
}

/** Returns the `points` attribute of an SVG polyline or polygon. */
export function formatSvgPoints(points, camera) {
  return points
    .map((point) => toPixel(point, camera))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}
