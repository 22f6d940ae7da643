import { findBandAt, getBandExtent } from './towerGeometry';

const TOWER_HEIGHT = 500;
const TARGET_SIZE = 44;
const offices = { levelFrom: 10, levelTo: 99 };
const gym = { levelFrom: 20, levelTo: 20 };
const deck = { levelFrom: 100, levelTo: 100 };
const dining = { levelFrom: 101, levelTo: 101 };

function findBandNear(band, offset) {
  const y = getBandExtent(band, TOWER_HEIGHT).middle + offset;
  return findBandAt([offices, gym, deck, dining], y, TOWER_HEIGHT, TARGET_SIZE);
}

test.each([-21, 0, 21])('a one-level band is hit %i points from its middle', (offset) => {
  expect(findBandNear(gym, offset)).toBe(gym);
});

test('past the touch target of a nested band, the enclosing band is hit', () => {
  expect(findBandNear(gym, -23)).toBe(offices);
});

test('of two adjacent one-level bands, the nearer is hit', () => {
  expect(findBandNear(dining, -10)).toBe(dining);
});
