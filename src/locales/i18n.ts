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

type Translate = (key: string, options?: object) => string;

const translate = i18n.t as Translate;
const translations: Record<string, string> = {};

/**
 * For code outside React, and for the kit and the assignment screens, which mount too often for a hook in each
 * component. The language never changes, so strings are cached unless their values are text, which is unbounded.
 */
export const t = ((key: string, options?: object) => {
  if (!options) return (translations[key] ??= translate(key));
  if (Object.values(options).some((value) => typeof value !== 'number')) return translate(key, options);
  return (translations[key + JSON.stringify(options)] ??= translate(key, options));
}) as typeof i18n.t;
