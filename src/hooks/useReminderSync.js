import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectHasReadFailed, selectNow } from '../store/deviceSlice';
import {
  reconcileReminders,
  reminderRemoved,
  removeDepartedReminders,
  selectReminders,
  selectShuttleContent,
} from '../store/shuttleSlice';
import { formatDepartureTime } from '../utils/departureText';
import { getAlertTime, getReminderId } from '../utils/reminders';
import { describeReminder, describeReminderChange } from '../utils/reminderText';
import { useLocale } from './useLocale';
import { useServices } from './useServices';
import { useToast } from './useToast';

const SHUTTLE_URL = 'ascent://shuttle';

function useReminderReconciliation() {
  const locale = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();
  const now = useSelector(selectNow);
  const reminders = useSelector(selectReminders);
  const content = useSelector(selectShuttleContent, shallowEqual);

  useEffect(() => {
    dispatch(removeDepartedReminders(now));
  }, [now, dispatch]);

  useEffect(() => {
    const changes = dispatch(reconcileReminders(content));
    if (changes.length > 0) {
      const message =
        changes.length === 1
          ? describeReminderChange(changes[0], locale)
          : locale.t('shuttle.reminderChanges.several', { changeCount: changes.length });
      showToast({ message });
    }
  }, [reminders, content, locale, dispatch, showToast]);
}

async function cancelObsoleteNotifications(notifications, reminders) {
  const reminderIds = reminders.map(getReminderId);
  const obsoleteIds = (await notifications.listScheduledIds()).filter((id) => !reminderIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => notifications.cancel(id)));
}

function useNotificationScheduling() {
  const { clock, crashReporter, notifications } = useServices();
  const locale = useLocale();
  const dispatch = useDispatch();
  const showToast = useToast();
  const reminders = useSelector(selectReminders);
  const hasReadFailed = useSelector(selectHasReadFailed);
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    async function scheduleNotification(reminder) {
      const notification = { id: getReminderId(reminder), time: getAlertTime(reminder), url: SHUTTLE_URL };
      try {
        await notifications.schedule({ ...notification, ...describeReminder(reminder, locale) });
      } catch {
        const time = formatDepartureTime(reminder.departure);
        dispatch(reminderRemoved(reminder));
        showToast({ message: locale.t('shuttle.reminder.failed', { time }) });
      }
    }

    async function updateNotifications() {
      const pendingReminders = reminders.filter((reminder) => getAlertTime(reminder) > clock.getTime());
      await Promise.all(pendingReminders.map(scheduleNotification));
      // After a failed read, a notification with no reminder may belong to a stored one.
      if (!hasReadFailed) {
        await cancelObsoleteNotifications(notifications, reminders);
      }
    }

    // Updates run in sequence, so that a slow one cannot schedule what a later one has cancelled.
    lastUpdate.current = lastUpdate.current.then(updateNotifications).catch(crashReporter.reportError);
  }, [reminders, hasReadFailed, locale, clock, crashReporter, notifications, dispatch, showToast]);
}

/** Keeps the stored reminders true to the published content, and the phone's notifications equal to them. */
export function useReminderSync() {
  useReminderReconciliation();
  useNotificationScheduling();
}
