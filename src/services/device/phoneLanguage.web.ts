import type { Language } from '@/i18n';

// expo-localization works out the currency and separators too, which slows the first screen.
export const phoneLanguage = (): Language => (/^hi\b/.test(navigator.language) ? 'hi' : 'en');
