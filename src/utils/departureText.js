import { toHongKongTime } from './hongKongTime';
import { DAY_MS, getDayStart, getTimeOfDay, MINUTE_MS } from './serviceDays';

export function formatDepartureTime(departure) {
  const minutes = getTimeOfDay(departure) / MINUTE_MS;
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns how many Hong Kong midnights lie between `now` and `departure`. */
function countDaysUntil(departure, now) {
  return (getDayStart(departure) - getDayStart(now)) / DAY_MS;
}

/** Returns "Today", "Tomorrow" or a weekday and date, in Hong Kong's calendar. */
export function formatDepartureDay(departure, now, t) {
  const dayCount = countDaysUntil(departure, now);
  if (dayCount <= 1) {
    return t(dayCount === 1 ? 'shuttle.tomorrow' : 'shuttle.today');
  }
  const hongKongTime = toHongKongTime(departure);
  return t('shuttle.weekdayAndDate', {
    weekday: t(`shuttle.weekdays.${hongKongTime.day()}`),
    date: hongKongTime.format(t('formats.dayMonth')),
  });
}

/** Returns the title and the detail of a line status that is `ended` or `suspended`. */
export function describeInactiveLine({ kind, nextDeparture, dayStart }, t) {
  const title = t(`shuttle.status.${kind}`);
  if (nextDeparture === null) {
    return { title, detail: t('shuttle.untilFurtherNotice') };
  }
  const time = formatDepartureTime(nextDeparture);
  const day = formatDepartureDay(nextDeparture, dayStart, t);
  if (kind === 'suspended') {
    return { title, detail: t('shuttle.resumes', { day, time }) };
  }
  const isTomorrow = countDaysUntil(nextDeparture, dayStart) === 1;
  return { title, detail: t(isTomorrow ? 'shuttle.firstTomorrow' : 'shuttle.nextOnDay', { day, time }) };
}
