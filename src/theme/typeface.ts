import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { fontName, TEXT_FONT_FILES, type Script } from './fonts';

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
  await loadAsync({ ...TEXT_FONT_FILES, ...Ionicons.font });
}

export type Glyphs = typeof Ionicons.glyphMap;

export const useGlyphs = (): Glyphs | undefined => Ionicons.glyphMap;

/** A phone has them all by then. */
export const loadLaterFonts = (): void => undefined;
