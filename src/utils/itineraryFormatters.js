import { joinDetails } from './formatters';
import { isRide } from './itineraries';
import { formatArrivalTime, formatDistance, formatDuration, formatTripTime } from './journeyFormatters';

/** For example "Direct · arrive 08:42". */
export function describeItinerary({ transferCount, arriveAt }, t) {
  return joinDetails(
    transferCount === 0
      ? t('journey.transit.direct')
      : t('journey.transit.transfers', { count: transferCount }),
    t('journey.arriveAt', { time: formatArrivalTime(arriveAt) }),
  );
}

/** For example "215X or 281A, then Tung Chung Line". */
export function describeLines({ legs }, { t, localize }) {
  return legs
    .filter(isRide)
    .map((leg) => leg.lines.map((line) => localize(line.name)).join(t('journey.transit.or')))
    .join(t('journey.transit.then'));
}

/** Returns an empty string for a ride that runs at fixed times. */
function describeFrequency({ headwaySeconds }, t, width) {
  return headwaySeconds
    ? t('journey.transit.frequency', { duration: formatDuration(headwaySeconds, t, width) })
    : '';
}

/** When and where the first ride leaves, and how often. */
export function describeBoarding({ legs }, { t, localize }, width) {
  const ride = legs.find(isRide);
  return joinDetails(
    t('journey.transit.boarding', { time: formatTripTime(ride.departAt), stop: localize(ride.from.name) }),
    describeFrequency(ride, t, width),
  );
}

/** The figures of one leg: a walk's time and distance, or a ride's wait, stops, time and frequency. */
export function describeLeg(leg, t, width) {
  const duration = formatDuration(leg.durationSeconds, t, width);
  if (!isRide(leg)) {
    return joinDetails(t('journey.transit.walk', { duration }), formatDistance(leg.distanceMeters, t, width));
  }
  return joinDetails(
    leg.waitSeconds >= 60 &&
      t('journey.transit.wait', { duration: formatDuration(leg.waitSeconds, t, width) }),
    t('journey.transit.stops', { count: leg.stopCount, duration }),
    describeFrequency(leg, t, width),
  );
}
