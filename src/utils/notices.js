const SEVERITY_ORDER = ['info', 'warning', 'critical'];

/** A notice applies from `startsAt`, inclusive, to `endsAt`, exclusive. Either may be unset. */
function isNoticeActive({ startsAt, endsAt }, time) {
  return (!startsAt || Date.parse(startsAt) <= time) && (!endsAt || time < Date.parse(endsAt));
}

export function isUrgentNotice(notice) {
  return notice.severity !== 'info' || notice.suspendedLineIds.length > 0;
}

/** Returns the notices that apply at `time`, most severe first. */
export function listActiveNotices(notices, time) {
  return notices
    .filter((notice) => isNoticeActive(notice, time))
    .sort((a, b) => SEVERITY_ORDER.indexOf(b.severity) - SEVERITY_ORDER.indexOf(a.severity));
}

/** Returns a notice that suspends the line at `time`, or undefined. */
export function findSuspension(notices, lineId, time) {
  return notices.find((notice) => notice.suspendedLineIds.includes(lineId) && isNoticeActive(notice, time));
}

/** Returns the first time at or after `time` at which the line is not suspended; null if there is none. */
export function findResumptionTime(notices, lineId, time) {
  const suspension = findSuspension(notices, lineId, time);
  if (!suspension) {
    return time;
  }
  return suspension.endsAt ? findResumptionTime(notices, lineId, Date.parse(suspension.endsAt)) : null;
}
