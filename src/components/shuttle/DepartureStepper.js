import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { formatDepartureDay, formatDepartureTime } from '../../utils/departureText';
import { joinDetails } from '../../utils/formatters';
import { isDeviceOnHongKongTime } from '../../utils/serviceDays';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';

/** Steps through `departures`, of which `value` is one. */
export default function DepartureStepper({ lineName, departures, value, now, onChange }) {
  const { t } = useLocale();
  const index = departures.indexOf(value);
  const time = formatDepartureTime(value);
  const day = joinDetails(
    formatDepartureDay(value, now, t),
    !isDeviceOnHongKongTime(now) && t('shuttle.hongKongTime'),
  );
  useAnnouncement(`${day} ${time}`);

  return (
    <Card isHighlighted style={styles.card}>
      <AppText variant="subtitle" style={styles.centered}>
        {lineName}
      </AppText>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('shuttle.reminder.earlier')}
          disabled={index === 0}
          onPress={() => onChange(departures[index - 1])}
        />
        <AppText variant="display" color="primary" isTabular maxFontSizeMultiplier={1.3}>
          {time}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('shuttle.reminder.later')}
          disabled={index === departures.length - 1}
          onPress={() => onChange(departures[index + 1])}
        />
      </View>
      <AppText variant="caption" style={styles.centered}>
        {day}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.gap },
  row: { ...layout.row, gap: 0, justifyContent: 'space-between' },
  centered: { textAlign: 'center' },
});
