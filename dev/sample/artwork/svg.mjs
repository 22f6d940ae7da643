import { openSync } from 'fontkit';
import { FONT_FILES } from './fonts.mjs';

export const GOLD = '#C9A84C';
export const LIGHT_GOLD = '#E8C76B';
export const INK = '#1C1A17';
export const IVORY = '#FCFAF4';

const FONTS = { en: openSync(FONT_FILES.bold.en), zh: openSync(FONT_FILES.bold.zh) };

export function drawDocument(width, height, body) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;
}

export const drawEach = (items, draw) => items.map(draw).join('');

export const drawRepeated = (count, draw) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const translate = (x, y, body) => `<g transform="translate(${x} ${y})">${body}</g>`;

export const rotate = (degrees, body) => `<g transform="rotate(${degrees})">${body}</g>`;

export const scale = (factor, body) => `<g transform="scale(${factor})">${body}</g>`;

/** Repeats `body` around the origin at equal angles. */
export const drawRadially = (count, body) =>
  drawRepeated(count, (index) => rotate((360 * index) / count, body));

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export const fillPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export function strokePath(path, colour, width) {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Defines a top-to-bottom gradient with evenly spaced colours, for use as `url(#id)`. */
export function defineGradient(id, colours) {
  const stops = drawEach(
    colours,
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops}</linearGradient>`;
}

/** Draws bold text as outlines on the baseline y = 0. It shrinks to fit `maxWidth`. */
export function drawText(text, { size, fill, language = 'en', isCentred = true, maxWidth = Infinity }) {
  const font = FONTS[language];
  const { glyphs, positions, advanceWidth } = font.layout(text);
  const factor = Math.min(size / font.unitsPerEm, maxWidth / advanceWidth);
  let x = isCentred ? -advanceWidth / 2 : 0;
  const outlines = drawEach(glyphs, (glyph, index) => {
    const outline = glyph.path.translate(x, 0).toSVG();
    x += positions[index].xAdvance;
    return outline;
  });
  return `<path transform="scale(${factor} ${-factor})" d="${outlines}" fill="${fill}"/>`;
}

/** Draws a picture into a rectangle, cropped to cover it. `viewBox` selects a part of the picture. */
export function embedPicture(picture, { x = 0, y = 0, width, height, viewBox }) {
  return picture.replace(
    /<svg [^>]*viewBox="([^"]*)">/,
    (_, fullViewBox) =>
      `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="${viewBox ?? fullViewBox}" preserveAspectRatio="xMidYMid slice">`,
  );
}
