// A table seen from above for each restaurant. Each function returns an SVG document.
import {
  GOLD,
  IVORY,
  LIGHT_GOLD,
  defineGradient,
  drawCircle,
  drawDocument,
  drawEach,
  drawEllipse,
  drawRadially,
  drawRect,
  drawRepeated,
  fillPath,
  rotate,
  scale,
  strokePath,
  translate,
} from './svg.mjs';

const WIDTH = 700;
const HEIGHT = 468;
// Keeps the dishes inside the central band that a restaurant's card shows.
const TOP_MARGIN = 24;
const SHADOW = '#00000044';

function drawTable(colours, body) {
  return drawDocument(
    WIDTH,
    HEIGHT,
    `${defineGradient('table', colours)}${drawRect(0, 0, WIDTH, HEIGHT, 'url(#table)')}
    ${drawRepeated(16, (index) => drawRect(0, index * 30 + 14, WIDTH, 1, '#FFFFFF0A'))}
    ${translate(0, TOP_MARGIN, body)}`,
  );
}

function drawDish(radius, rim, well) {
  return (
    drawCircle(6, 9, radius, SHADOW) + drawCircle(0, 0, radius, rim) + drawCircle(0, 0, radius * 0.78, well)
  );
}

function drawChopsticks(colour) {
  const path = 'M-5 130L-12-130M5 130L12-130';
  return `${drawRect(-28, 76, 56, 15, IVORY, 7)}${translate(4, 6, strokePath(path, SHADOW, 7))}${strokePath(path, colour, 7)}`;
}

function drawLeaf(colour) {
  return (
    fillPath('M0 0C-17-12-15-34 0-46C15-34 17-12 0 0Z', colour) + strokePath('M0-3V-36', '#FFFFFF55', 1.5)
  );
}

function drawSteamer(radius, contents) {
  return `${drawDish(radius, '#D9B273', '#D9B273')}${drawCircle(0, 0, radius - 8, '#A67C42')}
    ${drawCircle(0, 0, radius - 13, '#E6C78F')}${drawCircle(0, 0, radius - 22, '#7FA65E')}
    ${drawRadially(12, drawRect(-3, -radius, 6, 13, '#8A6230'))}${contents}`;
}

function drawWineGlass(wine) {
  return drawDish(44, '#FFFFFF55', wine) + strokePath('M-26-12A28 28 0 0 1-8-27', '#FFFFFFAA', 4);
}

export function drawDimSum() {
  const prawnDumpling = `${drawEllipse(2, 6, 42, 29, '#00000018')}${fillPath('M-43 8C-38-40 38-40 43 8C28 36-28 36-43 8Z', '#FFF9F0')}
    ${drawEllipse(0, 9, 27, 15, '#F7BFA3')}${strokePath('M-27-14q5 8 4 17M-14-22q4 10 3 20M0-25V-4M14-22q-4 10-3 20M27-14q-5 8-4 17', '#E3CDB4', 2.5)}`;
  const porkDumpling = `${drawRadially(10, drawCircle(0, -22, 9, '#EDBE3F'))}${drawCircle(0, 0, 22, '#E2A183')}
    ${drawRadially(5, drawCircle(0, -5, 4, '#E5562B'))}`;
  const teacup = drawDish(30, IVORY, '#B9772B') + strokePath('M-14-6A15 15 0 0 1-4-15', '#FFFFFF88', 3);
  return drawTable(
    ['#1C5546', '#0F332B'],
    `${translate(385, 210, drawSteamer(140, drawRadially(4, translate(0, -66, prawnDumpling)) + drawRadially(5, scale(0.5, drawLeaf('#F08A54')))))}
    ${translate(135, 170, drawSteamer(96, drawRadially(3, translate(0, -38, porkDumpling))))}
    ${translate(200, 320, teacup)}${translate(640, 130, teacup)}
    ${translate(645, 275, drawDish(36, IVORY, '#B5321F'))}${translate(570, 215, rotate(5, drawChopsticks(LIGHT_GOLD)))}`,
  );
}

export function drawSushi() {
  const drawNigiri = (colour, index) =>
    translate(
      index * 76 - 152,
      -42,
      rotate(
        14,
        `${drawRect(-22, -46, 50, 102, SHADOW, 22)}${drawRect(-26, -48, 52, 98, IVORY, 22)}${drawRect(-23, -55, 46, 102, colour, 17)}
      ${drawRepeated(4, (line) => strokePath(`M-18 ${line * 21 - 28}q18-3 36-14`, '#FFFFFF77', 3))}
      ${index === 2 ? drawRect(-27, -12, 54, 20, '#16261E', 2) : ''}`,
      ),
    );
  const drawMaki = (index) =>
    translate(
      index * 66 - 160,
      62,
      `${drawDish(28, '#16261E', IVORY)}${drawCircle(-4, -2, 9, '#F08A54')}${drawCircle(7, 5, 6, '#7DB356')}`,
    );
  const board = `${drawRect(-208, -108, 432, 236, SHADOW, 14)}${drawRect(-216, -118, 432, 236, '#DDB884', 14)}
    ${strokePath('M-200-80H200M-200 20q200-14 400 0M-200 100H200', '#C99F66', 2)}
    ${drawEach(['#F08A54', '#C9353F', '#F4CB4B', '#F08A54', '#C9353F'], drawNigiri)}${drawRepeated(4, drawMaki)}
    ${translate(112, 64, drawRadially(5, drawEllipse(0, -11, 12, 16, '#F4B6B0CC')))}${translate(168, 88, drawLeaf('#7DB356'))}`;
  return drawTable(
    ['#283060', '#151936'],
    `${translate(315, 210, rotate(-4, board))}${translate(645, 160, drawDish(42, IVORY, '#3A1D12'))}
    ${translate(648, 275, drawDish(30, '#8FB0BD', '#C5D48A'))}${translate(572, 215, rotate(-4, drawChopsticks('#D1493F')))}`,
  );
}

