// Fonts come from npm, so the artwork is the same whichever fonts the machine has.
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const FONT_FILES = {
  regular: {
    en: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    zh: resolve('@expo-google-fonts/noto-sans-hk/400Regular/NotoSansHK_400Regular.ttf'),
  },
  bold: {
    en: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
    zh: resolve('@expo-google-fonts/noto-sans-hk/700Bold/NotoSansHK_700Bold.ttf'),
  },
};
