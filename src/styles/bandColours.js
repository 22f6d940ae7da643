/** The colours that the console offers for a band of the level diagram, by name. */
export const BAND_COLOURS = {
  blue: '#5B93C9',
  teal: '#3AA6A6',
  green: '#2FA66A',
  gold: '#E8C76B',
  orange: '#E8934A',
  red: '#D95D43',
  pink: '#D9739F',
  purple: '#8E6BBF',
  stone: '#A39B8B',
  slate: '#6B7689',
};
