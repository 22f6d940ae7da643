import moment from 'moment';

const BYTES_PER_MEGABYTE = 1_000_000;

// Date patterns come from the locale files, because importing a moment locale changes the global one.

/**
 * Formats an instant in its own zone if it is a moment, else in the phone's:
 * the time alone on the day of `now`, else with its date.
 */
export function formatTimestamp(time, now, t) {
  const instant = moment(time);
  if (instant.isSame(now, 'day')) {
    return instant.format('HH:mm');
  }
  return instant.format(t(instant.isSame(now, 'year') ? 'formats.dayMonthTime' : 'formats.dateTime'));
}

/** Formats a YYYY-MM-DD date, which has no time zone. `style` is `date`, `monthYear` or `dayMonth`. */
export function formatCalendarDate(date, style, t) {
  return moment.utc(date, 'YYYY-MM-DD').format(t(`formats.${style}`));
}

/** `width` is `short` for the screen ("5 min") or `spoken` for a screen reader ("5 minutes"). */
export function formatMinutes(totalMinutes, t, width = 'short') {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const minuteText = t(`units.${width}.minutes`, { count: minutes });
  if (hours === 0) {
    return minuteText;
  }
  const hourText = t(`units.${width}.hours`, { count: hours });
  return minutes === 0 ? hourText : `${hourText} ${minuteText}`;
}

/** A no-break space keeps the number and its unit on one line. */
export function formatFileSize(sizeBytes) {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  if (megabytes < 1) {
    return `${Math.ceil(sizeBytes / 1000)}\u00A0KB`;
  }
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)}\u00A0MB`;
}

export function formatLevelRange({ levelFrom, levelTo }, t) {
  return levelFrom === levelTo
    ? t('common.level', { level: levelFrom })
    : t('common.levelRange', { levelFrom, levelTo });
}

/** Puts a word joiner after the dash of each time range, so that a line does not break inside one. */
export function formatOpeningHours(text) {
  return text.replace(/(\d[–-])(\d)/g, '$1\u2060$2');
}

/** Joins the non-empty parts of a subtitle. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatLevelsAndLiftBank({ levelFrom, levelTo, liftBank }, t) {
  return joinDetails(
    formatLevelRange({ levelFrom, levelTo }, t),
    liftBank && t('routes.liftBank', { liftBank }),
  );
}

export function formatRouteEntry(entry, { t, localize }) {
  return entry.startLabel
    ? t('routes.startsAt', { start: localize(entry.startLabel) })
    : formatLevelsAndLiftBank(entry, t);
}

/** Names a result of findLevelGuide; empty for a level that nothing serves. */
export function formatGuideName(guide, { t, localize }) {
  return guide.kind === 'hotel' ? t('routes.finder.hotelLobby') : localize(guide.name);
}
