import { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';
import { fontFiles, fontName, ICON_FONT } from './fonts';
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

/** A browser swaps a font in when it arrives, so nothing waits for one. */
export async function loadFonts(): Promise<void> {}

/** Until then a browser would search the system's fonts for each icon, and on a slow link draw it as a box. */
export const useHasIconFont = create(() => false);

/** The first frame is drawn in the system's font in any case, and decoding these would hold it up. */
export function loadLaterFonts(): void {
  // In a web build, a font's import is its address.
  for (const [name, url] of Object.entries(fontFiles())) {
    const font = new FontFace(name, `url("${url}")`, { display: 'swap' });
    document.fonts.add(font);
    if (name === ICON_FONT)
      font.load().then(
        () => useHasIconFont.setState(true),
        () => undefined,
      );
  }
}
