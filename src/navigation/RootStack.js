import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { layout } from '../styles/layout';
import { editorScreens } from './editorScreens';
import { publicScreens } from './publicScreens';
import RootTabs from './RootTabs';

const Stack = createStackNavigator();

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
    },
  };
}

export default function RootStack({ linking }) {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={linking}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: layout.fill,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={RootTabs} />
        {Object.entries({ ...publicScreens, ...editorScreens }).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
