import { parseNumberInput } from './numbers';

test.each([
  ['0', 0],
  [' 55 ', 55],
  ['５５', 55],
  ['22,3', 22.3],
  ['22.', 22],
  ['-.5', -0.5],
  [' ', null],
  ['1e2', '1e2'],
  ['0x10', '0x10'],
])('"%s" has the form value %j', (text, expected) => {
  expect(parseNumberInput(text, true)).toBe(expected);
});

test('a comma in an integer is not a decimal point', () => {
  expect(parseNumberInput('1,000', false)).toBe('1,000');
});
