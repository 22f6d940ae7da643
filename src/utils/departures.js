import { weakMapMemoize } from '@reduxjs/toolkit';

import { findResumptionTime, findSuspension } from './notices';
import { classifyDay, DAY_MS, getDayStart, MINUTE_MS } from './serviceDays';

// A `schedule` is `{line, holidays, notices}`. A departure is its time in epoch milliseconds.

const MAX_LOOKAHEAD_DAYS = 366;

function parseMinutes(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function sortUnique(times) {
  return [...new Set(times)].sort((a, b) => a - b);
}

export function truncateToMinute(time) {
  return time - (time % MINUTE_MS);
}

/** Returns the line's departures of `dayType`, placed on the service day that begins at `dayStart`. */
export function listTimetable(line, dayType, dayStart) {
  return sortUnique(
    line.departures
      .filter((departure) => departure.dayType === dayType)
      .map((departure) => dayStart + parseMinutes(departure.time) * MINUTE_MS),
  );
}

// Memoised, because every clock tick asks for the same days.
const listServiceDay = weakMapMemoize((line, holidays, dayStart) =>
  listTimetable(line, classifyDay(dayStart, holidays).dayType, dayStart),
);

/** Returns a service day's departures, together with the previous day's from 24:00 on. */
export function listDayDepartures({ line, holidays }, dayStart) {
  const carriedOver = listServiceDay(line, holidays, dayStart - DAY_MS).filter((time) => time >= dayStart);
  return sortUnique([...carriedOver, ...listServiceDay(line, holidays, dayStart)]);
}

export function isSuspended({ line, notices }, time) {
  return Boolean(findSuspension(notices, line.id, time));
}

function findScheduledDeparture(schedule, earliestTime) {
  const firstDayStart = getDayStart(earliestTime);
  for (let dayIndex = 0; dayIndex < MAX_LOOKAHEAD_DAYS; dayIndex += 1) {
    const dayStart = firstDayStart + dayIndex * DAY_MS;
    // A departure from 24:00 on is left to the next iteration, whose own day may have an earlier one.
    const departure = listDayDepartures(schedule, dayStart).find(
      (time) => time >= earliestTime && time < dayStart + DAY_MS,
    );
    if (departure !== undefined) {
      return departure;
    }
  }
  return null;
}

function findOperatingDeparture(schedule, earliestTime) {
  const departure = findScheduledDeparture(schedule, earliestTime);
  if (departure === null || !isSuspended(schedule, departure)) {
    return departure;
  }
  const resumptionTime = findResumptionTime(schedule.notices, schedule.line.id, departure);
  return resumptionTime === null ? null : findOperatingDeparture(schedule, resumptionTime);
}

/** Returns the first departure in or after the minute of `now` that no notice suspends, or null. */
export function findNextDeparture(schedule, now) {
  return schedule.line.departures.length === 0
    ? null
    : findOperatingDeparture(schedule, truncateToMinute(now));
}

/** Returns the departures that no notice suspends, from `earliestTime` to the end of the next service day. */
export function listOperatingDepartures(schedule, earliestTime) {
  const dayStart = getDayStart(earliestTime);
  return sortUnique([
    ...listDayDepartures(schedule, dayStart),
    ...listServiceDay(schedule.line, schedule.holidays, dayStart + DAY_MS),
  ]).filter((time) => time >= earliestTime && !isSuspended(schedule, time));
}
