import { Defs, G, Pattern, Polygon, Polyline, Rect } from 'react-native-svg';

import { parkAreas, waterAreas } from '../../sample/district/areas.mjs';
import { streets } from '../../sample/district/streets.mjs';
import { formatSvgPoints, metersToPixels, toPixel } from './camera';

const STREET_WIDTH_METERS = {
  steps: 5,
  footway: 5,
  pedestrian: 10,
  residential: 14,
  secondary: 20,
  primary: 28,
  motorway: 26,
};
const MIN_STREET_WIDTH = 1.5;

/** One repeating city block: its side, and its buildings as [x, y, width, height], in metres. */
const BLOCK_SIZE_METERS = 170;
const MIN_BLOCK_SIZE = 24;
const BUILDINGS = [
  [6, 6, 62, 44],
  [78, 6, 36, 70],
  [124, 6, 40, 32],
  [6, 60, 28, 52],
  [44, 60, 24, 52],
  [124, 48, 40, 64],
  [78, 86, 36, 26],
  [6, 122, 44, 42],
  [60, 122, 104, 42],
];
const BLOCK_ORIGIN = { lat: 22.3, lng: 114.16 };

/** The land, water, parks and streets of the sample district. */
export default function DistrictShapes({ camera, palette }) {
  const computeWidth = ({ highway }) =>
    Math.max(metersToPixels(STREET_WIDTH_METERS[highway], camera), MIN_STREET_WIDTH);
  const drawAreas = (areas, color) =>
    areas.map((area, index) => (
      <Polygon
        key={index}
        points={formatSvgPoints(area, camera)}
        fill={color}
        stroke={color}
        strokeWidth={4}
      />
    ));
  return (
    <G strokeLinejoin="round" strokeLinecap="round">
      {metersToPixels(BLOCK_SIZE_METERS, camera) >= MIN_BLOCK_SIZE && (
        <BuildingPattern camera={camera} palette={palette} />
      )}
      {drawAreas(waterAreas, palette.water)}
      {drawAreas(parkAreas, palette.park)}
      {[...streets].reverse().map((street, index) => (
        <Polyline
          key={index}
          points={formatSvgPoints(street.points, camera)}
          fill="none"
          stroke={street.highway === 'motorway' ? palette.highway : palette.road}
          strokeWidth={computeWidth(street)}
          strokeOpacity={street.tags.tunnel ? 0.55 : 1}
        />
      ))}
    </G>
  );
}

function BuildingPattern({ camera, palette }) {
  const origin = toPixel(BLOCK_ORIGIN, camera);
  return (
    <>
      <Defs>
        <Pattern
          id="buildings"
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${origin.x} ${origin.y}) scale(${metersToPixels(1, camera)})`}
          width={BLOCK_SIZE_METERS}
          height={BLOCK_SIZE_METERS}
        >
          {BUILDINGS.map(([x, y, width, height], index) => (
            <Rect key={index} x={x} y={y} width={width} height={height} rx={3} fill={palette.building} />
          ))}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#buildings)" />
    </>
  );
}
