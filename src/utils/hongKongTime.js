import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** Returns a moment in Hong Kong's zone. A string without an offset is read as Hong Kong time. */
export function toHongKongTime(time) {
  return moment.tz(time, 'Asia/Hong_Kong');
}
