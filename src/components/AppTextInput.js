import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILY } from '../styles/typography';

/** A bare input in the theme's font and colours. */
export default function AppTextInput({ style, ...inputProps }) {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.onSurfaceSubtle}
      selectionColor={colors.gold}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, fontFamily: FONT_FAMILY, fontSize: 16, fontWeight: '500' },
});
