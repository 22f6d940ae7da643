// One-point perspective in centimetres: x is to the right of the viewer, y is above the floor, z is ahead.
import { drawEach } from './svg.mjs';

export const SCENE_WIDTH = 700;
export const SCENE_HEIGHT = 500;

const HORIZON = 262;
const EYE_HEIGHT = 160;
const FOCAL_LENGTH = 560;

function project([x, y, z]) {
  return [SCENE_WIDTH / 2 + (x * FOCAL_LENGTH) / z, HORIZON - ((y - EYE_HEIGHT) * FOCAL_LENGTH) / z];
}

/** Returns SVG path data through [x, y, z] points. */
export const projectPath = (points) => `M${points.map(project).join('L')}`;

export const drawPolygon = (points, fill) => `<path d="${projectPath(points)}Z" fill="${fill}"/>`;

/** Draws flat artwork facing the viewer, with its origin on the floor at (x, z). Its units are centimetres. */
export function drawUpright(x, z, artwork) {
  return `<g transform="translate(${project([x, 0, z])}) scale(${FOCAL_LENGTH / z})">${artwork}</g>`;
}

/** Draws upright artwork with its reflection in a polished floor. */
export function drawReflected(x, z, artwork) {
  return drawUpright(x, z, `<g transform="scale(1 -0.45)" opacity="0.13">${artwork}</g>${artwork}`);
}

export function drawHorizontalPanel(y, [left, right], [near, far], fill) {
  // prettier-ignore
  return drawPolygon([[left, y, near], [right, y, near], [right, y, far], [left, y, far]], fill);
}

export function drawSidePanel(x, [bottom, top], [near, far], fill) {
  // prettier-ignore
  return drawPolygon([[x, bottom, near], [x, top, near], [x, top, far], [x, bottom, far]], fill);
}

/** Draws the faces of a box that stands on the floor below eye level. */
export function drawBox({ x, z, width, height, depth }, { front, side, top }) {
  const edges = [x - width / 2, x + width / 2];
  return `${drawEach(edges, (edge) => drawSidePanel(edge, [0, height], [z, z + depth], side))}
    ${drawHorizontalPanel(height, edges, [z, z + depth], top)}
    ${drawUpright(x, z, `<rect x="${-width / 2}" y="${-height}" width="${width}" height="${height}" fill="${front}"/>`)}`;
}
