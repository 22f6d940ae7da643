import { computeRegion, measureDistance } from './geometry';

test('measureDistance is within 0.1% of the great-circle distance across Hong Kong', () => {
  const greatCircleMeters = 8179;

  const actual = measureDistance({ lat: 22.30339, lng: 114.16017 }, { lat: 22.3585, lng: 114.1075 });

  expect(Math.abs(actual / greatCircleMeters - 1)).toBeLessThan(0.001);
});

describe('computeRegion', () => {
  test('centres on the points and leaves a margin', () => {
    const actual = computeRegion([
      { lat: 22, lng: 114 },
      { lat: 23, lng: 116 },
    ]);

    expect(actual).toEqual({ latitude: 22.5, longitude: 115, latitudeDelta: 1.35, longitudeDelta: 2.7 });
  });

  test('shows the streets around a single point', () => {
    expect(computeRegion([{ lat: 22, lng: 114 }]).latitudeDelta).toBe(0.003);
  });

  test('is null without points', () => {
    expect(computeRegion([])).toBeNull();
  });
});
