import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { reminderChangeDismissed, selectReminderChanges } from '../../store/shuttleSlice';
import { getReminderId } from '../../utils/reminders';
import { describeReminderChange } from '../../utils/reminderText';
import Banner from '../Banner';
import Button from '../Button';

/** Lists the reminders that were moved or cancelled, for a user who missed the toast. */
export default function ReminderChanges() {
  const locale = useLocale();
  const dispatch = useDispatch();
  return useSelector(selectReminderChanges).map((change) => (
    <Banner
      key={getReminderId(change)}
      icon={change.kind === 'moved' ? 'time-outline' : 'notifications-off-outline'}
      tone="primary"
      message={describeReminderChange(change, locale)}
    >
      <Button
        variant="text"
        label={locale.t('shuttle.reminderChanges.dismiss')}
        onPress={() => dispatch(reminderChangeDismissed(change))}
        style={styles.dismiss}
      />
    </Banner>
  ));
}

const styles = StyleSheet.create({
  dismiss: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginTop: -6, marginBottom: -10 },
});
