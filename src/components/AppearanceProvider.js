import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { useServices } from '../hooks/useServices';
import { selectThemeName } from '../store/settingsSlice';
import { themes } from '../styles/themes';

/** Applies the active theme to the app's views, the status bar and the system's own controls. */
export default function AppearanceProvider({ children }) {
  const { systemUi } = useServices();
  const theme = themes[useSelector(selectThemeName)];

  useEffect(() => {
    systemUi.applyTheme({ isDark: theme.dark, backgroundColor: theme.colors.background });
  }, [systemUi, theme]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
