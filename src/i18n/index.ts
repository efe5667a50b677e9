import './pluralRules';
import { createInstance } from 'i18next';
import { en } from './en';
import { hi } from './hi';
import type { Translate } from './Translate';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, hi: { translation: hi } },
  initAsync: false,
  // React escapes text itself; this would turn "Car/Jeep/Van" into entities.
  interpolation: { escapeValue: false },
});

/** Values go under `replace`, or i18next would take one named `lng` or `context` for an option of its own. */
export const translatorFor =
  (language: Language): Translate =>
  (key: string, values?: Record<string, unknown>) =>
    i18n.t(key, { lng: language, count: values?.count as number | undefined, replace: values ?? {} });
