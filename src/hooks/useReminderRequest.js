import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { reminderSet, selectReminders } from '../store/shuttleSlice';
import { formatDepartureTime } from '../utils/departureText';
import { getAlertTime } from '../utils/reminders';
import { useAnnouncement } from './useAnnouncement';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** iOS silently discards an app's pending notifications beyond this number. */
const MAX_REMINDER_COUNT = 64;

/** Stores a reminder once notifications are allowed, then calls `onSet`. */
export function useReminderRequest(onSet) {
  const { t } = useLocale();
  const { clock, haptics, notifications } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const reminderCount = useSelector((state) => selectReminders(state).length);
  const [isDenied, setIsDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  useAnnouncement(isDenied ? t('shuttle.reminder.denied') : null);

  async function requestReminder(reminder) {
    if (reminderCount >= MAX_REMINDER_COUNT) {
      setErrorMessage(t('shuttle.reminder.limit', { limit: MAX_REMINDER_COUNT }));
      return;
    }
    const isAllowed = await notifications
      .requestPermission(t('shuttle.reminder.channelName'))
      .catch(() => false);
    setIsDenied(!isAllowed);
    if (!isAllowed) {
      return;
    }
    const time = formatDepartureTime(reminder.departure);
    // The permission prompt can stay open past the alert time.
    if (getAlertTime(reminder) <= clock.getTime()) {
      setErrorMessage(t('shuttle.reminder.failed', { time }));
      return;
    }
    dispatch(reminderSet(reminder));
    haptics.signalSuccess();
    showToast({ message: t('shuttle.reminder.set', { time }) });
    onSet();
  }

  return { requestReminder, isDenied, errorMessage };
}
