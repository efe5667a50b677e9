import * as v from 'valibot';
import { VEHICLE_CLASSES } from '@contract/reference';
import { formatFor, UNITS, type Format } from '@/helpers/format';
import { LANGUAGES, type Language } from '@/i18n';
import { phoneLanguage } from '@/services/device/phoneLanguage';
import { createPreferenceStore } from './createPreferenceStore';

const SettingsSchema = v.object({
  vehicleClass: v.picklist(VEHICLE_CLASSES),
  units: v.picklist(UNITS),
  /** Absent until the user chooses one. */
  language: v.optional(v.picklist(LANGUAGES)),
  speedAlertsOn: v.boolean(),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const {
  use: useSettings,
  load: loadSettings,
  change: changeSettings,
} = createPreferenceStore<Settings>('settings', 1, SettingsSchema, {
  vehicleClass: 'CAR',
  units: 'km',
  speedAlertsOn: false,
});

export const selectLanguage = ({ language }: Settings): Language => language ?? phoneLanguage();

/** What `useFormat` gives, for work outside React, such as notifications. */
export function currentFormat(): Format {
  const settings = useSettings.getState();
  return formatFor(selectLanguage(settings), settings.units);
}
