// Hong Kong writes these characters in two forms; the MTR's line names use 綫.
const CHARACTER_VARIANTS = { 綫: '線', 臺: '台', 咀: '嘴', 裏: '裡' };
const VARIANT_PATTERN = new RegExp(`[${Object.keys(CHARACTER_VARIANTS).join('')}]`, 'g');
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case, character width, accents and Chinese variants. */
function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(VARIANT_PATTERN, (character) => CHARACTER_VARIANTS[character]);
}

/** Each word of the result starts after a space, so that " " + term tests for a word prefix. */
function joinTexts(texts) {
  return normalizeText(texts.map((text) => ` ${text.en} ${text.zh ?? ''}`).join(''));
}

/** Prepares entries that have an `{en, zh}` `name` and a list of `{en, zh}` `keywords` for searchIndex. */
export function createSearchIndex(entries) {
  return entries.map((entry) => ({
    entry,
    nameText: joinTexts([entry.name]),
    fullText: joinTexts([entry.name, ...entry.keywords]),
  }));
}

/** Returns the entries that contain every word of `query`: word prefixes of the name first, keywords last. */
export function searchIndex(index, query) {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) {
    return [];
  }
  const scoreTerm = ({ nameText, fullText }, term) =>
    2 * Number(nameText.includes(` ${term}`)) +
    Number(nameText.includes(term)) +
    2 * Number(fullText.includes(` ${term}`));
  return index
    .filter(({ fullText }) => terms.every((term) => fullText.includes(term)))
    .map((item) => ({
      entry: item.entry,
      score: terms.reduce((sum, term) => sum + scoreTerm(item, term), 0),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
}
