import { createInstance } from 'i18next';

import en from './en';
import zh from './zh';

// Both languages define the _one and _other form of each plural: without Intl.PluralRules, which Hermes
// may lack, i18next applies the English rule to Chinese too.
const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: 'en',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export const translators = { en: i18n.getFixedT('en'), zh: i18n.getFixedT('zh') };
