const DAY_START_HOUR = 6;
const NIGHT_START_HOUR = 19;

/** In auto mode, day runs from 06:00 to 18:59 in the phone's own time zone. */
export function resolveThemeName(themeMode, now) {
  if (themeMode !== 'auto') {
    return themeMode;
  }
  const hour = new Date(now).getHours();
  return hour >= DAY_START_HOUR && hour < NIGHT_START_HOUR ? 'day' : 'night';
}

export function getDayPeriod(now) {
  const hour = new Date(now).getHours();
  if (hour >= 5 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}
