import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useLocale } from '../hooks/useLocale';
import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, sizes, spacing } from '../styles/metrics';
import Card from './Card';

const PULSE_DURATION_MS = 900;

/** Pulsing cards that stand for content still loading. */
export default function Skeleton({ cardCount = 4, cardHeight = 92 }) {
  const { t } = useLocale();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={{ height: cardHeight }}>
          <Animated.View style={[styles.row, { opacity }]}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.gap },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceVariant,
  },
  lines: { flex: 1, gap: 10 },
  line: { width: '75%', height: 12, borderRadius: 6, backgroundColor: colors.surfaceVariant },
  shortLine: { width: '45%' },
}));
