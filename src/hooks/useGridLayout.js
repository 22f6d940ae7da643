import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * Divides a wrapping row into as many equal cells as its width and the text size allow.
 * Pass `onLayout` to the row, and `cellWidth` to each cell as its minimum width.
 */
export function useGridLayout(minCellWidth, gap) {
  const { fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(0);
  const columnCount = Math.max(1, Math.floor((gridWidth + gap) / (minCellWidth * fontScale + gap)));
  return {
    cellWidth: Math.max(minCellWidth, Math.floor((gridWidth + gap) / columnCount - gap)),
    onLayout: (event) => setGridWidth(event.nativeEvent.layout.width),
  };
}
