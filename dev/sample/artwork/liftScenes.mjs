// Pictures of the steps that change level. Each function returns an SVG document.
import { drawLiftDoors, drawPlant, drawSign, drawWheelchairSymbol } from './fittings.mjs';
import { drawPolygon, drawReflected, drawUpright, projectPath } from './perspective.mjs';
import { FINISHES, ROOM, drawFloorArrow, drawRoom, drawScene } from './room.mjs';
import {
  INK,
  IVORY,
  LIGHT_GOLD,
  drawCircle,
  drawEach,
  drawRect,
  drawRepeated,
  drawText,
  fillPath,
  scale,
  strokePath,
  translate,
} from './svg.mjs';

const ESCALATOR = { halfWidth: 55, near: 540, far: 800, rise: 210, stepCount: 13, railHeight: 85 };

export function drawLiftBank(sign, finish = FINISHES.stone) {
  return drawScene(`${drawRoom(finish)}
    ${drawEach([-215, 0, 215], (x) => drawReflected(x, ROOM.far, drawLiftDoors(x === 0)))}
    ${drawUpright(0, ROOM.far, drawSign(sign))}
    ${drawFloorArrow('ahead')}`);
}

export function drawAccessibleLift(sign) {
  return drawScene(`${drawRoom(FINISHES.stone)}
    ${drawReflected(0, ROOM.far, drawLiftDoors(true))}
    ${drawUpright(0, ROOM.far, drawSign(sign) + translate(-150, -165, scale(1.6, drawWheelchairSymbol())))}
    ${drawEach([-300, 300], (x) => drawReflected(x, 720, drawPlant()))}
    ${drawFloorArrow('ahead')}`);
}

function drawEscalatorFlight(x, isHighlighted) {
  const { halfWidth, near, far, rise, stepCount, railHeight } = ESCALATOR;
  const steps = drawRepeated(stepCount, (index) => {
    const fraction = 1 - index / stepCount;
    const step = `${drawRect(-halfWidth, -rise * fraction, 2 * halfWidth, rise / stepCount + 5, 'url(#steel)')}
      ${drawRect(-halfWidth, -rise * fraction, 2 * halfWidth, 2.5, isHighlighted ? LIGHT_GOLD : '#B8B6C0')}`;
    return drawUpright(x, near + (far - near) * fraction, step);
  });
  const drawBalustrade = (edge) => {
    // prettier-ignore
    const rail = [[edge, 0, near - 20], [edge, railHeight, near - 20], [edge, railHeight, near + 10], [edge, rise + railHeight - 25, far]];
    // prettier-ignore
    const skirt = [[edge, 0, near], [edge, rise, far]];
    return `${drawPolygon([...rail, [edge, rise, far]], '#BFDDEE99')}
      ${strokePath(projectPath(skirt), isHighlighted ? '#C9A84C' : '#877F70', 9)}
      ${strokePath(projectPath(rail), INK, 6)}`;
  };
  return steps + drawEach([x - halfWidth, x + halfWidth], drawBalustrade);
}

export function drawEscalator(sign) {
  const { halfWidth, far } = ROOM;
  const { rise } = ESCALATOR;
  const upperFloor = `${drawRect(-halfWidth, -rise, 2 * halfWidth, rise, '#0000001A')}
    ${drawRect(-halfWidth, -rise - 58, 2 * halfWidth, 58, '#BFDDEE66')}
    ${drawRect(-halfWidth, -rise - 60, 2 * halfWidth, 4, '#C9A84C')}
    ${drawRect(-halfWidth, -rise, 2 * halfWidth, 26, IVORY)}`;
  return drawScene(`${drawRoom(FINISHES.stone)}
    ${drawUpright(0, far, upperFloor + drawSign(sign, 372))}
    ${drawEach([-140, 140, 0], (x) => drawEscalatorFlight(x, x === 0))}
    ${drawEach([-300, 300], (x) => drawReflected(x, 640, drawPlant()))}
    ${drawFloorArrow('short')}`);
}

function drawButtonPanel(levels, selectedLevel) {
  const drawButton = (level, index) => {
    const isSelected = level === selectedLevel;
    const label = drawText(String(level), { size: 19, fill: isSelected ? INK : IVORY });
    const button = `${isSelected ? drawCircle(0, 0, 33, '#E8C76B44') : ''}
      ${drawCircle(0, 0, 25, isSelected ? 'url(#brass)' : '#45413A')}${translate(0, 7, label)}`;
    return translate(index % 2 ? 34 : -34, 180 - Math.floor(index / 2) * 66, button);
  };
  return drawRect(-78, 0, 156, 230, INK, 16) + drawEach(levels, drawButton);
}

/** Draws the inside of a lift. `levels` are its six buttons, from the lowest. */
export function drawLiftCar({ display, levels, selectedLevel }) {
  const { wall, side, trim } = FINISHES.timber;
  const arrow = selectedLevel === levels[0] ? 'M-88 22H-60L-74 46Z' : 'M-88 46H-60L-74 22Z';
  const indicator = `${drawRect(-112, 0, 224, 68, INK, 12)}${fillPath(arrow, '#5FE0A0')}
    ${translate(22, 49, drawText(display, { size: 42, fill: LIGHT_GOLD, maxWidth: 140 }))}`;
  return drawScene(`${drawRect(0, 0, 700, 500, wall)}
    ${drawRepeated(24, (index) => drawRect(index * 30, 0, 2, 500, '#00000018'))}
    ${fillPath('M0 0H700L650 34H50Z', '#FBE9B4')}${fillPath('M0 0L50 34V500H0ZM700 0L650 34V500H700Z', side)}
    ${drawRect(108, 138, 324, 362, trim, 4)}${drawRect(120, 150, 300, 350, 'url(#brass)')}
    ${fillPath('M120 380L320 150H390L120 460Z', '#FFFFFF24')}${drawRect(268, 150, 4, 350, '#7A5A0C')}
    ${strokePath('M0 440L46 400M700 440L654 400', LIGHT_GOLD, 9)}
    ${translate(270, 54, indicator)}${translate(540, 170, drawButtonPanel(levels, selectedLevel))}`);
}
