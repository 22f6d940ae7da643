import { readFileSync } from 'node:fs';
import {
  IVORY,
  drawDocument,
  drawRect,
  drawRepeated,
  embedPicture,
  fillPath,
  strokePath,
  translate,
} from './svg.mjs';

/** Returns the Home screen's artwork for the theme 'day' or 'night'. */
function readHeroArtwork(theme) {
  return readFileSync(new URL(`../../../assets/source/hero-${theme}.svg`, import.meta.url), 'utf8');
}

/** Returns a picture of the tower, cropped to the shape of a cover's picture. */
export function drawTower(theme) {
  const bounds = { width: 780, height: 624, viewBox: '0 84 780 624' };
  return drawDocument(bounds.width, bounds.height, embedPicture(readHeroArtwork(theme), bounds));
}

/** Draws the skyline without the tower into `bounds`, as seen from the tower's windows. */
export function drawHarbourView(theme, bounds) {
  return embedPicture(readHeroArtwork(theme), { ...bounds, viewBox: '0 420 480 340' });
}

/** Returns a picture of a harbour ferry in front of the skyline. */
export function drawFerryCrossing(theme) {
  const drawWindows = (count, y) =>
    drawRepeated(count, (index) => drawRect((index - count / 2) * 24 + 4, y, 16, 15, '#E8C76B', 3));
  const ferry = `${drawRect(-13, -132, 26, 40, IVORY, 3)}${drawRect(-13, -134, 26, 10, '#1C1A17', 3)}
    ${drawRect(-134, -94, 268, 38, IVORY, 6)}${drawRect(-146, -98, 292, 7, '#E2DBCB', 3)}${drawWindows(10, -83)}
    ${drawRect(-156, -58, 312, 36, '#1F7A4D', 5)}${drawWindows(12, -49)}
    ${fillPath('M-190-28H190Q176 4 146 4H-146Q-176 4-190-28Z', '#14523A')}
    ${strokePath('M-186-27H186', IVORY, 3)}${strokePath('M-215 6H120M150 6H220M-120 18H60', '#FFFFFF99', 4)}`;
  return drawDocument(
    700,
    500,
    drawHarbourView(theme, { width: 700, height: 500 }) + translate(350, 440, ferry),
  );
}
