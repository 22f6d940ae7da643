import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { themes } from './themes';

/** Builds a style sheet for each theme once, and returns a hook that gives the active theme's. */
export function createThemedStyles(createStyles) {
  const styleSheets = {
    day: StyleSheet.create(createStyles(themes.day.colors)),
    night: StyleSheet.create(createStyles(themes.night.colors)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
