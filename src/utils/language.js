/** Maps a BCP 47 tag to an app language. Cantonese is tagged `yue`, not `zh`. */
export function chooseLanguage(languageTag) {
  return /^(zh|yue)\b/i.test(languageTag) ? 'zh' : 'en';
}

/** Returns one language of an `{en, zh}` value. A blank `zh` falls back to `en`. */
export function localizeText(text, language) {
  return text?.[language]?.trim() || text?.en || '';
}
