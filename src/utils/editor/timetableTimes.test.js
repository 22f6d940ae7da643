import { applyImport, listTimesInRange, parseTime, parseTimeList } from './timetableTimes';

test.each([
  ['08:05', '08:05'],
  ['8.05', '08:05'],
  ['0805', '08:05'],
  ['805', '08:05'],
  [' 8 ', '08:00'],
  ['０８：０５', '08:05'],
  ['6:15 p.m.', '18:15'],
  ['12am', '00:00'],
  ['12:30PM', '12:30'],
  ['noon', '12:00'],
  ['12.00 noon', '12:00'],
  ['27:59', '27:59'],
])('parseTime reads "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', '28:00', '08:75', '8.3', '13pm', '0am', 'soon', '8:00-9:00'])(
  'parseTime refuses "%s"',
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);

describe('parseTimeList', () => {
  test('sorts times between any usual separators, without duplicates', () => {
    expect(parseTimeList('9:00，8:00、8:00;\n6:15 pm', []).times).toEqual(['08:00', '09:00', '18:15']);
  });

  test.each([
    ['a later typed time', '23:45 00:30', [], '24:30'],
    ['the later times of the day', '00:30', ['08:00'], '24:30'],
    ['nothing', '00:30', [], '00:30'],
    ['a day that already starts before 04:00', '00:30', ['00:15', '08:00'], '00:30'],
  ])('00:30 after %s', (_description, text, existingTimes, expected) => {
    expect(parseTimeList(text, existingTimes).times).toContain(expected);
  });

  test('returns the first word that is no time', () => {
    expect(parseTimeList('08:00 08:75 late', [])).toEqual({ invalidText: '08:75' });
  });
});

test.each([
  ['08:00', '08:30', 15, ['08:00', '08:15', '08:30']],
  ['08:00', '08:50', 20, ['08:00', '08:20', '08:40']],
  ['23:30', '00:30', 30, ['23:30', '24:00', '24:30']],
  ['00:15', '00:30', 15, ['00:15', '00:30']],
  ['10:00', '09:55', 15, []],
])('the range from %s to %s every %d minutes is %j', (first, last, intervalMinutes, expected) => {
  expect(listTimesInRange(first, last, intervalMinutes, [])).toEqual(expected);
});

test('an import replaces only the day types that it holds', () => {
  const saturday = { dayType: 'saturday', time: '09:00' };
  const imported = { dayType: 'weekday', time: '07:00' };

  expect(applyImport([{ dayType: 'weekday', time: '08:00' }, saturday], [imported])).toEqual([
    saturday,
    imported,
  ]);
});
