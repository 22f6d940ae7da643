import Color from 'color';
import fc from 'fast-check';

import { chooseLineTextColor } from './lineColors';

const hexColor = fc.integer({ min: 0, max: 0xffffff }).map((value) => Color(value).hex());

test("keeps the feed's text colour when it is readable", () => {
  expect(chooseLineTextColor({ colour: '#00205B', textColour: '#FFD100' })).toBe('#FFD100');
});

test('replaces white text on a light orange line with black', () => {
  expect(chooseLineTextColor({ colour: '#F7943E', textColour: '#FFFFFF' })).toBe('#000000');
});

test('reaches a contrast of 4.5 on any colour', () => {
  const property = fc.property(hexColor, fc.option(hexColor), (colour, textColour) => {
    const actual = chooseLineTextColor({ colour, textColour });
    expect(Color(actual).contrast(Color(colour))).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, { seed: 118 });
});
