import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { selectNow } from '../../store/deviceSlice';
import { layout } from '../../styles/layout';
import { truncateToMinute } from '../../utils/departures';
import { formatDepartureTime } from '../../utils/departureText';
import { formatMinutes } from '../../utils/formatters';
import { MINUTE_MS } from '../../utils/serviceDays';
import AppText from '../AppText';
import Badge from '../Badge';

/** The only part of a line that renders on every clock tick. */
function Countdown({ departure }) {
  const { t } = useLocale();
  const minuteCount = (departure - truncateToMinute(useSelector(selectNow))) / MINUTE_MS;
  const formatCountdown = (width) =>
    minuteCount <= 0
      ? t('shuttle.leavingNow')
      : t('shuttle.countdown', { duration: formatMinutes(minuteCount, t, width) });
  return <Badge tone="success" label={formatCountdown('short')} spokenLabel={formatCountdown('spoken')} />;
}

export default function NextDeparture({ departure }) {
  return (
    <View style={layout.wrappingRow}>
      <AppText variant="display" color="primary" isTabular>
        {formatDepartureTime(departure)}
      </AppText>
      <Countdown departure={departure} />
    </View>
  );
}
