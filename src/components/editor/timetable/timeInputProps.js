/** A numeric keypad has no colon. iOS has this keyboard; Android falls back to its full one. */
export const TIME_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
};
