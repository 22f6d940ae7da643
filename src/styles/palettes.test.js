import Color from 'color';

import { dayPalette, nightPalette } from './palettes';

const TEXT_COLORS = [
  'onSurface',
  'onSurfaceVariant',
  'onSurfaceSubtle',
  'primary',
  'success',
  'info',
  'error',
];
const SURFACES = ['background', 'surface', 'surfaceRaised', 'surfaceVariant'];
const CONTAINERS = ['primaryContainer', 'successContainer', 'infoContainer', 'errorContainer'];

describe.each([
  ['day', dayPalette],
  ['night', nightPalette],
])('%s palette', (_, palette) => {
  const findLowContrast = (foreground, backgrounds, minimum) =>
    backgrounds.filter(
      (background) => Color(palette[foreground]).contrast(Color(palette[background])) < minimum,
    );

  test.each(TEXT_COLORS)('%s text reaches 4.5:1 on every surface and container', (color) => {
    expect(findLowContrast(color, [...SURFACES, ...CONTAINERS], 4.5)).toEqual([]);
  });

  test('button text reaches 4.5:1 on both ends of the gold gradient', () => {
    expect(findLowContrast('onGold', ['gold', 'goldLight'], 4.5)).toEqual([]);
  });

  test('an input outline reaches 3:1 on every surface', () => {
    expect(findLowContrast('outline', SURFACES, 3)).toEqual([]);
  });
});
