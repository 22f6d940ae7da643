import { useId } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { ClipPath, G, Path, Rect } from 'react-native-svg';

import { createTowerOutline, getBandExtent, sortBandsForDrawing } from '../utils/towerGeometry';

const FLOOR_LINE_SPACING = 4.5;
const MIN_BAND_HEIGHT = 3;

function createFloorLines(width, height) {
  const lineCount = Math.floor(height / FLOOR_LINE_SPACING);
  return Array.from({ length: lineCount }, (_, index) => `M 0 ${index * FLOOR_LINE_SPACING} h ${width}`).join(
    ' ',
  );
}

/** The tower with `bands` of `{levelFrom, levelTo, colour}`, and a line across `markedLevel` if it is set. */
export default function TowerDrawing({ width, height, bands, markedLevel }) {
  const { colors } = useTheme();
  const clipId = useId().replace(/\W/g, '');
  const marker = markedLevel && getBandExtent({ levelFrom: markedLevel, levelTo: markedLevel }, height);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <ClipPath id={clipId}>
          <Path d={createTowerOutline(width, height)} />
        </ClipPath>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={width} height={height} fill={colors.outlineVariant} />
          {sortBandsForDrawing(bands).map((band, index) => {
            const extent = getBandExtent(band, height);
            return (
              <Rect
                key={index}
                y={extent.top}
                width={width}
                height={Math.max(extent.height, MIN_BAND_HEIGHT)}
                fill={band.colour}
              />
            );
          })}
          <Path d={createFloorLines(width, height)} stroke={colors.background} strokeOpacity={0.28} />
          <Rect x={width / 2} width={width / 2} height={height} fill={colors.onGold} fillOpacity={0.13} />
        </G>
        {marker && <Rect y={marker.middle - 1.5} width={width} height={3} rx={1.5} fill={colors.onSurface} />}
      </Svg>
    </View>
  );
}
