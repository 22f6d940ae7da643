/** The colours that the console offers for a band of the level diagram, by name. */
export const BAND_COLOURS = {
  blue: '#5B93CC',
  teal: '#3AA6A6',
  green: '#2FA866',
  gold: '#E8C76B',
  orange: '#E8934A',
  red: '#E0593F',
  pink: '#D9739F',
  purple: '#8E6BBF',
  stone: '#A59E8C',
  slate: '#6B7689',
};
