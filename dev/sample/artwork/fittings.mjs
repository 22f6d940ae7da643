// Flat artwork in centimetres, with the origin at the middle of its base. Negative y is up.
import {
  GOLD,
  INK,
  IVORY,
  LIGHT_GOLD,
  drawCircle,
  drawEach,
  drawEllipse,
  drawRect,
  drawRepeated,
  drawText,
  fillPath,
  rotate,
  strokePath,
  translate,
} from './svg.mjs';

const SIGN_WIDTH = 330;
const SIGN_HEIGHT = 76;

/** Draws a bilingual sign with a short `badge` on its left. `top` is its height above the floor. */
export function drawSign({ badge, en, zh }, top = 358) {
  const label = { isCentred: false, maxWidth: SIGN_WIDTH - 96 };
  return translate(
    -SIGN_WIDTH / 2,
    -top,
    `${drawRect(0, 5, SIGN_WIDTH, SIGN_HEIGHT, '#00000022', 12)}
    ${drawRect(0, 0, SIGN_WIDTH, SIGN_HEIGHT, INK, 12)}
    ${drawRect(11, 11, 54, 54, 'url(#brass)', 9)}
    ${translate(38, 50, drawText(badge, { size: 34, fill: INK, maxWidth: 46 }))}
    ${translate(80, 34, drawText(zh, { ...label, size: 24, fill: IVORY, language: 'zh' }))}
    ${translate(80, 61, drawText(en, { ...label, size: 22, fill: LIGHT_GOLD }))}`,
  );
}

export function drawLiftDoors(isHighlighted) {
  return `${drawRect(-70, -236, 140, 236, isHighlighted ? '#7A5A0C' : '#45413A', 3)}
    ${drawRect(-61, -227, 122, 227, isHighlighted ? 'url(#brass)' : 'url(#steel)')}
    ${fillPath('M-61-120L20-227H50L-61-80Z', '#FFFFFF1F')}
    ${drawRect(-1, -227, 2, 227, '#00000066')}
    ${drawRect(-20, -262, 40, 18, INK, 5)}
    ${fillPath('M-7-248L0-258L7-248Z', isHighlighted ? '#5FE0A0' : '#665F54')}
    ${drawRect(80, -132, 14, 34, INK, 4)}
    ${drawCircle(87, -122, 3.5, LIGHT_GOLD)}${drawCircle(87, -108, 3.5, '#877F70')}`;
}

export function drawWheelchairSymbol() {
  return `${drawRect(-30, -30, 60, 60, '#1D5C9E', 10)}
    ${drawCircle(-5, -18, 5, IVORY)}
    ${strokePath('M-5-10V5H9L14 18H19M-5-3H7M-11-2A13 13 0 1 0 7 14', IVORY, 4)}`;
}

export function drawPlant() {
  const drawLeaf = (degrees, index) =>
    rotate(degrees, fillPath('M0 0C-20-45-16-90 0-122C16-90 20-45 0 0Z', index % 2 ? '#2F7D55' : '#1F5E40'));
  return `${drawEllipse(0, 0, 34, 6, '#00000026')}
    ${translate(0, -50, drawEach([-42, 42, 24, -24, -8, 9], drawLeaf))}
    ${fillPath('M-28-62H28L21 0H-21Z', '#2C2A28')}${drawRect(-29, -64, 58, 6, GOLD, 2)}`;
}

export function drawPerson(jacket) {
  return `${drawEllipse(0, 0, 26, 5, '#00000026')}
    ${strokePath('M-8-84L-9-5M8-84L9-5', '#2A2C36', 14)}
    ${strokePath('M-21-134L-26-88M21-134L26-88', jacket, 10)}
    ${drawRect(-21, -144, 42, 68, jacket, 11)}
    ${fillPath('M-8-144H8L0-120Z', IVORY)}
    ${drawCircle(0, -159, 12.5, '#E3B78F')}
    ${fillPath('M-13-158A13 14 0 1 1 13-158Q6-168-13-158Z', INK)}`;
}

