import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { translators } from '../locales/translators';
import { selectLanguage } from '../store/settingsSlice';
import { localizeText } from '../utils/language';

/** Returns `t` for the app's own text, and `localize` for an `{en, zh}` value from the server. */
export function useLocale() {
  const language = useSelector(selectLanguage);
  return useMemo(
    () => ({ language, t: translators[language], localize: (text) => localizeText(text, language) }),
    [language],
  );
}
