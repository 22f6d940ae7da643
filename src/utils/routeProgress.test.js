import fc from 'fast-check';

import { createStreetRoute, ROUTE_POINTS } from '../../dev/fakes/directions';
import { decodePolyline, listPointsAhead, locateOnRoute, measureRemainder } from './routeProgress';

const DEGREES_PER_METER = 1 / 111_195;

/** A point on the equator, where a degree is as long eastwards as northwards. */
const createPoint = (eastMeters, northMeters) => ({
  lat: northMeters * DEGREES_PER_METER,
  lng: eastMeters * DEGREES_PER_METER,
});
const createFix = (eastMeters, northMeters, accuracyMeters = 5) => ({
  ...createPoint(eastMeters, northMeters),
  accuracyMeters,
});

const STRAIGHT = [createPoint(0, 0), createPoint(500, 0), createPoint(1000, 0)];
const OUT_AND_BACK = [createPoint(0, 0), createPoint(1000, 0), createPoint(1000, 20), createPoint(0, 20)];

test('decodePolyline reads precision 5', () => {
  expect(decodePolyline(createStreetRoute().polyline)).toEqual(Object.values(ROUTE_POINTS));
});

describe('locateOnRoute', () => {
  test('finds any fix beside a straight route at its distance along it', () => {
    const eastMeters = fc.integer({ min: 0, max: 1000 });
    const northMeters = fc.integer({ min: -35, max: 35 });
    const property = fc.property(eastMeters, northMeters, (east, north) => {
      const actual = locateOnRoute(STRAIGHT, createFix(east, north), 0);
      expect(Math.abs(actual.alongMeters - east)).toBeLessThan(10);
    });

    fc.assert(property, { seed: 118 });
  });

  test('returns null for a fix far from the route', () => {
    expect(locateOnRoute(STRAIGHT, createFix(500, 80), 0)).toBeNull();
  });

  test('allows for the accuracy of the fix', () => {
    expect(locateOnRoute(STRAIGHT, createFix(500, 80, 60), 0)).not.toBeNull();
  });

  test.each([
    ['outward', 250, 0],
    ['return', 1700, 2],
  ])('keeps to the %s carriageway for a fix between the two', (_, previousMeters, expectedSegmentIndex) => {
    const actual = locateOnRoute(OUT_AND_BACK, createFix(300, 12), previousMeters);

    expect(actual.segmentIndex).toBe(expectedSegmentIndex);
  });

  test('accepts a repeated point', () => {
    expect(locateOnRoute([STRAIGHT[0], STRAIGHT[0]], createFix(0, 0), 0).alongMeters).toBe(0);
  });
});

describe('measureRemainder', () => {
  const route = createStreetRoute();

  test.each([
    [0, 1, 1500],
    [1499, 1, 1],
    [1500, 2, 900],
    [2500, 2, 0],
  ])('after %d m, step %d is %d m ahead', (alongMeters, nextStepIndex, metersToNextStep) => {
    expect(measureRemainder(route, alongMeters)).toMatchObject({ nextStepIndex, metersToNextStep });
  });

  test('scales the time by the distance left', () => {
    expect(measureRemainder(route, 1800)).toMatchObject({ distanceMeters: 600, durationSeconds: 120 });
  });

  test('reports arrival within 25 m of the end', () => {
    expect(measureRemainder(route, 2370).hasArrived).toBe(false);
    expect(measureRemainder(route, 2380).hasArrived).toBe(true);
  });
});

test('listPointsAhead stops at the first point beyond the distance', () => {
  expect(listPointsAhead(STRAIGHT, 0, createFix(100, 0), 200)).toEqual([STRAIGHT[1]]);
});
