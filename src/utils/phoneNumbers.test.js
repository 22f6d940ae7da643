import { createPhoneUrl } from './phoneNumbers';

test.each([
  ['+852 5550 0101', 'tel:+85255500101'],
  ['(+852) 5550-0101', 'tel:+85255500101'],
  ['５５５０ ０１０１', 'tel:55500101'],
  ['5550 0101 / 5550 0102', 'tel:55500101'],
  ['Tel: 5550 0101 ext. 12', 'tel:55500101'],
  ['5550 0101 (10:00-22:00)', 'tel:55500101'],
  ['5550 0101（24小時）', 'tel:55500101'],
  ['+1 (212) 555-0101', 'tel:+12125550101'],
])('createPhoneUrl turns "%s" into %s', (text, expected) => {
  expect(createPhoneUrl(text)).toBe(expected);
});
