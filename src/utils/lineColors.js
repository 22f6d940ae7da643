import Color from 'color';

import { EXTREME_TEXT_COLORS } from '../styles/mapStyles';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the feed's `textColour` if it is readable on the line's `colour`, else white or black. */
export function chooseLineTextColor({ colour, textColour }) {
  const isReadable = (candidate) =>
    candidate && Color(candidate).contrast(Color(colour)) >= MIN_TEXT_CONTRAST;
  return [textColour, EXTREME_TEXT_COLORS.light].find(isReadable) ?? EXTREME_TEXT_COLORS.dark;
}
