import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Holds the splash screen until the stored theme is known, so that the wrong theme never flashes. */
export function createSystemUi() {
  SplashScreen.preventAutoHideAsync();
  return {
    /** Makes keyboards, pickers and the root view follow the app's theme, then reveals the app. */
    applyTheme({ isDark, backgroundColor }) {
      Appearance.setColorScheme(isDark ? 'dark' : 'light');
      SystemUI.setBackgroundColorAsync(backgroundColor);
      SplashScreen.hide();
    },
  };
}
