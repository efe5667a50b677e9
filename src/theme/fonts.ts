import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';

const TEXT_FONTS = {
  latin: { Inter_400Regular, Inter_500Medium },
  devanagari: { NotoSansDevanagari_400Regular, NotoSansDevanagari_500Medium },
};

export const ICON_FONT = 'ionicons';

/** By family name. */
export const TEXT_FONT_FILES: Record<string, number | string> = {
  ...TEXT_FONTS.latin,
  ...TEXT_FONTS.devanagari,
};

export type Script = keyof typeof TEXT_FONTS;

export function fontName(script: Script, isMedium: boolean): string {
  return Object.keys(TEXT_FONTS[script])[isMedium ? 1 : 0]!;
}
