import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import { useLocale } from '../hooks/useLocale';
import HomeScreen from '../screens/HomeScreen';
import SavedScreen from '../screens/SavedScreen';
import SearchScreen from '../screens/SearchScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { typography } from '../styles/typography';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'home', titleKey: 'home.title' },
  { name: 'Search', component: SearchScreen, icon: 'search', titleKey: 'search.title' },
  { name: 'Saved', component: SavedScreen, icon: 'bookmark', titleKey: 'saved.title' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings', titleKey: 'settings.title' },
];

const Tabs = createBottomTabNavigator();

export default function RootTabs() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.badge, fontWeight: '500' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, component, icon, titleKey }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'onSurfaceSubtle'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
