import { findLevelGuide, parseLevel } from './levels';

test.each(['55', '５５', ' 55 ', '055', '55/F', '55f', 'L55', 'Level 55', '55th floor', '55樓', '第55層'])(
  'parseLevel reads "%s" as 55',
  (text) => {
    expect(parseLevel(text)).toBe(55);
  },
);

test.each(['', '0', '119', '5.5', '.5', '-1', 'abc', '5 5', '1e2'])('parseLevel rejects "%s"', (text) => {
  expect(parseLevel(text)).toBeNull();
});

test.each([
  [39, 'none'],
  [40, 'zone'],
  [69, 'zone'],
  [70, 'none'],
])('findLevelGuide includes both ends of a zone: level %i gives %s', (level, expectedKind) => {
  expect(findLevelGuide(level, [{ levelFrom: 40, levelTo: 69 }], []).kind).toBe(expectedKind);
});

test('findLevelGuide prefers a zone to a destination on the same level', () => {
  const guide = findLevelGuide(
    20,
    [{ levelFrom: 10, levelTo: 39, routeId: 'low' }],
    [{ level: 20, routeId: 'gym' }],
  );

  expect(guide.routeId).toBe('low');
});
