// Pictures of the floors where routes end. Each function returns an SVG document.
import {
  drawDiningTable,
  drawPerson,
  drawSign,
  drawTelescope,
  drawTreadmill,
  drawWeightRack,
} from './fittings.mjs';
import { drawHarbourView } from './harbour.mjs';
import { drawReflected, drawUpright } from './perspective.mjs';
import { FINISHES, ROOM, drawRoom, drawScene } from './room.mjs';
import { drawEach, drawRect, drawRepeated } from './svg.mjs';

const WINDOW = { x: -ROOM.halfWidth, y: -390, width: 2 * ROOM.halfWidth, height: 378 };
const PANE_COUNT = 5;

function drawViewingFloor({ sign, theme, finish }, furniture) {
  const drawMullion = (index) =>
    drawRect(WINDOW.x + (index * WINDOW.width) / PANE_COUNT - 3, WINDOW.y, 6, WINDOW.height, '#2C2A28');
  const window = drawHarbourView(theme, WINDOW) + drawRepeated(PANE_COUNT + 1, drawMullion);
  return drawScene(`${drawRoom(finish)}${drawUpright(0, ROOM.far, window)}
    ${furniture}${drawUpright(0, ROOM.far, drawSign(sign, 376))}`);
}

export function drawObservationDeck(sign) {
  return drawViewingFloor(
    { sign, theme: 'day', finish: FINISHES.slate },
    `${drawReflected(150, 740, drawPerson('#B5533C'))}${drawReflected(215, 720, drawPerson('#1D5C9E'))}
    ${drawReflected(-150, 520, drawTelescope())}`,
  );
}

export function drawDiningFloor(sign) {
  return drawViewingFloor(
    { sign, theme: 'night', finish: FINISHES.timber },
    drawUpright(0, 740, drawDiningTable()) +
      drawEach([-190, 190], (x) => drawUpright(x, 560, drawDiningTable())),
  );
}

export function drawGym(sign) {
  return drawViewingFloor(
    { sign, theme: 'day', finish: FINISHES.slate },
    `${drawReflected(-200, 700, drawTreadmill())}${drawReflected(-130, 520, drawTreadmill())}
    ${drawReflected(170, 540, drawWeightRack())}`,
  );
}
