import { sampleContent } from '../../../test/support/sampleContent';
import { EDITOR_TYPES } from '../../config/editorTypes';
import { translators } from '../../locales/translators';
import { describeSnapshot } from './historyEntries';

const context = {
  t: translators.en,
  localize: (text) => text.en,
  labelsById: new Map([['a', { en: 'Route A' }]]),
};
const describeField = (field, value) => describeSnapshot([field], { [field]: value }, null, context)[0].text;

test.each([
  ['name', { en: 'Mid', zh: '中' }, 'Mid\n中'],
  ['walkMinutes', 0, '0'],
  ['stepFree', false, 'No'],
  ['routeId', 'a', 'Route A'],
  ['routeId', 'deleted', 'Not available'],
  ['routeId', null, 'None'],
  ['suspendedLineIds', [], 'None'],
  ['startsAt', '2027-01-31T23:30:00Z', '1 Feb 2027, 07:30'],
  ['departures', [{ dayType: 'saturday', time: '09:00' }], 'Saturday: 09:00'],
])('the %s %j reads "%s"', (field, value, expected) => {
  expect(describeField(field, value)).toBe(expected);
});

test('only a field that differs from the previous snapshot is marked', () => {
  const fields = describeSnapshot(
    ['level', 'phone'],
    { level: 2, phone: '1' },
    { level: 1, phone: '1' },
    context,
  );

  expect(fields.map(({ isChanged }) => isChanged)).toEqual([true, false]);
});

test('no field of the sample content shows as a raw object or URL', () => {
  const texts = Object.entries(sampleContent).flatMap(([type, records]) =>
    records.flatMap((record) =>
      describeSnapshot(Object.keys(EDITOR_TYPES[type].blankValues), record, null, context),
    ),
  );

  expect(texts.filter(({ text }) => /\[object|\/files\//.test(text))).toEqual([]);
});
