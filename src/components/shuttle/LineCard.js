import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { useContent } from '../../hooks/useContent';
import { useLocale } from '../../hooks/useLocale';
import { selectNow } from '../../store/deviceSlice';
import { layout } from '../../styles/layout';
import { getLineStatus } from '../../utils/lineStatus';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import IconButton from '../IconButton';
import InactiveLine from './InactiveLine';
import LineReminders from './LineReminders';
import NextDeparture from './NextDeparture';
import PinButton from './PinButton';
import ReminderSheet from './ReminderSheet';
import TimetableSheet from './TimetableSheet';
import TodayDepartures from './TodayDepartures';

const LineActions = memo(function LineActions({ line, isPinnable, onOpenTimetable }) {
  const { t, localize } = useLocale();
  return (
    <View>
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="calendar-outline"
          label={t('shuttle.fullTimetable')}
          aria-label={t('shuttle.fullTimetableOf', { line: localize(line.name) })}
          onPress={onOpenTimetable}
        />
        {isPinnable && <PinButton line={line} />}
      </View>
    </View>
  );
});

export default function LineCard({ line, isPinnable }) {
  const { t, localize } = useLocale();
  const schedule = { line, holidays: useContent('holidays'), notices: useContent('notices') };
  const status = useSelector((state) => getLineStatus(schedule, selectNow(state)), shallowEqual);
  const [requestedDeparture, setRequestedDeparture] = useState(null);
  const [isTimetableOpen, setIsTimetableOpen] = useState(false);
  const openTimetable = useCallback(() => setIsTimetableOpen(true), []);
  const name = localize(line.name);
  const stops = { from: localize(line.fromStop), to: localize(line.toStop) };

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="subtitle" role="heading">
            {name}
          </AppText>
          <AppText variant="caption" aria-label={t('shuttle.stopsSpoken', stops)}>
            {t('shuttle.stops', stops)}
          </AppText>
        </View>
        {status.nextDeparture !== null && (
          <IconButton
            icon="notifications-outline"
            color="primary"
            label={t('shuttle.reminder.open', { line: name })}
            onPress={() => setRequestedDeparture(status.nextDeparture)}
          />
        )}
      </View>
      {status.kind === 'running' ? (
        <>
          <NextDeparture departure={status.nextDeparture} />
          <TodayDepartures schedule={schedule} status={status} onPressDeparture={setRequestedDeparture} />
        </>
      ) : (
        <InactiveLine status={status} />
      )}
      <LineReminders lineId={line.id} dayStart={status.dayStart} />
      <LineActions line={line} isPinnable={isPinnable} onOpenTimetable={openTimetable} />
      {isTimetableOpen && (
        <TimetableSheet
          schedule={schedule}
          dayStart={status.dayStart}
          onClose={() => setIsTimetableOpen(false)}
        />
      )}
      {requestedDeparture !== null && (
        <ReminderSheet
          schedule={schedule}
          initialDeparture={requestedDeparture}
          onClose={() => setRequestedDeparture(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.column, paddingBottom: 2 },
  actions: { ...layout.wrappingRow, rowGap: 0, paddingTop: 2, justifyContent: 'space-between' },
});
