import { loadAsync } from 'expo-font';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { fontFiles, fontName, type Script } from './fonts';

export interface Typeface {
  script: Script;
  isMedium: boolean;
  size: number;
  leading: number;
  maxScale?: number;
}

/** The phone scales these sizes itself, up to a Text's maxFontSizeMultiplier. */
export function typefaceStyle({ script, isMedium, size, leading }: Typeface): TextStyle {
  return { fontFamily: fontName(script, isMedium), fontSize: size, lineHeight: Math.round(size * leading) };
}

export const useFontScale = (): number => useWindowDimensions().fontScale;

/** Text drawn before its font has loaded stays in the system font, so the first screen waits for this. */
export async function loadFonts(): Promise<void> {
  await loadAsync(fontFiles());
}

export const useHasIconFont = (): boolean => true;

/** A phone has them all by then. */
export const loadLaterFonts = (): void => undefined;
