// Pictures of the steps at street and lobby level. Each function returns an SVG document.
import {
  drawCar,
  drawLiftDoors,
  drawPerson,
  drawPlant,
  drawSign,
  drawWheelchairSymbol,
} from './fittings.mjs';
import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  drawBox,
  drawHorizontalPanel,
  drawReflected,
  drawUpright,
} from './perspective.mjs';
import { FINISHES, ROOM, drawFloor, drawFloorArrow, drawRoom, drawScene } from './room.mjs';
import {
  GOLD,
  INK,
  IVORY,
  drawCircle,
  drawEach,
  drawRect,
  drawRepeated,
  fillPath,
  scale,
  strokePath,
  translate,
} from './svg.mjs';

const DARK_STONE = { front: '#2C2A28', side: '#45413A', top: '#E8C76B' };
const STEEL = { front: '#6F695E', side: '#9A958C', top: '#2C2A28' };
const GATE_DEPTH = 560;
const UNIFORM = '#27364A';

function drawGlassDoors() {
  const drawLeaf = (x) =>
    `${drawRect(x, -232, 104, 226, '#FBE9B4')}${fillPath(`M${x}-90L${x + 104}-210V-160L${x}-40Z`, '#FFFFFF66')}`;
  return `${drawRect(-118, -244, 236, 244, 'url(#brass)', 3)}${drawEach([-108, 4], drawLeaf)}
    ${strokePath('M-16-150V-80M16-150V-80', '#7A5A0C', 5)}`;
}

export function drawEntrance(sign) {
  const facade = `${drawRect(-520, -560, 1040, 560, 'url(#glass)')}
    ${fillPath('M-520-120L-180-560H-40L-470 0H-520ZM160 0L520-470V-380L230 0Z', '#FFFFFF44')}
    ${drawRepeated(11, (index) => drawRect(index * 104 - 522, -560, 4, 560, '#46698F'))}
    ${drawEach([-460, -360, -250], (y) => drawRect(-520, y, 1040, 4, '#46698F'))}
    ${drawEach([-420, 360], (x) => drawRect(x, -560, 60, 560, '#EDE7D9') + drawRect(x + 48, -560, 12, 560, '#DCCBA8'))}`;
  return drawScene(`${drawRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT, IVORY)}${drawFloor(['#D5D0C4', '#A9A394'])}
    ${drawUpright(0, ROOM.far, facade)}${drawReflected(0, ROOM.far, drawGlassDoors())}
    ${drawHorizontalPanel(268, [-250, 250], [660, ROOM.far], '#45413A')}
    ${drawUpright(0, 660, drawRect(-250, -280, 500, 12, 'url(#brass)') + drawSign(sign, 362))}
    ${drawEach([-215, 215], (x) => drawReflected(x, 720, drawPlant()))}
    ${drawFloorArrow('ahead')}`);
}

/** Draws the security gates. The open lane is a wide one when `isWide` is true. */
export function drawGates(sign, isWide) {
  const laneEdge = isWide ? 78 : 54;
  const drawPedestal = (x) => {
    const isOpen = Math.abs(x) === laneEdge;
    const lamp = drawCircle(0, -78, 7, isOpen ? '#5FE0A0' : '#F28080');
    const barrier = isOpen ? '' : drawRect(x < 0 ? 14 : -86, -112, 72, 78, '#BFDDEEAA', 6);
    return `${drawUpright(x, GATE_DEPTH + 50, barrier)}
      ${drawBox({ x, z: GATE_DEPTH, width: 28, height: 100, depth: 110 }, isOpen ? DARK_STONE : STEEL)}
      ${drawUpright(x, GATE_DEPTH, lamp)}`;
  };
  const pedestals = [200, 100, 0].flatMap((offset) => [-laneEdge - offset, laneEdge + offset]);
  const wheelchairSymbol = isWide ? translate(-205, -320, scale(1.1, drawWheelchairSymbol())) : '';
  return drawScene(`${drawRoom(FINISHES.stone)}
    ${drawEach([-215, 0, 215], (x) => drawUpright(x, ROOM.far, `<g opacity="0.45">${drawLiftDoors(false)}</g>`))}
    ${drawUpright(0, 680, strokePath('M-120-400V-356M120-400V-356', INK, 3) + drawSign(sign) + wheelchairSymbol)}
    ${drawEach(pedestals, drawPedestal)}${drawFloorArrow('ahead')}`);
}

