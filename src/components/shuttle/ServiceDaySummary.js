import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { selectContentUpdatedAt } from '../../store/contentSlice';
import { selectNow } from '../../store/deviceSlice';
import { layout } from '../../styles/layout';
import { formatTimestamp, joinDetails } from '../../utils/formatters';
import { toHongKongTime } from '../../utils/hongKongTime';
import { classifyDay, getDayStart, isDeviceOnHongKongTime } from '../../utils/serviceDays';
import AppText from '../AppText';
import Badge from '../Badge';

/** Today's day type, the time zone where it is not the phone's, and the timetable's last change. */
export default function ServiceDaySummary() {
  const { t, localize } = useLocale();
  const dayStart = useSelector((state) => getDayStart(selectNow(state)));
  const isOnHongKongTime = useSelector((state) => isDeviceOnHongKongTime(selectNow(state)));
  const updatedAtText = useSelector((state) =>
    formatTimestamp(toHongKongTime(selectContentUpdatedAt(state, 'shuttle-lines')), selectNow(state), t),
  );
  const { dayType, holiday } = classifyDay(dayStart, useContent('holidays'));
  return (
    <View style={styles.summary}>
      <View style={styles.badges}>
        <Badge
          tone="primary"
          icon="calendar-outline"
          label={joinDetails(t(`shuttle.dayTypes.${dayType}`), localize(holiday?.name))}
        />
        {!isOnHongKongTime && <Badge icon="globe-outline" label={t('shuttle.hongKongTime')} />}
      </View>
      <AppText variant="caption" style={styles.updatedAt}>
        {t('shuttle.lastUpdated', { time: updatedAtText })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { ...layout.wrappingRow, justifyContent: 'space-between' },
  badges: { ...layout.wrappingRow, flexShrink: 1 },
  updatedAt: { flexShrink: 1 },
});
