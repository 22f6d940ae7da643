import { translators } from '../locales/translators';
import { estimateEmissions, estimateSaving, formatKilograms } from './emissions';

const createLeg = (mode, kilometers) => ({ mode, distanceMeters: kilometers * 1000 });

test('estimateEmissions adds each leg at the factor of its mode', () => {
  const legs = [createLeg('walk', 1), createLeg('bus', 2), createLeg('rail', 10)];

  expect(estimateEmissions(legs)).toBeCloseTo(0.488, 3);
});

describe('estimateSaving', () => {
  test("compares with the drive's own distance", () => {
    expect(estimateSaving([createLeg('rail', 10)], { distanceMeters: 12_000 })).toBeCloseTo(1.724, 3);
  });

  test('is null when a long bus ride emits more than the drive', () => {
    expect(estimateSaving([createLeg('bus', 9)], { distanceMeters: 2000 })).toBeNull();
  });

  test('is null without a driving route', () => {
    expect(estimateSaving([createLeg('walk', 1)], null)).toBeNull();
  });
});

test.each([
  [0, '0 kg'],
  [0.03, '<0.1 kg'],
  [1.67, '1.7 kg'],
])('formatKilograms writes %d as %s', (kg, expected) => {
  expect(formatKilograms(kg, translators.en)).toBe(expected);
});
