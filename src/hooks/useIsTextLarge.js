import { useWindowDimensions } from 'react-native';

/** The window width, divided by the font scale, below which a row cannot hold both an icon and long words. */
const MIN_SCALED_WIDTH = 260;

/** True when the text is so large for this screen that layouts must give it the decoration's space. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > 1 && width / fontScale < MIN_SCALED_WIDTH;
}
