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

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['day', dayPalette],
  ['night', nightPalette],
])('%s palette', (_, palette) => {
  const findLowContrast = (foreground, backgrounds, minimum) =>
    backgrounds.filter((background) => computeContrast(palette[foreground], palette[background]) < minimum);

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
