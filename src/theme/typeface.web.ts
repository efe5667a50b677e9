import { Asset } from 'expo-asset';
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

/** A browser swaps a font in when it arrives, and fetches only those in use, so nothing waits for this. */
export async function loadFonts(): Promise<void> {
  for (const [name, file] of Object.entries(FONT_FILES)) {
    // An icon has no stand-in to swap from.
    const display = name === ICON_FONT ? 'block' : 'swap';
    document.fonts.add(new FontFace(name, `url("${Asset.fromModule(file).uri}")`, { display }));
  }
}
