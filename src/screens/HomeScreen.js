import { useEffect } from 'react';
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

const CONTENT_TYPES = ['building', 'shuttle-lines', 'holidays', 'notices'];

export default function HomeScreen({ navigation, route }) {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const refreshControl = useRefreshControl(useContentRefresh(), insets.top);
  const hasInvalidLink = route.params?.hasInvalidLink === true;

  useEffect(() => {
    if (hasInvalidLink) {
      showToast({ message: t('common.invalidLink') });
      navigation.setParams({ hasInvalidLink: undefined });
    }
  }, [hasInvalidLink, navigation, showToast, t]);

  return (
    <View style={styles.screen}>
      <ScrollView refreshControl={refreshControl}>
        <HomeHero />
        <View style={[layout.body, layout.column]}>
          <NextShuttleCard />
          <ActiveNotices />
          <HomeTiles />
        </View>
      </ScrollView>
      <OfflineBar contentTypes={CONTENT_TYPES} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
