// A trip end is the tower, a typed `{address}`, a suggested place `{name, lat, lng}`,
// or the phone's position `{isDeviceLocation, lat, lng}`.

export const TOWER = { tower: true };

export function createDeviceEnd({ lat, lng }) {
  return { isDeviceLocation: true, lat, lng };
}

/** Returns the fields of a trip end that POST /navigate accepts. */
export function toRequestEnd({ tower, address, lat, lng }) {
  if (tower) {
    return TOWER;
  }
  return address ? { address } : { lat, lng };
}

const APPLE_MODES = { drive: 'd', walk: 'w', transit: 'r' };
const GOOGLE_MODES = { drive: 'driving', walk: 'walking', transit: 'transit' };

function formatMapsEnd(end, mode, building) {
  if (end.tower) {
    const { lat, lng } = (mode === 'drive' ? building.driveEntrance : building.walkEntrance) ?? building;
    return `${lat},${lng}`;
  }
  return end.address ?? `${end.lat},${end.lng}`;
}

function formatQuery(parameters) {
  return Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([key, value]) => `${key}=${encodeURIComponent(value)}`)
    .join('&');
}

/** Returns the link that opens the trip in Apple Maps when `platform` is `ios`, else in Google Maps. */
export function createMapsUrl({ start, destination, mode, building }, platform) {
  // Without an origin, the maps app starts from the live position and can guide.
  const from = start.isDeviceLocation ? null : formatMapsEnd(start, mode, building);
  const to = formatMapsEnd(destination, mode, building);
  if (platform === 'ios') {
    return `https://maps.apple.com/?${formatQuery({ saddr: from, daddr: to, dirflg: APPLE_MODES[mode] })}`;
  }
  const query = formatQuery({ api: 1, origin: from, destination: to, travelmode: GOOGLE_MODES[mode] });
  return `https://www.google.com/maps/dir/?${query}`;
}
