import { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';
import { fontName, TEXT_FONT_FILES } from './fonts';
import type { Glyphs, Typeface } from './typeface';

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

/** A browser swaps a font in when it arrives, so nothing waits for one. */
export async function loadFonts(): Promise<void> {}

/** Empty until the icon font has come. Before that a browser would search the system's fonts, and draw boxes. */
export const useGlyphs = create<Glyphs | undefined>(() => undefined);

/** In a web build, a font's import is its address. */
export function addFont(name: string, url: number | string): FontFace {
  const font = new FontFace(name, `url("${url}")`, { display: 'swap' });
  document.fonts.add(font);
  return font;
}

/** The first frame is drawn in the system's font in any case, and decoding these would hold it up. */
export function loadLaterFonts(): void {
  for (const [name, url] of Object.entries(TEXT_FONT_FILES)) addFont(name, url);
}