export function drawPasta() {
  const drawStrands = (radius, index) => {
    const strand = `M${-radius} 0A${radius} ${radius * 0.9} 0 0 1 ${radius * 0.6} ${-radius * 0.62}`;
    return rotate(
      index * 37,
      drawRadially(4, strokePath(strand, '#C9922F', 10) + strokePath(strand, '#F2CF72', 7)),
    );
  };
  const tomato = `${drawCircle(3, 4, 19, SHADOW)}${drawCircle(0, 0, 19, '#DB3F2C')}${scale(0.24, drawRadially(5, drawLeaf('#3F8A4A')))}`;
  const plate = `${drawDish(146, IVORY, '#EFE6D2')}${drawCircle(0, 0, 88, '#D9A441')}${drawEach([94, 82, 70, 58, 46], drawStrands)}
    ${drawRadially(7, drawCircle(0, -24, 19, '#C4361F'))}${drawCircle(0, 0, 26, '#D6452A')}
    ${drawRadially(9, rotate(20, drawRect(40, 20, 9, 4, IVORY, 1)))}${rotate(20, drawRadially(3, scale(0.85, drawLeaf('#3F8A4A'))))}`;
  const fork = `${drawRect(-40, -130, 80, 260, '#EDE7D9', 5)}${drawRect(-30, -130, 3, 260, '#B5383F')}
    ${strokePath('M0 108V-46', GOLD, 9)}${strokePath('M-15-106V-66Q-15-46 0-46T15-66V-106M-5-106V-50M5-106V-50', GOLD, 5)}`;
  return drawTable(
    ['#6B2B2A', '#3F1718'],
    `${translate(340, 210, plate)}${translate(115, 210, rotate(-5, fork))}${translate(565, 140, drawWineGlass('#8E1630'))}
    ${translate(552, 280, tomato)}${translate(598, 258, tomato)}${translate(594, 306, tomato)}
    ${translate(632, 290, rotate(70, drawLeaf('#3F8A4A')))}`,
  );
}

export function drawSteak() {
  const drawSlice = (index) =>
    translate(
      index * 27 + 10,
      index * 3 - 6,
      rotate(
        9,
        drawRect(-15, index * 5 - 66, 30, 128 - index * 10, '#4A2414', 12) +
          drawRect(-9, index * 5 - 59, 19, 114 - index * 10, '#CF6660', 9),
      ),
    );
  const rosemary = `${strokePath('M0 60V-60', '#5B4A2A', 3)}
    ${drawRepeated(9, (index) => strokePath(`M-13 ${index * 13 - 70}L0 ${index * 13 - 56}L13 ${index * 13 - 70}`, '#5C9A62', 4))}`;
  const board = `${drawRect(-192, -112, 400, 244, SHADOW, 40)}${drawRect(-270, -24, 100, 48, '#A9703F', 24)}${drawCircle(-246, 0, 9, '#26221F')}
    ${drawRect(-200, -122, 400, 244, '#A9703F', 40)}${drawRect(-186, -108, 372, 216, '#BC8350', 30)}
    ${fillPath('M-10-76C-70-96-160-78-162-12C-164 54-90 78-28 62Z', '#5E2F19')}
    ${strokePath('M-140-34L-100 48M-112-60L-60 48M-74-68L-34 14M-140 14L-44-56M-108 44L-30-14', '#2E150B', 6)}
    ${rotate(12, drawRect(-98, -6, 32, 26, '#F6DE8D', 5))}${drawRepeated(5, drawSlice)}
    ${translate(158, -6, rotate(6, rosemary))}${drawRepeated(9, (index) => drawCircle(index * 17 - 40, 84 + (index % 3) * 6, 2.5, IVORY))}`;
  return drawTable(
    ['#38322D', '#191614'],
    `${translate(320, 210, rotate(-6, board))}${translate(605, 135, drawWineGlass('#7A1228'))}
    ${translate(612, 275, drawDish(56, IVORY, '#EFE6D2') + drawRadially(5, drawEllipse(0, -24, 13, 17, '#DDA23F') + drawCircle(2, -26, 2.5, '#3F8A4A')))}`,
  );
}
