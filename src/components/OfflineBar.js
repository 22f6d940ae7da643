import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContentRefresh } from '../hooks/useContentRefresh';
import { useLocale } from '../hooks/useLocale';
import { selectIsContentOffline, selectOldestFetchTime } from '../store/contentSlice';
import { selectNow } from '../store/deviceSlice';
import { createThemedStyles } from '../styles/createThemedStyles';
import { spacing } from '../styles/metrics';
import { formatTimestamp } from '../utils/formatters';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** Shows while the phone is offline or the last request for one of `contentTypes` failed. */
export default function OfflineBar({ contentTypes, style }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { isRefreshing, refresh } = useContentRefresh();
  const message = useSelector((state) => {
    if (!selectIsContentOffline(state, contentTypes)) {
      return null;
    }
    const fetchedAt = selectOldestFetchTime(state, contentTypes);
    return fetchedAt === null
      ? t('common.noConnection')
      : t('common.offlineSince', { time: formatTimestamp(fetchedAt, selectNow(state), t) });
  });
  useAnnouncement(message && t('common.noConnection'));

  if (!message) {
    return null;
  }
  return (
    <View style={[styles.bar, style]}>
      <Icon name="cloud-offline-outline" size={17} color="onSurfaceVariant" />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      <Button variant="text" label={t('common.retry')} isBusy={isRefreshing} onPress={refresh} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surfaceVariant,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
  },
  message: { flex: 1, paddingVertical: 4 },
}));
