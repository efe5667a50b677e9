import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { iconSize, makeStyles, radius, size, tones, useTheme, type ColorName, type Tone } from '@/theme';
import { ICON_FONT } from '@/theme/fonts';
import { useGlyphs, type Glyphs } from '@/theme/typeface';

export type IconName = keyof Glyphs;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSize;
}

/**
 * Decoration only: the words beside it, or its button's label, carry the meaning. The glyph is drawn directly:
 * the library's component would load its font, and in a browser its code, before the first screen.
 */
export function Icon({ name, color = 'text', size = 'medium' }: Props): ReactElement {
  const { colors } = useTheme();
  const glyphs = useGlyphs();
  const side = iconSize[size];
  const style = {
    fontFamily: ICON_FONT,
    fontSize: side,
    lineHeight: side,
    width: side,
    height: side,
    color: colors[color],
  };
  return (
    <Text style={style} allowFontScaling={false} selectable={false} aria-hidden>
      {glyphs && String.fromCodePoint(glyphs[name] as number)}
    </Text>
  );
}

export function IconSquare({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().square, { backgroundColor: colors[tones[tone].tint] }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  square: {
    width: size.iconSquare,
    height: size.iconSquare,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
