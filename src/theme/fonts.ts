import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';

export const FONT_FILES = {
  latin: { Inter_400Regular, Inter_500Medium },
  devanagari: { NotoSansDevanagari_400Regular, NotoSansDevanagari_500Medium },
};

export type Script = keyof typeof FONT_FILES;

export function fontName(script: Script, isMedium: boolean): string {
  return Object.keys(FONT_FILES[script])[isMedium ? 1 : 0]!;
}
