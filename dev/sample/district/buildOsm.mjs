import { places } from './places.mjs';
import { streets } from './streets.mjs';

const COORDINATE_DECIMALS = 6;
const FRACTION_TOLERANCE = 1e-6;

const isOnSegment = (fraction) => fraction > -FRACTION_TOLERANCE && fraction < 1 + FRACTION_TOLERANCE;
const isAtGroundLevel = (street) => street.tags.layer === undefined;
const listSegments = ({ points }) => points.slice(1).map((end, index) => [points[index], end]);
const subtractPoints = (a, b) => ({ lat: a.lat - b.lat, lng: a.lng - b.lng });
const getCrossProduct = (a, b) => a.lat * b.lng - a.lng * b.lat;

/** Returns the fraction of the first segment at which the second meets it, or null. */
function findIntersection([start, end], [otherStart, otherEnd]) {
  const direction = subtractPoints(end, start);
  const otherDirection = subtractPoints(otherEnd, otherStart);
  const offset = subtractPoints(otherStart, start);
  const determinant = getCrossProduct(direction, otherDirection);
  const fraction = getCrossProduct(offset, otherDirection) / determinant;
  const otherFraction = getCrossProduct(offset, direction) / determinant;
  return isOnSegment(fraction) && isOnSegment(otherFraction) ? fraction : null;
}

function formatPosition({ lat, lng }) {
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lng.toFixed(COORDINATE_DECIMALS)}"`;
}

/** Lists the positions of a street's nodes: its own points and, at ground level, its junctions. */
function listNodePositions(street) {
  const otherSegments = isAtGroundLevel(street) ? streets.filter(isAtGroundLevel).flatMap(listSegments) : [];
  const points = listSegments(street).flatMap(([start, end]) => {
    const fractions = otherSegments.flatMap((other) => findIntersection([start, end], other) ?? []);
    return [0, ...fractions.sort((a, b) => a - b), 1].map((fraction) => ({
      lat: start.lat + (end.lat - start.lat) * fraction,
      lng: start.lng + (end.lng - start.lng) * fraction,
    }));
  });
  return [...new Set(points.map(formatPosition))];
}

function formatTags({ en, zh }, tags) {
  return Object.entries({ name: `${zh} ${en}`, 'name:en': en, 'name:zh': zh, ...tags })
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

/** Returns the sample district as OpenStreetMap XML. */
export function buildOsm() {
  const positionsByStreet = streets.map(listNodePositions);
  const positions = [...new Set(positionsByStreet.flat())];
  const streetNodes = positions.map((position, index) => `<node id="${index + 1}" ${position}/>`);
  const placeNodes = places.map((place, index) => {
    const id = positions.length + index + 1;
    return `<node id="${id}" ${formatPosition(place)}>${formatTags(place.name, place.tags)}</node>`;
  });
  const ways = streets.map(({ name, highway, tags }, index) => {
    const references = positionsByStreet[index].map(
      (position) => `<nd ref="${positions.indexOf(position) + 1}"/>`,
    );
    return `<way id="${index + 1}">${references.join('')}${formatTags(name, { highway, ...tags })}</way>`;
  });
  const header = '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">';
  return [header, ...streetNodes, ...placeNodes, ...ways, '</osm>\n'].join('\n');
}
