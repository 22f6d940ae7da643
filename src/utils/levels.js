import { HIGHEST_LEVEL, HOTEL_LEVELS, LOWEST_LEVEL } from '../config/tower';

// The forms in which a level is written in Hong Kong: 55, 55/F, 55th floor, L55, Level 55, 55樓, 第55層.
const LEVEL_PATTERN =
  /^(?:level|floor|lv\.?|l|f|第)?\s*(\d+)(?:st|nd|rd|th)?\s*(?:\/?\s*f|floor|[樓楼層层])?\.?$/i;

/** Returns the level that `text` names, or null if it names none from 1 to 118. */
export function parseLevel(text) {
  const match = LEVEL_PATTERN.exec(text.normalize('NFKC').trim());
  const level = Number(match?.[1]);
  return level >= LOWEST_LEVEL && level <= HIGHEST_LEVEL ? level : null;
}

export function containsLevel({ levelFrom, levelTo }, level) {
  return levelFrom <= level && level <= levelTo;
}

/**
 * Returns what serves `level` as `{kind, levelFrom, levelTo, name?, liftBank?, routeId?, params?}`,
 * where `params` open it in Route detail.
 * `kind` is, in order of precedence, `zone`, `hotel` (no hotel zone exists yet), `destination` or `none`.
 */
export function findLevelGuide(level, zones, destinations) {
  const zone = zones.find((candidate) => containsLevel(candidate, level));
  if (zone) {
    const { name, levelFrom, levelTo, liftBank, routeId } = zone;
    return { kind: 'zone', name, levelFrom, levelTo, liftBank, routeId, params: { zoneId: zone.id } };
  }
  if (containsLevel(HOTEL_LEVELS, level)) {
    return { kind: 'hotel', ...HOTEL_LEVELS };
  }
  const singleLevel = { levelFrom: level, levelTo: level };
  const candidates = destinations.filter((candidate) => candidate.level === level);
  const destination = candidates.find((candidate) => candidate.routeId) ?? candidates[0];
  if (destination) {
    const { id, name, routeId } = destination;
    return { kind: 'destination', name, routeId, params: { destinationId: id }, ...singleLevel };
  }
  return { kind: 'none', ...singleLevel };
}

/** Returns the Route detail params of the one route that serves a whole level range, or null. */
export function findRangeRouteParams({ levelFrom, levelTo }, zones, destinations) {
  const destination = destinations.find(
    ({ level, routeId }) => routeId && level === levelFrom && level === levelTo,
  );
  if (destination) {
    return { destinationId: destination.id };
  }
  const guide = findLevelGuide(levelFrom, zones, destinations);
  return guide.routeId && containsLevel(guide, levelTo) ? guide.params : null;
}
