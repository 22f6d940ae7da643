import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '../../src/styles/typography';

const FONT_FILES = {
  400: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  500: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  600: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  700: require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  800: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
};

/** Registers the fonts that a phone build embeds, and hides the browser's own input outline. */
export function installPreviewStyles() {
  const fontFaces = Object.entries(FONT_FILES).map(
    ([weight, file]) =>
      `@font-face { font-family: ${FONT_FAMILY}; font-weight: ${weight}; src: url("${Asset.fromModule(file).uri}"); }`,
  );
  const style = document.createElement('style');
  style.textContent = [...fontFaces, 'input:focus, textarea:focus { outline: none; }'].join('\n');
  document.head.append(style);
  // Selects Hong Kong glyph forms in the browser's fallback font.
  document.documentElement.lang = 'zh-HK';
}
