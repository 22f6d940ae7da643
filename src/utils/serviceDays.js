import { toHongKongTime } from './hongKongTime';

export const MINUTE_MS = 60_000;

// Hong Kong has no daylight saving time, so work that runs for each departure needs no moment object.
export const DAY_MS = 24 * 60 * MINUTE_MS;
const UTC_OFFSET_MS = 8 * 60 * MINUTE_MS;

export const DAY_TYPES = ['weekday', 'saturday', 'sunday_holiday'];

const SUNDAY = 0;
const SATURDAY = 6;

function getDayType(weekday, isHoliday) {
  if (isHoliday || weekday === SUNDAY) {
    return 'sunday_holiday';
  }
  return weekday === SATURDAY ? 'saturday' : 'weekday';
}

/** Returns the milliseconds since midnight in Hong Kong. */
export function getTimeOfDay(time) {
  return (time + UTC_OFFSET_MS) % DAY_MS;
}

/** Returns the epoch milliseconds of the Hong Kong midnight at or before `time`. */
export function getDayStart(time) {
  return time - getTimeOfDay(time);
}

/** Returns the day type of the Hong Kong date of `time`, and its holiday if it is one. */
export function classifyDay(time, holidays) {
  const hongKongTime = toHongKongTime(time);
  const date = hongKongTime.format('YYYY-MM-DD');
  const holiday = holidays.find((candidate) => candidate.date === date);
  return { dayType: getDayType(hongKongTime.day(), Boolean(holiday)), holiday };
}

export function isDeviceOnHongKongTime(time) {
  return -new Date(time).getTimezoneOffset() * MINUTE_MS === UTC_OFFSET_MS;
}