export function drawCar() {
  const drawWheel = (x) =>
    `${drawCircle(x, -33, 34, '#14151A')}${drawCircle(x, -33, 20, '#B8B6C0')}${drawCircle(x, -33, 6, '#57524A')}`;
  return `${drawEllipse(0, 0, 235, 12, '#00000055')}
    ${fillPath('M-222-34V-72Q-220-90-168-95L-108-136Q-94-144-60-144H20Q46-144 62-134L118-96Q208-88 222-66V-34Q222-26 210-26H-210Q-222-26-222-34Z', '#F0EFE8')}
    ${fillPath('M-142-97L-100-128Q-90-134-30-134V-97ZM-20-134H18Q40-134 52-126L94-97H-20Z', '#27364A')}
    ${strokePath('M-25-92V-38M-92-82h18M4-82h18M-208-46H208', '#B8B6C0', 3)}
    ${drawRect(194, -74, 26, 10, LIGHT_GOLD, 5)}${drawRect(-222, -76, 20, 10, '#D1493F', 3)}
    ${drawEach([-136, 136], drawWheel)}`;
}

export function drawTelescope() {
  return `${drawEllipse(0, -2, 30, 7, INK)}${drawRect(-5, -118, 10, 116, '#45413A')}
    ${translate(0, -128, rotate(-14, `${fillPath('M-42-9L44-16V16L-42 9Z', 'url(#brass)')}${drawRect(42, -19, 10, 38, INK, 3)}${drawRect(-54, -6, 14, 12, INK, 3)}`))}
    ${drawCircle(0, -122, 9, INK)}`;
}

export function drawDiningTable() {
  const drawChair = (side) =>
    `${strokePath(`M${side * 92} 0L${side * 96}-92M${side * 60} 0V-44`, '#2A1D15', 6)}${strokePath(`M${side * 58}-46H${side * 90}L${side * 94}-90`, '#1F5E50', 11)}`;
  const drawGlass = (x) =>
    `${fillPath(`M${x - 5}-100h10q1 13-5 14q-6-1-5-14Z`, '#B5383F')}${strokePath(`M${x}-86v9`, IVORY, 1.5)}`;
  return `${drawEllipse(0, 0, 100, 8, '#00000033')}${drawEach([-1, 1], drawChair)}
    ${drawRect(-5, -40, 10, 40, INK)}${fillPath('M-54-76H54L59-30H-59Z', IVORY)}
    ${strokePath('M-30-70L-33-32M30-70L33-32M0-70V-32', '#E2DBCB', 2)}${drawEach([-26, 26], drawGlass)}
    ${strokePath('M0-400V-236', GOLD, 1.5)}${drawCircle(0, -216, 40, '#FBE9B422')}
    ${drawCircle(0, -214, 9, '#FFF6D8')}${fillPath('M-28-214A28 26 0 0 1 28-214Z', 'url(#brass)')}`;
}

export function drawTreadmill() {
  return `${drawEllipse(0, 0, 96, 7, '#00000026')}${drawRect(-88, -22, 176, 18, '#2A2C36', 9)}
    ${strokePath('M70-20L52-128M56-104H0', '#45413A', 8)}${strokePath('M-76-13H76', '#34C97E', 3)}
    ${translate(54, -136, rotate(-30, drawRect(-22, -7, 44, 14, INK, 4)))}`;
}

export function drawWeightRack() {
  const drawDumbbell = (index) =>
    translate(
      (index % 3) * 44 - 44,
      index < 3 ? -88 : -44,
      `${strokePath('M-12 0H12', '#B8B6C0', 4)}${strokePath('M-13-7V7M13-7V7', INK, 8)}`,
    );
  return strokePath('M-72 0V-76H72V0M-72-32H72', GOLD, 5) + drawRepeated(6, drawDumbbell);
}
