import { findNextDeparture, listDayDepartures, truncateToMinute } from './departures';
import { findSuspension } from './notices';
import { getDayStart } from './serviceDays';

/**
 * Returns the state of a line at `now`, by `kind`:
 * - `running`: `nextDeparture` is today, and the first `pastCount` departures of `dayStart` have left.
 * - `ended`: `nextDeparture` is on a later day, or null.
 * - `suspended`: a notice applies now or to all of today's remaining departures; `nextDeparture` is
 *   the first one after the suspension, or null.
 *
 * Every value is a primitive that changes only at a departure, a notice or midnight, so a shallow
 * comparison tells whether a clock tick needs a render.
 */
export function getLineStatus(schedule, now) {
  const { line, notices } = schedule;
  const dayStart = getDayStart(now);
  const departures = listDayDepartures(schedule, dayStart);
  const remaining = departures.filter((time) => time >= truncateToMinute(now));
  const nextDeparture = findNextDeparture(schedule, now);
  const status = { lineId: line.id, dayStart, nextDeparture };

  if (findSuspension(notices, line.id, now)) {
    return { ...status, kind: 'suspended' };
  }
  if (remaining.length === 0) {
    return { ...status, kind: 'ended' };
  }
  if (nextDeparture === null || nextDeparture > remaining[remaining.length - 1]) {
    return { ...status, kind: 'suspended' };
  }
  return { ...status, kind: 'running', pastCount: departures.length - remaining.length };
}

function compareStatuses(a, b) {
  const getRank = (status) => Number(status.kind === 'suspended');
  const getTime = (status) => status.nextDeparture ?? Number.MAX_SAFE_INTEGER;
  return getRank(a) - getRank(b) || getTime(a) - getTime(b);
}

/** Returns the status of the pinned line, else of the line that leaves first; null with no timetable. */
export function getFeaturedStatus({ lines, holidays, notices, pinnedLineId }, now) {
  const timetabledLines = lines.filter((line) => line.departures.length > 0);
  const pinnedLine = timetabledLines.find((line) => line.id === pinnedLineId);
  const statuses = (pinnedLine ? [pinnedLine] : timetabledLines).map((line) =>
    getLineStatus({ line, holidays, notices }, now),
  );
  return statuses.sort(compareStatuses)[0] ?? null;
}
