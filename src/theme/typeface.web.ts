import { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { FONT_FILES, fontName, ICON_FONT } from './fonts';
import type { Typeface } from './typeface';

const ROOT_PX = 16;

/** Sizes in rem follow the browser's text size, as a phone's follow its own. */
export function typefaceStyle({ script, isMedium, size, leading, maxScale }: Typeface): TextStyle {
  const scaled = `${size / ROOT_PX}rem`;
  const other = script === 'latin' ? 'devanagari' : 'latin';
  return {
    fontFamily: `${fontName(script, isMedium)}, ${fontName(other, isMedium)}, sans-serif`,
    fontSize: maxScale ? `min(${scaled}, ${size * maxScale}px)` : scaled,
    lineHeight: `${leading}em`,
  } as unknown as TextStyle;
}

export function useFontScale(): number {
  return useMemo(() => parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PX, []);
}

function offerFont(name: keyof typeof FONT_FILES, display: FontDisplay): void {
  // In a web build, a font's import is its address.
  document.fonts.add(new FontFace(name, `url("${FONT_FILES[name]}")`, { display }));
}

/** Only the icons, which have no stand-in. Nothing waits for them: a browser swaps a font in when it arrives. */
export async function loadFonts(): Promise<void> {
  offerFont(ICON_FONT, 'block');
}

/** The first frame is drawn in the system's font in any case, and decoding these would hold it up. */
export function loadLaterFonts(): void {
  for (const name of Object.keys(FONT_FILES) as (keyof typeof FONT_FILES)[])
    if (name !== ICON_FONT) offerFont(name, 'swap');
}
