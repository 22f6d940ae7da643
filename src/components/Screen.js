import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../styles/createThemedStyles';
import { spacing } from '../styles/metrics';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of a screen: safe areas, header, keyboard avoidance and a `footer` row for the main action.
 * `children` fill the rest; use ScrollBody or a list there.
 */
export default function Screen({ title, actions, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ScreenHeader title={title} actions={actions} />
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
  },
}));
