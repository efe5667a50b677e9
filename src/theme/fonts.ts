import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';

const TEXT_FONTS = {
  latin: { Inter_400Regular, Inter_500Medium },
  devanagari: { NotoSansDevanagari_400Regular, NotoSansDevanagari_500Medium },
};

export const ICON_FONT = 'ionicons';

/** Every font that the app ships, by family name. A function, so that the icon library is not run before it is needed. */
export const fontFiles = (): Record<string, number | string> => ({
  ...TEXT_FONTS.latin,
  ...TEXT_FONTS.devanagari,
  [ICON_FONT]: Ionicons.font[Ionicons.getFontFamily()],
});

export type Script = keyof typeof TEXT_FONTS;

export function fontName(script: Script, isMedium: boolean): string {
  return Object.keys(TEXT_FONTS[script])[isMedium ? 1 : 0]!;
}
