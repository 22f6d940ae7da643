import { HIGHEST_LEVEL } from '../config/tower';

/** The share of the drawing's height that the roof takes above the highest level. */
const ROOF_FRACTION = 0.03;

function getLevelHeight(towerHeight) {
  return (towerHeight * (1 - ROOF_FRACTION)) / HIGHEST_LEVEL;
}

/** Returns `{top, height, middle}` of a level range, measured down from the tip of the roof. */
export function getBandExtent({ levelFrom, levelTo }, towerHeight) {
  const levelHeight = getLevelHeight(towerHeight);
  const top = levelTo === HIGHEST_LEVEL ? 0 : towerHeight - levelTo * levelHeight;
  const height = towerHeight - (levelFrom - 1) * levelHeight - top;
  return { top, height, middle: top + height / 2 };
}

/** The SVG path of a tapered tower with a pointed roof and a flared base. */
export function createTowerOutline(width, height) {
  const point = (x, y) => `${x * width} ${y * height}`;
  return [
    `M ${point(0.5, 0)} L ${point(0.84, ROOF_FRACTION)} L ${point(0.89, 0.9)}`,
    `Q ${point(0.9, 0.97)} ${point(1, 1)} L ${point(0, 1)}`,
    `Q ${point(0.1, 0.97)} ${point(0.11, 0.9)} L ${point(0.16, ROOF_FRACTION)} Z`,
  ].join(' ');
}

/** Orders bands tallest first, so that a nested band is drawn over the one that contains it. */
export function sortBandsForDrawing(bands) {
  const getSpan = ({ levelFrom, levelTo }) => levelTo - levelFrom;
  return [...bands].sort((first, second) => getSpan(second) - getSpan(first));
}

/** Returns the band at `y`. A band thinner than `targetSize` is hit anywhere within that size. */
export function findBandAt(bands, y, towerHeight, targetSize) {
  const hits = bands
    .map((band) => {
      const { height, middle } = getBandExtent(band, towerHeight);
      return { band, size: Math.max(height, targetSize), distance: Math.abs(y - middle) };
    })
    .filter(({ size, distance }) => distance <= size / 2)
    .sort((first, second) => first.size - second.size || first.distance - second.distance);
  return hits[0]?.band;
}
