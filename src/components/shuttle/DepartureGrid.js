import { memo } from 'react';
import { View } from 'react-native';

import { useGridLayout } from '../../hooks/useGridLayout';
import { useLocale } from '../../hooks/useLocale';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes } from '../../styles/metrics';
import { formatDepartureTime } from '../../utils/departureText';
import AppText from '../AppText';
import GoldFill from '../GoldFill';
import Touchable from '../Touchable';

const CELL_GAP = 6;
const MIN_CELL_WIDTH = 55;

const TEXT_COLORS = {
  past: 'onSurfaceSubtle',
  suspended: 'onSurfaceSubtle',
  next: 'onGold',
  upcoming: 'onSurface',
};

// `t` is a prop because useLocale would add a store subscription for each of hundreds of cells.
const DepartureCell = memo(function DepartureCell({ departure, state, minWidth, onPress, t }) {
  const styles = useStyles();
  const time = formatDepartureTime(departure);
  const isOperating = state === 'next' || state === 'upcoming';
  const handlePress = onPress && isOperating ? () => onPress(departure) : undefined;
  const Container = handlePress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={t(`shuttle.departure.${state}`, { time })}
      onPress={handlePress}
      style={[styles.cell, isOperating && styles.operating, { minWidth }]}
    >
      {state === 'next' && <GoldFill borderRadius={radii.tile} />}
      <AppText
        variant={isOperating ? 'strong' : 'body'}
        color={TEXT_COLORS[state]}
        isTabular
        style={state === 'suspended' && styles.suspended}
      >
        {time}
      </AppText>
    </Container>
  );
});

/**
 * Times in as many equal columns as the width and the text size allow.
 * `getState(departure)` returns `past`, `suspended`, `next` or `upcoming`.
 */
export default function DepartureGrid({ departures, getState, onPressDeparture }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { cellWidth, onLayout } = useGridLayout(MIN_CELL_WIDTH, CELL_GAP);
  return (
    <View style={styles.grid} onLayout={onLayout}>
      {departures.map((departure) => (
        <DepartureCell
          key={departure}
          departure={departure}
          state={getState(departure)}
          minWidth={cellWidth}
          onPress={onPressDeparture}
          t={t}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
  cell: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 4,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  operating: { backgroundColor: colors.surfaceVariant },
  suspended: { textDecorationLine: 'line-through' },
}));
