/** The colours that are seen before the app runs: the icon, the splash screen and a notification's tint. */
export const BRAND = {
  navy: '#172033',
  raisedNavy: '#202B42',
  blue: '#3562E5',
  dayPage: '#F5F7FB',
  nightPage: '#0E1422',
} as const;
