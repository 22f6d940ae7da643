import { createDeviceEnd, createMapsUrl, toRequestEnd, TOWER } from './trips';

const building = { walkEntrance: { lat: 1, lng: 2 }, driveEntrance: { lat: 3, lng: 4 } };
const place = { name: { en: 'Star Ferry' }, lat: 5, lng: 6 };

test.each([
  [{ ...TOWER, name: { en: 'Harbour Crest' } }, { tower: true }],
  [{ address: 'Star Ferry' }, { address: 'Star Ferry' }],
  [place, { lat: 5, lng: 6 }],
  [createDeviceEnd({ lat: 0, lng: 0, accuracyMeters: 5 }), { lat: 0, lng: 0 }],
])('toRequestEnd reduces %j to %j', (end, expected) => {
  expect(toRequestEnd(end)).toEqual(expected);
});

describe('createMapsUrl', () => {
  test('opens Apple Maps on iOS, at the entrance for cars', () => {
    const actual = createMapsUrl({ start: place, destination: TOWER, mode: 'drive', building }, 'ios');

    expect(actual).toBe('https://maps.apple.com/?saddr=5%2C6&daddr=3%2C4&dirflg=d');
  });

  test('opens Google Maps on Android, from the entrance for pedestrians', () => {
    const actual = createMapsUrl({ start: TOWER, destination: place, mode: 'transit', building }, 'android');

    expect(actual).toBe(
      'https://www.google.com/maps/dir/?api=1&origin=1%2C2&destination=5%2C6&travelmode=transit',
    );
  });

  test("leaves the phone's position out of the link", () => {
    const start = createDeviceEnd({ lat: 7, lng: 8 });

    const actual = createMapsUrl({ start, destination: TOWER, mode: 'walk', building }, 'ios');

    expect(actual).toBe('https://maps.apple.com/?daddr=1%2C2&dirflg=w');
  });
});
