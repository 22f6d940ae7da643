import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { selectNow } from '../store/deviceSlice';
import {
  reconcileReminders,
  removeDepartedReminders,
  selectReminders,
  selectShuttleContent,
} from '../store/shuttleSlice';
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
  }, [content, locale, dispatch, showToast]);
}

async function scheduleReminders({ notifications, clock }, reminders, locale) {
  const reminderIds = reminders.map(getReminderId);
  const obsoleteIds = (await notifications.listScheduledIds()).filter((id) => !reminderIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => notifications.cancel(id)));
  const pendingReminders = reminders.filter((reminder) => getAlertTime(reminder) > clock.getTime());
  await Promise.all(
    pendingReminders.map((reminder) =>
      notifications.schedule({
        ...describeReminder(reminder, locale),
        id: getReminderId(reminder),
        time: getAlertTime(reminder),
        url: SHUTTLE_URL,
      }),
    ),
  );
}

function useNotificationScheduling() {
  const services = useServices();
  const locale = useLocale();
  const showToast = useToast();
  const reminders = useSelector(selectReminders);
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    // Updates run in sequence, so that a slow one cannot schedule what a later one has cancelled.
    lastUpdate.current = lastUpdate.current
      .then(() => scheduleReminders(services, reminders, locale))
      .catch(() => showToast({ message: locale.t('shuttle.reminder.failed') }));
  }, [reminders, locale, services, showToast]);
}

/** Keeps the stored reminders true to the published content, and the phone's notifications equal to them. */
export function useReminderSync() {
  useReminderReconciliation();
  useNotificationScheduling();
}
