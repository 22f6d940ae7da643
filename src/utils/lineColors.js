import Color from 'color';

import { LINE_TEXT_COLORS } from '../styles/mapStyles';

const MIN_TEXT_CONTRAST = 4.5;
const DARKEN_STEP = 0.04;

/**
 * Returns `{background, text}` for a badge in a line's `colour`, with a contrast of 4.5 or more.
 * A strong mid tone is darkened under white text: black on red meets the ratio, but is hard to read.
 */
export function chooseLineColors(colour) {
  let background = Color(colour);
  if (background.isLight()) {
    return { background: colour, text: LINE_TEXT_COLORS.dark };
  }
  while (background.contrast(Color(LINE_TEXT_COLORS.light)) < MIN_TEXT_CONTRAST) {
    background = Color(background.darken(DARKEN_STEP).hex());
  }
  return { background: background.hex(), text: LINE_TEXT_COLORS.light };
}
