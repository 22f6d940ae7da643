import fc from 'fast-check';

import { setDeviceTimeZone } from '../../test/support/deviceTimeZone';
import { createHoliday, createLine, createSuspension } from '../../test/support/shuttleContent';
import { findNextDeparture } from './departures';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

// The range holds the start of daylight saving time in the United States and in Europe.
const FIRST_MIDNIGHT = Date.parse('2027-03-08T00:00:00+08:00');
const RANGE_DAYS = 24;
const REFERENCE_DAYS = RANGE_DAYS + 16;

const TIME_ZONES = [
  'Asia/Hong_Kong',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const padNumber = (value) => String(value).padStart(2, '0');
const formatTime = (minutes) => `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
const getCalendarDay = (dayIndex) => new Date(Date.UTC(2027, 2, 8 + dayIndex));
const formatDate = (dayIndex) => getCalendarDay(dayIndex).toISOString().slice(0, 10);
const toInstant = (dayIndex, minutes) => FIRST_MIDNIGHT + (dayIndex * DAY_MINUTES + minutes) * MINUTE_MS;

function getReferenceDayType(dayIndex, holidays) {
  const weekday = getCalendarDay(dayIndex).getUTCDay();
  if (weekday === 0 || holidays.some(({ date }) => date === formatDate(dayIndex))) {
    return 'sunday_holiday';
  }
  return weekday === 6 ? 'saturday' : 'weekday';
}

/** Lists every departure of every day in the range, and takes the earliest that qualifies. */
function findReferenceDeparture({ line, holidays, notices }, now) {
  const candidates = [];
  for (let dayIndex = -2; dayIndex < REFERENCE_DAYS; dayIndex += 1) {
    const todayType = getReferenceDayType(dayIndex, holidays);
    for (const { time } of line.departures.filter(({ dayType }) => dayType === todayType)) {
      const [hours, minutes] = time.split(':').map(Number);
      const instant = toInstant(dayIndex, hours * 60 + minutes);
      const isSuspended = notices.some(
        ({ startsAt, endsAt }) => instant >= Date.parse(startsAt) && !(instant >= Date.parse(endsAt)),
      );
      if (now < instant + MINUTE_MS && !isSuspended) {
        candidates.push(instant);
      }
    }
  }
  return candidates.length > 0 ? Math.min(...candidates) : null;
}

const dayIndexes = fc.integer({ min: 0, max: RANGE_DAYS });
const minutesAroundMidnight = fc.constantFrom(0, 1, 30, 1439, 1440, 1441, 1470, 1679);
const serviceMinutes = fc.oneof(minutesAroundMidnight, fc.integer({ min: 0, max: 28 * 60 - 1 }));
const instants = fc.tuple(dayIndexes, serviceMinutes).map((parts) => toInstant(...parts));
const isoInstants = instants.map((instant) => new Date(instant).toISOString());
const times = fc.array(serviceMinutes.map(formatTime), { maxLength: 4 });

const schedules = fc.record({
  line: fc.record({ weekday: times, saturday: times, sunday_holiday: times }).map((days) => createLine(days)),
  holidays: fc.array(dayIndexes.map((dayIndex) => createHoliday(formatDate(dayIndex)))),
  notices: fc.array(
    fc.record({ startsAt: isoInstants, endsAt: fc.option(isoInstants) }).map(createSuspension),
    {
      maxLength: 2,
    },
  ),
});

test.each(TIME_ZONES)(
  'the next departure equals that of an exhaustive search on a phone in %s',
  (timeZone) => {
    setDeviceTimeZone(timeZone);
    const property = fc.property(schedules, instants, fc.nat(MINUTE_MS - 1), (schedule, minute, offsetMs) => {
      const now = minute + offsetMs;
      expect(findNextDeparture(schedule, now)).toBe(findReferenceDeparture(schedule, now));
    });

    fc.assert(property, { seed: 118 + TIME_ZONES.indexOf(timeZone), numRuns: 300 });
  },
);
