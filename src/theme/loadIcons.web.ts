import Ionicons from '@expo/vector-icons/Ionicons';
import { ICON_FONT } from './fonts';
import { addFont, useGlyphs } from './typeface.web';

/** The icon library is no use before its font has come, so it stays out of the first download. */
export async function loadIcons(): Promise<void> {
  await addFont(ICON_FONT, Ionicons.font[ICON_FONT]).load();
  useGlyphs.setState(Ionicons.glyphMap, true);
}
