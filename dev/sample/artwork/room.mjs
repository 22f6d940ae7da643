import {
  SCENE_HEIGHT,
  SCENE_WIDTH,
  drawHorizontalPanel,
  drawPolygon,
  drawSidePanel,
  drawUpright,
  projectPath,
} from './perspective.mjs';
import { defineGradient, drawDocument, drawEach, drawRect, drawRepeated, strokePath } from './svg.mjs';

export const ROOM = { halfWidth: 380, height: 400, near: 300, far: 800 };

export const FINISHES = {
  stone: {
    ceiling: '#FBF7EC',
    wall: '#F1E8D4',
    side: '#DCCBA8',
    trim: '#C7B088',
    floor: ['#D8C6A4', '#B49C74'],
  },
  timber: {
    ceiling: '#3A2C24',
    wall: '#7A573C',
    side: '#553C2B',
    trim: '#3B291E',
    floor: ['#6E5A48', '#3A2F27'],
  },
  slate: {
    ceiling: '#EEF2F5',
    wall: '#D9E2EA',
    side: '#AEBFCE',
    trim: '#8EA3B6',
    floor: ['#A9B7C4', '#75879A'],
  },
  concrete: {
    ceiling: '#343A46',
    wall: '#69717E',
    side: '#4F5664',
    trim: '#3D434F',
    floor: ['#5A616D', '#353A44'],
  },
};

const TILE_SIZE = 95;
const LAMP_DEPTHS = [590, 660, 730];

/** Defines the gradients that fittings use, and wraps a scene's drawing in an SVG document. */
export function drawScene(body) {
  const gradients = `${defineGradient('brass', ['#F3DC92', '#C9A84C', '#A98631'])}
    ${defineGradient('steel', ['#9A958C', '#6F695E', '#57524A'])}
    ${defineGradient('glass', ['#A9CDE8', '#DDEBF2', '#F4EAD2'])}`;
  return drawDocument(SCENE_WIDTH, SCENE_HEIGHT, `<defs>${gradients}</defs>${body}`);
}

export function drawFloor(colours) {
  const { halfWidth, near, far } = ROOM;
  const joints = drawRepeated(13, (index) => {
    const x = (index - 6) * TILE_SIZE;
    const z = far - index * TILE_SIZE * 0.45;
    // prettier-ignore
    return projectPath([[x, 0, near], [x, 0, far]]) + projectPath([[-2 * halfWidth, 0, z], [2 * halfWidth, 0, z]]);
  });
  return `${defineGradient('floor', colours)}
    ${drawHorizontalPanel(0, [-2 * halfWidth, 2 * halfWidth], [near, far], 'url(#floor)')}
    ${strokePath(joints, '#FFFFFF22', 1)}`;
}

function drawSideWall(x, finish) {
  const { height, near, far } = ROOM;
  return `${drawSidePanel(x, [0, height], [near, far], finish.side)}
    ${drawRepeated(8, (index) => drawSidePanel(x, [0, height], [590 + index * 28, 596 + index * 28], finish.trim))}
    ${drawSidePanel(x, [0, 12], [near, far], finish.trim)}`;
}

/** Draws an empty hall in one of FINISHES. */
export function drawRoom(finish) {
  const { halfWidth, height, far } = ROOM;
  const backWall = `${drawRect(-halfWidth, -height, 2 * halfWidth, height, finish.wall)}
    ${drawRepeated(7, (index) => drawRect((index - 3) * TILE_SIZE, -height, 1, height, '#0000000F'))}
    ${drawRect(-halfWidth, -height, 2 * halfWidth, 10, '#00000014')}
    ${drawRect(-halfWidth, -12, 2 * halfWidth, 12, finish.trim)}`;
  return `${drawRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT, finish.ceiling)}
    ${drawEach(LAMP_DEPTHS, (z) => drawHorizontalPanel(height, [-230, 230], [z, z + 14], '#FBE9B4'))}
    ${drawFloor(finish.floor)}
    ${drawEach([-halfWidth, halfWidth], (x) => drawSideWall(x, finish))}
    ${drawUpright(0, far, backWall)}`;
}

// prettier-ignore
const ARROW_OUTLINES = {
  ahead: [[-16, 400], [-16, 500], [-48, 500], [0, 640], [48, 500], [16, 500], [16, 400]],
  short: [[-14, 390], [-14, 440], [-40, 440], [0, 520], [40, 440], [14, 440], [14, 390]],
  right: [[-17, 400], [-17, 600], [110, 600], [120, 690], [200, 570], [92, 490], [100, 545], [17, 545], [17, 400]],
};
ARROW_OUTLINES.left = ARROW_OUTLINES.right.map(([x, z]) => [-x, z]);

/** Draws a direction arrow on the floor: 'ahead', 'short', 'left' or 'right'. */
export function drawFloorArrow(shape) {
  const drawAtHeight = (y, fill) =>
    drawPolygon(
      ARROW_OUTLINES[shape].map(([x, z]) => [x, y, z]),
      fill,
    );
  return drawAtHeight(0, '#00000030') + drawAtHeight(3, '#FFFFFF');
}
