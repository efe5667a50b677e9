import { palettes } from '../src/theme/tokens';

/** The colours that are seen before the app runs: the icon, the splash screen and a notification's tint. */
export const BRAND = {
  navy: palettes.day.hero,
  raisedNavy: palettes.night.hero,
  blue: palettes.day.accent,
  dayPage: palettes.day.page,
  nightPage: palettes.night.page,
};
