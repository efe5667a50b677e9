import { i18n } from '@/i18n';
import { loadReference } from '@/stores/reference';
import { loadSettings, selectLanguage, useSettings } from '@/stores/settings';
import { loadTrips } from '@/stores/trips';

function followLanguage(): void {
  const language = selectLanguage(useSettings.getState());
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

let loading: Promise<unknown> | undefined;

/** What the first screen and the background task both need. Whichever comes first loads it for both. */
export function loadBasics(): Promise<unknown> {
  if (!loading) {
    followLanguage();
    useSettings.subscribe(followLanguage);
    loading = Promise.all([loadSettings(), loadReference(), loadTrips()]);
  }
  return loading;
}
