import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HIGHEST_LEVEL } from '../../config/tower';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useLocale } from '../../hooks/useLocale';
import { sizes, spacing } from '../../styles/metrics';
import { formatLevelRange } from '../../utils/formatters';
import { findBandAt, getBandExtent } from '../../utils/towerGeometry';
import AppText from '../AppText';
import Card from '../Card';
import TowerDrawing from '../TowerDrawing';

const WIDE_COLUMNS = { towerWidth: 104, labelLeft: 130 };
const NARROW_COLUMNS = { towerWidth: 48, labelLeft: 60 };
const MIN_HEIGHT = 440;

const getMiddleLevel = ({ levelFrom, levelTo }) => (levelFrom + levelTo) / 2;

/**
 * The tower beside a label for each fact. Free height is shared out in proportion to the levels between
 * labels, which keeps each near its band with no overlap at any text size.
 */
export default function TowerDiagram({ facts, selectedFact, onSelect }) {
  const columns = useIsTextLarge() ? NARROW_COLUMNS : WIDE_COLUMNS;
  const [height, setHeight] = useState(MIN_HEIGHT);
  const [labelBottoms, setLabelBottoms] = useState({});
  const sortedFacts = [...facts].sort((first, second) => getMiddleLevel(second) - getMiddleLevel(first));
  const middleLevels = [HIGHEST_LEVEL, ...sortedFacts.map(getMiddleLevel)];

  function handleTowerPress({ nativeEvent }) {
    const fact = findBandAt(facts, nativeEvent.locationY, height, sizes.touchTarget);
    if (fact) {
      onSelect(fact);
    }
  }

  function recordLabelBottom(id, { y, height: slotHeight }) {
    setLabelBottoms((bottoms) => ({ ...bottoms, [id]: y + slotHeight }));
  }

  return (
    <View style={styles.diagram} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Connectors facts={facts} labelBottoms={labelBottoms} height={height} {...columns} />
      <Pressable aria-hidden tabIndex={-1} testID="tower" onPress={handleTowerPress} style={styles.tower}>
        <TowerDrawing width={columns.towerWidth} height={height} bands={facts} />
      </Pressable>
      {sortedFacts.map((fact, index) => (
        <View
          key={fact.id}
          style={[
            styles.labelSlot,
            { marginLeft: columns.labelLeft, flexGrow: middleLevels[index] - middleLevels[index + 1] },
          ]}
          onLayout={({ nativeEvent }) => recordLabelBottom(fact.id, nativeEvent.layout)}
        >
          <FactLabel fact={fact} isSelected={fact === selectedFact} onPress={() => onSelect(fact)} />
        </View>
      ))}
      <View style={{ flexGrow: middleLevels.at(-1) }} />
    </View>
  );
}

function Connectors({ facts, labelBottoms, height, towerWidth, labelLeft }) {
  return (
    <Svg width={labelLeft} height={height} style={styles.tower} aria-hidden>
      {facts
        .filter((fact) => labelBottoms[fact.id])
        .map((fact) => {
          const bandY = getBandExtent(fact, height).middle;
          const labelY = labelBottoms[fact.id] - sizes.touchTarget / 2;
          const path = `M ${towerWidth / 2} ${bandY} H ${towerWidth} L ${labelLeft} ${labelY}`;
          return <Path key={fact.id} d={path} stroke={fact.colour} strokeWidth={1.5} fill="none" />;
        })}
    </Svg>
  );
}

function FactLabel({ fact, isSelected, onPress }) {
  const { t, localize } = useLocale();
  const { levelFrom, levelTo } = fact;
  return (
    <Card
      isHighlighted={isSelected}
      aria-label={`${localize(fact.use)}, ${formatLevelRange(fact, t)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.label}
    >
      <View style={[styles.swatch, { backgroundColor: fact.colour }]} />
      <View style={styles.labelText}>
        <AppText variant="strong" style={styles.useText}>
          {localize(fact.use)}
        </AppText>
        <AppText variant="caption">{levelFrom === levelTo ? levelFrom : `${levelFrom}–${levelTo}`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: { flexGrow: 1, minHeight: MIN_HEIGHT },
  tower: { position: 'absolute', top: 0, left: 0, pointerEvents: 'box-only' },
  labelSlot: { paddingTop: 6, justifyContent: 'flex-end' },
  label: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  labelText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  useText: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
