/**
 * Kilograms of CO2e per passenger-kilometre (per vehicle for a car), from the UK government's
 * 2025 greenhouse gas conversion factors. Trams and cable cars take the metro's factor.
 */
const KG_PER_KM = {
  walk: 0,
  ferry: 0.019,
  rail: 0.028,
  tram: 0.028,
  cable: 0.028,
  bus: 0.104,
  taxi: 0.149,
  drive: 0.167,
};

/** The smallest amount that does not round to 0.0 kg. */
const MIN_SHOWN_KG = 0.05;

/** Returns the estimated kilograms of CO2e for `legs`, each `{mode, distanceMeters}`. */
export function estimateEmissions(legs) {
  return legs.reduce(
    (total, { mode, distanceMeters }) => total + (KG_PER_KM[mode] * distanceMeters) / 1000,
    0,
  );
}

/** Returns the kilograms that `legs` save against `drivingRoute`; null without a route or a saving to show. */
export function estimateSaving(legs, drivingRoute) {
  if (!drivingRoute) {
    return null;
  }
  const savingKg = estimateEmissions([{ ...drivingRoute, mode: 'drive' }]) - estimateEmissions(legs);
  return savingKg >= MIN_SHOWN_KG ? savingKg : null;
}

/** `width` is `short` or `spoken`, as for formatMinutes. */
export function formatKilograms(kg, t, width = 'short') {
  if (kg > 0 && kg < MIN_SHOWN_KG) {
    return t(`journey.units.${width}.underKilograms`, { value: '0.1' });
  }
  return t(`journey.units.${width}.kilograms`, { value: kg === 0 ? '0' : kg.toFixed(1) });
}
