import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HomeHero from '../components/home/HomeHero';
import HomeTiles from '../components/home/HomeTiles';
import ActiveNotices from '../components/notices/ActiveNotices';
import OfflineBar from '../components/OfflineBar';
import NextShuttleCard from '../components/shuttle/NextShuttleCard';
import { useContentRefresh } from '../hooks/useContentRefresh';
import { useLocale } from '../hooks/useLocale';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useToast } from '../hooks/useToast';
import { createThemedStyles } from '../styles/createThemedStyles';
import { layout } from '../styles/layout';
import { spacing } from '../styles/metrics';

const CONTENT_TYPES = ['building', 'shuttle-lines', 'holidays', 'notices'];
const SCROLL_THROTTLE_MS = 16;

export default function HomeScreen({ navigation, route }) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const refreshControl = useRefreshControl(useContentRefresh(), insets.top);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasInvalidLink = route.params?.hasInvalidLink === true;

  useEffect(() => {
    if (hasInvalidLink) {
      showToast({ message: t('common.invalidLink') });
      navigation.setParams({ hasInvalidLink: undefined });
    }
  }, [hasInvalidLink, navigation, showToast, t]);

  return (
    <View style={styles.screen}>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.gap)}
      >
        <HomeHero />
        <View style={[layout.body, layout.column]}>
          <NextShuttleCard />
          <ActiveNotices />
          <HomeTiles />
        </View>
      </ScrollView>
      {isScrolled && (
        <View testID="status-bar-backdrop" style={[styles.statusBarBackdrop, { height: insets.top }]} />
      )}
      <OfflineBar contentTypes={CONTENT_TYPES} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.background },
}));
