import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { reminderRemoved, reminderSet, selectReminders } from '../../store/shuttleSlice';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/metrics';
import { formatDepartureDay, formatDepartureTime } from '../../utils/departureText';
import { formatMinutes } from '../../utils/formatters';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';

function ReminderRow({ reminder, dayStart }) {
  const { t } = useLocale();
  const styles = useStyles();
  const dispatch = useDispatch();
  const showToast = useToast();
  const time = formatDepartureTime(reminder.departure);
  const formatLeadTime = (width) =>
    t('shuttle.reminder.summary', { duration: formatMinutes(reminder.leadMinutes, t, width) });

  function cancelReminder() {
    dispatch(reminderRemoved(reminder));
    showToast({
      message: t('shuttle.reminder.cancelled'),
      action: { label: t('common.undo'), onPress: () => dispatch(reminderSet(reminder)) },
    });
  }

  return (
    <View style={styles.row}>
      <Icon name="notifications" size={18} />
      <View style={styles.text}>
        <AppText variant="strong">{`${formatDepartureDay(reminder.departure, dayStart, t)} ${time}`}</AppText>
        <AppText variant="caption" aria-label={formatLeadTime('spoken')}>
          {formatLeadTime('short')}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={t('shuttle.reminder.cancel', { time })}
        onPress={cancelReminder}
        style={styles.cancel}
      />
    </View>
  );
}

export default function LineReminders({ lineId, dayStart }) {
  return useSelector(selectReminders)
    .filter((reminder) => reminder.lineId === lineId)
    .map((reminder) => <ReminderRow key={reminder.departure} reminder={reminder} dayStart={dayStart} />);
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    ...layout.row,
    paddingLeft: spacing.gap,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  text: { ...layout.wrappingRow, flex: 1, rowGap: 0, paddingVertical: 4 },
  cancel: { borderWidth: 0, backgroundColor: 'transparent' },
}));
