import { findNextDeparture, isSuspended, listOperatingDepartures, truncateToMinute } from './departures';
import { MINUTE_MS } from './serviceDays';

// A reminder is `{lineId, lineName, departure, leadMinutes}`.

const LEAD_MINUTE_OPTIONS = [5, 10, 15, 30];

/** A reminder follows a departure that a new timetable shifts by at most this much. */
const MAX_SHIFT_MS = 30 * MINUTE_MS;

export function getReminderId({ lineId, departure }) {
  return `${lineId}:${departure}`;
}

export function getAlertTime({ departure, leadMinutes }) {
  return departure - leadMinutes * MINUTE_MS;
}

export function hasDeparted({ departure }, now) {
  return departure < truncateToMinute(now);
}

/** Returns the lead times whose alert for `departure` would still lie in the future. */
export function listLeadMinutes(departure, now) {
  return LEAD_MINUTE_OPTIONS.filter((leadMinutes) => getAlertTime({ departure, leadMinutes }) > now);
}

/** Returns the departures for which a reminder can be set: those of the next two service days. */
export function listRemindableDepartures(schedule, now) {
  const firstDeparture = findNextDeparture(schedule, now + (LEAD_MINUTE_OPTIONS[0] + 1) * MINUTE_MS);
  return firstDeparture === null ? [] : listOperatingDepartures(schedule, firstDeparture);
}

function findNearestDeparture(schedule, reminder, now) {
  const getShift = (departure) => Math.abs(departure - reminder.departure);
  return listOperatingDepartures(schedule, reminder.departure - MAX_SHIFT_MS)
    .filter((departure) => getShift(departure) <= MAX_SHIFT_MS)
    .filter((departure) => departure === reminder.departure || getAlertTime({ ...reminder, departure }) > now)
    .sort((a, b) => getShift(a) - getShift(b))[0];
}

/**
 * Returns what the published content does to a reminder, or null if it still holds.
 * The change is the reminder with a `kind`: `suspended`, `removed`, or `moved` to `newDeparture`.
 */
export function findReminderChange(reminder, { lines, holidays, notices }, now) {
  const line = lines.find(({ id }) => id === reminder.lineId);
  if (!line) {
    return { ...reminder, kind: 'removed' };
  }
  const schedule = { line, holidays, notices };
  if (isSuspended(schedule, reminder.departure)) {
    return { ...reminder, kind: 'suspended' };
  }
  const newDeparture = findNearestDeparture(schedule, reminder, now);
  if (newDeparture === undefined) {
    return { ...reminder, kind: 'removed' };
  }
  return newDeparture === reminder.departure ? null : { ...reminder, kind: 'moved', newDeparture };
}
