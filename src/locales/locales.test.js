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
