import { getLocales } from 'expo-localization';
import type { Language } from '@/i18n';

let language: Language | undefined;

/** Read once a launch, as selectors ask for it on every change of settings. */
export const phoneLanguage = (): Language =>
  (language ??= getLocales()[0]?.languageCode === 'hi' ? 'hi' : 'en');
