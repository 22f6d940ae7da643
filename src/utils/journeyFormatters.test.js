import { MANEUVER_ICONS } from '../config/travel';
import { translators } from '../locales/translators';
import {
  describeStep,
  formatArrivalTime,
  formatDistance,
  formatDuration,
  formatTripTime,
} from './journeyFormatters';
import { localizeText } from './language';

const JORDAN_ROAD = { en: 'Jordan Road', zh: '佐敦道' };
const UNNAMED = { en: '', zh: '' };

const createLocale = (language) => ({
  t: translators[language],
  localize: (text) => localizeText(text, language),
});

test.each([
  [3, '10 m'],
  [324, '320 m'],
  [996, '1.0 km'],
  [12_340, '12.3 km'],
])('formatDistance writes %d metres as %s', (meters, expected) => {
  expect(formatDistance(meters, translators.en)).toBe(expected);
});

test.each([
  [5, '1 min'],
  [3590, '1 hr'],
  [4500, '1 hr 15 min'],
])('formatDuration writes %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds, translators.en)).toBe(expected);
});

test('formatTripTime gives Hong Kong time and never a later minute', () => {
  expect(formatTripTime('2027-01-11T00:16:50Z')).toBe('08:16');
});

test('formatArrivalTime rounds to the nearest minute', () => {
  expect(formatArrivalTime('2027-01-11T00:16:50Z')).toBe('08:17');
});

describe('describeStep', () => {
  test.each([
    [
      'en',
      { maneuver: 'depart', heading: 'northeast', street: JORDAN_ROAD },
      'Head north-east on Jordan Road',
    ],
    ['en', { maneuver: 'left', street: UNNAMED }, 'Turn left'],
    ['en', { maneuver: 'roundabout', exitNumber: 2, street: UNNAMED }, 'At the roundabout, take exit 2'],
    ['zh', { maneuver: 'depart', heading: 'northeast', street: JORDAN_ROAD }, '沿佐敦道向東北行'],
    ['zh', { maneuver: 'lift', street: UNNAMED }, '乘搭升降機'],
  ])('words a step in %s: %j', (language, step, expected) => {
    expect(describeStep(step, createLocale(language))).toBe(expected);
  });

  test.each(Object.keys(MANEUVER_ICONS))('has a wording for %s, with and without a street', (maneuver) => {
    const locale = createLocale('en');

    expect(describeStep({ maneuver, street: JORDAN_ROAD }, locale)).toContain('Jordan Road');
    expect(describeStep({ maneuver, street: UNNAMED }, locale)).not.toMatch(/journey\.|\{\{/);
  });

  test('keeps interpolation syntax in a street name as text', () => {
    const step = { maneuver: 'left', street: { en: '$t(journey.title) {{exitNumber}}' } };

    expect(describeStep(step, createLocale('en'))).toBe('Turn left onto $t(journey.title) {{exitNumber}}');
  });
});
