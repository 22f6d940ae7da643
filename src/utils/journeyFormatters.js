import { formatMinutes } from './formatters';
import { toHongKongTime } from './hongKongTime';

/** Never less than one: a trip of "0 min" reads as an error. */
export function roundToMinutes(seconds) {
  return Math.max(1, Math.round(seconds / 60));
}

/** `width` is `short` for the screen or `spoken` for a screen reader, here and below. */
export function formatDuration(seconds, t, width = 'short') {
  return formatMinutes(roundToMinutes(seconds), t, width);
}

/** Rounds to 10 m below a kilometre, and never below 10 m. */
export function formatDistance(meters, t, width = 'short') {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  return roundedMeters < 1000
    ? t(`journey.units.${width}.meters`, { value: roundedMeters })
    : t(`journey.units.${width}.kilometers`, { value: (meters / 1000).toFixed(1) });
}

/** Every trip is in Hong Kong, so its times are too. */
export function formatTripTime(time) {
  return toHongKongTime(time).format('HH:mm');
}

/** Rounds to the nearest minute as durations do, so that the two agree. A departure is never rounded up. */
export function formatArrivalTime(time) {
  return formatTripTime(toHongKongTime(time).add(30, 'seconds'));
}

/** Words a route step in the language of `locale`, the value of useLocale. */
export function describeStep({ maneuver, street, heading, exitNumber }, { t, localize }) {
  const streetName = localize(street);
  const direction = heading && t(`journey.headings.${heading}`);
  return t(`journey.steps.${streetName ? 'named' : 'unnamed'}.${maneuver}`, {
    // Selects the `_detailed` wording of a departure that has a heading, or a roundabout that has an exit.
    context: direction || exitNumber ? 'detailed' : undefined,
    street: streetName,
    direction,
    exitNumber,
  });
}

/** Names a trip end of any kind. */
export function nameTripEnd({ isDeviceLocation, address, name }, { t, localize }) {
  return isDeviceLocation ? t('journey.yourLocation') : localize(name) || address;
}