export function drawDesk(sign, finish = FINISHES.stone) {
  const backdrop = `${drawRect(-230, -262, 460, 262, '#553C2B', 4)}
    ${drawRepeated(22, (index) => drawRect(index * 20 - 214, -262, 8, 262, '#8A6446'))}`;
  const deskFront = `${drawRect(-170, -100, 340, 7, GOLD)}${drawRect(-170, -10, 340, 10, INK)}
    ${strokePath('M-140-80L-90-52L-60-58L-10-22M50-84L84-56L140-40', '#DCCBA8', 1.5)}${drawRect(92, -134, 48, 30, INK, 3)}`;
  return drawScene(`${drawRoom(finish)}${drawUpright(0, ROOM.far, backdrop + drawSign(sign))}
    ${drawEach([-60, 50], (x) => drawUpright(x, 700, drawPerson(UNIFORM)))}
    ${drawBox({ x: 0, z: 600, width: 340, height: 104, depth: 60 }, { front: IVORY, side: '#DCCBA8', top: '#EDE7D9' })}
    ${drawUpright(0, 600, deskFront)}
    ${drawEach([-295, 295], (x) => drawReflected(x, 700, drawPlant()))}${drawFloorArrow('short')}`);
}

export function drawValetDesk(sign) {
  const stripe = drawRect(-ROOM.halfWidth, -130, 2 * ROOM.halfWidth, 26, GOLD);
  return drawScene(`${drawRoom(FINISHES.concrete)}${drawUpright(0, ROOM.far, stripe + drawSign(sign))}
    ${drawEach([-330, 130], (x) => drawHorizontalPanel(0, [x, x + 8], [420, ROOM.far], '#E8C76B'))}
    ${drawReflected(-105, 640, drawCar())}${drawUpright(235, 600, drawPerson('#8E2F34'))}
    ${drawBox({ x: 175, z: 510, width: 70, height: 108, depth: 45 }, DARK_STONE)}
    ${drawUpright(175, 510, strokePath('M0-62V-30M0-34H9M0-44H7', GOLD, 4) + drawCircle(0, -72, 12, GOLD) + drawCircle(0, -72, 5, INK))}`);
}

/** Draws a corridor that turns 'left' or 'right'. */
export function drawTurn(sign, direction, finish = FINISHES.stone) {
  const side = direction === 'left' ? -1 : 1;
  const opening = `${drawRect(-92, -252, 184, 252, 'url(#brass)', 3)}${drawRect(-82, -242, 164, 242, '#FBE9B4')}
    ${fillPath('M-82 0L-50-46H50L82 0Z', '#E8C76B')}${drawRect(-50, -210, 100, 164, '#FFF6D8')}`;
  const painting = `${drawRect(-100, -232, 200, 130, INK, 3)}${drawRect(-94, -226, 188, 118, '#1D3557')}
    ${drawCircle(44, -192, 17, '#E8C76B')}${fillPath('M-94-108V-150Q-50-204-10-156T94-150V-108Z', '#46698F')}
    ${drawRect(-90, -48, 180, 14, '#553C2B', 5)}${strokePath('M-72-36V-2M72-36V-2', INK, 6)}`;
  return drawScene(`${drawRoom(finish)}${drawReflected(side * 255, ROOM.far, opening)}
    ${drawUpright(-side * 70, ROOM.far, painting)}${drawUpright(0, ROOM.far, drawSign(sign))}
    ${drawReflected(-side * 290, 720, drawPlant())}${drawFloorArrow(direction)}`);
}
