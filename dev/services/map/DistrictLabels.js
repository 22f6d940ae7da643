import { G, Text } from 'react-native-svg';

import { useLocale } from '../../../src/hooks/useLocale';
import { FONT_FAMILY } from '../../../src/styles/typography';
import { places } from '../../sample/district/places.mjs';
import { streets } from '../../sample/district/streets.mjs';
import { metersToPixels, toPixel } from './camera';

const STREET_FONT_SIZE = 9;
const DISTRICT_FONT_SIZE = 10;
const MIN_LABEL_SPACING = 72;

/** From this many pixels per 100 m, streets are named in place of districts. */
const STREET_LABEL_ZOOM = 20;

const districts = places.filter(({ tags }) => tags.place === 'suburb');
const namedStreets = streets.filter(({ highway }) => ['primary', 'secondary'].includes(highway));

/** Returns the midpoint, length and upright angle of the longest segment of `street`. */
function findLongestSegment(street, camera) {
  const pixels = street.points.map((point) => toPixel(point, camera));
  const segments = pixels.slice(1).map((end, index) => {
    const start = pixels[index];
    return {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      length: Math.hypot(end.x - start.x, end.y - start.y),
      angle: (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI,
    };
  });
  return segments.reduce((longest, segment) => (segment.length > longest.length ? segment : longest));
}

function listStreetLabels(camera, localize) {
  return namedStreets
    .map((street) => ({ text: localize(street.name), ...findLongestSegment(street, camera) }))
    .filter(({ text, length }) => length > text.length * STREET_FONT_SIZE * 0.6);
}

function listDistrictLabels(camera, localize) {
  return districts.map((district) => ({
    text: localize(district.name).toUpperCase(),
    ...toPixel(district, camera),
    angle: 0,
  }));
}

function removeCrowdedLabels(labels) {
  const isApart = (first, second) => Math.hypot(first.x - second.x, first.y - second.y) >= MIN_LABEL_SPACING;
  return labels.reduce(
    (kept, label) => (kept.every((other) => isApart(label, other)) ? [...kept, label] : kept),
    [],
  );
}

export default function DistrictLabels({ camera, palette }) {
  const { localize } = useLocale();
  const isCloseUp = metersToPixels(100, camera) >= STREET_LABEL_ZOOM;
  const labels = isCloseUp ? listStreetLabels(camera, localize) : listDistrictLabels(camera, localize);
  return (
    <G fontFamily={FONT_FAMILY} fill={palette.label} textAnchor="middle">
      {removeCrowdedLabels(labels).map(({ text, x, y, angle }) => (
        <Text
          key={text}
          transform={`translate(${x} ${y}) rotate(${angle})`}
          dy={3}
          fontSize={isCloseUp ? STREET_FONT_SIZE : DISTRICT_FONT_SIZE}
          fontWeight={isCloseUp ? '500' : '600'}
          letterSpacing={isCloseUp ? 0 : 1}
        >
          {text}
        </Text>
      ))}
    </G>
  );
}
