import Color from 'color';
import fc from 'fast-check';

import { chooseLineColors } from './lineColors';

test('a dark line keeps its colour under white text', () => {
  expect(chooseLineColors('#00205B')).toEqual({ background: '#00205B', text: '#FFFFFF' });
});

test('a light line keeps its colour under black text', () => {
  expect(chooseLineColors('#F7943E')).toEqual({ background: '#F7943E', text: '#000000' });
});

test('a bright red line takes white text', () => {
  expect(chooseLineColors('#FF0000').text).toBe('#FFFFFF');
});

test('any colour reaches a contrast of 4.5', () => {
  const property = fc.property(fc.integer({ min: 0, max: 0xffffff }), (rgb) => {
    const { background, text } = chooseLineColors(Color(rgb).hex());
    expect(Color(text).contrast(Color(background))).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, { seed: 118, numRuns: 1000 });
});
