import { mergeChanges } from './recordChanges';

const base = { name: { en: 'Mid', zh: '中' }, routeId: 'a', steps: ['one'], version: 1 };

test('each editor keeps the language that they changed', () => {
  const edited = { ...base, name: { en: 'Middle', zh: '中' } };
  const latest = { ...base, name: { en: 'Mid', zh: '中層' }, version: 2 };

  expect(mergeChanges(base, edited, latest)).toEqual({ ...latest, name: { en: 'Middle', zh: '中層' } });
});

test('a value that both changed takes the edit, also when it is null', () => {
  expect(mergeChanges(base, { ...base, routeId: null }, { ...base, routeId: 'b' }).routeId).toBeNull();
});

test('an edited list replaces the latest one whole', () => {
  expect(
    mergeChanges(base, { ...base, steps: ['mine'] }, { ...base, steps: ['one', 'theirs'] }).steps,
  ).toEqual(['mine']);
});
