import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useTranslation`. */
export const t = i18n.t;
