const day = {
  page: '#F5F7FB',
  card: '#FFFFFF',
  field: '#EDF1F7',
  hero: '#172033',
  heroTile: '#232F47',
  heroLabel: '#8FA9F8',
  heroText: '#FFFFFF',
  heroDanger: '#FF9B94',
  sign: '#FFFFFF',
  signText: '#172033',
  text: '#172033',
  secondary: '#5E5E5E',
  muted: '#666E7C',
  accent: '#3562E5',
  accentText: '#FFFFFF',
  accentTint: '#E9EFFF',
  hairline: '#DCE3EF',
  outline: '#838B99',
  success: '#06412E',
  successTint: '#E7F8F1',
  warning: '#8A560F',
  warningTint: '#FBEFD9',
  danger: '#8A211D',
  dangerTint: '#FCEAEA',
  sos: '#D33F3A',
  sosText: '#FFFFFF',
  scrim: 'rgba(14, 20, 34, 0.55)',
};

export type Palette = typeof day;
export type ColorName = keyof Palette;

const night: Palette = {
  ...day,
  page: '#0E1422',
  card: '#172033',
  field: '#202B42',
  sign: '#DCE3EF',
  hero: '#202B42',
  heroTile: '#172033',
  text: '#EEF2FA',
  secondary: '#B8C2D6',
  muted: '#909CB4',
  accent: '#8FA9F8',
  accentText: '#0E1422',
  accentTint: '#22305A',
  hairline: '#2E3B57',
  outline: '#6E7C9B',
  success: '#5FD9AC',
  successTint: '#12372F',
  warning: '#F2B866',
  warningTint: '#3D2F17',
  danger: '#FF9B94',
  dangerTint: '#45212A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { day, night };

/** Each status colour with the tint that it stands on. */
export const tones = {
  neutral: { text: 'secondary', tint: 'field' },
  accent: { text: 'accent', tint: 'accentTint' },
  success: { text: 'success', tint: 'successTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  danger: { text: 'danger', tint: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const radius = { control: 8, card: 12, sheet: 16, hero: 24, pill: 999 };
export const size = {
  hairline: 1,
  ring: 2,
  target: 48,
  control: 52,
  row: 56,
  tabBar: 64,
  bigControl: 64,
  sign: 84,
  iconSquare: 36,
  photo: 88,
  map: 240,
  column: 430,
};
export const iconSize = { small: 16, medium: 20, large: 24, huge: 32, sign: 48 };
export const PRESSED_OPACITY = 0.7;

/** `maxScale` holds the largest sizes back, as the platforms do, so that a word still fits a line. */
export const typeScale = {
  dial: { size: 56, leading: 1.1, isMedium: true, maxScale: 1 },
  display: { size: 34, leading: 1.2, isMedium: true, maxScale: 1.3 },
  title: { size: 22, leading: 1.27, isMedium: true, maxScale: 1.5 },
  heading: { size: 18, leading: 1.3, isMedium: true, maxScale: 1.8 },
  body: { size: 16, leading: 1.4, isMedium: false, maxScale: undefined },
  label: { size: 14, leading: 1.4, isMedium: false, maxScale: undefined },
  caption: { size: 12, leading: 1.35, isMedium: false, maxScale: undefined },
};
export type TypeRole = keyof typeof typeScale;

/** Devanagari's vowel marks stand above and below the line, and Android clips what overflows. */
export const DEVANAGARI_LEADING = 1.55;
