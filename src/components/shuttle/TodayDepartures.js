import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { isSuspended, listDayDepartures } from '../../utils/departures';
import AppText from '../AppText';
import Button from '../Button';
import DepartureGrid from './DepartureGrid';

const MIN_VISIBLE_COUNT = 10;
const VISIBLE_PAST_COUNT = 2;

/** The departures of a running line, with most of those that have left folded away. */
export default function TodayDepartures({ schedule, status, onPressDeparture }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const departures = listDayDepartures(schedule, status.dayStart);
  const foldableCount = Math.min(
    status.pastCount - VISIBLE_PAST_COUNT,
    departures.length - MIN_VISIBLE_COUNT,
  );
  const hiddenCount = isExpanded ? 0 : Math.max(0, foldableCount);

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
        departures={departures.slice(hiddenCount)}
        getState={getDepartureState}
        onPressDeparture={onPressDeparture}
      />
      {departures.some((departure) => getDepartureState(departure) === 'suspended') && (
        <AppText variant="caption" color="error">
          {t('shuttle.someSuspended')}
        </AppText>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('shuttle.showEarlier', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
          style={styles.showEarlier}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  showEarlier: { alignSelf: 'flex-start', marginVertical: -8 },
});
