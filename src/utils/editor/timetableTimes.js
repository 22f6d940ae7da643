// A time is HH:MM of a service day, from 00:00 to 27:59, so that times sort as strings.

const MINUTES_PER_DAY = 24 * 60;
/** A service day runs until this time of the next morning. */
const SERVICE_DAY_END = '04:00';
const LATEST_HOUR = 27;

// 8:05, 8.05, 0805, 805 or 8, with an optional am or pm.
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d))?(am|pm)?$/;

const toMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const padNumber = (number) => String(number).padStart(2, '0');
const formatTime = (minutes) => `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
const moveToNextDay = (time) => formatTime(toMinutes(time) + MINUTES_PER_DAY);
const sortUnique = (times) => [...new Set(times)].sort();
const hasOnlyLaterTimes = (times) => times.length > 0 && times.every((time) => time >= SERVICE_DAY_END);

function normalizeText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(12([:.]00)?\s*)?noon/g, '12:00')
    .replace(/\s*([ap])\.?m\.?/g, '$1m')
    .trim();
}

/** Returns the time that `text` names, or null. */
export function parseTime(text) {
  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(normalizeText(text)) ?? [];
  const hour = Number(hourText);
  if (!(meridiem ? hour >= 1 && hour <= 12 : hour <= LATEST_HOUR)) {
    return null;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'pm' ? 12 : 0) : hour;
  return formatTime(hourOfDay * 60 + Number(minuteText));
}

/**
 * Parses times typed to join a day's `existingTimes`. Returns `{times}`, or `{invalidText}` for the first word
 * that is no time. A time before 04:00 that follows a later one, typed or existing, is after midnight.
 */
export function parseTimeList(text, existingTimes) {
  const times = [];
  let isAfterLaterTime = hasOnlyLaterTimes(existingTimes);
  for (const word of normalizeText(text).match(/[^\s,;、]+/g) ?? []) {
    const time = parseTime(word);
    if (!time) {
      return { invalidText: word };
    }
    isAfterLaterTime ||= time >= SERVICE_DAY_END;
    times.push(isAfterLaterTime && time < SERVICE_DAY_END ? moveToNextDay(time) : time);
  }
  return { times: sortUnique(times) };
}

/**
 * Returns the times from `first` to `last` inclusive, or none if `last` is earlier and not after midnight.
 * A range that ends before 04:00 is after midnight if the day's `existingTimes` are all later.
 */
export function listTimesInRange(first, last, intervalMinutes, existingTimes) {
  const isAfterMidnight =
    first < SERVICE_DAY_END && last < SERVICE_DAY_END && hasOnlyLaterTimes(existingTimes);
  const start = isAfterMidnight ? moveToNextDay(first) : first;
  const end = last < start && last < SERVICE_DAY_END ? moveToNextDay(last) : last;
  const count = Math.floor((toMinutes(end) - toMinutes(start)) / intervalMinutes) + 1;
  return Array.from({ length: Math.max(0, count) }, (_, index) =>
    formatTime(toMinutes(start) + index * intervalMinutes),
  );
}

export function listDayTimes(departures, dayType) {
  return sortUnique(departures.filter((departure) => departure.dayType === dayType).map(({ time }) => time));
}

/** Returns `departures` with `times` in place of those of `dayType`. */
export function replaceDayTimes(departures, dayType, times) {
  const otherDepartures = departures.filter((departure) => departure.dayType !== dayType);
  return [...otherDepartures, ...sortUnique(times).map((time) => ({ dayType, time }))];
}

/** An import replaces the day types that it holds and keeps the others. */
export function applyImport(departures, importedDepartures) {
  const importedDayTypes = new Set(importedDepartures.map(({ dayType }) => dayType));
  return [...departures.filter(({ dayType }) => !importedDayTypes.has(dayType)), ...importedDepartures];
}
