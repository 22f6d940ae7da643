import { RefreshControl } from 'react-native';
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
    />
  );
}
