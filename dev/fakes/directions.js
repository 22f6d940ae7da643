import polyline from '@mapbox/polyline';

// Fixed answers to POST /navigate and POST /geocode, for the app's tests.

const UNNAMED = { en: '', zh: '' };

/** The fixed line runs 1,500 m south from `start`, then 900 m west. */
export const ROUTE_POINTS = {
  start: { lat: 22.317, lng: 114.1688 },
  corner: { lat: 22.30351, lng: 114.1688 },
  end: { lat: 22.30351, lng: 114.16005 },
};

const FIXED_POLYLINE = polyline.encode(Object.values(ROUTE_POINTS).map(({ lat, lng }) => [lat, lng]));

export const LANGHAM_PLACE = {
  name: { en: 'Langham Place', zh: '朗豪坊' },
  district: { en: 'Mong Kok', zh: '旺角' },
  ...ROUTE_POINTS.start,
};

export function createStreetRoute(fields) {
  const { start, corner, end } = ROUTE_POINTS;
  const shanghaiStreet = { en: 'Shanghai Street', zh: '上海街' };
  return {
    polyline: FIXED_POLYLINE,
    distanceMeters: 2400,
    durationSeconds: 480,
    hasToll: false,
    steps: [
      { maneuver: 'depart', heading: 'south', street: shanghaiStreet, distanceMeters: 1500, ...start },
      { maneuver: 'right', street: { en: 'Jordan Road', zh: '佐敦道' }, distanceMeters: 900, ...corner },
      { maneuver: 'arrive', street: UNNAMED, distanceMeters: 0, ...end },
    ],
    ...fields,
  };
}

const toTimestamp = (time) => `2027-01-11T${time}:00+08:00`;

function createLeg(departTime, arriveTime, fields) {
  const [departAt, arriveAt] = [departTime, arriveTime].map(toTimestamp);
  return {
    mode: 'walk',
    lines: [],
    departAt,
    arriveAt,
    waitSeconds: 0,
    durationSeconds: (Date.parse(arriveAt) - Date.parse(departAt)) / 1000,
    distanceMeters: 150,
    stopCount: 0,
    polyline: FIXED_POLYLINE,
    ...fields,
  };
}

/** A walk, one ride that each of `lineNames` serves, and a walk. */
export function createItinerary(lineNames = ['215X', '281A']) {
  const boardingStop = { name: { en: 'Nelson Street', zh: '奶路臣街' }, ...ROUTE_POINTS.start };
  const alightingStop = { name: { en: 'Elements', zh: '圓方' }, ...ROUTE_POINTS.end };
  const ride = createLeg('08:16', '08:26', {
    mode: 'bus',
    from: boardingStop,
    to: alightingStop,
    waitSeconds: 180,
    distanceMeters: 2000,
    stopCount: 4,
    headwaySeconds: 480,
    lines: lineNames.map((name) => ({
      shortName: name,
      name: { en: name, zh: name },
      headsign: { en: 'Kowloon Station', zh: '九龍站' },
      colour: '#C8102E',
      departAt: toTimestamp('08:16'),
      durationSeconds: 600,
    })),
  });
  return {
    departAt: toTimestamp('08:11'),
    arriveAt: toTimestamp('08:29'),
    durationSeconds: 1080,
    transferCount: 0,
    legs: [
      createLeg('08:11', '08:13', { from: { name: UNNAMED, ...ROUTE_POINTS.start }, to: boardingStop }),
      ride,
      createLeg('08:26', '08:29', { from: alightingStop, to: { name: UNNAMED, ...ROUTE_POINTS.end } }),
    ],
  };
}

/** Returns the fixed response to a /navigate request. Every typed address is Langham Place. */
export function createDirections({ start, destination, mode }) {
  const resultsByMode = {
    drive: { route: createStreetRoute() },
    walk: { route: createStreetRoute({ durationSeconds: 1800 }) },
    transit: { itineraries: [createItinerary()] },
  };
  return {
    ...resultsByMode[mode],
    ...(start.address && { start: LANGHAM_PLACE }),
    ...(destination.address && { destination: LANGHAM_PLACE }),
  };
}
