import {createInstance} from 'i18next';

import {englishStrings} from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof englishStrings};
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: {en: {translation: englishStrings}},
  initAsync: false,
  // React Native renders strings as text, so values need no HTML escaping.
  interpolation: {escapeValue: false},
});

/** Returns the user-visible string for a typed key. */
export const t = i18n.t;
