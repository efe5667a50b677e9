import { useTranslation } from 'react-i18next';
import { formatFor, type Format } from '@/helpers/format';
import { i18n, type Language } from '@/i18n';
import { useSettings } from '@/stores/settings';

const APP_STRINGS = { i18n };

/** Words, figures and dates in the user's language and units. It is the one way to translate. */
export function useFormat(): Format {
  const { language } = useTranslation(undefined, APP_STRINGS).i18n;
  const units = useSettings((state) => state.units);
  return formatFor(language as Language, units);
}
