import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { typography } from '../styles/typography';

const SECONDARY_VARIANTS = ['caption', 'label'];

/** `variant` is a key of typography and `color` a key of the palette. */
export default function AppText({ variant = 'body', color, isTabular = false, style, ...textProps }) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'onSurfaceVariant' : 'onSurface';
  return (
    <Text
      // WCAG asks for 200%; past that the largest headings no longer fit one word on a line.
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
