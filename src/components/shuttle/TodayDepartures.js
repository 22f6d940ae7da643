import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { isSuspended, listDayDepartures } from '../../utils/departures';
import AppText from '../AppText';
import Button from '../Button';
import DepartureGrid from './DepartureGrid';

const VISIBLE_COUNT = 10;
const VISIBLE_PAST_COUNT = 2;

/** The departures of a running line, folded to those around the next one. */
export default function TodayDepartures({ schedule, status, onPressDeparture }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const departures = listDayDepartures(schedule, status.dayStart);
  const firstIndex = Math.max(
    0,
    Math.min(status.pastCount - VISIBLE_PAST_COUNT, departures.length - VISIBLE_COUNT),
  );
  const visibleDepartures = isExpanded
    ? departures
    : departures.slice(firstIndex, firstIndex + VISIBLE_COUNT);
  const hiddenCount = departures.length - visibleDepartures.length;
  const expandLabel =
    hiddenCount === firstIndex
      ? t('shuttle.showEarlier', { count: hiddenCount })
      : t('shuttle.showAll', { departureCount: departures.length });

  function getDepartureState(departure) {
    if (departure < departures[status.pastCount]) {
      return 'past';
    }
    if (isSuspended(schedule, departure)) {
      return 'suspended';
    }
    return departure === status.nextDeparture ? 'next' : 'upcoming';
  }

  return (
    <>
      <DepartureGrid
        departures={visibleDepartures}
        getState={getDepartureState}
        onPressDeparture={onPressDeparture}
      />
      {visibleDepartures.some((departure) => getDepartureState(departure) === 'suspended') && (
        <AppText variant="caption" color="error">
          {t('shuttle.someSuspended')}
        </AppText>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={expandLabel}
          onPress={() => setIsExpanded(true)}
          style={styles.expand}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expand: { alignSelf: 'flex-start', marginVertical: -8 },
});
