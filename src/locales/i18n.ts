import { createInstance } from 'i18next';

import { memoize } from '@/domain/collections';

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

type Translate = (key: string, options?: object) => string;

const translate = i18n.t as Translate;
const translateKey = memoize((key: string) => translate(key));

/** For code outside React, and for list rows. The language never changes, so strings without values are cached. */
export const t = ((key: string, options?: object) =>
  options ? translate(key, options) : translateKey(key)) as typeof i18n.t;
