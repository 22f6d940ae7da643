import { formatDepartureTime } from './departureText';

/** The wording names the scheduled time, because a closed app cannot learn of a later change. */
export function describeReminder({ lineName, departure }, { t, localize }) {
  const values = { line: localize(lineName), time: formatDepartureTime(departure) };
  return { title: t('shuttle.notification.title', values), body: t('shuttle.notification.body') };
}

export function describeReminderChange({ kind, lineName, departure, newDeparture }, { t, localize }) {
  return t(`shuttle.reminderChanges.${kind}`, {
    line: localize(lineName),
    time: formatDepartureTime(departure),
    newTime: newDeparture && formatDepartureTime(newDeparture),
  });
}
