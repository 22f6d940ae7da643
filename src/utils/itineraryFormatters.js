import { joinDetails } from './formatters';
import { isRide } from './itineraries';
import { formatArrivalTime, formatDistance, formatDuration, formatTripTime } from './journeyFormatters';

const MIN_SHOWN_WAIT_SECONDS = 30;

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

/** Two lines of text: when and how often the first ride leaves, and from where. */
export function describeBoarding({ legs }, { t, localize }, width) {
  const ride = legs.find(isRide);
  const departure = t('journey.transit.departure', { time: formatTripTime(ride.departAt) });
  const stop = t('journey.transit.boardAt', { stop: localize(ride.from.name) });
  return `${joinDetails(departure, describeFrequency(ride, t, width))}\n${stop}`;
}

export function describeWalk({ durationSeconds, distanceMeters }, t, width) {
  const duration = formatDuration(durationSeconds, t, width);
  return joinDetails(t('journey.transit.walk', { duration }), formatDistance(distanceMeters, t, width));
}

/** Up to two lines of text: the stops and time on board, then the wait and the frequency. */
export function describeRide(ride, t, width) {
  const duration = formatDuration(ride.durationSeconds, t, width);
  const wait = t('journey.transit.wait', { duration: formatDuration(ride.waitSeconds, t, width) });
  return [
    t('journey.transit.stops', { count: ride.stopCount, duration }),
    joinDetails(ride.waitSeconds >= MIN_SHOWN_WAIT_SECONDS && wait, describeFrequency(ride, t, width)),
  ]
    .filter(Boolean)
    .join('\n');
}
