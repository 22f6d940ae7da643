import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { dayPalette, nightPalette } from './palettes';
import { FONT_FAMILY } from './typography';

/** Overrides every Paper colour role that would otherwise show Material's default purple. */
function createTheme(name, baseTheme, palette) {
  const raised = palette.surfaceRaised;
  return {
    ...baseTheme,
    name,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY } }),
    colors: {
      ...baseTheme.colors,
      ...palette,
      onPrimary: palette.background,
      onPrimaryContainer: palette.primary,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      tertiary: palette.info,
      tertiaryContainer: palette.infoContainer,
      // A toast is dark in both themes: a white one glares at night.
      inverseSurface: nightPalette.surfaceVariant,
      inverseOnSurface: nightPalette.onSurface,
      inversePrimary: nightPalette.primary,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const themes = {
  day: createTheme('day', MD3LightTheme, dayPalette),
  night: createTheme('night', MD3DarkTheme, nightPalette),
};
