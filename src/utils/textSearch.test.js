import { createSearchIndex, searchIndex } from './textSearch';

const createEntry = (name, ...keywords) => ({ name: { en: name }, keywords: keywords.map((en) => ({ en })) });
const findNames = (entries, query) =>
  searchIndex(createSearchIndex(entries), query).map(({ name }) => name.en);

test('case, width and accents are ignored', () => {
  expect(findNames([createEntry('Café Crest')], 'ＣＡＦＥ')).toEqual(['Café Crest']);
});

test('every word of the query must match', () => {
  expect(findNames([createEntry('Low Zone'), createEntry('Mid Zone')], 'zone mid')).toEqual(['Mid Zone']);
});

test('a name prefix ranks before a keyword prefix, and that before the inside of a word', () => {
  const entries = [createEntry('Skyline'), createEntry('Kowloon', 'Tuen Ma Line'), createEntry('Linen Room')];

  expect(findNames(entries, 'line')).toEqual(['Linen Room', 'Kowloon', 'Skyline']);
});
