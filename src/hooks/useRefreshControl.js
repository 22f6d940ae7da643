import { RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a themed element for the `refreshControl` prop of a scroll view or list. */
export function useRefreshControl({ isRefreshing, refresh }, topOffset = 0) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      progressViewOffset={topOffset}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, which would hide it once `topOffset` moves it down.
  control: { zIndex: 1 },
});
