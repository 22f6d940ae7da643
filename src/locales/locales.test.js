import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from './en';
import zh from './zh';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(messages) {
  return Object.fromEntries(
    flattenMessages(messages)
      // English may spell out a count of one.
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

test('both languages have the same keys', () => {
  const listKeys = (messages) =>
    flattenMessages(messages)
      .map(([key]) => key)
      .sort();

  expect(listKeys(zh)).toEqual(listKeys(en));
});

test('both languages interpolate the same values', () => {
  expect(listPlaceholders(zh)).toEqual(listPlaceholders(en));
});

test('every literal key in the source has a message', () => {
  const sourceDirectory = path.join(__dirname, '..');
  const usedKeys = readdirSync(sourceDirectory, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .flatMap(
      (name) => readFileSync(path.join(sourceDirectory, name), 'utf8').match(/(?<=\bt\(')[\w.-]+/g) ?? [],
    );
  const definedKeys = new Set(flattenMessages(en).map(([key]) => key.replace(/_(one|other)$/, '')));

  expect(usedKeys.length).toBeGreaterThan(0);
  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('plurals resolve without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const { translators } = require('./translators');
      const actual = [translators.en, translators.zh].flatMap((t) =>
        [1, 2].map((count) => t('routes.stepCount', { count })),
      );

      expect(actual).toEqual(['1 step', '2 steps', '1 個步驟', '2 個步驟']);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
