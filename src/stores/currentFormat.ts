import { formatFor, type Format } from '@/helpers/format';
import { selectLanguage, useSettings, type Settings } from './settings';

export const selectFormat = (settings: Settings): Format =>
  formatFor(selectLanguage(settings), settings.units);

/** For work outside React, such as notifications. */
export const currentFormat = (): Format => selectFormat(useSettings.getState());
