import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on the narrowest phones, where one-line labels need smaller type or the room of their icon. */
export function useIsWindowNarrow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
