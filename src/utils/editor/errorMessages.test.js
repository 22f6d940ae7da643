import { readFileSync } from 'node:fs';

import en from '../../locales/en/editor';
import { translators } from '../../locales/translators';
import { describeError, describeSaveError } from './errorMessages';

const specification = readFileSync('server/openapi.yaml', 'utf8');
const locale = { t: translators.en, localize: (text) => text.en };

function listEnumValues(schemaName) {
  const [, items] = specification.match(new RegExp(`\\n    ${schemaName}:.*?enum:((?:\\s+- \\w+)+)`, 's'));
  return items.match(/\w+/g);
}

test.each([
  ['ErrorCode', en.errors],
  ['ImportErrorCode', en.importErrors],
  ['AttentionCode', { ...en.attention.codes, nothing_published: en.types }],
])('every %s of the API has a message', (schemaName, messages) => {
  expect(listEnumValues(schemaName).filter((code) => !(code in messages))).toEqual([]);
});

test('a code from a newer server reads as an internal error', () => {
  expect(describeError({ code: 'new_rule' }, locale.t)).toBe(en.errors.internal_error);
});

describe('a zone overlap', () => {
  const zone = { id: 'mid', name: { en: 'Mid' }, levelFrom: 40, levelTo: 70 };
  const highZone = { id: 'high', name: { en: 'High' }, levelFrom: 70, levelTo: 99 };

  test('names a single shared level, and not the zone itself', () => {
    expect(describeSaveError({ code: 'zone_overlap' }, zone, [zone, highZone], locale)).toBe(
      'Level 70 already belongs to High.',
    );
  });

  test('stays general when the other zones could not be fetched', () => {
    expect(describeSaveError({ code: 'zone_overlap' }, zone, [], locale)).toBe(en.errors.zone_overlap);
  });
});
