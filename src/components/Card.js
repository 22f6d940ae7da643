import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createThemedStyles } from '../styles/createThemedStyles';
import { radii, spacing } from '../styles/metrics';
import Touchable from './Touchable';

/** A gradient card; a button when `onPress` is set. `isFlush` removes the padding and clips the content. */
export default function Card({ isHighlighted = false, isFlush = false, style, children, ...containerProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isHighlighted && styles.highlighted, isFlush && styles.flush, style]}
      {...containerProps}
    >
      <LinearGradient
        colors={[isHighlighted ? colors.primaryContainer : colors.surfaceRaised, colors.surface]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  highlighted: { borderColor: colors.primaryOutline },
  flush: { padding: 0, overflow: 'hidden' },
  gradient: { borderRadius: radii.card - 1 },
}));
